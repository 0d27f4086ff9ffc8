import { escapeRegExp, Semaphore } from 'es-toolkit';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { mutate, MUTATIONS, type Mutation } from './mutations';
import { inRepository, runVitest } from './vitestProcess';

const { values } = parseArgs({
  options: { only: { type: 'string', default: '' }, workers: { type: 'string', default: '2' } },
});
const chosen = MUTATIONS.filter(({ rule }) => rule.includes(values.only));
if (chosen.length === 0) throw new Error(`No rule mentions "${values.only}".`);
for (const one of MUTATIONS) mutate(readFileSync(inRepository(one.file), 'utf8'), one);

const RULES = 'engine/rules.test';
const files = [...new Set(chosen.map(({ tests = RULES }) => tests))];
if (!(await runVitest(files, {}, 'inherit'))) throw new Error('The tests fail with no patch.');

const folder = mkdtempSync(join(tmpdir(), 'emw-mutations-'));
const turns = new Semaphore(Number(values.workers));

/** Only a failed assertion counts: a patch that merely crashes proves nothing. */
async function isCaught({ rule, tests = RULES }: Mutation, position: number) {
  const report = join(folder, `${position}.json`);
  const words = [tests, '-t', escapeRegExp(rule), '--reporter=json', `--outputFile=${report}`];
  await turns.acquire();
  await runVitest(words, { MUTATION: rule }, 'ignore').finally(() => turns.release());
  const [{ assertionResults }] = JSON.parse(readFileSync(report, 'utf8')).testResults;
  const failure = assertionResults.find(({ title }) => title === rule)?.failureMessages[0];
  const caught = Boolean(failure?.startsWith('AssertionError'));
  console.log(`${caught ? 'caught  ' : 'SURVIVED'} ${rule}`);
  return caught;
}

const caught = (await Promise.all(chosen.map(isCaught))).filter(Boolean).length;
rmSync(folder, { recursive: true });
console.log(`${caught} of ${chosen.length} disabled rules made their test fail.`);
process.exitCode = caught === chosen.length ? 0 : 1;
