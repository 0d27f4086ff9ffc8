import 'fake-indexeddb/auto';
import { Directory, File, Paths } from 'expo-file-system';
import { claimDatabase } from '@/lib/device/browserStorage';
import { newId } from '@/lib/platform/ids';
import { joinStore } from '@/lib/platform/storage';

const ALONE = { release: async () => undefined, inUse: () => undefined };
const entries = (values: object) => new Map(Object.entries(values));
const PHOTO = new Uint8Array([1, 2, 3]);
const openPhone = (name: string) => joinStore(name, ALONE).claim();

/** The next write to the phone's disk stops half-way. */
function tearPhoneWrite() {
  const { open } = File.prototype;
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(function (mode) {
    const handle = open.call(this, mode);
    return {
      close: () => handle.close(),
      writeBytes(bytes) {
        handle.writeBytes(bytes.slice(0, bytes.length / 2));
        throw new Error('No space left on device');
      },
    };
  });
}

/** The browser takes `allowed` more values, then is full. */
function tearBrowserWrite(allowed: number) {
  const { put } = IDBObjectStore.prototype;
  const spy = jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (...args) {
    if (allowed-- > 0) return put.apply(this, args);
    spy.mockRestore();
    throw new Error('QuotaExceededError');
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a phone', openPhone, tearPhoneWrite],
  ['a browser', (name: string) => claimDatabase(name, () => undefined), tearBrowserWrite],
])('storage on %s', (_where, open, tear) => {
  let name: string;
  let storage: Awaited<ReturnType<typeof open>>;
  const reopened = async () => Object.fromEntries(await (await open(name)).load());

  beforeEach(async () => {
    storage = await open((name = newId()));
    await storage.load();
    await storage.write(entries({ first: 'Łódź\n北京' }));
  });

  it('keeps values, nulls and deletions across a restart', async () => {
    await storage.write(entries({ empty: null, dropped: 1 }));
    await storage.write(entries({ dropped: undefined }));
    expect(await reopened()).toEqual({ first: 'Łódź\n北京', empty: null });
  });

  it('field case 4: a write torn by a full disk stores nothing, and later writes work', async () => {
    tear(1);
    await expect(storage.write(entries({ first: '°C', torn: '°C' }))).rejects.toThrow();
    await storage.write(entries({ later: 2 }));
    expect(await reopened()).toEqual({ first: 'Łódź\n北京', later: 2 });
  });

  it('keeps a file whole or not at all', async () => {
    tear(0);
    await expect(storage.writeFile('torn', PHOTO)).rejects.toThrow();
    await storage.writeFile('whole', PHOTO);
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
    expect(await reopened()).toEqual({});
    expect((await other.load()).get('theirs')).toBe(1);
  });
});

it('shuts a stale tab out of the browser’s database', async () => {
  const [name, onLost] = [newId(), jest.fn()];
  const stale = await claimDatabase(name, onLost);
  const owner = await claimDatabase(name, jest.fn());
  await expect(stale.write(entries({ late: 1 }))).rejects.toThrow('Another tab');
  expect(onLost).toHaveBeenCalled();
  expect((await owner.load()).size).toBe(0);
});

it('falls back on the phone’s older log when a compaction was torn', async () => {
  const name = newId();
  await (await openPhone(name)).write(entries({ kept: 1 }));
  new File(Paths.document, 'members', name, '2.log').write('\n0123456789abcdef[["ke');
  const storage = await openPhone(name);
  await storage.load();
  await storage.write(entries({ later: 2 }));
  expect(await (await openPhone(name)).load()).toEqual(entries({ kept: 1, later: 2 }));
});

it('field case 11: pending work and photos are found after the document folder moves', async () => {
  const name = newId();
  const before = await openPhone(name);
  await before.write(entries({ pending: 'photo' }));
  await before.writeFile('photo', PHOTO);

  const moved = new Directory(Paths.cache, newId());
  for (const path of ['1.log', 'files/photo']) {
    const [from, to] = [Paths.document, moved].map((root) => new File(root, 'members', name, path));
    to.create({ intermediates: true });
    from.moveSync(to, { overwrite: true });
  }
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const after = await openPhone(name);
  expect((await after.load()).get('pending')).toBe('photo');
  expect([...(await after.readFile('photo'))]).toEqual([...PHOTO]);
});
