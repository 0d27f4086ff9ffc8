import { expect, test } from 'vitest';
import { planJob } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

const at = (time, day = '2027-03-01') => `${day}T${time}:00.000Z`;
const slot = (from, to, day?) => ({ startAt: at(from, day), endAt: at(to, day) });

async function scene(settings = {}) {
  const firm = await server.createFirm(settings);
  const job = await planJob(firm);
  const plan = async (fields) => (await job.planVisit(fields)).visit;
  const planner = async (from, days = 1) =>
    (await firm.office.get(`/planner?from=${from}&days=${days}`)).items;
  const edit = (path, record, values) =>
    firm.office.patch(`${path}/${record.id}`, { values, baseRevs: record.revs });
  return { ...firm, job, plan, planner, edit };
}

test('overlapping visits of one technician conflict; touching, cancelled and others’ do not', async () => {
  const { owner, plan, planner, edit } = await scene();
  await plan(slot('09:00', '11:00'));
  const second = await plan(slot('10:00', '11:00'));
  await plan(slot('11:00', '12:00'));
  await plan({ ...slot('10:30', '11:30'), technicianId: owner.id });
  const overlap = (times) => [{ kind: 'overlap', title: 'Freezer runs warm', ...times }];
  const clashes = async () => (await planner('2027-03-01')).map((visit) => visit.clashes);

  expect(await clashes()).toEqual([
    overlap(slot('10:00', '11:00')),
    overlap(slot('09:00', '11:00')),
    [],
    [],
  ]);
  await edit('/visits', second, { cancelReason: 'Booked twice' });
  expect(await clashes()).toEqual([[], [], []]);
});

test('a night visit is on both days, with an overlap that lies on the other day', async () => {
  const { plan, planner } = await scene();
  await plan({ startAt: at('22:00'), endAt: at('02:00', '2027-03-02') });
  await plan(slot('01:00', '03:00', '2027-03-02'));
  expect(await planner('2027-03-01')).toMatchObject([{ clashes: [{ kind: 'overlap' }] }]);
  expect(await planner('2027-03-02')).toHaveLength(2);
});

test('conflicts are foreseen for a form, and a visit never conflicts with itself', async () => {
  const { technician, job, plan, edit } = await scene();
  await edit('/sites', job.site, {
    openingHours: [{ weekday: 1, opens: '08:00', closes: '12:00' }],
  });
  const { id } = await plan(slot('09:00', '11:00'));
  const foresee = async (fields) => {
    const query = new URLSearchParams({
      technicianId: technician.id,
      siteId: job.site.id,
      ...fields,
    });
    return (await technician.get(`/planner/clashes?${query}`)).items;
  };
  expect(await foresee({ id, ...slot('10:00', '12:00') })).toEqual([]);
  expect(await foresee(slot('10:00', '12:30'))).toMatchObject([
    { kind: 'overlap' },
    { kind: 'outside_hours', open: [slot('08:00', '12:00')] },
  ]);
});

test('field case 20: in New York, visits at 00:01, 19:59 and 20:00 are all on that planner day', async () => {
  const { plan, planner } = await scene({ timeZone: 'America/New_York' });
  for (const time of ['00:01', '19:59', '20:00']) {
    await plan({ startAt: `2027-06-10T${time}:00-04:00`, endAt: `2027-06-10T${time}:30-04:00` });
  }
  expect(await planner('2027-06-09')).toHaveLength(0);
  expect(await planner('2027-06-10')).toHaveLength(3);
  expect(await planner('2027-06-11')).toHaveLength(0);
});

test('grouped jobs follow one another in the order given, and are planned once or not at all', async () => {
  const { office, technician, job, planner } = await scene();
  const open = (title) => office.post('/requests', { siteId: job.site.id, title });
  const [door, light] = [await open('Door'), await open('Light')];
  const group = (requestIds) =>
    office.send('POST', `/sites/${job.site.id}/grouped-visits`, {
      ...{ requestIds, technicianId: technician.id, templateVersionId: job.version.id },
      ...{ startAt: at('09:00'), minutesEach: 45 },
    });

  expect((await group([door.id, job.request.id])).body.fields).toHaveProperty('requestIds');
  expect((await group([light.id, door.id])).status).toBe(200);
  expect((await group([light.id, door.id])).status).toBe(400);
  expect(await planner('2027-03-01')).toMatchObject([
    { title: 'Light', ...slot('09:00', '09:45'), clashes: [] },
    { title: 'Door', ...slot('09:45', '10:30'), clashes: [] },
  ]);
});

test('the planner is the office’s own, and names a bad date or too many days', async () => {
  const { office, technician, job, plan } = await scene();
  await plan(slot('09:00', '10:00'));
  const stranger = (await server.createFirm()).office;
  expect((await stranger.get('/planner?from=2027-03-01')).items).toEqual([]);
  const query = new URLSearchParams({
    technicianId: technician.id,
    siteId: job.site.id,
    ...slot('09:00', '10:00'),
  });
  expect((await stranger.send('GET', `/planner/clashes?${query}`)).status).toBe(404);
  expect((await technician.send('GET', '/planner?from=2027-03-01')).status).toBe(403);
  const { body } = await office.send('GET', '/planner?from=2027-02-30&days=400');
  expect(Object.keys(body.fields)).toEqual(['from', 'days']);
});
