export * from './periods';
export * from './receivables';
export * from './summary';
export * from './takings';
