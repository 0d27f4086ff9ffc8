import { and, eq } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { copyFile, open, readFile } from 'node:fs/promises';
import type { Settings } from '../../config/settings';
import type { Db } from '../../database/db';
import { loadLines, setSequences, tablesIn, withoutForeignKeys } from '../../database/dump';
import { FolderInUse } from '../../database/folderLock';
import { migrate, refuseNewer, upgrade } from '../../database/format';
import { openDatabase } from '../../database/open';
import { OperatorError } from '../../errors';
import { files } from '../../models/files';
import { fileFolderIn } from '../../paths';
import { IMAGE_TYPES } from '../../base/files/inspect';
import { openFileStore, sha256Of, type FileStore } from '../../base/files/store';
import { afterRestore } from './aftermath';
import { fileIn, manifestIn, manifestSchema, tableIn, type Manifest } from './layout';

type Place = Pick<Settings, 'dataDir' | 'databaseUrl'>;

const occupied = ({ dataDir, databaseUrl }: Place): Error =>
  new OperatorError(
    'Restoring never replaces data, and ' +
      (databaseUrl
        ? 'the database at DATABASE_URL is not empty. Create a new database and name that one.'
        : `${dataDir} already holds a database. Stop the server and move that folder aside, ` +
          'or choose another DATA_DIR.'),
  );

const isIntact = async (path: string, sha256: string): Promise<boolean> =>
  existsSync(path) && (await sha256Of(path)) === sha256;

async function checkedManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(manifestIn(folder), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(
        `${folder} is not a finished backup: it has no readable backup.json.`,
      );
    });
  refuseNewer('backup', manifest.format);
  for (const [name, { sha256 }] of Object.entries(manifest.tables)) {
    const path = tableIn(folder, name);
    if (await isIntact(path, sha256)) continue;
    throw new OperatorError(`${path} is missing or damaged. Nothing was restored.`);
  }
  return manifest;
}

async function loadTables(tx: Db, folder: string, manifest: Manifest): Promise<void> {
  const tables = await tablesIn(tx);
  await withoutForeignKeys(tx, async () => {
    for (const [name, { columns }] of Object.entries(manifest.tables)) {
      const table = tables.find((known) => known.name === name);
      if (!table) throw new Error(`Format ${manifest.format} has no table ${name}.`);
      const text = await open(tableIn(folder, name));
      await loadLines(tx, table, columns, text.readLines());
    }
  });
  await setSequences(tx, manifest.sequences);
}

/** Returns how many were lost. Each is forgotten, so that a device that holds it sends it again. */
async function loadFiles(tx: Db, folder: string, store: FileStore): Promise<number> {
  let lost = 0;
  const named = await tx.select().from(files);
  const keys = new Set(named.map(({ workspaceId, key }) => workspaceId + key));
  for (const { workspaceId, key, mime } of named) {
    const path = fileIn(folder, workspaceId, key);
    const hash = existsSync(path) && (await sha256Of(path));
    // An image that lost its location has the bytes of its second key.
    if (hash === key || (IMAGE_TYPES.includes(mime) && keys.has(workspaceId + hash))) {
      const scratch = store.scratchPath();
      await copyFile(path, scratch);
      await store.keep(scratch, workspaceId, key);
    } else {
      lost += 1;
      await tx.delete(files).where(and(eq(files.workspaceId, workspaceId), eq(files.key, key)));
    }
  }
  return lost;
}

/**
 * Fills an empty database in one transaction, and brings an older backup up to today's format.
 * `moving` is the operator's word that nothing happened after the backup.
 */
export async function restoreBackup(
  place: Place,
  folder: string,
  { moving = false } = {},
): Promise<string> {
  const manifest = await checkedManifest(folder);
  let lost = 0;
  let aftermath = '';
  const fill = (db: Db): Promise<void> =>
    db.transaction(async (tx) => {
      if ((await tablesIn(tx)).length > 0) throw occupied(place);
      await migrate(tx, manifest.format);
      await loadTables(tx, folder, manifest);
      await migrate(tx);
      lost = await loadFiles(tx, folder, await openFileStore(fileFolderIn(place.dataDir)));
      if (!moving) aftermath = `\n${await afterRestore(tx, manifest.takenAt)}`;
      await upgrade(tx);
    });
  const database = await openDatabase(place, fill).catch((error: unknown) => {
    throw error instanceof FolderInUse ? occupied(place) : error;
  });
  await database.close();

  const warning = lost > 0 ? ` Files missing or damaged in it, and so left out: ${lost}.` : '';
  return `Restored the backup of ${manifest.takenAt}.${warning}${aftermath}`;
}
