import type { Values } from '@emw/core/records/registry';
import { dueAfter, servicedUnitIdsOf } from '@emw/core/rules/recurrence';
import { dayAt } from '@emw/core/utils/calendar';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import { maintenancePlans } from '../../models/maintenance';
import { loadChildren } from '../../base/records/children';
import type { Row } from '../../base/records/tables';
import { loadVisitWork } from '../../base/records/visitWork';
import type { WriteContext } from '../../base/write/context';
import { writesOf, type RecordWrite } from '../../base/write/recordWrite';
import { saveRecords } from '../../base/write/saveRecords';

type Plan = Row<'maintenancePlan'>;

export async function linkPlans(
  { tx, rows, workspaceId }: WriteContext,
  plans: Plan[],
  requestId: string | null,
): Promise<void> {
  if (plans.length === 0) return;
  for (const plan of plans) rows.put('maintenancePlan', Object.assign(plan, { requestId }));
  const ids = plans.map(({ id }) => id);
  await tx
    .update(maintenancePlans)
    .set({ requestId })
    .where(and(eq(maintenancePlans.workspaceId, workspaceId), isAnyOf(maintenancePlans.id, ids)));
}

/** On the write path, so that the history shows it and a form left open cannot undo it unseen. */
async function changePlans(
  context: WriteContext,
  plans: Plan[],
  valuesOf: (plan: Plan) => Values,
): Promise<void> {
  if (plans.length === 0) return;
  await saveRecords(
    { ...context, role: 'office', deviceId: undefined },
    plans.map((plan) => ({
      type: 'maintenancePlan',
      id: plan.id,
      values: valuesOf(plan),
      baseRevs: plan.revs,
    })),
  );
}

async function plansBy(
  { tx, workspaceId }: WriteContext,
  field: 'requestId' | 'equipmentId',
  ids: string[],
): Promise<Plan[]> {
  const plansOf = await loadChildren(tx, workspaceId, 'maintenancePlan', field, ids);
  return [...new Set(ids)].flatMap(plansOf);
}

/**
 * A plan lets go of its request as it advances, so a correction or a second visit cannot advance it
 * again. One whose unit was not serviced holds on, so that they can.
 */
async function advanceServedPlans(context: WriteContext, done: Row<'visit'>[]): Promise<void> {
  const { tx, rows, workspaceId } = context;
  const requestIds = done.map(({ requestId }) => requestId);
  const waiting = await plansBy(context, 'requestId', requestIds);
  if (waiting.length === 0) return;
  const visitIds = done.map(({ id }) => id);
  const workOf = await loadVisitWork(tx, workspaceId, visitIds);
  const zone = rows.get('workspace', workspaceId)?.timeZone ?? 'UTC';
  const workedOn = new Map<Plan, string>();
  for (const { id, requestId, equipmentIds, startedAt, startAt } of done) {
    const serviced = servicedUnitIdsOf(workOf(id));
    for (const plan of waiting.filter((one) => one.requestId === requestId)) {
      if (!equipmentIds.includes(plan.equipmentId) || !serviced.has(plan.equipmentId)) continue;
      workedOn.set(plan, dayAt(startedAt ?? startAt, zone));
    }
  }
  const served = [...workedOn.keys()];
  await linkPlans(context, served, null);
  await changePlans(context, served, (plan) => ({ nextDue: dueAfter(plan, workedOn.get(plan)!) }));
}

export async function followMaintenance(
  context: WriteContext,
  writes: RecordWrite[],
  changedVisits: Row<'visit'>[],
): Promise<void> {
  const retiredIds = writesOf(writes, 'equipment')
    .filter((write) => !write.isNew && write.changed('retired') && write.after.retired)
    .map(({ id }) => id);
  const stopping = await plansBy(context, 'equipmentId', retiredIds);
  await changePlans(context, stopping, () => ({ active: false }));

  // Work that no report holds yet may still be taken back, so it waits for its correction.
  const reportedIds = [
    ...writesOf(writes, 'report').map(({ after }) => after.visitId),
    ...writesOf(writes, 'visit').flatMap((write) =>
      write.changed('cancelReason') ? write.id : [],
    ),
    ...changedVisits.flatMap(({ id, needsCorrection }) => (needsCorrection ? [] : id)),
  ];
  const reported = await context.rows.loadIds('visit', reportedIds);
  await advanceServedPlans(
    context,
    reported.filter(({ status }) => status === 'completed' || status === 'synced'),
  );

  const closedIds = writesOf(writes, 'request')
    .filter(({ after }) => after.status === 'closed')
    .map(({ id }) => id);
  await linkPlans(context, await plansBy(context, 'requestId', closedIds), null);
}
