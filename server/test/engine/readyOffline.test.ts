import { NOT_SERVICED } from '@emw/core/records/checklists';
import { startAutoSync } from '@emw/core/sync/device/autoSync';
import { carryDocuments, documentsToCarry, withSizes } from '@emw/core/sync/device/documents';
import { visitsToFetchUnasked } from '@emw/core/sync/device/downloadAll';
import { DAY_MS } from '@emw/core/utils/calendar';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { fileForm } from '../support/client';
import { expectWhole } from '../support/copies';
import { offline, openTestDevice, pictureOf, working } from '../support/device';
import { planJob } from '../support/job';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

const inDays = (days: number) => ({
  startAt: new Date(Date.now() + days * DAY_MS).toISOString(),
  endAt: new Date(Date.now() + days * DAY_MS + 60_000).toISOString(),
});

async function attach(office, collection, ownerType, ownerId, padding = 0) {
  const { fileKey } = await office.post('/files', fileForm(pictureOf(randomUUID(), padding)));
  return office.post(`/${collection}`, { ownerType, ownerId, fileKey, caption: 'Manual.png' });
}

test('the visits of today and tomorrow download by themselves, and later ones do not', async () => {
  const firm = await server.createFirm();
  const job = await planJob(firm);
  const [tomorrow, later, cancelled] = [
    await job.planVisit(inDays(1)),
    await job.planVisit(inDays(3)),
    await job.planVisit({ cancelReason: 'Not needed' }),
  ];
  const { engine } = await openTestDevice(firm.technician);
  const ports = { isOnline: () => true, now: Date.now, random: () => 0, after: () => () => {} };
  const auto = startAutoSync(engine, ports);
  const isHere = ({ visit }) => Boolean(engine.view.get('visit', visit.id));
  await vi.waitUntil(() => isHere(job) && !engine.status().busy, 20_000);
  expect([tomorrow, later, cancelled].map(isHere)).toEqual([true, false, false]);

  const added = await job.planVisit();
  auto.wake();
  await vi.waitUntil(() => isHere(added) && !engine.status().busy, 20_000);
  auto.stop();
  expect(visitsToFetchUnasked(engine, Date.now())).toEqual([]);
});

test('a download that could expire before its visit is renewed', async () => {
  const firm = await server.createFirm();
  const { visit } = await (await planJob(firm)).planVisit(inDays(7));
  const { engine } = await openTestDevice(firm.technician, [visit.id]);
  expect(visitsToFetchUnasked(engine, Date.now() + 6.99 * DAY_MS)).toEqual([visit.id]);
});

test("the documents of a visit's units and site are sized, carried and read offline", async () => {
  const { firm, job, visitId, phone } = await sceneOn(server);
  const { office, technician } = firm;
  const other = await office.post('/equipment', { siteId: job.site.id });
  const manual = await attach(office, 'documents', 'equipment', job.units[0].id, 300_000);
  const plan = await attach(office, 'documents', 'site', job.site.id);
  await attach(office, 'documents', 'equipment', other.id);
  const missing = { ownerType: 'site', ownerId: job.site.id, fileKey: 'a'.repeat(64) };
  await phone.sync();
  const lacking = () => documentsToCarry(phone.engine, [visitId]);
  expect(lacking().map(({ id }) => id)).toEqual([plan.id, manual.id]);
  expect(await phone.engine.carryFile(`site:${job.site.id}`, missing.fileKey)).toBe('absent');

  const sizesOf = async (keys) => (await technician.get(`/file-sizes?keys=${keys}`)).sizes;
  const sized = await withSizes([...lacking(), { ...lacking()[0], ...missing }], sizesOf);
  expect(sized.map(({ size }) => size > 300_000)).toEqual([false, true]);
  phone.network = offline;
  expect(await carryDocuments(phone.engine, sized, () => {})).toBe('cut');
  phone.network = working;
  let arrived = 0;
  expect(await carryDocuments(phone.engine, sized, (bytes) => (arrived = bytes))).toBe('kept');
  expect([arrived, lacking()]).toEqual([sized[0].size + sized[1].size, []]);

  await phone.relaunch();
  phone.network = offline;
  expect(await phone.engine.readFile(manual.fileKey)).toHaveLength(sized[1].size);

  await office.patch(`/documents/${manual.id}`, {
    values: { fileKey: null },
    baseRevs: manual.revs,
  });
  await phone.sync();
  expect(phone.engine.file(manual.fileKey)).toBeUndefined();
});

test("a request's photos come with its visit, and one that the server lacks holds up no other", async () => {
  const { firm, job, phone, laptop } = await sceneOn(server);
  const owner = { ownerType: 'request', ownerId: job.request.id };
  await laptop.write(job.scope, 'photo', { ...owner, fileKey: 'a'.repeat(64) });
  await laptop.sync();
  const photo = await attach(firm.office, 'photos', 'request', job.request.id);
  await phone.sync();
  await expectWhole(phone);
  expect(phone.engine.view.where('photo', 'ownerId', job.request.id)).toHaveLength(2);
  expect(phone.engine.file(photo.fileKey)).toBeDefined();
});

test('a site with no visit is downloaded for a new job', async () => {
  const firm = await server.createFirm();
  const job = await planJob(firm);
  const phone = await openTestDevice(firm.technician);
  expect(await phone.engine.downloadSite(job.site.id)).toBeNull();
  await phone.relaunch();
  expect(phone.engine.view.where('equipment', 'siteId', job.site.id)).toHaveLength(1);
  await phone.engine.downloadSite(randomUUID());
  expect(phone.engine.downloadedScopes()).toHaveLength(2);
});

test("a site's recent visits say what was done, and follow a correction", async () => {
  const { job, visitId, phone, laptop } = await sceneOn(server);
  const values = { visitId, equipmentId: job.units[0].id, text: 'Seal replaced' };
  const workId = await phone.write(job.scope, 'workItem', values);
  await phone.write(job.scope, 'usedPart', { visitId, name: 'Door seal', qty: '2' });
  await phone.issueReport(visitId);
  await phone.sync();
  await laptop.sync();
  await phone.write(job.scope, 'workItem', { text: 'Both seals replaced' }, workId);
  await phone.sync();
  await laptop.sync();
  await phone.type(job.entryId(NOT_SERVICED), 'Locked away');
  await phone.sync();
  await laptop.sync();
  await expectWhole(laptop);
  expect(laptop.engine.view.get('pastVisit', visitId)?.values).toMatchObject({
    work: [{ equipmentId: job.units[0].id, text: 'Both seals replaced' }],
    usedParts: [{ equipmentId: null, name: 'Door seal', qty: '2' }],
    notServiced: { [job.units[0].id]: 'Locked away' },
  });
});
