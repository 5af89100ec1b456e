export * from './protocol';
export * from './workingSet';
