import { planJob } from '../server/test/support/job';
import { expect, PHONE, signIn, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

test.use({ ...PHONE, serviceWorkers: 'block' });

test('My day lists unfinished work first, then today’s, then what is coming', async ({
  page,
  firm,
}) => {
  const job = await planJob(firm);
  for (const hours of [48, -48]) {
    await job.planVisit({ startAt: inHours(hours), endAt: inHours(hours + 1) });
  }
  await signIn(page, firm.technician);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Unfinished',
    'Today',
    'Coming up',
  ]);
  await expect(page.getByRole('link', { name: job.request.title })).toHaveCount(3);
});
