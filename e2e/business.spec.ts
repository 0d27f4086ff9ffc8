import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { attachDocument, completeVisit, filesInZip } from '../server/test/support/exports';
import { planJob } from '../server/test/support/job';
import { textInPdf } from '../server/test/support/pdf';
import { DESKTOP, expect, signIn, test } from './support/fixtures';
import { openUnderMore } from './support/office';

test.use(DESKTOP);

async function downloadedBy(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  return readFile(await (await started).path());
}

test('the owner reads indicators and exports an invoicing package, an evidence pack and the workspace', async ({
  page,
  firm,
}) => {
  const job = await planJob(firm);
  await firm.office.post('/parts', {
    requestId: job.request.id,
    name: 'Fan motor',
    status: 'received',
  });
  await completeVisit(firm.technician, job, '2025-03-10T09:00:00Z', 90);
  const warranty = { equipmentId: job.units[0].id, kind: 'warranty', endsAt: '2025-03-10' };
  await firm.office.post('/coverage', warranty);
  const manual = await attachDocument(firm.office, job.units[0].id, 'Purchase invoice');
  const open = (name: string) => page.getByRole('link', { name, exact: true }).click();
  const field = (name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true });
  async function chooseMarch() {
    await field('From').fill('2025-03-01');
    await field('To').fill('2025-03-31');
  }
  await signIn(page, firm.owner);

  await open('Indicators');
  await field('To').fill('2025-03-31');
  await expect(page.getByText('The end cannot be before the start.')).toBeVisible();
  await chooseMarch();
  await page.reload();
  await expect(page.getByRole('group', { name: 'Visits completed' })).toHaveText(
    '1Visits completed',
  );
  await page.getByRole('radio', { name: 'Visits completed' }).click();
  await expect(page.getByRole('img', { name: /\b10\b.*\b16\b.*: 1$/ })).toBeVisible();

  await open('Invoicing');
  await open('New package');
  await expect(page.getByText('No completed work in this period')).toBeVisible();
  await chooseMarch();
  await expect(page.getByText('Covered that day: Warranty.')).toHaveCount(2);
  await page.getByRole('button', { name: 'Tick 2 covered lines' }).click();
  await page.getByRole('button', { name: 'Review 2 lines' }).click();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  expect(String(await downloadedBy(page, 'Export CSV'))).toMatch(/Tess Turner.*1\.50[^]*Fan motor/);
  expect(await textInPdf(await downloadedBy(page, 'Export PDF'))).toContain(
    'Reviewed by Olive Owens',
  );
  await expect(page.getByText(/First exported on/)).toBeVisible();
  await page.goto('/invoicing/new?from=2025-03-01&to=2025-03-31');
  await expect(page.getByText(/Already exported in package 1/)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Fan motor' })).not.toBeChecked();

  await openUnderMore(page, 'Evidence packs');
  await open('Freezer 1');
  await page.getByRole('checkbox', { name: 'Purchase invoice' }).click();
  await page.getByRole('checkbox', { name: /version 1/ }).click();
  await page.getByLabel(/^Note for the cover/).fill('Claim 4711');
  const pack = filesInZip(await downloadedBy(page, 'Export 2 files as ZIP'));
  expect(Object.keys(pack)).toHaveLength(4);
  expect(await textInPdf(pack['Cover.pdf'])).toMatch(new RegExp(`Claim 4711.*${manual.fileKey}`));
  await expect(page.getByRole('button', { name: 'Export Evidence pack 1' })).toBeVisible();
  await page.reload();
  await downloadedBy(page, 'Export 2 files as ZIP');
  expect((await firm.office.get('/evidence-packs')).items).toHaveLength(1);

  await openUnderMore(page, 'Settings');
  const everything = filesInZip(await downloadedBy(page, 'Export the workspace'));
  expect(String(everything[`files/${manual.fileKey}.txt`])).toBe('Purchase invoice');
});
