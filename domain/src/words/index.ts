export * from './phrases';
export * from './plain';
