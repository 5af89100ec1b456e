export * from './mark';
export * from './palette';
export * from './type';
