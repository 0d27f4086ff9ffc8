// `npm test`, and with --quick `npm run check`.
// Test runners have time limits, so they take turns and each has every core. Work that only takes
// as long as it takes runs beside them, at the lowest priority, in the moments that they leave idle.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { Semaphore } from 'es-toolkit';

const isQuick = process.argv.includes('--quick');
// Each worker takes about a gigabyte.
const workers = Math.min(availableParallelism(), 8);

const WEB_BUILD = 'node scripts/ready.js web';
const BESIDE = [
  'npm run lint',
  'npm run typecheck',
  ...(isQuick ? [] : ['npm run build:native -w mobile']),
];
const vitest = `npx vitest run --maxWorkers ${workers}`;
const jest = `npm test -w mobile -- --maxWorkers ${workers}`;
// Browser tests wait for the app's own timers, and one more worker fills those gaps.
const playwright = `npx playwright test --workers ${workers + 1}`;
const NODE_TESTS = isQuick ? [`${vitest} --mode quick`] : [vitest, jest];
const BROWSER_TESTS = isQuick ? `${playwright} mainJob` : playwright;

/** The lines in which Vitest, Jest and Playwright count their tests. */
const COUNTS =
  /^ *(Test Files |Tests:? |Test Suites: |Errors |\d+ (passed|failed|flaky|skipped|did not run)\b).*/gm;

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function run(command, { isBeside = false } = {}) {
  if (!isBeside) console.log(`\n> ${command}\n`);
  const startedAt = Date.now();
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'], env });
  if (isBeside) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (!isBeside) process.stdout.write(text);
    });
  }
  const [status] = await once(child, 'close');
  const hasPassed = status === 0;
  if (isBeside && !hasPassed) console.log(`\n> ${command}\n${output}`);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  const counts = isBeside ? [] : (stripVTControlCharacters(output).match(COUNTS) ?? []);
  return { command, hasPassed, seconds, counts };
}

const turns = new Semaphore(Math.max(workers - 1, 1));
async function runBeside(command) {
  await turns.acquire();
  return run(command, { isBeside: true }).finally(() => turns.release());
}

const webBuild = runBeside(WEB_BUILD);
const others = BESIDE.map(runBeside);
const tests = [];
for (const command of NODE_TESTS) tests.push(await run(command));
if ((await webBuild).hasPassed) tests.push(await run(BROWSER_TESTS));

const results = [await webBuild, ...(await Promise.all(others)), ...tests];
console.log();
for (const { command, hasPassed, seconds, counts } of results) {
  console.log(
    [`${hasPassed ? 'ok    ' : 'FAILED'} ${command} (${seconds} s)`, ...counts].join('\n'),
  );
}
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
