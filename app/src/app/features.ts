// One line for each feature that has screens.
export { auth } from '../features/auth/routes';
export { dispatch } from '../features/dispatch/routes';
export { more } from '../features/more/routes';
export { sync } from '../features/sync/routes';
