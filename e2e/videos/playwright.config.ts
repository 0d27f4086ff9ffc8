import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

/** `npm run videos` records help's videos from the built app. It needs ffmpeg on the PATH. */
export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'record.ts',
  globalSetup: '../support/build.ts',
  projects: undefined,
  workers: 1,
  timeout: 300_000,
});
