import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { startServerProcess } from '../server/test/support/process';
import { test as base, expect, PHONE, signIn } from './support/fixtures';
import { button, expectSaved, openStep, plannedVisit, textbox } from './support/visitForm';

/** The server runs from a copy of the build, so that the test can replace the web app. */
const test = base.extend<object, { installed: string }>({
  installed: [
    async ({ demo: _ }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'emw-update-'));
      for (const part of ['package.json', 'server/dist', 'server/migrations', 'mobile/dist']) {
        cpSync(part, join(folder, part), { recursive: true });
      }
      symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
      symlinkSync(resolve('server/node_modules'), join(folder, 'server/node_modules'));
      await provide(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ installed }, provide) => {
      const command = [process.execPath, join(installed, 'server/dist/cli.js')];
      const server = await startServerProcess('start', {}, command);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});

function releaseNewBuild(web: string) {
  appendFileSync(join(web, 'index.html'), '<meta name="second-build">');
  const worker = readFileSync(join(web, 'sw.js'), 'utf8');
  writeFileSync(join(web, 'sw.js'), worker.replace(/(url:"index\.html",revision:")/, '$1second'));
  for (const packed of ['sw.js.br', 'sw.js.gz']) rmSync(join(web, packed));
}

test.use(PHONE);

test('a new build waits for the form, and pending work survives taking it', async ({
  page,
  context,
  firm,
  installed,
}) => {
  const { visit } = await plannedVisit(firm);
  const valuesOnServer = async () =>
    (await firm.office.get(`/entries?visitId=${visit.id}`)).items.map(({ value }) => value);
  const secondBuild = page.locator('meta[name="second-build"]');
  await signIn(page, firm.technician);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto(`/visits/${visit.id}`);
  await openStep(page, 'Walk-in freezer');
  await context.route('**/api/sync', (route) => route.abort());
  await textbox(page, 'Air temperature').pressSequentially('-19');

  releaseNewBuild(join(installed, 'mobile/dist'));
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await page.keyboard.type('.5');
  await expect(textbox(page, 'Air temperature')).toHaveValue('-19.5');
  await expectSaved(page);
  await expect(page.getByText('Update ready')).toBeHidden();

  await button(page, 'Back').first().click();
  await expect(page.getByText('Update ready')).toBeVisible();
  await expect(secondBuild).toHaveCount(0);
  await button(page, 'Reload').click();
  await expect(secondBuild).toHaveCount(1);
  expect(await valuesOnServer()).toEqual([]);

  await context.unroute('**/api/sync');
  await page.reload();
  await expect.poll(valuesOnServer).toEqual(['-19.5']);
});
