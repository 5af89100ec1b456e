export { ImportLink } from './components/ImportLink';
