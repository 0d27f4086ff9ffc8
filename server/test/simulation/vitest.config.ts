import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { MUTATIONS, mutate } from './mutations.ts';

const mutation = MUTATIONS.find(({ rule }) => rule === process.env.MUTATION);

/** For `npm run soak` and `npm run mutations`, which need no build. */
export default defineConfig({
  root: fileURLToPath(new URL('../../..', import.meta.url)),
  plugins: mutation && [
    {
      name: 'mutation',
      enforce: 'pre',
      transform: (source, path) => (path.endsWith(mutation.file) ? mutate(source, mutation) : null),
    },
  ],
  test: {
    include: ['server/test/**/*.test.ts'],
    testTimeout: 60_000,
    disableConsoleIntercept: true,
    provide: { postgresUrl: process.env.SIMULATION_POSTGRES },
  },
});
