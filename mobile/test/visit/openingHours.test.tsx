import { screen } from '@testing-library/react-native';
import { ids, newPhone, record, showVisit } from './downloadedVisit';

jest.mock('expo-router', () => ({
  router: { setParams: jest.fn() },
  useLocalSearchParams: () => ({}),
  usePathname: () => '/',
  useFocusEffect: () => undefined,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

test('outside US English, a job names the days of its opening hours', async () => {
  const openingHours = [1, 2, 3].map((weekday) => ({ weekday, opens: '08:00', closes: '17:00' }));
  const phone = newPhone();
  await phone.launch();
  await phone.receive(
    record('site', ids.site, { customerId: ids.customer, name: 'Quay store', openingHours }),
  );
  showVisit();
  expect(await screen.findByText('Mon – Wed: 08:00 – 17:00')).toBeOnTheScreen();
  expect(screen.queryByText(/null/)).toBeNull();
});
