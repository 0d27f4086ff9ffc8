import type { PlannerVisit } from '@emw/core/business/dispatch';
import { isFinished } from '@emw/core/rules/finishedVisits';
import {
  dayAt,
  instantOn,
  minuteAt,
  minutesOf,
  slotFrom,
  type Slot,
} from '@emw/core/utils/calendar';
import { firstFreeSlot, movedToDay, USUAL_VISIT_MINUTES } from '@emw/core/rules/scheduling';
import { nextFullHour } from '@/components/kit/planning/PlanFields';
import { workspaceZone } from '@/lib/format';
import type { Lane } from './dropZones';
import { snappedMinutesOf, startMinuteAt } from './timeline';
import type { Dragged } from './useDrag';

/** On a day's timeline, the depth is the time. */
export function slotOnTimeline(item: Dragged, { day }: Lane, depth: number): Slot {
  const zone = workspaceZone();
  if ('request' in item)
    return slotFrom(instantOn(day, startMinuteAt(depth), zone), USUAL_VISIT_MINUTES);
  const { startAt } = item.visit;
  const firstDay = dayAt(startAt, zone);
  // The card of a visit that began on an earlier day starts at midnight, so it moves by a difference.
  const start =
    firstDay === day
      ? instantOn(day, startMinuteAt(depth), zone)
      : instantOn(firstDay, minuteAt(startAt, zone) + snappedMinutesOf(depth), zone);
  return slotFrom(start, minutesOf(item.visit));
}

export const freeSlotOf = (day: string, taken: Slot[]): Slot =>
  firstFreeSlot(
    day,
    taken,
    workspaceZone(),
    dayAt(nextFullHour(), workspaceZone()) === day ? nextFullHour() : '',
  );

/** In a week's cell a visit keeps its time, and a new one takes the first free hour. */
export function slotInCell(
  item: Dragged,
  { technicianId, day }: Lane,
  visits: PlannerVisit[],
): Slot {
  if ('visit' in item) return movedToDay(item.visit, day, workspaceZone());
  return freeSlotOf(
    day,
    visits.filter((visit) => visit.technicianId === technicianId && !isFinished(visit)),
  );
}
