import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { change } from './support/exports';
import { changesOf, planJob, wireDevice } from './support/job';
import { sendProposal } from './support/proposals';
import { DAY, serverForFile } from './support/server';
import { reportWork } from './support/work';

const server = await serverForFile();
afterEach(() => server.clock.reset());

async function scene() {
  const firm = await server.createFirm();
  const { office } = firm;
  const job = await planJob(firm);
  const requestId = job.request.id;
  const path = `/requests/${requestId}`;
  async function state() {
    const { status, visitNeeds } = await office.get(path);
    const { items } = await office.get('/queue?unplanned=true');
    const reasons = visitNeeds?.map(({ reason }) => reason) ?? [];
    return [status, ...reasons, ...(items.length > 0 ? ['unplanned'] : [])].join(' ');
  }
  const lines = [{ text: 'Door seal', qty: '1', unitPrice: '84.50' }];
  const propose = (answer?) =>
    sendProposal(server, office, { requestId, currency: 'EUR', lines }, answer);
  const order = (name) =>
    office.post('/parts', { requestId, name, blocking: true, status: 'ordered' });
  const receive = ({ id }) => change(office, `/parts/${id}`, { status: 'received' });
  return { ...firm, job, path, state, propose, order, receive };
}

test('a part that arrives, or a proposal accepted, after the last visit needs another', async () => {
  const { office, technician, job, state, propose, order, receive } = await scene();
  const part = await order('Fan');
  await reportWork(technician, job.visit.id);
  expect(await state()).toBe('waiting_parts unplanned');
  await receive(part);
  expect(await state()).toBe('open part unplanned');
  await propose('accepted');
  expect(await state()).toBe('open part proposal unplanned');

  const dropped = (await job.planVisit()).visit;
  expect(await state()).toBe('in_progress');
  expect((await office.get('/queue')).items[0].nextVisit).toMatchObject({
    ...{ id: dropped.id, startAt: dropped.startAt, technicianName: 'Tess Turner' },
  });
  await change(office, `/visits/${dropped.id}`, { cancelReason: 'Van broke down' });
  expect(await state()).toBe('open part proposal unplanned');
  await reportWork(technician, (await job.planVisit()).visit.id);
  expect(await state()).toBe('ready_to_close');
});

test('a visit done before a part arrived did not fit it, however late it is sent', async () => {
  const { technician, job, state, order, receive } = await scene();
  const at = (days) => new Date(Date.now() + days * DAY).toISOString();
  const part = await order('Fan');
  server.clock.advance(2 * DAY);
  await receive(part);
  server.clock.advance(DAY);
  await reportWork(technician, job.visit.id, { visit: { startedAt: at(1), endedAt: at(1.1) } });
  expect(await state()).toBe('open part unplanned');
});

test('a request waits for the answer to a proposal, and only then is ready to close', async () => {
  const { office, technician, job, state, propose } = await scene();
  await reportWork(technician, job.visit.id);
  await propose();
  expect(await state()).toBe('in_progress');
  expect((await office.get('/queue')).items[0].awaitsAnswer).toBe(true);
  await office.post(`/proposals/${(await office.get('/proposals')).items[0].id}/withdraw`);
  expect(await state()).toBe('ready_to_close');
  await propose('declined');
  expect(await state()).toBe('ready_to_close');
});

test('the office waives only the needs that it has seen, and a correction can take one back', async () => {
  const { office, technician, job, path, state, propose } = await scene();
  const visit = { nextStep: 'return', nextNote: 'Bring the long ladder' };
  const first = await reportWork(technician, job.visit.id, { visit });
  const { visitNeeds } = await office.get(path);
  expect(visitNeeds).toMatchObject([{ reason: 'return', detail: 'Bring the long ladder' }]);
  const second = await reportWork(
    technician,
    job.visit.id,
    { visit: { nextStep: 'nothing' } },
    first,
  );
  expect(await state()).toBe('ready_to_close');
  await reportWork(technician, job.visit.id, { visit }, second);

  await propose('accepted');
  const waive = (body) => office.send('POST', `${path}/no-visit-needed`, body);
  expect((await waive({ keys: [visitNeeds[0].key] })).body.code).toBe('request_changed');
  expect(await state()).toBe('open return proposal unplanned');
  expect([(await waive({})).status, (await waive({})).status]).toEqual([200, 200]);
  expect(await state()).toBe('ready_to_close');
  await propose('accepted');
  expect(await state()).toBe('open proposal unplanned');
});

test('a request raised in error is cancelled with its visits, and does not count as closed', async () => {
  const { office, technician, job, path, state, order, receive } = await scene();
  const cancel = (cancelReason) => office.send('POST', `${path}/cancel`, { cancelReason });
  expect((await cancel(' ')).body.fields).toHaveProperty('cancelReason');
  const part = await order('Fan');
  expect((await cancel('Wrong site')).body.code).toBe('request_blocked');
  expect((await office.get(`/visits/${job.visit.id}`)).status).toBe('planned');
  await receive(part);

  expect((await cancel('Wrong site')).body).toMatchObject({
    status: 'closed',
    cancelReason: 'Wrong site',
  });
  expect((await cancel('Twice')).body.cancelReason).toBe('Wrong site');
  expect((await office.get(`/visits/${job.visit.id}`)).cancelReason).toBe('Wrong site');
  const day = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
  const period = `from=${day(-1)}&to=${day(1)}`;
  expect((await office.get(`/indicators?${period}`)).requestsClosed).toBe(0);
  expect((await office.get(`/invoicing/work?${period}`)).items).toEqual([]);

  expect((await change(office, path, { status: 'open' })).cancelReason).toBeNull();
  expect(await state()).toBe('open part unplanned');
  await reportWork(technician, (await job.planVisit()).visit.id);
  expect((await cancel('Too late')).body.code).toBe('request_worked');
});

test("a closed request takes no blocking part from the office, and keeps a device's", async () => {
  const { office, technician, job, path } = await scene();
  const values = { requestId: job.request.id, name: 'Fan', blocking: true };
  const spare = await office.post('/parts', { ...values, blocking: false });
  await reportWork(technician, job.visit.id);
  await office.post(`${path}/close`);
  const edit = { values: { blocking: true }, baseRevs: spare.revs };
  expect((await office.send('POST', '/parts', values)).body.code).toBe('request_closed');
  expect((await office.send('PATCH', `/parts/${spare.id}`, edit)).body.code).toBe('request_closed');

  await wireDevice(technician).sync(changesOf('part', randomUUID(), values));
  expect((await office.get('/queue/counts')).parts).toBe(1);
  expect((await office.get('/notifications')).items[0].message).toBe(
    'Fan was asked for after "Freezer runs warm" was closed.',
  );
});

test('two answers and two parts on one request are four notifications', async () => {
  const { owner, propose, order, receive } = await scene();
  await propose('accepted');
  await propose('declined');
  for (const name of ['Fan', 'Relay']) await receive(await order(name));
  const { items } = await owner.get('/notifications');
  expect(items.map(({ message }) => message.replace(/ for .*/, '')).sort()).toEqual([
    ...['Fan', 'Relay'],
    ...['The customer accepted proposal P-0001', 'The customer declined proposal P-0002'],
  ]);
});
