import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { apiClient, createFirm } from './client';
import { fillDataDir } from './prepared';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

// Benchmarks and other tools start servers here too, and theirs run just as a user's would.
const IS_TEST = 'VITEST' in process.env || 'TEST_WORKER_INDEX' in process.env;
/** Optimising costs more than it gives back: PGlite's in any test, and all code in a short one. */
const UNOPTIMISED = ['--liftoff-only', ...('VITEST' in process.env ? ['--no-opt'] : [])];
const NODE_WORDS = IS_TEST ? [...UNOPTIMISED, CLI] : [CLI];
export const BUILT_COMMAND = [process.execPath, ...NODE_WORDS];

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
type Variables = Record<string, string>;

// Run elsewhere and with few variables, so that a developer's own settings never reach a test.
const isolated = (variables: Variables) => ({
  cwd: tmpdir(),
  env: { PATH: process.env.PATH, TMPDIR: tmpdir(), TZ: 'UTC', PORT: '0', ...variables },
});

/** Runs the built command to its end. */
export const runCommand = (words: string[], variables: Variables) =>
  new Promise<{ status: number; output: string }>((resolve) => {
    execFile(
      process.execPath,
      [...NODE_WORDS, ...words],
      isolated(variables),
      (error, stdout, stderr) =>
        resolve({ status: error ? Number(error.code) : 0, output: stdout + stderr }),
    );
  });

/** The built server as its own process, on a free port and, unless given one, a new `DATA_DIR`. */
export async function startServerProcess(
  command: 'start' | 'demo' = 'start',
  given: Variables = {},
  [program, ...words] = BUILT_COMMAND,
) {
  const dataDir = given.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'emw-data-')));
  const isPrepared = IS_TEST && words.includes(CLI) && !given.DATA_DIR && !given.DATABASE_URL;
  if (isPrepared && command === 'start') await fillDataDir(dataDir, { hasTables: true });
  const variables = { ...given, DATA_DIR: dataDir };
  const child = spawn(program, [...words, command], isolated(variables));
  const exited = once(child, 'close');
  const lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => lines.push(line));
  }

  /** The latest matching line of the log, waiting for one if need be. */
  async function logged(matches: (line: string) => boolean, patienceMs = 15_000) {
    const deadline = Date.now() + patienceMs;
    do {
      await pause(50);
      const line = lines.findLast(matches);
      if (line) return line;
    } while (Date.now() < deadline && child.exitCode === null && !child.signalCode);
    throw new Error(`The server did not log the expected line:\n${lines.slice(-30).join('\n')}`);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [status] = await exited;
    if (!given.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    return status as number | null;
  }

  const ready = await logged((line) => line.startsWith('Ready at '), 120_000).catch(
    async (error) => {
      await stop('SIGKILL');
      throw error;
    },
  );
  const url = ready.slice('Ready at '.length);
  const emailTo = (email: string) => logged((line) => line.startsWith(`Email to ${email}:`));
  const codeFor = async (email: string) => /code is (\d{6})/.exec(await emailTo(email))![1];

  return {
    url,
    dataDir,
    pid: child.pid!,
    lines,
    emailTo,
    codeFor,
    stop,
    client: (token?: string) => apiClient(url, token),
    createFirm: (settings = {}) => createFirm({ url, codeFor }, settings),
    admin: (...words: string[]) => runCommand(words, variables),
    /** The sign-in that the demo printed for a role. */
    async demoAccount(role: string) {
      const [, , email, password] = (
        await logged((line) => line.startsWith(`Demo ${role}:`))
      ).split(' ');
      return { email, password };
    },
  };
}
