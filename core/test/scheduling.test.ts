import { expect, test } from 'vitest';
import { minutesOf, mondayOf, spanOfDays } from '../src/utils/calendar';
import { calendarOf, clashesOf, firstFreeSlot, movedToDay } from '../src/rules/scheduling';

const PARIS = 'Europe/Paris';
// 1 March 2027 is a Monday, and Paris is an hour ahead of UTC until the 28th.
const at = (time, day = '01') => new Date(`2027-03-${day}T${time}:00+01:00`).toISOString();
const slot = (from, to, lastDay = '01') => ({ startAt: at(from), endAt: at(to, lastDay) });
const period = (weekday, opens, closes) => ({ weekday, opens, closes });
const fits = (times, hours) =>
  clashesOf({ ...times, technicianId: 't', helperIds: [] }, [], hours, calendarOf(PARIS)).length ===
  0;

test('a visit must lie wholly within the site’s hours, if it has any', () => {
  const withLunch = [period(1, '13:00', '17:00'), period(1, '08:00', '12:00')];
  expect(fits(slot('08:00', '12:00'), withLunch)).toBe(true);
  expect(fits(slot('07:59', '09:00'), withLunch)).toBe(false);
  expect(fits(slot('11:00', '14:00'), withLunch)).toBe(false);
  expect(fits(slot('09:00', '10:00'), [period(2, '08:00', '17:00')])).toBe(false);
  expect(fits(slot('03:00', '04:00'), null)).toBe(true);
  expect(fits(slot('03:00', '04:00'), [])).toBe(true);
});

test('opening periods that touch count as one, over midnight too', () => {
  const night = [
    period(1, '18:00', '22:00'),
    period(1, '22:00', '24:00'),
    period(2, '00:00', '02:00'),
  ];
  expect(fits(slot('21:00', '02:00', '02'), night)).toBe(true);
  expect(fits(slot('21:00', '02:01', '02'), night)).toBe(false);
  const always = [1, 2, 3, 4, 5, 6, 7].map((weekday) => period(weekday, '00:00', '24:00'));
  expect(fits(slot('09:00', '09:00', '20'), always)).toBe(true);
  expect(fits(slot('09:00', '09:00', '20'), always.slice(0, 6))).toBe(false);
});

test('field case 21: a 15:00 visit in Paris moved a week on, into summer time, is still at 15:00', () => {
  const visit = { startAt: at('15:00', '24'), endAt: at('16:30', '24') };
  const moved = movedToDay(visit, '2027-03-31', PARIS);
  expect(moved).toEqual({ startAt: '2027-03-31T13:00:00.000Z', endAt: '2027-03-31T14:30:00.000Z' });
  expect(movedToDay(moved, '2027-03-24', PARIS)).toEqual(visit);
  expect(minutesOf(spanOfDays('2027-03-28', 1, PARIS))).toBe(23 * 60);
  expect(mondayOf('2027-03-28')).toBe('2027-03-22');
});

test('the first free hour skips gaps that are too short, and time that has passed', () => {
  const taken = [slot('08:00', '09:30'), slot('10:00', '11:00')];
  expect(firstFreeSlot('2027-03-01', [], PARIS)).toEqual(slot('09:00', '10:00'));
  expect(firstFreeSlot('2027-03-01', taken, PARIS)).toEqual(slot('11:00', '12:00'));
  expect(firstFreeSlot('2027-03-01', taken, PARIS, at('14:00'))).toEqual(slot('14:00', '15:00'));
});
