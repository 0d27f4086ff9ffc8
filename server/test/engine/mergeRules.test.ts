import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { losingAnswers, openTestDevice } from '../support/device';
import { changesOf, wireDevice } from '../support/job';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();
const TIMES = { startedAt: '2027-01-05T09:00:00.000Z', endedAt: '2027-01-05T10:00:00.000Z' };

async function unitScene() {
  const scene = await sceneOn(server);
  const { firm, job, visitId, phone } = scene;
  const visit = () => firm.office.get(`/visits/${visitId}`);
  const listed = (device = phone) => device.engine.view.get('visit', visitId).values.equipmentIds;
  return {
    ...{ ...scene, visit, listed, planned: job.units[0].id },
    newUnit: async () =>
      (await firm.office.post('/equipment', { siteId: job.site.id, name: 'Chiller' })).id,
    setUnits: (equipmentIds: string[], device = phone) =>
      device.write(job.scope, 'visit', { equipmentIds }, visitId),
    patchUnits: async (equipmentIds: string[], baseRevs?: object) =>
      firm.office.send('PATCH', `/visits/${visitId}`, {
        values: { equipmentIds },
        baseRevs: baseRevs ?? (await visit()).revs,
      }),
  };
}

describe("a visit's units", () => {
  test('additions by the office and an offline technician combine', async () => {
    const { phone, job, planned, newUnit, setUnits, patchUnits, visit, listed, heldValues } =
      await unitScene();
    const found = await phone.write(job.scope, 'equipment', { siteId: job.site.id, name: 'Oven' });
    await setUnits([planned, found]);
    const added = await newUnit();
    await patchUnits([planned, added]);
    await phone.sync();
    expect((await visit()).equipmentIds).toEqual([planned, added, found]);
    expect([listed(), await heldValues()]).toEqual([[planned, added, found], []]);
    expect(phone.engine.unsent().rejected).toEqual([]);
  });

  test("a technician's addition does not bring back a unit that the office took off", async () => {
    const { phone, planned, newUnit, setUnits, patchUnits, visit } = await unitScene();
    const added = await newUnit();
    await setUnits([planned, added]);
    await patchUnits([]);
    await phone.sync();
    expect((await visit()).equipmentIds).toEqual([added]);
  });

  test('whole lists from forms and other clients merge against their base', async () => {
    const { firm, visitId, planned, newUnit, patchUnits, visit } = await unitScene();
    const [a, b, c] = [await newUnit(), await newUnit(), await newUnit()];
    const first = (await visit()).revs;
    const second = (await patchUnits([planned, a], first)).body.revs;
    expect((await patchUnits([b], first)).body.equipmentIds).toEqual([a, b]);

    const client = wireDevice(firm.technician);
    const send = (equipmentIds: string[]) =>
      client.sync(changesOf('visit', visitId, { equipmentIds }, second));
    expect(await send([planned, a, c])).toMatchObject({ conflicts: [], rejected: [] });
    expect((await visit()).equipmentIds).toEqual([a, b, c]);
    expect(await send([planned, a])).toMatchObject({ conflicts: [], rejected: [] });
    expect((await visit()).equipmentIds).toEqual([a, b]);
  });

  test('a technician takes off a unit that they added, sent or not, and no other', async () => {
    const { firm, visitId, phone, planned, newUnit, setUnits, visit } = await unitScene();
    const added = await newUnit();
    await expect(setUnits([])).rejects.toThrow('Only the office');
    for (const between of [async () => {}, () => phone.sync(losingAnswers), () => phone.sync()]) {
      await setUnits([planned, added]);
      await between();
      await setUnits([planned]);
      await phone.sync();
      expect([(await visit()).equipmentIds, phone.engine.unsent().rejected]).toEqual([
        [planned],
        [],
      ]);
    }

    await setUnits([planned, added]);
    await phone.sync();
    const colleague = await openTestDevice(await firm.addMember('technician'), [visitId]);
    await expect(setUnits([planned], colleague)).rejects.toThrow('Only the office');
  });

  test('a restored phone takes off a unit whose addition it does not know was sent', async () => {
    const { phone, planned, newUnit, setUnits, visit } = await unitScene();
    await setUnits([planned, await newUnit()]);
    const backup = phone.disk.copy();
    await phone.sync();
    phone.disk = backup;
    await phone.relaunch();
    await setUnits([planned]);
    await phone.sync();
    expect((await visit()).equipmentIds).toEqual([planned]);
  });

  test('a refused removal holds back neither the added unit nor the times', async () => {
    const { firm, visitId, planned, newUnit, visit } = await unitScene();
    const added = await newUnit();
    const answer = await wireDevice(firm.technician).sync(
      changesOf('visit', visitId, { ...TIMES, equipmentIds: [added, randomUUID()] }),
    );
    expect(answer.applied.map(({ field }) => field)).toEqual(['startedAt', 'endedAt']);
    expect(answer.rejected).toMatchObject([{ field: 'equipmentIds', code: 'forbidden' }]);
    expect(await visit()).toMatchObject({ ...TIMES, equipmentIds: [planned, added] });
  });
});

describe('refusals', () => {
  test('the device refuses what the server would', async () => {
    const { phone, job, visitId, reading, firm } = await sceneOn(server);
    const write = (type: string, values: object, id?: string) =>
      phone.write(job.scope, type, values, id);
    const part = { requestId: job.request.id, name: 'Seal' };
    const { requestId, templateVersionId, startAt, endAt } = job.visit;
    const plan = { requestId, templateVersionId, startAt, endAt, technicianId: firm.office.id };
    await expect(write('site', { name: 'Ours' }, job.site.id)).rejects.toThrow('Your role');
    await expect(write('visit', { cancelReason: 'Shut' }, visitId)).rejects.toThrow('Your role');
    await expect(write('customer', { name: 'New' })).rejects.toThrow('Your role');
    await expect(write('visit', plan)).rejects.toThrow('for someone else');
    await expect(write('part', { ...part, status: 'received' })).rejects.toThrow('Only the office');
    await expect(phone.type(reading, 'warm')).rejects.toThrow('must be a number');
    expect(phone.engine.unsent().changes).toEqual([]);
  });

  test("a refused change leaves its record's other changes to land", async () => {
    const { firm, job, reading } = await sceneOn(server);
    const unitId = randomUUID();
    const unit = { siteId: job.site.id, name: 'Oven', installedAt: 'spring', retired: true };
    const { rejected } = await wireDevice(firm.technician).sync([
      ...changesOf('entry', reading, { value: 'warm', note: 'Probe is loose' }),
      ...changesOf('equipment', unitId, unit),
    ]);
    expect(rejected.map(({ field, code }) => [field, code])).toEqual([
      ['value', 'invalid'],
      ['installedAt', 'invalid'],
      ['retired', 'forbidden'],
    ]);
    const entry = await firm.office.get(`/entries/${reading}`);
    expect(entry).toMatchObject({ value: null, note: 'Probe is loose' });
    const stored = await firm.office.get(`/equipment/${unitId}`);
    expect(stored).toMatchObject({ name: 'Oven', installedAt: null, retired: false });
  });

  test("a start after a colleague's end is refused alone", async () => {
    const { phone, laptop, job, visitId, planned, newUnit, visit } = await unitScene();
    const equipmentIds = [planned, await newUnit()];
    await phone.write(job.scope, 'visit', { startedAt: TIMES.endedAt, equipmentIds }, visitId);
    await laptop.write(job.scope, 'visit', { endedAt: TIMES.startedAt }, visitId);
    await laptop.sync();
    await phone.sync();
    expect(await visit()).toMatchObject({ startedAt: null, equipmentIds });
    expect(phone.engine.unsent().rejected).toMatchObject([{ field: 'startedAt' }]);

    await phone.write(job.scope, 'visit', { endedAt: TIMES.endedAt }, visitId);
    await phone.engine.retryRecord('visit', visitId);
    await phone.sync();
    expect(await visit()).toMatchObject({ startedAt: TIMES.endedAt, endedAt: TIMES.endedAt });
  });

  test("a choice is checked against the server's side of the record's other conflicts", async () => {
    const { phone, laptop, job, visitId, visit } = await unitScene();
    const later = { startedAt: '2027-01-05T14:00:00.000Z', endedAt: '2027-01-05T15:00:00.000Z' };
    await phone.write(job.scope, 'visit', later, visitId);
    await laptop.write(job.scope, 'visit', TIMES, visitId);
    await laptop.sync();
    await phone.sync();
    function keepMine(field: keyof typeof later) {
      const conflict = phone.engine.view.conflicts().find((each) => each.field === field);
      return phone.engine.resolve(conflict, later[field], phone.engine.view.get('visit', visitId));
    }
    await expect(keepMine('startedAt')).rejects.toThrow(
      'Work cannot end before it started. Choose a value for “Work ended” first.',
    );

    await keepMine('endedAt');
    await keepMine('startedAt');
    await phone.sync();
    expect(await visit()).toMatchObject(later);
    expect([phone.engine.unsent().rejected, phone.engine.view.conflicts()]).toEqual([[], []]);
  });

  test('trying again is not offered for what the role no longer allows', async () => {
    const { firm, laptop, job } = await sceneOn(server);
    const scope = `site:${job.site.id}`;
    await laptop.write(scope, 'site', { name: 'Quay', notes: 'Ring twice' }, job.site.id);
    await firm.owner.send('PATCH', `/members/${firm.office.id}`, { role: 'technician' });
    await laptop.sync();
    expect(laptop.engine.unsent().rejected).toMatchObject([{ field: 'name', code: 'forbidden' }]);
    expect(laptop.engine.canRetryRecord('site', job.site.id)).toBe(false);
    expect((await firm.owner.get(`/sites/${job.site.id}`)).notes).toBe('Ring twice');

    await firm.owner.send('PATCH', `/members/${firm.office.id}`, { role: 'office' });
    await laptop.sync();
    expect(laptop.engine.canRetryRecord('site', job.site.id)).toBe(true);
  });
});

describe('a photo that is removed and captioned', () => {
  async function photoScene() {
    const scene = await sceneOn(server);
    const { firm, job, visitId, phone, laptop } = scene;
    const fileKey = await phone.photograph(visitId);
    await phone.sync();
    await laptop.sync();
    const [{ id }] = phone.engine.view.all('photo');
    return {
      ...{ ...scene, fileKey, photo: () => firm.office.get(`/photos/${id}`) },
      edit: (device, values: object) => device.write(job.scope, 'photo', values, id),
    };
  }

  test('a removal does not replace a caption that it has not seen', async () => {
    const { phone, laptop, fileKey, edit, photo } = await photoScene();
    await edit(phone, { fileKey: null });
    await edit(laptop, { caption: 'Burnt contact' });
    await laptop.sync();
    await phone.sync();
    expect(await photo()).toMatchObject({ fileKey, caption: 'Burnt contact' });
    expect(phone.engine.view.conflicts()).toMatchObject([
      { localValue: null, serverValue: fileKey, serverBy: laptop.member.id },
    ]);
  });

  test('a caption on a removed photo holds the photo for review', async () => {
    const { phone, laptop, fileKey, edit, photo, heldValues } = await photoScene();
    await edit(phone, { fileKey: null });
    await edit(laptop, { caption: 'Burnt contact' });
    await phone.sync();
    await laptop.sync();
    expect([(await photo()).fileKey, await heldValues()]).toEqual([null, [fileKey]]);
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], fileKey);
    await laptop.sync();
    expect(await photo()).toMatchObject({ fileKey, caption: 'Burnt contact' });
    expect(await heldValues()).toEqual([]);
  });

  test("one's own caption does not stand in the way of removing it", async () => {
    const { laptop, edit, photo, heldValues } = await photoScene();
    await edit(laptop, { caption: 'Blurred' });
    await laptop.sync(losingAnswers);
    await edit(laptop, { fileKey: null });
    await laptop.sync();
    expect([(await photo()).fileKey, await heldValues()]).toEqual([null, []]);
  });
});

describe('reviews', () => {
  test.each([
    ['the value in force', '1', '2'],
    ['the held value', '2', '1'],
  ])('a later choice does not override %s', async (_, first, second) => {
    const { firm, phone, laptop, reading, disagree, stored, heldValues } = await sceneOn(server);
    await disagree();
    await phone.engine.resolve(phone.engine.view.conflicts()[0], second);
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], first);
    await laptop.sync();
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual([first, [second]]);

    const { items } = await firm.office.get(`/history?recordType=entry&recordId=${reading}`);
    expect(items.filter(({ isChoice }) => isChoice)).toMatchObject([
      { memberId: firm.technician.id, newValue: second, outcome: 'held' },
      { memberId: firm.office.id, newValue: first, outcome: 'applied' },
    ]);
  });

  test('settling one conflict leaves the others of its sync to be reviewed', async () => {
    const { phone, laptop, check, disagree } = await sceneOn(server);
    await phone.type(check, 'pass');
    await laptop.type(check, 'fail');
    await disagree();
    const [first, second] = phone.engine.view.conflicts();
    await phone.engine.resolve(first, first.serverValue);
    expect(phone.engine.view.conflictsToReview()).toEqual([second]);
  });

  test("a colleague's conflict is shown, but is not a technician's to review", async () => {
    const { phone, laptop, reading } = await sceneOn(server);
    await laptop.type(reading, '2');
    await phone.type(reading, '1');
    for (const device of [phone, laptop, phone]) await device.sync();
    const { view } = phone.engine;
    expect([view.conflicts().length, view.conflictsToReview()]).toEqual([1, []]);
    await expect(phone.engine.resolve(view.conflicts()[0], '1')).rejects.toThrow('its author');
  });

  test('a combined text that was left for later ends with its conflict', async () => {
    const { phone, laptop, disagree } = await sceneOn(server);
    await disagree();
    const [{ id }] = phone.engine.view.conflicts();
    await phone.engine.saveDraft('combined-text', id, { text: 'Both', from: ['2', '1'] });
    await phone.sync();
    expect(phone.engine.drafts()).toHaveLength(1);
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], '1');
    await laptop.sync();
    await phone.sync();
    await phone.relaunch();
    expect(phone.engine.drafts()).toEqual([]);
  });
});

test("a used part's name and its quantity, changed by two people, combine", async () => {
  const { job, visitId, phone, laptop, list, heldValues } = await sceneOn(server);
  const id = await phone.write(job.scope, 'usedPart', { visitId, name: 'Seal', qty: '1' });
  await phone.sync();
  await laptop.sync();
  await phone.write(job.scope, 'usedPart', { name: 'Door seal' }, id);
  await laptop.write(job.scope, 'usedPart', { qty: '2' }, id);
  await laptop.sync();
  await phone.sync();
  expect(await heldValues()).toEqual([]);
  expect(await list('/used-parts')).toMatchObject([{ name: 'Door seal', qty: '2' }]);
});
