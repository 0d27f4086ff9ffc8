import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { runSchedule } from './schedule';
import { buildStage } from './stage';

const VACUUM_EVERY = 10;

/** `npm run soak` gives each of its workers `first,end,step`. */
const [first, end, step] = (process.env.SIMULATION_SEEDS ?? '0,30,1').split(',').map(Number);
const seeds = range(first, end, step);

const stage = await buildStage();
afterAll(() => stage.server.close());

test('every promise holds in seeded schedules', { timeout: seeds.length * 10_000 }, async () => {
  const failed: number[] = [];
  for (const [done, seed] of seeds.entries()) {
    if (done % VACUUM_EVERY === 0) await stage.server.db.execute(sql`vacuum`);
    if (done > 0 && done % 100 === 0) console.log(`${done} of ${seeds.length} schedules played`);
    await runSchedule(stage, seed).catch((error) => {
      failed.push(seed);
      console.error(error.message, error.cause?.stack);
    });
  }
  expect(failed, 'the seeds that broke a promise').toEqual([]);
});
