export { JobParts } from './components/JobParts';
export { PartPicker } from './components/PartPicker';
export { PartsNotice } from './components/PartsNotice';
export { TakePartSheet } from './components/TakePartSheet';
export { shortfallWarning } from './words';
