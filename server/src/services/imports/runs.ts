// The embedded database has one connection, so a transaction that saved a whole file would stop
// every firm for as long as it took. An import is therefore checked whole, then saved in short
// steps, each with a record of what it wrote. One that cannot finish is taken back by that record.
import { NO_COUNTS, UNFINISHED_IMPORTS, type PastImport } from '@emw/core/records/registerFile';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Actor } from '../../base/actor';
import { RowCache } from '../../base/records/rowCache';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, notFound } from '../../errors';
import { imports } from '../../models/imports';

export type Run = Omit<typeof imports.$inferSelect, 'ordinal'>;

const NAME_CHARACTERS = 200;
/** Long enough for the requests that waited during a step to be answered before the next. */
const BETWEEN_STEPS_MS = 5;

export const isRun = ({ workspaceId, id }: Pick<Run, 'workspaceId' | 'id'>): SQL | undefined =>
  and(eq(imports.workspaceId, workspaceId), eq(imports.id, id));

export const isUnfinished = inArray(imports.status, UNFINISHED_IMPORTS);

export async function readRun(db: Db, workspaceId: string, id: string): Promise<Run> {
  const [run] = await db.select().from(imports).where(isRun({ workspaceId, id }));
  if (!run) throw notFound('import');
  return run;
}

export async function addRun(
  { tx, now }: WriteContext,
  actor: Actor,
  fileName: string,
): Promise<Run> {
  const run: Run = {
    ...{ workspaceId: actor.workspaceId, id: randomUUID(), status: 'importing', percent: 0 },
    ...{ fileName: fileName.replaceAll('\0', '').slice(0, NAME_CHARACTERS), counts: NO_COUNTS },
    ...{ activeAt: now, createdAt: now, createdBy: actor.memberId, undoneBy: null },
  };
  await tx.insert(imports).values(run);
  return run;
}

/** One transaction of a run, which takes `changes` with it. It fails if another server has taken over. */
export async function inStep<T>(
  dependencies: Dependencies,
  run: Run,
  changes: Partial<Run>,
  work?: (context: WriteContext) => Promise<T>,
): Promise<T | undefined> {
  const { workspaceId, createdBy, undoneBy } = run;
  const writer = { workspaceId, memberId: undoneBy ?? createdBy, role: 'office' } as const;
  const result = await withWriteLock(dependencies, writer, async (context) => {
    const held = await context.tx
      .update(imports)
      .set({ ...changes, activeAt: context.now })
      .where(and(isRun(run), eq(imports.status, run.status)))
      .returning({ id: imports.id });
    if (held.length === 0) {
      throw new ApiError(409, 'import_stopped', 'This took too long, and was stopped. Try again.');
    }
    return work?.(context);
  });
  Object.assign(run, changes);
  if (UNFINISHED_IMPORTS.includes(run.status)) await pause(BETWEEN_STEPS_MS);
  return result;
}

/** Newest first, without those that changed nothing. */
export async function listImports(
  db: Db,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<PastImport>> {
  const hasSteps = sql`exists (select from import_steps
    where workspace_id = ${workspaceId} and import_id = ${imports.id})`;
  const where = [eq(imports.workspaceId, workspaceId), or(isUnfinished, hasSteps)];
  const page = await readPage(
    db,
    imports,
    where,
    { by: [imports.ordinal], descending: true },
    query,
  );
  const rows = new RowCache(db, workspaceId);
  await rows.loadIds(
    'member',
    page.items.map(({ createdBy }) => createdBy),
  );
  const items = page.items.map(
    ({ id, fileName, createdAt, createdBy, status, counts, percent }) => ({
      ...{ id, fileName, createdAt, status, counts, percent },
      authorName: rows.get('member', createdBy)?.name ?? '',
    }),
  );
  return { ...page, items };
}
