export { SyncBadge } from './components/SyncBadge';
export { SyncIndicator } from './components/SyncIndicator';
