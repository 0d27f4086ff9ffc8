import { downloadedVisitOf, earlierReadingsOf } from '@emw/core/sync/device/visits';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { trimBookkeeping } from '../../src/base/sync/bookkeeping';
import { expectWhole, narrow, storedCopiesOf } from '../support/copies';
import {
  hasChanges,
  losingAnswers,
  offline,
  openTestDevice,
  type Network,
} from '../support/device';
import { change } from '../support/exports';
import { changesOf, planJob, wireDevice } from '../support/job';
import { DAY, serverForFile } from '../support/server';
import { sceneOn } from './scene';

// `npm run mutations` disables each of these rules, and finds its test by name.
const server = await serverForFile();

async function addNotes({ laptop, visitId }, count: number) {
  const ids = [];
  for (const n of range(count)) ids.push(await laptop.note(visitId, `Note ${n}`));
  await laptop.sync();
  return ids.sort();
}

describe('patches', () => {
  test('one answer brings back and stores one record', async () => {
    const scene = await sceneOn(server);
    const { phone, reading } = scene;
    await addNotes(scene, 5);
    await phone.sync();
    await phone.type(reading, '5');
    const before = new Map(phone.disk.values);
    const patches = [];
    await phone.sync(async (call) => {
      const answer: any = await call.deliver();
      patches.push(...answer.body.patches);
      return answer;
    });
    expect(patches).toMatchObject([{ sections: [{ records: [{ recordId: reading }] }] }]);
    const written = [...phone.disk.values].filter(([key, json]) => before.get(key) !== json);
    expect(written.map(([key]) => key.split('/')[0]).sort()).toEqual([
      'batch',
      'meta',
      'scope',
      'section',
      'tag',
    ]);
  });

  test('a record that leaves a scope leaves its copy', async () => {
    const { firm, job, phone } = await sceneOn(server);
    const other = await firm.office.post('/sites', { customerId: job.customer.id, name: 'New' });
    await change(firm.office, `/equipment/${job.units[0].id}`, { siteId: other.id });
    await phone.sync();
    await expectWhole(phone);
  });

  test('a tag from before a restore never looks current', async () => {
    const { firm, job, phone, backUp } = await sceneOn(server);
    const backup = await backUp();
    await change(firm.office, `/equipment/${job.units[0].id}`, { name: 'Lost' });
    await phone.sync();
    await backup.restore();
    await change(firm.office, `/sites/${job.site.id}`, { notes: 'Side door' });
    await phone.sync();
    await expectWhole(phone);
  });

  test('a whole copy removes what a restore has lost', async () => {
    const { firm, job, phone, backUp } = await sceneOn(server);
    const backup = await backUp();
    await firm.office.post('/equipment', { siteId: job.site.id, name: 'Lost' });
    await phone.sync();
    await backup.restore();
    await phone.sync(narrow(1));
    await expectWhole(phone);
  });

  test('a patch for a copy discarded meanwhile is dropped', async () => {
    const { job, phone, visitId, officeTypes } = await sceneOn(server);
    await officeTypes('1');
    await phone.sync((call) => call.deliver().finally(() => phone.engine.discardScope(job.scope)));
    await phone.engine.download([visitId]);
    await expectWhole(phone);
  });

  test('the passing of days moves the schedule', async ({ onTestFinished }) => {
    onTestFinished(server.clock.reset);
    const { job, phone } = await sceneOn(server);
    const at = (days: number) => new Date(Date.now() + days * DAY).toISOString();
    await job.planVisit({ startAt: at(16), endAt: at(16.1) });
    await phone.sync();
    expect(phone.engine.view.all('scheduleItem')).toHaveLength(1);
    server.clock.advance(3 * DAY);
    await phone.sync();
    expect(phone.engine.view.all('scheduleItem')).toHaveLength(2);
  });

  test('a full schedule lets in the next visit when one leaves', async () => {
    const { firm, job, phone } = await sceneOn(server);
    const { requestId, templateVersionId, technicianId } = job.visit;
    const at = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
    const ids = range(500).map(() => crypto.randomUUID());
    const plan = { requestId, templateVersionId, technicianId, endAt: at(999) };
    await wireDevice(firm.office).sync(
      ids.flatMap((id, n) => changesOf('visit', id, { ...plan, startAt: at(n + 1) })),
    );
    await phone.sync();
    await expectWhole(phone);
    await change(firm.office, `/visits/${ids[0]}`, { technicianId: firm.office.id });
    await phone.sync();
    await expectWhole(phone);
  });
});

describe('parts', () => {
  test('parts are kept through cuts and restarts, and a visit opens only once it is whole', async () => {
    const scene = await sceneOn(server);
    await addNotes(scene, 8);
    const tablet = await openTestDevice(scene.firm.technician);
    tablet.network = narrow(1, 1);
    await tablet.engine.download([scene.visitId]);
    let cuts = 0;
    while (cuts++ < 30 && !downloadedVisitOf(tablet.engine.view, scene.visitId)) {
      await tablet.relaunch();
      await tablet.sync(narrow(1, 1));
    }
    expect(tablet.engine.view.all('finding')).toHaveLength(8);
    await expectWhole(tablet);
  });

  test('what changes behind the parts already sent still arrives', async () => {
    const scene = await sceneOn(server);
    const { phone, laptop, job } = scene;
    const [first] = await addNotes(scene, 8);
    await phone.sync(narrow(1, 5));
    await laptop.write(job.scope, 'finding', { text: 'Changed' }, first);
    await laptop.sync();
    await phone.sync();
    await expectWhole(phone);
  });

  test('a part read after the backup does not outlive a restore', async () => {
    const scene = await sceneOn(server);
    const { phone, laptop, job } = scene;
    const ids = await addNotes(scene, 8);
    await phone.sync(narrow(1, 5));
    const backup = await scene.backUp();
    for (const id of ids) await laptop.write(job.scope, 'finding', { text: 'Lost' }, id);
    await laptop.sync();
    await phone.sync(narrow(1, 2));
    await backup.restore();
    await phone.sync();
    await expectWhole(phone);
  });

  test('a visit never lists a unit that has not come', async () => {
    const { firm, job, phone, visitId } = await sceneOn(server);
    const added = [];
    for (const n of range(5)) {
      added.push((await firm.office.post('/equipment', { siteId: job.site.id, name: `${n}` })).id);
    }
    await change(firm.office, `/visits/${visitId}`, { equipmentIds: added });
    const units = () => downloadedVisitOf(phone.engine.view, visitId)?.units ?? [];
    while (await phone.sync(narrow(1, 1))) {
      expect(units().filter(({ equipment }) => !equipment)).toEqual([]);
    }
    expect(units()).toHaveLength(5);
  });

  test("a visit is ready once its own units have come, and the site's rest follows", async () => {
    const firm = await server.createFirm();
    const job = await planJob(firm, { unitCount: 30 });
    const units = job.units.toSorted((left, right) => right.id.localeCompare(left.id)).slice(0, 2);
    const phone = await openTestDevice(firm.technician, [job.visit.id]);
    for (const { id } of job.units) await phone.type(job.entryId(job.items.reading, id), '4');
    await phone.issueReport(job.visit.id);
    await phone.sync();

    const tablet = await openTestDevice(firm.technician);
    for (const unit of units) {
      const { visit } = await job.planVisit({ equipmentIds: [unit.id] });
      const { view } = tablet.engine;
      const line = narrow(1_500);
      tablet.network = (call) => (downloadedVisitOf(view, visit.id) ? offline(call) : line(call));
      await tablet.engine.download([visit.id]);
      await tablet.sync(offline);
      expect(downloadedVisitOf(view, visit.id)?.units).toMatchObject([{ name: unit.name }]);
      expect(earlierReadingsOf(view, visit.id, unit.id, job.items.reading)).toHaveLength(1);
      expect(view.all('equipment').length).toBeLessThan(10);
    }
    await tablet.sync(narrow(1_500));
    await expectWhole(tablet);
  });
});

describe('a cut download', () => {
  /** Two visits at one site, for other units. The tablet holds the first. */
  async function secondVisit() {
    const firm = await server.createFirm();
    const job = await planJob(firm, { unitCount: 12 });
    const ids = job.units.map(({ id }) => id);
    const plan = async (equipmentIds) => (await job.planVisit({ equipmentIds })).visit.id as string;
    const [first, second] = [await plan(ids.slice(0, 1)), await plan(ids.slice(1, 9))];
    const tablet = await openTestDevice(firm.technician);
    const { view } = tablet.engine;
    const line = narrow(1);
    tablet.network = (call) => (downloadedVisitOf(view, first) ? offline(call) : line(call));
    await tablet.engine.download([first]);
    await tablet.sync(offline);
    return { tablet, first, second, isReady: () => downloadedVisitOf(view, second) !== null };
  }

  test('a download that is tried again goes on where it was cut', async () => {
    const { tablet, second, isReady } = await secondVisit();
    for (let tries = 0; tries < 15 && !isReady(); tries++) {
      tablet.network = narrow(1, 2);
      await tablet.engine.download([second]);
    }
    expect(isReady()).toBe(true);
  });

  test('a visit that is still arriving does not wait for the photos', async () => {
    const { tablet, first, second, isReady } = await secondVisit();
    tablet.network = narrow(1, 1);
    await tablet.engine.download([second]);
    for (const _ of range(6)) await tablet.photograph(first);
    const line = narrow(3_000);
    const readyAtUpload: boolean[] = [];
    await tablet.sync((call) => {
      if (call.kind === 'upload') readyAtUpload.push(isReady());
      return line(call);
    });
    expect([readyAtUpload.at(0), readyAtUpload.at(-1)]).toEqual([false, true]);
  });
});

describe('acknowledgements', () => {
  test('an acknowledgement does not wait behind a large copy', async () => {
    const { phone, laptop, visitId, reading } = await sceneOn(server);
    await laptop.note(visitId, 'x'.repeat(20_000));
    await laptop.sync();
    await phone.type(reading, '5');
    await phone.sync(async (call) => {
      const answer = await call.deliver();
      return JSON.stringify(answer.body).length > 20_000 ? offline(call) : answer;
    });
    expect(phone.engine.status().waitingChanges).toBe(0);
  });

  test('an acknowledged change stays on screen until its copy shows it', async () => {
    const { phone, reading, officeTypes } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync(narrow(1, 1));
    await phone.relaunch();
    expect([phone.shown(reading), phone.engine.status().waitingChanges]).toEqual(['5', 0]);
    await officeTypes('7');
    await phone.sync();
    expect(phone.shown(reading)).toBe('7');
  });

  test('a batch too long for the link is halved until it passes', async () => {
    const { phone, visitId, findings } = await sceneOn(server);
    for (const n of range(8)) await phone.note(visitId, `${n}`.repeat(5_000));
    const cutting: Network = (call) =>
      hasChanges(call) && JSON.stringify(call.body).length > 8_000 ? offline(call) : call.deliver();
    for (let tries = 0; tries < 5; tries++) await phone.sync(cutting);
    expect([(await findings()).length, phone.engine.status().rejectedChanges]).toEqual([8, 0]);
  });

  test('after a silence the device asks for smaller parts', async () => {
    const scene = await sceneOn(server);
    const { phone } = scene;
    await addNotes(scene, 60);
    const cutting: Network = async (call) => {
      const answer = await call.deliver();
      return JSON.stringify(answer.body).length > 6_000 ? offline(call) : answer;
    };
    for (let tries = 0; tries < 30 && (await phone.sync(cutting)); tries++);
    expect(phone.engine.view.all('finding').length).toBe(60);
  });
});

describe('trimmed bookkeeping', () => {
  const trim = () => trimBookkeeping(server.db, new Date(Date.now() + 15 * DAY));

  test('a copy older than the kept stamps comes whole', async () => {
    const scene = await sceneOn(server);
    const { phone, laptop } = scene;
    await addNotes(scene, 1);
    await phone.sync(narrow(1, 1));
    await addNotes(scene, 3);
    await phone.sync(narrow(1, 2));
    await trim();
    await phone.sync();
    await expectWhole(phone);

    const tags = storedCopiesOf(laptop.disk).map(({ tag }) => tag);
    await laptop.sync();
    expect(storedCopiesOf(laptop.disk).map(({ tag }) => tag)).toEqual(tags);
  });

  test('a phone restored from before a trimmed batch is not taken for a restored server', async () => {
    const { phone, reading, stored, heldValues } = await sceneOn(server);
    const send = (value: string) => phone.type(reading, value).then(() => phone.sync());
    await send('1');
    const old = phone.disk.copy();
    await send('2');
    await send('3');
    await trim();
    phone.disk = old;
    await phone.relaunch();
    expect(await phone.sync()).toBeNull();
    expect([await stored(), phone.shown(reading), await heldValues()]).toEqual(['3', '3', []]);
  });

  test("a late duplicate changes nothing, and a device's last batch keeps its outcome", async () => {
    const { phone, reading, officeTypes, stored, heldValues } = await sceneOn(server);
    await phone.type(reading, '1');
    await phone.sync();
    await phone.type(reading, '2');
    await phone.sync(losingAnswers);
    await officeTypes('3');
    await trim();
    expect((await phone.calls.find(hasChanges)!.deliver()).status).toBe(409);
    expect(await phone.sync()).toBeNull();
    expect([await stored(), phone.shown(reading), await heldValues()]).toEqual(['3', '3', []]);
  });
});
