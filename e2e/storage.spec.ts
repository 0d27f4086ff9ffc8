import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { downloadAndOpen, pill, planColdRoomVisit, press, reading } from './support/fieldDay';
import { expect, PHONE, signIn, test } from './support/fixtures';

const SYNC = '**/api/sync';
let visitId: string;

test.use({ ...PHONE, serviceWorkers: 'block' });

test.beforeEach(async ({ page, context, firm }) => {
  visitId = await planColdRoomVisit(firm);
  await signIn(page, firm.technician);
  await downloadAndOpen(page);
  await context.route(SYNC, (route) => route.abort());
  await reading(page).fill('4.5');
  await expect(pill(page)).toHaveText('1 waiting');
});

async function clearSite(page: Page, origin: string, storageTypes: string) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes });
}

test('a connection that is closed without a word is opened again', async ({ page, firm }) => {
  await page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      IDBDatabase.prototype.transaction = transaction;
      this.close();
      return transaction.apply(this, args);
    };
  });
  await reading(page, 'Discharge').fill('14');
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
  await expect(pill(page)).toHaveText('2 waiting');
  await page.context().unroute(SYNC);
  await page.reload();
  await expect(pill(page)).toHaveText('All synced');
  const { items } = await firm.office.get(`/entries?visitId=${visitId}`);
  expect(items.map(({ value }) => value).sort()).toEqual(['14', '4.5']);
});

test('the Sync center tells what is saved from what is not', async ({ page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Internal error', 'UnknownError');
    };
  });
  await reading(page, 'Discharge').fill('14');
  await pill(page).click();
  await expect(page.getByRole('alert')).toContainText('storage is not answering');
  await expect(page.getByText('1 answer not saved')).toBeVisible();
  await expect(page.getByText('1 answer waiting')).toBeVisible();
  await expect(page.getByText('Saved on this device')).toBeHidden();
  await page.screenshot({ path: test.info().outputPath('not-saved.png') });
});

test('an open app writes back what the browser clears', async ({ page, server }) => {
  await clearSite(page, server.url, 'all');
  // Asked while it is still clearing, Chromium never answers.
  const databases = () =>
    Promise.race([indexedDB.databases(), new Promise((none) => setTimeout(none, 1000, []))]);
  await expect.poll(() => page.evaluate(databases)).toHaveLength(1);
  await reading(page, 'Discharge').fill('14');
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
  await page.reload();
  await expect(reading(page)).toHaveValue('4.5');
  await expect(pill(page)).toHaveText('2 waiting');
  await expect(page.getByText('cleared its storage')).toBeHidden();
});

for (const [cleared, said] of [
  ['indexeddb', /1 unsent item.*Cold room service · Harbour Foods · Quay depot: 1 answer/],
  ['indexeddb,local_storage', /1 unsent item/],
] as const) {
  test(`the next launch says what was lost with ${cleared}`, async ({ page, server, firm }) => {
    await page.goto('/api/health');
    await clearSite(page, server.url, cleared);
    await (cleared === 'indexeddb' ? page.goto('/day') : signIn(page, firm.technician));
    await expect(page.getByRole('alert')).toContainText(said);
    await page.screenshot({ path: test.info().outputPath('lost.png') });
    await page.reload();
    await page.getByRole('alert').getByRole('button', { name: 'Dismiss' }).click();
    await page.reload();
    await expect(pill(page)).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
  });
}

test('an idle tab follows the tab in use', async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto(`/visits/${visitId}`);
  await reading(other, 'Discharge').fill('14');
  await expect(pill(page)).toHaveText('2 waiting');
  await context.unroute(SYNC);
  await pill(other).click();
  await press(other, 'Sync now');
  await expect(pill(page)).toHaveText('All synced');
});

test('a link to an unknown visit says so, and leaves no error on My day', async ({ page }) => {
  await page.context().unroute(SYNC);
  await page.goto(`/visits/${randomUUID()}`);
  await page.getByRole('link', { name: 'Open My day' }).click();
  await expect(pill(page)).toHaveText('All synced');
  await expect(page.getByText('The server could not finish')).toBeHidden();
});
