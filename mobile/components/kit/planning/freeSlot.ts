import type { PlannerVisit } from '@emw/core/business/dispatch';
import { crewOf } from '@emw/core/rules/crew';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { firstFreeSlot } from '@emw/core/rules/scheduling';
import type { Slot } from '@emw/core/utils/calendar';
import { dayOf, workspaceZone } from '@/lib/format';
import { nextFullHour } from './PlanFields';

/** What a member has still to do. */
export const diaryOf = (memberId: string, visits: readonly PlannerVisit[]): PlannerVisit[] =>
  visits.filter((visit) => crewOf(visit).includes(memberId) && !isFinished(visit));

/** The first free time of a day that has not passed. */
export function freeSlotOf(day: string, taken: readonly Slot[], minutes?: number): Slot {
  const soonest = nextFullHour();
  return firstFreeSlot(day, taken, workspaceZone(), dayOf(soonest) === day ? soonest : '', minutes);
}

/** Where a new visit is to go, as far as that is known when its form opens. */
export interface Opening extends Slot {
  technicianId?: string;
}
