import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';

/** The browser that the tests drive: `CHROMIUM_PATH`, the system's, or Playwright's own. */
export const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    '/usr/bin/chromium',
    '/usr/bin/google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));
