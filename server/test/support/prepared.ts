// Making a database takes seconds, and copying one does not. So one is made for each set of
// migrations, by the product's own first start, and kept in node_modules/.cache.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { mkdtemp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const inRepository = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const CACHE = inRepository('node_modules/.cache/test-databases');
const MAKERS = ['src/database/embedded.ts', 'src/database/format.ts', 'test/support/prepared.ts'];

function versionOfDatabase() {
  const hash = createHash('sha256').update(readFileSync(inRepository('package-lock.json')));
  const migrations = readdirSync(inRepository('server/migrations'))
    .filter((name) => name.endsWith('.sql'))
    .map((name) => `migrations/${name}`);
  const triggers = readdirSync(inRepository('server/src/models/copySchema')).map(
    (name) => `src/models/copySchema/${name}`,
  );
  for (const path of [...migrations, ...triggers, ...MAKERS]) {
    hash.update(readFileSync(inRepository(`server/${path}`)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function prepare(folder: string) {
  const { embeddedFolderIn, openEmbedded } = await import('../../src/database/embedded');
  const { GuardedPGlite } = await import('../../src/database/guardedPGlite');
  const { upgrade } = await import('../../src/database/format');
  const { drizzle } = await import('drizzle-orm/pglite');
  mkdirSync(CACHE, { recursive: true });
  for (const outdated of readdirSync(CACHE).filter((name) => name.endsWith('.ready'))) {
    if (join(CACHE, outdated) !== folder)
      rmSync(join(CACHE, outdated), { recursive: true, force: true });
  }
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  try {
    await (await openEmbedded(join(draft, 'data'), async () => {})).close();
    cpSync(join(draft, 'data'), join(draft, 'migrated'), { recursive: true });
    const cluster = new GuardedPGlite({ dataDir: embeddedFolderIn(join(draft, 'migrated')) });
    await upgrade(drizzle(cluster));
    const archive = await cluster.dumpDataDir('none').finally(() => cluster.close());
    await writeFile(join(draft, 'cluster.tar'), Buffer.from(await archive.arrayBuffer()));
    await rename(draft, folder);
  } catch (error) {
    // Another process may have finished first.
    if (!existsSync(folder)) throw error;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

export async function prepareDatabase() {
  const folder = join(CACHE, `${versionOfDatabase()}.ready`);
  if (!existsSync(folder)) await prepare(folder);
  return folder;
}

/** Puts an embedded database with no rows into a new `DATA_DIR`. A restore needs one without tables. */
export const fillDataDir = async (dataDir: string, { hasTables = false } = {}) =>
  cpSync(join(await prepareDatabase(), hasTables ? 'migrated' : 'data'), dataDir, {
    recursive: true,
  });

/** The archive of a database with every table and no rows. */
export const preparedCluster = async () =>
  new Blob([await readFile(join(await prepareDatabase(), 'cluster.tar'))]);
