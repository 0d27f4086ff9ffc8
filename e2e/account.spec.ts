import { DESKTOP, expect, signIn, test } from './support/fixtures';
import { control, input, pick, screenTitle, openUnderMore } from './support/office';

test.use({ serviceWorkers: 'block' });

test('the owner changes a role, which the member’s open app follows, and removes a member', async ({
  page,
  firm,
  newDevice,
}) => {
  const dialog = page.getByRole('dialog').last();
  const theirs = await newDevice(DESKTOP);
  await signIn(theirs, firm.technician);
  await signIn(page, firm.owner);
  await openUnderMore(page, 'Team');

  await page.getByText(firm.technician.email).click();
  await dialog.getByRole('radio', { name: 'Office' }).click();
  await control(dialog, 'Save role').click();
  await expect(page.getByText('Role saved')).toBeVisible();
  await control(theirs, 'Sync center').click();
  await control(theirs, 'Sync now').click();
  await control(theirs, 'More').click();
  await expect(theirs.getByRole('main').getByText('Office', { exact: true })).toBeVisible();

  await page.getByText(firm.office.email).click();
  await control(dialog, 'Remove from team').click();
  await control(page, 'Remove').click();
  await expect(page.getByText(firm.office.email)).toHaveCount(0);
  expect((await firm.office.send('GET', '/customers')).body.code).toBe('member_removed');

  await page.getByRole('table').getByText(firm.owner.email).click();
  await dialog.getByRole('radio', { name: 'Technician' }).click();
  await control(dialog, 'Save role').click();
  await control(page, 'Change my role').click();
  await expect(dialog.getByText('A workspace needs an owner.')).toBeVisible();
});

test('the owner edits the firm’s details, currency and time zone', async ({ page, firm }) => {
  await signIn(page, firm.owner);
  await openUnderMore(page, 'Settings');
  await control(page, 'Edit').click();
  await input(page, 'Firm name').fill('Polar Cooling');
  await input(page, 'Currency').fill('pounds');
  await pick(page, 'Time zone', 'Africa/Accra');
  await control(page, 'Save settings').click();
  await expect(input(page, 'Currency')).toHaveAttribute('aria-invalid', 'true');

  await input(page, 'Currency').fill('GBP');
  await control(page, 'Save settings').click();
  await expect(screenTitle(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('main').getByText('Africa/Accra')).toBeVisible();
  await expect(page.getByRole('navigation').getByText('Polar Cooling')).toBeVisible();
  expect((await firm.office.get('/me')).workspace).toMatchObject({ currency: 'GBP' });
});

test('outside the demo, the subscription screen counts the days and sells nothing', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.owner);
  await openUnderMore(page, 'Subscription');
  await expect(page.getByText('21 days left in your trial')).toBeVisible();
  await expect(page.getByText('The operator of this server sets your subscription')).toBeVisible();
  await expect(control(page, 'Subscribe')).toHaveCount(0);
  await expect(page.getByText(`subscription ${firm.owner.email} active`)).toBeVisible();
  await expect(control(page, 'Contact support')).toHaveCount(0);
  await page.goto('/help/support');
  await expect(page.getByText('This server has no support address')).toBeVisible();
});
