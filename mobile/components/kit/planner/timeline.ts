import { dayAt, minuteAt, MINUTES_A_DAY, type Slot } from '@emw/core/utils/calendar';
import { sizes } from '@/constants/theme';

export const HOUR_HEIGHT = 72;
const SNAP_MINUTES = 15;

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

/** Even a short visit is tall enough to press. */
export function extentOf(
  { startAt, endAt }: Slot,
  day: string,
  zone: string,
): { top: number; height: number } {
  const top = depthOf(startAt, day, zone);
  return { top, height: Math.max(depthOf(endAt, day, zone) - top, sizes.target) };
}

export interface Block<Visit> {
  visit: Visit;
  top: number;
  height: number;
  column: number;
  columns: number;
}

/** Sets visits that would cover one another side by side. They come in order of their start. */
export function blocksOf<Visit extends Slot>(
  visits: Visit[],
  day: string,
  zone: string,
): Block<Visit>[] {
  const blocks: Block<Visit>[] = [];
  let cluster: Block<Visit>[] = [];
  let bottoms: number[] = [];
  for (const visit of visits) {
    const { top, height } = extentOf(visit, day, zone);
    if (bottoms.every((bottom) => bottom <= top)) [cluster, bottoms] = [[], []];
    const free = bottoms.findIndex((bottom) => bottom <= top);
    const block = { visit, top, height, column: free < 0 ? bottoms.length : free, columns: 1 };
    bottoms[block.column] = top + height;
    cluster.push(block);
    blocks.push(block);
    for (const member of cluster) member.columns = bottoms.length;
  }
  return blocks;
}
