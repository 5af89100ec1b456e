export {
  historyFilter,
  historyKindLabels,
  historyKinds,
  type HandedInItem,
  type HistoryAction,
  type HistoryEntry,
  type HistoryFilter,
  type HistoryKind,
  type HistoryPage,
  type LoggedChange,
  type Particular,
} from './entry';
export { previewQueue } from './handedIn';
export { entitiesInHistory, nameOfRecord, tellChange } from './tell';
