// One line for each feature that has screens.
export { accounting } from '../features/accounting/routes';
export { addOns } from '../features/addons/routes';
export { alerts } from '../features/alerts/routes';
export { auth } from '../features/auth/routes';
export { booking } from '../features/booking/routes';
export { customers } from '../features/customers/routes';
export { dispatch } from '../features/dispatch/routes';
export { invoices } from '../features/invoices/routes';
export { jobs } from '../features/jobs/routes';
export { leads } from '../features/leads/routes';
export { money } from '../features/money/routes';
export { more } from '../features/more/routes';
export { payments } from '../features/payments/routes';
export { photos } from '../features/photos/routes';
export { route } from '../features/route/routes';
export { shop } from '../features/shop/routes';
export { sync } from '../features/sync/routes';
