export * from './part';
