import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/package/*.check.ts'], testTimeout: 30 * 60_000, hookTimeout: 120_000 },
});
