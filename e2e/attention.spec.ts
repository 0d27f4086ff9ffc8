import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { changesOf, planJob, wireDevice, type Job } from '../server/test/support/job';
import { pill, press } from './support/fieldDay';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { choosePhotos, jpegFile, plainPicture, textbox } from './support/visitForm';

const SYNC = '**/api/sync';
const DAY_MS = 86_400_000;
let job: Job;

test.use({ ...PHONE, serviceWorkers: 'block' });

test.beforeEach(async ({ page, firm }) => {
  job = await planJob(firm);
  await signIn(page, firm.technician, `/visits/${job.visit.id}?unit=${job.units[0].id}`);
  await expect(textbox(page, 'Remarks')).toBeVisible();
});

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const picture = (page: Page, name: string) =>
  page.screenshot({ path: `test-results/screens/390-${name}.png` });
const addPhoto = async (page: Page) =>
  choosePhotos(page, [jpegFile('coil.jpg', await plainPicture('teal').toBuffer())]);

/** Lets the real server answer, then changes what it said. */
const rewriteAnswers = (page: Page, rewrite: (answer: any) => object) =>
  page.route(SYNC, async (route) => {
    const answer = await (await route.fetch()).json();
    await route.fulfill({ json: { ...answer, ...rewrite(answer) } });
  });

async function disagreeOnRemarks(page: Page, colleague) {
  const entryId = job.entryId(job.items.text);
  await wireDevice(colleague).sync(changesOf('entry', entryId, { value: 'Fan is loose.' }));
  await textbox(page, 'Remarks').fill('Seal is worn.');
  await expect(pill(page)).toHaveText('1 to review');
  return entryId;
}

test('two texts are combined offline, and the choice lands later', async ({ page, firm }) => {
  const entryId = await disagreeOnRemarks(page, firm.office);
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Choose what stands' }).first().click();
  await page.getByRole('radio', { name: /Combine both/ }).click();
  await expect(textbox(page, 'Combined text')).toHaveValue(/Seal is worn\.\s+Fan is loose\./);
  await textbox(page, 'Combined text').fill('Seal worn, fan loose.');
  await picture(page, 'conflict-combine');
  await press(page, 'Keep the combined text');
  await expect(shown(page, 'Choice saved')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await firm.office.get(`/entries/${entryId}`)).value)
    .toBe('Seal worn, fan loose.');
  expect((await firm.office.get('/conflicts')).items).toEqual([]);
});

test("the office resolves a technician's conflict", async ({ page, firm, newDevice, server }) => {
  const entryId = await disagreeOnRemarks(page, firm.owner);
  const desk = await newDevice({ baseURL: server.url });
  await signIn(desk, firm.office, '/conflicts');
  await desk.getByRole('link', { name: /Remarks/ }).click();
  await desk.getByRole('radio', { name: /^Tess Turner’s/ }).click();
  await press(desk, 'Keep Tess Turner’s');
  await expect
    .poll(async () => (await firm.office.get(`/entries/${entryId}`)).value)
    .toBe('Seal is worn.');
  await page.reload();
  await expect(pill(page)).toHaveText('All synced');
});

test('a rejected change shows its cause, can be tried again, and goes only when confirmed', async ({
  page,
}) => {
  const refusal = { code: 'invalid', message: 'The server will not take this.' };
  await rewriteAnswers(page, ({ applied }) => ({
    applied: [],
    rejected: applied.map((change) => ({ ...change, ...refusal })),
  }));
  await textbox(page, 'Cabinet temperature').fill('-18');
  await pill(page).click();
  await expect(shown(page, refusal.message)).toBeVisible();
  await expect(shown(page, /Cabinet temperature – .18 °C/)).toBeVisible();
  await picture(page, 'sync-attention');

  await Promise.all([page.waitForResponse(SYNC), press(page, 'Try again')]);
  await press(page, 'Discard');
  await press(page, 'Cancel');
  await expect(shown(page, refusal.message)).toBeVisible();
  await press(page, 'Discard');
  await press(page, 'Discard for good');
  await expect(pill(page)).toHaveText('All synced');
});

test('a refused photo shows its cause, is in a saved copy, and can be tried again', async ({
  page,
  firm,
}) => {
  const json = { code: 'unsupported', message: 'This picture is damaged.' };
  await page.route('**/api/files/pieces?*', (route) => route.fulfill({ status: 415, json }));
  await addPhoto(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await pill(page).click();
  await expect(shown(page, json.message).first()).toBeVisible();

  await press(page, 'Clear local data');
  const save = page.getByRole('dialog').getByRole('button', { name: 'Save a copy' });
  const [download] = await Promise.all([page.waitForEvent('download'), save.click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('data:image/jpeg;base64,/9j/');
  await press(page, 'Cancel');

  await page.unroute('**/api/files/pieces?*');
  await press(page, 'Try again');
  await expect(pill(page)).toHaveText('All synced');
  const [photo] = (await firm.office.get(`/photos?ownerId=${job.visit.id}`)).items;
  expect((await firm.office.send('GET', `/files/${photo.fileKey}`)).status).toBe(200);
});

test('a refused photo goes only when confirmed, and then holds nothing back', async ({
  page,
  firm,
}) => {
  const json = { code: 'unsupported', message: 'This picture is damaged.' };
  await page.route('**/api/files/pieces?*', (route) => route.fulfill({ status: 415, json }));
  await addPhoto(page);
  await expect(pill(page)).toHaveText('1 to review');
  await pill(page).click();
  await press(page, 'Discard');
  await expect(shown(page, /It will be taken off its visit/)).toBeVisible();
  await press(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await picture(page, 'refused-photo');

  await press(page, 'Discard');
  await press(page, 'Discard for good');
  await expect(pill(page)).toHaveText('All synced');
  const { items } = await firm.office.get(`/photos?ownerId=${job.visit.id}`);
  expect(items.filter(({ fileKey }) => fileKey)).toEqual([]);
});

test('a visit that the server has lost is kept until its work is saved', async ({ page }) => {
  await textbox(page, 'Remarks').fill('Seal is worn.');
  await expect(pill(page)).toHaveText('1 waiting');
  await expect(pill(page)).toHaveText('All synced');
  await rewriteAnswers(page, () => ({ gone: [job.scope] }));
  await page.goto('/sync');
  await expect(shown(page, /The server no longer has this/)).toBeVisible();
  const save = page.getByRole('button', { name: 'Save a copy' }).first();
  const [download] = await Promise.all([page.waitForEvent('download'), save.click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Seal is worn.');
});

test('work unsent for more than six days raises a warning', async ({ page }) => {
  await page.route(SYNC, (route) => route.abort());
  await textbox(page, 'Remarks').fill('Seal is worn.');
  await expect(pill(page)).toHaveText('1 waiting');
  await page.clock.setFixedTime(Date.now() + 6.5 * DAY_MS);
  await page.reload();
  await expect(shown(page, 'Some work has waited more than six days')).toBeVisible();
});

test('moved, added and cancelled visits stand out in My day', async ({ page, firm }) => {
  const second = await job.planVisit();
  await page.goto('/day');
  await press(page, 'Got it');
  await expect(shown(page, 'Your schedule has changed')).toBeHidden();

  const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();
  const change = ({ id, revs }, values) =>
    firm.office.patch(`/visits/${id}`, { values, baseRevs: revs });
  await change(job.visit, { startAt: inDays(1), endAt: inDays(1.05) });
  await change(second.visit, { cancelReason: 'Shop is closed' });
  await job.planVisit({ startAt: inDays(2), endAt: inDays(2.05) });
  await page.reload();
  await expect(shown(page, '1 visit added, 1 visit moved, 1 visit cancelled')).toBeVisible();
  await picture(page, 'day-changed');
});
