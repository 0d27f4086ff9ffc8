import type { ProposalStatus } from '../records/proposals';
import type { Editable } from '../records/registry';
import type { Stored, VisitStatus } from '../records/stored';
import { isFinished } from './finishedVisits';

interface VisitState {
  status: VisitStatus;
  needsCorrection: boolean;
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

/** Work has been recorded on it, so its request was not raised in error. */
export const isBegun = (visit: Pick<Stored<'visit'>, 'status' | 'performedBy'>): boolean =>
  isFinished(visit) || visit.status === 'in_progress';
