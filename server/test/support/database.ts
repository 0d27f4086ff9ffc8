import { inject } from 'vitest';
import { openInMemory } from '../../src/database/embedded';
import { openPostgres } from '../../src/database/postgres';
import { createDatabaseOn, MIGRATED } from './postgres';
import { preparedCluster } from './prepared';

/** Set only in the `server-postgres` project. */
export const POSTGRES_URL = inject('postgresUrl') as string | undefined;

/** The address of a new, empty database on the throwaway PostgreSQL server. */
export const createPostgresDatabase = () => createDatabaseOn(POSTGRES_URL!);

/** A database of its own, with every table and no rows. */
export const openTestDatabase = async () =>
  POSTGRES_URL
    ? openPostgres(await createDatabaseOn(POSTGRES_URL, { template: MIGRATED }))
    : openInMemory(await preparedCluster());
