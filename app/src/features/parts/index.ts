export { JobParts } from './components/JobParts';
export { PartPicker } from './components/PartPicker';
export { TakePartSheet } from './components/TakePartSheet';
export { shortfallWarning } from './words';
