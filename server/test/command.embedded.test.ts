import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { started, temporaryFolder } from './operating/scene';
import { runCommand } from './support/process';

const statusSeenBy = async (member) => (await member.get('/me')).workspace.subscriptionStatus;

test('one server holds the data, survives kill -9, and takes admin commands', async () => {
  const DATA_DIR = temporaryFolder();
  const first = await started('start', { DATA_DIR });
  const { owner } = await first.createFirm();

  expect(await runCommand(['start'], { DATA_DIR })).toEqual({
    status: 1,
    output: expect.stringContaining('already in use'),
  });
  expect((await first.admin('subscription', owner.email, 'expired')).status).toBe(0);
  expect(await statusSeenBy(owner)).toBe('expired');
  expect((await first.admin('subscription', 'nobody@example.test', 'active')).status).toBe(1);

  await first.stop('SIGKILL');
  expect((await first.admin('subscription', owner.email, 'active')).status).toBe(0);
  const second = await started('start', { DATA_DIR });
  expect(await statusSeenBy(second.client(owner.token))).toBe('active');
  expect(await second.stop()).toBe(0);
}, 180_000);

test('the demo prints working accounts and leaves the real data folder alone', async () => {
  const demo = await started('demo');
  const account = await demo.demoAccount('owner');
  const owner = demo.client((await demo.client().post('/auth/signin', account)).token);
  expect((await demo.admin('subscription', account.email, 'expired')).status).toBe(0);
  expect(await statusSeenBy(owner)).toBe('expired');
  expect(readdirSync(demo.dataDir)).toEqual([]);
}, 180_000);

test('wrong settings are named at start, without their values', async () => {
  const { status, output } = await runCommand(['start'], {
    PORT: 'eighty',
    DATABASE_URL: 'secret',
  });
  expect(status).toBe(1);
  expect(output).toMatch(/^PORT must be .*\nDATABASE_URL must be /);
  expect(output).not.toContain('secret');
});
