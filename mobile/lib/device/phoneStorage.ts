import type { DeviceStorage, StorageWrite } from '@emw/core/sync/device/ports';
import { Directory, File, Paths } from 'expo-file-system';
import type { SQLiteDatabase } from 'expo-sqlite';
import { namesIn, removeFromDisk, writeToDisk } from '../platform/disk';
import { sha256 } from '../platform/hash';
import { fileRowKeyOf, isUnsentFile } from './fileRows';
import { forgetDeleted, inTransaction, openPhoneDatabase } from './phoneDatabase';
import { logsIn, readLoggedValues } from './releasedLog';

/** iOS and Android write their caches out within a minute or so, asked or not. */
const SETTLED_MS = 60 * 60 * 1000;
const KEPT_AS_FILES = /^(copy|draft)\//;
const ENDED_BY_TIME = /^(copy|batch)\//;
const FOLDERS = ['values', 'files'];
const encoder = new TextEncoder();

type Content = string | Uint8Array;

interface Item {
  kind: 'value' | 'file';
  key: string;
  path: string | null;
  content: Content | null;
}

export interface PhoneStorage extends DeviceStorage {
  close(): Promise<void>;
}

const bytesOf = (content: Content): Uint8Array =>
  typeof content === 'string' ? encoder.encode(content) : content;

const filePathOf = (key: string): string => `files/${key}`;

const valueItemsOf = (entries: StorageWrite): Promise<Item[]> =>
  Promise.all(
    [...entries].map(async ([key, value]) => ({
      kind: 'value',
      key,
      path: KEPT_AS_FILES.test(key) ? `values/${await sha256(bytesOf(key))}` : null,
      content: value === undefined ? null : JSON.stringify(value),
    })),
  );

/** A statement for all of them, since each one is a trip to native code. */
async function putValues(database: SQLiteDatabase, items: Item[]): Promise<void> {
  const stored = items.filter(({ content }) => content !== null);
  const deleted = items.filter(({ content }) => content === null);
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
  await putValues(database, await valueItemsOf(values));
  for (const key of namesIn(new Directory(folder, 'files'))) {
    const row = values.get(fileRowKeyOf(key));
    const file = new File(folder, filePathOf(key));
    if (row) await putFile(database, key, isUnsentFile(row) ? await file.bytes() : null);
  }
}

/**
 * Every write is one flushed SQLite transaction. Copies, drafts and pictures then go to files, but
 * expo-file-system cannot flush, so SQLite keeps their content too until the file has been found
 * whole an hour later; and a picture's until the server has it.
 */
export async function openPhoneStorage(folder: Directory): Promise<PhoneStorage> {
  const database = await openPhoneDatabase(folder, (made) => takeOverLoggedStore(made, folder));
  const fileAt = (path: string): File => new File(folder, path);

  const find = (kind: Item['kind'], key: string): Promise<Item | null> =>
    database.getFirstAsync<Item>('SELECT * FROM items WHERE kind = ? AND key = ?', [kind, key]);

  function updateFile({ path, content }: Pick<Item, 'path' | 'content'>): void {
    try {
      if (path && content === null) removeFromDisk(fileAt(path));
      else if (path && content !== null) writeToDisk(fileAt(path), bytesOf(content));
    } catch {
      // The database has the last word, and a later launch sets the file right.
    }
  }

  async function isNeededInDatabase({ kind, key }: Item): Promise<boolean> {
    const row = kind === 'file' && (await find('value', fileRowKeyOf(key)));
    return Boolean(row && isUnsentFile(JSON.parse(row.content as string)));
  }

  async function leaveToFile({ kind, key }: Item): Promise<void> {
    const { path, content } = (await find(kind, key)) as Item;
    const file = fileAt(path as string);
    const isWhole =
      file.exists &&
      (await sha256(await file.bytes())) === (await sha256(bytesOf(content as Content)));
    if (!isWhole) updateFile({ path, content });
    await database.runAsync(
      'UPDATE items SET written_at = ?, content = iif(?, NULL, content) WHERE kind = ? AND key = ?',
      [Date.now(), isWhole, kind, key],
    );
  }

  /** It only gives space back, so a failure can wait for the next time. */
  async function settle(): Promise<void> {
    const settled = await database.getAllAsync<Item>(
      'SELECT kind, key FROM items WHERE path NOTNULL AND written_at < ? AND content NOTNULL',
      [Date.now() - SETTLED_MS],
    );
    await inTransaction(database, async () => {
      for (const item of settled) if (!(await isNeededInDatabase(item))) await leaveToFile(item);
    }).catch(() => undefined);
  }

  async function removeStrayFiles(): Promise<void> {
    const rows = await database.getAllAsync<Item>('SELECT path FROM items WHERE path NOTNULL');
    const named = new Set(rows.map(({ path }) => path));
    for (const name of FOLDERS) {
      const paths = namesIn(new Directory(folder, name)).map((file) => `${name}/${file}`);
      for (const path of paths) if (!named.has(path)) removeFromDisk(fileAt(path));
    }
    for (const log of logsIn(folder)) removeFromDisk(log);
  }

  return {
    async load() {
      await removeStrayFiles();
      await settle();
      const values = new Map<string, unknown>();
      const items = await database.getAllAsync<Item>(`SELECT * FROM items WHERE kind = 'value'`);
      for (const { key, path, content } of items) {
        try {
          values.set(key, JSON.parse((content ?? (await fileAt(path as string).text())) as string));
        } catch {
          // A damaged copy is downloaded again, and must not lock unsent work in.
        }
      }
      return values;
    },

    async write(entries) {
      const items = await valueItemsOf(entries);
      await inTransaction(database, () => putValues(database, items));
      items.forEach(updateFile);
      const hasPurged = items.some(({ key, content }) => !content && ENDED_BY_TIME.test(key));
      if (hasPurged) await forgetDeleted(database);
    },

    async writeFile(key, bytes) {
      await settle();
      await putFile(database, key, bytes);
      updateFile({ path: filePathOf(key), content: bytes });
    },

    async readFile(key) {
      const item = await find('file', key);
      if (item?.content) return item.content as Uint8Array;
      const file = fileAt(filePathOf(key));
      return item && file.exists ? file.bytes() : null;
    },

    async removeFile(key) {
      await database.runAsync(`DELETE FROM items WHERE kind = 'file' AND key = ?`, [key]);
      removeFromDisk(fileAt(filePathOf(key)));
      await forgetDeleted(database);
    },

    async listFiles() {
      const items = await database.getAllAsync<Item>(`SELECT key FROM items WHERE kind = 'file'`);
      return items.map(({ key }) => key);
    },

    async wipe() {
      await database.execAsync('DELETE FROM items');
      await removeStrayFiles();
      await forgetDeleted(database);
    },

    freeBytes: async () => Paths.availableDiskSpace,
    close: () => database.closeAsync(),
  };
}
