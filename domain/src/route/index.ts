export * from './coordinates';
export * from './distance';
export * from './optimize';
export * from './stops';
