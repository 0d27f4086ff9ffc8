import { planJob } from '../server/test/support/job';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { button, expectSyncStatus, openStep, textbox } from './support/visitForm';

test.use({ ...PHONE, serviceWorkers: 'block' });

test('parts are recorded offline in three taps, and the office sees them', async ({
  page,
  context,
  firm,
  newDevice,
}) => {
  const { office, technician } = firm;
  const { visit, request, units, planVisit } = await planJob(firm);
  const earlier = await planVisit({ technicianId: office.id });
  await office.post('/used-parts', { visitId: earlier.visit.id, name: 'Filter drier' });
  const fan = await office.post('/parts', { requestId: request.id, name: 'Fan motor', qty: 2 });
  await signIn(page, technician, `/visits/${visit.id}?unit=${units[0].id}`);
  await expect(button(page, 'Add used part')).toBeAttached();
  await context.setOffline(true);

  for (const name of ['Filter drier', 'Fan motor (ordered)']) {
    await button(page, 'Add used part').click();
    await page.getByRole('checkbox', { name }).click();
    await button(page, 'Save used part').click();
  }
  await button(page, 'Add used part').click();
  await page.getByRole('checkbox', { name: 'Fan motor (ordered)' }).click();
  await textbox(page, 'Part').fill('R-404A (kg)');
  await textbox(page, 'Quantity').fill('a bit');
  await button(page, 'Save used part').click();
  await expect(page.getByText('Enter a number, such as 2 or 0.5.')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('sheet.png') });
  expect(await violationsOn(page)).toEqual([]);
  await textbox(page, 'Quantity').fill('1,5');
  await button(page, 'Save used part').click();

  await page.getByRole('button', { name: '1 × Filter drier' }).click();
  await button(page, 'Remove used part').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.screenshot({ path: test.info().outputPath('list.png') });
  await context.setOffline(false);
  await expectSyncStatus(page, 'All synced');
  expect((await office.get(`/used-parts?visitId=${visit.id}`)).items).toMatchObject([
    { name: null },
    { name: 'Fan motor', qty: '2', partId: fan.id, equipmentId: units[0].id },
    { name: 'R-404A (kg)', qty: '1.5', partId: null },
  ]);

  const desk = await newDevice(DESKTOP);
  await signIn(desk, office, `/visits/${visit.id}`);
  await openStep(desk, 'Wrap up');
  await expect(desk.getByRole('heading', { name: /^Parts used/ })).toBeVisible();
  await expect(desk.getByRole('button', { name: '1.5 × R-404A (kg)' })).toContainText('Freezer 1');
});
