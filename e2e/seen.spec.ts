import type { Page } from '@playwright/test';
import { changesOf, planJob, wireDevice, type Job } from '../server/test/support/job';
import { pill, press } from './support/fieldDay';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { button, expectSaved, openStep, textbox } from './support/visitForm';

let job: Job;
let unitPath: string;
let remarksId: string;

test.use(PHONE);

test.beforeEach(async ({ page, firm }) => {
  job = await planJob(firm);
  unitPath = `/visits/${job.visit.id}?unit=${job.units[0].id}`;
  remarksId = job.entryId(job.items.text);
  await signIn(page, firm.technician, unitPath);
  await expect(remarks(page)).toBeVisible();
});

const remarks = (page: Page) => textbox(page, 'Remarks');
const picture = (page: Page, name: string) =>
  page.screenshot({ path: `test-results/screens/390-${name}.png` });

async function append(page: Page, text: string) {
  await page.bringToFront();
  await remarks(page).click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text);
  await expectSaved(page);
}

test('a tab that still shows old text erases nothing typed in another', async ({ page, firm }) => {
  await page.context().route('**/api/sync', (route) => route.abort());
  await append(page, 'First.');
  const second = await page.context().newPage();
  await second.goto(unitPath);
  await append(second, ' Second.');
  await append(page, ' Third.');
  await page.context().unroute('**/api/sync');
  await second.close();
  await page.reload();

  await expect(pill(page)).toHaveText(/All synced|1 to review/);
  const { value } = await firm.office.get(`/entries/${remarksId}`);
  const held = (await firm.office.get('/conflicts')).items.map(({ localValue }) => localValue);
  expect([['First. Second. Third.'], ['First. Second.', 'First. Third.']]).toContainEqual([
    value,
    ...held,
  ]);
});

test('a field that only has the cursor shows what a sync brings', async ({ page, firm }) => {
  await remarks(page).click();
  await wireDevice(firm.office).sync(changesOf('entry', remarksId, { value: 'Fan is loose.' }));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(remarks(page)).toHaveValue('Fan is loose.');
  await expect(remarks(page)).toBeFocused();
});

test('a technician takes off the unit that they added, and not a planned one', async ({
  page,
  firm,
}) => {
  await page.context().setOffline(true);
  await page.getByText('Details and history').click();
  await expect(button(page, 'Edit unit')).toBeVisible();
  await expect(button(page, 'Take off visit')).toBeHidden();

  await openStep(page, 'The job');
  await page.getByText('Add a new unit').click();
  await textbox(page, 'Name').fill('Oven');
  await press(page, 'Save unit');
  await page.context().setOffline(false);
  await expect(pill(page)).toHaveText('All synced');
  const listed = async () => (await firm.office.get(`/visits/${job.visit.id}`)).equipmentIds;
  expect(await listed()).toHaveLength(2);

  await page.getByText('Details and history').click();
  await press(page, 'Take off visit');
  await expect.poll(listed).toEqual([job.units[0].id]);
});

test("a member's two devices are named apart, and a double tap chooses once", async ({
  page,
  firm,
}) => {
  await remarks(page).fill('From the phone.');
  await expect(pill(page)).toHaveText('1 waiting');
  await expect(pill(page)).toHaveText('All synced');
  await wireDevice(firm.technician).sync(
    changesOf('entry', remarksId, { value: 'From a tablet.' }),
  );
  await page.reload();
  await page.getByRole('link', { name: 'Choose what stands' }).click();

  await expect(page.getByRole('radio', { name: /^From your other device/ })).toContainText(
    'tablet',
  );
  await page.getByRole('radio', { name: /^From this device.*phone/ }).click();
  await picture(page, 'conflict-two-devices');
  await button(page, 'Keep this device’s').dblclick();
  await expect(remarks(page)).toHaveValue('From the phone.');
  await expect(pill(page)).toHaveText('All synced');

  await page.goto(`/visits/${job.visit.id}/history`);
  await expect(page.getByText(/^Chosen by Tess Turner/)).toHaveCount(1);
});

test('a combined text left for later starts again from the newer texts', async ({ page, firm }) => {
  const colleague = wireDevice(firm.office);
  await colleague.sync(changesOf('entry', remarksId, { value: 'Fan is loose.' }));
  await remarks(page).fill('Seal is worn.');
  await page.getByRole('link', { name: 'Choose what stands' }).click();
  await page.getByRole('radio', { name: /Combine both/ }).click();
  await textbox(page, 'Combined text').fill('Seal and fan.');
  await press(page, 'Later');

  await colleague.sync(changesOf('entry', remarksId, { value: 'Fan is loose. Belt too.' }));
  await page.getByRole('link', { name: 'Choose what stands' }).click();
  await expect(page.getByRole('radio', { name: /Belt too/ })).toBeVisible();
  await page.getByRole('radio', { name: /Combine both/ }).click();
  await expect(textbox(page, 'Combined text')).toHaveValue(/Seal is worn\.\s+Fan is loose\. Belt/);
  await expect(page.getByText('Seal and fan.')).toBeVisible();
  await picture(page, 'conflict-combine-again');
});

test('the pill counts only what this person can act on, offline too', async ({ page, firm }) => {
  const readingId = job.entryId(job.items.reading);
  await wireDevice(firm.owner).sync(changesOf('entry', readingId, { value: '1' }));
  await wireDevice(firm.office).sync([
    ...changesOf('entry', readingId, { value: '2' }),
    ...changesOf('entry', remarksId, { value: 'Fan is loose.' }),
  ]);
  await page.context().route('**/api/sync', (route) => route.abort());
  await remarks(page).fill('Seal is worn.');
  await page.context().unroute('**/api/sync');
  await expect(page.getByText('1 change from a colleague in review')).toBeVisible();
  await expect(pill(page)).toHaveText('1 to review');
  await page.context().setOffline(true);
  await expect(pill(page)).toHaveText('Offline · 1 to review');

  await page.getByRole('link', { name: 'Choose what stands' }).click();
  await page.getByRole('radio', { name: /^Mine/ }).click();
  await press(page, 'Keep mine');
  await page.context().setOffline(false);
  await expect(pill(page)).toHaveText('All synced');
  await expect(page.getByRole('link', { name: 'Choose what stands' })).toBeHidden();
});
