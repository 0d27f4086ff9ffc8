import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import { existsSync } from 'node:fs';
import { afterEach, expect, test } from 'vitest';
import { clearUnnamedFiles } from '../src/base/files/clearing';
import { sceneOn } from './engine/scene';
import { fileForm } from './support/client';
import { LOCATED_PHOTO, pictureOf } from './support/device';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
afterEach(() => server.clock.reset());

const pdfOf = (words) => Buffer.from(`%PDF-1.7\n${words}\n%%EOF`);

async function scene() {
  const all = await sceneOn(server);
  const { office, technician, workspace } = all.firm;
  const upload = async (bytes) => (await office.post('/files', fileForm(bytes))).fileKey;
  return {
    ...{ ...all, office, upload },
    attach: async (bytes, ownerId = all.job.units[0].id) =>
      office.post('/documents', { ownerType: 'equipment', ownerId, fileKey: await upload(bytes) }),
    takeOff: (path, { id, revs }) =>
      office.patch(`${path}/${id}`, { values: { fileKey: null }, baseRevs: revs }),
    technicianReads: async (key) => (await technician.send('GET', `/files/${key}`)).status === 200,
    isKept: (key) => existsSync(server.dependencies.files.pathOf(workspace.id, key)),
  };
}

async function clearAfter(days) {
  server.clock.advance(days * DAY);
  await clearUnnamedFiles(server.dependencies);
}

test('a technician reads a document until it is off every unit; the office, for 30 days more', async () => {
  const { office, job, attach, takeOff, technicianReads, isKept } = await scene();
  const other = await office.post('/equipment', { siteId: job.site.id });
  const [first, second] = [await attach(pdfOf('Pay')), await attach(pdfOf('Pay'), other.id)];
  const key = first.fileKey;
  await takeOff('/documents', first);
  expect(await technicianReads(key)).toBe(true);
  await takeOff('/documents', second);
  expect(await technicianReads(key)).toBe(false);

  await clearAfter(0);
  await clearAfter(29);
  expect((await office.send('GET', `/files/${key}`)).status).toBe(200);
  await clearAfter(2);
  expect([isKept(key), (await office.send('GET', `/files/${key}`)).status]).toEqual([false, 404]);
});

test('naming a removed document in a photo does not open it again', async () => {
  const { firm, visitId, attach, takeOff, technicianReads } = await scene();
  const document = await attach(pdfOf('Prices'));
  await takeOff('/documents', document);
  const { fileKey } = document;
  await firm.technician.post('/photos', { ownerType: 'visit', ownerId: visitId, fileKey });
  expect(await technicianReads(fileKey)).toBe(false);
  await attach(pdfOf('Prices'));
  expect(await technicianReads(fileKey)).toBe(true);
});

test('what a report shows stays for good, with the copy that a restore checks it by', async () => {
  const { phone, visitId, list, takeOff, technicianReads, isKept, firm } = await scene();
  const key = await phone.photograph(visitId, LOCATED_PHOTO);
  await phone.issueReport(visitId);
  await phone.sync();
  const twin = (await firm.office.send('GET', `/files/${key}`)).headers.get(FILE_HASH_HEADER);
  await takeOff('/photos', (await list('/photos'))[0]);
  const [{ pdfKey }] = await list('/reports');
  expect(await technicianReads(key)).toBe(true);
  for (const days of [0, 31, 31]) await clearAfter(days);
  expect(twin).not.toBe(key);
  expect([key, twin, pdfKey].map(isKept)).toEqual([true, true, true]);
});

test('a file stays while a pack or an open conflict names it', async () => {
  const { office, phone, job, visitId, list, attach, takeOff, technicianReads, isKept } =
    await scene();
  const manual = await attach(pdfOf('Manual'));
  const items = [{ type: 'document', id: manual.id }];
  await office.post('/evidence-packs', { equipmentId: job.units[0].id, items });
  await takeOff('/documents', manual);

  const key = await phone.photograph(visitId, pictureOf('Leak'));
  await phone.sync();
  const [photo] = await list('/photos');
  await takeOff('/photos', photo);
  await phone.write(job.scope, 'photo', { caption: 'Leak' }, photo.id);
  await phone.sync();
  expect(await Promise.all([manual.fileKey, key].map(technicianReads))).toEqual([false, true]);
  for (const days of [0, 31]) await clearAfter(days);
  expect([manual.fileKey, key].map(isKept)).toEqual([true, true]);
});

test('a file sent ahead of its record is kept, and sending it again restarts its 30 days', async () => {
  const { upload, technicianReads, isKept } = await scene();
  const [once, twice] = [await upload(pdfOf('Once')), await upload(pdfOf('Twice'))];
  expect(await technicianReads(once)).toBe(true);
  await clearAfter(0);
  await upload(pdfOf('Twice'));
  await clearAfter(31);
  expect([once, twice].map(isKept)).toEqual([false, true]);
});
