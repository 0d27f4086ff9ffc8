import type { Role } from '../records/define';
import type { Editable } from '../records/registry';

/** Who goes, and when. */
export const PLACE_FIELDS = ['technicianId', 'startAt', 'endAt'] as const;
export type Place = Pick<Editable<'visit'>, (typeof PLACE_FIELDS)[number]>;

export const FINISHED_STAYS = 'This visit is finished, so it cannot be moved or reassigned.';

interface Performed {
  performedBy?: string | null;
}

/** The server has its report. Cancelling it does not undo the work. */
export const isFinished = ({ performedBy }: Performed): boolean => Boolean(performedBy);

/** A technician who completes a visit did its work. The office may complete one for somebody else. */
export const completesOwnWork = (role: Role): boolean => role === 'technician';

/** Whose day a visit is in, and when: as it was planned, or once finished, as it took place. */
export function placeInCalendarOf(
  visit: Place & Performed & Pick<Editable<'visit'>, 'startedAt' | 'endedAt'>,
): Place {
  const { performedBy, startedAt, endedAt } = visit;
  const technicianId = performedBy ?? visit.technicianId;
  return performedBy && startedAt && endedAt
    ? { technicianId, startAt: startedAt, endAt: endedAt }
    : { technicianId, startAt: visit.startAt, endAt: visit.endAt };
}
