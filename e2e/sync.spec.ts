import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  downloadAndOpen,
  openUnit,
  pill,
  planColdRoomVisit,
  press,
  reading,
} from './support/fieldDay';
import { expect, PHONE, signIn, test } from './support/fixtures';

const SYNC = '**/api/sync';
const DAY_MS = 86_400_000;
let visitId: string;

test.use({ ...PHONE, serviceWorkers: 'block' });

test.beforeEach(async ({ page, firm }) => {
  visitId = await planColdRoomVisit(firm);
  await signIn(page, firm.technician);
  await downloadAndOpen(page);
});

async function recordUnsent(page: Page) {
  await page.context().route(SYNC, (route) => route.abort());
  await reading(page).fill('4.5');
  await expect(pill(page)).toHaveText('1 waiting');
}

async function savedCopy(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save a copy')]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance check 6: the same field edited on two devices is listed, and choosing the server value resolves it', async ({
  page,
  firm,
  newDevice,
}) => {
  await recordUnsent(page);
  const desk = await newDevice();
  await signIn(desk, firm.office, `/visits/${visitId}`);
  await openUnit(desk);
  await reading(desk).fill('5.1');
  await expect
    .poll(async () => (await firm.office.get(`/history?visitId=${visitId}`)).items[0]?.newValue)
    .toBe('5.1');

  await page.context().unroute(SYNC);
  await page.goto('/sync');
  await expect(pill(page)).toHaveText('1 to review');
  await page.getByRole('link', { name: /Suction/ }).click();
  await expect(page.getByRole('radio', { name: /Mine.*4\.5 bar/ })).not.toBeChecked();
  await page.getByRole('radio', { name: /server’s.*Oscar Field.*5\.1 bar/ }).click();
  await press(page, 'Keep the server’s');
  await expect.poll(async () => (await firm.office.get('/conflicts')).items).toEqual([]);

  await page.goto(`/visits/${visitId}`);
  await expect(reading(page)).toHaveValue('5.1');
  await page.goto(`/visits/${visitId}/history`);
  await expect(page.getByText('Not chosen')).toBeVisible();
});

test('acceptance check 7: a draft saved eight days ago is purged at launch, with a notice', async ({
  page,
}) => {
  await reading(page).fill('4..5');
  await pill(page).click();
  await expect(page.getByText('1 unfinished draft')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(page.getByText(/^1 draft.* removed from this device/)).toBeVisible();
  await expect(page.getByText('1 unfinished draft')).toBeHidden();
});

test('field cases 1 and 2: an edit survives a kill, a failed upload and a new download', async ({
  page,
}) => {
  await recordUnsent(page);
  await page.goto('/day');
  await downloadAndOpen(page);
  await expect(reading(page)).toHaveValue('4.5');
  await expect(pill(page)).toHaveText('1 waiting');
});

test('field cases 3 and 9: a 500 and a login page leave work pending, and it retries by itself', async ({
  page,
}) => {
  const answers = [
    { status: 500 },
    { status: 200, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' },
  ];
  await page.route(SYNC, (route) =>
    answers[0] ? route.fulfill(answers.shift()) : route.continue(),
  );
  await reading(page).fill('4.5');
  await pill(page).click();
  await expect(page.getByRole('main').getByText('This network is in the way')).toBeVisible();
  await expect(page.getByText('1 answer waiting')).toBeVisible();
  await expect(pill(page)).toHaveText('All synced');
});

test('field case 4: a failed write stays on screen until it is mended', async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    window.addEventListener('freed', () => (IDBObjectStore.prototype.put = put));
  });
  await reading(page).fill('4.5');
  await expect(pill(page)).toHaveText('Not saved');
  await expect(page.getByText('Your latest changes are not saved')).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('freed')));
  await expect(pill(page)).toHaveText('All synced');
  await page.reload();
  await expect(reading(page)).toHaveValue('4.5');
});

test('field case 15: a clock 30 days ahead, then at 1970, purges no unsent work', async ({
  page,
}) => {
  await recordUnsent(page);
  await page.clock.setFixedTime(Date.now() + 30 * DAY_MS);
  await page.reload();
  await expect(page.getByText('Some work has waited more than six days')).toBeVisible();
  await page.clock.setFixedTime(1000);
  await page.reload();
  await expect(reading(page)).toHaveValue('4.5');
});

test('two tabs take turns with the queue, and every edit is kept', async ({ page, context }) => {
  await recordUnsent(page);
  const other = await context.newPage();
  await other.goto(`/visits/${visitId}`);
  await expect(reading(other)).toHaveValue('4.5');
  await reading(other, 'Discharge').fill('14');
  await expect(pill(other)).toHaveText('2 waiting');
  await reading(page).fill('4.6');
  await expect(reading(page, 'Discharge')).toHaveValue('14');
  await expect(pill(page)).toHaveText('2 waiting');
  await other.reload();
  await expect(reading(other)).toHaveValue('4.6');
  await expect(reading(other, 'Discharge')).toHaveValue('14');
});

test('signing out with pending work shows the count, then leaves nothing behind', async ({
  page,
}) => {
  await recordUnsent(page);
  await page.goto('/more');
  await press(page, 'Sign out');
  await expect(page.getByText('1 unsent item would be lost')).toBeVisible();
  await press(page, 'Delete 1 unsent item and sign out');
  await page.waitForURL('**/sign-in');
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('field case 10: work from before and after an expired sign-in both arrives', async ({
  page,
  firm,
}) => {
  await recordUnsent(page);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.session));
  await firm.technician.send('POST', '/auth/signout', {}, { authorization: `Bearer ${token}` });
  await page.context().unroute(SYNC);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await reading(page, 'Discharge').fill('14');
  await expect(pill(page)).toHaveText('2 waiting');
  await page.getByRole('link', { name: 'Sign in again' }).click();
  await page.getByLabel(/^Password/).fill(firm.technician.password);
  await press(page, 'Sign in');
  await expect
    .poll(async () => JSON.stringify(await firm.office.get(`/history?visitId=${visitId}`)))
    .toMatch(/(?=.*"4\.5")(?=.*"14")/);
});

test('another member on the device neither sees, sends nor wipes the first one’s work', async ({
  page,
  firm,
}) => {
  await recordUnsent(page);
  const endSession = () => page.evaluate(() => localStorage.removeItem('session'));
  await endSession();
  await signIn(page, firm.office);
  await page.context().unroute(SYNC);
  await expect(pill(page)).toHaveText('All synced');
  expect(JSON.stringify(await firm.office.get(`/history?visitId=${visitId}`))).not.toContain(
    '"4.5"',
  );
  await page.goto('/more');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/sign-in');
  await signIn(page, firm.technician, `/visits/${visitId}`);
  await expect(reading(page)).toHaveValue('4.5');
});

test('unsent work can be saved as a copy after a 402', async ({ page }) => {
  await recordUnsent(page);
  const json = { code: 'subscription_required', message: 'A subscription is needed.' };
  await page.route(SYNC, (route) => route.fulfill({ status: 402, json }));
  await page.goto('/sync');
  await expect(page.getByText('A subscription is needed')).toBeVisible();
  await press(page, 'Clear local data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('button', { name: 'Save a copy' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('4.5 bar');
});

test('a removed member can save a copy of unsent work', async ({ page, firm }) => {
  await recordUnsent(page);
  await firm.owner.delete(`/members/${firm.technician.id}`);
  await page.context().unroute(SYNC);
  await page.reload();
  await expect(page.getByText('You are no longer a member of this workspace')).toBeVisible();
  expect(await savedCopy(page)).toMatch(/Cold room service.*Suction.*Cold room 1.*4\.5 bar/s);
});
