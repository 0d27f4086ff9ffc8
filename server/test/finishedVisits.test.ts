import { scheduleOf } from '@emw/core/sync/device/schedule';
import { expect, test } from 'vitest';
import { openTestDevice } from './support/device';
import { change, issueReport } from './support/exports';
import { planJob } from './support/job';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();

const HOUR = 3_600_000;
const START = Date.now();
const at = (fromNow) => new Date(START + fromNow).toISOString();
const slotAt = (fromNow) => ({ startAt: at(fromNow), endAt: at(fromNow + HOUR) });
const WORKED = { startedAt: at(-HOUR), endedAt: at(0) };
const PERIOD = `from=${at(-2 * DAY).slice(0, 10)}&to=${at(2 * DAY).slice(0, 10)}`;

/** A visit that Tess has downloaded, and what each person then sees of it. */
async function scene() {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const job = await planJob(firm);
  const { id } = job.visit;
  const path = `/visits/${id}`;
  const device = await openTestDevice(technician, [id]);
  const itemsOf = async (listPath, member = office) => (await member.get(listPath)).items;
  return {
    ...{ ...firm, ...job, path, device, itemsOf },
    replan: (values) => change(office, path, values),
    async doWork(on = device, performerId = on.member.id) {
      await on.type(job.entryId(job.items.check), 'pass');
      await on.write(job.scope, 'visit', WORKED, id);
      await on.issueReport(id, undefined, { workedBy: [performerId] });
      expect(await on.sync()).toBeNull();
    },
    told: async (member) => (await itemsOf('/notifications', member)).map(({ message }) => message),
    async dayOf(member) {
      const phone = await openTestDevice(member);
      await phone.sync();
      return scheduleOf(phone.engine, member.id);
    },
    board: (fromNow) => itemsOf(`/planner?from=${at(fromNow - DAY).slice(0, 10)}&days=3`),
    lines: () => itemsOf(`/invoicing/work?${PERIOD}`),
    completed: async () => (await office.get(`/indicators?${PERIOD}`)).visitsCompleted,
    named: async () => (await itemsOf(`/reports?visitId=${id}`)).map((v) => v.content.technician),
  };
}

test('a visit that was done and cancelled reaches invoicing flagged, and can be reinstated', async () => {
  const { office, technician, request, replan, doWork, told, itemsOf, lines, ...rest } =
    await scene();
  await replan({ cancelReason: 'Shop shut' });
  await doWork();

  expect(await told(office)).toEqual([
    'Tess Turner sent work for "Freezer runs warm" after the visit was cancelled.',
  ]);
  expect(await itemsOf('/queue?unplanned=true')).toEqual([]);
  expect((await office.get(`/requests/${request.id}`)).status).toBe('ready_to_close');
  expect(await lines()).toMatchObject([
    { hours: '1.00', flags: [{ message: 'The visit was cancelled, but its work was done.' }] },
  ]);
  expect(await rest.completed()).toBe(0);

  expect((await replan({ cancelReason: null })).status).toBe('synced');
  expect(await lines()).toMatchObject([{ name: 'Tess Turner', flags: [] }]);
  expect(await rest.completed()).toBe(1);
  expect((await told(technician))[0]).toMatch(/is no longer cancelled\. Your work on it counts\.$/);
  expect(await told(technician)).not.toContainEqual(expect.stringContaining('Shop shut'));
});

test('cancelling from a screen that has not seen the report puts the visit in the queue', async () => {
  const { office, owner, visit, path, doWork, told, itemsOf } = await scene();
  await doWork();
  await office.patch(path, { values: { cancelReason: 'Shop shut' }, baseRevs: visit.revs });
  expect(await itemsOf('/queue/visits')).toMatchObject([{ id: visit.id }]);
  expect(await told(owner)).toEqual([
    'Oscar Field cancelled "Freezer runs warm" after its work was done.',
  ]);
});

test('a visit that was done and moved is late work, and frees its slot', async () => {
  const { office, technician, site, visit, replan, doWork, told, itemsOf, board, dayOf } =
    await scene();
  const later = slotAt(20 * DAY);
  const asked = new URLSearchParams({ ...later, technicianId: technician.id, siteId: site.id });
  await replan(later);
  expect(await itemsOf(`/planner/clashes?${asked}`)).toHaveLength(1);
  await doWork();

  expect(await told(office)).toEqual([expect.stringMatching(/after the visit was moved\.$/)]);
  expect(await itemsOf('/queue/visits')).toMatchObject([{ id: visit.id }]);
  expect(await itemsOf(`/planner/clashes?${asked}`)).toEqual([]);
  expect(await board(20 * DAY)).toEqual([]);
  const asWorked = [{ id: visit.id, ...slotAt(-HOUR), status: 'synced' }];
  expect(await board(0)).toMatchObject(asWorked);
  expect(await dayOf(technician)).toMatchObject(asWorked);
});

test('work at the time to which a visit was moved is not late', async () => {
  const { office, replan, doWork, told } = await scene();
  await replan(slotAt(-3 * DAY));
  await replan(slotAt(-HOUR / 2));
  await doWork();
  expect(await told(office)).toEqual([]);
});

test('a finished visit clashes with nothing, even if its times were never recorded', async () => {
  const { technician, visit, planVisit, board } = await scene();
  await planVisit();
  await issueReport(technician, visit.id);
  expect((await board(0)).map(({ clashes }) => clashes)).toEqual([[], []]);
});

test('work that ends as it starts is still on the board', async () => {
  const { technician, visit, replan, board } = await scene();
  await replan({ startedAt: at(0), endedAt: at(0) });
  await issueReport(technician, visit.id);
  expect(await board(0)).toMatchObject([{ id: visit.id }]);
});

test.each([
  ['had not heard', false],
  ['had heard', true],
])('a technician who %s of a reassignment is credited with the work', async (_, hears) => {
  const { office, owner, technician, visit, device, replan, doWork, told, dayOf, ...rest } =
    await scene();
  await replan({ technicianId: owner.id });
  if (hears) await device.sync();
  await doWork();

  expect(await rest.lines()).toMatchObject([{ name: 'Tess Turner' }]);
  expect(await rest.board(0)).toMatchObject([{ technicianId: technician.id }]);
  expect(await dayOf(technician)).toMatchObject([{ id: visit.id }]);
  expect(await dayOf(owner)).toEqual([]);
  expect(await told(owner)).toContain(
    'Tess Turner has done "Freezer runs warm", so it is off your schedule.',
  );

  const desk = await openTestDevice(office, [visit.id]);
  await desk.issueReport(visit.id, 'Wrong address');
  await desk.sync();
  expect(await rest.named()).toEqual(['Tess Turner', 'Tess Turner']);
  expect((await office.get(rest.path)).labels.performedBy).toBe('Tess Turner');
});

test.each([
  ['technician', 'Tess Turner'],
  ['owner', 'Olive Owens'],
])('the office credits the %s whom it names, whoever has the visit by then', async (who, name) => {
  const given = await scene();
  const { owner, office, visit, replan, doWork, lines, named } = given;
  const desk = await openTestDevice(owner, [visit.id]);
  await replan({ technicianId: office.id });
  await doWork(desk, given[who].id);
  expect(await named()).toEqual([name]);
  expect(await lines()).toMatchObject([{ name }]);
});

test('a finished visit cannot be reassigned or moved, cancelled or not', async () => {
  const { office, owner, visit, path, doWork, replan } = await scene();
  await doWork();
  for (const cancelReason of [null, 'Entered twice']) {
    await replan({ cancelReason });
    for (const values of [{ technicianId: owner.id }, slotAt(DAY), { endAt: at(DAY) }]) {
      expect(await office.send('PATCH', path, { values, baseRevs: visit.revs })).toMatchObject({
        status: 400,
        body: { message: 'This visit is finished, so it cannot be moved or reassigned.' },
      });
    }
  }
});
