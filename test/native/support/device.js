/** The parts of a phone that the presets leave out, from each library's own mock where it has one. */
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

// Nothing is laid out here, and a list with no height would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});

// `styles.js` registers the style sheet, and the in-memory server has no socket.
jest.mock('@/global.css', () => ({}));
jest.mock('@/services/live-connection', () => ({ connectLive: () => ({ close() {}, wake() {} }) }));
