// Stand-ins for the device's own modules. Everything else is real: the app, its navigation, HTTP and the server.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });
// A real server's answers arrive when they will, not inside act().
const logError = console.error;
console.error = (message, ...rest) => String(message).includes('not wrapped in act') || logError(message, ...rest);

// Hermes lacks these, so the app must not need them.
delete Intl.RelativeTimeFormat;
delete Intl.NumberFormat.prototype.formatToParts;

/** Takes React Native's `{ uri }` parts, as the phone's networking does. */
class PhoneFormData extends nodeGlobals.FormData {
  append(name, value) {
    super.append(name, ...(value.uri ? [new Blob([require('node:fs').readFileSync(value.uri)]), value.name] : [value]));
  }
}
Object.assign(global, nodeGlobals, { FormData: PhoneFormData });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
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
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('./fileSystem');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'undetermined' })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-file-system', () => require('./fileSystem'));
