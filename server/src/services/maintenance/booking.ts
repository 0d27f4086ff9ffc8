import type { VersionsByUnit } from '@emw/core/records/checklists';
import type { GeneratedVisitForm } from '@emw/core/records/maintenance';
import type { Values } from '@emw/core/records/registry';
import { jobTitleOf } from '@emw/core/rules/recurrence';
import { endOfDay } from '@emw/core/utils/calendar';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { groupBy, mapValues, pick, sortBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { answersOf, readRecord } from '../../base/reads/read';
import { loadChildren } from '../../base/records/children';
import { loadPlanVisits } from '../../base/records/planVisits';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow, Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';
import type { Db } from '../../database/db';
import { ApiError, invalid, notFound } from '../../errors';
import { maintenancePlans } from '../../models/maintenance';
import { equipment } from '../../models/register';
import { plannedForText } from '../planning/placing';
import { readTemplate } from '../templates/templates';
import { waitsForVisit } from './due';
import { linkPlans } from './followWork';

type Plan = Row<'maintenancePlan'>;

/** The other plans that a visit for this one could serve, soonest first. */
export async function companionsOf(
  db: Db,
  workspaceId: string,
  planId: string,
): Promise<{ siteId: string; items: RecordRow[] }> {
  const rows = new RowCache(db, workspaceId);
  await rows.loadWithParents([{ recordType: 'maintenancePlan', recordId: planId }], 1);
  const unit = rows.get('equipment', rows.get('maintenancePlan', planId)?.equipmentId ?? '');
  if (!unit) throw notFound('maintenance plan');
  const companions = await db
    .select(getTableColumns(maintenancePlans))
    .from(maintenancePlans)
    .innerJoin(
      equipment,
      and(eq(equipment.workspaceId, workspaceId), eq(equipment.id, maintenancePlans.equipmentId)),
    )
    .where(
      and(
        eq(equipment.siteId, unit.siteId),
        ne(maintenancePlans.id, planId),
        waitsForVisit(workspaceId),
      ),
    )
    .orderBy(maintenancePlans.nextDue, equipment.sortKey, maintenancePlans.id);
  return { siteId: unit.siteId, items: await answersOf(rows, 'maintenancePlan', companions) };
}

/** Each unit's checklists: the current version of each of its plans' templates. */
export async function checklistsFor(
  { tx, workspaceId }: WriteContext,
  plans: Plan[],
): Promise<VersionsByUnit> {
  const current = new Map<string, string>();
  for (const id of uniq(plans.map(({ templateId }) => templateId))) {
    current.set(id, (await readTemplate(tx, workspaceId, id)).versions.at(-1)!.id);
  }
  return mapValues(
    groupBy(plans, ({ equipmentId }) => equipmentId),
    (own) => uniq(own.map(({ templateId }) => current.get(templateId)!)),
  );
}

function jobValuesOf({ rows, workspaceId }: WriteContext, plans: Plan[]): Values {
  const soonestFirst = sortBy(plans, ['nextDue']);
  const zone = rows.get('workspace', workspaceId)?.timeZone ?? 'UTC';
  return { title: jobTitleOf(soonestFirst), dueAt: endOfDay(soonestFirst[0]!.nextDue, zone) };
}

async function refuseSecondVisit(context: WriteContext, plans: Plan[]): Promise<void> {
  const [booked] = await loadPlanVisits(context.rows, plans);
  if (!booked) return;
  const [planId, visit] = booked;
  const message = `This maintenance is already planned ${plannedForText(context, visit)}.`;
  const { requestId } = context.rows.get('maintenancePlan', planId)!;
  throw new ApiError(409, 'already_generated', message, { visitId: visit.id, requestId });
}

/**
 * A request of these plans that waits for a visit again. One with finished work takes no further
 * plans, since that work would then count for them.
 */
async function waitingRequestOf(
  { tx, rows, workspaceId }: WriteContext,
  plans: Plan[],
  siteId: string,
): Promise<Row<'request'> | undefined> {
  const ids = plans.flatMap(({ requestId }) => requestId ?? []);
  const visitsOf = await loadChildren(tx, workspaceId, 'visit', 'requestId', ids);
  return (await rows.loadIds('request', ids)).find(
    (request) =>
      request.siteId === siteId &&
      request.status === 'open' &&
      (plans.every(({ requestId }) => requestId === request.id) ||
        visitsOf(request.id).every(({ performedBy }) => performedBy === null)),
  );
}

/** Makes one request and one visit for some of a site's plans. */
export async function generateVisit(
  context: WriteContext,
  planId: string,
  { otherPlanIds, ...place }: GeneratedVisitForm,
): Promise<RecordRow> {
  const { rows } = context;
  const planIds = uniq([planId, ...otherPlanIds]);
  const plans = await rows.loadIds('maintenancePlan', planIds);
  if (plans.length < planIds.length) throw notFound('maintenance plan');
  if (plans.some(({ removed }) => removed)) {
    throw new ApiError(409, 'removed', 'This plan was removed. Put it back first.');
  }
  if (plans.some(({ active }) => !active)) {
    throw new ApiError(409, 'plan_stopped', 'This plan is stopped. Resume it first.');
  }
  const equipmentIds = uniq(plans.map(({ equipmentId }) => equipmentId));
  const siteIds = uniq((await rows.loadIds('equipment', equipmentIds)).map(({ siteId }) => siteId));
  const [siteId = ''] = siteIds;
  if (siteIds.length > 1) throw invalid({ otherPlanIds: 'Choose plans at the same site.' });
  await refuseSecondVisit(context, plans);

  const waiting = await waitingRequestOf(context, plans, siteId);
  const requestId = waiting?.id ?? randomUUID();
  const job = {
    ...jobValuesOf(context, plans),
    ...(!waiting && { siteId }),
    equipmentIds: uniq([...(waiting?.equipmentIds ?? []), ...equipmentIds]),
  };
  const unitTemplates = await checklistsFor(context, plans);
  const templateVersionId = unitTemplates[plans[0]!.equipmentId]?.[0];
  const id = randomUUID();
  await saveRecords(context, [
    { type: 'request', id: requestId, values: job, baseRevs: waiting?.revs },
    {
      type: 'visit',
      id,
      values: { ...place, requestId, equipmentIds, templateVersionId, unitTemplates },
    },
  ]);
  await linkPlans(context, plans, requestId);
  return readRecord(rows, 'visit', id);
}

/** Gives a corrected plan's request its title and due date, and its visit the unit's checklists. */
export async function passPlanOn(context: WriteContext, planId: string): Promise<RecordRow> {
  const { tx, rows, workspaceId } = context;
  const [plan] = await rows.loadIds('maintenancePlan', [planId]);
  if (!plan) throw notFound('maintenance plan');
  const booked = (await loadPlanVisits(rows, [plan])).get(planId);
  const [visit] = await rows.loadIds('visit', booked ? [booked.id] : []);
  if (!visit) throw new ApiError(409, 'no_visit', 'This plan no longer has a visit to update.');

  const { requestId } = visit;
  const [request] = await rows.loadIds('request', [requestId]);
  const plansOf = await loadChildren(tx, workspaceId, 'maintenancePlan', 'requestId', [requestId]);
  const plans = plansOf(requestId).filter(({ id, removed }) => !removed || id === planId);
  const checklists = pick(await checklistsFor(context, plans), [plan.equipmentId]);
  // Checklists never change under work that has begun.
  const values = visit.status === 'planned' && {
    unitTemplates: { ...visit.unitTemplates, ...checklists },
  };
  await saveRecords(context, [
    {
      type: 'request',
      id: requestId,
      values: jobValuesOf(context, plans),
      baseRevs: request?.revs,
    },
    ...(values ? [{ type: 'visit' as const, id: visit.id, values, baseRevs: visit.revs }] : []),
  ]);
  return readRecord(rows, 'visit', visit.id);
}
