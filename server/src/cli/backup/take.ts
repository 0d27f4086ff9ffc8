import { constants } from 'node:fs';
import { chmod, copyFile, link, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db } from '../../database/db';
import { linesOf, sequencesIn, tablesIn } from '../../database/dump';
import { formatOf } from '../../database/format';
import { requireSpareRoom } from '../../diskRoom';
import { OperatorError } from '../../errors';
import { flushFile, flushFolder, flushTree } from '../../flush';
import { files } from '../../models/files';
import { sha256Of, type FileStore } from '../../base/files/store';
import { fileIn, manifestIn, tableIn, type Manifest } from './layout';

const PRIVATE_FILE = { mode: 0o600 };
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

interface BackupOptions {
  /** A backup on the same disk, whose files are shared and not copied again. */
  earlier?: string;
  signal?: AbortSignal;
}

type Target = BackupOptions & { folder: string };

const sizeOf = (path: string): Promise<number | undefined> =>
  stat(path).then(
    ({ size }) => size,
    () => undefined,
  );

async function* whileRoomLasts(
  texts: AsyncIterable<string>,
  folder: string,
): AsyncGenerator<string> {
  for await (const text of texts) {
    requireSpareRoom(folder, Buffer.byteLength(text));
    yield text;
  }
}

async function dumpTables(snapshot: Db, { folder, signal }: Target): Promise<Manifest> {
  const format = await formatOf(snapshot);
  const takenAt = new Date().toISOString();
  const tables: Manifest['tables'] = {};
  await mkdir(join(folder, 'tables'), PRIVATE_FOLDER);
  for (const table of await tablesIn(snapshot)) {
    const path = tableIn(folder, table.name);
    const lines = whileRoomLasts(linesOf(snapshot, table), folder);
    await writeFile(path, lines, { ...PRIVATE_FILE, signal });
    const columns = table.columns.map(({ name }) => name);
    tables[table.name] = { columns, sha256: await sha256Of(path) };
  }
  return { format, takenAt, tables, sequences: await sequencesIn(snapshot) };
}

/** False if the store no longer has it. A kept file never changes, so this needs no snapshot. */
async function keepFile(
  store: FileStore,
  { workspaceId, key, size }: typeof files.$inferSelect,
  { folder, earlier }: Target,
): Promise<boolean> {
  const copy = fileIn(folder, workspaceId, key);
  await mkdir(dirname(copy), PRIVATE_FOLDER);
  const shared = earlier && fileIn(earlier, workspaceId, key);
  // Some disks have no hard links.
  const isShared =
    shared &&
    (await sizeOf(shared)) === size &&
    (await link(shared, copy).then(
      () => true,
      () => false,
    ));
  if (isShared) return true;

  requireSpareRoom(folder, size);
  try {
    await copyFile(store.pathOf(workspaceId, key), copy, constants.COPYFILE_FICLONE);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
  await chmod(copy, PRIVATE_FILE.mode);
  await flushFile(copy);
  return true;
}

async function fill(db: Db, store: FileStore, target: Target): Promise<string> {
  const { folder, signal } = target;
  const [manifest, named] = await db.transaction(
    async (snapshot) => [await dumpTables(snapshot, target), await snapshot.select().from(files)],
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  await flushTree(join(folder, 'tables'));
  let kept = 0;
  for (const file of named) {
    signal?.throwIfAborted();
    kept += Number(await keepFile(store, file, target));
  }
  if (kept === 0 && named.length > 0) {
    throw new OperatorError("None of this database's files is in DATA_DIR. Check that setting.");
  }
  const holders = named.map(({ workspaceId, key }) => dirname(fileIn(folder, workspaceId, key)));
  for (const holder of new Set(holders)) await flushFolder(holder);
  await writeFile(manifestIn(folder), `${JSON.stringify(manifest)}\n`, PRIVATE_FILE);
  await flushTree(folder, { recursive: false });

  const lost = named.length - kept;
  return `Files: ${kept}.${lost > 0 ? ` Missing from DATA_DIR, and so left out: ${lost}.` : ''}`;
}

/** The database as it stood at one moment, with every file that it named then. Returns a summary. */
export async function takeBackup(
  db: Db,
  store: FileStore,
  folder: string,
  options: BackupOptions = {},
): Promise<string> {
  if (!(await mkdir(folder, PRIVATE_FOLDER))) {
    throw new OperatorError(`${folder} already exists. Name a new folder for each backup.`);
  }
  return fill(db, store, { ...options, folder }).catch(async (error: unknown) => {
    await rm(folder, { recursive: true, force: true });
    throw error;
  });
}
