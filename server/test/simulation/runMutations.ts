import { escapeRegExp, range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { createVitest } from 'vitest/node';
import { prepareDatabase } from '../support/prepared';
import { mutate, MUTATIONS, type Mutation } from './mutations';
import { CONFIG, inRepository, runVitest } from './vitestProcess';

const { values } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});
const chosen = MUTATIONS.filter(({ rule }) => rule.includes(values.only));
if (chosen.length === 0) throw new Error(`No rule mentions "${values.only}".`);
if (!/^[1-9]\d*$/.test(values.workers)) throw new Error('--workers takes a whole number.');
for (const one of MUTATIONS) mutate(readFileSync(inRepository(one.file), 'utf8'), one);

const testsOf = ({ tests = 'engine/rules.test' }: Mutation) => tests;
const patternOf = (some: Mutation[]) => some.map(({ rule }) => escapeRegExp(rule)).join('|');

await prepareDatabase();
const unpatched = [...new Set(chosen.map(testsOf)), '-t', patternOf(chosen)];
if (!(await runVitest(unpatched))) throw new Error('The tests fail with no patch.');

const waiting = [...chosen];
let caught = 0;

/** One Vitest tries many patches, each in a new process, and translates only the patched file anew. */
async function tryPatches() {
  let patch: Mutation | undefined;
  const patching = {
    name: 'mutation',
    enforce: 'pre' as const,
    transform: (source: string, path: string) =>
      patch && path.endsWith(patch.file) ? mutate(source, patch) : null,
  };
  const options = { config: CONFIG, watch: false, reporters: [{}], execArgv: ['--liftoff-only'] };
  const vitest = await createVitest(
    'test',
    { ...options, disableConsoleIntercept: false },
    { plugins: [patching] },
  );
  await vitest.standalone();

  while ((patch = waiting.shift())) {
    const { rule, file } = patch;
    vitest.invalidateFile(inRepository(file));
    vitest.setGlobalTestNamePattern(patternOf([patch]));
    const files = await vitest.globTestSpecifications([testsOf(patch)]);
    await vitest.runTestSpecifications(files);
    vitest.invalidateFile(inRepository(file));

    const tests = files.flatMap(({ testModule }) => [...testModule!.children.allTests('failed')]);
    // Only a failed assertion counts: a patch that merely crashes proves nothing.
    const failure = tests.find(({ name }) => name === rule)?.result().errors?.[0];
    const isCaught = failure?.name === 'AssertionError';
    if (isCaught) caught += 1;
    console.log(`${isCaught ? 'caught  ' : 'SURVIVED'} ${rule}`);
  }
  await vitest.close();
}

await Promise.all(range(Math.min(Number(values.workers), chosen.length)).map(tryPatches));
console.log(`${caught} of ${chosen.length} disabled rules made their test fail.`);
process.exitCode = caught === chosen.length ? 0 : 1;
