import type { Page } from '@playwright/test';
import { violationsOn } from './support/accessibility';
import {
  createIncidentLink,
  enterCode,
  linkEmailedTo,
  sendProposal,
  takeIssuedLink,
  writeProposal,
} from './support/customer';
import { DESKTOP, expect, newEmail, PHONE, signIn, test } from './support/fixtures';
import { control, input, screenTitle } from './support/office';
import { jpegFile, plannedVisit } from './support/visitForm';

const INACTIVE = 'This link is no longer active';

test.use(PHONE);

async function inspect(page: Page, name: string) {
  for (const { viewport } of [DESKTOP, PHONE]) {
    await page.setViewportSize(viewport);
    const path = `test-results/screens/${viewport.width}-c-${name}.png`;
    await page.screenshot({ path, fullPage: true });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  }
  expect(await violationsOn(page), name).toEqual([]);
}

test('acceptance check 11: a customer who opens a revoked link reads that it is no longer active', async ({
  page,
  context,
  firm,
  newDevice,
}) => {
  const { site, unit } = await plannedVisit(firm);
  const customer = await newDevice(PHONE);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, firm.office, `/equipment/${unit.id}`);
  const first = await createIncidentLink(page);
  await customer.goto(first);
  await expect(customer.getByText('Quay store · Walk-in freezer')).toBeVisible();

  await page.goto(`/sites/${site.id}`);
  const card = page.getByRole('group', { name: 'Link: Walk-in freezer' });
  await control(card, 'Replace link').click();
  await control(page, 'Replace').click();
  await control(page, 'Copy link').click();
  await expect(control(page, 'Copied')).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/390-link-issued.png' });
  const second = await takeIssuedLink(page);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(second);
  await customer.reload();
  await expect(screenTitle(customer, INACTIVE)).toBeVisible();
  await customer.goto(second);
  await expect(screenTitle(customer, 'Report a problem')).toBeVisible();

  await page.screenshot({ path: 'test-results/screens/390-links.png' });
  await control(card, 'Revoke').click();
  await control(page, 'Revoke link').click();
  await expect(page.getByText('No active links')).toBeVisible();
  await customer.reload();
  await expect(screenTitle(customer, INACTIVE)).toBeVisible();
  await inspect(customer, 'inactive');
});

test('the incident pages fit a phone, pass axe, and keep what was typed', async ({
  page,
  firm,
  server,
}) => {
  const { site } = await plannedVisit(firm);
  const { id, revs } = await firm.owner.get(`/workspaces/${firm.workspace.id}`);
  const letterhead = { phone: '+353 20 910 0100', email: 'service@polar.example' };
  await firm.owner.patch(`/workspaces/${id}`, { values: letterhead, baseRevs: revs });
  const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
  const { url } = await firm.office.post('/incident-links', { siteId: site.id, expiresAt });
  const email = newEmail('reporter');
  const text = 'Ice on the </textarea> door\n  since Monday';

  await page.goto(url);
  await inspect(page, 'incident');
  await input(page, 'What is wrong?').fill(text);
  await input(page, 'Your email').fill(email);
  await page.getByLabel('Photos').setInputFiles(jpegFile('door.jpg', Buffer.from('not a photo')));
  await control(page, 'Send report').click();
  await expect(page.getByLabel('Photos')).toHaveAccessibleDescription(/Photo 1 could not be read/);
  await expect(input(page, 'What is wrong?')).toHaveValue(text);
  await inspect(page, 'incident-refused');
  await control(page, 'Send report').click();
  await page.getByText('No email, or the wrong address?').click();
  await inspect(page, 'incident-code');
  await enterCode(page, server, email);
  await expect(screenTitle(page, 'Report received')).toBeVisible();
  await inspect(page, 'incident-received');

  await server.admin('subscription', firm.owner.email, 'expired');
  await page.goto(url);
  await expect(screenTitle(page, 'Please contact Polar Service directly')).toBeVisible();
  await inspect(page, 'after-trial');
});

test('a proposal is written, mended, sent, read with a code and withdrawn', async ({
  page,
  firm,
  server,
  newDevice,
}) => {
  const { request } = await plannedVisit(firm);
  const email = newEmail('buyer');
  await signIn(page, firm.office, `/requests/${request.id}`);
  await writeProposal(page, [
    ['Compressor, supplied and fitted, with a new filter drier', '1', '1140'],
    ['Labour', '2,5', 'sixty'],
  ]);
  await expect(page.getByText('Enter a number, such as 12.5.')).toBeVisible();
  await expect(page.getByText("Customer's email is required.")).toBeVisible();
  await input(page, "Customer's email").fill(email);
  await input(page, 'Unit price').last().fill('60');
  await expect(page.getByText('1,290.00 EUR')).toBeVisible();
  await control(page, 'Save draft').click();
  await expect(control(page, 'Send to customer')).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/390-proposal-draft.png' });
  await control(page, 'Edit').click();
  await input(page, 'Unit price').last().fill('68.01');
  await control(page, 'Save draft').click();
  await sendProposal(page);
  await expect(control(page, 'Edit')).toHaveCount(0);

  const customer = await newDevice(PHONE);
  await customer.goto(await linkEmailedTo(server, email));
  await inspect(customer, 'proposal-gate');
  await control(customer, 'Email me a code').click();
  await input(customer, 'Code').fill('12');
  await control(customer, 'Open proposal').click();
  await expect(input(customer, 'Code')).toHaveAccessibleDescription(/Enter the six digits/);
  await inspect(customer, 'proposal-code');
  await enterCode(customer, server, email);
  await expect(customer.getByRole('row', { name: /^Total/ })).toContainText('1,310.03 EUR');
  await inspect(customer, 'proposal');

  await control(page, 'Withdraw').click();
  await control(page, 'Withdraw proposal').click();
  await expect(page.getByText('Withdrawn', { exact: true }).last()).toBeVisible();
  await control(customer, 'Accept proposal').click();
  await expect(screenTitle(customer, INACTIVE)).toBeVisible();

  await control(page, 'Copy to a new draft').click();
  await input(page, 'Unit price').first().fill('1,050.00');
  await control(page, 'Save draft').click();
  await sendProposal(page);
  await expect(control(page, 'Email again')).toBeVisible();
  await control(page, 'Record a phone answer').click();
  await page.getByRole('radio', { name: 'Accepted' }).click();
  await page.screenshot({ path: 'test-results/screens/390-proposal-by-phone.png' });
  await control(page, 'Save answer').click();
  await expect(page.getByText('Taken by phone by')).toBeVisible();
  const [accepted] = (await firm.office.get('/proposals?status=accepted')).items;
  expect(accepted).toMatchObject({ total: '1220.03', answerTakenBy: firm.office.id });
});
