const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

// Jest takes one resolver, and each of these libraries needs its own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, { extensions }) =>
      resolveReactNative(path, { ...options, extensions }),
  });
