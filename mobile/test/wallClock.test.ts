import { instant } from '@emw/core/records/fields';
import { instantOf, wallClockOf } from '@/lib/wallClock';

const PARIS = 'Europe/Paris';

test("a time is read and shown on the zone's clock, in winter and in summer", () => {
  expect(instantOf('2027-03-22T15:00', PARIS)).toBe('2027-03-22T14:00:00.000Z');
  expect(instantOf('2027-03-29T15:00', PARIS)).toBe('2027-03-29T13:00:00.000Z');
  expect(wallClockOf('2027-03-29T13:00:00.000Z', PARIS)).toBe('2027-03-29T15:00');
});

test('a time that summer time skips stays as typed, and is refused', () => {
  const value = instantOf('2027-03-28T02:30', PARIS);
  expect(wallClockOf(value, PARIS)).toBe('2027-03-28T02:30');
  expect(instant.safeParse(value).error?.issues[0]?.message).toBe('Enter a real date and time.');
});
