import { planJob } from '../server/test/support/job';
import { textInPdf } from '../server/test/support/pdf';
import { readFile } from 'node:fs/promises';
import { expect, signIn, test } from './support/fixtures';
import { control, input, openUnderMore, pick, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

test('a customer is removed after its open work is named, found again and put back', async ({
  page,
  firm,
}) => {
  const { customer, units } = await planJob(firm);
  await signIn(page, firm.office, `/customers/${customer.id}`);
  await control(page, 'Remove customer').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Visit · Tess Turner.*Request · R-0001.*1 site, 1 unit/);
  await control(sheet, 'Remove').click();
  await expect(page.getByText('This customer was removed')).toBeVisible();

  await page.goto('/customers/new');
  await input(page, 'Name').fill('harbour foods ltd');
  await expect(control(page, 'Open Harbour Foods (removed)')).toBeVisible();
  await page.goto(`/equipment/${units[0].id}`);
  await expect(page.getByText('Its customer, Harbour Foods, was removed')).toBeVisible();

  await openUnderMore(page, 'Removed');
  await control(page.getByRole('group', { name: 'Harbour Foods' }), 'Put back').click();
  await expect(page.getByText('None removed')).toBeVisible();
  expect((await firm.office.get('/equipment')).items).toHaveLength(1);
});

test('a known serial and a known template are pointed out, and a template is copied', async ({
  page,
  firm,
}) => {
  const { site, template } = await planJob(firm);
  await firm.office.post('/equipment', { siteId: site.id, name: 'Chiller', serial: 'KT48-2207' });
  await signIn(page, firm.office, `/equipment/new?siteId=${site.id}`);
  await page.getByLabel(/^Serial number/).fill('kt 482207');
  await control(page, 'Open Chiller at Dock Street').click();
  await expect(screenTitle(page, 'Chiller')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await control(page, 'Add document').click();
  const empty = (name) => ({ name, mimeType: 'text/plain', buffer: Buffer.alloc(0) });
  await (await chooser).setFiles([empty('One.txt'), empty('Two.txt')]);
  await expect(page.getByRole('alert')).toContainText(
    /2 documents were not added.*One.txt.*Two.txt/s,
  );

  await page.goto(`/templates/${template.id}`);
  await control(page, 'Copy').click();
  await input(page, 'Name').fill('Routine service');
  await expect(control(page, 'Open Routine service')).toBeVisible();
  await input(page, 'Name').fill('Blast freezer service');
  await control(page, 'Publish version 1').click();
  await expect(screenTitle(page, 'Blast freezer service')).toBeVisible();
  await expect(page.getByText('Cabinet temperature').last()).toBeVisible();
});

test('all units that match get a plan and labels, beyond the first page', async ({
  page,
  firm,
}) => {
  const { site } = await planJob(firm);
  for (let number = 1; number <= 55; number++) {
    await firm.office.post('/equipment', { siteId: site.id, name: `Fan ${number}`, model: 'F2' });
  }
  await signIn(page, firm.office, '/equipment');
  await expect(page.getByText('56 units')).toBeVisible();
  await control(page, 'Filters').click();
  await pick(page, 'Model', 'F2');
  await page.getByRole('switch', { name: 'No maintenance plan' }).click();
  await control(page, 'Show units').click();
  await expect(page.getByText('55 units', { exact: true })).toBeVisible();
  await control(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Fan 2', exact: true }).click();

  await control(page, 'Actions for 54 units').click();
  const download = page.waitForEvent('download');
  await control(page, 'Print labels').click();
  const labels = await textInPdf(await readFile(await (await download).path()));
  expect(labels.match(/Fan \d+/g)).toHaveLength(54);

  await control(page, 'Actions for 54 units').click();
  await control(page, 'Add a plan').click();
  await input(page, 'Next action').fill('Clean');
  await input(page, 'Repeat every').fill('6');
  await page.getByLabel(/^Next due/).fill('2030-01-31');
  await pick(page, 'Template', 'Freezer service');
  await control(page, 'Save plan').click();
  await expect(page.getByText('Plan added to 54 units')).toBeVisible();
  await expect(page.getByText('1 unit', { exact: true })).toBeVisible();
});
