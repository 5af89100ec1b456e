// One line for each feature that has screens.
export { auth } from '../features/auth/routes';
export { dispatch } from '../features/dispatch/routes';
export { booking } from '../features/booking/routes';
export { customers } from '../features/customers/routes';
export { more } from '../features/more/routes';
export { shop } from '../features/shop/routes';
export { sync } from '../features/sync/routes';
