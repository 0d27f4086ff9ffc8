import { range } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { startPreparedPostgres } from '../support/postgresSetup';
import { prepareDatabase } from '../support/prepared';
import { seedsOf, soakOptions } from './soakOptions';
import { runVitest } from './vitestProcess';

const { values } = parseArgs({
  options: { ...soakOptions(10_000), postgres: { type: 'boolean' } },
});
const { first, count, workers } = seedsOf(values);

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
