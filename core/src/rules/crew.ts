import type { Role } from '../records/define';
import type { Editable } from '../records/registry';
import { completesOwnWork, isFinished } from './finishedVisits';

type Planned = Pick<Editable<'visit'>, 'technicianId' | 'helperIds'>;
export type Crewed = Planned &
  Pick<Editable<'visit'>, 'workedBy'> & { performedBy?: string | null };

/** Who is to go: the technician, then the helpers. */
export const crewOf = ({ technicianId, helperIds }: Planned): string[] => [
  ...new Set([technicianId, ...helperIds]),
];

/** Who did the work, the one who answers for it first. Until somebody says, those who were to go. */
export function workerIdsOf({ performedBy, technicianId, helperIds, workedBy }: Crewed): string[] {
  if (workedBy.length === 0)
    return crewOf({ technicianId: performedBy ?? technicianId, helperIds });
  const lead = [performedBy, technicianId].find((id) => id && workedBy.includes(id));
  return lead ? [...new Set([lead, ...workedBy])] : workedBy;
}

/** Whose day a visit is in: as it was planned, or once finished, as it took place. */
export const peopleOf = (visit: Crewed): string[] =>
  isFinished(visit) ? workerIdsOf(visit) : crewOf(visit);

/** What completing a visit proposes. A technician who was not to go has stood in for the one who was. */
export function proposedWorkersOf(
  visit: Crewed,
  { memberId, role }: { memberId: string | null; role: Role },
): string[] {
  const isSettled = isFinished(visit) || visit.workedBy.length > 0;
  const standsIn = memberId && completesOwnWork(role) && !crewOf(visit).includes(memberId);
  return workerIdsOf(standsIn && !isSettled ? { ...visit, technicianId: memberId } : visit);
}
