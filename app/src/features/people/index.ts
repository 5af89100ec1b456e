export { PaySheet } from './components/PaySheet';
