import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { startServerProcess } from '../server/test/support/process';
import { downloadAndOpen, openUnit, pill, planColdRoomVisit, reading } from './support/fieldDay';
import { expect, PASSWORD, PHONE, signIn, test as base } from './support/fixtures';
import { control, input } from './support/office';

// It ends every session on its server, so it shares that with no other test.
const test = base.extend({
  server: [
    async ({ demo: _demo }, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});

test('after a restore each person sets a new password, and an owner lets the team back in', async ({
  page: desk,
  newDevice,
  server,
  firm,
}) => {
  const phone = await newDevice(PHONE);
  const visitId = await planColdRoomVisit(firm);
  await signIn(phone, firm.technician);
  await downloadAndOpen(phone);
  await reading(phone, 'Discharge').fill('14');
  await expect.poll(async () => (await firm.office.get('/entries')).items.length).toBe(1);
  await expect(pill(phone)).toHaveText('All synced');
  expect((await server.admin('after-restore', new Date().toISOString())).status).toBe(0);

  await phone.goto('/more');
  await control(phone, 'Sign out').click();
  await expect(phone.getByText('may hold the only copy')).toBeVisible();
  const saved = phone.waitForEvent('download');
  await control(phone, 'Save a copy').click();
  expect(await readFile(await (await saved).path(), 'utf8')).toContain('14 bar');
  await phone.goto(`/visits/${visitId}`);
  await openUnit(phone);
  await reading(phone).fill('4.5');

  async function chooseNewPassword(page: Page, { email }: { email: string }) {
    const earlierCode = await server.codeFor(email);
    await input(page, 'Email').fill(email);
    await page.getByLabel(/^Password/).fill(PASSWORD);
    await control(page, 'Sign in').click();
    await expect(page.getByText('old passwords no longer work')).toBeVisible();
    await control(page, 'Send code').click();
    await expect(input(page, 'Code')).toBeVisible();
    await page.reload();
    await expect.poll(() => server.codeFor(email)).not.toBe(earlierCode);
    await input(page, 'Code').fill(await server.codeFor(email));
    await page.getByLabel(/^New password/).fill('chosen after the restore');
    await control(page, 'Save and sign in').click();
  }
  await control(phone, 'Sign in again').click();
  await chooseNewPassword(phone, firm.technician);
  await expect(phone.getByRole('region').getByText('Waiting for an owner')).toBeVisible();

  await desk.goto('/sign-in');
  await chooseNewPassword(desk, firm.owner);
  await control(desk, 'Review the restore').click();
  await expect(control(desk, 'Finish the review')).toBeDisabled();
  await control(desk.getByRole('group', { name: firm.office.name }), 'Remove from team').click();
  await control(desk, 'Remove').click();
  await control(desk.getByRole('group', { name: firm.technician.name }), 'Confirm').click();
  await control(desk, 'Finish the review').click();
  await expect(desk).toHaveURL('/day');
  await expect(control(desk, 'Review the restore')).toHaveCount(0);

  await expect(pill(phone)).toHaveText('All synced', { timeout: 20_000 });
  await desk.goto(`/visits/${visitId}/history`);
  await expect(desk.getByText(/4\.5/).first()).toBeVisible();
});
