import type { ScheduleItem } from '../records/stored';
import { dayAt, spanOfDays } from '../utils/calendar';

export type DayVisit = ScheduleItem & { id: string };

export interface DaySections<Visit> {
  /** Earlier visits that are still to be done or sent. */
  overdue: Visit[];
  today: Visit[];
  upcoming: Visit[];
}

type Timed = Pick<ScheduleItem, 'startAt' | 'endAt' | 'status'>;

const isOver = ({ status }: Timed): boolean => status === 'synced' || status === 'cancelled';

/** Days are the workspace's. A visit that runs over midnight is on each day that it touches. */
export function sectionsOf<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
  zone: string,
): DaySections<Visit> {
  const today = spanOfDays(dayAt(new Date(now).toISOString(), zone), 1, zone);
  const [from, until] = [Date.parse(today.startAt), Date.parse(today.endAt)];
  const sections: DaySections<Visit> = { overdue: [], today: [], upcoming: [] };
  for (const visit of [...visits].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))) {
    if (Date.parse(visit.startAt) >= until) sections.upcoming.push(visit);
    else if (Date.parse(visit.endAt) > from) sections.today.push(visit);
    else if (!isOver(visit)) sections.overdue.push(visit);
  }
  return sections;
}

/** The visits worth having on the device before travel. */
export const visitsToCarry = <Visit extends Timed>(sections: DaySections<Visit>): Visit[] =>
  [...sections.overdue, ...sections.today, ...sections.upcoming].filter((visit) => !isOver(visit));

/** Those that download by themselves: the visits of today and tomorrow. */
export function visitsDueSoon<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
  zone: string,
): Visit[] {
  const { startAt, endAt } = spanOfDays(dayAt(new Date(now).toISOString(), zone), 2, zone);
  const [from, until] = [Date.parse(startAt), Date.parse(endAt)];
  return visits.filter(
    (visit) =>
      !isOver(visit) && Date.parse(visit.startAt) < until && Date.parse(visit.endAt) > from,
  );
}

export type SeenVisit = Pick<ScheduleItem, 'title' | 'startAt' | 'endAt' | 'status'>;

/** The schedule as the member last acknowledged it, by visit id. */
export type SeenSchedule = Record<string, SeenVisit>;

export type ScheduleNews = { kind: 'added' | 'cancelled' } | { kind: 'moved'; from: string };

export const seenScheduleOf = (visits: readonly DayVisit[]): SeenSchedule =>
  Object.fromEntries(
    visits.map(({ id, title, startAt, endAt, status }) => [id, { title, startAt, endAt, status }]),
  );

export function newsOf(visit: DayVisit, seen: SeenSchedule): ScheduleNews | null {
  const before = seen[visit.id];
  if (visit.status === 'cancelled') {
    return before && before.status !== 'cancelled' ? { kind: 'cancelled' } : null;
  }
  if (visit.status === 'completed' || visit.status === 'synced') return null;
  if (!before || before.status === 'cancelled') return { kind: 'added' };
  const isMoved = before.startAt !== visit.startAt || before.endAt !== visit.endAt;
  return isMoved ? { kind: 'moved', from: before.startAt } : null;
}

/** Visits still ahead that have left the schedule: given to someone else, or moved far off. */
export function withdrawnOf(
  visits: readonly DayVisit[],
  seen: SeenSchedule,
  now: number,
): SeenVisit[] {
  const listed = new Set(visits.map(({ id }) => id));
  return Object.entries(seen)
    .filter(([id, visit]) => !listed.has(id) && !isOver(visit) && Date.parse(visit.endAt) > now)
    .map(([, visit]) => visit);
}
