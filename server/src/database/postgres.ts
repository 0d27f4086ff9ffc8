import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { OpenDatabase } from './db';

// As the embedded driver reads it; counts never come near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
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
  try {
    // Several servers may start at once. The lock ends with this connection.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
