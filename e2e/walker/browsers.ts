import type { BrowserContext } from '@playwright/test';
import { DESKTOP, PHONE, test as base } from '../support/fixtures';
import { installPace } from './pace';
import { installSight } from './sight';

/** A page of the server's that does not start the app. */
const PARKING = '/api/health';

/** Leaves the app, and wipes all that it stored but its own files. */
export async function vacate(context: BrowserContext) {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  const pages = context.pages();
  await Promise.all(pages.map((page) => page.goto(PARKING)));
  await pages[0].evaluate(async () => {
    localStorage.clear();
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
  });
}

/** Two phones and a desk. Walks share them, since a browser's first launch of the app is slow. */
export const test = base.extend<object, { browsers: BrowserContext[] }>({
  browsers: [
    async ({ browser, server }, provide) => {
      const open = async ({ viewport }) => {
        const settings = { baseURL: server.url, viewport, locale: 'en-GB', timezoneId: 'UTC' };
        const context = await browser.newContext(settings);
        context.on('dialog', (leaving) => void leaving.accept());
        const page = await context.newPage();
        await page.goto('/');
        // From here on the app opens without a network.
        await page.evaluate(() => navigator.serviceWorker.ready);
        await context.addInitScript(installPace);
        await context.addInitScript(installSight);
        return context;
      };
      const contexts = await Promise.all([PHONE, PHONE, DESKTOP].map(open));
      await provide(contexts);
      await Promise.all(contexts.map((context) => context.close()));
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});
