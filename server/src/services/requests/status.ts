import {
  isBlockingPart,
  requestStatusOf,
  whyIncomplete,
  type Blocker,
} from '@emw/core/rules/closing';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { isAnyOf, upsertRows } from '../../database/bulk';
import { parts, requests, visits } from '../../models/work';
import type { RowCache } from '../records/rowCache';
import type { Row } from '../records/tables';
import type { WriteContext } from '../write/context';

async function visitsAndPartsOf(
  { db, workspaceId }: RowCache,
  requestIds: string[],
): Promise<{ visits: Row<'visit'>[]; parts: Row<'part'>[] }> {
  const of = (table: typeof visits | typeof parts) =>
    and(eq(table.workspaceId, workspaceId), isAnyOf(table.requestId, requestIds));
  return {
    visits: await db.select().from(visits).where(of(visits)).orderBy(visits.startAt),
    parts: await db.select().from(parts).where(of(parts)).orderBy(parts.ordinal),
  };
}

export async function blockersOf(rows: RowCache, requestId: string): Promise<Blocker[]> {
  const work = await visitsAndPartsOf(rows, [requestId]);
  const [workspace] = await rows.loadIds('workspace', [rows.workspaceId]);
  const dayOf = (instant: string): string =>
    DateTime.fromISO(instant, { zone: workspace?.timeZone, locale: 'en' }).toFormat('d LLL yyyy');
  return [
    ...work.visits.flatMap((visit): Blocker[] => {
      const reason = whyIncomplete(visit);
      const label = `The visit on ${dayOf(visit.startAt)} ${reason}`;
      return reason ? [{ type: 'visit', id: visit.id, label }] : [];
    }),
    ...work.parts.filter(isBlockingPart).map(({ id, name }): Blocker => ({
      type: 'part',
      id,
      label: `${name} has not been received`,
    })),
  ];
}

/** A derived status takes no rev: nobody typed it, so it can conflict with nobody. */
export async function refreshRequests(context: WriteContext, requestIds: string[]): Promise<void> {
  const { tx, rows } = context;
  const open = (await rows.loadIds('request', requestIds)).filter((row) => row.status !== 'closed');
  if (open.length === 0) return;
  const work = await visitsAndPartsOf(
    rows,
    open.map(({ id }) => id),
  );
  const visitsOf = groupBy(work.visits, ({ requestId }) => requestId);
  const partsOf = groupBy(work.parts, ({ requestId }) => requestId);
  const changed = open.flatMap((request) => {
    const status = requestStatusOf(visitsOf[request.id] ?? [], partsOf[request.id] ?? []);
    return status === request.status ? [] : [Object.assign(request, { status })];
  });
  await upsertRows(tx, requests, changed);
}
