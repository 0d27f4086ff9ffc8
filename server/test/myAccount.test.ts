import { afterEach, expect, test } from 'vitest';
import { hashToken } from '../src/services/accounts/tokens';
import { clearAbandonedAccounts } from '../src/services/accounts/users';
import { newEmail, PASSWORD, verifiedAccount, withNewPassword } from './support/client';
import { openTestDevice } from './support/device';
import { planJob } from './support/job';
import { DAY, MINUTE, serverForFile } from './support/server';

const server = await serverForFile();
const visitor = server.client();
afterEach(server.clock.reset);

const signIn = (email, password = PASSWORD, headers = {}) =>
  visitor.send('POST', '/auth/signin', { email, password }, headers);
const signedIn = async ({ email }, userAgent = 'node') =>
  server.client((await signIn(email, PASSWORD, { 'user-agent': userAgent })).body.token);
const statusOf = async (client) => (await client.send('GET', '/me')).status;
const unverified = async (email = newEmail()) => {
  const { token } = await visitor.post('/auth/signup', { name: 'Una', email, password: PASSWORD });
  return { ...server.client(token), email };
};

test('a new name reaches the team, also after the trial', async () => {
  const { owner, technician } = await server.createFirm();
  server.clock.advance(30 * DAY);
  await technician.patch('/account', { name: 'Tess Marsh' });
  expect((await technician.get('/me')).account.name).toBe('Tess Marsh');
  expect((await owner.get('/members')).items.map(({ name }) => name)).toContain('Tess Marsh');
});

test('a new password needs the old one, and ends other sessions and waiting codes', async () => {
  const account = await verifiedAccount(server);
  const { email } = account;
  const other = await signedIn(account);
  await visitor.post('/auth/forgot', { email });
  const change = { currentPassword: 'a guess', password: 'a better password' };
  expect(await account.send('POST', '/account/password', change)).toMatchObject({
    status: 400,
    body: { fields: { currentPassword: 'This is not your current password.' } },
  });

  await account.post('/account/password', { ...change, currentPassword: PASSWORD });
  expect([await statusOf(account), await statusOf(other)]).toEqual([200, 401]);
  expect((await signIn(email)).status).toBe(401);
  expect((await signIn(email, change.password)).status).toBe(200);
  const reset = { email, code: server.codeFor(email), password: PASSWORD };
  expect((await visitor.send('POST', '/auth/reset', reset)).status).toBe(400);
});

test('a new address takes over only once it is proved, even from a stranger who never verified it', async () => {
  const { owner, office, technician } = await server.createFirm();
  const ask = (email, currentPassword = PASSWORD) =>
    technician.send('POST', '/account/email', { email, currentPassword });
  const squatter = await unverified();
  const { email } = squatter;
  expect((await ask(email, 'a guess')).body.code).toBe('password_wrong');
  expect((await ask(office.email)).body.code).toBe('email_taken');
  await ask(email);
  const code = server.codeFor(email);
  expect((await technician.get('/me')).member.email).toBe(technician.email);
  const unproved = { email: newEmail(), code };
  expect((await technician.send('POST', '/account/email/verify', unproved)).status).toBe(400);

  await technician.post('/account/email/verify', { email, code });
  expect((await owner.get('/members')).items).toContainEqual(
    expect.objectContaining({ id: technician.id, email }),
  );
  expect((await signIn(technician.email)).status).toBe(401);
  expect((await (await signedIn({ email })).get('/me')).member.id).toBe(technician.id);
  expect(await statusOf(squatter)).toBe(401);
  expect(server.emails.findLast(({ to }) => to === technician.email).text).toContain(email);
});

test('a person sees their devices, and ends one', async () => {
  const account = await verifiedAccount(server);
  const phone = await signedIn(
    account,
    'Mozilla/5.0 (Linux; Android 14; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Mobile Safari/537.36',
  );
  server.clock.advance(3 * DAY);
  await statusOf(await signedIn(account, 'okhttp/4.12.0'));
  const { items } = await account.get('/sessions');
  expect(items.map(({ device, current }) => [device, current])).toEqual([
    ['Unknown device', true],
    ['The app on Android', false],
    ['Chrome on Android', false],
  ]);
  expect(items[2].usedAt).toBe(items[2].signedInAt);

  await account.delete(`/sessions/${items[2].id}`);
  expect([await statusOf(account), await statusOf(phone)]).toEqual([200, 401]);
});

test('an owner ends a member’s sessions, and the unsent work arrives after the next sign-in', async () => {
  const firm = await server.createFirm();
  const { visit } = await planJob(firm);
  const device = await openTestDevice(firm.technician, [visit.id]);
  await device.note(visit.id, 'Seal is worn');
  await firm.owner.delete(`/members/${firm.technician.id}/sessions`);
  expect(await device.sync()).toMatchObject({ kind: 'signed_out' });

  device.member = await signedIn(firm.technician);
  expect(await device.sync()).toBeNull();
  expect((await firm.office.get('/findings')).items).toMatchObject([{ text: 'Seal is worn' }]);
});

test('a token’s hash ends its session, and opens nothing', async () => {
  const account = await verifiedAccount(server);
  const other = await signedIn(account);
  const hash = hashToken(account.token);
  expect(await statusOf(server.client(hash))).toBe(401);
  await visitor.post('/auth/end-sessions', { tokenHashes: [hash] });
  expect([await statusOf(account), await statusOf(other)]).toEqual([401, 200]);
});

test('a reset ends a lockout', async () => {
  const { email } = await verifiedAccount(server);
  for (let tries = 0; tries < 15; tries++) await signIn(email, 'not the password');
  expect((await signIn(email)).status).toBe(429);
  const { password } = await withNewPassword(server, email);
  expect((await signIn(email, password)).status).toBe(200);
});

test('signing in unverified sends a code, unless one still works', async () => {
  const account = await unverified();
  const sent = () => server.emails.filter(({ to }) => to === account.email).length;
  await signedIn(account);
  expect(sent()).toBe(1);
  server.clock.advance(20 * MINUTE);
  const again = await signedIn(account);
  await again.post('/auth/verify', { code: server.codeFor(account.email) });
  expect([sent(), await statusOf(again)]).toEqual([2, 200]);
});

test('an account that stays unverified for seven days is cleared away', async () => {
  const [abandoned, verified] = [await unverified(), await verifiedAccount(server)];
  server.clock.advance(2 * DAY);
  const recent = await unverified();
  server.clock.advance(5 * DAY + MINUTE);
  await clearAbandonedAccounts(server.db, server.clock.now());
  expect(await Promise.all([abandoned, verified, recent].map(statusOf))).toEqual([401, 200, 403]);
  expect((await unverified(abandoned.email)).token).toBeDefined();
});
