import { DateTime } from 'luxon';

/** The time from `startAt` up to, but not including, `endAt`. Both are instants in UTC. */
export interface Slot {
  startAt: string;
  endAt: string;
}

export const MINUTES_A_DAY = 24 * 60;
export const DAY_MS = MINUTES_A_DAY * 60_000;

const instantOf = (moment: DateTime): string => moment.toJSDate().toISOString();

/** The `YYYY-MM-DD` that a zone's calendars show at an instant. */
export const dayAt = (instant: string, zone: string): string =>
  DateTime.fromISO(instant, { zone }).toISODate() ?? '';

/** A day as a date in no zone, where every day has 24 hours. */
export const calendarDay = (day: string): DateTime => DateTime.fromISO(day, { zone: 'utc' });

/** The instant that is whole 24 hours away. */
export const daysOn = (from: Date, days: number): string =>
  new Date(from.getTime() + days * DAY_MS).toISOString();

export const daysAfter = (day: string, days: number): string =>
  calendarDay(day).plus({ days }).toISODate() ?? '';

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The last day of a day's month, or of a later one. */
export const monthEndOf = (day: string, monthsOn = 0): string =>
  calendarDay(day).plus({ months: monthsOn }).endOf('month').toISODate() ?? '';

/** From 1 (Monday) to 7. */
export const weekdayOf = (day: string): number => calendarDay(day).weekday;

export const mondayOf = (day: string): string => daysAfter(day, 1 - weekdayOf(day));

/** The instant at which a zone's clocks show `minute` minutes past a day's midnight. */
export const instantOn = (day: string, minute: number, zone: string): string =>
  instantOf(calendarDay(day).plus({ minutes: minute }).setZone(zone, { keepLocalTime: true }));

/** The last minute of a day, when what is due on it becomes overdue. */
export const endOfDay = (day: string, zone: string): string =>
  instantOn(day, MINUTES_A_DAY - 1, zone);

/** What a zone's clocks show at an instant, in minutes past midnight. */
export function minuteAt(instant: string, zone: string): number {
  const { hour, minute } = DateTime.fromISO(instant, { zone });
  return hour * 60 + minute;
}

/** Whole days on a zone's calendar, which are not all 24 hours long. */
export const spanOfDays = (first: string, count: number, zone: string): Slot => ({
  startAt: instantOn(first, 0, zone),
  endAt: instantOn(daysAfter(first, count), 0, zone),
});

export const minutesOf = ({ startAt, endAt }: Slot): number =>
  (Date.parse(endAt) - Date.parse(startAt)) / 60_000;

export const slotFrom = (startAt: string, minutes: number): Slot => ({
  startAt,
  endAt: new Date(Date.parse(startAt) + minutes * 60_000).toISOString(),
});

export const overlaps = (one: Slot, other: Slot): boolean =>
  one.startAt < other.endAt && other.startAt < one.endAt;
