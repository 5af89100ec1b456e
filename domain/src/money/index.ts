export * from './periods';
export * from './receivables';
export * from './reviewCases';
export * from './summary';
export * from './takings';
