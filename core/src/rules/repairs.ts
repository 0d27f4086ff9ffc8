import { maxBy } from 'es-toolkit';
import type { FollowUp } from '../records/followUps';
import type { Stored } from '../records/stored';
import { isUnanswered } from './closing';
import { doneAt, isDone, isStillToDo, type Job } from './visitNeeds';

export type RepairProgress = Pick<FollowUp, 'status' | 'quoteDeclined'>;

/** A unit that was only ever missed needs no repair: servicing it on any later visit settles that. */
export const isMadeUpFor = (
  { reasons, repairRequestId }: Pick<FollowUp, 'reasons' | 'repairRequestId'>,
  servicedAt: string,
): boolean =>
  repairRequestId === null &&
  reasons.every(({ kind, foundAt }) => kind === 'not_serviced' && foundAt < servicedAt);

/** Where an unsettled follow-up stands, by its repair request. */
export function repairProgressOf(
  { equipmentId, reasons }: Pick<FollowUp, 'equipmentId' | 'reasons'>,
  request: Pick<Stored<'request'>, 'status' | 'cancelReason' | 'visitNeeds'>,
  { visits, proposals }: Job,
): RepairProgress {
  const at = (status: FollowUp['status'], quoteDeclined = false) => ({ status, quoteDeclined });
  if (request.cancelReason !== null) return at('open');
  const toTheUnit = visits.filter(
    ({ equipmentIds }) => equipmentId === null || equipmentIds?.includes(equipmentId),
  );
  if (toTheUnit.some(isStillToDo)) return at('planned');
  const isAccepted = request.visitNeeds?.some(({ reason }) => reason === 'proposal');
  if (isAccepted || proposals.some(isUnanswered)) return at('quoted');

  const repair = maxBy(toTheUnit.filter(isDone), (visit) => Date.parse(doneAt(visit)));
  const repairedAt = repair ? doneAt(repair) : '';
  const answer = maxBy(
    proposals.filter(({ answeredAt }) => answeredAt !== null && answeredAt > repairedAt),
    ({ answeredAt }) => Date.parse(answeredAt ?? ''),
  );
  if (answer?.status === 'declined') return at('open', true);
  const isFoundAgain = reasons.some(
    ({ visitId, foundAt }) => visitId === repair?.id || foundAt > repairedAt,
  );
  // Only a visit fixes a fault. Whatever else ends a repair leaves the office to dismiss it.
  if (!repair || isFoundAgain) return at('open');
  return at(['ready_to_close', 'closed'].includes(request.status) ? 'fixed' : 'planned');
}
