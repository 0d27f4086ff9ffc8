import { coverageInForce } from '@emw/core/rules/coverage';
import { dayAt } from '@emw/core/utils/calendar';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { answersOf } from '../../base/reads/read';
import { loadChildren } from '../../base/records/children';
import { inUse } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import { tableOf, type RecordRow } from '../../base/records/tables';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { notFound } from '../../errors';
import { proposals } from '../../models/proposals';
import { sites } from '../../models/register';
import { requests } from '../../models/work';

/** The requests or the proposals at all of a customer's sites, newest first. */
export async function listForCustomer(
  db: Db,
  workspaceId: string,
  customerId: string,
  type: 'request' | 'proposal',
  query: PageQuery,
): Promise<Page<RecordRow>> {
  const rows = new RowCache(db, workspaceId);
  if ((await rows.loadIds('customer', [customerId])).length === 0) throw notFound('customer');
  const jobIds = sql`array(select id from ${requests} where workspace_id = ${workspaceId}
    and site_id = any(array(select id from ${sites}
      where workspace_id = ${workspaceId} and customer_id = ${customerId})))`;
  const [table, jobId] =
    type === 'request' ? [requests, requests.id] : [proposals, proposals.requestId];
  const conditions = [
    eq(table.workspaceId, workspaceId),
    sql`${jobId} = any(${jobIds})`,
    inUse(type, workspaceId),
  ];
  const order = { by: [table.number], descending: true };
  const { items, next } = await readPage(db, tableOf(type), conditions, order, query);
  return { items: await answersOf(rows, type, items as RecordRow[]), next };
}

/** The terms in force today on a site's units. */
export async function coverAtSite(
  { db, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  siteId: string,
): Promise<RecordRow[]> {
  const rows = new RowCache(db, workspaceId);
  if ((await rows.loadIds('site', [siteId])).length === 0) throw notFound('site');
  const unitsOf = await loadChildren(db, workspaceId, 'equipment', 'siteId', [siteId]);
  const unitIds = unitsOf(siteId).flatMap(({ id, removed, retired }) =>
    removed || retired ? [] : id,
  );
  const termsOf = await loadChildren(db, workspaceId, 'coverage', 'equipmentId', unitIds);
  const today = dayAt(now().toISOString(), workspace.timeZone);
  return answersOf(rows, 'coverage', coverageInForce(unitIds.flatMap(termsOf), today));
}
