import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SignaturePad } from '@/lib/platform/SignaturePad';
import { shownPage } from './support/padWebView';

jest.mock('react-native-webview', () => require('./support/padWebView'));

const [onInk, onDrawing] = [jest.fn(), jest.fn()];
const strokes = () => JSON.parse(shownPage.current.run('JSON.stringify(signaturePad.toData())'));
const pointer = (type, clientX, clientY) =>
  act(async () => {
    shownPage.current.pointer(type, { clientX, clientY });
    // The page takes one move a frame.
    await new Promise((done) => setTimeout(done, 20));
  });

beforeEach(async () => {
  jest.clearAllMocks();
  render(<SignaturePad ink={null} {...{ onInk, onDrawing }} />);
  await pointer('pointerdown', 40, 30);
  await pointer('pointermove', 140, 30);
});

test('a stroke that turns downwards is not taken for a scroll', async () => {
  // Android's scroll view takes a vertical drag from any web view that has not forbidden it.
  const isTaken =
    Platform.OS === 'android' && !screen.getByTestId('web-view').props.nestedScrollEnabled;
  await pointer('pointermove', 140, 50);
  await (isTaken ? pointer('pointercancel') : pointer('pointerup', 140, 120));
  expect(strokes()[0].points.at(-1)).toMatchObject({ x: 140, y: 120 });
  expect(onInk).toHaveBeenCalledTimes(1);
});

test('a touch that the system cancels ends where it was, and lets the page scroll again', async () => {
  expect(onDrawing).toHaveBeenLastCalledWith(true);
  await pointer('pointercancel');
  expect(onDrawing).toHaveBeenLastCalledWith(false);
  expect(strokes()[0].points.at(-1)).toMatchObject({ x: 140, y: 30 });
  expect(onInk).toHaveBeenCalledTimes(1);
});

test('turning the phone in mid-stroke lets the page scroll again', () => {
  const layout = { nativeEvent: { layout: { width: 520 } } };
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', layout);
  expect(onDrawing).toHaveBeenLastCalledWith(false);
});
