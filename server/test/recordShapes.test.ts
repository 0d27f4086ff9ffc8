import { canonicalFormOf } from '@emw/core/report/hash';
import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileForm } from './support/client';
import { changesOf, planJob, wireDevice } from './support/job';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm({ timeZone: 'Europe/Paris' });
const { office, technician } = firm;
const job = await planJob(firm);

test('a unit lists its coverage, and can be posted again as it was read', async () => {
  const unit = await office.post('/equipment', { siteId: job.site.id, coverageIds: [] });
  const cover = (endsAt) =>
    office.post('/coverage', { equipmentId: unit.id, kind: 'warranty', endsAt });
  const [kept, removed] = [await cover('2030-01-31T00:00:00Z'), await cover('2031-01-31')];
  await office.patch(`/coverage/${removed.id}`, {
    values: { removed: true },
    baseRevs: removed.revs,
  });
  const { id: _, ...read } = await office.get(`/equipment/${unit.id}`);
  expect([kept.endsAt, read.coverageIds]).toEqual(['2030-01-31', [kept.id]]);
  expect((await office.post('/equipment', read)).coverageIds).toEqual([]);
});

test("a request due on a day is due at that day's end in the workspace's zone", async () => {
  const values = { siteId: job.site.id, title: 'Leak', dueAt: '2027-07-01' };
  const { id, dueAt, revs } = await office.post('/requests', values);
  expect(dueAt).toBe('2027-07-01T21:59:00.000Z');
  const edit = { values: { dueAt: '2027-12-01' }, baseRevs: revs };
  expect((await office.patch(`/requests/${id}`, edit)).dueAt).toBe('2027-12-01T22:59:00.000Z');
  const refused = await office.send('POST', '/requests', { ...values, dueAt: '2027-02-30' });
  expect(refused).toMatchObject({ status: 400, body: { fields: { dueAt: expect.any(String) } } });
});

test("a visit's rev changes only when the visit does", async () => {
  const { id, rev, revs } = (await job.planVisit()).visit;
  expect((await office.get(`/visits/${id}`)).rev).toBe(rev);
  const edit = { values: { cancelReason: 'Not needed' }, baseRevs: revs };
  expect((await office.patch(`/visits/${id}`, edit)).rev).not.toBe(rev);
});

test('a reading carries its unit and the value performed before it', async () => {
  const device = wireDevice(technician);
  const perform = async (daysAgo, value) => {
    const at = (hours) => new Date(Date.now() - daysAgo * DAY + hours * 3_600_000).toISOString();
    const { visit, entryId } = await job.planVisit({ startAt: at(0), endAt: at(1) });
    const content = { id: randomUUID(), corrects: [] };
    const contentHash = createHash('sha256').update(canonicalFormOf(content)).digest('hex');
    const report = { visitId: visit.id, content, contentHash, outcome: 'absent' };
    await device.sync([
      ...changesOf('entry', entryId(job.items.reading), { value }),
      ...changesOf('report', content.id, report),
    ]);
    return `/entries/${entryId(job.items.reading)}`;
  };
  const paths = [await perform(10, '4.50'), await perform(20, '3'), await perform(5, '6')];
  expect(await Promise.all(paths.map((path) => office.get(path)))).toMatchObject([
    { value: '4.50', previousValue: '3', unit: '°C' },
    { value: '3', previousValue: null },
    { value: '6', previousValue: '4.50' },
  ]);
});

test('a word that more rows hold than are listed by id is still found through parents', async () => {
  const rows = Array.from({ length: 510 }, (_, n) => `Polar Inn,Hall ${n},Unit ${n}`);
  await office.post('/imports/equipment', fileForm(['Customer,Site,Name', ...rows].join('\n')));
  const [site] = (await office.get('/sites?q=polar hall 509')).items;
  const request = await office.post('/requests', { siteId: site.id, title: 'Drain' });
  expect(await office.get('/search?q=polar drain')).toMatchObject({
    requests: [{ id: request.id }],
    equipment: [],
  });
  expect((await office.get('/search?q=polar')).more).toEqual(['equipment', 'sites']);
  expect((await office.get('/equipment?q=polar&name=Unit 509')).items).toHaveLength(1);
});
