import { dayAt, minuteAt, MINUTES_A_DAY, type Slot } from '@emw/core/utils/calendar';

export const HOUR_HEIGHT = 80;
const SNAP_MINUTES = 15;
const LEAST_HEIGHT = 24;

/** How far down a day's timeline an instant is. One on another day is at the nearer end. */
function depthOf(instant: string, day: string, zone: string): number {
  const on = dayAt(instant, zone);
  const minute = on === day ? minuteAt(instant, zone) : on < day ? 0 : MINUTES_A_DAY;
  return (minute / 60) * HOUR_HEIGHT;
}

/** The quarter hour nearest to a depth, in minutes past midnight. */
export const snappedMinutesOf = (depth: number): number =>
  Math.round(((depth / HOUR_HEIGHT) * 60) / SNAP_MINUTES) * SNAP_MINUTES;

export const startMinuteAt = (depth: number): number =>
  Math.min(Math.max(snappedMinutesOf(depth), 0), MINUTES_A_DAY - SNAP_MINUTES);

/** The start of the half hour that holds a depth. */
export const halfHourAt = (depth: number): number => Math.floor((2 * depth) / HOUR_HEIGHT) * 30;

/** Even a short visit is tall enough to read. */
export function extentOf(
  { startAt, endAt }: Slot,
  day: string,
  zone: string,
): { top: number; height: number } {
  const top = depthOf(startAt, day, zone);
  return { top, height: Math.max(depthOf(endAt, day, zone) - top, LEAST_HEIGHT) };
}

export interface Block<Visit> {
  visit: Visit;
  top: number;
  height: number;
  column: number;
  columns: number;
}

/**
 * Sets visits side by side only where their times overlap. One that follows a very short visit gives
 * way to its card instead. They come in order of their start.
 */
export function blocksOf<Visit extends Slot>(
  visits: Visit[],
  day: string,
  zone: string,
): Block<Visit>[] {
  const blocks: Block<Visit>[] = [];
  let cluster: Block<Visit>[] = [];
  let lastInColumn: Block<Visit>[] = [];
  for (const visit of visits) {
    const isOver = (earlier: Block<Visit>): boolean => earlier.visit.endAt <= visit.startAt;
    const startsAfresh = lastInColumn.every(isOver);
    const free = lastInColumn.findIndex(isOver);
    const above = startsAfresh ? lastInColumn : lastInColumn.filter((_, at) => at === free);
    if (startsAfresh) [cluster, lastInColumn] = [[], []];

    const own = extentOf(visit, day, zone);
    const top = Math.max(own.top, ...above.map((block) => block.top + block.height));
    const height = Math.max(own.top + own.height - top, LEAST_HEIGHT);
    const block = { visit, top, height, column: free < 0 ? lastInColumn.length : free, columns: 1 };
    lastInColumn[block.column] = block;
    cluster.push(block);
    blocks.push(block);
    for (const member of cluster) member.columns = lastInColumn.length;
  }
  return blocks;
}
