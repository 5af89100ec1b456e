export { AppointmentPicker } from './components/picker/AppointmentPicker';
export { HelpersSheet } from './components/sheets/HelpersSheet';
export { MoveJobSheet } from './components/sheets/MoveJobSheet';
export { confirmRoom } from './moving';
