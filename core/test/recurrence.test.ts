import { expect, test } from 'vitest';
import {
  dayOfMonthFor,
  dueAfter,
  intervalWordsOf,
  plansWorthServing,
} from '../src/rules/recurrence';

function datesFrom(first: string, interval: object, count: number) {
  const plan = { intervalDays: null, intervalMonths: null, ...interval, nextDue: first };
  let dayOfMonth = dayOfMonthFor(first);
  return Array.from({ length: count }, () => {
    plan.nextDue = dueAfter({ ...plan, dayOfMonth }, plan.nextDue);
    dayOfMonth = dayOfMonthFor(plan.nextDue, dayOfMonth);
    return plan.nextDue;
  });
}

test.each([
  ['2027-01-31', { intervalMonths: 1 }, ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['2028-02-29', { intervalMonths: 12 }, ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ['2027-02-28', { intervalMonths: 1 }, ['2027-03-28', '2027-04-28']],
  ['2027-03-20', { intervalDays: 14 }, ['2027-04-03', '2027-04-17']],
])('a plan due on %s with %o keeps its rhythm', (first, interval, dates) => {
  expect(datesFrom(first, interval, dates.length)).toEqual(dates);
});

test('a due date moved off the rhythm starts a new one', () => {
  expect(dayOfMonthFor('2027-02-15', 31)).toBe(15);
});

test.each([
  [1, null, 'Every day'],
  [90, null, 'Every 90 days'],
  [null, 6, 'Every 6 months'],
  [null, 12, 'Every year'],
  [null, 24, 'Every 2 years'],
])('%s days or %s months reads "%s"', (intervalDays, intervalMonths, words) => {
  expect(intervalWordsOf({ intervalDays, intervalMonths })).toBe(words);
});

test.each([
  ['2026-09-05', { intervalMonths: 1 }, '2027-01-10', '2027-02-05'],
  ['2026-09-05', { intervalMonths: 1 }, '2027-01-05', '2027-02-05'],
  ['2026-09-05', { intervalMonths: 1 }, '2027-01-04', '2027-01-05'],
  ['2026-10-31', { intervalMonths: 1 }, '2027-03-01', '2027-03-31'],
  ['2027-01-01', { intervalDays: 14 }, '2027-01-29', '2027-02-12'],
  ['2027-01-01', { intervalDays: 14 }, '2026-11-01', '2027-01-15'],
])('a plan due on %s with %o, served on %s, is next due on %s', (nextDue, interval, day, next) => {
  const plan = { intervalDays: null, intervalMonths: null, ...interval, nextDue };
  expect(dueAfter({ ...plan, dayOfMonth: dayOfMonthFor(nextDue) }, day)).toBe(next);
});

test('a visit takes a yearly plan a month early, and a monthly one only if it has no other', () => {
  const [yearly, monthly] = [12, 1].map((intervalMonths) => ({
    ...{ intervalMonths, intervalDays: null, nextDue: '2027-02-10' },
  }));
  expect(plansWorthServing([yearly, monthly], '2027-01-10')).toEqual([yearly]);
  expect(plansWorthServing([yearly, monthly], '2027-02-01')).toEqual([yearly, monthly]);
  expect(plansWorthServing([monthly], '2027-01-10')).toEqual([monthly]);
});
