import { availableParallelism } from 'node:os';

/** The options that both soaks take, for `parseArgs`. */
export const soakOptions = (count: number) =>
  ({
    seed: { type: 'string' },
    from: { type: 'string', default: '0' },
    count: { type: 'string', default: String(count) },
    workers: { type: 'string', default: String(availableParallelism()) },
  }) as const;

export function seedsOf(given: { seed?: string; from: string; count: string; workers: string }) {
  const first = Number(given.seed ?? given.from);
  const count = given.seed ? 1 : Number(given.count);
  const workers = Math.min(Number(given.workers), count);
  if (![first, count, workers].every(Number.isInteger) || workers < 1) {
    throw new Error('--seed, --from, --count and --workers take whole numbers.');
  }
  return { first, count, workers };
}
