import { LIMITS } from '@emw/core/limits';
import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import { createHash, randomUUID } from 'node:crypto';
import { utimesSync } from 'node:fs';
import { request } from 'node:http';
import { describe, expect, test, vi } from 'vitest';
import { UNFINISHED_PER_SENDER } from '../src/base/files/pieceStore';
import { fileForm } from './support/client';
import { LOCATED_PHOTO, pictureOf } from './support/device';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
const { technician, office } = await server.createFirm();
const { pieces } = server.dependencies.files;

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function uploadOf(bytes: Uint8Array = pictureOf(randomUUID(), 5000), member = technician) {
  const key = sha256(bytes);
  const pathOf = (offset, more = {}) =>
    `/files/pieces?${new URLSearchParams({ key, size: bytes.length, offset, ...more } as never)}`;
  const post = (offset, piece, more = {}) =>
    member.send('POST', pathOf(offset, more), piece, {
      'content-type': 'application/octet-stream',
    });
  const send = async (from, to = bytes.length) => (await post(from, bytes.subarray(from, to))).body;
  return { key, bytes, pathOf, post, send, received: async () => (await send(0, 0)).received };
}

describe('an upload in pieces', () => {
  test('is stored only once it is whole, whatever is repeated or sent too early', async () => {
    const { key, bytes, send } = uploadOf();
    expect(await send(0, 1000)).toEqual({ received: 1000 });
    expect(await send(2000, 3000)).toEqual({ received: 1000 });
    expect(await send(500, 2000)).toEqual({ received: 2000 });
    expect(await send(0, 1000)).toEqual({ received: 2000 });
    expect((await office.send('GET', `/files/${key}`)).status).toBe(404);

    const stored = { received: bytes.length, fileKey: key, mime: 'image/png', size: bytes.length };
    expect(await send(2000)).toEqual(stored);
    expect(await send(0, 1000)).toEqual(stored);
    expect(sha256(await office.get(`/files/${key}`))).toBe(key);
    expect(await pieces.received(technician.id, key)).toBe(0);
  });

  test('keeps what arrived of a request that was cut, and logs no fault', async () => {
    const { key, bytes, pathOf, send, received } = uploadOf();
    const headers = { authorization: `Bearer ${technician.token}`, 'content-length': bytes.length };
    const cut = request(`${server.url}/api${pathOf(0)}`, { method: 'POST', headers });
    cut.on('error', () => undefined).write(bytes.subarray(0, 1234));
    await vi.waitUntil(async () => (await received()) === 1234, 15_000);
    cut.destroy();
    expect(await send(1234)).toMatchObject({ fileKey: key });
    expect(server.logged.filter((line) => line.includes('\n    at '))).toEqual([]);
  });

  test('sent several times at once gives one file, without its location', async () => {
    const { key, send } = uploadOf(LOCATED_PHOTO);
    await Promise.all([send(0), send(0), send(0), send(0)]);
    expect(await send(0, 0)).toMatchObject({ fileKey: key });
    const { body, headers } = await office.send('GET', `/files/${key}`);
    expect([sha256(body), body.includes('Exif')]).toEqual([headers.get(FILE_HASH_HEADER), false]);
  });

  test('starts again if its pieces are not the file, and takes nothing from another member', async () => {
    const { key, bytes, post, send, received } = uploadOf();
    await uploadOf(bytes, office).post(0, new Uint8Array(100));
    expect(await received()).toBe(0);
    await post(0, new Uint8Array(100));
    expect(await send(100)).toMatchObject({ code: 'upload_spoiled' });
    expect(await received()).toBe(0);
    expect(await send(0)).toMatchObject({ fileKey: key });
  });

  test('is inspected like any other, and needs a name only for plain text', async () => {
    const { bytes, post, send, received } = uploadOf(Buffer.from('Serial,Name'));
    expect(await send(0)).toMatchObject({ code: 'file_unsupported' });
    expect(await received()).toBe(0);
    expect((await post(0, bytes, { name: 'units.csv' })).body).toMatchObject({ mime: 'text/csv' });
  });

  test.each([
    [{ size: LIMITS.fileBytes + 1 }, 'too_large'],
    [{ size: 10 }, 'invalid'],
    [{ size: 0 }, 'invalid'],
    [{ offset: -1 }, 'invalid'],
    [{ offset: 1e6 }, 'invalid'],
    [{ key: 'photo.png' }, 'invalid'],
  ])('with %o is refused, and keeps nothing', async (wrong, code) => {
    const { bytes, post, received } = uploadOf();
    expect((await post(0, bytes, wrong)).body).toMatchObject({ code });
    expect(await received()).toBe(0);
  });

  test('left unfinished makes way for newer ones, and is cleared after seven days', async () => {
    const uploads = Array.from({ length: UNFINISHED_PER_SENDER + 1 }, () => uploadOf());
    const leave = ({ key }, days: number) => {
      const then = new Date(Date.now() - days * DAY);
      utimesSync(pieces.pathOf(technician.id, key), then, then);
    };
    for (const [position, upload] of uploads.entries()) {
      await upload.send(0, 10);
      leave(upload, [9, 8][position] ?? 6);
    }
    const received = () => Promise.all(uploads.slice(0, 3).map((upload) => upload.received()));
    expect(await received()).toEqual([0, 10, 10]);
    await pieces.removeAbandoned();
    expect(await received()).toEqual([0, 0, 10]);
  });
});

describe('a download', async () => {
  const text = 'Serial,Name\n'.repeat(500);
  const { fileKey } = await office.post('/files', fileForm(text, 'units.csv'));
  const get = (range) => technician.send('GET', `/files/${fileKey}`, undefined, { range });

  test('gives a range of the stored bytes, and the hash with the last', async () => {
    const [first, last] = [await get('bytes=0-1999'), await get('bytes=2000-99999')];
    expect([first.status, first.headers.get('content-encoding')]).toEqual([206, null]);
    expect(last.headers.get('content-range')).toBe('bytes 2000-5999/6000');
    expect(last.headers.get(FILE_HASH_HEADER)).toBe(fileKey);
    expect(`${first.body}${last.body}`).toBe(text);
  });

  test('refuses a range past the end, and gives the whole file for one it cannot read', async () => {
    expect((await get('bytes=6000-')).status).toBe(416);
    expect(String((await get('all of it')).body)).toBe(text);
  });
});
