import { afterEach, expect, test } from 'vitest';
import { newEmail, verifiedAccount } from './support/client';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
afterEach(server.clock.reset);

test('a withdrawn invitation admits nobody', async () => {
  const { owner } = await server.createFirm();
  const { id, email } = await owner.post('/invitations', { email: newEmail(), role: 'owner' });
  await owner.delete(`/invitations/${id}`);
  expect((await (await verifiedAccount(server, 'Late', email)).get('/me')).member).toBeNull();
});

test("only a workspace's own owner changes its team, and the last owner stays", async () => {
  const [{ owner, office }, other] = [await server.createFirm(), await server.createFirm()];
  expect((await office.send('PATCH', `/members/${office.id}`, { role: 'owner' })).status).toBe(403);
  expect((await other.owner.send('DELETE', `/members/${office.id}`)).status).toBe(404);
  expect((await owner.send('DELETE', `/members/${owner.id}`)).body.code).toBe('last_owner');

  await owner.patch(`/members/${office.id}`, { role: 'owner' });
  const answers = await Promise.all([
    owner.send('DELETE', `/members/${office.id}`),
    office.send('DELETE', `/members/${owner.id}`),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('after the trial, inviting is refused but removal works, at once', async () => {
  const { owner, technician } = await server.createFirm();
  server.clock.advance(21 * DAY);
  const refused = await owner.send('POST', '/invitations', { email: newEmail(), role: 'office' });
  expect(refused).toMatchObject({ status: 402, body: { code: 'subscription_required' } });

  await owner.delete(`/members/${technician.id}`);
  expect(await technician.send('GET', '/me')).toMatchObject({
    status: 403,
    body: { code: 'member_removed' },
  });
  expect((await owner.get('/members')).items).toContainEqual(
    expect.objectContaining({ name: technician.name, removed: true }),
  );
});
