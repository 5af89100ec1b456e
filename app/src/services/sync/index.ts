export * from './actions';
export { canDiscard } from './localStore';
export { newId } from './newId';
export { orSuspend } from './onDisk';
export type { OutboxEntry } from './outbox';
export * from './rowHooks';
export * from './statusHooks';
export * from './useOlderRecords';
export * from './useRowOfAnyAge';
