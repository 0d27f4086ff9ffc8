import 'fake-indexeddb/auto';
import { isOutOfRoom } from '@emw/core/sync/device/store';
import { claimDatabase } from '@/lib/device/browserStorage';
import { newId } from '@/lib/platform/ids';
import { cutPower, fillPhone, openPhone } from '../support/phoneDisk';

const entries = (values: object) => new Map(Object.entries(values));
const PHOTO = new Uint8Array([1, 2, 3]);
const openBrowser = (name: string) =>
  claimDatabase(name, { ousted: jest.fn(), written: jest.fn(), mended: jest.fn() });

/** The browser takes `allowed` more values, then is full. */
function fillBrowser(allowed: number) {
  const { put } = IDBObjectStore.prototype;
  const spy = jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (...args) {
    if (allowed-- > 0) return put.apply(this, args);
    throw new DOMException('Full', 'QuotaExceededError');
  });
  return () => spy.mockRestore();
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a phone', openPhone, fillPhone, cutPower],
  // The browser flushes a strict transaction itself.
  ['a browser', openBrowser, fillBrowser, () => undefined],
])('storage on %s', (_where, open, fill, loseUnflushed) => {
  let name: string;
  let storage: Awaited<ReturnType<typeof open>>;

  /** Every restart here follows a power cut. */
  async function reopened() {
    loseUnflushed(name);
    storage = await open(name);
    return Object.fromEntries(await storage.load());
  }

  beforeEach(async () => {
    storage = await open((name = newId()));
    await storage.load();
    await storage.write(entries({ first: 'Łódź\n北京\0' }));
  });

  it('keeps values, nulls and deletions across a power cut', async () => {
    await storage.write(entries({ empty: null, dropped: 1, 'copy/dropped': 1, text: '1.10' }));
    await storage.write(entries({ dropped: undefined, 'copy/dropped': undefined }));
    expect(await reopened()).toEqual({ first: 'Łódź\n北京\0', empty: null, text: '1.10' });
  });

  it('keeps an answer and its copy together, with drafts and files, across a power cut', async () => {
    await storage.write(entries({ 'pending/a': '5', 'copy/visit': ['4'] }));
    const answered = { 'batch/b': ['5'], 'copy/visit': ['5'], 'draft/d': 'Half' };
    await storage.write(entries({ ...answered, 'pending/a': undefined }));
    await storage.writeFile('signature', PHOTO);
    expect(await reopened()).toEqual({ first: 'Łódź\n北京\0', ...answered });
    expect([...(await storage.readFile('signature'))]).toEqual([...PHOTO]);
  });

  it('field case 4: a write torn by a full disk stores nothing, says why, and later writes work', async () => {
    const makeRoom = fill(1);
    const torn = entries({ first: '°C', 'copy/torn': '°C' });
    expect(await storage.write(torn).catch(isOutOfRoom)).toBe(true);
    makeRoom();
    await storage.write(entries({ later: 2 }));
    expect(await reopened()).toEqual({ first: 'Łódź\n北京\0', later: 2 });
  });

  it('keeps a file whole or not at all', async () => {
    const makeRoom = fill(0);
    await expect(storage.writeFile('torn', PHOTO)).rejects.toThrow();
    makeRoom();
    await storage.writeFile('whole', PHOTO);
    await reopened();
    expect(await storage.listFiles()).toEqual(['whole']);
    expect(await storage.readFile('torn')).toBeNull();
    expect([...(await storage.readFile('whole'))]).toEqual([...PHOTO]);
  });

  it('wipes one member and leaves another', async () => {
    const other = await open(newId());
    await other.write(entries({ theirs: 1 }));
    await storage.writeFile('photo', PHOTO);
    await storage.wipe();
    expect(await storage.listFiles()).toEqual([]);
    expect((await other.load()).get('theirs')).toBe(1);
    expect(await reopened()).toEqual({});
  });
});
