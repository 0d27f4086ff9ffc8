// When a request's proposals and ordered parts count as done. Each has one such moment, and so
// belongs to one invoicing period.
import type { Stored } from '../records/stored';
import { didWork, visitThatFollowed, type JobVisit } from './visitNeeds';

type Visit = JobVisit & Pick<Stored<'visit'>, 'startAt'>;
type Request = Pick<Stored<'request'>, 'status' | 'closedAt' | 'cancelReason'>;

export const performedAtOf = ({
  startedAt,
  startAt,
}: Pick<Visit, 'startedAt' | 'startAt'>): string => startedAt ?? startAt;

/** For what was accepted or received at `since`: the visit that followed, or else the closing. */
export function carriedOutAt(
  request: Request,
  visits: Visit[],
  since: string | null,
): string | null {
  const visit = since === null ? undefined : visitThatFollowed(visits, since);
  if (visit) return performedAtOf(visit);
  return request.cancelReason === null ? request.closedAt : null;
}

/**
 * Until a part is carried out it goes with the last visit, where it may have come from the van. That
 * is `isInDoubt` for as long as the request has more to do.
 */
export function partFittedAt(
  request: Request,
  visits: Visit[],
  receivedAt: string | null,
): { at: string | null; isInDoubt: boolean } {
  const at = carriedOutAt(request, visits, receivedAt);
  if (at !== null || request.cancelReason !== null) return { at, isInDoubt: false };
  const last = visits.filter(didWork).map(performedAtOf).sort().at(-1);
  return { at: last ?? null, isInDoubt: request.status !== 'ready_to_close' };
}
