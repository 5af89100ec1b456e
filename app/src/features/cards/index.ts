export { CardCharge } from './components/CardCharge';
export { useCardCharge } from './hooks/useCardCharge';
