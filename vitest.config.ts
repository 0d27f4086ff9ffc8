import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/test/support/postgres.ts';

const patience = { testTimeout: 60_000, hookTimeout: 60_000 };
const server = { ...patience, include: ['server/test/**/*.test.ts'] };

const onPostgres = {
  ...server,
  name: 'server-postgres',
  exclude: ['**/*.embedded.test.ts'],
  globalSetup: 'server/test/support/postgresSetup.ts',
};

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/buildSetup.ts',
    projects: [
      { test: { ...patience, name: 'core', include: ['core/test/**/*.test.ts'] } },
      { test: { ...server, name: 'server', exclude: ['**/*.postgres.test.ts'] } },
      // In CI a missing PostgreSQL is a failure, not a reason to skip.
      ...(findPostgres() || process.env.CI ? [{ test: onPostgres }] : []),
    ],
  },
});
