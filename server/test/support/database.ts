import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';
import { openInMemory } from '../../src/database/embedded';
import { openPostgres } from '../../src/database/postgres';

/** Set only in the `server-postgres` project. */
export const POSTGRES_URL = inject('postgresUrl') as string | undefined;

/** The address of a new, empty database on the throwaway PostgreSQL server. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return new URL(`/${name}`, POSTGRES_URL).href;
}

export const openTestDatabase = async () =>
  POSTGRES_URL ? openPostgres(await createPostgresDatabase()) : openInMemory();
