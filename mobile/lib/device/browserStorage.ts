import type { DeviceStorage } from '@emw/core/sync/device/ports';
import { openDB, type IDBPTransaction } from 'idb';
import { newId } from '../platform/ids';

const STORES = ['values', 'files', 'owner'];
const TOKEN = 'token';

type Writing = IDBPTransaction<unknown, string[], 'readwrite'>;

export interface BrowserStorage extends DeviceStorage {
  close(): void;
}

/**
 * Opens the database as its only writer. Every write checks the owner's token in its own
 * transaction, so a tab that has lost the database can never write to it, however late it wakes.
 */
export async function claimDatabase(name: string, onLost: () => void): Promise<BrowserStorage> {
  const token = newId();
  const database = await openDB(name, 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
    blocking: () => database.close(),
    terminated: onLost,
  });
  await database.put('owner', token, TOKEN);

  async function asOwner(change: (writing: Writing) => Iterable<Promise<unknown>>): Promise<void> {
    const writing = database.transaction(STORES, 'readwrite', { durability: 'strict' });
    const apply = async (): Promise<void> => {
      try {
        // The requests queue behind the check, which saves a wait; an abort takes them all back.
        const owner = writing.objectStore('owner').get(TOKEN);
        owner.catch(() => undefined);
        // A request that fails aborts the transaction, which `done` reports.
        for (const request of change(writing)) request.catch(() => undefined);
        if ((await owner) !== token) {
          onLost();
          throw new Error('Another tab is using the stored data.');
        }
      } catch (error) {
        writing.abort();
        throw error;
      }
    };
    await Promise.all([apply(), writing.done]);
  }

  return {
    async load() {
      const { store } = database.transaction('values');
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, index) => [key as string, values[index]]));
    },
    write: (entries) =>
      asOwner(function* (writing) {
        const store = writing.objectStore('values');
        for (const [key, value] of entries) {
          yield value === undefined ? store.delete(key) : store.put(value, key);
        }
      }),
    writeFile: (key, bytes) => asOwner((writing) => [writing.objectStore('files').put(bytes, key)]),
    readFile: async (key) => ((await database.get('files', key)) as Uint8Array | undefined) ?? null,
    removeFile: (key) => asOwner((writing) => [writing.objectStore('files').delete(key)]),
    listFiles: async () => (await database.getAllKeys('files')) as string[],
    wipe: () =>
      asOwner((writing) => ['values', 'files'].map((store) => writing.objectStore(store).clear())),
    close: () => database.close(),
  };
}
