import { and, eq, lte } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { needsOfficeLook, visits } from '../../models/work';
import type { Actor } from '../../base/actor';
import { answersOf, readRecord } from '../../base/reads/read';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';
import { withWriteLock } from '../../base/write/context';

/** Visits with late work or with work that differs from their report, oldest first. */
export async function listVisitsToCheck(
  db: Db,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<RecordRow>> {
  const conditions = [eq(visits.workspaceId, workspaceId), needsOfficeLook];
  const { items, next } = await readPage(
    db,
    visits,
    conditions,
    { by: [visits.startAt, visits.id] },
    query,
  );
  return { items: await answersOf(new RowCache(db, workspaceId), 'visit', items), next };
}

/** Work that arrived after `seenUpTo` has not been seen, and keeps the visit in the queue. */
export function markLateWorkSeen(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  seenUpTo: string,
): Promise<RecordRow> {
  return withWriteLock(dependencies, actor, async ({ tx, rows, workspaceId }) => {
    await tx
      .update(visits)
      .set({ lateWorkAt: null })
      .where(
        and(
          eq(visits.workspaceId, workspaceId),
          eq(visits.id, id),
          lte(visits.lateWorkAt, seenUpTo),
        ),
      );
    return readRecord(rows, 'visit', id);
  });
}
