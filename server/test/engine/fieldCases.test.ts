import { LIMITS } from '@emw/core/limits';
import { startAutoSync } from '@emw/core/sync/device/autoSync';
import { deviceVisitStatusOf } from '@emw/core/sync/device/visits';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { PASSWORD } from '../support/client';
import { hasChanges, offline, pictureOf, working } from '../support/device';
import { DAY, serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

test('field case 1: three days of edits survive a failed upload and a new download', async () => {
  const { phone, visitId, findings } = await sceneOn(server);
  for (const day of [1, 2, 3]) {
    phone.clockOffset = day * DAY;
    await phone.note(visitId, `Day ${day}`);
    await phone.sync(offline);
    await phone.relaunch();
  }
  expect(await phone.engine.download([visitId])).toBeNull();
  expect(phone.engine.view.where('finding', 'visitId', visitId)).toHaveLength(3);
  expect(phone.engine.status().waitingChanges).toBe(6);
  await phone.sync();
  expect(await findings()).toEqual(['Day 1', 'Day 2', 'Day 3']);
});

test('field case 3: a 500, a time-out and a login page leave everything pending', async () => {
  const { phone, reading, stored } = await sceneOn(server);
  await phone.type(reading, '5');
  const failures = [
    await phone.sync(async () => ({ status: 500, body: {} })),
    await phone.sync(offline),
    await phone.sync(async () => ({ status: 200, body: '<html>Log in</html>' })),
  ];
  expect(failures.map((one) => one?.kind)).toEqual(['server', 'unreachable', 'not_our_server']);
  expect(phone.engine.status().waitingChanges).toBe(1);
  await phone.sync();
  expect(await stored()).toBe('5');
});

test('field case 4: a full disk keeps earlier work, warns and never says saved', async () => {
  const { phone, reading, check, stored } = await sceneOn(server);
  await phone.type(reading, '5');
  phone.disk.trouble = 'full';
  await expect(phone.type(check, 'pass')).rejects.toThrow('storage is full');
  await phone.sync();
  expect(phone.engine.status().saveFailure).toMatch('storage is full');
  expect(phone.engine.view.get('entry', check)?.states.value).toBe('unsaved');
  expect(phone.shown(reading)).toBe('5');

  phone.disk.trouble = null;
  await phone.sync();
  expect(phone.engine.status().saveFailure).toBeNull();
  expect([await stored(), await stored(check)]).toEqual(['5', 'pass']);
});

test('field case 5: a lost answer and a batch sent twice at once make one of each', async () => {
  const { phone, visitId, list, heldValues } = await sceneOn(server);
  await phone.note(visitId, 'Ice');
  await phone.photograph(visitId);
  await phone.issueReport(visitId);
  await phone.sync((call) => call.deliver().then(() => offline(call)));
  await phone.sync(async ({ deliver }) => (await Promise.all([deliver(), deliver()]))[1]);
  for (const path of ['/findings', '/photos', '/reports']) expect(await list(path)).toHaveLength(1);
  expect(await heldValues()).toEqual([]);
  expect(deviceVisitStatusOf(phone.engine, visitId)).toBe('synced');
});

test('field case 6: 6 typed while 5 is on its way lands with no conflict', async () => {
  const { phone, reading, stored, heldValues } = await sceneOn(server);
  await phone.type(reading, '5');
  await phone.sync((call) => phone.type(reading, '6').then(call.deliver));
  expect(phone.shown(reading)).toBe('6');
  await phone.sync();
  expect([await stored(), await heldValues()]).toEqual(['6', []]);
});

test(
  'field case 7: 100 visits and 40 MB drain in bounded batches, with progress',
  { timeout: 240_000 },
  async () => {
    const { phone, job, list } = await sceneOn(server);
    const ids: string[] = [];
    while (ids.length < 100) ids.push((await job.planVisit()).visit.id);
    await phone.engine.download(ids);
    for (const [position, id] of ids.entries()) {
      for (const number of range(4))
        await phone.note(id, `${number} `.repeat(position < 20 ? 4000 : 1));
      if (position < 20) await phone.photograph(id, pictureOf(id, 2 * 2 ** 20));
    }
    const steps = new Set<string>();
    phone.engine.subscribe(() => {
      const { progress } = phone.engine.status();
      if (progress) steps.add(`${progress.step} ${progress.done}`);
    });
    expect(await phone.sync()).toBeNull();

    const batches = phone.calls.filter(hasChanges).map(({ body }) => body.changes);
    expect(batches.flat()).toHaveLength(860);
    for (const changes of batches) {
      expect(changes.length).toBeLessThanOrEqual(LIMITS.batchChanges);
      expect(JSON.stringify(changes).length).toBeLessThanOrEqual(LIMITS.batchBytes);
    }
    expect(steps.size).toBe(batches.length + 20);
    expect(phone.engine.unsent().scopes.size).toBe(0);
    expect(await list(`/findings?visitId=${ids[99]}`)).toHaveLength(4);
  },
);

test('field case 8: one photo that always fails holds back nothing else', async () => {
  const { phone, firm, visitId, findings } = await sceneOn(server);
  const keys: string[] = [];
  while (keys.length < 5) keys.push(await phone.photograph(visitId));
  await phone.note(visitId, 'Ice');
  await phone.issueReport(visitId);
  await phone.sync(async (call) =>
    call.body === keys[1] ? { status: 500, body: {} } : working(call),
  );

  expect(await findings()).toEqual(['Ice']);
  expect(phone.engine.unsent().files).toMatchObject([
    { key: keys[1], problem: { message: expect.stringContaining('server has a problem') } },
  ]);
  expect(deviceVisitStatusOf(phone.engine, visitId)).toBe('completed');
  expect((await firm.office.get(`/visits/${visitId}`)).status).toBe('completed');
  await phone.sync();
  expect((await firm.office.get(`/visits/${visitId}`)).status).toBe('synced');
});

test('field case 9: after one 503 it retries by itself', async () => {
  const { phone, reading, stored } = await sceneOn(server);
  await phone.type(reading, '5');
  phone.network = async () => {
    phone.network = working;
    return { status: 503, body: '' };
  };
  const auto = startAutoSync(phone.engine, {
    now: () => Date.now(),
    isOnline: () => true,
    random: Math.random,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  });
  await vi.waitUntil(() => phone.engine.status().waitingChanges === 0, 30_000).finally(auto.stop);
  expect(await stored()).toBe('5');
});

test('field case 10: work from before and after an expired sign-in arrives', async () => {
  const { phone, firm, visitId, findings } = await sceneOn(server);
  await phone.note(visitId, 'First half');
  await firm.technician.post('/auth/signout');
  expect((await phone.sync())?.kind).toBe('signed_out');
  await phone.relaunch();
  await phone.note(visitId, 'Second half');
  const form = { email: firm.technician.email, password: PASSWORD };
  phone.member = server.client((await server.client().post('/auth/signin', form)).token);
  await phone.sync();
  expect(await findings()).toEqual(['First half', 'Second half']);
});

test('field case 15: a clock 30 days ahead, then at 1970, purges no unsent work', async () => {
  const { phone, firm, visitId, reading, stored } = await sceneOn(server);
  await phone.type(reading, '5');
  const key = await phone.photograph(visitId);
  for (const offset of [30 * DAY, -Date.now()]) {
    phone.clockOffset = offset;
    await phone.relaunch();
    expect(deviceVisitStatusOf(phone.engine, visitId)).toBe('in_progress');
    expect(phone.engine.status()).toMatchObject({ waitingFiles: 1, purged: null });
  }
  await phone.sync();
  expect(await stored()).toBe('5');
  expect((await firm.office.send('GET', `/files/${key}`)).status).toBe(200);
});
