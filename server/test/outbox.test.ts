import { afterAll, afterEach, expect, test } from 'vitest';
import { smtpSender } from '../src/base/email';
import { holdBackEmails, queueEmail } from '../src/base/outbox/queue';
import { emails } from '../src/models/emails';
import { customerBrowser } from './support/browser';
import { newEmail, PASSWORD } from './support/client';
import { planJob } from './support/job';
import { deliverDueEmails, DAY, MINUTE, serverForFile } from './support/server';
import { startSmtp } from './support/smtp';

const server = await serverForFile();
const firm = await server.createFirm();
const { office } = firm;
const { site } = await planJob(firm);
const smtp = await startSmtp();
const { dependencies } = server;
const timeouts = { connectionTimeout: 30_000, greetingTimeout: 2500, socketTimeout: 30_000 };
dependencies.email = smtpSender(smtp.url, 'service@example.test', timeouts);
afterAll(() => smtp.close());
afterEach(async () => {
  smtp.mood = 'well';
  server.clock.reset();
  await server.db.delete(emails);
});

const PATIENT = { timeout: 20_000 };
const codeIn = (message: string) => /code is (\d{6})/.exec(message)![1];
const notices = async () =>
  (await office.get('/notifications')).items.filter(({ kind }) => kind === 'email_failed');

async function later(milliseconds: number) {
  server.clock.advance(milliseconds);
  await deliverDueEmails(dependencies);
}

async function sendProposal() {
  const request = await office.post('/requests', { siteId: site.id, title: 'New compressor' });
  const to = newEmail('customer');
  const lines = [{ text: 'Compressor', qty: 1, unitPrice: '900' }];
  const values = { requestId: request.id, lines, currency: 'EUR', customerEmail: to };
  const { id } = await office.post('/proposals', values);
  const sent = await office.post(`/proposals/${id}/send`);
  const delivery = async () => (await office.get(`/proposals/${id}`)).delivery;
  const told = async () => (await notices()).filter(({ targetId }) => targetId === id);
  return { id, to, sent, delivery, told };
}

async function signUp() {
  const form = { name: 'Ada', email: newEmail(), password: PASSWORD };
  const account = server.client((await server.client().post('/auth/signup', form)).token);
  return { ...account, ...form, delivery: async () => (await account.get('/auth/code')).delivery };
}

test('a slow mail server holds up no answer, and gets each email once', async () => {
  smtp.mood = 'slow';
  const [account, proposal] = await Promise.all([signUp(), sendProposal()]);
  expect(proposal.sent).toMatchObject({ status: 'sent', delivery: { status: 'waiting' } });
  await expect.poll(() => smtp.for(account.email), PATIENT).toHaveLength(1);
  await expect.poll(() => smtp.for(proposal.to), PATIENT).toHaveLength(1);
  await account.post('/auth/resend');
  await later(MINUTE);
  smtp.answer();
  await expect.poll(proposal.delivery, PATIENT).toMatchObject({ status: 'sent' });
  await expect.poll(account.delivery, PATIENT).toMatchObject({ status: 'sent' });
  expect([smtp.for(account.email).length, smtp.for(proposal.to).length]).toEqual([1, 1]);
  await account.post('/auth/verify', { code: codeIn(smtp.for(account.email)[0]) });
});

test('a sign-up outlasts a hanging mail server, says so, and gets its code', async () => {
  smtp.mood = 'hanging';
  const account = await signUp();
  await expect
    .poll(account.delivery, PATIENT)
    .toMatchObject({ status: 'waiting', problem: 'The mail server did not answer in time.' });
  smtp.mood = 'well';
  await later(MINUTE);
  await account.post('/auth/verify', { code: codeIn(smtp.for(account.email)[0]) });
});

test('a failed resend leaves the code that worked, and one that went replaces it', async () => {
  const [first, second] = [await signUp(), await signUp()];
  await second.post('/auth/resend');
  const [replaced, latest] = smtp.for(second.email).map(codeIn);
  expect((await second.send('POST', '/auth/verify', { code: replaced })).status).toBe(400);
  await second.post('/auth/verify', { code: latest });

  smtp.mood = 'busy';
  expect(await first.send('POST', '/auth/resend')).toMatchObject({
    status: 502,
    body: { code: 'email_failed' },
  });
  await first.post('/auth/verify', { code: codeIn(smtp.for(first.email)[0]) });
  smtp.mood = 'well';
  await later(MINUTE);
  expect(smtp.for(first.email)).toHaveLength(1);
});

test('the office hears of a delay, which is taken back when the proposal goes', async () => {
  smtp.mood = 'busy';
  const { to, sent, delivery, told } = await sendProposal();
  expect(sent.delivery).toMatchObject({ status: 'waiting', problem: expect.any(String) });
  expect(await told()).toMatchObject([{ message: expect.stringContaining('tried again') }]);
  await later(DAY);
  smtp.mood = 'well';
  await later(DAY);
  expect(await delivery()).toMatchObject({ status: 'sent', problem: null });
  expect(await told()).toEqual([]);

  const [message] = smtp.for(to);
  const url = /http\S+/.exec(message)![0];
  expect((await customerBrowser().open(url)).text).toContain('Confirm your email');
  expect(JSON.stringify(await server.db.select().from(emails))).not.toContain(url.slice(-20));
});

test('a refused address fails at once, a dead server after three days, and both can be resent', async () => {
  smtp.mood = 'no_such_user';
  const refused = await sendProposal();
  expect(await refused.told()).toMatchObject([
    {
      targetType: 'proposal',
      message: expect.stringMatching(/could not be emailed.*this address/),
    },
  ]);
  smtp.mood = 'busy';
  const delayed = await sendProposal();
  await later(3 * DAY + MINUTE);
  smtp.mood = 'well';
  await later(DAY);
  for (const { id, to, delivery } of [refused, delayed]) {
    expect(await delivery()).toMatchObject({ status: 'failed' });
    expect((await office.post(`/proposals/${id}/resend`)).delivery.status).toBe('sent');
    expect(smtp.for(to)).toHaveLength(1);
  }
});

test('what waits is not sent once it is withdrawn, or after a restore', async () => {
  smtp.mood = 'busy';
  const [withdrawn, restored] = [await sendProposal(), await sendProposal()];
  await office.post(`/proposals/${withdrawn.id}/withdraw`);
  await holdBackEmails(server.db);
  smtp.mood = 'well';
  await later(MINUTE);
  expect([...smtp.for(withdrawn.to), ...smtp.for(restored.to)]).toEqual([]);
  expect(await restored.told()).toMatchObject([{ message: expect.stringContaining('restored') }]);
});

test('of several servers one sends each email, and takes over from one that died', async () => {
  const addresses = Array.from({ length: 12 }, () => newEmail());
  for (const to of addresses)
    await queueEmail(server.db, dependencies, { to, subject: 'A', text: 'B' });
  const heldUntil = new Date(Date.now() + MINUTE).toISOString();
  await server.db.update(emails).set({ heldUntil });
  await later(0);
  expect(addresses.flatMap(smtp.for)).toEqual([]);
  server.clock.advance(2 * MINUTE);
  await Promise.all([1, 2, 3, 4].map(() => deliverDueEmails({ ...dependencies })));
  expect(addresses.map((to) => smtp.for(to).length)).toEqual(addresses.map(() => 1));
});
