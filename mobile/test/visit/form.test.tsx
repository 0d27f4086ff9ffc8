import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unparsedReadingsOf } from '@emw/core/sync/device/refusedText';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { readingsToFix } from '@/components/kit/visit/unitRows';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';
import { useSession } from '@/stores/session';
import {
  answerTo,
  entryOf,
  ids,
  newPhone,
  record,
  showVisit,
  visitRecord,
} from './downloadedVisit';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), setParams: jest.fn() },
  useLocalSearchParams: () => ({}),
  usePathname: () => '/',
  useFocusEffect: () => undefined,
}));

let phone;
const reading = () => screen.getByLabelText('Air');
const fire = (element, ...event) => act(async () => fireEvent(element, ...event));
const press = (name) => fire(screen.getByLabelText(name), 'press');
const saveState = () => screen.getByTestId('save-state');
const fromServer = (value, rev) =>
  record('entry', entryOf(ids.temperature), { value }, { value: rev });

async function type(text) {
  for (const key of text) await fire(reading(), 'changeText', reading().props.value + key);
}

async function restart() {
  screen.unmount();
  await phone.launch();
  showVisit();
}

beforeEach(async () => {
  phone = newPhone();
  await phone.launch();
  await phone.receive();
  showVisit();
  await press('Next step');
});

test('field case 2: killed with the cursor in a reading, it reopens there with the value', async () => {
  await fire(reading(), 'focus');
  await type('-19.50');
  expect(saveState()).toHaveTextContent('Saved');
  await restart();
  expect(reading()).toHaveDisplayValue('-19.50');
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('field case 16: -18.5 on a keypad with neither a minus nor a decimal key', async () => {
  await fire(reading(), 'focus');
  await press('Minus sign');
  expect(screen.queryByText('Finish the number.')).toBeNull();
  await type('18');
  await press('Decimal mark');
  await type('5');
  expect(answerTo(ids.temperature)).toBe('-18.5');
});

test('field case 16: text that is no number is kept, and its first digits do not stand', async () => {
  await fire(reading(), 'focus');
  await type('123,.,123');
  expect(answerTo(ids.temperature)).toBeNull();
  await restart();
  expect(reading()).toHaveDisplayValue('123,.,123');
  expect(screen.getByText('Use one decimal mark and no thousands separators.')).toBeOnTheScreen();
  expect(saveState()).toHaveTextContent('1 answer to fix');
  expect(unparsedReadingsOf(device(), ids.visit)).toMatchObject([{ itemId: ids.temperature }]);

  await fire(reading(), 'changeText', '1,5');
  expect(answerTo(ids.temperature)).toBe('1.5');
  expect(unparsedReadingsOf(device(), ids.visit)).toEqual([]);
  expect(screen.getByText('Above normal: -22 to -18 °C')).toBeOnTheScreen();
});

test('an ambiguous reading is no answer until its meaning is chosen', async () => {
  await fire(reading(), 'focus');
  await type('1,234');
  expect(answerTo(ids.temperature)).toBeNull();
  await press('1234 °C');
  expect(answerTo(ids.temperature)).toBe('1234');
  expect(reading()).toHaveDisplayValue('1234');
});

test('a value that arrives during typing moves neither the text nor the base', async () => {
  await phone.receive(fromServer('4', '1-a'));
  await fire(reading(), 'focus');
  await type('5');
  await phone.receive(fromServer('7', '2-b'));
  expect(reading()).toHaveDisplayValue('45');
  await type('6');
  expect(device().unsent().changes).toMatchObject([{ value: '456', baseRev: '1-a' }]);
});

test('a field that only has the cursor shows what arrives, and is typed on from there', async () => {
  await fire(reading(), 'focus');
  await phone.receive(fromServer('7', '2-b'));
  expect(reading()).toHaveDisplayValue('7');
  expect(device().unsent().changes).toEqual([]);
  await type('5');
  expect(device().unsent().changes).toMatchObject([{ value: '75', baseRev: '2-b' }]);
});

test('a refused reading keeps its base across a restart', async () => {
  await phone.receive(fromServer('4', '1-a'));
  await fire(reading(), 'focus');
  await type('x');
  await restart();
  await phone.receive(fromServer('7', '2-b'));
  await fire(reading(), 'changeText', '5');
  expect(device().unsent().changes).toMatchObject([{ value: '5', baseRev: '1-a' }]);
});

test('"Saved" does not show while storage is full, and the text stays', async () => {
  phone.isFull = true;
  await type('5');
  expect(saveState()).toHaveTextContent('Not saved');
  expect(reading()).toHaveDisplayValue('5');
});

test('the previous value is shown with its date, and never prefilled', async () => {
  const past = (value, performedAt) =>
    record('pastReadings', performedAt, {
      visitId: performedAt,
      unitId: ids.unit,
      performedAt,
      readings: { [ids.temperature]: [value, '°C'] },
    });
  await phone.receive(past('-20.5', '2026-10-06T09:00:00Z'), past('-21', '2026-07-06T09:00:00Z'));
  expect(screen.getByText(/Previous -20.5 °C on .*Oct.* 2026/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Trend, oldest first: -21 °C; -20.5 °C')).toBeOnTheScreen();
  expect(reading()).toHaveDisplayValue('');
});

test('a failed check leads to a finding for its unit, made by the first keystroke', async () => {
  await fire(screen.getByRole('radio', { name: 'Fail' }), 'press');
  await press('Add finding: Door seal');
  expect(device().view.all('finding')).toEqual([]);
  await fire(screen.getByLabelText('What did you find?'), 'changeText', 'Door seal: torn');
  expect(answerTo(ids.seal)).toBe('fail');
  expect(device().view.all('finding')).toMatchObject([
    { values: { equipmentId: ids.unit, text: 'Door seal: torn' } },
  ]);
});

test('a finding past the length limit keeps its text, with the limit named', async () => {
  await press('Add finding');
  await fire(screen.getByLabelText('Finding 1'), 'changeText', 'Ice');
  await fire(screen.getByLabelText('Finding 1'), 'changeText', 'x'.repeat(20_001));
  await restart();
  expect(screen.getByText('Use at most 20,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finding 1').props.value).toHaveLength(20_001);
});

test('a cancelled, reassigned visit says so and still takes work', async () => {
  await phone.receive(
    visitRecord({ cancelReason: 'Site closed', technicianId: ids.customer }),
    record('member', 'other', { name: 'Ada' }),
  );
  expect(screen.getByText('This visit was cancelled')).toBeOnTheScreen();
  expect(screen.getByText(/^Assigned to/)).toBeOnTheScreen();
  await type('3');
  expect(answerTo(ids.temperature)).toBe('3');
});

test('after the trial the form is read only', async () => {
  const { me } = useSession.getState();
  const workspace = { ...me.workspace, subscriptionStatus: 'expired' };
  act(() => useSession.setState({ me: { ...me, workspace } }));
  expect(reading().props.editable).toBe(false);
  expect(screen.getByRole('radio', { name: 'Pass' })).toBeDisabled();
  expect(screen.getByLabelText('Add photo')).toBeDisabled();
});

test('a checklist and instructions that arrive in mid-reading leave the typing alone', async () => {
  const leaks = newId();
  await fire(reading(), 'focus');
  await type('-1');
  await phone.receive(
    record('templateVersion', leaks, {
      name: 'Leak check',
      items: [{ id: newId(), kind: 'check', label: 'Joints tight' }],
    }),
    visitRecord({ unitTemplates: { [ids.unit]: [leaks, ids.template] }, instructions: 'Roof key' }),
  );
  await type('9');
  expect(answerTo(ids.temperature)).toBe('-19');
  for (const text of ['Leak check', 'Joints tight', 'Roof key']) screen.getByText(text);
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText('Roof key')).not.toBeOnTheScreen());
});

test('a unit that is not serviced asks nothing, and its unaccepted text blocks nothing', async () => {
  const toFix = () =>
    readingsToFix(device(), ids.visit, downloadedVisitOf(device().view, ids.visit).units);
  await fire(reading(), 'changeText', '1,.,1');
  expect(toFix()).toHaveLength(1);
  await fire(screen.getByText('Not serviced'), 'press');
  await fire(screen.getByText('No access'), 'press');
  await restart();
  screen.getByText('No access');
  expect([screen.queryByText('Door seal'), toFix()]).toEqual([null, []]);
  await fire(screen.getByText('Service it after all'), 'press');
  expect(reading().props.value).toBe('1,.,1');
});
