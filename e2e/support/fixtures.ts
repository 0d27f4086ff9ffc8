import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Firm } from '../../server/test/support/client';
import { startServerProcess, type ServerProcess } from '../../server/test/support/process';
import { noteLabelsShownIn } from './quotedLabels';

export { expect };
export { newEmail, PASSWORD } from '../../server/test/support/client';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

interface WorkerFixtures {
  /** `test.use({ demo: true })` runs a file against the demo's sample data. */
  demo: boolean;
  server: ServerProcess;
}

interface TestFixtures {
  /** A new workspace with an owner, an office member and a technician, each an API client. */
  firm: Firm;
  /** Opens another browser, with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Fails the test if the context asks another host for anything. */
  watchHosts(context: BrowserContext): void;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demo: [false, { scope: 'worker', option: true }],

  server: [
    async ({ demo }, provide) => {
      const server = await startServerProcess(demo ? 'demo' : 'start');
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  firm: async ({ server }, provide) => provide(await server.createFirm()),

  watchHosts: async ({ server }, provide) => {
    const foreign: string[] = [];
    await provide((context) => {
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) foreign.push(href);
      });
      // The page's security policy stops most such requests before they are made.
      context.on('console', (message) => {
        if (/(violates|violate) .*Content Security Policy/.test(message.text()))
          foreign.push(message.text());
      });
    });
    expect(foreign, 'requests to other hosts').toEqual([]);
  },

  context: async ({ context, watchHosts }, provide) => {
    watchHosts(context);
    await noteLabelsShownIn(context);
    await provide(context);
  },

  newDevice: async ({ browser, watchHosts }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchHosts(context);
      await noteLabelsShownIn(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Signs in through the form, and waits until the app has left it: for `link`, if one was opened. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  link = '/sign-in',
) {
  await page.goto(link);
  await page.getByRole('textbox', { name: /^Email/ }).fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in' && pathname !== '/');
}
