import { LIMITS } from '@emw/core/limits';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from './support/client';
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

test('a photo loses its location and stays upright', async () => {
  const located = await picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const { fileKey } = await technician.post('/files', fileForm(located));
  const stored = await office.get(`/files/${fileKey}`);
  const { exif, width, height } = await sharp(stored).metadata();
  expect([exif, width, height, sha256(stored)]).toEqual([undefined, 200, 300, fileKey]);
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
