import * as field from '@emw/core/records/fields';
import { FOLLOW_UP_STATUS_NAMES, type FollowUp } from '@emw/core/records/followUps';
import { recordNameOf } from '@emw/core/records/subjects';
import { coverageInForce, termNameOf } from '@emw/core/rules/coverage';
import { dayAt } from '@emw/core/utils/calendar';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { loadChildren } from '../../base/records/children';
import { pointsToInUse } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { pageQuery, readPage, type Page } from '../../database/paging';
import { notFound } from '../../errors';
import { followUps, type FollowUpRow } from '../../models/followUps';

const listQuery = pageQuery.extend({
  status: z
    .string()
    .transform((sent): unknown[] => sent.split(','))
    .pipe(z.array(field.choice(FOLLOW_UP_STATUS_NAMES)))
    .optional(),
  equipmentId: field.id.optional(),
  requestId: field.id.optional(),
});

/** It leaves the lists with its unit or its site, and returns with them. */
export const followUpInUse = (workspaceId: string): SQL | undefined =>
  and(
    pointsToInUse(followUps.ownerId, 'site', workspaceId),
    pointsToInUse(followUps.ownerId, 'equipment', workspaceId),
  );

export const siteIdOf = (rows: RowCache, { ownerId }: FollowUpRow): string =>
  rows.get('equipment', ownerId)?.siteId ?? ownerId;

export async function followUpAnswersOf(rows: RowCache, found: FollowUpRow[]): Promise<FollowUp[]> {
  await rows.loadWithParents(
    found.flatMap(({ ownerId, equipmentId, dismissedBy }) => [
      { recordType: equipmentId ? 'equipment' : 'site', recordId: ownerId },
      ...(dismissedBy ? [{ recordType: 'member', recordId: dismissedBy }] : []),
    ]),
    2,
  );
  const { db, workspaceId } = rows;
  const unitIds = found.flatMap(({ equipmentId }) => equipmentId ?? []);
  const [termsOf, [workspace]] = await Promise.all([
    loadChildren(db, workspaceId, 'coverage', 'equipmentId', unitIds),
    rows.loadIds('workspace', [workspaceId]),
  ]);
  const coverOf = ({ ownerId, reasons }: FollowUpRow): string[] => {
    const foundAt =
      reasons
        .map((fault) => fault.foundAt)
        .sort()
        .at(-1) ?? '';
    const day = dayAt(foundAt, workspace?.timeZone ?? 'UTC');
    return uniq(coverageInForce(termsOf(ownerId), day).map(termNameOf));
  };
  const nameOf = (type: string, id?: string | null): string | undefined =>
    recordNameOf(rows.find, type, id ?? '') ?? undefined;
  return found.map((row) => {
    const { id, ownerId, equipmentId, status, reasons, repairRequestId, quoteDeclined } = row;
    const { dismissReason, createdAt, settledAt } = row;
    const siteId = siteIdOf(rows, row);
    return {
      ...{ id, ownerId, equipmentId, siteId, status, reasons, repairRequestId, quoteDeclined },
      ...{ dismissReason, createdAt, settledAt },
      cover: coverOf(row),
      labels: {
        equipmentId: nameOf('equipment', equipmentId),
        siteId: nameOf('site', siteId),
        customerId: nameOf('customer', rows.get('site', siteId)?.customerId),
        dismissedBy: nameOf('member', row.dismissedBy),
      },
    };
  });
}

export async function loadFollowUp(rows: RowCache, id: string): Promise<FollowUpRow> {
  const [followUp] = await rows.loadIds('followUp', [id]);
  if (!followUp) throw notFound('follow-up');
  return followUp;
}

export async function readFollowUp(db: Db, workspaceId: string, id: string): Promise<unknown> {
  const rows = new RowCache(db, workspaceId);
  return (await followUpAnswersOf(rows, [await loadFollowUp(rows, id)]))[0];
}

/** Found by one of the request's visits, or to be repaired by it. */
const concernsRequest = (workspaceId: string, requestId: string): SQL | undefined =>
  or(
    eq(followUps.repairRequestId, requestId),
    sql`visit_ids && array(select id from visits
      where workspace_id = ${workspaceId} and request_id = ${requestId})`,
  );

/** The longest waiting first, and a unit's own from the latest. */
export async function listFollowUps(
  db: Db,
  workspaceId: string,
  query: unknown,
): Promise<Page<FollowUp>> {
  const { status, equipmentId, requestId, ...paging } = listQuery.parse(query);
  const conditions = [
    eq(followUps.workspaceId, workspaceId),
    status && isAnyOf(followUps.status, status),
    equipmentId ? eq(followUps.ownerId, equipmentId) : followUpInUse(workspaceId),
    requestId ? concernsRequest(workspaceId, requestId) : undefined,
  ];
  const ordering = { by: [followUps.ordinal], descending: equipmentId !== undefined };
  const { items, next } = await readPage(db, followUps, conditions, ordering, paging);
  return { items: await followUpAnswersOf(new RowCache(db, workspaceId), items), next };
}
