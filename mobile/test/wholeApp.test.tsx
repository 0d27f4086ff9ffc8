import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { closeDevice, device } from '@/stores/device';
import { screensOfDemo } from '../../e2e/support/tour';
import { phoneNetworkFor, startDemoServer } from './support/demoServer';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItem: (name) => secrets.get(name),
    setItem: (name, value) => secrets.set(name, value),
    deleteItemAsync: async (name) => secrets.delete(name),
  };
});

const PATIENCE = { timeout: 30_000 };
let server;

beforeAll(async () => {
  // The network answers when it likes, so updates come outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startDemoServer();
  api.defaults.adapter = phoneNetworkFor(api);
}, 180_000);

afterAll(async () => {
  await closeDevice();
  queryClient.clear();
  await server.stop();
});

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const settled = () =>
  waitFor(
    () => expect([queryClient.isFetching(), device().status().busy]).toEqual([0, false]),
    PATIENCE,
  );

/** A phone throws on text outside a Text, which a browser shows without complaint. */
const strayTextIn = (node) =>
  /Text/.test(node.type)
    ? []
    : (node.children ?? []).flatMap((child) =>
        typeof child === 'string' ? child || [] : strayTextIn(child),
      );

test('the phone app signs in to the real server, downloads a day and draws every screen', async () => {
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  await press(/Server address/);
  type('Server address', server.url);
  await press('Save');
  await screen.findByText(server.url);
  type('Email', server.owner.email);
  type('Password', server.owner.password);
  await press('Sign in');
  await press('Download all');
  await screen.findByText(/^(\d+) of \1 ready offline$/, undefined, PATIENCE);

  const screens = await screensOfDemo({ get: async (path) => (await api.get(path)).data });
  for (const [name, address] of Object.entries(screens)) {
    act(() => router.replace(address));
    await screen.findAllByRole('heading', undefined, PATIENCE);
    // The planner's code is loaded only when it opens.
    if (address.startsWith('/planner')) await screen.findByTestId('board', undefined, PATIENCE);
    await settled();
    const crashed = screen.queryByText('This screen stopped working') !== null;
    const stray = [screen.toJSON()].flat().flatMap(strayTextIn);
    expect({ name, crashed, stray }).toEqual({ name, crashed: false, stray: [] });
  }
}, 400_000);
