export * from './codes';
export * from './passwords';
export * from './signIn';
