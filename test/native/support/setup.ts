// Stands in for native code only. Each library's own mock is used if it has one.
import { configure } from '@testing-library/react-native';
import { Dimensions, Linking, View } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // Its own mock leaves out the handle, which holds our title and Close.
  default: ({ handleComponent, children }) => {
    const { createElement: element, Fragment } = require('react');
    return element(Fragment, null, element(handleComponent), children);
  },
}));

jest.mock('expo-modules-core', () => require('./expoModules'));
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('react-native-webview', () => require('./webView'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

jest.mocked(Linking.openURL).mockResolvedValue(undefined);

// Nothing is laid out here, and React Native's mock cannot be measured at all.
View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// A lazy screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 60_000 });
