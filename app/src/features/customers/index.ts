export { AddressFields, AddressSheet } from './components/AddressSheet';
export { ApplianceFields } from './components/ApplianceFields';
export { ApplianceSheet } from './components/ApplianceSheet';
export { applianceIcon, plateOf } from './components/applianceLook';
export { ContactFields } from './components/ContactFields';
export { CustomerPicker } from './components/CustomerPicker';
export { CustomerSearch } from './components/CustomerSearch';
export { DuplicateWarning } from './components/DuplicateWarning';
export { describeGuarantee, JobSuggestions } from './components/JobSuggestions';
