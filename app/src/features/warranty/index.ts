export { InvoiceClaims, JobClaims } from './components/ClaimLinks';
export { OwedByProviders } from './components/OwedByProviders';
