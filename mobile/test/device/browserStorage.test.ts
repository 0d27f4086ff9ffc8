import 'fake-indexeddb/auto';
import { deleteDB } from 'idb';
import { lookAtDatabase } from '@/lib/device/browserDatabase';
import { claimDatabase } from '@/lib/device/browserStorage';
import { newId } from '@/lib/platform/ids';

const entries = (values: object) => new Map(Object.entries(values));
const PHOTO = new Uint8Array([1, 2, 3]);
const WORK = {
  'pending/a': '5',
  'file/unsent': { waiting: true },
  'file/sent': { waiting: false },
};
let name: string;

async function openTab() {
  const events = { ousted: jest.fn(), written: jest.fn(), mended: jest.fn() };
  const transaction = jest.spyOn(IDBDatabase.prototype, 'transaction');
  const storage = await claimDatabase(name, events);
  await storage.load();
  const connection = transaction.mock.contexts.at(-1);
  transaction.mockRestore();
  return { ...events, storage, dropConnection: () => connection.close() };
}

const stored = async () => Object.fromEntries(await lookAtDatabase(name).load());
const databases = async () => (await indexedDB.databases()).map((database) => database.name);

beforeEach(async () => {
  name = newId();
  const { storage } = await openTab();
  for (const key of ['unsent', 'sent']) await storage.writeFile(key, PHOTO);
  await storage.write(entries(WORK));
  storage.close();
});
afterEach(() => jest.restoreAllMocks());

it('shuts a stale tab out, also when it reconnects', async () => {
  for (const reconnects of [false, true]) {
    const stale = await openTab();
    await openTab();
    if (reconnects) stale.dropConnection();
    await expect(stale.storage.write(entries({ late: 1 }))).rejects.toThrow('Another tab');
    expect(stale.ousted).toHaveBeenCalled();
    expect(await stored()).toEqual(WORK);
  }
});

it('reopens a connection that was closed without an event, to write or to read', async () => {
  const writer = await openTab();
  writer.dropConnection();
  await writer.storage.write(entries({ next: 1 }));
  expect(await stored()).toEqual({ ...WORK, next: 1 });
  const reader = await openTab();
  reader.dropConnection();
  expect([...(await reader.storage.readFile('sent'))]).toEqual([...PHOTO]);
});

it('repeats a write that its connection never answers', async () => {
  const { storage } = await openTab();
  const { transaction } = IDBDatabase.prototype;
  jest.spyOn(IDBDatabase.prototype, 'transaction').mockImplementationOnce(function (...args) {
    const swallowed = transaction.apply(this, args);
    swallowed.addEventListener = jest.fn();
    swallowed.commit = () => swallowed.abort();
    return swallowed;
  });
  await storage.write(entries({ next: 1 }));
  expect(await stored()).toEqual({ ...WORK, next: 1 });
});

it('writes a cleared database back, with the unsent files of earlier launches', async () => {
  const { storage, dropConnection } = await openTab();
  dropConnection();
  await deleteDB(name);
  await storage.write(entries({ next: 1 }));
  expect(await stored()).toEqual({ ...WORK, next: 1 });
  expect(await storage.listFiles()).toEqual(['unsent']);
});

it('says so when it cannot write a cleared database back, and does once it can', async () => {
  const { storage, mended, dropConnection } = await openTab();
  dropConnection();
  await deleteDB(name);
  const full = new DOMException('Full', 'QuotaExceededError');
  jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementationOnce(() => {
    throw full;
  });
  await expect(storage.mend()).rejects.toBe(full);
  await storage.mend();
  expect(mended.mock.calls).toEqual([[full], [null]]);
  expect(await stored()).toEqual(WORK);
});

it('leaves deleted what another tab deleted on signing out', async () => {
  const stale = await openTab();
  (await openTab()).storage.close();
  await deleteDB(name);
  await stale.storage.mend();
  await expect(stale.storage.readFile('sent')).rejects.toThrow();
  expect(await databases()).not.toContain(name);
});
