import { waitingScopesOf } from '@emw/core/sync/device/backlog';
import { downloadAll } from '@emw/core/sync/device/downloadAll';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { workspaces } from '../../src/models/workspaces';
import { offline, pictureOf } from '../support/device';
import { DAY, serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

describe('storage that fails', () => {
  test.each([
    ['full', /is full/, 'device_full'],
    ['doubtful', /not answering/, 'storage'],
  ] as const)('a %s disk is named for what it is', async (trouble, words, kind) => {
    const { phone, reading } = await sceneOn(server);
    phone.disk.trouble = trouble;
    await expect(phone.type(reading, '5')).rejects.toThrow(words);
    expect(await phone.sync()).toMatchObject({ kind, message: expect.stringMatching(words) });
  });

  test('what is not saved is not listed with what waits to be sent', async () => {
    const { phone, visitId, reading } = await sceneOn(server);
    const waiting = () => waitingScopesOf(phone.engine.unsent()).map(({ summary }) => summary);
    await phone.note(visitId, 'Ice');
    phone.disk.trouble = 'full';
    await expect(phone.type(reading, '5')).rejects.toThrow();
    expect(waiting()).toEqual(['1 finding waiting']);
    phone.disk.trouble = null;
    await phone.engine.retrySave();
    expect(waiting()).toEqual(['1 finding, 1 answer waiting']);
  });

  test('lost bytes are fetched again if the server has them, and need attention if not', async () => {
    const { phone, visitId } = await sceneOn(server);
    const picture = pictureOf(randomUUID());
    const sent = await phone.photograph(visitId);
    await phone.sync();
    const unsent = await phone.photograph(visitId, picture);
    phone.disk.files.clear();
    await phone.relaunch();
    expect(phone.engine.file(unsent)?.problem).toMatchObject({ refused: true });
    await phone.sync();
    expect([...phone.disk.files.keys()]).toEqual([sent]);

    await phone.photograph(visitId, picture);
    await phone.sync();
    expect(phone.engine.status().waitingFiles).toBe(0);
  });

  test('a phone too full for a download says so, and keeps its unsent work', async () => {
    const { phone, job, reading, stored } = await sceneOn(server);
    const other = await job.planVisit();
    await phone.type(reading, '5');
    phone.disk.trouble = 'full';
    expect(await phone.engine.download([other.visit.id])).toMatchObject({ kind: 'device_full' });
    await phone.relaunch();
    expect([phone.engine.downloaded(other.scope), phone.shown(reading)]).toEqual([undefined, '5']);
    await phone.sync();
    expect(await stored()).toBe('5');
  });
});

describe('downloading', () => {
  test('a visit that does not exist leaves no failure behind', async () => {
    const { phone } = await sceneOn(server);
    expect(await phone.engine.download([randomUUID()])).toBeNull();
    expect(phone.engine.status().failure).toBeNull();
  });

  test('"Download all" takes a visit that the device had not heard of', async () => {
    const { phone, firm, job } = await sceneOn(server);
    const planned = await job.planVisit();
    const day = { memberId: firm.technician.id, now: Date.now(), zone: 'UTC' };
    expect(await downloadAll(phone.engine, day)).toBeNull();
    expect(phone.engine.downloaded(planned.scope)).toBeDefined();
  });
});

test.for(['active', 'expired'] as const)(
  "a purged visit's sent text and photos leave at the first sync after seven days (%s subscription)",
  async (subscriptionStatus, { onTestFinished }) => {
    const { phone, firm, job, visitId } = await sceneOn(server);
    const traces = () => [[...phone.disk.values].join().includes('Iced up'), phone.disk.files.size];
    await phone.note(visitId, 'Iced up');
    await phone.photograph(visitId);
    await phone.sync();
    const other = await job.planVisit();
    await phone.engine.download([other.visit.id]);
    await phone.note(other.visit.id, 'Still to send');
    await server.db
      .update(workspaces)
      .set({ subscriptionStatus })
      .where(eq(workspaces.id, firm.owner.workspaceId));
    server.clock.advance(8 * DAY);
    onTestFinished(() => server.clock.advance(-8 * DAY));
    phone.clockOffset = 8 * DAY;
    await phone.relaunch();

    // Until the server says so, a wrong clock cannot be told from a week gone by.
    await phone.sync(offline);
    expect([phone.engine.downloaded(job.scope), ...traces()]).toEqual([undefined, true, 1]);
    await phone.sync();
    expect(traces()).toEqual([false, 0]);
  },
);
