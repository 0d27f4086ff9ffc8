import { afterAll, expect, test } from 'vitest';
import { fileForm } from '../support/client';
import { createPostgresDatabase } from '../support/database';
import { hasChanges, offline, openTestDevice, pictureOf, working } from '../support/device';
import { planJob } from '../support/job';
import { startServerProcess } from '../support/process';

const ROUNDS = 12;

const DATABASE_URL = await createPostgresDatabase();
const first = await startServerProcess('start', { DATABASE_URL });
const second = await startServerProcess('start', { DATABASE_URL, DATA_DIR: first.dataDir });
afterAll(() => second.stop().then(() => first.stop()));

const firm = await first.createFirm();
const job = await planJob(firm);
const technicianOnSecond = second.client(firm.technician.token);
const list = async (path: string): Promise<any[]> => (await firm.office.get(path)).items;

test('the same batch at two servers at once is written once', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { visit } = await job.planVisit();
    const phone = await openTestDevice(firm.technician, [visit.id]);
    await phone.note(visit.id, 'Ice');
    await phone.issueReport(visit.id);
    await phone.sync(offline);
    const { body } = phone.calls.find(hasChanges)!;
    const [left, right] = await Promise.all(
      [firm.technician, technicianOnSecond].map((member) => member.post('/sync', body)),
    );
    expect([left.receipt, left.applied]).toEqual([right.receipt, right.applied]);
    expect(await list(`/findings?visitId=${visit.id}`)).toHaveLength(1);
    expect(await list(`/reports?visitId=${visit.id}`)).toMatchObject([{ version: 1 }]);
  }
});

test('of two devices on one field at once, one is applied and the other held', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { visit, entryId } = await job.planVisit();
    const reading = entryId(job.items.reading);
    const phone = await openTestDevice(technicianOnSecond, [visit.id]);
    const laptop = await openTestDevice(firm.office, [visit.id]);
    await phone.type(reading, '1');
    await laptop.type(reading, '2');
    expect(await Promise.all([phone.sync(), laptop.sync()])).toEqual([null, null]);
    const held = (await list('/conflicts')).filter(({ recordId }) => recordId === reading);
    const { value } = await firm.office.get(`/entries/${reading}`);
    expect([value, ...held.map(({ localValue }) => localValue)].sort()).toEqual(['1', '2']);
  }
});

test('a file that arrives during its batch leaves the visit waiting for nothing', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { visit } = await job.planVisit();
    const phone = await openTestDevice(firm.technician, [visit.id]);
    const picture = pictureOf(visit.id);
    await phone.photograph(visit.id, picture);
    await phone.issueReport(visit.id);
    await phone.sync(async (call) => {
      // A second upload by the engine would mend a missed arrival.
      if (!hasChanges(call)) return offline(call);
      const upload = technicianOnSecond.post('/files', fileForm(picture));
      await new Promise((resume) => setTimeout(resume, round * 2));
      return (await Promise.all([working(call), upload]))[0];
    });
    expect((await firm.office.get(`/visits/${visit.id}`)).status).toBe('synced');
  }
});
