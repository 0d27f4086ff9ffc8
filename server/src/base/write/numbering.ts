import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { WorkspaceTable } from '../records/tables';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

/** Gives each accepted new record the workspace's next number. */
export async function numberNewRecords(
  { tx, workspaceId }: WriteContext,
  table: WorkspaceTable & { number: PgColumn },
  writes: RecordWrite<'request'>[] | RecordWrite<'proposal'>[],
): Promise<void> {
  const created = [...writes].filter(({ isNew, refusal }) => isNew && !refusal);
  if (created.length === 0) return;
  const [highest] = await tx
    .select({ number: sql<number | null>`max(${table.number})` })
    .from(table)
    .where(eq(table.workspaceId, workspaceId));
  created.forEach(({ after }, position) => {
    after.number = (highest?.number ?? 0) + position + 1;
  });
}
