// Random months of a firm. `MONTHS_SEEDS=100-140` plays other seeds, and a failure names its own.
import { range } from 'es-toolkit';
import { afterEach, test } from 'vitest';
import { Chance } from '../simulation/chance';
import { serverForFile } from '../support/server';
import { checkEverything } from './checks';
import { openFirm } from './firm';
import { DAY } from './ledger';
import { STEPS } from './steps';

const STEPS_A_SEED = 80;
const [first, last = first] = (process.env.MONTHS_SEEDS ?? '1-2').split('-').map(Number);

const server = await serverForFile();
afterEach(() => server.clock.reset());

test.for(range(first, last + 1))(
  'seed %i: whatever needs doing is on a list, and work is invoiced once, when it is done',
  { timeout: 120_000 },
  async (seed) => {
    const chance = new Chance(seed);
    server.clock.set('2031-03-03T08:00:00Z');
    const firm = await openFirm(server, chance);
    const weighted = Object.entries(STEPS).map(([name, [weight]]) => [weight, name]);
    const story = [];
    try {
      while (story.length < STEPS_A_SEED) {
        server.clock.advance(((2 + chance.below(36)) * DAY) / 24);
        story.push(chance.weighted(weighted));
        if ((await STEPS[story.at(-1)][1](firm)) === false) story.pop();
        else await checkEverything(firm.office, firm.ledger, firm.start, firm.now());
      }
    } catch (error) {
      error.message += `\nAfter ${story.length} steps: ${story.join(', ')}`;
      throw error;
    }
  },
);
