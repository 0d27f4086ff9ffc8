import type { DeviceStorage } from '@emw/core/sync/device/ports';
import { openDB, type IDBPDatabase, type OpenDBCallbacks } from 'idb';

export const STORES = ['values', 'files', 'owner'];

export const openBrowserDatabase = (
  name: string,
  events: OpenDBCallbacks<unknown>,
): Promise<IDBPDatabase> =>
  openDB(name, 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
    ...events,
  });

export type Connection = <T>(work: (database: IDBPDatabase) => Promise<T>) => Promise<T>;

export const readersOver = (
  connected: Connection,
): Pick<DeviceStorage, 'load' | 'readFile' | 'listFiles'> => ({
  load: () =>
    connected(async (database) => {
      const { store } = database.transaction('values');
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, index) => [key as string, values[index]]));
    }),
  readFile: (key) =>
    connected(async (database) => ((await database.get('files', key)) as Uint8Array) ?? null),
  listFiles: () => connected(async (database) => (await database.getAllKeys('files')) as string[]),
});

export const anotherTabOwns = (cause?: unknown): Error =>
  new Error('Another tab is using the stored data.', { cause });

/** For a tab that does not own the database. It holds no connection, and never creates one. */
export function lookAtDatabase(name: string): DeviceStorage {
  const refuse = (): Promise<never> => Promise.reject(anotherTabOwns());
  const readers = readersOver(async (work) => {
    const database = await openBrowserDatabase(name, {
      upgrade(_created, _from, _to, creation) {
        creation.done.catch(() => undefined);
        creation.abort();
      },
    });
    return work(database).finally(() => database.close());
  });
  return { ...readers, write: refuse, writeFile: refuse, removeFile: refuse, wipe: refuse };
}
