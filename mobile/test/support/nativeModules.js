/* global jest */

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-print', () => require('./expoPrint'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Android gives each path to Java's `URI.create`, which refuses what a URL may leave unescaped.
jest.mock('expo-file-system', () => {
  const fileSystem = jest.requireActual('expo-file-system');
  fileSystem.File.prototype.validatePath = function () {
    if (require('react-native').Platform.OS === 'android' && /[[\]^|{}`"<>\\ ]/.test(this.uri))
      throw new Error(`Illegal character in path: ${this.uri}`);
  };
  return fileSystem;
});

// Hermes on iOS knows the parts of a date by their letters in Apple's pattern, but not the letters
// of a weekday or a month that stands alone.
if (process.env.EXPO_OS === 'ios') {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.formatToParts = function (date) {
    const parts = formatToParts.call(this, date);
    const standsAlone = parts.length === 1 && ['weekday', 'month'].includes(parts[0].type);
    return standsAlone ? [{ ...parts[0], type: 'literal' }] : parts;
  };
}

// The stock mock digests everything to '', which would let any test of a hash pass.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (_algorithm, bytes) => require('@noble/hashes/sha2.js').sha256(bytes).buffer,
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('expo-sqlite', () => require('./sqlite'));
