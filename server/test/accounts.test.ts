import { afterEach, expect, test, vi } from 'vitest';
import { emailCodes, sessions, users } from '../src/models/accounts';
import { newEmail, PASSWORD, verifiedAccount } from './support/client';
import { DAY, MINUTE, serverForFile } from './support/server';

const server = await serverForFile();
const visitor = server.client();
const firmSettings = { name: 'Frost & Co', currency: 'gbp', timeZone: 'Europe/London' };

afterEach(() => {
  server.clock.reset();
  vi.restoreAllMocks();
});

async function signUp(email = newEmail()) {
  const { token } = await visitor.post('/auth/signup', { name: 'Ada', email, password: PASSWORD });
  return { ...server.client(token), email, code: server.codeFor(email) };
}

const signIn = (email, password = PASSWORD) =>
  visitor.send('POST', '/auth/signin', { email, password });
const tryCode = async (account, code) =>
  (await account.send('POST', '/auth/verify', { code })).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('acceptance check 1: an unverified account reaches nothing but verification', async () => {
  const account = await signUp();
  expect(await account.send('GET', '/me')).toMatchObject({
    status: 403,
    body: { code: 'email_unverified', email: account.email },
  });
  expect((await account.send('POST', '/workspaces', firmSettings)).status).toBe(403);

  await account.post('/auth/verify', { code: account.code });
  expect(await account.get('/me')).toMatchObject({ member: null, workspace: null });
});

test('a new workspace has its founder as owner and 21 days of trial', async () => {
  const account = await verifiedAccount(server);
  await account.post('/workspaces', firmSettings);
  const { member, workspace } = await account.get('/me');
  expect(member).toMatchObject({ role: 'owner', email: account.email, workspaceId: workspace.id });
  expect(workspace).toMatchObject({ currency: 'GBP', subscriptionStatus: 'trial' });
  expect(workspace.createdAt).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
  expect(Date.parse(workspace.trialEndsAt) - Date.parse(workspace.createdAt)).toBe(21 * DAY);
});

test('setting up twice at once makes one workspace', async () => {
  const account = await verifiedAccount(server);
  const answers = await Promise.all(
    [1, 2].map(() => account.send('POST', '/workspaces', firmSettings)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('bad input is named at each field', async () => {
  const { status, body } = await visitor.send('POST', '/auth/signup', {
    email: 'x',
    password: 'short',
  });
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'Your name is required.',
    email: 'Enter an address such as name@example.com.',
    password: 'Use at least 8 characters.',
  });
});

test('an address is one account, whatever its case', async () => {
  const email = (await signUp()).email.toUpperCase();
  const again = await visitor.send('POST', '/auth/signup', {
    name: 'Bo',
    email,
    password: PASSWORD,
  });
  expect(again).toMatchObject({ status: 409, body: { fields: { email: expect.any(String) } } });
  expect((await signIn(` ${email} `)).status).toBe(200);
});

test('a code lasts 15 minutes, and a resent one works once', async () => {
  const account = await signUp();
  server.clock.advance(15 * MINUTE);
  expect(await tryCode(account, account.code)).toBe(400);

  await account.post('/auth/resend');
  server.clock.advance(14 * MINUTE);
  expect(await tryCode(account, server.codeFor(account.email))).toBe(200);
  expect(await tryCode(account, server.codeFor(account.email))).toBe(400);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const account = await signUp();
  await Promise.all(Array.from({ length: tries }, () => tryCode(account, otherThan(account.code))));
  expect(await tryCode(account, account.code)).toBe(status);
});

test('passwords, tokens and codes are neither stored nor logged', async () => {
  const { token, code } = await signUp();
  const rows = await Promise.all(
    [users, sessions, emailCodes].map((table) => server.db.select().from(table)),
  );
  const kept = JSON.stringify([rows, server.logged]);
  for (const secret of [PASSWORD, token, `"${code}"`]) expect(kept).not.toContain(secret);
});

test('signing out ends that session only', async () => {
  const first = await verifiedAccount(server);
  const second = server.client((await signIn(first.email)).body.token);
  await first.post('/auth/signout');
  expect((await first.send('GET', '/me')).status).toBe(401);
  expect((await second.send('GET', '/me')).status).toBe(200);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const account = await verifiedAccount(server);
  for (const [days, status] of [
    [80, 200],
    [80, 200],
    [91, 401],
  ]) {
    server.clock.advance(days * DAY);
    expect((await account.send('GET', '/me')).status).toBe(status);
  }
});

test('a password reset ends every session and the old password', async () => {
  const account = await signUp();
  const { email } = account;
  await visitor.post('/auth/forgot', { email });
  const reset = { email, code: server.codeFor(email), password: 'a new password' };
  const wrong = await visitor.send('POST', '/auth/reset', {
    ...reset,
    code: otherThan(reset.code),
  });
  expect(wrong.body.code).toBe('code_invalid');

  const { token } = await visitor.post('/auth/reset', reset);
  expect((await server.client(token).get('/me')).account.email).toBe(email);
  expect((await account.send('GET', '/me')).status).toBe(401);
  expect((await signIn(email)).body.code).toBe('invalid_credentials');
  expect((await signIn(email, reset.password)).status).toBe(200);
});

test('wrong passwords are limited without stopping colleagues at the same address', async () => {
  const [guessed, colleague] = [await signUp(), await signUp()];
  for (let tries = 0; tries < 15; tries++) {
    expect((await signIn(guessed.email, 'not the password')).status).toBe(401);
  }
  expect(await signIn(guessed.email)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', message: 'Too many attempts. Try again in 15 minutes.' },
  });
  for (let times = 0; times < 20; times++) expect((await signIn(colleague.email)).status).toBe(200);
});

test('one person is sent at most ten reset codes an hour', async () => {
  const { email } = await signUp();
  for (let times = 0; times < 10; times++) await visitor.post('/auth/forgot', { email });
  expect((await visitor.send('POST', '/auth/forgot', { email })).status).toBe(429);
});
