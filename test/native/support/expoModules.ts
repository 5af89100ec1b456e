// Runs the real expo-file-system on the in-memory disk that it ships for tests.
globalThis.expo = { SharedObject: class {} };

const nativeModules = {
  FileSystem: require('../../../node_modules/expo-file-system/mocks/FileSystem'),
};

export const requireNativeModule = name => nativeModules[name];
