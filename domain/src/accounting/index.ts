export * from './entries';
export * from './tables';
