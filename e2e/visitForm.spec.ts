import { planJob } from '../server/test/support/job';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import {
  button,
  expectSaved,
  expectSyncStatus,
  openStep,
  plannedVisit,
  textbox,
} from './support/visitForm';

test.use(PHONE);

async function openUnit(page, firm, items?) {
  const job = await plannedVisit(firm, items);
  await signIn(page, firm.technician, `/visits/${job.visit.id}`);
  await openStep(page, 'Walk-in freezer');
  return job;
}

async function answersOf(firm, { visit, items }) {
  const { items: entries } = await firm.office.get(`/entries?visitId=${visit.id}`);
  return items.map(({ id }) => entries.find(({ itemId }) => itemId === id)?.value ?? null);
}

test('field case 2: killed with the cursor in a reading, it reopens there with the value', async ({
  page,
  context,
  firm,
}) => {
  const items = Array.from({ length: 300 }, (_, index) => ({
    label: `Probe ${index + 1}`,
    kind: 'reading',
  }));
  const job = await openUnit(page, firm, items);
  await context.route('**/api/sync', (route) => route.abort());
  await page.goto(`/visits/${job.visit.id}?unit=${job.unit.id}&item=${job.items[199].id}`);
  await textbox(page, 'Probe 200').click();
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Probe 201')).toBeFocused();
  await page.keyboard.type('4.50');
  await expectSaved(page);
  expect(await page.getByRole('textbox').count(), 'only the items near are drawn').toBeLessThan(40);

  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(`/visits/${job.visit.id}`);
  await expect(textbox(reopened, 'Probe 201')).toHaveValue('4.50');
  await expect(textbox(reopened, 'Probe 201')).toBeInViewport();
});

test('field case 16: 1,5, -18.5 without a minus key, and 123,.,123', async ({ page, firm }) => {
  const job = await openUnit(page, firm);
  const air = page.getByRole('group', { name: 'Item 2' });
  await textbox(page, 'Air temperature').tap();
  await page.keyboard.type('18');
  await air.getByRole('button', { name: 'Decimal mark' }).tap();
  await air.getByRole('button', { name: 'Minus sign' }).tap();
  await page.keyboard.type('5');
  await air.getByRole('button', { name: 'Next' }).tap();
  await page.keyboard.type('1,5');
  await expect.poll(() => answersOf(firm, job)).toEqual([null, '-18.5', '1.5']);

  await textbox(page, 'Air temperature').clear();
  await page.keyboard.type('-17.5');
  await expect(air).toContainText('Above normal: -22 to -18 °C');
  await textbox(page, 'Suction pressure').clear();
  await page.keyboard.type('123,.,123');
  await expect.poll(() => answersOf(firm, job)).toEqual([null, '-17.5', null]);
  await page.reload();
  await expect(textbox(page, 'Suction pressure')).toHaveValue('123,.,123');
  await expect(page.getByRole('alert')).toHaveText(/one decimal mark/);
});

test('where the point groups thousands, 1.234 asks which was meant', async ({
  newDevice,
  firm,
}) => {
  const page = await newDevice({ ...PHONE, locale: 'de-DE' });
  const job = await openUnit(page, firm);
  await textbox(page, 'Suction pressure').pressSequentially('1.234');
  await button(page, '1,234 bar').click();
  await expect(textbox(page, 'Suction pressure')).toHaveValue('1,234');
  await expect.poll(() => answersOf(firm, job)).toEqual([null, null, '1.234']);
});

test('work found on site: a unit, a part, corrections and a new job, all offline', async ({
  page,
  context,
  firm,
}) => {
  const { site, unit, visit } = await openUnit(page, firm);
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'Fail' }).click();
  await button(page, 'Add part: Door seal').click();
  await button(page, 'Save part').click();
  await expect(page.getByRole('alert')).toHaveText('Part is required.');
  await textbox(page, 'Part').fill('Door gasket');
  await textbox(page, 'Quantity').fill('2');
  await button(page, 'Save part').click();

  await page.getByRole('button', { name: /^Details and history/ }).click();
  await button(page, 'Edit unit').click();
  await textbox(page, 'Serial number').fill('000123');
  await button(page, 'Save unit').click();

  await openStep(page, 'The job');
  await button(page, 'Edit site notes').click();
  await textbox(page, 'Notes').fill('Key safe by the dock');
  await button(page, 'Save notes').click();
  await page.getByRole('button', { name: /^Add a new unit/ }).click();
  await textbox(page, 'Name').fill('Ice machine');
  await button(page, 'Save unit').click();
  await textbox(page, 'Suction pressure').fill('2.1');

  await openStep(page, 'The job');
  await page.getByRole('link', { name: /^Start another job here/ }).click();
  await textbox(page, 'Title').fill('Ice machine leaks');
  await page.getByRole('checkbox', { name: 'Ice machine' }).click();
  await page.getByRole('button', { name: /^Template/ }).click();
  await page.getByRole('button', { name: 'Freezer check' }).click();
  await button(page, 'Create job').click();
  await expect(page.getByRole('heading', { name: 'Ice machine leaks' })).toBeVisible();
  await openStep(page, 'Ice machine');
  await page.getByRole('radio', { name: 'Pass' }).click();
  await expectSaved(page);

  await context.setOffline(false);
  await expectSyncStatus(page, 'All synced');
  const { get } = firm.office;
  const units = (await get(`/equipment?siteId=${site.id}`)).items;
  const added = units.find(({ name }) => name === 'Ice machine');
  expect(units.find(({ id }) => id === unit.id).serial).toBe('000123');
  expect((await get(`/sites/${site.id}`)).notes).toBe('Key safe by the dock');
  expect((await get(`/visits/${visit.id}`)).equipmentIds).toEqual([unit.id, added.id]);
  expect((await get('/parts')).items).toMatchObject([
    { name: 'Door gasket', qty: 2, equipmentId: unit.id, status: 'to_order' },
  ]);
  expect((await get('/visits')).items.filter(({ id }) => id !== visit.id)).toMatchObject([
    { technicianId: firm.technician.id, equipmentIds: [added.id], status: 'in_progress' },
  ]);
});

test('a visit that is not downloaded says so offline, and opens once back online', async ({
  page,
  context,
  firm,
}) => {
  await plannedVisit(firm, undefined, Date.now() + 3 * 86_400_000);
  await signIn(page, firm.technician, '/day');
  const card = page.getByRole('link', { name: /Freezer too warm/ });
  await card.waitFor();
  await context.setOffline(true);
  await card.click();
  await expect(page.getByText(/not on this device, and you are offline/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('0 of 3 done').first()).toBeVisible();

  await page.goto(`/visits/${crypto.randomUUID()}`);
  await expect(page.getByText('Visit not found')).toBeVisible();
});

test('every step passes axe on a phone and on a desktop', async ({ page, firm }) => {
  await openUnit(page, firm);
  await page.getByRole('radio', { name: 'Fail' }).click();
  await textbox(page, 'Air temperature').fill('4');
  await textbox(page, 'Suction pressure').fill('1,234');
  for (const { viewport } of [PHONE, DESKTOP]) {
    await page.setViewportSize(viewport);
    for (const step of ['The job', 'Walk-in freezer', 'Wrap up']) {
      await openStep(page, step);
      const violations = await violationsOn(page);
      expect(violations, `${step} at ${viewport.width} px`).toEqual([]);
    }
  }
});

test('after the trial the add buttons are disabled, with the reason', async ({
  page,
  firm,
  server,
}) => {
  const { visit } = await plannedVisit(firm);
  await server.admin('subscription', firm.owner.email, 'expired');
  await signIn(page, firm.technician, `/visits/${visit.id}`);
  await expect(page.getByRole('button', { name: /^Add a new unit/ })).toBeDisabled();
  await openStep(page, 'Wrap up');
  for (const name of ['Add finding', 'Add work done', 'Add photo', 'Add needed part']) {
    await expect(button(page, name)).toBeDisabled();
    await expect(button(page, name).locator('..')).toContainText('subscription has ended');
  }
});

test('the form stays where it is when the pill grows', async ({ page, context, firm }) => {
  const { visit, units } = await planJob(firm, { unitCount: 2 });
  await signIn(page, firm.technician, `/visits/${visit.id}?unit=${units[0].id}`);
  await expectSyncStatus(page, 'All synced');
  await context.setOffline(true);
  const before = await button(page, 'Next step').boundingBox();
  await page.getByRole('radio', { name: 'Pass' }).click();
  await expectSyncStatus(page, 'Offline · 1 waiting');
  expect(await button(page, 'Next step').boundingBox()).toEqual(before);
  await page.screenshot({ path: test.info().outputPath('form.png') });
});
