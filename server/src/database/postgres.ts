import { drizzle } from 'drizzle-orm/node-postgres';
import { Socket } from 'node:net';
import pg from 'pg';
import { OperatorError } from '../errors';
import type { OpenDatabase, Preparation } from './db';
import { upgrade } from './format';
import { PreparedNames } from './preparedNames';

const SILENCE_MS = 3 * 60_000;

// As the embedded driver reads it; counts never come near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

class PreparingClient extends pg.Client {
  private readonly names = new PreparedNames();

  // Drizzle and the pool pass a statement as its settings, then its values.
  override query(statement: unknown, ...others: unknown[]): never {
    const { text } = statement as Partial<pg.QueryConfig>;
    const name = text && this.names.nameOf(text, others[0] as unknown[] | undefined);
    const named = name ? { ...(statement as object), name } : statement;
    return Reflect.apply(super.query, this, [named, ...others]) as never;
  }
}

/**
 * Each end gives up a connection that is silent for `silenceMs`, which frees the request here and
 * the locks there. The driver's own time-out would return it to the pool inside its transaction.
 */
function poolFor(connectionString: string, silenceMs: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceMs, () => socket.destroy());
    },
    // Not as `options`, which the address's own would replace.
    onConnect: (client) =>
      client.query(`set time zone 'UTC'; set jit = off; set statement_timeout = ${silenceMs};
        set idle_in_transaction_session_timeout = ${silenceMs}`),
  });
  // A broken connection fails its own query. Left unheard, its error event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function openPostgres(
  connectionString: string,
  prepare: Preparation = upgrade,
  silenceMs = SILENCE_MS,
): Promise<OpenDatabase> {
  // An upgrade or a restore takes as long as the data needs.
  const patient = poolFor(connectionString, 0);
  const client = await patient.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Could not connect to the database at DATABASE_URL: ${cause}`);
  });
  client.release();
  await prepare(drizzle(patient)).finally(() => patient.end());

  const pool = poolFor(connectionString, silenceMs);
  return { db: drizzle(pool), close: () => pool.end() };
}
