import { createHash, randomUUID } from 'node:crypto';
import { canonicalFormOf } from '@emw/core/report/hash';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from './support/client';
import { changesOf, planJob, wireDevice } from './support/job';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, technician } = firm;

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const tagsOf = ({ copies }) => Object.fromEntries(copies.map(({ scope, tag }) => [scope, tag]));
const valuesIn = ({ copies }, scope, type) =>
  copies
    .find((copy) => copy.scope === scope)
    .records.filter(({ recordType }) => recordType === type)
    .map(({ values }) => values);

function reportOn(visitId, more = {}) {
  const content = { id: randomUUID(), corrects: [], ...more };
  const contentHash = sha256(canonicalFormOf(content));
  return changesOf('report', content.id, { visitId, content, contentHash, outcome: 'absent' });
}

test('a download holds the visit, its site and me, and only changed copies come again', async () => {
  const { visit, scope, site, entryId, items } = await planJob(firm);
  const download = await technician.get(`/visits/download?ids=${visit.id}`);
  const held = tagsOf(download);
  expect(Object.keys(held).sort()).toEqual(['me', `site:${site.id}`, scope]);
  expect(valuesIn(download, 'me', 'scheduleItem')).toMatchObject([{ title: 'Freezer runs warm' }]);

  const device = wireDevice(technician);
  expect((await device.sync([], held)).copies).toEqual([]);
  const changed = await device.sync(
    changesOf('entry', entryId(items.check), { value: 'na' }),
    held,
  );
  expect(Object.keys(tagsOf(changed)).sort()).toEqual(['me', scope]);
});

test('previous readings follow the day of the work, not of the upload, and follow a moved unit', async () => {
  const job = await planJob(firm);
  const device = wireDevice(technician);
  const perform = async (daysAgo, value, isIssued = true) => {
    const at = (hours) => new Date(Date.now() - daysAgo * DAY + hours * 3_600_000).toISOString();
    const { visit, entryId } = await job.planVisit({ startAt: at(0), endAt: at(1) });
    await device.sync([
      ...changesOf('entry', entryId(job.items.reading), { value }),
      ...changesOf('finding', randomUUID(), { visitId: visit.id, text: `Was ${value}` }),
      ...(isIssued ? reportOn(visit.id) : []),
    ]);
  };
  await perform(10, '4.50');
  await perform(20, '3');
  await perform(5, 'na');
  await perform(2, '9', false);

  const { id: siteId } = await office.post('/sites', { customerId: job.customer.id, name: 'New' });
  const [unit] = job.units;
  await office.patch(`/equipment/${unit.id}`, { values: { siteId }, baseRevs: unit.revs });
  const answer = await device.sync([], { [`site:${siteId}`]: null, [job.scope]: null });
  const readingsIn = (scope) =>
    valuesIn(answer, scope, 'pastReadings').map(({ readings }) => readings[job.items.reading.id]);
  const oldestFirst = [
    ['3', '°C', 'Cabinet temperature'],
    ['4.50', '°C', 'Cabinet temperature'],
  ];
  expect(readingsIn(`site:${siteId}`)).toEqual(oldestFirst);
  expect(readingsIn(job.scope)).toEqual(oldestFirst);
  expect(valuesIn(answer, job.scope, 'equipment')).toMatchObject([{ name: 'Freezer 1' }]);
  expect(
    valuesIn(answer, `site:${siteId}`, 'pastVisit').map(({ findings }) => findings[0].text),
  ).toEqual(['Was na', 'Was 4.50', 'Was 3']);
});

test('a visit is synced only when the files that it names have arrived', async () => {
  const { visit, scope, request } = await planJob(firm);
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const picture = await sharp({ create }).png().toBuffer();
  const photo = { ownerType: 'visit', ownerId: visit.id, fileKey: sha256(picture) };
  const answer = await wireDevice(technician).sync(
    [...changesOf('photo', randomUUID(), photo), ...reportOn(visit.id)],
    { [scope]: null },
  );
  expect(answer.missingFiles).toEqual([photo.fileKey]);
  expect((await office.get(`/visits/${visit.id}`)).status).toBe('completed');

  await technician.post('/files', fileForm(picture));
  expect((await office.get(`/visits/${visit.id}`)).status).toBe('synced');
  expect((await office.get(`/requests/${request.id}`)).status).toBe('ready_to_close');
});

test('a correction that does without a lost file settles the visit', async () => {
  const { visit } = await planJob(firm);
  const statusNow = async () => (await office.get(`/visits/${visit.id}`)).status;
  const first = reportOn(visit.id, { photos: [{ fileKey: sha256('never uploaded') }] });
  await wireDevice(technician).sync(first);
  expect(await statusNow()).toBe('completed');

  const corrects = [first.find(({ field }) => field === 'contentHash').value];
  const correctionReason = 'The photo was lost';
  await wireDevice(office).sync(reportOn(visit.id, { corrects, correctionReason }));
  expect(await statusNow()).toBe('synced');
  const { items } = await office.get(`/reports?visitId=${visit.id}&version=2`);
  expect(items).toMatchObject([{ correctionReason }]);
});
