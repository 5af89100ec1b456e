export { ActionStrip } from './components/ActionStrip';
export { PinSheet } from './components/sheets/PinSheet';
export { UnsentText } from './components/UnsentText';
export { useContactActions } from './hooks/useContactActions';
export { setOff } from './onMyWay';
