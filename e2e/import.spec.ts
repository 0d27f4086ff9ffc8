import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';

const FILE = `Anlagen 2026\r\nKunde;Site;Name;Serial;Installed\r\nBäckerei Müller;München;Kühlraum;000123;01/02/2024\r\nBäckerei Müller;München;Freezer;;\r\n`;

for (const [size, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`the office remaps, previews, imports and exports a register, at ${size} size`, async ({
    firm,
    newDevice,
  }, { outputDir }) => {
    const page = await newDevice(device);
    const button = (name: string | RegExp) => page.getByRole('button', { name });
    await signIn(page, firm.office);
    await page.goto('/import');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button('Choose a file').click(),
    ]);
    await chooser.setFiles({
      name: 'units.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(FILE, 'latin1'),
    });
    await page.getByRole('radio', { name: /^Bäckerei.*Western European, Windows/ }).click();
    await expect(page.getByText('No column is called Customer')).toBeVisible();

    await button(/^Customer\s*Not imported/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Kunde/ })
      .click();
    await expect(page.getByText('could be 1 February 2024 or 2 January 2024')).toBeVisible();
    await expect(button(/^Import 1 unit/)).toBeDisabled();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.screenshot({ path: `${outputDir}/preview.png` });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

    await page.getByRole('radio', { name: /^Day first/ }).click();
    await expect(page.getByText('Installed: 2024-02-01')).toBeVisible();
    expect((await firm.office.get('/equipment')).items).toEqual([]);
    await button('Import 2 units').click();
    await expect(page.getByText('The file is imported')).toBeVisible();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button('Export CSV').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Bäckerei Müller,München,,Kühlraum,,,,,000123,2024-02-01',
    );
    await page.screenshot({ path: `${outputDir}/imported.png` });
  });
}
