import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db } from '../../database/db';
import { linesOf, sequencesIn, tablesIn } from '../../database/dump';
import { formatOf } from '../../database/format';
import { OperatorError } from '../../errors';
import { flushTree } from '../../flush';
import { files } from '../../models/files';
import { sha256Of, type FileStore } from '../../base/files/store';
import { fileIn, manifestIn, tableIn, type Manifest } from './layout';

async function dumpTables(snapshot: Db, folder: string): Promise<Manifest> {
  const format = await formatOf(snapshot);
  const takenAt = new Date().toISOString();
  const tables: Manifest['tables'] = {};
  await mkdir(join(folder, 'tables'));
  for (const table of await tablesIn(snapshot)) {
    const path = tableIn(folder, table.name);
    await writeFile(path, linesOf(snapshot, table));
    const columns = table.columns.map(({ name }) => name);
    tables[table.name] = { columns, sha256: await sha256Of(path) };
  }
  return { format, takenAt, tables, sequences: await sequencesIn(snapshot) };
}

async function fill(db: Db, store: FileStore, folder: string): Promise<string> {
  const [manifest, named] = await db.transaction(
    async (snapshot) => [await dumpTables(snapshot, folder), await snapshot.select().from(files)],
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  // A kept file never changes, so these need no snapshot.
  const present = named.filter(({ workspaceId, key }) =>
    existsSync(store.pathOf(workspaceId, key)),
  );
  if (present.length === 0 && named.length > 0) {
    throw new OperatorError("None of this database's files is in DATA_DIR. Check that setting.");
  }
  for (const { workspaceId, key } of present) {
    const copy = fileIn(folder, workspaceId, key);
    await mkdir(dirname(copy), { recursive: true });
    await copyFile(store.pathOf(workspaceId, key), copy, constants.COPYFILE_FICLONE);
  }
  await flushTree(folder);
  await writeFile(manifestIn(folder), `${JSON.stringify(manifest)}\n`);
  await flushTree(folder, { recursive: false });

  const lost = named.length - present.length;
  const warning = lost > 0 ? ` Missing from DATA_DIR, and so left out: ${lost}.` : '';
  return `Backed up to ${folder}. Files: ${present.length}.${warning}`;
}

/** The database as it stood at one moment, with every file that it named then. */
export async function takeBackup(db: Db, store: FileStore, folder: string): Promise<string> {
  if (!(await mkdir(folder, { recursive: true, mode: 0o700 }))) {
    throw new OperatorError(`${folder} already exists. Name a new folder for each backup.`);
  }
  return fill(db, store, folder).catch(async (error: unknown) => {
    await rm(folder, { recursive: true, force: true });
    throw error;
  });
}
