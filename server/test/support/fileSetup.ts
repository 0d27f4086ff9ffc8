import { afterAll, vi } from 'vitest';

// The next file runs in this same process.
afterAll(() => {
  vi.useRealTimers().restoreAllMocks().unstubAllGlobals().unstubAllEnvs();
});

// The real hash at its lowest cost: a new firm takes nine. Servers run as processes pay in full.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const argon2 = await importOriginal<typeof import('@node-rs/argon2')>();
  const hash: typeof argon2.hash = (secret, options) =>
    argon2.hash(secret, { ...options, memoryCost: 8, timeCost: 1 });
  return { ...argon2, hash };
});
