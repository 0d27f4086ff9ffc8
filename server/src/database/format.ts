// A database's format is the number of migrations applied to it.
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { queryRows, type Db } from './db';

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

/** Applies the missing migrations, all or none. */
export function upgrade(db: Db, target = DATABASE_FORMAT): Promise<void> {
  return db.transaction(async (tx) => {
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
    for (const migration of MIGRATIONS.slice(format, target)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    }
    await tx.execute(sql`update meta.format set version = ${target}`);
  });
}
