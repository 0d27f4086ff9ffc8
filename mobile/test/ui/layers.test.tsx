import { act, fireEvent, screen } from '@testing-library/react-native';
import { Component, createContext, use, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Text,
} from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { renderInApp } from '../support/renderInApp';

jest.mock('expo-router', () => ({ useFocusEffect: () => undefined }));

// The real text input, down to what it tells the native view. The stock mock never writes back.
const mockTextWrittenBack = jest.fn();
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({
    focus() {},
    blur() {},
    setTextAndSelection: (_view, _eventCount, text) => mockTextWrittenBack(text),
  }),
}));

const press = (name, ...event) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name }), ...event));
const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** A sheet that asks before it closes, and can give way to another. */
function Job() {
  const [open, setOpen] = useState(null);
  const close = async () => {
    if (await confirm({ title: 'Discard it?', confirmLabel: 'Discard' })) setOpen(null);
  };
  return (
    <Screen title="Job">
      <Button label="Add" onPress={() => setOpen('part')} />
      <Sheet visible={open === 'part'} title="Part" onClose={close}>
        <Button label="Note instead" onPress={() => setOpen('note')} />
      </Sheet>
      <Sheet visible={open === 'note'} title="Note" onClose={() => setOpen(null)} />
    </Screen>
  );
}

beforeEach(() => jest.clearAllMocks());

test('only the top layer is within reach, and closing two at once frees the screen', async () => {
  renderInApp(<Job />);
  const add = screen.getByRole('button', { name: 'Add' });
  await press('Add');
  expect(headings()).toEqual(['Part']);
  await press('Close');
  expect(headings()).toEqual(['Discard it?']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);

  await press('Discard');
  expect(headings()).toEqual(['Job']);
  await press('Add');
  await press('Note instead');
  await act(async () => fireEvent.press(add));
  expect(headings()).toEqual(['Note']);
});

if (Platform.OS === 'android')
  test('Back closes the top layer, and leaves the screen only when none is open', async () => {
    const leaveScreen = jest.fn(() => true);
    const navigator = BackHandler.addEventListener('hardwareBackPress', leaveScreen);
    renderInApp(<Job />);
    await press('Add');
    await pressBack();
    expect(headings()).toEqual(['Discard it?']);
    await pressBack();
    expect(headings()).toEqual(['Part']);
    await press('Note instead');
    await pressBack();
    expect(leaveScreen).not.toHaveBeenCalled();
    await pressBack();
    expect(leaveScreen).toHaveBeenCalledTimes(1);
    navigator.remove();
  });

test("a screen reader's escape closes a sheet, and it goes back to what opened the first", async () => {
  renderInApp(<Job />);
  const opener = { isConnected: true };
  await press('Add', { currentTarget: opener });
  await press('Note instead', { currentTarget: { isConnected: false } });
  await act(async () => fireEvent(screen.getByText('Note'), 'accessibilityEscape'));
  await act(() => new Promise(requestAnimationFrame));
  expect(headings()).toEqual(['Job']);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(opener, 'focus');
});

test('a sheet puts away the keyboard of the field that it covers, and a toast shows over it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderInApp(<Job />);
  await press('Add');
  expect(dismiss).toHaveBeenCalled();
  act(() => toast.error('Not saved'));
  expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
  await act(async () => fireEvent.press(screen.getByRole('alert')));
});

test("a sheet follows its screen's contexts, but meets the edges of the whole display", () => {
  const Unit = createContext('none');
  const Facts = () => <Text>{`${use(Unit)} ${useSafeAreaInsets().bottom}`}</Text>;
  const sheet = (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 77, left: 0 }}>
      <Sheet visible title="Outer">
        <Sheet visible title="Inner">
          <Facts />
        </Sheet>
      </Sheet>
    </SafeAreaInsetsContext>
  );
  renderInApp(<Unit value="Freezer">{sheet}</Unit>);
  expect(screen.getByText('Freezer 0')).toBeOnTheScreen();
  screen.rerender(<Unit value="Oven">{sheet}</Unit>);
  expect(screen.getByText('Oven 0')).toBeOnTheScreen();
});

describe('typing in a sheet whose screen holds the text', () => {
  function Search({ accept }) {
    const [text, setText] = useState('frezer');
    return (
      <Sheet visible title="Outer">
        <Sheet visible title="Units">
          <TextField label="Search" value={text} onChangeText={(next) => setText(accept(next))} />
        </Sheet>
      </Sheet>
    );
  }
  const type = (text) =>
    act(async () =>
      screen.getByLabelText('Search').props.onChange({ nativeEvent: { text, eventCount: 1 } }),
    );

  test('writes nothing back, so the caret stays', async () => {
    renderInApp(<Search accept={(text) => text} />);
    await type('freezer');
    expect(screen.getByLabelText('Search').props.text).toBe('freezer');
    expect(mockTextWrittenBack).not.toHaveBeenCalled();
  });

  test('still takes back what the screen refuses', async () => {
    renderInApp(<Search accept={(text) => text.replace('#', '')} />);
    await type('frezer#');
    expect(mockTextWrittenBack.mock.calls).toEqual([['frezer']]);
  });
});

describe('content that throws', () => {
  class Boundary extends Component {
    state = {};
    static getDerivedStateFromError = (error) => ({ error });
    render = () => (this.state.error ? <Text>Crashed</Text> : this.props.children);
  }
  const useUnit = create(() => ({ unit: null }));
  const Name = () => <Text>{useUnit().unit.name}</Text>;
  function Unit({ isShown }) {
    return (
      <Sheet visible={isShown(useUnit().unit)} title="Unit">
        <Name />
      </Sheet>
    );
  }
  function removeUnitUnder(isShown) {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    useUnit.setState({ unit: { name: 'Freezer' } });
    renderInApp(
      <Boundary>
        <Unit isShown={isShown} />
      </Boundary>,
    );
    expect(screen.getByText('Freezer')).toBeOnTheScreen();
    act(() => useUnit.setState({ unit: null }));
    logged.mockRestore();
  }

  test('does no harm when its sheet closes for the same reason', () => {
    removeUnitUnder(Boolean);
    expect(screen.queryByText(/Crashed|Unit/)).toBeNull();
  });

  test("otherwise reaches its screen's error boundary", () => {
    removeUnitUnder(() => true);
    expect(screen.getByText('Crashed')).toBeOnTheScreen();
  });
});

test('the keyboard lifts a screen by its full height, also under a notice', async () => {
  const [WINDOW, NOTICE, KEYBOARD] = [844, 90, 300];
  renderInApp(
    <>
      <Banner tone="warning" title="Your sign-in has expired" />
      <Job />
    </>,
  );
  // A view is told of its place within its parent, so it never hears of a notice above it.
  const avoider = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const height = avoider.findAllByType(Banner).length > 0 ? WINDOW : WINDOW - NOTICE;
  const view = avoider.find(({ type }) => type === 'View');
  await act(() => view.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height } } }));
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW - KEYBOARD, height: KEYBOARD },
    }),
  );
  expect(view).toHaveStyle({ paddingBottom: KEYBOARD });
});
