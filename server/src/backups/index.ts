export { backUp } from './backUp';
export { restore } from './restore';
export { requestFile, startBackups } from './schedule';
export { backupShelf } from './shelf';
