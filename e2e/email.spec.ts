import { DESKTOP, expect, newEmail, PHONE, signIn, test } from './support/fixtures';
import { openUnit, planColdRoomVisit, press, reading } from './support/fieldDay';
import { control, input } from './support/office';
import { sign } from './support/signing';
import { expectSyncStatus } from './support/visitForm';

test.use({ ...PHONE, serviceWorkers: 'block' });

test('a mistyped address holds up no report, and is mended offline; the office sends it again', async ({
  page,
  context,
  firm,
  server,
  newDevice,
}) => {
  const visitId = await planColdRoomVisit(firm);
  const [known, other] = [newEmail('manager'), newEmail('accounts')];
  const [{ id, revs }] = (await firm.office.get('/customers')).items;
  await firm.office.patch(`/customers/${id}`, { values: { email: known }, baseRevs: revs });
  await signIn(page, firm.technician, `/visits/${visitId}`);
  await openUnit(page);
  await context.setOffline(true);
  await reading(page).fill('2.1');
  await press(page, 'Complete');
  await press(page, 'Preview report');

  const address = input(page, "Customer's email");
  await expect(page.getByRole('checkbox', { name: 'Email the report' })).toBeChecked();
  await expect(address).toHaveValue(known);
  await address.fill(known.replace('@', ' '));
  await sign(page);
  await expect(address).toHaveAccessibleDescription(/Enter an address such as/);
  await page.screenshot({ path: 'test-results/screens/390-email-offer.png' });
  await press(page, 'Generate PDF');
  await expect(page.getByText('The report is saved, but not emailed yet.')).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/390-email-mistyped.png' });
  await address.fill(known);
  await press(page, 'Send email');
  await expect(page.getByText(`It will be emailed to ${known}`)).toBeVisible();

  await context.setOffline(false);
  await expectSyncStatus(page, 'All synced');
  expect(await server.emailTo(known)).toMatch(/Quay depot.*Attached: Service-report/);

  const desk = await newDevice(DESKTOP);
  await signIn(desk, firm.office, `/visits/${visitId}/reports`);
  await expect(desk.getByText(new RegExp(`^Emailed to ${known}`))).toBeVisible();
  await control(desk, 'Email again').click();
  await input(desk, "Customer's email").fill(other);
  await control(desk, 'Send email').dblclick();
  await expect(desk.getByText(new RegExp(`^Emailed to ${other}`))).toBeVisible();
  await desk.screenshot({ path: 'test-results/screens/1280-email-sent.png' });
  expect(server.lines.filter((line) => /^Email to (manager|accounts)-/.test(line))).toHaveLength(2);
});
