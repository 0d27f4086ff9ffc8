import { expect, test } from 'vitest';
import { customerBrowser, expectInactive } from './support/browser';
import { newEmail, PASSWORD, verifiedAccount } from './support/client';
import { planJob } from './support/job';
import { DAY, serverForFile, startServer } from './support/server';

const server = await serverForFile();
const SETTINGS = { name: 'My trial', currency: 'EUR', timeZone: 'UTC' };

const signedIn = async (account) =>
  server.client((await server.client().post('/auth/signin', account)).token);
const outcomeOf = async (client, method = 'GET', path = '/me', body?) => {
  const answer = await client.send(method, path, body);
  return answer.status < 300 ? 'ok' : answer.body.code;
};
const invite = ({ owner }, { email }, role = 'office') =>
  owner.post('/invitations', { email, role });

test('a verified account is asked, and chooses between two firms', async () => {
  const [chosen, other] = [await server.createFirm(), await server.createFirm({ name: 'Other' })];
  const account = await verifiedAccount(server);
  const [wanted, unwanted] = [await invite(chosen, account), await invite(other, account)];
  expect((await (await signedIn(account)).get('/me')).member).toBeNull();
  expect((await account.get('/my-invitations')).items).toMatchObject([
    { workspaceName: 'Other' },
    { workspaceName: 'Polar Service', role: 'office' },
  ]);

  await account.post(`/my-invitations/${unwanted.id}/decline`);
  expect(await outcomeOf(account, 'POST', `/my-invitations/${unwanted.id}/accept`)).toBe(
    'not_found',
  );
  expect((await other.owner.get('/invitations')).items).toMatchObject([
    { declinedAt: expect.any(String) },
  ]);

  await account.post(`/my-invitations/${wanted.id}/accept`);
  expect((await account.get('/me')).member).toMatchObject({
    role: 'office',
    workspaceId: chosen.workspace.id,
  });
  expect((await chosen.owner.get('/invitations')).items).toEqual([]);

  await invite(other, account);
  expect((await account.get('/me')).waiting.invitations).toBe(1);
});

test('a new account with two invitations is asked too', async () => {
  const email = newEmail();
  for (const firm of [await server.createFirm(), await server.createFirm()])
    await invite(firm, { email });
  const account = await verifiedAccount(server, 'Pat', email);
  expect((await account.get('/me')).member).toBeNull();
  expect((await account.get('/my-invitations')).items).toHaveLength(2);
});

test('someone who tried the product alone gives their workspace up and joins their employer', async () => {
  const firm = await server.createFirm();
  const account = await verifiedAccount(server);
  const own = await account.post('/workspaces', SETTINGS);
  const { site } = await planJob({
    office: account,
    technician: (await account.get('/me')).member,
  });
  const expiresAt = new Date(Date.now() + DAY).toISOString();
  const link = await account.post('/incident-links', { siteId: site.id, expiresAt });
  const friend = await invite({ owner: account }, { email: newEmail() }, 'owner');
  const otherDevice = await signedIn(account);

  const leave = { workspaceId: own.id, giveUp: true, currentPassword: PASSWORD };
  const withdrawn = await invite(firm, account);
  await firm.owner.delete(`/invitations/${withdrawn.id}`);
  expect(
    await outcomeOf(account, 'POST', `/my-invitations/${withdrawn.id}/accept`, { leave }),
  ).toBe('not_found');
  const accept = `/my-invitations/${(await invite(firm, account)).id}/accept`;
  expect(await outcomeOf(account, 'POST', accept)).toBe('already_member');
  expect(await outcomeOf(account, 'POST', accept, { leave: { ...leave, giveUp: false } })).toBe(
    'only_member',
  );
  expect((await account.get('/me')).workspace.id).toBe(own.id);

  const { token } = await account.post(accept, { leave });
  expect((await server.client(token).get('/me')).workspace.id).toBe(firm.workspace.id);
  for (const device of [account, otherDevice]) {
    expect((await device.send('GET', '/customers')).body).toMatchObject({
      code: 'member_removed',
      message: 'You are no longer a member of My trial.',
    });
  }
  expectInactive(await customerBrowser().open(link.url));
  expect(
    (await (await verifiedAccount(server, 'Late', friend.email)).get('/me')).member,
  ).toBeNull();
});

test('anyone but the last owner can leave, and nobody can give up a team', async () => {
  const { owner, technician, workspace } = await server.createFirm();
  const departure = { workspaceId: workspace.id, currentPassword: PASSWORD };
  const stolen = { ...departure, currentPassword: 'a guess' };
  expect(await outcomeOf(technician, 'POST', '/account/leave', stolen)).toBe('password_wrong');
  expect(await outcomeOf(owner, 'POST', '/account/leave', departure)).toBe('last_owner');
  expect(await outcomeOf(owner, 'POST', '/account/leave', { ...departure, giveUp: true })).toBe(
    'has_members',
  );
  expect(await outcomeOf(owner)).toBe('ok');

  const left = server.client((await technician.post('/account/leave', departure)).token);
  expect(await outcomeOf(technician)).toBe('member_removed');
  expect((await owner.get('/members')).items).toContainEqual(
    expect.objectContaining({ name: technician.name, removed: true }),
  );
  await left.post('/workspaces', SETTINGS);
  expect(await outcomeOf(left, 'POST', '/account/leave', { ...departure, giveUp: true })).toBe(
    'not_found',
  );
});

test('a stolen phone stays shut out when its member is invited again', async () => {
  const firm = await server.createFirm();
  const stolen = firm.technician;
  await firm.owner.delete(`/members/${stolen.id}`);
  const accept = `/my-invitations/${(await invite(firm, stolen, 'technician')).id}/accept`;
  expect(await outcomeOf(stolen, 'POST', accept)).toBe('member_removed');

  const newPhone = await signedIn(stolen);
  await newPhone.post(accept);
  expect((await newPhone.get('/me')).member.id).toBe(stolen.id);
  expect(await outcomeOf(stolen, 'GET', '/customers')).toBe('member_removed');
  expect((await newPhone.get('/sessions')).items).toHaveLength(1);
});

test("a device that holds a former firm's work never acts in the next firm", async () => {
  const [former, next] = [await server.createFirm(), await server.createFirm()];
  await former.owner.delete(`/members/${former.office.id}`);
  const [holding, other] = [await signedIn(former.office), await signedIn(former.office)];
  await other.post(`/my-invitations/${(await invite(next, former.office)).id}/accept`);
  expect(await outcomeOf(holding)).toBe('member_removed');

  await former.owner.delete(`/members/${former.office.id}/sessions`);
  expect(await outcomeOf(other)).toBe('ok');
});

test('with SIGNUP=invited the first owner starts, and everyone else needs an invitation', async ({
  onTestFinished,
}) => {
  const closed = await startServer({ config: { signup: 'invited' } });
  onTestFinished(closed.close);
  const early = await verifiedAccount(closed);
  const { owner } = await closed.createFirm();

  const stranger = { name: 'Sam', email: newEmail(), password: PASSWORD };
  expect(await closed.client().send('POST', '/auth/signup', stranger)).toMatchObject({
    status: 403,
    body: { code: 'invitation_required', fields: { email: expect.stringContaining('invite') } },
  });
  expect(await outcomeOf(early, 'POST', '/workspaces', SETTINGS)).toBe('invitation_required');
  expect((await early.get('/my-invitations')).canCreateWorkspace).toBe(false);
  expect((await owner.get('/members')).items).toHaveLength(3);
});

test('with SIGNUP=invited, giving the workspace up does not open the server to strangers', async ({
  onTestFinished,
}) => {
  const closed = await startServer({ config: { signup: 'invited' } });
  onTestFinished(closed.close);
  const owner = await verifiedAccount(closed);
  const { id } = await owner.post('/workspaces', SETTINGS);
  const { token } = await owner.post('/account/leave', {
    workspaceId: id,
    giveUp: true,
    currentPassword: PASSWORD,
  });

  await expect(verifiedAccount(closed)).rejects.toThrow('invitation_required');
  expect(await outcomeOf(closed.client(token), 'POST', '/workspaces', SETTINGS)).toBe('ok');
});

test("whoever takes over a member's former address is a member of their own", async () => {
  const firm = await server.createFirm();
  const { technician } = firm;
  const email = newEmail();
  await technician.post('/account/email', { email, currentPassword: PASSWORD });
  await technician.post('/account/email/verify', { email, code: server.codeFor(email) });

  await invite(firm, technician);
  const successor = await verifiedAccount(server, 'Sam', technician.email);
  expect((await successor.get('/me')).member.id).not.toBe(technician.id);
  expect((await technician.get('/me')).member).toMatchObject({ id: technician.id, email });
});
