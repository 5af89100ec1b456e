export { OlderRecordsNote, type Older } from './components/OlderRecordsNote';
export { SyncBadge } from './components/SyncBadge';
export { SyncIndicator } from './components/SyncIndicator';
