import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { currentTemplateVersions } from '../../base/records/currentTemplates';
import { columnOf, tableOf } from '../../base/records/tables';
import { selectRows } from '../../database/batchedReads';
import { queryRows, type Db } from '../../database/db';
import { importSteps } from '../../models/imports';
import { history } from '../../models/sync';
import type { KnownPiece } from './checkFile';
import { FIELDS, type Checklist, type ImportedType, type Loaded } from './register';

const ROWS_AT_ONCE = 1_000;

/** A piece at a time, so that other requests are answered meanwhile. */
async function* pagesOf<T extends ImportedType>(
  db: Db,
  workspaceId: string,
  type: T,
  condition: SQL | undefined,
): AsyncGenerator<Loaded<T>[]> {
  const table = tableOf(type);
  const wanted = {
    only: ['id', 'createdAt', ...FIELDS[type]],
    orderBy: [table.id],
    limit: ROWS_AT_ONCE,
  };
  let last: { id: string } | undefined;
  do {
    const where = and(eq(table.workspaceId, workspaceId), condition, last && gt(table.id, last.id));
    const rows = (await selectRows(db, table, where, wanted)) as { id: string }[];
    last = rows[ROWS_AT_ONCE - 1];
    yield rows as Loaded<T>[];
    await letRequestsRun();
  } while (last);
}

const isRemoved = (type: ImportedType, removed: boolean): SQL =>
  eq(columnOf(type, 'removed'), removed);

/** Without the removed ones. */
export async function loadAll<T extends ImportedType>(
  db: Db,
  workspaceId: string,
  type: T,
  condition?: SQL,
): Promise<Loaded<T>[]> {
  const all: Loaded<T>[] = [];
  for await (const rows of pagesOf(db, workspaceId, type, and(isRemoved(type, false), condition)))
    all.push(...rows);
  return all;
}

export async function loadChecklists(db: Db, workspaceId: string): Promise<Checklist[]> {
  const those = async (removed: boolean): Promise<Checklist[]> =>
    (await currentTemplateVersions(db, workspaceId, { removed })).map(
      ({ templateId: id, name }) => ({ id, name, removed }),
    );
  return [...(await those(false)), ...(await those(true))];
}

async function formerValuesOf(
  db: Db,
  workspaceId: string,
  type: ImportedType,
  field: string,
): Promise<[string, string[]][]> {
  // A field that was set only once still has its first rev, and needs no look at the history.
  const rows = await queryRows<{ id: string; values: string[] }>(
    db,
    sql`select id, array(select old_value from ${history}
        where workspace_id = record.workspace_id and subject_id = record.id
          and field = ${field} and outcome = 'applied' and old_value like '"%') as values
      from ${tableOf(type)} as record
      where workspace_id = ${workspaceId} and not removed and revs ->> ${field} not like '1-%'`,
  );
  return rows.map(({ id, values }) => [id, values.map((value) => JSON.parse(value) as string)]);
}

/** What a file is checked against. Owners are read last, so that none added meanwhile is missed. */
export async function* knownPiecesOf(db: Db, workspaceId: string): AsyncGenerator<KnownPiece> {
  for (const type of ['coverage', 'maintenancePlan', 'equipment', 'site', 'customer'] as const) {
    for await (const rows of pagesOf(db, workspaceId, type, isRemoved(type, false))) {
      yield { inUse: { [type]: rows } };
    }
  }
  yield { checklists: await loadChecklists(db, workspaceId) };
  yield { former: await formerValuesOf(db, workspaceId, 'maintenancePlan', 'nextDue') };

  const undoneIds = sql`select unnest(array(select unnest(removed_ids) from ${importSteps}
    where workspace_id = ${workspaceId}))`;
  for (const type of ['equipment', 'site', 'customer'] as const) {
    yield { former: await formerValuesOf(db, workspaceId, type, 'name') };
    const isUndone = and(
      isRemoved(type, true),
      sql`(${tableOf(type).id} in (${undoneIds})) is true`,
    );
    for await (const rows of pagesOf(db, workspaceId, type, isUndone))
      yield { undone: { [type]: rows } };
  }
}
