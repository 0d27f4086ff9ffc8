import { devices, type Page } from '@playwright/test';
import { planJob } from '../server/test/support/job';
import { pagesInPdf } from '../server/test/support/pdf';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { sign } from './support/signing';
import { button } from './support/visitForm';

test.describe("on an iPhone's home screen", () => {
  test.use({ ...PHONE, userAgent: devices['iPhone 15'].userAgent });

  /** Safari's share sheet, which opens only within a moment of a tap. */
  function asHomeScreenApp() {
    const sheet = (window.shareSheet = { isTapFresh: false, isDismissed: false, files: [] });
    window.addEventListener('pointerdown', () => (sheet.isTapFresh = true), true);
    Object.assign(navigator, {
      standalone: true,
      canShare: () => true,
      async share({ files: [file] }) {
        if (!sheet.isTapFresh) throw new DOMException('No gesture', 'NotAllowedError');
        if (sheet.isDismissed) throw new DOMException('Dismissed', 'AbortError');
        sheet.files.push([file.type, await file.slice(0, 4).text()]);
      },
    });
  }
  const set = (page: Page, state) => page.evaluate((to) => Object.assign(shareSheet, to), state);
  const shared = (page: Page) => page.evaluate(() => shareSheet.files);
  const PDF = ['application/pdf', '%PDF'];

  test('a file goes to the share sheet, after another tap if it was slow to come', async ({
    page,
    firm,
  }) => {
    const { units } = await planJob(firm);
    await page.addInitScript(asHomeScreenApp);
    await signIn(page, firm.office, `/equipment/${units[0].id}`);
    const print = button(page, 'Print QR label');
    await print.click();
    await expect.poll(() => shared(page)).toEqual([PDF]);

    await set(page, { isDismissed: true });
    await print.click();
    await expect(print).toBeEnabled();
    await expect(page.getByRole('alert').or(page.getByRole('dialog'))).toHaveCount(0);

    await page.route(/label/, async (route) => {
      await set(page, { isTapFresh: false, isDismissed: false });
      await route.continue();
    });
    await print.click();
    await button(page.getByRole('dialog', { name: 'The file is ready' }), 'Save or share').click();
    await expect.poll(() => shared(page)).toEqual([PDF, PDF]);
  });
});

test.describe('in Chrome on Android', () => {
  test.use({ ...PHONE, userAgent: devices['Pixel 7'].userAgent });

  test('printing the whole window gives the report, until the app is used again', async ({
    page,
    context,
    firm,
  }) => {
    const { visit, units } = await planJob(firm);
    // There `print` is over at once, and the window is drawn later, again for each choice of paper.
    await page.addInitScript(() => {
      window.print = () => {
        window.isPrinting = window.dispatchEvent(new Event('afterprint'));
      };
    });
    await signIn(page, firm.technician, `/visits/${visit.id}?unit=${units[0].id}`);
    await button(page, 'Complete').click();
    await context.setOffline(true);
    await button(page, 'Preview report').click();
    await sign(page);
    await button(page, 'Generate PDF').click();
    await button(page, 'Share PDF').click();
    await page.waitForFunction(() => window.isPrinting);
    await expect(page).toHaveTitle(/^Service-report-.*-v1$/);

    for (const format of ['A4', 'Letter']) {
      const text = (await pagesInPdf(await page.pdf({ format }))).join(' ');
      expect(text).toMatch(/Service report.*Ada Byrne/);
      expect(text).toMatch(/Page 1 of \d/);
      expect(text).not.toContain('Share PDF');
    }

    await page.getByRole('heading', { level: 1 }).click();
    await expect(page).not.toHaveTitle(/^Service-report/);
    expect((await pagesInPdf(await page.pdf())).join(' ')).toContain('Share PDF');
  });
});
