const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const root = join(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(root, 'domain'), join(root, 'node_modules')],
});
