import { planJob } from '../server/test/support/job';
import { expect, signIn, test } from './support/fixtures';
import { addCustomer, addSite, addUnit, control, input, pick, screenTitle } from './support/office';

test('acceptance check 2: a new unit shows in its site and in search', async ({ page, firm }) => {
  await signIn(page, firm.office);
  await page.goto('/customers');
  await addCustomer(page, 'Café Müller');
  await addSite(page, 'Bakery');
  const sitePath = page.url();
  await addUnit(page, 'Proofing cabinet');
  await page.goto(sitePath);
  await expect(page.getByText('Proofing cabinet')).toBeVisible();

  await control(page, 'Edit').click();
  await control(page, 'Add opening hours').click();
  await input(page, 'Closes').fill('07:00');
  await control(page, 'Save site').click();
  await expect(page.getByText('Closing time must be after opening time.')).toBeVisible();
  await input(page, 'Closes').fill('16:30');
  await control(page, 'Save site').click();
  await expect(page.getByText(/Mon.*16:30/)).toBeVisible();

  await page.goto('/search');
  await input(page, 'Search everything').fill('muller proof');
  await page.getByText('Proofing cabinet').click();
  await expect(screenTitle(page, 'Proofing cabinet')).toBeVisible();
});

test('a unit gets coverage, a document and a plan that generates a visit', async ({
  page,
  firm,
}) => {
  const { units } = await planJob(firm, { unitCount: 2 });
  await signIn(page, firm.office);
  await page.goto(`/equipment/${units[0].id}`);
  await control(page, 'Add coverage').click();
  await page.getByRole('dialog').getByText('Warranty').click();
  await page.getByLabel(/^Ends/).fill('2099-01-01');
  await control(page, 'Save coverage').click();
  await expect(page.getByText('In force')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await control(page, 'Add document').click();
  await (
    await chooser
  ).setFiles({ name: 'Wiring.txt', mimeType: 'text/plain', buffer: Buffer.from('L1') });
  const download = page.waitForEvent('download');
  await control(page, 'Download Wiring.txt').click();
  expect((await download).suggestedFilename()).toBe('Wiring.txt');

  await control(page, 'Plan maintenance').click();
  await page.getByRole('checkbox', { name: 'Freezer 2' }).click();
  await input(page, 'Next action').fill('Yearly service');
  await page.getByLabel(/^Interval in months/).fill('12');
  await page.getByLabel(/^Next due/).fill('2098-10-01');
  await pick(page, 'Template', 'Freezer service');
  await control(page, 'Save plan').click();
  await expect(page.getByText('Plan saved for 2 units')).toBeVisible();
  await page.getByRole('link', { name: /Yearly service/ }).click();
  await control(page, 'Generate visit').click();
  await page.getByRole('button', { name: 'Technician:' }).click();
  await page.getByRole('button', { name: firm.technician.name }).click();
  await control(page, 'Save visit').click();
  await control(page, 'Open request').click();
  await expect(page).toHaveURL(/requests/);
});
