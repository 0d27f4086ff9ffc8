/* global jest */
const { File, Paths } = require('expo-file-system');
const { Platform } = require('react-native');

const PDF = '%PDF-1.4';

/** As in Expo Go, where on Android the PDF is put in a folder that the app's `File` cannot reach. */
exports.printToFileAsync = jest.fn(async ({ base64 }) => {
  const isInReach = Platform.OS === 'ios';
  const file = new File(isInReach ? Paths.cache : 'file:///expo-go/cache/Print', 'printed.pdf');
  if (isInReach) file.write(PDF);
  return { uri: file.uri, numberOfPages: 1, base64: base64 ? btoa(PDF) : undefined };
});
