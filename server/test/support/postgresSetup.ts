import type { TestProject } from 'vitest/node';
import { openPostgres } from '../../src/database/postgres';
import { createDatabaseOn, MIGRATED, startPostgres } from './postgres';

/** A throwaway server that holds the database which the tests' own are copied from. */
export async function startPreparedPostgres() {
  const postgres = await startPostgres();
  try {
    await (await openPostgres(await createDatabaseOn(postgres.url, { name: MIGRATED }))).close();
  } catch (error) {
    postgres.remove();
    throw error;
  }
  return postgres;
}

export default async function setUp(project: TestProject) {
  const postgres = await startPreparedPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
}
