export * from './colors';
export * from './libraryThemes';
export * from './metrics';
export * from './stylesFor';
export * from './type';
