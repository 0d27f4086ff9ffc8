import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { ApiError } from '../../errors';
import { unconfirmed } from '../../models/restores';

/** For a query that reads `table`: its row came back from a backup, and waits for an owner. */
export function isUnconfirmed(table: PgTable): SQL<boolean> {
  const row = sql.identifier(getTableName(table));
  return sql`exists (select from unconfirmed
    where unconfirmed.workspace_id = ${row}.workspace_id and unconfirmed.id = ${row}.id)`;
}

const among = (workspaceId: string, ids: string[]): SQL | undefined =>
  and(eq(unconfirmed.workspaceId, workspaceId), isAnyOf(unconfirmed.id, ids));

export const waitsForOwner = async (db: Db, workspaceId: string, id: string): Promise<boolean> =>
  (await db.$count(unconfirmed, among(workspaceId, [id]))) > 0;

/** For a customer's page, which says no more than it does of a revoked link. */
export async function requireConfirmed(db: Db, workspaceId: string, id: string): Promise<void> {
  if (!(await waitsForOwner(db, workspaceId, id))) return;
  throw new ApiError(410, 'link_paused', 'This link is no longer active');
}

export async function markConfirmed(db: Db, workspaceId: string, ids: string[]): Promise<void> {
  await db.delete(unconfirmed).where(among(workspaceId, ids));
}
