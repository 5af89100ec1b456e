// Apart from the root configuration, because React Native's preset needs
// CommonJS and the other projects run as ES modules.
const { join } = require('node:path');
const preset = require('@react-native/jest-preset');
const buildMap = require('../../app/map/build');

const rootDir = join(__dirname, '../..');

buildMap();

const untranspiled = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'uuid',
];

const project = platform => ({
  ...preset,
  rootDir,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: '<rootDir>/test/native/support/resolver.cjs',
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: join(rootDir, 'app/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  clearMocks: true,
});

module.exports = {
  rootDir,
  testTimeout: 300_000,
  projects: ['ios', 'android'].map(project),
};
