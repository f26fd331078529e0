// Stand-ins for the device's own modules. Everything else is real: the app, its navigation, HTTP and the server.
import { readFileSync, rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { disk, pathOf } from './fileSystem';
import { resetCentre } from './notifications';
import { resetOtherApps } from './otherApps';

beforeEach(async () => {
  isRunningInExpoGo.mockReturnValue(false);
  resetCentre();
  resetOtherApps();
  await AsyncStorage.clear();
});
afterAll(() => rmSync(disk, { recursive: true }));

configure({ asyncUtilTimeout: 20_000 });
// A real server's answers arrive when they will, not inside act().
const logError = console.error;
console.error = (message, ...rest) => String(message).includes('not wrapped in act') || logError(message, ...rest);

// Hermes lacks these, so the app must not need them.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.NumberFormat.prototype.formatToParts;

/** Takes React Native's `{ uri }` parts, as the phone's networking does. */
class PhoneFormData extends nodeGlobals.FormData {
  append(name, value) {
    if (!value.uri) return super.append(name, value);
    if (Platform.OS === 'android' && !value.type) throw new Error('Binary FormData part needs a content-type header.');
    super.append(name, new Blob([readFileSync(pathOf(value.uri))]), encodeURIComponent(value.name));
  }
}
Object.assign(global, nodeGlobals, { FormData: PhoneFormData });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (...input) => hash(...input),
  };
});
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.', digitGroupingSeparator: ',', currencyCode: 'GBP' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-sharing', () => require('./otherApps').sharing);
jest.mock('expo-intent-launcher', () => require('./otherApps').intentLauncher);
jest.mock('expo-print', () => require('./otherApps').print);
jest.mock('expo-document-picker', () => require('./otherApps').documentPicker);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-file-system', () => require('./fileSystem'));
