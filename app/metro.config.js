const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');
const buildMap = require('./map/build');

const root = join(__dirname, '..');

buildMap();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(root, 'domain'), join(root, 'node_modules')],
});
