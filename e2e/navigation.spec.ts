import { expect, PASSWORD, signIn, test } from './support/fixtures';

test('a link opened while signed out is where sign-in leads', async ({ page, firm }) => {
  const { id } = await firm.office.post('/customers', { name: 'Harbour Foods' });
  await page.goto(`/customers/${id}`);
  await page.getByRole('textbox', { name: /^Email/ }).fill(firm.office.email);
  await page.getByLabel(/^Password/).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Harbour Foods', level: 1 })).toBeVisible();
});

test('a day of clicking keeps few screens in the page, and Back still finds them all', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.office);
  const places = Array.from({ length: 12 }, (_, n) => (n % 2 ? 'Requests' : 'Customers'));
  const heading = (name: string) => page.getByRole('heading', { name, level: 1 });
  for (const name of places) {
    await page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(heading(name)).toBeVisible();
  }
  expect(await page.locator('h1').count()).toBeLessThanOrEqual(5);
  for (const name of places.reverse().slice(1)) {
    await page.goBack();
    await expect(heading(name)).toBeVisible();
  }
});

test('the address never strays while the app opens, so a reload at any moment keeps the place', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.office);
  await expect(page.getByRole('heading', { name: 'My day', level: 1 })).toBeVisible();
  for (const [path, name] of [
    ['/customers', 'Customers'],
    ['/sync', 'Sync center'],
  ]) {
    const seen = new Set<string>();
    page.on('framenavigated', (frame) => seen.add(new URL(frame.url()).pathname));
    await page.goto(path);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    expect([...seen]).toEqual([path]);
  }
});

test('the owner’s side rail fits the window, and the rest is under More', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.owner);
  const rail = page.getByRole('navigation');
  await rail.getByRole('link', { name: 'More' }).click();
  for (const link of await rail.getByRole('link').all())
    await expect(link).toBeInViewport({ ratio: 1 });
  await page.getByRole('main').getByRole('link', { name: 'Team' }).click();
  await expect(page).toHaveURL('/team');
  await expect(rail.getByRole('link', { name: 'More' })).toHaveAttribute('aria-current', 'page');

  await page.setViewportSize({ width: 1280, height: 1300 });
  await expect(rail.getByRole('link', { name: 'Team' })).toHaveAttribute('aria-current', 'page');
});
