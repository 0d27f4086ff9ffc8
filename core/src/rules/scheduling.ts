import { memoize } from 'es-toolkit/function';
import type { OpeningPeriod } from '../records/register';
import {
  dayAt,
  daysAfter,
  instantOn,
  minuteAt,
  minutesOf,
  overlaps,
  slotFrom,
  weekdayOf,
  type Slot,
} from '../utils/calendar';
import { crewOf } from './crew';
import { isFinished } from './finishedVisits';
import type { Obstacle } from './obstacles';

export const USUAL_VISIT_MINUTES = 60;
const USUAL_START_MINUTE = 9 * 60;
const MINUTES_A_UNIT = 30;
const WORKING_DAY_MINUTES = 8 * 60;

/** A first guess, for the office to correct. */
export const usualMinutesFor = (unitCount: number): number =>
  Math.min(Math.max(unitCount * MINUTES_A_UNIT, USUAL_VISIT_MINUTES), WORKING_DAY_MINUTES);

export const CANCELLED_STAYS = 'This visit was cancelled. Reinstate it before you move it.';

export interface Crew {
  technicianId: string;
  helperIds: string[];
}

export interface Booking extends Slot, Crew {
  id: string;
  title: string;
  performedBy?: string | null;
}

/** A scheduling conflict. It warns and never blocks. */
export type Clash =
  /** `helperId` is set when the one who is busy only helps on this visit. */
  | ({ kind: 'overlap'; title: string; helperId?: string } & Slot)
  /** `open` is when the site does open on the day that the visit starts. */
  | { kind: 'outside_hours'; open: Slot[] }
  | Obstacle;

const minuteOfClock = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

interface Calendar {
  dayOf(day: string): {
    weekday: number;
    before: string;
    after: string;
    at(minute: number): string;
  };
  dayAround(instant: string): string;
}

/** A zone's calendar that remembers its answers, as a week's visits all ask the same ones. */
export function calendarOf(zone: string): Calendar {
  const dayOf = memoize((day: string) => ({
    weekday: weekdayOf(day),
    before: daysAfter(day, -1),
    after: daysAfter(day, 1),
    at: memoize((minute: number) => instantOn(day, minute, zone)),
  }));
  function dayAround(instant: string): string {
    const inUtc = instant.slice(0, 10);
    const { before, after, at } = dayOf(inUtc);
    if (instant < at(0)) return before;
    return instant < dayOf(after).at(0) ? inUtc : after;
  }
  return { dayOf, dayAround };
}

/** A day's opening periods, earliest first. */
function openSlotsOn(day: string, hours: readonly OpeningPeriod[], { dayOf }: Calendar): Slot[] {
  const { weekday: today, at } = dayOf(day);
  return hours
    .filter(({ weekday }) => weekday === today)
    .sort((one, other) => one.opens.localeCompare(other.opens))
    .map(({ opens, closes }) => ({
      startAt: at(minuteOfClock(opens)),
      endAt: at(minuteOfClock(closes)),
    }));
}

// Hours repeat weekly, so a site that is open for this long never closes.
const DAYS_THAT_DECIDE = 8;

/** Periods that touch count as one, over midnight too. */
function isOpenThroughout(
  slot: Slot,
  hours: readonly OpeningPeriod[],
  calendar: Calendar,
): boolean {
  let day = calendar.dayAround(slot.startAt);
  let openUntil = slot.startAt;
  for (let offset = 0; offset < DAYS_THAT_DECIDE; offset++) {
    if (offset > 0 && openUntil < calendar.dayOf(day).at(0)) return false;
    for (const { startAt, endAt } of openSlotsOn(day, hours, calendar)) {
      if (startAt <= openUntil && endAt > openUntil) openUntil = endAt;
    }
    if (openUntil >= slot.endAt) return true;
    day = calendar.dayOf(day).after;
  }
  return true;
}

/**
 * `booked` holds no cancelled visit. A finished one is in nobody's way, and a site without stated
 * hours is always open.
 */
export function clashesOf(
  visit: Omit<Booking, 'id' | 'title'> & { id?: string },
  booked: readonly Booking[],
  hours: readonly OpeningPeriod[] | null,
  calendar: Calendar,
): Clash[] {
  if (isFinished(visit)) return [];
  const clashes = booked
    .filter((other) => other.id !== visit.id && !isFinished(other) && overlaps(other, visit))
    .flatMap(({ title, startAt, endAt, ...other }): Clash[] => {
      const busyId = crewOf(visit).find((id) => crewOf(other).includes(id));
      const helper = busyId !== visit.technicianId && { helperId: busyId };
      return busyId ? [{ kind: 'overlap', title, startAt, endAt, ...helper }] : [];
    });
  if (hours?.length && !isOpenThroughout(visit, hours, calendar)) {
    const open = openSlotsOn(calendar.dayAround(visit.startAt), hours, calendar);
    clashes.push({ kind: 'outside_hours', open });
  }
  return clashes;
}

/** One person takes another's place. Someone who was on the visit already is on it once. */
export function crewAfterHandover(crew: Crew, fromId: string, toId: string): Crew {
  const successorOf = (id: string): string => (id === fromId ? toId : id);
  const technicianId = successorOf(crew.technicianId);
  const helperIds = crewOf({ technicianId, helperIds: crew.helperIds.map(successorOf) }).slice(1);
  return { technicianId, helperIds };
}

/** The same time on the clock and the same length, whatever summer time does in between. */
export const movedToDay = (slot: Slot, day: string, zone: string): Slot =>
  slotFrom(instantOn(day, minuteAt(slot.startAt, zone), zone), minutesOf(slot));

/** The first gap that is long enough, from the usual start of a day or from `notBefore`. */
export function firstFreeSlot(
  day: string,
  taken: readonly Slot[],
  zone: string,
  notBefore = '',
  minutes = USUAL_VISIT_MINUTES,
): Slot {
  const usual = instantOn(day, USUAL_START_MINUTE, zone);
  const starts = [usual, notBefore, ...taken.map(({ endAt }) => endAt)]
    .filter((start) => start >= usual && start >= notBefore && dayAt(start, zone) === day)
    .sort();
  const free = starts.find((start) =>
    taken.every((other) => !overlaps(other, slotFrom(start, minutes))),
  );
  return slotFrom(free ?? usual, minutes);
}

/** The visit at `position` in a run of visits, each starting as the one before it ends. */
export const consecutiveSlot = (startAt: string, minutes: number, position: number): Slot =>
  slotFrom(slotFrom(startAt, minutes * position).endAt, minutes);
