import { range } from 'es-toolkit';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { startPreparedPostgres } from '../support/postgresSetup';
import { prepareDatabase } from '../support/prepared';
import { runVitest } from './vitestProcess';

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    from: { type: 'string', default: '0' },
    count: { type: 'string', default: '10000' },
    workers: { type: 'string', default: String(availableParallelism()) },
    postgres: { type: 'boolean' },
  },
});
const first = Number(values.seed ?? values.from);
const count = values.seed ? 1 : Number(values.count);
const workers = Math.min(Number(values.workers), count);
if (![first, count, workers].every(Number.isInteger) || workers < 1) {
  throw new Error('--seed, --from, --count and --workers take whole numbers.');
}

const postgres = values.postgres ? await startPreparedPostgres() : undefined;
if (!postgres) await prepareDatabase();
const startedAt = Date.now();
const passed = await Promise.all(
  range(workers).map((worker) => {
    const seeds = [first + worker, first + count, workers].join();
    const variables = { SIMULATION_SEEDS: seeds, SIMULATION_POSTGRES: postgres?.url };
    return runVitest(['simulation/schedules'], variables);
  }),
).finally(() => postgres?.remove());

const seconds = Math.round((Date.now() - startedAt) / 1000);
const rate = `${Math.round((60 * count) / seconds)} a minute`;
const isKept = passed.every(Boolean);
console.log(
  isKept ? `${count} schedules kept every promise, in ${seconds} s: ${rate}.` : 'The soak failed.',
);
process.exitCode = isKept ? 0 : 1;
