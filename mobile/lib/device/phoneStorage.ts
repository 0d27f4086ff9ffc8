import type { DeviceStorage, StorageWrite } from '@emw/core/sync/device/ports';
import { scopeOfRow } from '@emw/core/sync/device/tables';
import { Directory, File, Paths } from 'expo-file-system';
import type { SQLiteDatabase } from 'expo-sqlite';
import { namesIn, removeFromDisk, writeToDisk } from '../platform/disk';
import { sha256 } from '../platform/hash';
import { fileRowKeyOf, isUnsentFile } from './fileRows';
import { forgetDeleted, inTransaction, openPhoneDatabase } from './phoneDatabase';
import { logsIn, readLoggedValues } from './releasedLog';

/** iOS and Android write their caches out within a minute or so, asked or not. */
const SETTLED_MS = 60 * 60 * 1000;
const KEPT_IN_FILES = /^(copy|section|draft)\//;
const ENDED_BY_TIME = /^(copy|section|draft|batch)\//;
const encoder = new TextEncoder();
const ignore = (): void => undefined;

interface Row<Content> {
  key: string;
  path: string | null;
  content: Content | null;
  written_at?: number;
}

export interface PhoneStorage extends DeviceStorage {
  close(): Promise<void>;
}

const filePathOf = (key: string): string => `files/${key}`;
const valuesPathOf = async (bytes: Uint8Array): Promise<string> => `values/${await sha256(bytes)}`;

const rowsOf = (entries: StorageWrite): Row<string>[] =>
  [...entries].map(([key, value]) => ({ key, path: null, content: JSON.stringify(value) ?? null }));

/** One statement for all of them, since each is a trip to native code. */
async function putValues(database: SQLiteDatabase, rows: Row<string>[]): Promise<void> {
  const deleted = rows.filter(({ path, content }) => !path && !content);
  const stored = rows.filter(({ path, content }) => path || content);
  if (stored.length > 0) {
    await database.runAsync(
      `REPLACE INTO items
       SELECT 'value', value ->> 'key', value ->> 'path', ?, value ->> 'content' FROM json_each(?)`,
      [Date.now(), JSON.stringify(stored)],
    );
  }
  if (deleted.length > 0) {
    await database.runAsync(
      `DELETE FROM items WHERE kind = 'value' AND key IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(deleted.map(({ key }) => key))],
    );
  }
}

const putFile = (database: SQLiteDatabase, key: string, bytes: Uint8Array | null) =>
  database.runAsync(`REPLACE INTO items VALUES ('file', ?, ?, ?, ?)`, [
    key,
    filePathOf(key),
    Date.now(),
    bytes,
  ]);

async function takeOverLoggedStore(database: SQLiteDatabase, folder: Directory): Promise<void> {
  const values = await readLoggedValues(folder);
  await putValues(database, rowsOf(values));
  for (const key of namesIn(new Directory(folder, 'files'))) {
    const row = values.get(fileRowKeyOf(key));
    const file = new File(folder, filePathOf(key));
    if (row) await putFile(database, key, isUnsentFile(row) ? await file.bytes() : null);
  }
}

/**
 * Every write is one flushed SQLite transaction. Pictures then go to files, and at each launch so do
 * copies and drafts, one file a scope. expo-file-system cannot flush, so SQLite keeps their content
 * too until the file is found whole an hour later; and a picture's until the server has it.
 * Moving things to files only gives space back, so whenever it fails it can wait for the next time.
 */
export async function openPhoneStorage(folder: Directory): Promise<PhoneStorage> {
  const database = await openPhoneDatabase(folder, (made) => takeOverLoggedStore(made, folder));
  const fileAt = (path: string): File => new File(folder, path);
  const bytesAt = async (path: string): Promise<Uint8Array | null> =>
    fileAt(path).exists ? fileAt(path).bytes() : null;

  const find = <Content>(kind: 'value' | 'file', key: string): Promise<Row<Content> | null> =>
    database.getFirstAsync('SELECT * FROM items WHERE kind = ? AND key = ?', [kind, key]);

  async function storeFile(key: string, bytes: Uint8Array): Promise<void> {
    await putFile(database, key, bytes);
    try {
      writeToDisk(fileAt(filePathOf(key)), bytes);
    } catch {
      // The database has it.
    }
  }

  async function settleFiles(): Promise<void> {
    const settled = await database.getAllAsync<{ key: string }>(
      `SELECT key FROM items WHERE kind = 'file' AND written_at < ? AND content NOTNULL`,
      [Date.now() - SETTLED_MS],
    );
    for (const { key } of settled) {
      const row = await find<string>('value', fileRowKeyOf(key));
      if (isUnsentFile(JSON.parse(row?.content ?? 'null'))) continue;
      const bytes = (await find<Uint8Array>('file', key))?.content as Uint8Array;
      const found = await bytesAt(filePathOf(key));
      const isWhole = found && (await sha256(found)) === (await sha256(bytes));
      await (isWhole ? putFile(database, key, null) : storeFile(key, bytes));
    }
  }

  /** `rows` are one scope's, as the database has them, and `contents` has them filled in. */
  async function settleScope(rows: Row<string>[], contents: Map<string, string>): Promise<void> {
    const [{ path, content, written_at = 0 }] = rows as [Row<string>];
    if (path && rows.every((row) => row.path === path)) {
      if (!content || written_at > Date.now() - SETTLED_MS) return;
      const found = await bytesAt(path);
      const left = rows.map(({ key }) => ({ key, path, content: null }));
      if (found && (await valuesPathOf(found)) === path) return putValues(database, left);
    }
    const texts = rows.map(({ key }) => [key, contents.get(key) as string] as const);
    const bytes = encoder.encode(JSON.stringify(texts));
    const next = await valuesPathOf(bytes);
    await putValues(
      database,
      texts.map(([key, text]) => ({ key, path: next, content: text })),
    );
    writeToDisk(fileAt(next), bytes);
  }

  /** A damaged file's copy is left out, to be downloaded again: it must not lock unsent work in. */
  async function contentsOf(rows: Row<string>[]): Promise<Map<string, string>> {
    const inFiles = new Map<string, Map<string, string>>();
    for (const { path, content } of rows) {
      if (content || !path || inFiles.has(path)) continue;
      const texts = await fileAt(path)
        .text()
        .then((text) => JSON.parse(text) as [string, string][])
        .catch(() => []);
      inFiles.set(path, new Map(texts));
    }
    return new Map(
      rows.flatMap(({ key, path, content }) => {
        const text = content ?? inFiles.get(path ?? '')?.get(key);
        return text ? [[key, text]] : [];
      }),
    );
  }

  async function removeStrayFiles(): Promise<void> {
    const rows = await database.getAllAsync<Row<never>>('SELECT DISTINCT path FROM items');
    const named = new Set(rows.map(({ path }) => path));
    for (const name of ['values', 'files']) {
      const paths = namesIn(new Directory(folder, name)).map((file) => `${name}/${file}`);
      for (const path of paths) if (!named.has(path)) removeFromDisk(fileAt(path));
    }
    for (const log of logsIn(folder)) removeFromDisk(log);
  }

  async function leaveNoTrace(): Promise<void> {
    await removeStrayFiles();
    await forgetDeleted(database);
  }

  return {
    async load() {
      const rows = await database.getAllAsync<Row<string>>(
        `SELECT * FROM items WHERE kind = 'value'`,
      );
      const contents = await contentsOf(rows);
      const lost = rows.filter(({ key }) => !contents.has(key));
      // Without its tag, a scope is fetched whole.
      const tags = lost.map(({ key }) => scopeOfRow(key).replace(/^section\//, 'tag/'));
      const gone = new Map([...lost.map(({ key }) => key), ...tags].map((key) => [key, undefined]));
      for (const key of gone.keys()) contents.delete(key);

      const scopes = new Map<string, Row<string>[]>();
      for (const row of rows.filter(({ key }) => KEPT_IN_FILES.test(key) && contents.has(key))) {
        const scope = scopeOfRow(row.key);
        if (!scopes.get(scope)?.push(row)) scopes.set(scope, [row]);
      }
      await putValues(database, rowsOf(gone)).catch(ignore);
      for (const scope of scopes.values()) await settleScope(scope, contents).catch(ignore);
      await settleFiles().then(removeStrayFiles).catch(ignore);
      return new Map([...contents].map(([key, text]) => [key, JSON.parse(text)]));
    },

    async write(entries) {
      const rows = rowsOf(entries);
      await inTransaction(database, () => putValues(database, rows));
      const hasEnded = rows.some(({ key, content }) => !content && ENDED_BY_TIME.test(key));
      if (hasEnded) await leaveNoTrace().catch(ignore);
    },

    async writeFile(key, bytes) {
      await settleFiles().catch(ignore);
      await storeFile(key, bytes);
    },

    async readFile(key) {
      const row = await find<Uint8Array>('file', key);
      return row && (row.content ?? bytesAt(filePathOf(key)));
    },

    async removeFile(key) {
      await database.runAsync(`DELETE FROM items WHERE kind = 'file' AND key = ?`, [key]);
      removeFromDisk(fileAt(filePathOf(key)));
      await forgetDeleted(database);
    },

    async listFiles() {
      const rows = await database.getAllAsync<Row<never>>(
        `SELECT key FROM items WHERE kind = 'file'`,
      );
      return rows.map(({ key }) => key);
    },

    async wipe() {
      await database.execAsync('DELETE FROM items');
      await leaveNoTrace();
    },

    freeBytes: async () => Paths.availableDiskSpace,
    close: () => database.closeAsync(),
  };
}
