import type { DateTime } from 'luxon';
import { NOT_SERVICED } from '../records/checklists';
import type { Editable, Values } from '../records/registry';
import { isRecorded, unitIdOf, WORK_TYPES, type WorkType } from '../records/visitRecords';
import { calendarDay, daysAfter, daysBetween, monthEndOf } from '../utils/calendar';

type Interval = Pick<Editable<'maintenancePlan'>, 'intervalDays' | 'intervalMonths'>;

export interface Rhythm extends Interval {
  nextDue: string;
  /** The day of the month that the plan keeps to, which a short month may lack. */
  dayOfMonth: number;
}

const onDay = (month: DateTime, day: number): DateTime =>
  month.set({ day: Math.min(day, month.endOf('month').day) });

/** The first date of the plan's own rhythm that is after both its due date and the day of the work. */
export function dueAfter(rhythm: Rhythm, workedOn: string): string {
  const { nextDue, intervalDays, intervalMonths, dayOfMonth } = rhythm;
  if (intervalDays !== null) {
    const missed = Math.max(0, Math.floor(daysBetween(nextDue, workedOn) / intervalDays));
    return daysAfter(nextDue, (missed + 1) * intervalDays);
  }
  let due = calendarDay(nextDue);
  do due = onDay(due.plus({ months: intervalMonths ?? 1 }), dayOfMonth);
  while (due <= calendarDay(workedOn));
  return due.toISODate() ?? '';
}

/** Maintenance is the office's business from the month before the one in which it is due. */
export const dueHorizonOf = (today: string): string => monthEndOf(today, 1);

const DAYS_A_MONTH = 30;

/**
 * The plans that a visit on a day should serve. Work that is more than half its interval early
 * would leave the unit too long without the next, so it waits, unless there is nothing else to do.
 */
export function plansWorthServing<Plan extends Omit<Rhythm, 'dayOfMonth'>>(
  plans: Plan[],
  day: string,
): Plan[] {
  const timely = plans.filter(
    ({ nextDue, intervalDays, intervalMonths }) =>
      daysBetween(day, nextDue) <= (intervalDays ?? (intervalMonths ?? 0) * DAYS_A_MONTH) / 2,
  );
  return timely.length > 0 ? timely : plans;
}

/** Units with work that names them, unless somebody says that they were not serviced. */
export function servicedUnitIdsOf(work: Record<WorkType, object[]>): Set<string | null> {
  const isExcuse = (values: Values): boolean => values.itemId === NOT_SERVICED.id;
  const recorded = WORK_TYPES.flatMap((type) =>
    (work[type] as Values[]).filter((values) => isRecorded(type, values)),
  );
  const serviced = new Set(recorded.filter((values) => !isExcuse(values)).map(unitIdOf));
  for (const excuse of recorded.filter(isExcuse)) {
    if (String(excuse.value ?? '').trim()) serviced.delete(unitIdOf(excuse));
  }
  return serviced;
}

const ACTIONS_NAMED = 2;

/** What a visit for these plans is called: their commonest action first. */
export function jobTitleOf(plans: readonly { nextAction: string }[]): string {
  const counts = new Map<string, number>();
  for (const { nextAction } of plans) counts.set(nextAction, (counts.get(nextAction) ?? 0) + 1);
  const actions = [...counts.keys()].sort().sort((a, b) => counts.get(b)! - counts.get(a)!);
  const others = actions.length - ACTIONS_NAMED;
  return actions.slice(0, ACTIONS_NAMED).join(', ') + (others > 0 ? ` and ${others} more` : '');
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
