export { PaymentHistory } from './components/PaymentHistory';
export { RefundSheet } from './components/RefundSheet';
export { useByline } from './hooks/useByline';
export { methodIcons } from './looks';
