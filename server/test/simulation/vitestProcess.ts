import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** Runs Vitest in a process of its own, and tells whether it passed. */
export async function runVitest(words: string[], variables: object, stdio: StdioOptions) {
  const program = inRepository('node_modules/vitest/vitest.mjs');
  const config = inRepository('server/test/simulation/vitest.config.ts');
  const options = { stdio, env: { ...process.env, ...variables } };
  const child = spawn(process.execPath, [program, 'run', '-c', config, ...words], options);
  const [status] = await once(child, 'close');
  return status === 0;
}
