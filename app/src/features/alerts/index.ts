export { UrgentBanner } from './components/UrgentBanner';
