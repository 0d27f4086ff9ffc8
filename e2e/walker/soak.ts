import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { seedsOf, soakOptions } from '../../server/test/simulation/soakOptions';

const { first, count, workers } = seedsOf(parseArgs({ options: soakOptions(100) }).values);
const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(
  process.execPath,
  [playwright, 'test', 'e2e/walker', `--workers=${workers}`],
  { stdio: 'inherit', env: { ...process.env, WALKER_SEEDS: [first, first + count].join() } },
);
process.exitCode = status ?? 1;
