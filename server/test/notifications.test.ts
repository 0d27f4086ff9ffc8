import { expect, onTestFinished, test } from 'vitest';
import { planJob } from './support/job';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();

const inboxOf = async (member) => (await member.get('/notifications')).items;
const messagesOf = async (member) =>
  Object.fromEntries((await inboxOf(member)).map(({ kind, message }) => [kind, message]));

async function edit(member, path, values) {
  return member.patch(path, { values, baseRevs: (await member.get(path)).revs });
}

test('technicians hear of a visit assigned, moved, reassigned and cancelled, on the firm’s clock', async () => {
  const firm = await server.createFirm({ timeZone: 'Europe/Paris' });
  const { office, owner, technician } = firm;
  const path = `/visits/${(await planJob(firm)).visit.id}`;
  await edit(office, path, { startAt: '2027-03-01T14:00:00Z', endAt: '2027-03-01T15:00:00Z' });
  await edit(office, path, { technicianId: owner.id });
  await edit(office, path, { cancelReason: 'Shop shut' });

  expect(await messagesOf(technician)).toEqual({
    visit_assigned: expect.stringContaining('was assigned to you'),
    visit_moved: '"Freezer runs warm" was moved to Mon 1 Mar, 15:00 until 16:00.',
    visit_reassigned: '"Freezer runs warm" on Mon 1 Mar, 15:00 was given to Olive Owens.',
  });
  expect(await messagesOf(owner)).toEqual({
    visit_assigned: '"Freezer runs warm" on Mon 1 Mar, 15:00 was assigned to you.',
    visit_cancelled: '"Freezer runs warm" on Mon 1 Mar, 15:00 was cancelled: Shop shut',
  });
  expect(await inboxOf(office)).toEqual([]);
});

test('a blocking part received is news to all but its receiver, and nobody hears of their own change', async () => {
  const firm = await server.createFirm();
  const { office, owner, technician } = firm;
  const { request, planVisit } = await planJob(firm);
  const { visit } = await planVisit({ technicianId: office.id });
  await edit(office, `/visits/${visit.id}`, { cancelReason: 'Not needed' });
  for (const [name, blocking] of [
    ['Fan motor', true],
    ['Label', false],
  ]) {
    const { id } = await office.post('/parts', { requestId: request.id, name, blocking });
    await edit(office, `/parts/${id}`, { status: 'received' });
  }
  const message = 'Fan motor for "Freezer runs warm" was received.';
  expect(await inboxOf(owner)).toMatchObject([
    { message, targetType: 'request', targetId: request.id },
  ]);
  expect((await messagesOf(technician)).part_received).toBe(message);
  expect(await inboxOf(office)).toEqual([]);
});

test('only their member marks notifications read, and can after the trial', async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const { planVisit } = await planJob(firm);
  await planVisit();
  await planVisit();
  const [newest, middle] = await inboxOf(technician);
  const unread = async () => (await technician.get('/notifications?limit=1')).unread;

  await office.post('/notifications/read', { id: middle.id });
  expect(await unread()).toBe(3);
  server.clock.advance(22 * DAY);
  onTestFinished(server.clock.reset);
  expect((await office.send('POST', '/customers', { name: 'Late' })).status).toBe(402);
  await technician.post('/notifications/read', { id: middle.id });
  expect(await unread()).toBe(2);
  await technician.post('/notifications/read', { upTo: newest.createdAt });
  expect(await unread()).toBe(0);
  expect((await technician.send('POST', '/notifications/read', {})).status).toBe(400);
});
