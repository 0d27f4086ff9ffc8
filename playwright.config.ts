import { defineConfig } from '@playwright/test';
import { USUAL_BROWSER } from './e2e/support/launch';

/** It reads what all the other tests saw. */
const LAST = 'quotedLabels.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: LAST },
    { name: 'help', testMatch: LAST, dependencies: ['app'] },
  ],
  use: {
    launchOptions: USUAL_BROWSER,
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
