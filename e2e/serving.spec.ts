import { expect, signIn, test } from './support/fixtures';

test('the built app opens from the server, and a member signs in', async ({ page, firm }) => {
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));
  await signIn(page, firm.technician);
  await expect(page).toHaveURL('/day');
  expect(crashes).toEqual([]);
});
