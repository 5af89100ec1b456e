export { CustomerBalance } from './components/CustomerBalance';
export { CustomerDocuments } from './components/CustomerDocuments';
export { DocumentRow } from './components/DocumentRow';
export { JobDocuments } from './components/JobDocuments';
export { useJobInvoice } from './hooks/useStartDocument';
