export * from './feature';
export * from './menu';
export * from './MenuCount';
export * from './openable';
export * from './useAppNavigation';
