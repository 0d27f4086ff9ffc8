import { DESKTOP, expect, newEmail, PASSWORD, PHONE, signIn, test } from './support/fixtures';
import { JOB, planJob } from './support/office';
import {
  button,
  choosePhotos,
  expectSaved,
  expectSyncStatus,
  jpegFile,
  openStep,
  plainPicture,
  textbox,
} from './support/visitForm';

const READING = 'Supply voltage';

test.use(PHONE);

test('the main job: planned, done offline, synced, seen by the office, and a conflict resolved', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const account = { name: 'Olive Owens', email: newEmail(), password: PASSWORD };

  await test.step('sign up, verify and set up the workspace', async () => {
    await page.goto('/sign-up');
    await textbox(page, 'Your name').fill(account.name);
    await textbox(page, 'Email').fill(account.email);
    await page.getByLabel(/^Password/).fill(account.password);
    await button(page, 'Create account').click();
    await textbox(page, 'Code').fill(await server.codeFor(account.email));
    await button(page, 'Verify').click();
    await textbox(page, 'Firm name').fill('Polar Service');
    await textbox(page, 'Currency').fill('EUR');
    await button(page, 'Create workspace').click();
    await page.waitForURL('/day');
  });

  await test.step('create the job and download it', async () => {
    await planJob(page, { technician: account.name });
    await page.goto('/day');
    await button(page, 'Download all').click();
    await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  });

  await test.step('offline, record readings and a photo, and reload', async () => {
    await context.setOffline(true);
    await page.getByRole('link', { name: JOB.title }).click();
    await openStep(page, JOB.unit);
    await textbox(page, READING).pressSequentially('231');
    await page.keyboard.press('Enter');
    await page.keyboard.type('4,50');
    await openStep(page, 'Wrap up');
    await choosePhotos(page, [jpegFile('plate.jpg', await plainPicture('grey').toBuffer())]);
    await expect(page.getByText('To upload')).toBeVisible();
    await expectSaved(page);

    await page.reload();
    await expect(button(page, 'Open photo 1').locator('img')).toBeAttached();
    await openStep(page, JOB.unit);
    await expect(textbox(page, READING)).toHaveValue('231');
    await expectSyncStatus(page, /^Offline · \d+ waiting$/);
  });

  const office = await newDevice(DESKTOP);

  await test.step('back online it syncs, and an office browser shows the work', async () => {
    await context.setOffline(false);
    await expectSyncStatus(page, 'All synced');
    await signIn(office, account);
    await office.goto(new URL(page.url()).pathname);
    await openStep(office, 'Wrap up');
    await expect(button(office, 'Open photo 1').locator('img')).toBeAttached();
    await openStep(office, JOB.unit);
    await expect(textbox(office, READING)).toHaveValue('231');
    await expect(textbox(office, 'Running current')).toHaveValue('4.50');
  });

  await test.step('two devices edit one reading, and the second resolves the conflict', async () => {
    await office.context().setOffline(true);
    await textbox(office, READING).fill('229');
    await textbox(page, READING).fill('233');
    await expectSaved(page);
    await expectSyncStatus(page, 'All synced');
    await office.context().setOffline(false);

    await office.getByRole('link', { name: 'Changed in two places. Review' }).click();
    await expect(office.getByRole('radio', { name: /^From this device/ })).toContainText('229');
    await office.getByRole('radio', { name: /^From your other device.*233/ }).click();
    await button(office, 'Keep the other device’s').click();
    await expect(textbox(office, READING)).toHaveValue('233');
    await expectSyncStatus(office, 'All synced');
    await expect(office.getByText(/changed in two places/i)).toHaveCount(0);
  });
});
