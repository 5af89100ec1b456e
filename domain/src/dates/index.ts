export * from './days';
export * from './durations';
export * from './periods';
export * from './words';
