import type { ProposalStatus } from '../records/proposals';
import type { Editable } from '../records/registry';
import type { VisitStatus } from '../records/stored';
import type { RequestStatus } from '../records/work';
import { isFinished } from './finishedVisits';

interface VisitState {
  status: VisitStatus;
  needsCorrection: boolean;
  performedBy: string | null;
}
type PartState = Pick<Editable<'part'>, 'status' | 'blocking' | 'removed'>;

export interface Blocker {
  type: 'visit' | 'part' | 'proposal';
  id: string;
  label: string;
}

/** Why a visit still blocks closing, or null when it does not. */
export function whyIncomplete({ status, needsCorrection }: VisitState): string | null {
  if (status === 'cancelled') return null;
  if (status === 'completed') return 'has an open conflict or a missing file';
  if (status !== 'synced') return 'has no report yet';
  return needsCorrection ? 'needs a corrected report' : null;
}

export const isBlockingPart = ({ blocking, status, removed }: PartState): boolean =>
  blocking && !removed && status !== 'received';

export const isUnanswered = ({ status }: { status: ProposalStatus }): boolean => status === 'sent';

/** The status of a request that is not closed. */
export function requestStatusOf(visits: VisitState[], parts: PartState[]): RequestStatus {
  const live = visits.filter((visit) => visit.status !== 'cancelled' || isFinished(visit));
  if (parts.some(isBlockingPart)) return 'waiting_parts';
  if (live.length === 0) return 'open';
  if (live.every((visit) => whyIncomplete(visit) === null)) return 'ready_to_close';
  return live.every(({ status }) => status === 'planned') ? 'scheduled' : 'in_progress';
}
