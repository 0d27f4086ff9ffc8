import type { Page } from '@playwright/test';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { openScreen } from './support/openScreen';
import { screensOfDemo } from './support/tour';

const SIGNED_OUT = { 'sign-in': '/sign-in', 'sign-up': '/sign-up', reset: '/reset-password' };

const TABLET = { viewport: { width: 820, height: 1100 }, hasTouch: true };

test.use({ demo: true, serviceWorkers: 'block' });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

/** Each screen's picture is left in `test-results/screens` for a person to judge. */
async function inspect(page: Page, screens: Record<string, string>, width: number) {
  for (const [name, address] of Object.entries(screens)) {
    if (process.env.SCREENS && !name.match(process.env.SCREENS)) continue;
    await openScreen(page, address);
    await page.screenshot({ path: `test-results/screens/${width}-${name}.png` });

    const serious = (await violationsOn(page))
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(serious, `${name}: accessibility`).toEqual([]);
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `${name}: width`).toBeLessThanOrEqual(width);
  }
}

for (const size of [PHONE, TABLET, DESKTOP]) {
  const { width } = size.viewport;

  test(`every screen opens, fits and passes axe at ${width} px`, async ({ newDevice, server }) => {
    const page = await newDevice({ ...size, baseURL: server.url });
    const crashes: string[] = [];
    page.on('pageerror', ({ message }) => crashes.push(`${page.url()}: ${message}`));
    const owner = await server.demoAccount('owner');
    const { token } = await server.client().post('/auth/signin', owner);

    await inspect(page, SIGNED_OUT, width);
    await signIn(page, owner);
    await inspect(page, await screensOfDemo(server.client(token)), width);
    expect(crashes).toEqual([]);
  });
}
