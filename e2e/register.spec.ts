import { planJob } from '../server/test/support/job';
import { expect, signIn, test } from './support/fixtures';
import { choosePhotos, jpegFile, plainPicture } from './support/visitForm';
import { addCustomer, addSite, addUnit, control, input, pick, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

test('acceptance check 2: a new unit shows in its site and in search', async ({ page, firm }) => {
  await signIn(page, firm.office, '/customers');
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

test('a unit gets coverage, a component, a document and a photo, and is moved and retired', async ({
  page,
  firm,
}) => {
  const { units, customer } = await planJob(firm);
  await firm.office.post('/sites', { customerId: customer.id, name: 'Hill Road' });
  await signIn(page, firm.office, `/equipment/${units[0].id}`);
  await control(page, 'Add coverage').click();
  await page.getByRole('dialog').getByText('Warranty').click();
  await page.getByLabel(/^End date/).fill('2099-01-01');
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

  await control(page, 'Add component').click();
  await input(page, 'Name').fill('Compressor');
  await control(page, 'Save component').click();
  await page.getByRole('button', { name: 'Compressor' }).click();
  await input(page, 'Serial number').fill('000123');
  await control(page, 'Save component').click();
  await page.getByRole('button', { name: '000123' }).click();
  await control(page, 'Remove component').click();
  await control(page, 'Remove').click();
  await expect(page.getByText('None recorded.')).toBeVisible();

  await choosePhotos(page, [jpegFile('plate.jpg', await plainPicture('grey').toBuffer())]);
  await expect(control(page, 'Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await control(page, 'Open photo 1').click();
  await control(page, 'Remove photo').click();
  await control(page, 'Remove').click();
  await expect(page.getByText('None added.')).toBeVisible();

  await control(page, 'Edit').click();
  await pick(page, 'Site', 'Hill Road');
  await page.getByRole('switch', { name: 'Retired' }).click();
  await control(page, 'Save unit').click();
  await expect(control(page, 'Harbour Foods · Hill Road')).toBeVisible();
  await expect(page.getByText('Retired', { exact: true })).toBeVisible();
  await expect(control(page, 'Freezer runs warm').first()).toBeVisible();
  await expect(control(page, 'Plan maintenance')).toHaveCount(0);
});

test('one plan is applied to two units, edited, and generates one visit for both', async ({
  page,
  firm,
}) => {
  const { units } = await planJob(firm, { unitCount: 2 });
  await signIn(page, firm.office, `/equipment/${units[0].id}`);
  await control(page, 'Plan maintenance').click();
  await page.getByRole('checkbox', { name: 'Freezer 2' }).click();
  await input(page, 'Next action').fill('Yearly service');
  await page.getByLabel(/^Next due/).fill('2098-10-01');
  await pick(page, 'Template', 'Freezer service');
  await control(page, 'Save plan').click();
  await expect(page.getByRole('alert')).toContainText('Give the interval');
  await input(page, 'Repeat every').fill('12');
  await control(page, 'Save plan').click();
  await expect(page.getByText('Plan saved for 2 units')).toBeVisible();

  await control(page, 'Yearly service').click();
  await expect(screenTitle(page, 'Yearly service')).toBeVisible();
  await control(page, 'Edit').click();
  await expect(input(page, 'Repeat every')).toHaveValue('12');
  await page.getByRole('radio', { name: 'Days' }).click();
  await input(page, 'Repeat every').fill('90');
  await control(page, 'Save plan').click();
  await expect(page.getByText('Every 90 days').filter({ visible: true })).toBeVisible();

  await control(page, 'Generate visit').click();
  await pick(page, 'Technician', firm.technician.name);
  await page.getByRole('checkbox', { name: 'Freezer 2' }).click();
  await control(page, 'Save visit').click();
  await control(page, 'Open request').click();
  await expect(control(page, 'Open visit')).toBeVisible();
  for (const { name } of units) await expect(control(page, name)).toBeVisible();
});
