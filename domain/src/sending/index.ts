export * from './answers';
export * from './content';
export * from './contentMarkup';
export * from './messages';
export * from './requests';
export { headlineSum, type Sum } from './sums';
