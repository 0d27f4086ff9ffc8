import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { downloadAndShare } from '@/lib/platform/download';
import { printPage } from '@/lib/platform/print';

const NAMES = ['Label Cold room [2].pdf', "Łódź {A} ^ `B` & C's 冷库 (3).pdf"];

function shared() {
  const [uri] = shareAsync.mock.lastCall;
  return { name: decodeURIComponent(uri.split('/').at(-1)), text: new File(uri).textSync() };
}

/** The stock mock downloads at once. Each of the library's two ways has its own patience. */
function serveAfterSilence(seconds) {
  const download = (patience) => async (_url, file) => {
    file.write('half');
    if (seconds > patience) throw new Error('Unable to download a file: timeout');
    file.write('whole');
    return file.uri;
  };
  jest.spyOn(File, 'createDownloadTask').mockImplementation((url, file) => ({
    downloadAsync: () => download(60)(url, file),
    release() {},
  }));
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(download(Platform.OS === 'android' ? 10 : 60));
}

const exportAs = (name) =>
  downloadAndShare({ url: '/export', params: {}, name, mime: 'application/pdf' });

beforeEach(() => jest.clearAllMocks());

test.each(NAMES)('a PDF made on the phone is shared as %s', async (name) => {
  await printPage('<p>Label</p>', name);
  expect(shared()).toEqual({ name, text: '%PDF-1.4' });
});

test.each(NAMES)('a download is shared as %s', async (name) => {
  serveAfterSilence(0);
  await exportAs(name);
  expect(shared()).toEqual({ name, text: 'whole' });
});

test('an export outlasts a server that is silent while it prepares it', async () => {
  serveAfterSilence(45);
  await exportAs('Workspace.zip');
  expect(shared().text).toBe('whole');
});

test('a download that breaks off says so, and shares nothing', async () => {
  serveAfterSilence(90);
  await expect(exportAs('Workspace.zip')).rejects.toThrow('The download did not finish.');
  expect(shareAsync).not.toHaveBeenCalled();
});
