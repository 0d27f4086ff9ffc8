import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { queryRows, type Db } from './db';

const GROWTH = 4;

/**
 * For a writer that fills tables faster than the database's own upkeep notices. Triggers and foreign
 * keys keep the plans that they made for an empty table, in which any index of the workspace seems
 * as good as the key, so each row that is added would read all those before it.
 */
export async function analyzeOutgrown(db: Db, tables: PgTable[]): Promise<void> {
  const outgrown = await queryRows<{ name: string }>(
    db,
    sql`select relname as name from pg_class
      where oid = any(${sql.param(tables.map(getTableName))}::text[]::regclass[])
        and pg_relation_size(oid) / current_setting('block_size')::int > ${GROWTH} * relpages`,
  );
  for (const { name } of outgrown) {
    await db.execute(sql`analyze (skip_locked) ${sql.identifier(name)} (workspace_id, id)`);
  }
}
