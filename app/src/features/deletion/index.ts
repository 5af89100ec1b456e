export { EraseCustomerSheet } from './components/EraseCustomerSheet';
