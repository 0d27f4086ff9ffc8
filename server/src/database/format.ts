// A database's format is the number of migrations applied to it.
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors';
import { COPY_SCHEMA_VERSION, CREATE_COPY_SCHEMA, DROP_COPY_SCHEMA } from '../models/copySchema';
import { MIGRATIONS_DIR } from '../paths';
import { queryRows, type Db } from './db';
import { refreshSearchColumns } from './searchRefresh';

const MIGRATIONS = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

export const DATABASE_FORMAT = MIGRATIONS.length;

/** 0 for a database that this product has never used. */
export async function formatOf(db: Db): Promise<number> {
  const found = await queryRows(db, sql`select where to_regclass('meta.format') is not null`);
  if (found.length === 0) return 0;
  const [row] = await queryRows<{ version: number }>(db, sql`select version from meta.format`);
  return row!.version;
}

export function refuseNewer(what: string, format: number): void {
  if (format <= DATABASE_FORMAT) return;
  throw new OperatorError(
    `This ${what} was written by a newer version (format ${format}; this version reads up to ` +
      `${DATABASE_FORMAT}). Install the newer version. Nothing was changed.`,
  );
}

/** The tables alone, without the triggers of `upgrade`. Needs a transaction. */
export async function migrate(tx: Db, target = DATABASE_FORMAT): Promise<void> {
  // Several servers may start at once.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
  const format = await formatOf(tx);
  refuseNewer('database', format);
  if (format >= target) return;
  if (format === 0) {
    await tx.execute(sql`create extension if not exists pg_trgm`);
    await tx.execute(sql`create schema meta`);
    await tx.execute(sql`create table meta.format as select 0 as version`);
  }
  await tx.execute(sql.raw(DROP_COPY_SCHEMA));
  for (const migration of MIGRATIONS.slice(format, target)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
  }
  await tx.execute(sql`update meta.format set version = ${target}`);
}

async function hasTodaysCopySchema(db: Db): Promise<boolean> {
  const found = await queryRows(db, sql`select where to_regclass('copies.schema') is not null`);
  const today = sql`select from copies.schema where version = ${COPY_SCHEMA_VERSION}`;
  return found.length > 0 && (await queryRows(db, today)).length > 0;
}

/** Applies the missing migrations and derives what search and copies need, all or none. */
export function upgrade(db: Db): Promise<void> {
  return db.transaction(async (tx) => {
    await migrate(tx);
    if (await hasTodaysCopySchema(tx)) return;
    await tx.execute(sql.raw(DROP_COPY_SCHEMA));
    await refreshSearchColumns(tx);
    for (const statement of CREATE_COPY_SCHEMA) await tx.execute(sql.raw(statement));
  });
}
