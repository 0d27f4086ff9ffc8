import { planJob } from '../server/test/support/job';
import { startServerProcess } from '../server/test/support/process';
import { DESKTOP, expect, PHONE, signIn, test as base } from './support/fixtures';
import { control, input } from './support/office';
import { sign } from './support/signing';

const DAY = 86_400_000;

// A server of its own, on which a trial has no room at all.
const test = base.extend({
  server: [
    async ({ demo: _ }, provide) => {
      const server = await startServerProcess('start', { TRIAL_STORAGE_MB: '0' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});

test("past a trial's storage a signature waits, and the Sync center says why", async ({
  newDevice,
  firm,
  server,
}) => {
  const { visit } = await planJob(firm);
  const phone = await newDevice(PHONE);
  await signIn(phone, firm.technician, `/visits/${visit.id}`);
  await control(phone, 'Complete').click();
  await control(phone, 'Preview report').click();
  await sign(phone);
  await control(phone, 'Generate PDF').click();
  await phone.getByRole('link', { name: /^Sync status/ }).click();
  await expect(phone.getByText('The trial’s storage is full')).toBeVisible();
  await phone.screenshot({ path: 'test-results/screens/390-storage-limit.png' });

  await server.admin('subscription', firm.owner.email, 'active');
  await control(phone, 'Sync now').click();
  await expect
    .poll(async () => (await firm.office.get(`/visits/${visit.id}`)).status)
    .toBe('synced');
});

test('an owner is warned, learns how to subscribe, and an open form recovers', async ({
  newDevice,
  firm,
  server,
}) => {
  const desk = await newDevice(DESKTOP);
  await desk.clock.install({ time: Date.now() + 18 * DAY });
  await signIn(desk, firm.owner);
  await desk.screenshot({ path: 'test-results/screens/1280-trial-ending.png' });
  await control(desk, 'How to subscribe').click();
  await expect(desk.getByText(`subscription ${firm.owner.email} active`)).toBeVisible();
  await expect(control(desk, 'Contact support')).toHaveCount(0);
  await desk.screenshot({ path: 'test-results/screens/1280-how-to-subscribe.png' });

  await desk.goto('/customers/new');
  await input(desk, 'Name').fill('Harbour Foods');
  await server.admin('subscription', firm.owner.email, 'expired');
  await control(desk, 'Save customer').click();
  const refusal = desk.getByText('A subscription is needed to create and edit');
  await expect(refusal).toBeVisible();
  await server.admin('subscription', firm.owner.email, 'active');
  await desk.clock.fastForward('01:31');
  await expect(refusal).toHaveCount(0, { timeout: 30_000 });
  await control(desk, 'Save customer').click();
  await expect(desk.getByText('Customer saved')).toBeVisible();
});
