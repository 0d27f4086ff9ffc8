// The simulator sends the same few hundred statements millions of times, and parsing and planning
// them took longer than running them. Here each is prepared once, on either kind of database.
import { PGlite, type ExecProtocolOptions } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { createPgConfig } from '@electric-sql/pglite/node-postgres';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { OpenDatabase } from '../../src/database/db';
// For the way that it has `pg` read numbers.
import '../../src/database/postgres';
import { POSTGRES_URL } from '../support/database';
import { createDatabaseOn, MIGRATED } from '../support/postgres';
import { preparedCluster } from '../support/prepared';

const MOST_PREPARED = 3000;
const SETTINGS = `set time zone 'UTC'; set jit = off; set synchronous_commit = off;
  set plan_cache_mode = force_generic_plan`;

const names = new Map<string, string>();

function nameOf(text: string) {
  if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
  return names.get(text);
}

class PreparingClient extends pg.Client {
  override query(query: any, values?: any, callback?: any): any {
    if (!values?.length && !query.text?.startsWith('select')) {
      return super.query(query, values, callback);
    }
    // pg reads `types` both as result parsers and as parameter types, which PGlite needs as a list.
    const types = Object.assign([], query.types ?? pg.types);
    return super.query({ ...query, types, name: nameOf(query.text) }, values, callback);
  }
}

type Messages = Awaited<ReturnType<PGlite['execProtocolStream']>>;

/** Takes each statement in one step, and answers a snapshot's question once while nothing is written. */
class InMemory extends PGlite {
  /** Until then PGlite is starting, and its own queries need an answer to each part. */
  isConnected = false;
  private readonly parts: Uint8Array[] = [];
  private isInSnapshot = false;
  private readonly answers = new Map<string, Messages>();

  override async execProtocolStream(part: Uint8Array, options?: ExecProtocolOptions) {
    if (!this.isConnected) return super.execProtocolStream(part, options);
    this.parts.push(part);
    // Only Sync and a simple Query wait for an answer.
    if (!'SQ'.includes(String.fromCharCode(part[0]))) return [];
    const request = Buffer.concat(this.parts.splice(0));
    const text = request.toString('latin1');
    const known = this.isInSnapshot && this.answers.get(text);
    if (known) return known;

    const answer = await super.execProtocolStream(request, { ...options, syncToFs: false });
    if (text.startsWith('B') && this.isInSnapshot) {
      if (answer.every(({ name }) => name !== 'error')) this.answers.set(text, answer);
    } else if (/^Q....begin .*read only/s.test(text)) {
      this.isInSnapshot = true;
    } else if (this.isInSnapshot) {
      this.isInSnapshot = this.isInTransaction();
    } else {
      this.answers.clear();
    }
    return answer;
  }
}

async function openInMemory() {
  const database = new InMemory({ loadDataDir: await preparedCluster(), extensions: { pg_trgm } });
  await database.waitReady;
  database.isConnected = true;
  return database;
}

export async function openSimulatedDatabase(): Promise<OpenDatabase> {
  const embedded = POSTGRES_URL ? undefined : await openInMemory();
  const pool = new pg.Pool({
    ...(embedded
      ? { ...createPgConfig(embedded), max: 1 }
      : { connectionString: await createDatabaseOn(POSTGRES_URL!, { template: MIGRATED }) }),
    Client: PreparingClient,
    onConnect: (client) => client.query(SETTINGS),
    idleTimeoutMillis: 0,
    // With one connection, the outer handle inside a transaction would wait for ever.
    connectionTimeoutMillis: 30_000,
  });
  return { db: drizzle(pool), close: () => pool.end().then(() => embedded?.close()) };
}
