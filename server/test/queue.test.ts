import { dayAt, daysAfter, instantOn } from '@emw/core/utils/calendar';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { changesOf, planJob, wireDevice } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

async function scene(settings = {}) {
  const firm = await server.createFirm(settings);
  const job = await planJob(firm);
  const open = (title, fields = {}) =>
    firm.office.post('/requests', { siteId: job.site.id, title, ...fields });
  const titles = async (query = '') =>
    (await firm.office.get(`/queue?${query}`)).items.map(({ title }) => title);
  return { ...firm, job, open, titles };
}

test('the queue runs by priority and due date, page after page, and leaves out what is closed', async () => {
  const { office, open, titles } = await scene();
  await open('Low', { priority: 'low', dueAt: '2020-01-01T00:00:00Z' });
  await open('Later', { dueAt: '2090-01-01T00:00:00Z' });
  await open('Sooner', { dueAt: '2080-01-01T00:00:00Z' });
  await open('High', { priority: 'high' });
  await office.post(`/requests/${(await open('Done')).id}/close`);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next } = await office.get(`/queue?limit=1&cursor=${cursor}`);
    paged.push(items[0].title);
    cursor = next;
  }
  expect(paged).toEqual(['High', 'Sooner', 'Later', 'Freezer runs warm', 'Low']);
  expect(await titles('status=scheduled')).toEqual(['Freezer runs warm']);
  expect(await titles('priority=high')).toEqual(['High']);
  expect(await titles('due=overdue')).toEqual(['Low']);
  expect(await titles('unplanned=true&priority=normal')).toEqual(['Sooner', 'Later']);
  expect((await office.send('GET', '/queue?due=soon')).body.fields).toHaveProperty('due');
});

test('field case 20: in New York, requests due at 00:01, 19:59 and 20:00 are all due today', async () => {
  const timeZone = 'America/New_York';
  const { open, titles } = await scene({ timeZone });
  const today = dayAt(server.dependencies.now().toISOString(), timeZone);
  const dueTimes = {
    eve: -1,
    '00:01': 1,
    '19:59': 19 * 60 + 59,
    '20:00': 20 * 60,
    morrow: 24 * 60,
  };
  for (const [title, minute] of Object.entries(dueTimes)) {
    await open(title, { dueAt: instantOn(today, minute, timeZone) });
  }
  await open('next week', { dueAt: instantOn(daysAfter(today, 7), 0, timeZone) });
  expect(await titles('due=today')).toEqual(['00:01', '19:59', '20:00']);
  expect(await titles('due=week')).toEqual(['00:01', '19:59', '20:00', 'morrow']);
});

test('late work stays in the queue until the latest of it has been seen', async () => {
  const { office, technician, job } = await scene();
  const { id, revs } = job.visit;
  await office.patch(`/visits/${id}`, { values: { cancelReason: 'Shop shut' }, baseRevs: revs });
  await wireDevice(technician).sync(
    changesOf('finding', randomUUID(), { visitId: id, text: 'Iced up' }),
  );
  await office.post('/parts', { requestId: job.request.id, name: 'Fan', blocking: true });
  await office.post('/parts', { requestId: job.request.id, name: 'Label' });
  expect(await office.get('/queue/counts')).toMatchObject({
    requests: 1,
    parts: 1,
    fieldWork: 1,
  });

  const [{ lateWorkAt }] = (await office.get('/queue/visits')).items;
  const seen = `/visits/${id}/late-work-seen`;
  await office.post(seen, { lateWorkAt: new Date(Date.parse(lateWorkAt) - 1).toISOString() });
  expect((await office.get('/queue/visits')).items).toHaveLength(1);
  expect((await technician.send('POST', seen, { lateWorkAt })).status).toBe(403);
  await office.post(seen, { lateWorkAt });
  expect((await office.get('/queue/visits')).items).toEqual([]);
});

test('field case 20: at 20:00 in New York, a plan due that day is not yet overdue', async () => {
  server.clock.set('2027-06-10T20:00:00-04:00');
  onTestFinished(server.clock.reset);
  const { office, job } = await scene({ timeZone: 'America/New_York' });
  const plan = (nextDue, active = true) =>
    office.post('/maintenance-plans', {
      ...{ equipmentId: job.units[0].id, templateId: job.template.id },
      ...{ nextAction: 'Service', intervalMonths: 12, nextDue, active },
    });
  await plan('2027-06-10');
  await plan('2027-06-09');
  await plan('2027-01-01', false);
  expect((await office.get('/queue/maintenance')).items).toMatchObject([
    { nextDue: '2027-06-09', labels: { equipmentId: 'Freezer 1', siteId: 'Dock Street' } },
  ]);
  expect((await office.get('/queue/counts')).maintenance).toBe(1);
});
