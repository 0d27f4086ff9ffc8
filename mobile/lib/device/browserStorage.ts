import type { DeviceStorage, StorageWrite } from '@emw/core/sync/device/ports';
import { isOutOfRoom } from '@emw/core/sync/device/store';
import type { IDBPDatabase, IDBPTransaction } from 'idb';
import { newId } from '../platform/ids';
import {
  anotherTabOwns,
  lookAtDatabase,
  openBrowserDatabase,
  readersOver,
  STORES,
  type Connection,
} from './browserDatabase';
import { fileRowKeyOf, isUnsentFile } from './fileRows';

const ignore = (): void => undefined;
const TOKEN = 'token';
/** A browser refuses to open a database while it is still clearing it. */
const REOPEN_PAUSES_MS = [100, 300, 1000, 3000];
/** A request that a dying connection has taken is never answered, not even with an error. */
const ANSWER_MS = 5000;

type Writing = IDBPTransaction<unknown, string[], 'readwrite'>;
type Change = (writing: Writing) => Iterable<Promise<unknown>>;

export interface BrowserStorage extends DeviceStorage {
  /** No tab had claimed the database before: it is new, or the browser has cleared it. */
  isNew: boolean;
  /** Reconnects if need be, and writes everything back if the browser has cleared the database. */
  mend(): Promise<void>;
  /** From then on it can only be read. */
  close(): void;
}

export interface DatabaseEvents {
  ousted(): void;
  written(): void;
  /** After each reconnection, with what made it fail, or null. */
  mended(failure: unknown): void;
}

function unlessSilent<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The database did not answer.')), ANSWER_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function transact(database: IDBPDatabase, change: Change): Promise<void> {
  const writing = database.transaction(STORES, 'readwrite', { durability: 'strict' });
  // A request that fails aborts the transaction, which `done` reports.
  const send = (request: Promise<unknown>): void => void request.catch(ignore);
  try {
    for (const request of change(writing)) send(request);
    writing.commit();
  } catch (error) {
    send(writing.done);
    writing.abort();
    throw error;
  }
  await writing.done;
}

function* putAll(writing: Writing, name: string, entries: StorageWrite): ReturnType<Change> {
  const store = writing.objectStore(name);
  for (const [key, value] of entries) {
    yield value === undefined ? store.delete(key) : store.put(value, key);
  }
}

/**
 * Opens the database as its only writer. A claim stores the ousted owner's token as a key, and
 * every write begins by adding its own token as one. So the database itself refuses a tab that has
 * lost it, however late that tab wakes, and a write commits without waiting for a busy page.
 *
 * A browser may drop the connection without a word, or clear the database under an open page. So the
 * values (the engine's own objects) and the unsent files stay in memory, to be written back.
 */
export async function claimDatabase(name: string, events: DatabaseEvents): Promise<BrowserStorage> {
  const token = newId();
  let values = new Map<string, unknown>();
  const unsentFiles = new Map<string, Uint8Array>();
  let isClosed = false;
  let deletion: Promise<void> | undefined;
  let mending: Promise<void> | undefined;

  const ownerOf = (database: IDBPDatabase): Promise<unknown> =>
    unlessSilent(database.get('owner', TOKEN));
  const mendUnasked = (): void => void mend().catch(ignore);

  async function connect(): Promise<IDBPDatabase> {
    const opened: IDBPDatabase = await openBrowserDatabase(name, {
      terminated: mendUnasked,
      // A tab that signs out claims the database before it deletes it, and that must stay deleted.
      blocking() {
        deletion = ownerOf(opened).then(
          (owner) => (owner === token ? undefined : oust()),
          () => undefined,
        );
        opened.close();
        mendUnasked();
      },
    });
    return opened;
  }

  function close(): void {
    isClosed = true;
    database.close();
  }

  function oust(): void {
    close();
    events.ousted();
  }

  async function reconnect(): Promise<void> {
    database.close();
    await deletion;
    if (isClosed) return;
    const opening = connect();
    const opened = await unlessSilent(opening).catch((error: unknown) => {
      opening.then((late) => late.close(), ignore);
      throw error;
    });
    try {
      const owner = await ownerOf(opened);
      if (owner !== undefined && owner !== token) oust();
      if (owner === undefined && !isClosed) {
        await transact(opened, function* (writing) {
          yield writing.objectStore('owner').add(token, TOKEN);
          yield* putAll(writing, 'values', values);
          yield* putAll(writing, 'files', unsentFiles);
        });
      }
    } catch (error) {
      opened.close();
      throw error;
    }
    database = opened;
    if (isClosed) opened.close();
  }

  async function reconnectPatiently(): Promise<void> {
    for (const pauseMs of REOPEN_PAUSES_MS) {
      try {
        return await reconnect();
      } catch (error) {
        if (isOutOfRoom(error)) throw error;
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
    }
    return reconnect();
  }

  function reconnectOnce(): Promise<void> {
    return (mending ??= reconnectPatiently()
      .finally(() => (mending = undefined))
      .then(
        () => events.mended(null),
        (failure: unknown) => {
          events.mended(failure);
          throw failure;
        },
      ));
  }

  async function mend(): Promise<void> {
    if (mending || (await ownerOf(database).catch(() => null)) !== token) await reconnectOnce();
  }

  const connected: Connection = async (work) => {
    try {
      return await unlessSilent(work(database));
    } catch (error) {
      if (isOutOfRoom(error)) throw error;
      await reconnectOnce();
      if (isClosed) throw anotherTabOwns(error);
      return work(database);
    }
  };

  async function asOwner(change: Change): Promise<void> {
    await connected((current) =>
      transact(current, function* (writing) {
        yield writing.objectStore('owner').add(true, token);
        yield writing.objectStore('owner').delete(token);
        yield* change(writing);
      }),
    );
    events.written();
  }

  async function remember(entries: StorageWrite): Promise<void> {
    for (const [rowKey, row] of entries) {
      if (row === undefined) values.delete(rowKey);
      else values.set(rowKey, row);
    }
    for (const [rowKey, row] of entries) {
      const key = rowKey.slice(fileRowKeyOf('').length);
      if (rowKey !== fileRowKeyOf(key)) continue;
      const bytes =
        isUnsentFile(row) &&
        (unsentFiles.get(key) ?? (await readers.readFile(key).catch(() => null)));
      if (bytes) unsentFiles.set(key, bytes);
      else unsentFiles.delete(key);
    }
  }

  const readers = readersOver(connected);
  let database = await connect();
  const claiming = database.transaction('owner', 'readwrite');
  const ousted = (await claiming.store.get(TOKEN)) as string | undefined;
  await Promise.all([
    ousted && claiming.store.put(true, ousted),
    claiming.store.put(token, TOKEN),
    claiming.done,
  ]);

  return {
    isNew: ousted === undefined,
    mend,
    close,
    async load() {
      const stored = await readers.load();
      values = new Map();
      await remember(stored);
      return stored;
    },
    async write(entries) {
      await asOwner((writing) => putAll(writing, 'values', entries));
      await remember(entries);
    },
    async writeFile(key, bytes) {
      await asOwner((writing) => [writing.objectStore('files').put(bytes, key)]);
      unsentFiles.set(key, bytes);
    },
    readFile: (key) => (isClosed ? lookAtDatabase(name) : readers).readFile(key),
    async removeFile(key) {
      await asOwner((writing) => [writing.objectStore('files').delete(key)]);
      unsentFiles.delete(key);
    },
    listFiles: readers.listFiles,
    async freeBytes() {
      // Without HTTPS a browser has no estimate to give.
      const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
      return quota - usage;
    },
    async wipe() {
      await asOwner((writing) => ['values', 'files'].map((of) => writing.objectStore(of).clear()));
      values.clear();
      unsentFiles.clear();
    },
  };
}
