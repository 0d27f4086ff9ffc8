import { base64 } from '@scure/base';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { versionsOf } from '@emw/core/sync/device/report/downloaded';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { CompleteScreen } from '@/components/kit/report/CompleteScreen';
import { VersionsScreen } from '@/components/kit/report/VersionsScreen';
import { newId } from '@/lib/platform/ids';
import { useConnection } from '@/stores/connection';
import { device } from '@/stores/device';
import { entryOf, ids, newPhone, record } from '../visit/downloadedVisit';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), dismissTo: jest.fn() },
  usePathname: () => '/',
  useFocusEffect: () => undefined,
  useNavigation: () => ({}),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: () => undefined }));

// The pad's own component runs; only the page inside its web view is played by the test.
const mockInjected = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjected }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1, 2, 3);
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 4, 5, 6);
const INK = `data:image/png;base64,${base64.encode(PNG)}`;
const scope = `visit:${ids.visit}`;

let phone;
const downloaded = () => downloadedVisitOf(device().view, ids.visit);
const versions = () => versionsOf(device().view, ids.visit);
const fire = (element, ...event) => act(async () => fireEvent(element, ...event));
const press = (name) => fire(screen.getByLabelText(name), 'press');
const fromPad = (data) =>
  fire(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
const sizePad = (width) =>
  fire(screen.getByLabelText('Signature pad'), 'layout', { nativeEvent: { layout: { width } } });

async function stroke(length) {
  await fromPad('BEGIN');
  await fromPad('END');
  expect(mockInjected).toHaveBeenLastCalledWith('getData();true;');
  await fromPad(JSON.stringify([{ points: [0, length].map((x) => ({ x, y: 40 })) }]));
}

async function sign() {
  await stroke(200);
  expect(mockInjected).toHaveBeenLastCalledWith('readSignature();true;');
  await fromPad(INK);
}

beforeEach(async () => {
  jest.clearAllMocks();
  phone = newPhone();
  await phone.launch();
  const blank = { addressText: null, phone: null, email: null, registration: null };
  await phone.receive(
    record('workspace', ids.member, { ...blank, name: 'Frost & Sons', timeZone: 'UTC' }),
    record('entry', entryOf(ids.temperature), { value: '-19.50' }, { value: '1-a' }),
  );
  await act(async () => {
    useConnection.setState({ online: false });
    const fileKey = await device().addFile(scope, JPEG, 'image/jpeg');
    const values = { ownerType: 'visit', ownerId: ids.visit, fileKey };
    await device().edit({ scope, recordType: 'photo', recordId: newId(), values });
  });
  render(<CompleteScreen downloaded={downloaded()} />);
  await press('Preview report');
  await sizePad(358);
  await fire(screen.getByLabelText('Printed name'), 'changeText', 'Ada Byrne');
});

test('field case 14: an empty, tapped or cleared pad is refused', async () => {
  await stroke(3);
  expect(mockInjected).not.toHaveBeenCalledWith('readSignature();true;');
  await press('Generate PDF');
  expect(screen.getByText('Sign in the box first.')).toBeOnTheScreen();
  await sign();
  await press('Clear signature');
  await press('Generate PDF');
  expect(screen.getByText('Sign in the box first.')).toBeOnTheScreen();
  expect(versions()).toEqual([]);
});

test('field case 14: the strokes stay when the phone turns', async () => {
  await sign();
  await sizePad(520);
  expect(screen.getByTestId('web-view').props.source.html).toContain(INK);
  await press('Generate PDF');
  expect(phone.files.get(versions()[0].signatures[0].imageKey)).toEqual(PNG);
});

test('the strokes come back when the system stops the web view', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await sign();
  await fire(screen.getByTestId('web-view'), 'contentProcessDidTerminate');
  expect(screen.getByTestId('web-view').props.source.html).toContain(INK);
});

test('the page holds still while a finger is on the pad', async () => {
  const isStill = () => screen.UNSAFE_queryAllByProps({ scrollEnabled: false, tabIndex: 0 }).length;
  await fromPad('BEGIN');
  expect(isStill()).toBeTruthy();
  await fromPad('END');
  expect(isStill()).toBeFalsy();
});

test('what arrives while the customer reads is not what they sign', async () => {
  await phone.receive(record('entry', entryOf(ids.temperature), { value: '4' }, { value: '2-b' }));
  expect(screen.getByText('-19.50 °C')).toBeOnTheScreen();
  await sign();
  await press('Generate PDF');
  expect(versions()[0].content.units[0].answers[ids.temperature].value).toBe('-19.50');
  render(<VersionsScreen downloaded={downloaded()} />);
  expect(await screen.findByText(/differs from its report/)).toBeOnTheScreen();
});

test.each([
  ['the picture', async () => undefined],
  ['the report', () => act(() => device().addFile(scope, PNG, 'image/png'))],
])('when %s cannot be stored, the signature waits and is saved once', async (_, before) => {
  await sign();
  await before();
  phone.isFull = true;
  await press('Generate PDF');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  expect(router.dismissTo).not.toHaveBeenCalled();

  phone.isFull = false;
  await press(/^(Generate PDF|Save again)$/);
  screen.unmount();
  await phone.launch();
  expect(versions()).toMatchObject([{ signatures: [{ signerName: 'Ada Byrne' }] }]);
  expect(phone.files.get(versions()[0].signatures[0].imageKey)).toEqual(PNG);
});

test('field case 17: offline, the PDF is printed with the photo and the signature, and shared', async () => {
  await sign();
  await press('Generate PDF');
  render(<VersionsScreen downloaded={downloaded()} />);
  await press('Share PDF');
  const [{ html }] = printToFileAsync.mock.lastCall;
  expect(html).toContain(`src="${INK}"`);
  expect(html).toContain(`src="data:image/jpeg;base64,${base64.encode(JPEG)}"`);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/Service-report-.*-v1\.pdf$/),
    'application/pdf',
  ]);
  expect(new File(uri).textSync()).toBe('%PDF-1.4');
  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
});
