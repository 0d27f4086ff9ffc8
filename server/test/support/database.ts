import { sql } from 'drizzle-orm';
import { inject } from 'vitest';
import type { OpenDatabase } from '../../src/database/db';
import { openInMemory } from '../../src/database/embedded';
import { openPostgres } from '../../src/database/postgres';
import { createDatabaseOn, MIGRATED } from './postgres';
import { preparedCluster } from './prepared';

/** Set only in the `server-postgres` project. */
export const POSTGRES_URL = inject('postgresUrl') as string | undefined;

/** The address of a new, empty database on the throwaway PostgreSQL server. */
export const createPostgresDatabase = () => createDatabaseOn(POSTGRES_URL!);

const EMPTY_EVERY_TABLE = sql.raw(`do $$ declare name text; begin
  set local session_replication_role = replica;
  for name in select format('%I.%I', schemaname, tablename) from pg_tables
    where schemaname in ('public', 'copies') and tablename <> 'schema'
  loop execute 'delete from ' || name; end loop;
  for name in select nspname from pg_namespace where nspname like 'backup%'
  loop execute 'drop schema ' || name || ' cascade'; end loop;
end $$`);

/** Starting a database and warming it up costs more than most files' tests, so files hand theirs on. */
const spare: OpenDatabase[] = [];

export const openNewDatabase = async () =>
  POSTGRES_URL
    ? openPostgres(await createDatabaseOn(POSTGRES_URL, { template: MIGRATED }))
    : openInMemory(await preparedCluster());

/** A database that nobody else is using, with every table and no rows. */
export async function openTestDatabase(): Promise<OpenDatabase> {
  const database = spare.pop() ?? (await openNewDatabase());
  return {
    db: database.db,
    async close() {
      await database.db.execute(EMPTY_EVERY_TABLE);
      spare.push(database);
    },
  };
}
