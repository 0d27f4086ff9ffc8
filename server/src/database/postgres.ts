import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../errors';
import type { OpenDatabase, Preparation } from './db';
import { upgrade } from './format';

// As the embedded driver reads it; counts never come near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(
  connectionString: string,
  prepare: Preparation = upgrade,
): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    options: '-c TimeZone=UTC -c jit=off',
  });
  // A broken connection fails its own query. Left unheard, its error event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Could not connect to the database at DATABASE_URL: ${cause}`);
  });
  client.release();
  const db = drizzle(pool);
  await prepare(db).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  return { db, close: () => pool.end() };
}
