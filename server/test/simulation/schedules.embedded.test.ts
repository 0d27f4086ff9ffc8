import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { runSchedule } from './schedule';
import { buildStage } from './stage';

const TIDY_EVERY = 20;
/** A timer set for longer fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** `npm run soak` gives each of its workers `first,end,step`. */
const [first, end, step] = (process.env.SIMULATION_SEEDS ?? '0,30,1').split(',').map(Number);
const seeds = range(first, end, step);

const stage = await buildStage();
afterAll(() => stage.server.close());

const timeout = Math.min(seeds.length * 10_000, LONGEST_TIMER_MS);

test('every promise holds in seeded schedules', { timeout }, async () => {
  const failed: number[] = [];
  for (const [done, seed] of seeds.entries()) {
    if (done % TIDY_EVERY === 0) await stage.tidy();
    if (done > 0 && done % 100 === 0) console.log(`${done} of ${seeds.length} schedules played`);
    await runSchedule(stage, seed).catch((error) => {
      failed.push(seed);
      console.error(error.message, error.cause?.stack);
    });
  }
  expect(failed, 'the seeds that broke a promise').toEqual([]);
});
