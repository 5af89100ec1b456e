export { SaleDetails } from './components/SaleDetails';
