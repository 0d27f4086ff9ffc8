import type { Values } from '@emw/core/records/registry';
import { dueAfter } from '@emw/core/rules/recurrence';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import { maintenancePlans } from '../../models/maintenance';
import { loadChildren } from '../../base/records/children';
import type { Row } from '../../base/records/tables';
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

/** A plan lets go of its request as it advances, so a correction or a second visit cannot advance it again. */
export async function followMaintenance(
  context: WriteContext,
  writes: RecordWrite[],
  changedVisits: Row<'visit'>[],
): Promise<void> {
  const plansBy = async (field: 'requestId' | 'equipmentId', ids: string[]): Promise<Plan[]> =>
    [...new Set(ids)].flatMap(
      await loadChildren(context.tx, context.workspaceId, 'maintenancePlan', field, ids),
    );

  const retiredIds = writesOf(writes, 'equipment')
    .filter((write) => !write.isNew && write.changed('retired') && write.after.retired)
    .map(({ id }) => id);
  await changePlans(context, await plansBy('equipmentId', retiredIds), () => ({ active: false }));

  const done = changedVisits.filter(({ status }) => status === 'completed' || status === 'synced');
  const doneRequestIds = done.map(({ requestId }) => requestId);
  const served = (await plansBy('requestId', doneRequestIds)).filter((plan) =>
    done.some(
      ({ requestId, equipmentIds }) =>
        requestId === plan.requestId && equipmentIds.includes(plan.equipmentId),
    ),
  );
  await linkPlans(context, served, null);
  await changePlans(context, served, (plan) => ({ nextDue: dueAfter(plan) }));

  const closedIds = writesOf(writes, 'request')
    .filter(({ after }) => after.status === 'closed')
    .map(({ id }) => id);
  await linkPlans(context, await plansBy('requestId', closedIds), null);
}
