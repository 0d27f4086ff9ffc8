import { range } from 'es-toolkit';
import { Chance } from '../../server/test/simulation/chance';
import { test } from './browsers';
import { Habits } from './habits';
import { readLedger } from './ledger';
import { Oracle } from './oracle';
import { Person } from './person';
import { Walk } from './walk';
import { ERRANDS, furnish } from './workplace';

const STEPS = 60;
const [first, end] = (process.env.WALKER_SEEDS ?? '0,4').split(',').map(Number);

test.describe.configure({ mode: 'parallel', timeout: 300_000 });
test.use({ screenshot: 'off' });

for (const seed of range(first, end)) {
  test(`walk ${seed} loses nothing that a screen called saved`, async ({ firm, browsers }) => {
    const chance = new Chance(seed);
    const oracle = new Oracle();
    const colleague = await firm.addMember('technician', 'Theo Marsh');
    const places = await furnish(firm, colleague.id);
    const [where, errand] = ERRANDS[seed % ERRANDS.length];
    const field = places[where];
    const starts = [field, field, chance.pick([field, places.request])!];
    const members = { Tess: firm.technician, Theo: colleague, Office: firm.office };
    const people = Object.entries(members).map(
      ([name, member], place) => new Person(name, starts[place], member, browsers[place], oracle),
    );

    const walk = new Walk(chance, oracle, new Habits(chance, errand), people);
    try {
      await walk.begin();
      await walk.wander(STEPS);
      if (oracle.faults.length === 0) await walk.finish();
      oracle.judge(await readLedger(firm.owner));
    } catch (error) {
      oracle.broke(`The walk could not go on: ${(error as Error).stack}`);
    }
    for (const person of people) person.leave();

    const again = `Again: npm run soak:screens -- --seed ${seed}`;
    const story = [`Seed ${seed}`, ...oracle.faults, '', ...walk.steps, '', again].join('\n');
    if (oracle.faults.length > 0) throw new Error(story);
    if (end - first === 1) console.log(story, oracle.tally);
  });
}
