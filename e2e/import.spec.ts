import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fileForm } from '../server/test/support/client';
import { CHECKLISTS, firmRows, workbookOf } from '../server/test/support/imports';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';

const FILE = `Anlagen 2026\r\nKunde;Site;Name;Serial;Installed\r\nBäckerei Müller;München;Kühlraum;000123;01/02/2024\r\nBäckerei Müller;München;Freezer;KT482207;2005\r\n`;

const buttonOn = (page: Page) => (name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    buttonOn(page)('Choose a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadBy(page: Page, label: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonOn(page)(label).click(),
  ]);
  return readFile(await download.path());
}

test('the office settles what a file leaves open, imports it once, and exports it', async ({
  firm,
  newDevice,
}, { outputDir }) => {
  const earlier = 'Customer,Site,Name,Serial\nBäckerei Müller,Lager,Chiller,KT48-2207';
  await firm.office.post('/imports/equipment', fileForm(earlier));
  const page = await newDevice(PHONE);
  const button = buttonOn(page);
  await signIn(page, firm.office, '/import');
  await chooseFile(page, 'units.csv', Buffer.from(FILE, 'latin1'));

  await page.getByRole('radio', { name: /^Bäckerei.*Western European, Windows/ }).click();
  await expect(page.getByText('No column is called Customer')).toBeVisible();
  await button(/^Customer\s*Not imported/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kunde/ })
    .click();
  await expect(page.getByText('could be 1 February 2024 or 2 January 2024')).toBeVisible();
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await expect(page.getByText('Answer 1 question first')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.screenshot({ path: `${outputDir}/preview.png` });
  expect(await violationsOn(page)).toEqual([]);

  await page.getByRole('radio', { name: 'Yes, Chiller, KT48-2207 at Lager' }).click();
  await expect(page.getByText('Moves here from Bäckerei Müller · Lager')).toBeVisible();
  await button('Import 2 units').evaluate((one: HTMLElement) => [one.click(), one.click()]);
  await expect(
    page.getByRole('status').filter({ hasText: '1 new unit · 1 unit updated' }),
  ).toBeVisible();
  expect(String(await downloadBy(page, 'Export CSV'))).toContain(
    'Bäckerei Müller,München,,Kühlraum,,,,,000123,2024-02-01',
  );

  const [freezer] = (await firm.office.get('/equipment?name=Freezer')).items;
  await page.goto(`/equipment/${freezer.id}/edit`);
  const installed = page.getByRole('textbox', { name: /^Installed/ });
  await expect(installed).toHaveValue('2005');
  await installed.fill('3/2005');
  await page.screenshot({ path: `${outputDir}/installed.png` });
  await button(/^Save/).click();
  await expect(page.getByText('Mar 2005')).toBeVisible();
});

test('a workbook of 900 units becomes labels and due maintenance in a few clicks, and is undone', async ({
  firm,
  newDevice,
}, { outputDir }) => {
  test.slow();
  for (const name of CHECKLISTS) {
    await firm.office.post('/templates', { name, items: [{ label: 'Clean', kind: 'check' }] });
  }
  const page = await newDevice(DESKTOP);
  const button = buttonOn(page);
  const patiently = { timeout: 60_000 };
  await signIn(page, firm.office);
  await page.getByRole('link', { name: 'Customers', exact: true }).click();
  await page.getByRole('link', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, 'Register.xlsx', workbookOf({ Units: firmRows(900) }));
  await button('Import 900 units').click(patiently);
  await expect(page.getByRole('progressbar')).toBeVisible(patiently);
  await expect(page.getByText('The file is imported')).toBeVisible(patiently);
  await expect(
    page.getByText('200 new sites · 900 new contracts · 900 new plans').first(),
  ).toBeVisible();
  await page.screenshot({ path: `${outputDir}/imported.png` });

  const labels = (await downloadBy(page, 'Print labels')).toString('latin1');
  expect(labels.match(/\/Type \/Page\b/g)).toHaveLength(Math.ceil(900 / 14));
  await page.getByRole('link', { name: 'Open the planner' }).click();
  const waiting = page.getByRole('group', { name: 'Unplanned work' });
  await expect(waiting.getByText(/Store 0\b/)).toBeVisible();
  await page.screenshot({ path: `${outputDir}/planner.png` });

  const [{ id, revs }] = (await firm.office.get('/equipment?tag=T-1')).items;
  await firm.office.patch(`/equipment/${id}`, { values: { location: 'Bar' }, baseRevs: revs });
  await page.goto('/import');
  await button('Undo Register.xlsx').click();
  await expect(page.getByText('It has been changed since.')).toBeVisible(patiently);
  await expect(page.getByText('899 units, 199 sites, 49 customers')).toBeVisible();
  await page.screenshot({ path: `${outputDir}/undo.png` });
  expect(await violationsOn(page)).toEqual([]);
  await button('Undo import').click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible(patiently);
  expect((await firm.office.get('/equipment')).items).toMatchObject([{ id }]);
});
