// Why a request needs a visit, and which visit dealt with something that happened to it.
import { minBy } from 'es-toolkit';
import type { Stored, VisitNeed } from '../records/stored';
import { joined } from '../utils/text';

export type JobVisit = Pick<
  Stored<'visit'>,
  | 'id'
  | 'status'
  | 'needsCorrection'
  | 'equipmentIds'
  | 'createdAt'
  | 'startedAt'
  | 'endedAt'
  | 'nextStep'
  | 'nextNote'
> & {
  /** When its first report arrived. Null until it is finished. */
  reportedAt: string | null;
  /** Those of its units that were not serviced. */
  missedIds: string[];
};
export type JobPart = Pick<
  Stored<'part'>,
  'id' | 'name' | 'status' | 'blocking' | 'removed' | 'receivedAt'
>;
export type JobProposal = Pick<Stored<'proposal'>, 'number' | 'status' | 'answeredAt' | 'lines'>;

/** What a request's status follows from. */
export interface Job<Visit extends JobVisit = JobVisit> {
  visits: Visit[];
  parts: JobPart[];
  proposals: JobProposal[];
}

export const isDone = ({ reportedAt }: JobVisit): boolean => reportedAt !== null;

/** Somebody came, and could service none of its units. */
export const wasInVain = ({
  equipmentIds,
  missedIds,
}: Pick<JobVisit, 'equipmentIds' | 'missedIds'>): boolean =>
  missedIds.length > 0 && (equipmentIds ?? []).every((id) => missedIds.includes(id));

/** Only such a visit fits a part, carries out a proposal or counts as a return. */
export const didWork = (visit: JobVisit): boolean => isDone(visit) && !wasInVain(visit);

export const isStillToDo = (visit: JobVisit): boolean =>
  !isDone(visit) && visit.status !== 'cancelled';

/**
 * Work times are typed, on a device's clock, so they count only between two of the server's: the
 * visit's planning and its report's arrival.
 */
function withinItsLife({ createdAt, reportedAt }: JobVisit, typed: string | null): string {
  const latest = reportedAt ?? createdAt;
  if (typed === null || typed > latest) return latest;
  return typed < createdAt ? createdAt : typed;
}

export const doneAt = (visit: JobVisit): string => withinItsLife(visit, visit.endedAt);

const doneSince = <V extends JobVisit>(visits: V[], instant: string): V[] =>
  visits.filter((visit) => didWork(visit) && doneAt(visit) >= instant);

/** The first visit since an instant that left nothing to return for. */
export const visitThatFollowed = <V extends JobVisit>(
  visits: V[],
  instant: string,
): V | undefined =>
  minBy(
    doneSince(visits, instant).filter(({ nextStep }) => nextStep !== 'return'),
    (visit) => Date.parse(doneAt(visit)),
  );

/** A colleague who was on site at the same time is no return. */
const wasReturnedTo = (asking: JobVisit, done: JobVisit[]): boolean =>
  done
    .filter(didWork)
    .some((other) => other !== asking && withinItsLife(other, other.startedAt) > doneAt(asking));

/** Every reason to plan a visit, those that the office has waived included. */
export function visitNeedsOf({ visits, parts, proposals }: Job): VisitNeed[] {
  if (visits.some(isStillToDo)) return [];
  const done = visits.filter(isDone);
  const isSinceLastVisit = (instant: string | null): boolean =>
    instant !== null && doneSince(done, instant).length === 0;
  const need = (reason: VisitNeed['reason'], cause: string | number, detail: string | null) => ({
    ...{ key: `${reason}:${cause}`, reason, detail },
  });
  const needs = [
    ...done
      .filter((visit) => visit.nextStep === 'return' && !wasReturnedTo(visit, done))
      .map(({ id, nextNote }) => need('return', id, nextNote)),
    ...parts
      .filter((part) => part.blocking && !part.removed && isSinceLastVisit(part.receivedAt))
      .map(({ id, name }) => need('part', id, name)),
    ...proposals
      .filter(({ status, answeredAt }) => status === 'accepted' && isSinceLastVisit(answeredAt))
      // By its number: technicians read requests, and are told nothing else of a proposal.
      .map(({ number }) => need('proposal', number, null)),
  ];
  const waitsForCustomer = proposals.some(({ status }) => status === 'sent');
  if (needs.length > 0 || done.length > 0 || waitsForCustomer) return needs;
  // Nobody should book a repair that the customer has turned down without knowing it.
  const isDeclined = proposals.some(({ status }) => status === 'declined');
  return [{ key: 'no_visit', reason: 'no_visit', detail: isDeclined ? 'proposal declined' : null }];
}

const REASON_NAMES = {
  no_visit: 'No visit yet',
  return: 'Return asked for',
  part: 'Part arrived',
  proposal: 'Proposal accepted',
};

function textOf({ reason, detail }: VisitNeed): string {
  return joined([REASON_NAMES[reason], detail], ': ');
}

/** Empty when it needs none. */
export const visitNeedsTextOf = (request: { visitNeeds?: VisitNeed[] | null }): string =>
  [...new Set(request.visitNeeds?.map(textOf))].join(' · ');
