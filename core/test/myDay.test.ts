import { expect, it } from 'vitest';
import { newsOf, sectionsOf, seenScheduleOf, withdrawnOf } from '../src/rules/myDay';

const visitAt = (start: string, status = 'planned') => ({
  id: start,
  title: 'Service',
  status,
  startAt: new Date(start).toISOString(),
  endAt: new Date(Date.parse(start) + 3_600_000).toISOString(),
});
const NOON = Date.parse('2027-01-06T12:00-05:00');

it('field case 20: in New York, visits at 00:01, 19:59 and 20:00 are all on that day', () => {
  const visits = ['00:01', '19:59', '20:00'].map((time) => visitAt(`2027-01-06T${time}-05:00`));
  expect(sectionsOf(visits.toReversed(), NOON, 'America/New_York').today).toEqual(visits);
});

it('keeps an earlier visit only while it is unfinished', () => {
  const open = visitAt('2027-01-04T09:00Z', 'in_progress');
  const done = visitAt('2027-01-05T09:00Z', 'synced');
  expect(sectionsOf([open, done], NOON, 'UTC')).toEqual({
    overdue: [open],
    today: [],
    upcoming: [],
  });
});

it('tells added, moved, cancelled and withdrawn visits from unchanged ones', () => {
  const visit = visitAt('2027-01-07T09:00Z');
  const other = visitAt('2027-01-08T09:00Z');
  const seen = seenScheduleOf([visit]);
  expect(newsOf(visit, seen)).toBeNull();
  expect(newsOf(other, seen)).toEqual({ kind: 'added' });
  expect(newsOf({ ...other, id: visit.id }, seen)).toEqual({ kind: 'moved', from: visit.startAt });
  expect(newsOf({ ...visit, status: 'cancelled' }, seen)).toEqual({ kind: 'cancelled' });
  expect(withdrawnOf([other], seen, NOON)).toEqual([seen[visit.id]]);
});
