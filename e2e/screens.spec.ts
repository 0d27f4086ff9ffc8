import type { Page } from '@playwright/test';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { openScreen, resizeScreen } from './support/openScreen';
import { screensOfDemo } from './support/tour';

const SIGNED_OUT = { 'sign-in': '/sign-in', 'sign-up': '/sign-up', reset: '/reset-password' };

const TABLET = { viewport: { width: 820, height: 1100 }, hasTouch: true };

test.use({ demo: true, serviceWorkers: 'block' });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

const SIZES = [PHONE, TABLET, DESKTOP];

/** Each screen's picture is left in `test-results/screens` for a person to judge. */
async function inspect(page: Page, name: string, width: number) {
  await page.screenshot({ path: `test-results/screens/${width}-${name}.png` });
  const serious = (await violationsOn(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(serious, `${name} at ${width} px: accessibility`).toEqual([]);
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `${name} at ${width} px: width`).toBeLessThanOrEqual(width);
}

/** Loading a screen costs more than resizing it, so each is loaded at one size and seen at all. */
async function tour(page: Page, screens: Record<string, string>, share: number) {
  for (const [position, [name, address]] of Object.entries(screens).entries()) {
    if (position % SIZES.length !== share) continue;
    if (process.env.SCREENS && !name.match(process.env.SCREENS)) continue;
    await openScreen(page, address);
    await inspect(page, name, SIZES[share].viewport.width);
    for (const { viewport } of SIZES.toSpliced(share, 1)) {
      await resizeScreen(page, viewport);
      await inspect(page, name, viewport.width);
    }
    await page.setViewportSize(SIZES[share].viewport);
  }
}

for (const [share, size] of SIZES.entries()) {
  test(`every screen opens, fits and passes axe at three widths: part ${share + 1}`, async ({
    newDevice,
    server,
  }) => {
    const page = await newDevice({ ...size, baseURL: server.url });
    const crashes: string[] = [];
    page.on('pageerror', ({ message }) => crashes.push(`${page.url()}: ${message}`));
    const owner = await server.demoAccount('owner');
    const { token } = await server.client().post('/auth/signin', owner);

    await tour(page, SIGNED_OUT, share);
    await signIn(page, owner);
    await tour(page, await screensOfDemo(server.client(token)), share);
    expect(crashes).toEqual([]);
  });
}
