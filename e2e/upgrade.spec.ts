import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand, startServerProcess } from '../server/test/support/process';
import { pill, press } from './support/fieldDay';
import { expect, PASSWORD, PHONE, signIn, test as base } from './support/fixtures';

// Taken from version 0.1.0 in Chromium, just after a report was signed offline: the browser's
// database, the lines that its preview showed, and the server's backup. It is never made again.
const FIXTURE = join(import.meta.dirname, 'fixtures/signed-offline-0.1.0');
const released = JSON.parse(await readFile(join(FIXTURE, 'browser.json'), 'utf8'));

const test = base.extend({
  server: [
    async ({ demo: _demo }, provide) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'emw-upgrade-'));
      const restored = await runCommand(['restore', '--moving', join(FIXTURE, 'database')], {
        DATA_DIR,
      });
      expect(restored.status, restored.output).toBe(0);
      const server = await startServerProcess('start', { DATA_DIR });
      await provide(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});

test.use({ ...PHONE, serviceWorkers: 'block' });

/** Runs in the page. */
async function putDatabase({ name, version, stores }) {
  const opening = indexedDB.open(name, version);
  opening.onupgradeneeded = () => {
    for (const [store, rows] of Object.entries<[string, any][]>(stores)) {
      const made = opening.result.createObjectStore(store);
      for (const [key, value] of rows) {
        const isFile = store === 'files';
        made.put(isFile ? Uint8Array.from(atob(value), (byte) => byte.charCodeAt(0)) : value, key);
      }
    }
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
  opening.result.close();
}

const unsent = (field: string) =>
  released.database.stores.values
    .flatMap(([, row]) => row.changes ?? row)
    .find((change) => change.recordType === 'report' && change.field === field).value;

test('a report that 0.1.0 signed offline opens whole, previews and is delivered', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/api/health');
  await page.evaluate(putDatabase, released.database);
  await context.route(/\/api\/(sync|files|visits)/, (route) => route.abort());
  await signIn(
    page,
    { email: released.email, password: PASSWORD },
    `/visits/${released.visitId}/reports`,
  );
  await press(page, 'View');
  const report = page.getByRole('article');
  await expect(report).toContainText('Ada Byrne');
  const lines = (await report.innerText()).split('\n').filter((line) => line.trim());
  expect(lines).toEqual(released.shown);
  await expect(report.locator('img[src^="blob:"]')).toHaveCount(2);
  await page.screenshot({ path: test.info().outputPath('preview.png') });

  await context.unrouteAll();
  await page.goto('/sync');
  await expect(pill(page)).toHaveText('All synced', { timeout: 40_000 });
  const account = { email: released.email, password: PASSWORD };
  const member = server.client((await server.client().post('/auth/signin', account)).token);
  expect((await member.get(`/visits/${released.visitId}`)).status).toBe('synced');
  const { items: reports } = await member.get('/reports');
  expect(reports).toMatchObject([{ contentHash: unsent('contentHash'), outcome: 'signed' }]);
  expect((await member.get(`/reports/${reports[0].id}`)).content).toEqual(unsent('content'));
  expect((await member.get('/signatures')).items).toMatchObject([{ signerName: 'Ada Byrne' }]);
  const pdf = (await member.get(`/files/${reports[0].pdfKey}`)).toString('latin1');
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(2);
  for (const [key, base64] of released.database.stores.files) {
    expect((await member.get(`/files/${key}`)).toString('base64')).toBe(base64);
  }
});
