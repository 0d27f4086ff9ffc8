import { DateTime } from 'luxon';
import * as z from 'zod';
import { LIMITS } from '../limits';
import { date, required } from '../records/fields';
import { calendarDay, daysAfter, instantOn } from '../utils/calendar';

/** Days in the workspace's time zone. The first and the last both count. */
export interface Period {
  from: string;
  to: string;
}

const between = (first: DateTime, last: DateTime): Period => ({
  from: String(first.toISODate()),
  to: String(last.toISODate()),
});

export const periodInput = z
  .object({ from: required('From', date), to: required('To', date) })
  .refine(({ from, to }) => !(to < from), {
    path: ['to'],
    error: 'The end cannot be before the start.',
  })
  .refine(
    ({ from, to }) => !(calendarDay(from).plus({ years: LIMITS.periodYears }) <= calendarDay(to)),
    { path: ['to'], error: `A period is at most ${LIMITS.periodYears} years.` },
  );

/** `start` is the period's first instant, and `end` the first that is after it. */
export const instantsOf = ({ from, to }: Period, zone: string): { start: string; end: string } => ({
  start: instantOn(from, 0, zone),
  end: instantOn(daysAfter(to, 1), 0, zone),
});

export function usualPeriods(today: string): (Period & { label: string })[] {
  const day = calendarDay(today);
  const whole = (label: string, unit: 'month' | 'quarter' | 'year', within = day) => ({
    label,
    ...between(within.startOf(unit), within.endOf(unit)),
  });
  return [
    whole('This month', 'month'),
    whole('Last month', 'month', day.minus({ months: 1 })),
    whole('This quarter', 'quarter'),
    whole('This year', 'year'),
    whole('Last year', 'year', day.minus({ years: 1 })),
  ];
}

const STEPS = ['day', 'week', 'month', 'quarter', 'year'] as const;
export type PeriodStep = (typeof STEPS)[number];
const MOST_SLICES = 14;

function slicesOf({ from, to }: Period, step: PeriodStep): Period[] {
  const slices: Period[] = [];
  const end = calendarDay(to);
  for (let first = calendarDay(from); first <= end && slices.length <= MOST_SLICES;) {
    const next = first.startOf(step).plus({ [step]: 1 });
    slices.push(between(first, DateTime.min(next.minus({ days: 1 }), end)));
    first = next;
  }
  return slices;
}

/** Cuts a period at the finest calendar step that a chart can show. Weeks start on Monday. */
export function sliced(period: Period): { step: PeriodStep; slices: Period[] } {
  const step = STEPS.find((each) => slicesOf(period, each).length <= MOST_SLICES) ?? 'year';
  return { step, slices: slicesOf(period, step) };
}
