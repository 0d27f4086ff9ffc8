import { afterEach, expect, test } from 'vitest';
import { change, completeVisit } from './support/exports';
import { planJob } from './support/job';
import { sendProposal } from './support/proposals';
import { serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm({ timeZone: 'America/New_York' });
const { office, technician } = firm;
const job = await planJob(firm);
afterEach(() => server.clock.reset());

const indicators = (from, to) => office.get(`/indicators?from=${from}&to=${to}`);

test("work counts on the workspace's day, across the change to summer time", async () => {
  for (const instant of ['09T04:59', '09T05:00', '10T03:59', '10T04:00']) {
    server.clock.set(`2025-03-${instant}:00Z`);
    const { id } = await office.post('/requests', { siteId: job.site.id, title: 'Leak' });
    if (instant === '10T03:59') await office.post(`/requests/${id}/close`);
    await completeVisit(technician, job, `2025-03-${instant}:00Z`);
  }
  const cancelled = await completeVisit(technician, job, '2025-03-09T12:00:00Z');
  await change(office, `/visits/${cancelled.id}`, { cancelReason: 'Entered twice' });
  await job.planVisit({ startAt: '2025-03-09T12:00:00Z' });

  const counts = { requestsOpened: 2, requestsClosed: 1, visitsCompleted: 2 };
  expect(await indicators('2025-03-09', '2025-03-09')).toMatchObject(counts);
  const month = await indicators('2025-03-01', '2025-03-31');
  expect(month).toMatchObject({ step: 'week', visitsCompleted: 4 });
  expect(month.series.map(({ from, visitsCompleted }) => [from.slice(8), visitsCompleted])).toEqual(
    [
      ['01', 0],
      ['03', 3],
      ['10', 1],
      ['17', 0],
      ['24', 0],
      ['31', 0],
    ],
  );
  expect((await indicators('2025-01-01', '2025-12-31')).series).toHaveLength(12);
  expect(
    await (await server.createFirm()).office.get('/indicators?from=2025-01-01&to=2025-12-31'),
  ).toMatchObject({ requestsOpened: 0, visitsCompleted: 0 });
});

test('proposal totals are exact, and never summed across currencies', async () => {
  server.clock.set('2025-06-10T12:00:00Z');
  for (const [currency, unitPrice, answer] of [
    ['EUR', '0.10', 'accepted'],
    ['EUR', '0.20', 'accepted'],
    ['EUR', '50'],
    ['EUR', '5000'],
    ['JPY', '9000', 'declined'],
  ]) {
    const lines = [{ text: 'Repair', qty: '1', unitPrice }];
    await sendProposal(server, office, { requestId: job.request.id, currency, lines }, answer);
  }
  await office.post(
    `/proposals/${(await office.get('/proposals?total=5000.00')).items[0].id}/withdraw`,
  );
  const total = (count, amount) => ({ count, amount });
  expect((await indicators('2025-06-01', '2025-06-30')).proposals).toEqual([
    {
      currency: 'EUR',
      sent: total(3, '50.30'),
      accepted: total(2, '0.30'),
      declined: total(0, '0.00'),
      withdrawn: total(1, '5000.00'),
    },
    {
      currency: 'JPY',
      sent: total(1, '9000'),
      accepted: total(0, '0'),
      declined: total(1, '9000'),
      withdrawn: total(0, '0'),
    },
  ]);
  expect((await indicators('2025-07-01', '2025-07-31')).proposals).toEqual([]);
});

test('maintenance is overdue from the day after its date, unless its plan is stopped', async () => {
  const plan = {
    equipmentId: job.units[0].id,
    templateId: job.template.id,
    nextAction: 'Service',
    intervalDays: 90,
  };
  await office.post('/maintenance-plans', { ...plan, nextDue: '2025-09-01' });
  await office.post('/maintenance-plans', { ...plan, nextDue: '2025-01-01', active: false });
  const overdueAt = async (instant) => {
    server.clock.set(instant);
    return (await indicators('2020-01-01', '2020-01-31')).maintenanceOverdue;
  };
  expect(await overdueAt('2025-09-02T03:58:00Z')).toBe(0);
  expect(await overdueAt('2025-09-02T04:00:00Z')).toBe(1);
});

test.each([
  ['from=2025-02-30&to=2025-03-01', { from: 'Enter a real date as YYYY-MM-DD.' }],
  ['from=2025-03-02', { to: 'To is required.' }],
  ['from=2025-03-02&to=2025-03-01', { to: 'The end cannot be before the start.' }],
  ['from=2015-01-01&to=2025-01-01', { to: 'A period is at most 10 years.' }],
])('the period %s is refused at its field', async (query, fields) => {
  expect(await office.send('GET', `/indicators?${query}`)).toMatchObject({
    status: 400,
    body: { fields },
  });
});
