export * from './attempts';
export * from './charges';
export * from './refunds';
