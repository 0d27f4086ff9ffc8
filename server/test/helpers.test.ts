import { scheduleOf } from '@emw/core/sync/device/schedule';
import { expect, test } from 'vitest';
import { expectWhole } from './support/copies';
import { openTestDevice } from './support/device';
import { change, issueReport } from './support/exports';
import { planJob } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

async function scene() {
  const firm = await server.createFirm();
  const helper = await firm.addMember('technician', 'Hal Hughes');
  const job = await planJob(firm, { unitCount: 2 });
  const path = `/visits/${job.visit.id}`;
  const second = await openTestDevice(helper);
  await change(firm.office, path, { helperIds: [helper.id] });
  await second.engine.download([job.visit.id]);
  async function dayOf(device = second) {
    await device.sync();
    await expectWhole(device);
    return scheduleOf(device.engine, device.member.id).map(({ id }) => id);
  }
  const newsOf = async (member) =>
    (await member.get('/notifications')).items.map(({ message }) => message);
  const first = await openTestDevice(firm.technician, [job.visit.id]);
  return { ...firm, ...job, helper, path, first, second, dayOf, newsOf };
}

test('a helper has the visit in My day, and hears what happens to it', async () => {
  const { office, technician, helper, visit, path, dayOf, newsOf } = await scene();
  expect(await dayOf()).toEqual([visit.id]);
  await change(office, path, { endAt: new Date(Date.now() + 9e6).toISOString() });
  await change(office, path, { instructions: 'Key at the kiosk' });
  await change(office, path, { helperIds: [] });
  expect(await dayOf()).toEqual([]);
  expect((await newsOf(helper)).sort()).toEqual([
    expect.stringContaining('has new instructions'),
    expect.stringContaining('was moved to'),
    expect.stringContaining('You are no longer needed for "Freezer runs warm"'),
    expect.stringContaining('You are to help Tess Turner with "Freezer runs warm"'),
  ]);
  expect(await newsOf(technician)).toHaveLength(3);
});

test('only the office plans helpers and leaves instructions', async () => {
  const { office, technician, helper, owner, request, version, visit, path } = await scene();
  const { revs: baseRevs } = await office.get(path);
  for (const values of [{ helperIds: [] }, { instructions: 'Skip it' }]) {
    expect((await technician.send('PATCH', path, { values, baseRevs })).status).toBe(403);
  }
  const own = { requestId: request.id, technicianId: technician.id, templateVersionId: version.id };
  const plan = { ...own, startAt: visit.startAt, endAt: visit.endAt, helperIds: [helper.id] };
  expect((await technician.send('POST', '/visits', plan)).status).toBe(403);
  await owner.delete(`/members/${helper.id}`);
  expect((await office.send('POST', '/visits', plan)).body.fields).toEqual({
    helperIds: 'This person is no longer on the team.',
  });
});

test("two phones fill in one form, and a helper's report leaves it the visit of both", async () => {
  const made = await scene();
  const { office, technician, helper, visit, path, units, items, entryId, first, second } = made;
  await first.type(entryId(items.reading, units[0].id), '-18');
  await second.type(entryId(items.reading, units[1].id), '-20');
  await first.sync();
  await second.sync();
  await issueReport(helper, visit.id);
  expect(await office.get(path)).toMatchObject({ performedBy: technician.id, lateWorkAt: null });
  expect([await made.dayOf(first), await made.dayOf(second)]).toEqual([[visit.id], [visit.id]]);
  expect(units.map(({ id }) => first.shown(entryId(items.reading, id)))).toEqual(['-18', '-20']);
  await expect(change(office, path, { helperIds: [] })).rejects.toThrow('This visit is finished');
});

test('who did the work is said at completion, whoever is planned by then', async () => {
  const { office, owner, technician, helper, visit, path, first, second, dayOf, newsOf } =
    await scene();
  await second.issueReport(visit.id, undefined, { workedBy: [helper.id, owner.id] });
  await change(office, path, { helperIds: [] });
  expect([await dayOf(second), await dayOf(first)]).toEqual([[visit.id], []]);
  expect(await office.get(path)).toMatchObject({ performedBy: helper.id });
  expect(await newsOf(technician)).toContainEqual(expect.stringContaining('Hal Hughes has done'));
  expect(await newsOf(office)).toEqual([expect.stringContaining('after the visit was reassigned')]);

  await change(office, path, { workedBy: [technician.id] });
  expect(await office.get(path)).toMatchObject({ performedBy: technician.id });
  expect([await dayOf(second), await dayOf(first)]).toEqual([[], [visit.id]]);
});
