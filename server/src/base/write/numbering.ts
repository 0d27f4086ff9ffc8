import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

export type NumberedTable = PgTable & { workspaceId: PgColumn; number: PgColumn };

/** The highest that can have been issued, those that a restore lost included. */
export async function highestNumber(
  { tx, workspaceId }: WriteContext,
  table: NumberedTable,
): Promise<number> {
  const skipped = sql`(select max(skipped_to) from restores where workspace_id = ${workspaceId})`;
  const [highest] = await tx
    .select({ number: sql<number>`greatest(max(${table.number}), ${skipped}, 0)` })
    .from(table)
    .where(eq(table.workspaceId, workspaceId));
  return highest!.number;
}

/** Gives each accepted new record the workspace's next number. */
export async function numberNewRecords(
  context: WriteContext,
  table: NumberedTable,
  writes: RecordWrite<'request'>[] | RecordWrite<'proposal'>[],
): Promise<void> {
  const created = [...writes].filter(({ isNew, refusal }) => isNew && !refusal);
  if (created.length === 0) return;
  const highest = await highestNumber(context, table);
  created.forEach(({ after }, position) => {
    after.number = highest + position + 1;
  });
}
