import { screen } from '@testing-library/react-native';
import { UnitTimeline } from '@/components/kit/equipment/UnitTimeline';
import { getJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { renderInApp } from './support/renderInApp';

jest.mock('@/lib/api/json');
jest.mock('@/components/kit/records/WriteButtons', () => ({ AddButton: () => null }));
jest.mock('expo-router', () => ({
  Link: ({ children }) => children,
  usePathname: () => '/',
  useFocusEffect: () => undefined,
}));

afterEach(() => queryClient.clear());

test("a unit's history says when a request was opened, and tells its two reports apart", async () => {
  const event = { title: 'Runs warm', at: '2025-01-10T09:00:00Z', number: 1, requestNumber: 1 };
  const items = [
    { ...event, kind: 'report', id: 'a', visitId: 'ac73ac73-0000-4000-8000-00000000ac73' },
    { ...event, kind: 'report', id: 'b', visitId: 'b212b212-0000-4000-8000-00000000b212' },
    { ...event, kind: 'request', id: 'c', status: 'open' },
  ];
  getJson.mockResolvedValue({ items, next: null });
  renderInApp(<UnitTimeline siteId="site" unitId="unit" />);

  expect(await screen.findByText(/Request R-0001 opened/)).toBeOnTheScreen();
  expect(screen.getByText(/Report R-0001\/AC73 v1/)).toBeOnTheScreen();
  expect(screen.getByText(/Report R-0001\/B212 v1/)).toBeOnTheScreen();
});
