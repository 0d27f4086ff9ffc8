import type { GeneratedVisitForm, PlansForUnitsForm } from '@emw/core/records/maintenance';
import { endOfDay } from '@emw/core/utils/calendar';
import { sortBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import { ApiError, invalid, notFound } from '../../errors';
import { loadChildren } from '../../base/records/children';
import { answersOf, readRecord } from '../../base/reads/read';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow, Row } from '../../base/records/tables';
import { readTemplate } from '../templates/templates';
import type { WriteContext } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';
import { linkPlans } from './followWork';

type Plan = Row<'maintenancePlan'>;

/** A unit that already has this very plan keeps it, so a retry makes no second one. */
export async function planUnits(
  context: WriteContext,
  { equipmentIds, ...values }: PlansForUnitsForm,
): Promise<RecordRow[]> {
  const { tx, rows, workspaceId } = context;
  const plansOf = await loadChildren(
    tx,
    workspaceId,
    'maintenancePlan',
    'equipmentId',
    equipmentIds,
  );
  const isSame = (plan: RecordRow): boolean =>
    Object.entries(values).every(([field, value]) => plan[field] === value);
  const saves = uniq(equipmentIds).map((equipmentId) => ({
    type: 'maintenancePlan' as const,
    id: plansOf(equipmentId).find(isSame)?.id ?? randomUUID(),
    values: { ...values, equipmentId },
  }));
  await saveRecords(context, saves);
  const ids = saves.map(({ id }) => id);
  return answersOf(rows, 'maintenancePlan', await rows.loadIds('maintenancePlan', ids));
}

/** The other plans that a visit for this one could serve, soonest first. */
export async function companionsOf(
  db: Db,
  workspaceId: string,
  planId: string,
): Promise<RecordRow[]> {
  const rows = new RowCache(db, workspaceId);
  await rows.loadWithParents([{ recordType: 'maintenancePlan', recordId: planId }], 1);
  const plan = rows.get('maintenancePlan', planId);
  const unit = plan && rows.get('equipment', plan.equipmentId);
  if (!plan || !unit) throw notFound('maintenance plan');
  const unitsOf = await loadChildren(db, workspaceId, 'equipment', 'siteId', [unit.siteId]);
  const unitIds = unitsOf(unit.siteId)
    .map(({ id }) => id)
    .filter((id) => id !== unit.id);
  const plansOf = await loadChildren(db, workspaceId, 'maintenancePlan', 'equipmentId', unitIds);
  const companions = unitIds
    .flatMap(plansOf)
    .filter(
      ({ active, requestId, templateId }) => active && !requestId && templateId === plan.templateId,
    );
  return answersOf(rows, 'maintenancePlan', sortBy(companions, ['nextDue']));
}

/** A visit that was cancelled, or that no longer covers the unit, leaves the due date open again. */
async function refuseSecondVisit({ tx, workspaceId }: WriteContext, plans: Plan[]): Promise<void> {
  const requestIds = plans.flatMap(({ requestId }) => requestId ?? []);
  const visitsOf = await loadChildren(tx, workspaceId, 'visit', 'requestId', requestIds);
  for (const { requestId, equipmentId } of plans) {
    const planned = visitsOf(requestId ?? '').find(
      ({ status, equipmentIds }) => status !== 'cancelled' && equipmentIds.includes(equipmentId),
    );
    if (!planned) continue;
    const message = 'A visit is already planned for this due date.';
    throw new ApiError(409, 'already_generated', message, { visitId: planned.id, requestId });
  }
}

async function requestFor(context: WriteContext, plan: Plan, plans: Plan[]): Promise<string> {
  const { rows, workspaceId } = context;
  const siteId = rows.get('equipment', plan.equipmentId)?.siteId;
  const [earlier] = await rows.loadIds('request', plan.requestId ? [plan.requestId] : []);
  if (earlier && earlier.siteId === siteId) return earlier.id;

  const id = randomUUID();
  const zone = rows.get('workspace', workspaceId)?.timeZone ?? 'UTC';
  const values = {
    siteId,
    equipmentIds: uniq(plans.map(({ equipmentId }) => equipmentId)),
    title: plan.nextAction,
    dueAt: endOfDay(plan.nextDue, zone),
  };
  await saveRecords(context, [{ type: 'request', id, values }]);
  return id;
}

/** Makes the request and its visit, on the template's current version. */
export async function generateVisit(
  context: WriteContext,
  planId: string,
  { otherPlanIds, ...slot }: GeneratedVisitForm,
): Promise<RecordRow> {
  const { tx, rows, workspaceId } = context;
  const plans = await rows.loadIds('maintenancePlan', [planId, ...otherPlanIds]);
  const [plan] = plans;
  if (!plan || plans.length < uniq([planId, ...otherPlanIds]).length) {
    throw notFound('maintenance plan');
  }
  if (plans.some(({ active }) => !active)) {
    throw new ApiError(409, 'plan_stopped', 'This plan is stopped. Resume it first.');
  }
  const equipmentIds = uniq(plans.map(({ equipmentId }) => equipmentId));
  const units = await rows.loadIds('equipment', equipmentIds);
  if (
    units.some(({ siteId }) => siteId !== units[0]?.siteId) ||
    plans.some(({ templateId }) => templateId !== plan.templateId)
  ) {
    throw invalid({ otherPlanIds: 'Choose plans at the same site and with the same template.' });
  }
  await refuseSecondVisit(context, plans);

  const requestId = await requestFor(context, plan, plans);
  const { versions } = await readTemplate(tx, workspaceId, plan.templateId);
  const values = { ...slot, requestId, equipmentIds, templateVersionId: versions.at(-1)?.id };
  const id = randomUUID();
  await saveRecords(context, [{ type: 'visit', id, values }]);
  await linkPlans(context, plans, requestId);
  return readRecord(rows, 'visit', id);
}
