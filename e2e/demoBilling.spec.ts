import { expect, signIn, test } from './support/fixtures';
import { control } from './support/office';

test.use({ demo: true });

test('in the demo the owner can expire, restore and buy the subscription', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.owner);
  await control(page, 'Subscription').click();
  await page.getByRole('radio', { name: 'Expired' }).click();
  await expect(page.getByText('Read only', { exact: true })).toBeVisible();
  await control(page, 'Restore purchase').click();
  await expect(page.getByText('There is no purchase to restore')).toBeVisible();

  await control(page, 'Subscribe').click();
  await expect(page.getByText('Your subscription is active')).toBeVisible();
  await expect(page.getByText('Read only', { exact: true })).toHaveCount(0);
  await control(page, 'Restore purchase').click();
  await expect(page.getByText('Subscription restored')).toBeVisible();
});
