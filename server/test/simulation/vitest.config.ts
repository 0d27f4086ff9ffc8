import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** For `npm run soak` and `npm run mutations`, which need no build. */
export default defineConfig({
  root: fileURLToPath(new URL('../../..', import.meta.url)),
  test: {
    include: ['server/test/**/*.test.ts'],
    setupFiles: 'server/test/support/fileSetup.ts',
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 60_000,
    disableConsoleIntercept: true,
    provide: { postgresUrl: process.env.SIMULATION_POSTGRES },
  },
});
