import { DAY_MS } from '@emw/core/utils/calendar';
import { and, eq, gt, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { files } from '../../models/files';
import { reports } from '../../models/reports';
import { workspaces } from '../../models/workspaces';
import { withWriteLock } from '../write/context';
import { storedHashOf, type StoredFile } from './files';
import { keysIn, keysOfPacks, keysOfRecords } from './naming';

/** Long enough for a device that has uploaded a file to send the change that names it. */
const UNNAMED_KEPT_DAYS = 30;
const REPORTS_AT_ONCE = 100;
const FILES_AT_ONCE = 200;

const isNamed = (workspaceId: string): SQL =>
  sql`((${files.key} in (select unnest(array(
    ${keysOfRecords(workspaceId)} union all ${keysOfPacks(workspaceId)})))) is true)`;

/** Takes the keys that reports show out of `keys`, and says how far it has read. Reports never change. */
async function spareReported(
  db: Db,
  workspaceId: string,
  keys: Set<string>,
  after = 0,
): Promise<number> {
  for (let last = after; ;) {
    const page = await db
      .select({
        ordinal: reports.ordinal,
        named: sql<string[]>`array(select ${keysIn(sql`content`)})`,
      })
      .from(reports)
      .where(and(eq(reports.workspaceId, workspaceId), gt(reports.ordinal, last)))
      .orderBy(reports.ordinal)
      .limit(REPORTS_AT_ONCE);
    if (page.length === 0) return last;
    for (const key of page.flatMap(({ named }) => named)) keys.delete(key);
    last = page.at(-1)!.ordinal;
    await letRequestsRun();
  }
}

/** An image that lost its location is kept twice, and a restore checks the one by the other. */
async function spareTwins(
  { db, files: store }: Dependencies,
  workspaceId: string,
  due: StoredFile[],
  keys: Set<string>,
): Promise<void> {
  const sizes = due.filter(({ key }) => keys.has(key)).map(({ size }) => String(size));
  const alike = await db
    .select()
    .from(files)
    .where(and(eq(files.workspaceId, workspaceId), isAnyOf(files.size, sizes)));
  for (const kept of alike.filter(({ key }) => !keys.has(key))) {
    keys.delete(await storedHashOf(store, kept).catch(() => kept.key));
  }
}

async function clearWorkspace(dependencies: Dependencies, workspaceId: string): Promise<void> {
  const { db, files: store } = dependencies;
  const now = dependencies.now();
  const isOurs = eq(files.workspaceId, workspaceId);
  const mark = (unnamedSince: Date | null, ...conditions: SQL[]): Promise<unknown> =>
    db
      .update(files)
      .set({ unnamedSince: unnamedSince && unnamedSince.toISOString() })
      .where(and(isOurs, ...conditions));
  await mark(null, isNotNull(files.unnamedSince), isNamed(workspaceId));
  await mark(now, isNull(files.unnamedSince), not(isNamed(workspaceId)));

  const isDue = lt(
    files.unnamedSince,
    new Date(now.getTime() - UNNAMED_KEPT_DAYS * DAY_MS).toISOString(),
  );
  const due = await db.select().from(files).where(and(isOurs, isDue));
  if (due.length === 0) return;
  const keys = new Set(due.map(({ key }) => key));
  let read = await spareReported(db, workspaceId, keys);
  await spareTwins(dependencies, workspaceId, due, keys);

  const writer = { workspaceId, memberId: null, role: 'office' } as const;
  for (const some of chunk([...keys], FILES_AT_ONCE)) {
    // Under the lock nothing can come to name them. Their rows stay locked until their bytes are
    // gone, so a new upload of one waits, and then stores it afresh.
    await withWriteLock(dependencies, writer, async ({ tx }) => {
      read = await spareReported(tx, workspaceId, keys, read);
      const unreported = some.filter((key) => keys.has(key));
      const deleted = await tx
        .delete(files)
        .where(and(isOurs, isDue, isAnyOf(files.key, unreported), not(isNamed(workspaceId))))
        .returning({ key: files.key });
      for (const { key } of deleted) await rm(store.pathOf(workspaceId, key), { force: true });
    });
  }
  // What was spared is looked at again in a month, not tomorrow.
  await mark(now, isDue);
}

/** Deletes the files that no record, conflict, pack or report has named for 30 days. */
export async function clearUnnamedFiles(dependencies: Dependencies): Promise<void> {
  for (const { id } of await dependencies.db.select({ id: workspaces.id }).from(workspaces)) {
    await clearWorkspace(dependencies, id);
    await letRequestsRun();
  }
}
