import { Directory, File, Paths } from 'expo-file-system';
import * as sqlite from 'expo-sqlite';
import { readFileSync } from 'node:fs';
import { newId } from '@/lib/platform/ids';
import { joinStore } from '@/lib/platform/storage';
import app from '../../app.json';
import {
  cutPower,
  filesIn,
  fillPhone,
  folderOf,
  openPhone,
  textOnDisk,
} from '../support/phoneDisk';

const entries = (values: object) => new Map(Object.entries(values));
const bytesOf = (text: string) => new TextEncoder().encode(text);
const DAY_MS = 86_400_000;
let name: string;

async function launch() {
  sqlite.kill();
  const storage = await openPhone(name);
  const values = Object.fromEntries(await storage.load());
  const textOf = async (key: string) => new TextDecoder().decode(await storage.readFile(key));
  return { storage, values, textOf };
}

function passADay() {
  const later = Date.now() + DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

/** A copy, a draft, a photo that the server has and one that it lacks. Returns their marks. */
async function storeWork() {
  const [copy, draft, sent, unsent] = [newId(), newId(), newId(), newId()];
  const { storage } = await launch();
  await storage.writeFile('sent', bytesOf(sent));
  await storage.writeFile('unsent', bytesOf(unsent));
  const files = { 'file/sent': { waiting: false }, 'file/unsent': { waiting: true } };
  await storage.write(entries({ 'section/visit a': copy, 'draft/form': draft, ...files }));
  await storage.write(entries({ 'section/visit b': 'b', 'tag/visit': 't' }));
  return { storage: (await launch()).storage, copy, draft, sent, unsent };
}

beforeEach(() => (name = newId()));
afterEach(() => jest.restoreAllMocks());

it('leaves copies, drafts and sent photos to their files once those have settled', async () => {
  const { copy, draft, sent, unsent } = await storeWork();
  passADay();
  await launch();
  const { storage, values, textOf } = await launch();
  expect([values['section/visit a'], values['draft/form']]).toEqual([copy, draft]);
  expect(await textOf('sent')).toBe(sent);
  await storage.close();
  const inDatabase = [copy, draft, sent, unsent].map((mark) => sqlite.bytesOnDisk().includes(mark));
  expect(inDatabase).toEqual([false, false, false, true]);
});

it('lays a patch over a copy that is in its file, whenever the power is cut', async () => {
  const { copy } = await storeWork();
  passADay();
  const patch = { 'section/visit b': undefined, 'section/visit c': 'c' };
  await (await launch()).storage.write(entries(patch));
  await launch();
  cutPower(name);
  const { values } = await launch();
  expect(['a', 'b', 'c'].map((key) => values[`section/visit ${key}`])).toEqual([
    copy,
    undefined,
    'c',
  ]);
  expect(values['tag/visit']).toBe('t');
});

it('writes again the files that a power cut spoiled, before it trusts them', async () => {
  const { copy, sent } = await storeWork();
  cutPower(name);
  for (const _day of [1, 2, 3]) {
    passADay();
    const { values, textOf } = await launch();
    expect([values['section/visit a'], await textOf('sent')]).toEqual([copy, sent]);
  }
});

it('keeps an unsent photo, and opens, even if settled files are lost', async () => {
  const { unsent } = await storeWork();
  passADay();
  await launch();
  cutPower(name);
  const { values, textOf } = await launch();
  expect(Object.keys(values).sort()).toEqual(['file/sent', 'file/unsent']);
  expect(await textOf('unsent')).toBe(unsent);
});

it('opens on a full disk', async () => {
  const { copy } = await storeWork();
  passADay();
  const makeRoom = fillPhone();
  const { values } = await launch().finally(makeRoom);
  expect(values['section/visit a']).toBe(copy);
});

it('leaves no trace on the disk of what has been purged', async () => {
  const { storage, copy, sent } = await storeWork();
  const text = newId();
  await storage.write(entries({ 'batch/sent': text }));
  await storage.write(
    entries({
      'batch/sent': undefined,
      'section/visit a': undefined,
      'section/visit b': undefined,
    }),
  );
  expect([text, copy].filter((mark) => textOnDisk(name).includes(mark))).toEqual([]);
  await storage.removeFile('sent');
  expect(textOnDisk(name)).not.toContain(sent);
});

it('leaves nothing behind after signing out, and starts afresh', async () => {
  const store = joinStore(name, {});
  await (await store.claim()).write(entries({ 'section/visit a': 1 }));
  await store.destroy();
  expect(folderOf(name).exists).toBe(false);
  expect((await launch()).values).toEqual({});
});

it('field case 11: pending work and photos are found after the document folder moves', async () => {
  const { copy, sent, unsent } = await storeWork();
  passADay();
  await launch();
  const moved = new Directory(Paths.cache, newId());
  for (const from of filesIn(folderOf(name))) {
    const to = new File(moved, from.uri.slice(from.uri.indexOf('members/')));
    to.create({ intermediates: true });
    from.moveSync(to, { overwrite: true });
  }
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const { values, textOf } = await launch();
  expect(values['section/visit a']).toBe(copy);
  expect([await textOf('sent'), await textOf('unsent')]).toEqual([sent, unsent]);
});

it('stays out of Android’s backups, as the docs say', () => {
  expect(app.expo.android.allowBackup).toBe(false);
});

describe('the store of version 0.1.0', () => {
  const read = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
  // That version's storage wrote this folder from that device's values and files.
  const folder = read('test/device/releasedPhoneFolder.json');
  const device = read('../server/test/upgrade/fixtures/database-1-device-1/device.json');

  function put(path: string, base64: string) {
    const file = new File(folderOf(name), path);
    file.create({ intermediates: true });
    file.write(base64, { encoding: 'base64' });
  }

  async function expectWhole(keys = device.files.map(([key]) => key)) {
    const { storage, values } = await launch();
    const released = device.values.map(([key, json]) => [key, JSON.parse(json)]);
    expect(values).toEqual(Object.fromEntries(released));
    for (const [key, base64] of device.files.filter(([key]) => keys.includes(key))) {
      expect(Buffer.from(await storage.readFile(key)).toString('base64')).toBe(base64);
    }
    return storage;
  }

  beforeEach(() => Object.entries(folder).forEach(([path, base64]) => put(path, base64)));

  it('is taken over whole, and its unsent work then survives a power cut', async () => {
    await expectWhole();
    expect(filesIn(folderOf(name)).filter((file) => file.name.endsWith('.log'))).toEqual([]);
    cutPower(name);
    const unsent = device.values.filter(([, json]) => JSON.parse(json).waiting);
    expect(unsent).toHaveLength(1);
    await expectWhole(unsent.map(([, json]) => JSON.parse(json).key));
  });

  it('is read from its older log when the newest was torn', async () => {
    put('9.log', Buffer.from('\n0123456789abcdef[["ke').toString('base64'));
    await expectWhole();
  });

  it('is left as it was by a full disk, and taken over later', async () => {
    const makeRoom = fillPhone();
    await expect(launch().finally(makeRoom)).rejects.toThrow('disk is full');
    await expectWhole();
  });

  it('is not taken over twice when its logs outlive the change', async () => {
    await (await expectWhole()).write(entries({ 'meta/device': 'later' }));
    put('2.log', folder['2.log']);
    expect((await launch()).values['meta/device']).toBe('later');
  });
});
