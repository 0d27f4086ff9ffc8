import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { notifications } from '../../src/models/notifications';
import { DAY, serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

describe('retention', () => {
  test('acceptance check 7: a draft and a copy of eight days ago are purged, with a notice', async () => {
    const { phone, job } = await sceneOn(server);
    await phone.engine.saveDraft('customer', 'new', { name: 'Half typed' });
    phone.clockOffset = 6 * DAY;
    await phone.relaunch();
    expect([phone.engine.drafts().length, phone.engine.status().purged]).toEqual([1, null]);
    phone.clockOffset = 8 * DAY;
    await phone.relaunch();
    expect([phone.engine.drafts(), phone.engine.downloaded(job.scope)]).toEqual([[], undefined]);
    expect(phone.engine.status().purged).toEqual({ visits: 1, drafts: 1 });
  });

  test('a download or an edit keeps a copy for seven more days, and a sync does not', async () => {
    const { phone, job, reading } = await sceneOn(server);
    const [renewed, idle] = [await job.planVisit(), await job.planVisit()];
    await phone.engine.download([renewed.visit.id, idle.visit.id]);
    phone.clockOffset = 5 * DAY;
    await phone.engine.download([renewed.visit.id]);
    await phone.type(reading, '5');
    await phone.sync();
    phone.clockOffset = 8 * DAY;
    await phone.relaunch();
    const isDownloaded = [job, renewed, idle].map(({ scope }) =>
      Boolean(phone.engine.downloaded(scope)),
    );
    expect(isDownloaded).toEqual([true, true, false]);
  });

  test('a restored server gets back the photo of a visit that a wrong clock purged', async () => {
    const { phone, firm, job, visitId, backUp } = await sceneOn(server);
    const backup = await backUp();
    const key = await phone.photograph(visitId);
    await phone.sync();
    phone.clockOffset = 30 * DAY;
    await phone.relaunch();
    expect(phone.engine.downloaded(job.scope)).toBeUndefined();
    await backup.restore();
    await phone.sync();
    expect((await firm.office.send('GET', `/files/${key}`)).status).toBe(200);
  });
});

describe('a restored phone', () => {
  async function restorePhone() {
    const scene = await sceneOn(server);
    const { phone, visitId, reading } = scene;
    const backup = await scene.backUp();
    await phone.note(visitId, 'Ice');
    await phone.sync();
    const old = phone.disk.copy();
    await phone.type(reading, '6');
    await phone.sync();
    phone.disk = old;
    await phone.relaunch();
    return { ...scene, backup };
  }

  test('sends as a stranger, so it cannot replace what it has forgotten', async () => {
    const { phone, reading, stored, heldValues } = await restorePhone();
    await phone.type(reading, '5');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['6', ['5']]);
  });

  test('still gives its sent work back to a restored server', async () => {
    const { phone, backup, findings } = await restorePhone();
    await phone.sync();
    await backup.restore();
    await phone.sync();
    expect(await findings()).toEqual(['Ice']);
  });
});

describe('notifications', () => {
  const noticesOf = ({ id }: { id: string }) =>
    server.db.select().from(notifications).where(eq(notifications.memberId, id));

  test('a conflict tells its author and the office once', async () => {
    const { firm, phone, reading, visitId, disagree } = await sceneOn(server);
    await disagree();
    await phone.type(reading, '3');
    await phone.sync();
    for (const member of [firm.technician, firm.office, firm.owner]) {
      const notices = (await noticesOf(member)).filter(({ kind }) => kind === 'conflict');
      expect(notices).toMatchObject([{ targetId: visitId }]);
    }
  });

  test.each(['cancelled', 'reassigned'])(
    'work for a %s visit is kept, and the office is told',
    async (cause) => {
      const { firm, phone, job, visitId, findings } = await sceneOn(server);
      await phone.note(visitId, 'Ice');
      const values =
        cause === 'cancelled' ? { cancelReason: 'Called off' } : { technicianId: firm.owner.id };
      await firm.office.patch(`/visits/${visitId}`, { values, baseRevs: job.visit.revs });
      await phone.sync();
      expect(await findings()).toEqual(['Ice']);
      const notices = (await noticesOf(firm.office)).filter(({ kind }) => kind === 'late_work');
      expect(notices).toMatchObject([{ message: expect.stringContaining(cause) }]);
    },
  );
});
