import { requestReferenceOf } from '@emw/core/records/names';
import type { OpenWork, OpenWorkItem } from '@emw/core/records/removal';
import { recordNameOf } from '@emw/core/records/subjects';
import { and, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { inUse } from '../../base/records/inUse';
import type { RowCache } from '../../base/records/rowCache';
import { tableOf, type Row } from '../../base/records/tables';
import { isAnyOf } from '../../database/bulk';
import { notFound } from '../../errors';
import { followUps } from '../../models/followUps';
import { maintenancePlans } from '../../models/maintenance';
import { equipment, sites } from '../../models/register';
import { isNotClosed, requests, visitIsFinished, visits } from '../../models/work';

const NAMED_OF_EACH = 8;

type Listed = OpenWorkItem['type'];

async function idsWhere(
  rows: RowCache,
  type: Listed,
  where?: SQL,
  order?: PgColumn,
): Promise<string[]> {
  const table = tableOf(type);
  const found = await rows.db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.workspaceId, rows.workspaceId), inUse(type, rows.workspaceId), where))
    .orderBy(order ?? table.id);
  return found.map(({ id }) => String(id));
}

function itemOf(rows: RowCache, type: Listed, id: string): OpenWorkItem {
  const item = { type, id, title: recordNameOf(rows.find, type, id) ?? '' };
  if (type === 'equipment' || type === 'site') return { ...item, detail: '' };
  const row = rows.get(type, id);
  if (type === 'request')
    return { ...item, detail: requestReferenceOf((row as Row<'request'>).number) };
  if (type === 'maintenancePlan') {
    const { equipmentId } = row as Row<'maintenancePlan'>;
    return { ...item, detail: recordNameOf(rows.find, 'equipment', equipmentId) ?? '' };
  }
  const { technicianId, startAt } = row as Row<'visit'>;
  return { ...item, detail: recordNameOf(rows.find, 'member', technicianId) ?? '', at: startAt };
}

async function named(
  rows: RowCache,
  ids: Partial<Record<Listed, string[]>>,
): Promise<Omit<OpenWork, 'leaving'>> {
  const first = (Object.entries(ids) as [Listed, string[]][]).flatMap(([recordType, all]) =>
    all.slice(0, NAMED_OF_EACH).map((recordId) => ({ recordType, recordId })),
  );
  await rows.loadWithParents(first, 1);
  return {
    items: first.map(({ recordType, recordId }) => itemOf(rows, recordType, recordId)),
    total: Object.values(ids).flat().length,
  };
}

/** The unfinished visits, open requests and open follow-ups at these sites or on these units. */
export async function openWorkOf(
  rows: RowCache,
  { siteIds = [], unitIds = [] }: { siteIds?: string[]; unitIds?: string[] },
): Promise<OpenWork> {
  const concerns = ({ siteId, equipmentIds }: typeof requests | typeof visits): SQL | undefined =>
    or(isAnyOf(siteId, siteIds), sql`${equipmentIds} && ${sql.param(unitIds)}::uuid[]`);
  const isUnfinished = and(not(visitIsFinished), isNull(visits.cancelReason));
  const visit = await idsWhere(rows, 'visit', and(concerns(visits), isUnfinished), visits.startAt);
  const request = await idsWhere(
    rows,
    'request',
    and(concerns(requests), isNotClosed),
    requests.number,
  );
  const units = await idsWhere(rows, 'equipment', isAnyOf(equipment.siteId, siteIds));
  const plans = await idsWhere(
    rows,
    'maintenancePlan',
    isAnyOf(maintenancePlans.equipmentId, [...units, ...unitIds]),
  );
  const faults = await rows.db
    .select({ id: followUps.ownerId, unitId: followUps.equipmentId })
    .from(followUps)
    .where(
      and(
        eq(followUps.workspaceId, rows.workspaceId),
        eq(followUps.status, 'open'),
        isAnyOf(followUps.ownerId, [...siteIds, ...units, ...unitIds]),
      ),
    )
    .orderBy(followUps.ordinal);
  const faulty = {
    equipment: faults.flatMap(({ unitId }) => unitId ?? []),
    site: faults.flatMap(({ id, unitId }) => (unitId ? [] : id)),
  };
  return {
    leaving: { sites: 0, units: units.length, plans: plans.length },
    ...(await named(rows, { visit, request, ...faulty })),
  };
}

const NOTHING_ELSE = { sites: 0, units: 0, plans: 0 };

const OPEN_WORK = {
  async customer(rows: RowCache, id: string): Promise<OpenWork> {
    const siteIds = await idsWhere(rows, 'site', eq(sites.customerId, id));
    const work = await openWorkOf(rows, { siteIds });
    return { ...work, leaving: { ...work.leaving, sites: siteIds.length } };
  },
  site: (rows: RowCache, id: string) => openWorkOf(rows, { siteIds: [id] }),
  equipment: (rows: RowCache, id: string) => openWorkOf(rows, { unitIds: [id] }),
  async maintenancePlan(rows: RowCache, id: string): Promise<OpenWork> {
    const requestId = rows.get('maintenancePlan', id)?.requestId;
    const isItsRequest = and(isAnyOf(requests.id, requestId ? [requestId] : []), isNotClosed);
    const request = await idsWhere(rows, 'request', isItsRequest);
    return { leaving: NOTHING_ELSE, ...(await named(rows, { request })) };
  },
  async template(rows: RowCache, id: string): Promise<OpenWork> {
    const usesIt = and(eq(maintenancePlans.templateId, id), eq(maintenancePlans.active, true));
    const maintenancePlan = await idsWhere(
      rows,
      'maintenancePlan',
      usesIt,
      maintenancePlans.nextDue,
    );
    return { leaving: NOTHING_ELSE, ...(await named(rows, { maintenancePlan })) };
  },
};

export type OpenWorkOwner = keyof typeof OPEN_WORK;

export async function openWorkOn(
  rows: RowCache,
  type: OpenWorkOwner,
  id: string,
): Promise<OpenWork> {
  if ((await rows.loadIds(type, [id])).length === 0) throw notFound();
  return OPEN_WORK[type](rows, id);
}
