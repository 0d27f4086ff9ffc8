import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction on it, over either driver. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Runs on a database as it opens, before anything else can use it. */
export type Preparation = (db: Db) => Promise<void>;

export interface OpenDatabase {
  db: Db;
  close(): Promise<void>;
}

/**
 * Runs raw SQL. On both drivers `bigint` arrives as a number, `jsonb` parsed, and `numeric`, `date`
 * and `timestamptz` as text (see `toInstant`).
 */
export async function queryRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
