import type { PlannerVisit } from '@emw/core/business/dispatch';
import {
  dayAt,
  daysAfter,
  daysBetween,
  instantOn,
  minuteAt,
  minutesOf,
  slotFrom,
  type Slot,
} from '@emw/core/utils/calendar';
import { movedToDay, usualMinutesFor } from '@emw/core/rules/scheduling';
import { diaryOf, freeSlotOf } from '@/components/kit/planning/freeSlot';
import { workspaceZone } from '@/lib/format';
import type { Lane } from './dropZones';
import { snappedMinutesOf, startMinuteAt } from './timeline';
import type { Dragged } from './useDrag';
import type { Waiting } from './waitingWork';

export const minutesFor = (item: Waiting): number =>
  usualMinutesFor('due' in item ? item.due.unitCount : 1);

/** On a day's timeline, the depth is the time. */
export function slotOnTimeline(item: Dragged, { day }: Lane, depth: number): Slot {
  const zone = workspaceZone();
  if (!('visit' in item))
    return slotFrom(instantOn(day, startMinuteAt(depth), zone), minutesFor(item));
  const { startAt } = item.visit;
  const firstDay = dayAt(startAt, zone);
  // The card of a visit that began on an earlier day starts at midnight, so it moves by a difference.
  const start =
    firstDay === day
      ? instantOn(day, startMinuteAt(depth), zone)
      : instantOn(firstDay, minuteAt(startAt, zone) + snappedMinutesOf(depth), zone);
  return slotFrom(start, minutesOf(item.visit));
}

/** In a week a visit keeps its time and moves as many days as its card. A new one takes the first gap. */
export function slotInCell(
  item: Dragged,
  { technicianId, day }: Lane,
  visits: PlannerVisit[],
): Slot {
  if (!('visit' in item)) return freeSlotOf(day, diaryOf(technicianId, visits), minutesFor(item));
  const zone = workspaceZone();
  const firstDay = daysAfter(dayAt(item.visit.startAt, zone), daysBetween(item.from.day, day));
  return movedToDay(item.visit, firstDay, zone);
}
