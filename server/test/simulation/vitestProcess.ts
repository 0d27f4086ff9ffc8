import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const CONFIG = inRepository('server/test/simulation/vitest.config.ts');

/** Runs Vitest in a process of its own, and tells whether it passed. */
export async function runVitest(words: string[], variables = {}) {
  const program = inRepository('node_modules/vitest/vitest.mjs');
  const options = { stdio: 'inherit' as const, env: { ...process.env, ...variables } };
  const child = spawn(process.execPath, [program, 'run', '-c', CONFIG, ...words], options);
  const [status] = await once(child, 'close');
  return status === 0;
}
