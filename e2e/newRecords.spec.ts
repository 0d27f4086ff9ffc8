import { expect, signIn, test } from './support/fixtures';
import { control, input, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });
test.beforeEach(({ page, firm }) => signIn(page, firm.office));

const namesAt = async (firm, path) =>
  (await firm.office.get(path)).items.map(({ name }) => name).sort();

async function newUnitPath({ office }) {
  const customer = await office.post('/customers', { name: 'Harbour Foods' });
  const site = await office.post('/sites', { customerId: customer.id, name: 'Quay store' });
  return `/equipment/new?siteId=${site.id}`;
}

async function saveWithAnswerLost(page, route, button) {
  await page.route(`**/api/${route}`, (sent) => sent.fetch().then(() => sent.abort()), {
    times: 1,
  });
  await control(page, button).click();
  await expect(page.getByText('The server could not be reached.')).toBeVisible();
}

/** Types until a reload shows that the draft was stored. */
const typeAndReload = (page, text) =>
  expect(async () => {
    await input(page, 'Name').fill(text);
    await page.reload();
    await expect(input(page, 'Name')).toHaveValue(text, { timeout: 5000 });
  }).toPass();

test('two tabs keep their own drafts, and make two units', async ({ page, context, firm }) => {
  const path = await newUnitPath(firm);
  await page.goto(path);
  await control(page, 'Save unit').click();
  await expect(input(page, 'Name')).toHaveAccessibleDescription(/Enter a name, or another detail/);
  await typeAndReload(page, 'Oven right');

  const second = await context.newPage();
  await second.goto(path);
  await expect(input(second, 'Name')).toHaveValue('');
  await typeAndReload(second, 'Oven left');
  await page.reload();
  await expect(input(page, 'Name')).toHaveValue('Oven right');

  await control(page, 'Save unit').click();
  await expect(screenTitle(page, 'Oven right')).toBeVisible();
  await second.reload();
  await control(second, 'Save unit').click();
  await expect(screenTitle(second, 'Oven left')).toBeVisible();
  expect(await namesAt(firm, '/equipment')).toEqual(['Oven left', 'Oven right']);
});

test('after a lost answer, the same unit is one record and another is a second', async ({
  page,
  firm,
}) => {
  const path = await newUnitPath(firm);
  await page.goto(path);
  await input(page, 'Name').fill('Oven right');
  await saveWithAnswerLost(page, 'equipment', 'Save unit');
  await control(page, 'Try again').click();
  await expect(screenTitle(page, 'Oven right')).toBeVisible();

  await control(page, 'Back').click();
  await control(page, 'Add unit').click();
  await input(page, 'Name').fill('Oven left');
  await saveWithAnswerLost(page, 'equipment', 'Save unit');
  await page.reload();
  await expect(page.getByText('“Oven left” was already saved')).toBeVisible();
  await input(page, 'Name').fill('Fryer');
  await input(page, 'Location').fill('Kitchen');
  await control(page, 'Save unit').click();
  await expect(screenTitle(page, 'Fryer')).toBeVisible();
  expect((await firm.office.get('/equipment')).items).toMatchObject([
    { name: 'Fryer', location: 'Kitchen' },
    { name: 'Oven left', location: null },
    { name: 'Oven right', location: null },
  ]);
});

test('a change typed after a lost answer asks before it makes a second record', async ({
  page,
  firm,
}) => {
  await page.goto('/customers/new');
  await input(page, 'Name').fill('Nordkil');
  await saveWithAnswerLost(page, 'customers', 'Save customer');
  await input(page, 'Name').fill('Nordkyl');
  await control(page, 'Try again').click();
  await expect(page.getByRole('dialog')).toContainText('“Nordkil” was already saved');
  await control(page, 'Cancel').click();
  await control(page, 'Keep only the first').click();
  await expect(screenTitle(page, 'Nordkil')).toBeVisible();
  expect(await namesAt(firm, '/customers')).toEqual(['Nordkil']);
});

test('Back to an earlier form of the same draft makes another record', async ({ page, firm }) => {
  await page.goto('/customers/new');
  await typeAndReload(page, 'Nordkyl');
  await control(page.getByRole('navigation'), 'Customers').click();
  await control(page, 'Add customer').click();
  await control(page, 'Save customer').click();
  await expect(screenTitle(page, 'Nordkyl')).toBeVisible();

  await page.goBack();
  await page.goBack();
  await input(page, 'Name').fill('Polar Foods');
  await control(page, 'Save customer').click();
  await expect(screenTitle(page, 'Polar Foods')).toBeVisible();
  expect(await namesAt(firm, '/customers')).toEqual(['Nordkyl', 'Polar Foods']);
});

test('a new template never becomes a version of another', async ({ page, firm }) => {
  await page.goto('/templates/new');
  await input(page, 'Name').fill('Boiler');
  await input(page, 'Label').fill('Flue clear');
  await saveWithAnswerLost(page, 'templates', 'Publish version 1');
  await page.reload();
  await expect(page.getByText('“Boiler” was already saved')).toBeVisible();
  await input(page, 'Name').fill('Chiller');
  await control(page, 'Publish version 1').click();
  await expect(screenTitle(page, 'Chiller')).toBeVisible();
  expect(await namesAt(firm, '/templates')).toEqual(expect.arrayContaining(['Boiler', 'Chiller']));
});
