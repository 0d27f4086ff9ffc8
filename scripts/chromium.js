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

const DEBIAN_SHELL = '/usr/bin/chromium-headless-shell';

/** Chromium without its own interface opens a window for a fraction of the work. It has no camera. */
export const findLightChromium = () =>
  !process.env.CHROMIUM_PATH && existsSync(DEBIAN_SHELL) ? DEBIAN_SHELL : findChromium();
