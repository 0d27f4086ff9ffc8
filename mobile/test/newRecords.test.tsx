import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CustomerForm } from '@/components/kit/customers/CustomerForm';
import { getJson, patchJson, postJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';
import { useSession } from '@/stores/session';
import { ids, newPhone, showVisit } from './visit/downloadedVisit';

jest.mock('@/lib/api/json');
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), replace: jest.fn(), setParams: jest.fn() },
  useLocalSearchParams: () => ({}),
  usePathname: () => '/',
  useFocusEffect: () => undefined,
}));

let phone;
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  jest.clearAllMocks();
  phone = newPhone();
  await phone.launch();
});
afterEach(() => queryClient.clear());

describe('a draft of version 0.1.0 whose save arrived unanswered', () => {
  const saved = { id: newId(), name: 'Nordkyl', email: null, phone: null, removed: false };

  beforeEach(async () => {
    const { me } = useSession.getState();
    useSession.setState({ me: { ...me, member: { ...me.member, role: 'office' } } });
    await device().saveDraft('customer', 'new:', {
      values: { name: 'Nordkyl' },
      origin: { values: {}, base: { id: saved.id, revs: null } },
    });
    const answers = { '/customers': { items: [], next: null }, [`/customers/${saved.id}`]: saved };
    getJson.mockImplementation(async (path) => answers[path] ?? null);
    postJson.mockImplementation(async (_path, body) => body);
    render(<CustomerForm />);
    await screen.findByText('“Nordkyl” was already saved');
  });

  test('is that record when it is saved again', async () => {
    await press('Save customer');
    expect(router.replace).toHaveBeenCalledWith(`/customers/${saved.id}`);
    expect(postJson).not.toHaveBeenCalled();
    expect(device().drafts()).toEqual([]);
  });

  test('is another record when it is typed over', async () => {
    await type('Name', 'Polar Foods');
    await press('Save customer');
    const [[, sent]] = postJson.mock.calls;
    expect(sent.name).toBe('Polar Foods');
    expect(sent.id).not.toBe(saved.id);
    expect(patchJson).not.toHaveBeenCalled();
    expect(device().drafts()).toEqual([]);
  });
});

describe('a new unit on site', () => {
  const unitNames = () =>
    device()
      .view.where('equipment', 'siteId', ids.site)
      .map(({ values }) => values.name)
      .sort();

  beforeEach(async () => {
    await phone.receive();
    showVisit();
    await press(/^Add a new unit/);
  });

  test('needs a detail', async () => {
    await press('Save unit');
    expect(screen.getByText(/^Enter a name, or another detail/)).toBeOnTheScreen();
    expect(unitNames()).toEqual(['Freezer']);
  });

  test('gives way to the unit that already has its serial', async () => {
    const recordId = newId();
    const values = { siteId: ids.site, name: 'Oven', serial: 'KT48-2207' };
    await act(() =>
      device().edit({ scope: `site:${ids.site}`, recordType: 'equipment', recordId, values }),
    );
    await type(/^Serial/, 'kt482207');
    await press('Work on Oven instead');
    expect(unitNames()).toEqual(['Freezer', 'Oven']);
    expect(device().view.get('visit', ids.visit).values.equipmentIds).toContain(recordId);
  });

  test('is one unit when a failed write is tried again', async () => {
    await type(/^Name/, 'Oven');
    phone.isFull = true;
    await press('Save unit');
    phone.isFull = false;
    await press('Try again');
    screen.unmount();
    await phone.launch();
    expect(unitNames()).toEqual(['Freezer', 'Oven']);
    expect(device().drafts()).toEqual([]);
  });
});
