import { readFile } from 'node:fs/promises';
import { ARTICLES, NOT_A_REPLACEMENT } from '../core/src/help/library';
import { DOWNLOADS, VIDEOS } from '../core/src/help/media';
import { violationsOn } from './support/accessibility';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { control, screenTitle } from './support/office';

test.use(PHONE);

const row = (page, title: string) => page.getByRole('main').getByText(title, { exact: true });

test.beforeEach(async ({ page, firm }) => {
  await signIn(page, firm.owner);
  await page.goto('/help');
});

test('every article opens offline, and every screen that it names is there', async ({
  page,
  context,
}) => {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(NOT_A_REPLACEMENT)).toBeVisible();
  await expect(page.getByRole('button', { name: VIDEOS[0].title })).toBeDisabled();

  for (const { slug, title, screens = [] } of ARTICLES) {
    await page.locator(`a[href="/help/${slug}"]`).click();
    await expect(screenTitle(page, title)).toBeVisible();
    const links = page.getByRole('link', { name: /^Open / });
    const addresses = await links.evaluateAll((all) => all.map((a) => a.getAttribute('href')));
    expect(addresses.toSorted(), title).toEqual(screens.toSorted());
    await control(page, 'Back').click();
  }
});

test('every video plays with captions, and none is kept for offline use', async ({ page }) => {
  for (const { slug, title } of VIDEOS) {
    const opened = page.context().waitForEvent('page');
    await page.getByRole('button', { name: title }).click();
    const player = await opened;
    await expect(screenTitle(player, title)).toBeVisible();
    const caption = () =>
      player
        .locator('video')
        .evaluate((video) => video.currentTime > 0 && video.textTracks[0].activeCues?.[0]?.text);
    await expect.poll(caption).toMatch(/\w+ \w+/);
    await player.screenshot({ path: test.info().outputPath(`${slug}.png`) });
    expect(await violationsOn(player)).toEqual([]);
    await player.close();
  }
  expect(await (await page.request.get('/sw.js')).text()).not.toMatch(/\.mp4|\.vtt/);
});

test('help is searched without a sign-in, and opens at what was found', async ({ newDevice }) => {
  const visitor = await newDevice(PHONE);
  await visitor.goto('/help');
  await visitor.getByRole('textbox', { name: 'Search help' }).fill('payment card');
  const found = visitor.getByRole('link', { name: /: Subscription/ });
  await expect(found).toBeVisible();
  await visitor.screenshot({ path: 'test-results/screens/390-help-search.png' });
  await found.click();
  await expect(
    visitor.getByRole('heading', { name: 'Subscription', exact: true }),
  ).toBeInViewport();
  await visitor.goto('/sign-in');
  await control(visitor, 'Help').click();
  await expect(visitor.getByText(NOT_A_REPLACEMENT)).toBeVisible();
});

test('every template downloads', async ({ page }) => {
  for (const { name, title } of DOWNLOADS) {
    const started = page.waitForEvent('download');
    await row(page, title).click();
    const download = await started;
    expect(download.suggestedFilename()).toBe(name);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^(%PDF|\uFEFFCustomer,)/);
  }
});
