import { LIMITS } from '@emw/core/limits';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { serverForFile } from './support/server';

const server = await serverForFile();
const { owner } = await server.createFirm();
const open = (path) => fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
const sendGzipped = (text) =>
  owner.send('POST', '/customers', gzipSync(text), { 'content-encoding': 'gzip' });

test('a gzipped body is read, up to 8 MB once unpacked', async () => {
  expect((await sendGzipped('{"name":"Dairy"}')).body.name).toBe('Dairy');
  expect(await sendGzipped('{"name":')).toMatchObject({
    status: 400,
    body: { code: 'invalid_json' },
  });
  expect(await sendGzipped(' '.repeat(LIMITS.jsonBytes + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('8 MB') },
  });
});

test("the web app answers its own addresses, but not the API's or a missing script's", async () => {
  const { webAppDir } = server.dependencies.config;
  const script = `/entry-${'a'.repeat(32)}.js`;
  mkdirSync(webAppDir);
  writeFileSync(join(webAppDir, 'index.html'), 'the app');
  writeFileSync(join(webAppDir, `${script}.br`), brotliCompressSync('the script'));

  expect(await (await open('/visits/1')).text()).toBe('the app');
  const answer = await open(script);
  expect(await answer.text()).toBe('the script');
  expect(answer.headers.get('content-type')).toContain('javascript');
  expect(answer.headers.get('cache-control')).toContain('immutable');
  for (const path of ['/api/nothing', '/c/nothing', '/gone.js'])
    expect((await open(path)).status).toBe(404);
  expect((await open('/health')).status).toBe(200);
});

test("the log holds no query and no customer link's secret", async () => {
  await open('/c/incident/Secret123');
  await open('/api/me?q=Secret123');
  await expect.poll(() => server.logged.at(-1)).toContain('GET /api/me 401');
  expect(server.logged.join()).not.toContain('Secret123');
});
