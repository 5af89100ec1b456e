export { HistoryLink } from './components/HistoryLink';
export { Particulars } from './components/Particulars';
