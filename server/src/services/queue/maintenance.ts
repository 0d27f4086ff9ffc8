import { dayAt } from '@emw/core/utils/calendar';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { maintenancePlans as plans } from '../../models/maintenance';
import type { Actor } from '../../base/actor';
import { answersOf } from '../../base/reads/read';
import { inUse } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';

export const isOverduePlan = (now: Date, { workspaceId, workspace }: Actor): SQL | undefined =>
  and(
    eq(plans.active, true),
    lt(plans.nextDue, dayAt(now.toISOString(), workspace.timeZone)),
    inUse('maintenancePlan', workspaceId),
  );

/** The longest overdue first. A plan stays until its visit is done, not merely planned. */
export async function listOverduePlans(
  { db, now }: Dependencies,
  actor: Actor,
  query: PageQuery,
): Promise<Page<RecordRow>> {
  const { workspaceId } = actor;
  const conditions = [eq(plans.workspaceId, workspaceId), isOverduePlan(now(), actor)];
  const { items, next } = await readPage(
    db,
    plans,
    conditions,
    { by: [plans.nextDue, plans.id] },
    query,
  );
  return { items: await answersOf(new RowCache(db, workspaceId), 'maintenancePlan', items), next };
}
