import type { DateTime } from 'luxon';
import type { Editable } from '../records/registry';
import { calendarDay, daysAfter } from '../utils/calendar';

type Interval = Pick<Editable<'maintenancePlan'>, 'intervalDays' | 'intervalMonths'>;

export interface Rhythm extends Interval {
  nextDue: string;
  /** The day of the month that the plan keeps to, which a short month may lack. */
  dayOfMonth: number;
}

const onDay = (month: DateTime, day: number): DateTime =>
  month.set({ day: Math.min(day, month.endOf('month').day) });

/** Counted from the due date, never from the day on which the work was done. */
export function dueAfter({ nextDue, intervalDays, intervalMonths, dayOfMonth }: Rhythm): string {
  if (intervalDays !== null) return daysAfter(nextDue, intervalDays);
  return (
    onDay(calendarDay(nextDue).plus({ months: intervalMonths ?? 0 }), dayOfMonth).toISODate() ?? ''
  );
}

/** A plan keeps to the 31st while it is due on 28 February; any other date sets a new rhythm. */
export function dayOfMonthFor(nextDue: string, keptSoFar?: number): number {
  const due = calendarDay(nextDue);
  return keptSoFar !== undefined && onDay(due, keptSoFar).equals(due) ? keptSoFar : due.day;
}

export function intervalWordsOf({ intervalDays, intervalMonths }: Interval): string {
  const every = (count: number, noun: string): string =>
    count === 1 ? `Every ${noun}` : `Every ${count} ${noun}s`;
  if (intervalMonths === null) return every(intervalDays ?? 0, 'day');
  return intervalMonths % 12 === 0
    ? every(intervalMonths / 12, 'year')
    : every(intervalMonths, 'month');
}
