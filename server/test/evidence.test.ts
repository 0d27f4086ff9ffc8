import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { fileForm } from './support/client';
import { openTestDevice } from './support/device';
import { attachDocument, change, filesInZip, issueReport, sha256Of } from './support/exports';
import { planJob } from './support/job';
import { textInPdf } from './support/pdf';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, technician } = firm;
afterEach(() => server.clock.reset());

const chosen = (type, ...records) => records.map(({ id }) => ({ type, id }));
const exported = async (pack) =>
  filesInZip(await office.get(`/evidence-packs/${pack.id}/export.zip`));

async function photoOf(job, unit, background) {
  const png = await sharp({ create: { width: 20, height: 20, channels: 3, background } })
    .png()
    .toBuffer();
  const { fileKey } = await office.post('/files', fileForm(png));
  const owner = { ownerType: 'visit', ownerId: job.visit.id, equipmentId: unit.id };
  return office.post('/photos', { ...owner, fileKey, caption: `Iced ${unit.name}` });
}

test('a pack holds the chosen files and exact report version, under a cover that lists their hashes', async () => {
  const job = await planJob(firm, { unitCount: 2 });
  const [unit, neighbour] = job.units;
  await change(office, `/equipment/${unit.id}`, { serial: '000123', manufacturer: 'Холод' });
  const warranty = { kind: 'warranty', endsAt: '2999-03-31', reference: 'W-77' };
  await office.post('/coverage', { equipmentId: unit.id, ...warranty });
  const invoice = await attachDocument(office, unit.id, 'Purchase invoice');
  await attachDocument(office, unit.id, 'Left out');
  const photo = await photoOf(job, unit, 'red');
  await photoOf(job, neighbour, 'blue');
  const first = await issueReport(technician, job.visit.id);
  await issueReport(technician, job.visit.id, first);

  const offered = await vi.waitFor(async () => {
    const { items } = await office.get(`/equipment/${unit.id}/evidence`);
    expect(items.map(({ fileKey }) => fileKey)).not.toContain(null);
    return items;
  }, 15_000);
  const code = job.visit.id.slice(0, 4).toUpperCase();
  expect(offered.map(({ title }) => title)).toEqual([
    `Service report R-0001/${code}, version 2`,
    `Service report R-0001/${code}, version 1`,
    'Left out',
    'Purchase invoice',
    'Iced Freezer 1',
  ]);

  const items = [
    ...chosen('photo', photo),
    { type: 'report', id: first.id, whole: true },
    ...chosen('document', invoice),
  ];
  const pack = await office.post('/evidence-packs', {
    equipmentId: unit.id,
    items,
    note: 'Claim 4711',
  });
  const { 'Cover.pdf': cover, 'SHA256SUMS.txt': sums, ...files } = await exported(pack);
  const hashes = Object.entries(files).map(([path, bytes]) => [path, sha256Of(bytes)]);
  expect(hashes).toEqual([
    [
      `reports/001 Service report R-0001-${code}, version 1.pdf`,
      (await office.get(`/reports/${first.id}`)).pdfKey,
    ],
    ['documents/002 Purchase invoice.txt', invoice.fileKey],
    ['photos/003 Iced Freezer 1.png', photo.fileKey],
  ]);
  expect(String(sums)).toBe(hashes.map(([path, hash]) => `${hash}  ${path}\n`).join(''));
  const text = await textInPdf(cover);
  const facts = ['Freezer 1', 'Холод', '000123', 'Claim 4711', 'A later version exists.'];
  for (const expected of [
    ...facts,
    'Warranty W-77: until 31 Mar 2999 (in force)',
    ...hashes.flat(),
  ]) {
    expect(text).toContain(expected);
  }
});

test("a report of several units goes in as this unit's extract, once, and a later cover knows its correction", async () => {
  const job = await planJob(firm, { unitCount: 2 });
  const [unit, neighbour] = job.units;
  const visitId = job.visit.id;
  const phone = await openTestDevice(technician, [visitId]);
  for (const [{ id }, value, word] of [
    [unit, '-18.25', 'Own'],
    [neighbour, '7.75', 'Secret'],
  ]) {
    await phone.type(job.entryId(job.items.reading, id), value);
    const onUnit = { visitId, equipmentId: id };
    await phone.write(job.scope, 'finding', { ...onUnit, text: `${word} finding` });
    await phone.write(job.scope, 'usedPart', { ...onUnit, name: `${word} part`, qty: '1' });
  }
  await phone.note(visitId, 'Secret remark on the whole shop');
  await phone.write(job.scope, 'visit', { nextStep: 'quote', nextNote: 'Secret plan' }, visitId);
  await phone.sign(visitId);
  await phone.sync();
  const report = await vi.waitFor(async () => {
    const { items } = await office.get(`/reports?visitId=${visitId}`);
    expect(items[0].pdfKey).toBeTruthy();
    return items[0];
  }, 15_000);

  const make = (fields = {}) =>
    office.post('/evidence-packs', {
      equipmentId: unit.id,
      items: [{ type: 'report', id: report.id, ...fields }],
    });
  const [pack, twin] = await Promise.all([make(), make()]);
  expect([twin.id, (await make()).id]).toEqual([pack.id, pack.id]);
  const { 'Cover.pdf': cover, 'SHA256SUMS.txt': _, ...files } = await exported(pack);
  expect(Object.keys(files)).toEqual([expect.stringMatching(/version 1, extract\.pdf$/)]);
  const text = await textInPdf(Object.values(files)[0]);
  for (const shown of [
    '18.25',
    'Own finding',
    'Own part',
    'Version 1',
    'Ada Byrne signed',
    report.contentHash.slice(0, 12),
  ]) {
    expect(text).toContain(shown);
  }
  expect(text).not.toMatch(/Secret|7\.75|Freezer 2/);
  expect(await textInPdf(cover)).not.toContain('A later version exists');
  expect((await make({ whole: true })).items).toMatchObject([{ fileKey: report.pdfKey }]);

  await phone.issueReport(visitId, 'A wrong reading');
  await phone.sync();
  const again = await exported(pack);
  expect(await textInPdf(again['Cover.pdf'])).toContain('A later version exists');
  expect(again).toMatchObject(files);
});

test('any caption gives a short, distinct name inside its folder', async () => {
  const [unit] = (await planJob(firm)).units;
  const captions = [
    '../../etc/passwd',
    'C:\\boot.ini',
    'CON',
    'CON',
    '..',
    'a\nb\u202Efdp.exe',
    '冷'.repeat(900),
  ];
  const documents = [];
  for (const caption of captions)
    documents.push(await attachDocument(office, unit.id, caption, 'x'));
  const items = chosen('document', ...documents);
  const files = await exported(
    await office.post('/evidence-packs', { equipmentId: unit.id, items }),
  );
  const paths = Object.keys(files).slice(2);
  expect(paths).toHaveLength(captions.length);
  for (const path of paths) {
    expect(path).toMatch(/^documents\/\d{3} [^/\\:\n\u202E]*\.txt$/);
    expect(path).not.toContain('..');
    expect(Buffer.byteLength(path)).toBeLessThan(255);
  }
});

test('a file that is lost or has not arrived is named before anything is sent', async () => {
  const [unit] = (await planJob(firm)).units;
  const manual = await attachDocument(office, unit.id, 'Manual');
  const pack = await office.post('/evidence-packs', {
    equipmentId: unit.id,
    items: chosen('document', manual),
  });
  await rm(server.dependencies.files.pathOf(office.workspaceId, manual.fileKey));
  expect(await office.send('GET', `/evidence-packs/${pack.id}/export.zip`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('"Manual" is missing') },
  });

  const owner = { ownerType: 'equipment', ownerId: unit.id };
  const late = await office.post('/photos', {
    ...owner,
    fileKey: 'a'.repeat(64),
    caption: 'Plate',
  });
  const refusal = await office.send('POST', '/evidence-packs', {
    equipmentId: unit.id,
    items: chosen('photo', late),
  });
  expect(refusal.body.message).toContain('"Plate" has not reached the server yet');
});

test("a pack is the office's, is about one unit, and is still made after the trial", async () => {
  const [unit, neighbour] = (await planJob(firm, { unitCount: 2 })).units;
  const items = chosen('document', await attachDocument(office, unit.id, 'Data sheet'));
  const statusOf = async (member, input) =>
    (await member.send('POST', '/evidence-packs', input)).status;
  const stranger = (await server.createFirm()).owner;
  expect(await statusOf(office, { equipmentId: unit.id, items: [] })).toBe(400);
  expect(await statusOf(office, { equipmentId: neighbour.id, items })).toBe(400);
  expect(await statusOf(technician, { equipmentId: unit.id, items })).toBe(403);
  expect(await statusOf(stranger, { equipmentId: unit.id, items })).toBe(404);

  server.clock.advance(22 * DAY);
  const pack = await office.post('/evidence-packs', { equipmentId: unit.id, items });
  expect(await exported(pack)).toHaveProperty(['documents/001 Data sheet.txt']);
  expect((await stranger.send('GET', `/evidence-packs/${pack.id}/export.zip`)).status).toBe(404);
});
