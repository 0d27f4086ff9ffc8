import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/test/support/postgres.ts';

const shared = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  // Loading the server and compiling PGlite cost more than most files' tests, so a worker does both
  // once. Each file still has its own server and an empty database.
  isolate: false,
  execArgv: ['--liftoff-only', '--min-semi-space-size=32', '--max-semi-space-size=32'],
  setupFiles: 'server/test/support/fileSetup.ts',
};
const server = { ...shared, include: ['server/test/**/*.test.ts'] };

const POSTGRES_ONLY = '**/*.postgres.test.ts';
/** Real processes, restores, upgrades and seeded runs. `--mode quick` leaves them out. */
const SCENARIOS = [
  'server/test/{operating,upgrade,simulation,months}/**/*.test.ts',
  'server/test/{command.embedded,restore}.test.ts',
];

const onPostgres = {
  ...server,
  name: 'server-postgres',
  exclude: ['**/*.embedded.test.ts'],
  globalSetup: 'server/test/support/postgresSetup.ts',
};

export default defineConfig(({ mode }) => ({
  test: {
    globalSetup: 'server/test/support/buildSetup.ts',
    projects: [
      { test: { ...shared, name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        test: {
          ...server,
          name: 'server',
          exclude: [POSTGRES_ONLY, ...(mode === 'quick' ? SCENARIOS : [])],
        },
      },
      // In CI a missing PostgreSQL is a failure, not a reason to skip.
      ...(mode !== 'quick' && (findPostgres() || process.env.CI) ? [{ test: onPostgres }] : []),
    ],
  },
}));
