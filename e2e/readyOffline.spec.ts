import { readFile } from 'node:fs/promises';
import { fileForm } from '../server/test/support/client';
import { planJob } from '../server/test/support/job';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { button, openStep, plainPicture, textbox } from './support/visitForm';

const ANDROID = 'Mozilla/5.0 (Linux; Android 15; K) Chrome/140.0.0.0 Mobile Safari/537.36';

test.use({ ...PHONE, serviceWorkers: 'block', userAgent: ANDROID });

test('today’s visit is ready unasked, and its manual and the customer’s photo open offline', async ({
  page,
  context,
  firm,
}) => {
  const { office } = firm;
  const job = await planJob(firm);
  const address = { values: { addressText: '1 Quay Road\nCork' }, baseRevs: job.site.revs };
  await office.patch(`/sites/${job.site.id}`, address);
  async function attach(collection, ownerType, ownerId, bytes, caption) {
    const { fileKey, mime } = await office.post('/files', fileForm(bytes, caption));
    await office.post(`/${collection}`, { ownerType, ownerId, fileKey, mime, caption });
  }
  const manual = 'Turn it off and on again. '.repeat(50_000);
  await attach('documents', 'equipment', job.units[0].id, manual, 'Freezer manual.txt');
  await attach(
    'photos',
    'request',
    job.request.id,
    await plainPicture('teal').toBuffer(),
    'Ice on the door',
  );

  await signIn(page, firm.technician);
  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
  const lacking = page.getByText('1 document not on this device (1.3 MB)');
  await expect(lacking).toBeVisible();
  await button(page, 'Download all').click();
  await expect(page.getByText(/not on this device|Downloading/)).toHaveCount(0);
  await expect(button(page, 'Download all')).toBeEnabled();

  await context.setOffline(true);
  await page.getByRole('link', { name: job.request.title }).click();
  await expect(page.getByRole('img', { name: 'Ice on the door' }).first()).toBeAttached();
  await expect(button(page, 'Maps')).toBeVisible();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy address').click();
  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1 Quay Road\nCork');

  await openStep(page, 'Freezer 1');
  const opening = page.waitForEvent('download');
  await page.getByRole('button', { name: /Freezer manual.txt/ }).click();
  expect(await readFile(await (await opening).path(), 'utf8')).toBe(manual);
});

test('a new job starts at a site that was never downloaded', async ({ page, firm }) => {
  const customer = await firm.office.post('/customers', { name: 'Seaside Hotel' });
  const site = await firm.office.post('/sites', { customerId: customer.id, name: 'Kitchen' });
  await signIn(page, firm.technician);
  await page.getByRole('link', { name: 'New job' }).click();
  await page.getByRole('button', { name: /^Site/ }).click();
  await textbox(page, 'Search').fill('seaside');
  await page.getByRole('button', { name: /Seaside Hotel/ }).click();
  await page.getByRole('textbox', { name: /^Title/ }).fill('Ice machine leaks');
  await button(page, 'Create job').click();
  await expect(page.getByRole('heading', { name: /Seaside Hotel/ })).toBeVisible();
  await expect
    .poll(async () => (await firm.office.get('/visits')).items)
    .toMatchObject([{ siteId: site.id, technicianId: firm.technician.id }]);
});
