import { LIMITS } from '@emw/core/limits';
import { deviceVisitStatusOf } from '@emw/core/sync/device/visits';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sceneOn } from './engine/scene';
import { fileForm } from './support/client';
import { LOCATED_PHOTO, offline } from './support/device';
import { serverForFile } from './support/server';

const server = await serverForFile();
const { technician, office } = await server.createFirm();

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const picture = () =>
  sharp(randomBytes(300 * 200 * 3), { raw: { width: 300, height: 200, channels: 3 } });
const pdfOf = (size) => Buffer.from('%PDF-1.7\n'.padEnd(size - 5) + '%%EOF');
const jpeg = await picture().jpeg().toBuffer();
const bomb = await sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

test.each([
  ['image/jpeg', jpeg],
  ['image/png', await picture().png().toBuffer()],
  ['image/webp', await picture().webp().toBuffer()],
  ['application/pdf', pdfOf(LIMITS.fileBytes)],
])('%s is kept byte for byte under its hash', async (mime, bytes) => {
  const { fileKey } = await technician.post('/files', fileForm(bytes, 'misnamed.html'));
  expect(fileKey).toBe(sha256(bytes));
  const { headers, body } = await office.send('GET', `/files/${fileKey}`);
  expect([headers.get('content-type'), sha256(body)]).toEqual([mime, fileKey]);
});

test('a key is valid only within its workspace', async () => {
  const { fileKey } = await technician.post('/files', fileForm(jpeg));
  expect((await (await server.createFirm()).owner.send('GET', `/files/${fileKey}`)).status).toBe(
    404,
  );
});

test('a photo loses its location, stays upright and keeps the key that its sender knows', async () => {
  const { fileKey } = await technician.post('/files', fileForm(LOCATED_PHOTO));
  const { exif, width, height } = await sharp(await office.get(`/files/${fileKey}`)).metadata();
  expect([exif, width, height, fileKey]).toEqual([undefined, 200, 300, sha256(LOCATED_PHOTO)]);
});

test('a visit whose photo had a location syncs, and another device shows that photo', async () => {
  const { phone, laptop, visitId, firm } = await sceneOn(server);
  const key = await phone.photograph(visitId, LOCATED_PHOTO);
  await phone.issueReport(visitId);
  await phone.sync();
  expect(phone.engine.unsent().files).toEqual([]);
  expect((await firm.office.get(`/visits/${visitId}`)).status).toBe('synced');
  await laptop.sync();
  await laptop.relaunch();
  laptop.network = offline;
  expect((await sharp(await laptop.engine.readFile(key)).metadata()).exif).toBeUndefined();
});

test('a refused photo can be discarded, and a correction then settles its visit', async () => {
  const { phone, visitId, firm, list } = await sceneOn(server);
  const key = await phone.photograph(visitId, new TextEncoder().encode('Not a picture'));
  await phone.issueReport(visitId);
  await phone.sync();
  expect(phone.engine.file(key).problem.refused).toBe(true);

  await phone.engine.discardFile(key);
  await phone.sync();
  await phone.relaunch();
  expect([phone.engine.file(key), phone.engine.unsent().scopes.size]).toEqual([undefined, 0]);
  expect(await list(`/photos?ownerId=${visitId}`)).not.toContainEqual(
    expect.objectContaining({ fileKey: key }),
  );
  const visit = () => firm.office.get(`/visits/${visitId}`);
  expect(await visit()).toMatchObject({ status: 'completed', needsCorrection: true });

  await phone.issueReport(visitId, 'The photo was damaged');
  await phone.sync();
  expect(await visit()).toMatchObject({ status: 'synced', needsCorrection: false });
  expect(deviceVisitStatusOf(phone.engine, visitId)).toBe('synced');
});

test.each([
  ['an empty file', '', 'is empty'],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'damaged'],
  ['half a PDF', pdfOf(100).subarray(0, 50), 'damaged'],
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'HEIC'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'cannot be added'],
  ['HTML', '<!doctype html><p>Hello', 'cannot be added'],
  ['an image bomb', bomb, '64 megapixels'],
  ['one byte too many', pdfOf(LIMITS.fileBytes + 1), '25 MB'],
  ['far too much', pdfOf(LIMITS.fileBytes + 2 ** 21), '25 MB'],
])('%s is refused with the cause, and leaves nothing behind', async (_, bytes, cause) => {
  const { body } = await technician.send('POST', '/files', fileForm(bytes, 'photo.jpg'));
  expect(body.message).toContain(cause);
  expect(readdirSync(join(server.folder, 'files', 'incoming'))).toEqual([]);
});
