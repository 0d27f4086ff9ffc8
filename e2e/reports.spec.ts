import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { planJob } from '../server/test/support/job';
import { violationsOn } from './support/accessibility';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { pad, sign } from './support/signing';

test.use(PHONE);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

const inkOn = (page) =>
  pad(page).evaluate(
    (canvas) =>
      canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.filter(Boolean)
        .length,
  );

async function openUnit(page, firm) {
  const job = await planJob(firm);
  await signIn(page, firm.technician, `/visits/${job.visit.id}?unit=${job.units[0].id}`);
  await page.getByRole('textbox', { name: 'Cabinet temperature', exact: true }).fill('-18.5');
  return job;
}

async function preview(page) {
  await button(page, 'Complete').click();
  await expect(shown(page, '2 items unanswered')).toBeVisible();
  await button(page, 'Preview report').click();
}

async function expectAccessible(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft((await violationsOn(page)).map(({ id }) => id)).toEqual([]);
}

test('acceptance checks 4 and 5, field cases 14 and 17: a report signed offline syncs, with its pictures in the PDF', async ({
  page,
  context,
  firm,
}) => {
  const { visit } = await openUnit(page, firm);
  await context.setOffline(true);
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  await (await chooser).setFiles({ name: 'coil.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await preview(page);
  await expect(page.getByRole('article')).toContainText('-18.5 °C');
  await expectAccessible(page, 'preview');

  await button(page, 'Generate PDF').click();
  await expect(shown(page, 'Sign in the box first.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Printed name' })).toBeInViewport();
  await sign(page);
  await page.screenshot({ path: test.info().outputPath('pad.png') });
  for (const viewport of [
    { width: 390, height: 500 },
    { width: 844, height: 390 },
    PHONE.viewport,
  ]) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    expect(await inkOn(page)).toBeGreaterThan(1000);
  }
  await button(page, 'Generate PDF').click();
  await expect(shown(page, 'Version 1 (provisional) is issued')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Sync status/ })).toContainText(/\d/);

  await button(page, 'Share PDF').click();
  const printed = page.locator('#printed-page img');
  await expect
    .poll(() => printed.evaluateAll((all) => all.filter((img) => img.naturalWidth > 0).length))
    .toBe(2);

  await context.setOffline(false);
  await expect
    .poll(async () => (await firm.office.get(`/visits/${visit.id}`)).status, { timeout: 40_000 })
    .toBe('synced');
  // A PDF that is slow to draw comes with a later sync, which a returning connection starts at once.
  const keptPdf = async () =>
    (await firm.office.get(`/reports?visitId=${visit.id}`)).items[0].pdfKey;
  await expect.poll(keptPdf).toBeTruthy();
  await context.setOffline(true);
  await expect(page.getByRole('link', { name: /^Sync status/ })).toContainText('Offline');
  await context.setOffline(false);
  await expect(shown(page, 'Its PDF is kept on the server.')).toBeVisible({ timeout: 40_000 });
  const download = page.waitForEvent('download');
  await button(page, 'Share PDF').click();
  const pdf = await readFile(await (await download).path(), 'latin1');
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('acceptance check 8: a correction needs a reason, and the old signature applies to v1 only', async ({
  page,
  firm,
}) => {
  const { visit } = await openUnit(page, firm);
  await preview(page);
  await sign(page);
  await button(page, 'Generate PDF').click();

  await button(page, 'Correct').click();
  await button(page, 'Start correction').click();
  await expect(shown(page, 'Give a reason of at least 5 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason for the correction' }).fill('Misread the gauge');
  await button(page, 'Start correction').click();
  await page.getByRole('textbox', { name: 'Cabinet temperature', exact: true }).fill('-20');
  await preview(page);
  await page.getByRole('radio', { name: 'Nobody present' }).click();
  await button(page, 'Generate PDF').click();

  const version = (number) => page.getByRole('group', { name: `Version ${number}` });
  await expect(version(1)).toContainText('Applies to v1 only');
  await expect(version(2)).toContainText(/Was: -18.5 °C.*Now: -20 °C/);
  await expectAccessible(page, 'versions');

  await page.getByRole('link', { name: 'Sign now' }).click();
  await sign(page);
  await button(page, 'Generate PDF').click();
  await expect(version(2).getByRole('button', { name: 'Share PDF' })).toHaveCount(2);
  await expect
    .poll(async () => (await firm.office.get(`/signatures?visitId=${visit.id}`)).items.length)
    .toBe(2);
  expect(await firm.office.get(`/visits/${visit.id}`)).toMatchObject({ needsCorrection: false });
});

for (const [whose, goBack] of [
  ['app', (page) => button(page, 'Back').click()],
  ['browser', (page) => page.evaluate('history.back()')],
] as const) {
  test(`the ${whose}'s Back asks before it drops a half-signed report`, async ({ page, firm }) => {
    const { visit } = await openUnit(page, firm);
    await preview(page);
    await sign(page);
    await goBack(page);
    await button(page, 'Stay').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL(/complete$/);
    expect(await inkOn(page)).toBeGreaterThan(1000);
    await expect(page.getByRole('textbox', { name: 'Printed name' })).not.toHaveValue('');
    await goBack(page);
    await button(page, 'Discard and leave').click();
    await expect(button(page, 'Complete')).toBeVisible();
    await expect(page).toHaveURL(`/visits/${visit.id}`);
  });
}

test('a long report is read to its end, and its pad is one tap away', async ({ page, firm }) => {
  const { visit } = await planJob(firm, { unitCount: 40 });
  await signIn(page, firm.technician, `/visits/${visit.id}`);
  await button(page, 'Complete').click();
  await button(page, 'Preview report').click();
  const report = page.getByRole('article');
  async function readToTheEnd() {
    await expect(async () => {
      await report.evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(report.getByText('Freezer 40')).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 20_000 });
  }
  await expectAccessible(page, 'long');
  await readToTheEnd();

  await button(page, 'Go to signature').click();
  await expect(pad(page)).toBeInViewport();
  await sign(page);
  await page.getByRole('button', { name: 'Read the report again' }).click();
  await expect(report).toContainText('Harbour Foods');
  await button(page, 'Go to signature').click();
  expect(await inkOn(page)).toBeGreaterThan(1000);
  await expectAccessible(page, 'pad');
  await button(page, 'Generate PDF').click();

  await button(page, 'View').click();
  await readToTheEnd();
});
