import { DateTime } from 'luxon';
import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DailyBackups } from '../src/cli/backup/daily';
import { isBackupDue, nameOf, outdatedAmong } from '../src/cli/backup/rotation';
import { lockFolder } from '../src/database/folderLock';
import { temporaryFolder } from './operating/scene';
import { fileForm } from './support/client';
import { pictureOf } from './support/device';
import { DAY, MINUTE, startServer } from './support/server';

async function installation() {
  const server = await startServer();
  onTestFinished(() => server.close());
  const folder = join(temporaryFolder(), 'backups');
  const backups = (server.dependencies.backups = new DailyBackups(folder));
  const look = () => backups.takeIfDue(server.dependencies);
  const taken = () => readdirSync(folder).filter((name) => name.startsWith('daily-'));
  return { server, folder, look, taken };
}

test('seven daily and four weekly backups are kept, however long the server runs', () => {
  let kept: DateTime[] = [];
  const monday = DateTime.local(2027, 1, 4, 3);
  for (let day = 0; day < 100; day++) {
    kept.push(monday.plus({ days: day }));
    const outdated = outdatedAmong(kept);
    kept = kept.filter((at) => !outdated.includes(at));
  }
  expect(kept.map((at) => Math.round(at.diff(monday, 'days').days))).toEqual([
    70, 77, 84, 91, 93, 94, 95, 96, 97, 98, 99,
  ]);
});

test('one is due from three each night, and after a night that was missed', () => {
  const at = (day, hour) => DateTime.local(2027, 1, day, hour);
  const dueAt = [at(4, 23), at(5, 2), at(5, 3), at(5, 14)].map((now) =>
    isBackupDue([at(4, 9)], now),
  );
  expect(dueAt).toEqual([false, false, true, true]);
});

test('each day brings one private backup, which shares its unchanged files with the last', async () => {
  const { server, folder, look, taken } = await installation();
  mkdirSync(join(folder, 'my own'), { recursive: true });
  await look();
  expect(taken()).toEqual([]);

  const { owner, workspace } = await server.createFirm();
  const { fileKey } = await owner.post('/files', fileForm(pictureOf('kept')));
  const otherServer = new DailyBackups(folder);
  await Promise.all([look(), otherServer.takeIfDue(server.dependencies)]);
  await look();
  expect(taken()).toHaveLength(1);
  const { takenAt, failure } = await owner.get('/backups');
  expect([Math.abs(Date.parse(takenAt) - Date.now()) < 5 * MINUTE, failure]).toEqual([true, null]);
  const [first] = taken();
  for (const name of ['.', ...readdirSync(join(folder, first), { recursive: true })]) {
    expect(statSync(join(folder, first, name)).mode & 0o077, name).toBe(0);
  }

  mkdirSync(join(folder, 'daily-unfinished'));
  for (let day = 0; day < 10; day++) {
    server.clock.advance(DAY);
    await look();
  }
  expect(taken().length).toBeOneOf([8, 9]);
  const links = statSync(join(folder, taken().at(-1), 'files', workspace.id, fileKey)).nlink;
  expect(links).toBe(taken().length);
  expect(readdirSync(folder)).toContain('my own');
});

test("backups are taken also into the embedded database's own folder", async () => {
  const { server, folder, look, taken } = await installation();
  await server.createFirm();
  onTestFinished(lockFolder(folder));
  await look();
  expect(taken()).toHaveLength(1);
});

test('a backup dated in the future is not shown as the last, and takes no true one’s place', async () => {
  const { server, folder, look, taken } = await installation();
  const { owner } = await server.createFirm();
  const today = DateTime.now();
  const earlier = [1, 2, 3, 4, 5, 6].map((days) => nameOf(today.minus({ days })));
  const misdated = [1, 2, 3, 4, 5, 6, 7].map((days) => nameOf(today.plus({ years: 5, days })));
  for (const name of [...earlier, ...misdated]) mkdirSync(join(folder, name), { recursive: true });
  server.clock.advance(DAY);
  await look();
  expect(taken()).toEqual(expect.arrayContaining(earlier));
  const { takenAt } = await owner.get('/backups');
  expect(Math.round((Date.parse(takenAt) - Date.now()) / DAY)).toBe(1);
});

test('owners are told of a failure once a day, and it is tried again after an hour', async () => {
  const { server, folder, look } = await installation();
  const { owner, office } = await server.createFirm();
  writeFileSync(folder, 'not a folder');
  await look();
  expect(await owner.get('/backups')).toEqual({ takenAt: null, failure: 'other' });
  const { items } = await owner.get('/notifications');
  expect(items).toMatchObject([{ kind: 'backup_failed', targetType: 'workspace' }]);
  expect(items[0].message).not.toContain(folder);
  expect((await office.get('/notifications')).items).toEqual([]);
  expect(server.logged.join()).toContain(`The daily backup into ${folder} failed`);

  rmSync(folder);
  await look();
  expect((await owner.get('/backups')).takenAt).toBeNull();
  server.clock.advance(61 * MINUTE);
  await look();
  expect(await owner.get('/backups')).toEqual({ takenAt: expect.any(String), failure: null });
});
