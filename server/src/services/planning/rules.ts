import { PLACE_FIELDS } from '@emw/core/rules/finishedVisits';
import { CANCELLED_STAYS } from '@emw/core/rules/scheduling';
import { isEmptyObject } from 'es-toolkit';
import { loadChildren } from '../../base/records/children';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { checklistsFor } from '../maintenance/booking';

function refuseMovingCancelled(write: RecordWrite<'visit'>): void {
  const staysCancelled = write.before?.cancelReason && write.after.cancelReason;
  if (staysCancelled && [...PLACE_FIELDS, 'helperIds' as const].some((one) => write.changed(one))) {
    write.refuse('visit_cancelled', CANCELLED_STAYS);
  }
}

/** However a maintenance job gets its next visit, the units that are still due keep their checklists. */
async function givePlanChecklists(
  context: WriteContext,
  visits: RecordWrite<'visit'>['after'][],
): Promise<void> {
  const { tx, workspaceId } = context;
  const requestIds = visits.map(({ requestId }) => requestId);
  const plansOf = await loadChildren(tx, workspaceId, 'maintenancePlan', 'requestId', requestIds);
  for (const visit of visits) {
    const plans = plansOf(visit.requestId).filter(
      ({ equipmentId, removed }) => !removed && visit.equipmentIds.includes(equipmentId),
    );
    visit.unitTemplates = await checklistsFor(context, plans);
  }
}

/** For what is planned with a connection. A device's planning stands as its technician saw it. */
export const plannedVisitRule: RecordRule<'visit'> = async (context, writes) => {
  if (context.deviceId) return;
  writes.forEach(refuseMovingCancelled);
  const bare = writes.filter(({ isNew, after }) => isNew && isEmptyObject(after.unitTemplates));
  await givePlanChecklists(
    context,
    bare.map(({ after }) => after),
  );
};
