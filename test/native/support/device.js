/** Mocks the native modules that the Jest presets omit, with the library's own mock if it has one. */
import { jest } from '@jest/globals';
import { Dimensions, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import './hermes';
import './styles';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Required at import on a phone. No request is sent to it: the API is in memory.
process.env.EXPO_PUBLIC_API_URL = 'https://nightjar.invalid';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => require('node:crypto'));
// The real `createURL` reads the scheme from the manifest that a native build embeds.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `nightjar://${path}`,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false, timeZone: 'America/New_York' }],
}));

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// Jest has no layout engine, and a FlashList with zero height renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasureStub = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasureStub(800),
    measureFirstChildLayout: createMeasureStub(800),
    measureItemLayout: createMeasureStub(100),
  };
});

// `styles.js` registers the style sheet, and the in-memory server has no socket.
jest.mock('@/global.css', () => ({}));
jest.mock('@/services/live-connection', () => ({
  connectLive: () => ({ close() {}, reconnectIfClosed() {} }),
}));
