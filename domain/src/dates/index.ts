export * from './days';
export * from './instants';
export * from './periods';
export * from './words';
