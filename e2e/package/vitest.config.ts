import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/package/*.check.ts'], testTimeout: 20 * 60_000 },
});
