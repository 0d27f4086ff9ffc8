import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { openSlowLink } from '../bench/support/slowLink';
import { downloadAndOpen, pill, planColdRoomVisit, press, reading } from './support/fieldDay';
import { expect, PHONE, signIn, test } from './support/fixtures';

// About 50 kB gets through between cuts, and the photo is several times that.
const WEAK = { roundTripMs: 100, bitsPerSecond: 240_000, cutEveryMs: 2000 };

test('a reading and a photo arrive over a link that keeps being cut, and across a reload', async ({
  browser,
  server,
  firm,
}) => {
  const visitId = await planColdRoomVisit(firm);
  const link = await openSlowLink(server.url, { roundTripMs: 0 });
  const context = await browser.newContext({
    ...PHONE,
    baseURL: link.url,
    serviceWorkers: 'block',
  });
  try {
    const page = await context.newPage();
    await signIn(page, firm.technician);
    await downloadAndOpen(page);
    link.change(WEAK);

    await reading(page).fill('4.5');
    await press(page, 'Add photo');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose photos');
    const raw = { width: 700, height: 700, channels: 3 } as const;
    const buffer = await sharp(randomBytes(700 * 700 * 3), { raw })
      .jpeg()
      .toBuffer();
    await (await chooser).setFiles({ name: 'coil.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();

    await pill(page).click();
    const confirmed = page.getByText(/^The server has \d+ of \d+ kB/);
    await expect(confirmed).toBeVisible({ timeout: 60_000 });
    await context.route('**/api/**', (route) => route.abort());
    await expect(page.getByText('Your answers and signatures are on the server.')).toBeVisible();
    expect((await firm.office.get('/entries')).items).toMatchObject([{ value: '4.5' }]);

    link.change({ roundTripMs: 0 });
    await page.reload();
    await expect(confirmed).toBeVisible();
    await page.screenshot({ path: test.info().outputPath('half-sent.png') });
    link.change(WEAK);
    await context.unroute('**/api/**');
    await expect(page.getByText('Nothing is waiting to be sent')).toBeVisible({ timeout: 90_000 });
    const [{ fileKey }] = (await firm.office.get(`/photos?ownerId=${visitId}`)).items;
    expect((await firm.office.get(`/files/${fileKey}`)).length).toBeGreaterThan(150_000);
  } finally {
    await context.close();
    link.close();
  }
});
