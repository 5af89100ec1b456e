export { SendSheet } from './components/SendSheet';
export { sendLabel } from './words';
