export * from './arithmetic';
export * from './text';
