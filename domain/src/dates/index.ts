export * from './days';
export * from './words';
