import { expect, test } from 'vitest';
import { DAY, serverForFile } from './support/server';

const demo = await serverForFile();
const real = await serverForFile({ config: { demo: false } });
const ACTIVE = { subscriptionStatus: 'active' };

test("the trial counts down by the server's clock, and a demo purchase ends the lock", async () => {
  const { owner } = await demo.createFirm();
  const state = () => owner.get('/subscription');
  expect(await state()).toMatchObject({ subscriptionStatus: 'trial', trialDaysLeft: 21 });
  demo.clock.advance(20.5 * DAY);
  expect(await state()).toMatchObject({ subscriptionStatus: 'trial', trialDaysLeft: 1 });
  demo.clock.advance(DAY);
  expect(await state()).toMatchObject({ subscriptionStatus: 'expired', trialDaysLeft: 0 });
  expect((await owner.send('POST', '/customers', { name: 'Late' })).status).toBe(402);

  await owner.post('/subscription', ACTIVE);
  expect((await owner.send('POST', '/customers', { name: 'Late' })).status).toBe(200);
});

test('outside the demo an owner cannot set the subscription', async () => {
  const { owner } = await real.createFirm();
  expect((await owner.send('POST', '/subscription', ACTIVE)).status).toBe(403);
  expect(await owner.get('/subscription')).toMatchObject({
    subscriptionStatus: 'trial',
    switchable: false,
  });
});
