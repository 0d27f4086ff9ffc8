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
 * Opens the database as its only writer. A claim stores the ousted owner's token as a key, and
 * every write begins by adding its own token as one. So the database itself refuses a tab that has
 * lost it, however late that tab wakes, and a write commits without waiting for a busy page.
 */
export async function claimDatabase(name: string, onLost: () => void): Promise<BrowserStorage> {
  const token = newId();
  const database = await openDB(name, 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
    blocking: () => database.close(),
    terminated: onLost,
  });
  const claiming = database.transaction('owner', 'readwrite');
  const ousted = (await claiming.store.get(TOKEN)) as string | undefined;
  await Promise.all([
    ousted && claiming.store.put(true, ousted),
    claiming.store.put(token, TOKEN),
    claiming.done,
  ]);

  async function asOwner(change: (writing: Writing) => Iterable<Promise<unknown>>): Promise<void> {
    const writing = database.transaction(STORES, 'readwrite', { durability: 'strict' });
    const owners = writing.objectStore('owner');
    // A request that fails aborts the transaction, which `done` reports.
    const send = (request: Promise<unknown>): void => void request.catch(() => undefined);
    try {
      send(owners.add(true, token));
      send(owners.delete(token));
      for (const request of change(writing)) send(request);
      writing.commit();
    } catch (error) {
      send(writing.done);
      writing.abort();
      throw error;
    }
    try {
      await writing.done;
    } catch (error) {
      if ((await database.get('owner', TOKEN)) === token) throw error;
      onLost();
      throw new Error('Another tab is using the stored data.', { cause: error });
    }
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
