import { expect, signIn, test } from './support/fixtures';
import { control, input, screenTitle } from './support/office';

test.beforeEach(({ page, firm }) => signIn(page, firm.office));

test('bad input is named at its field, and nothing typed is lost', async ({ page, context }) => {
  await page.goto('/customers/new');
  await input(page, 'Email').fill('not an address');
  await control(page, 'Save customer').click();
  await expect(input(page, 'Name')).toHaveAccessibleDescription('Name is required.');
  await expect(input(page, 'Name')).toBeFocused();
  await expect(input(page, 'Email')).toHaveAccessibleDescription(
    'Enter an address such as name@example.com.',
  );
  await expect(input(page, 'Email')).toHaveValue('not an address');

  await context.setOffline(true);
  await expect(control(page, 'Save customer')).toBeDisabled();
  await expect(page.getByText('Connection needed to save')).toBeVisible();
  await context.setOffline(false);
  await expect(control(page, 'Save customer')).toBeEnabled();
});

test('a draft comes back after a reload, until it is discarded or saved', async ({ page }) => {
  const notice = page.getByText('Draft recovered');
  await page.goto('/customers/new');
  await input(page, 'Name').fill('Łódź Chłodnie');
  await expect(async () => {
    await input(page, 'Phone').fill('0123');
    await page.reload();
    await expect(input(page, 'Phone')).toHaveValue('0123', { timeout: 3000 });
  }).toPass();
  await expect(notice).toBeVisible();
  await expect(input(page, 'Name')).toHaveValue('Łódź Chłodnie');

  await control(page, 'Discard draft').click();
  await control(page, 'Discard').click();
  await expect(input(page, 'Name')).toHaveValue('');
  await expect(notice).toBeHidden();

  await input(page, 'Name').fill('Nordkyl');
  await control(page, 'Save customer').click();
  await expect(screenTitle(page, 'Nordkyl')).toBeVisible();
  await control(page, 'Back').click();
  await control(page, 'Add customer').click();
  await expect(input(page, 'Name')).toHaveValue('');
});

test('two people edit one record: other fields merge, and the same field is reviewed', async ({
  page,
  firm,
  newDevice,
}) => {
  const { id } = await firm.office.post('/customers', { name: 'Nordkyl', phone: '100' });
  const colleague = await newDevice();
  await signIn(colleague, firm.owner);
  for (const editor of [page, colleague]) await editor.goto(`/customers/${id}/edit`);

  await input(page, 'Name').fill('Nordkyl Ltd');
  await input(page, 'Phone').fill('222');
  await input(colleague, 'Name').fill('Nordkyl Group');
  await input(colleague, 'Phone').fill('333');
  await input(colleague, 'Email').fill('desk@nordkyl.test');
  await control(colleague, 'Save customer').click();
  await expect(screenTitle(colleague, 'Nordkyl Group')).toBeVisible();

  // The reloaded form reads the colleague's version, but its draft still began from the older one.
  await page.reload();
  await expect(page.getByText('Draft recovered')).toBeVisible();
  await control(page, 'Save customer').click();
  const review = page.getByRole('dialog');
  await expect(review.getByRole('radiogroup')).toHaveCount(2);
  await expect(control(review, 'Save my choice')).toBeDisabled();
  await review.getByRole('radio').filter({ hasText: 'Nordkyl Ltd' }).click();
  await review
    .getByRole('radio')
    .filter({ hasText: 'Olive Owens' })
    .filter({ hasText: '333' })
    .click();
  await control(review, 'Save my choice').click();

  await expect(screenTitle(page, 'Nordkyl Ltd')).toBeVisible();
  expect(await firm.office.get(`/customers/${id}`)).toMatchObject({
    name: 'Nordkyl Ltd',
    phone: '333',
    email: 'desk@nordkyl.test',
  });
});
