// Which work is offered for invoicing, in which period, and what its lines say.
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { afterEach, expect, test } from 'vitest';
import { change } from './support/exports';
import { changesOf, planJob } from './support/job';
import { sendProposal } from './support/proposals';
import { serverForFile } from './support/server';
import { reportWork } from './support/work';

const server = await serverForFile();
afterEach(() => server.clock.reset());

const DECEMBER = { from: '2024-12-01', to: '2024-12-31' };
const JANUARY = { from: '2025-01-01', to: '2025-01-31' };

async function scene(unitCount = 1) {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  server.clock.set('2024-12-01T08:00:00Z');
  const job = await planJob(firm, { unitCount });
  await change(office, `/visits/${job.visit.id}`, { cancelReason: 'Not this one' });
  async function workOn(day, { hours = 2, used = [], missed = [], ...fields } = {}) {
    const startedAt = `${day}T09:00:00.000Z`;
    server.clock.set(startedAt);
    const { visit } = await job.planVisit(fields);
    server.clock.advance(hours * 3_600_000);
    const endedAt = new Date(Date.parse(startedAt) + hours * 3_600_000).toISOString();
    const others = [
      ...used.flatMap((values) =>
        changesOf('usedPart', randomUUID(), { visitId: visit.id, ...values }),
      ),
      ...changesOf('workItem', randomUUID(), { visitId: visit.id, text: 'Fitted a seal' }),
    ];
    const answers = missed.map(({ id }) => [id, NOT_SERVICED.id, { value: 'Room locked' }]);
    return {
      ...visit,
      report: await reportWork(technician, visit.id, {
        visit: { startedAt, endedAt },
        answers,
        others,
      }),
    };
  }
  const workIn = async (period) =>
    (await office.get(`/invoicing/work?${new URLSearchParams(period)}`)).items;
  const summaryOf = async (period) =>
    (await workIn(period)).map(({ type, flags }) =>
      [type, ...flags.map(({ kind }) => kind)].join(' '),
    );
  async function reviewed(period) {
    const { id } = await office.post('/invoice-packages', {
      ...period,
      items: await workIn(period),
    });
    await office.post(`/invoice-packages/${id}/review`);
    return `/invoice-packages/${id}`;
  }
  const csvOf = async (path) =>
    Papa.parse(String(await office.get(`${path}/export.csv`)), {
      header: true,
      skipEmptyLines: true,
    });
  return { ...firm, job, requestId: job.request.id, workOn, workIn, summaryOf, reviewed, csvOf };
}

test.each(['visit', 'closing'])(
  'an accepted proposal is offered with the %s that follows it',
  async (ending) => {
    const { office, requestId, workOn, workIn, summaryOf } = await scene();
    await workOn('2024-12-10');
    server.clock.set('2025-01-05T10:00:00Z');
    const lines = [{ text: 'Seal', qty: '1', unitPrice: '80' }];
    await sendProposal(server, office, { requestId, currency: 'EUR', lines }, 'accepted');
    expect([await summaryOf(DECEMBER), await summaryOf(JANUARY)]).toEqual([['visit'], []]);

    server.clock.set('2025-01-20T10:00:00Z');
    await (ending === 'visit' ? workOn('2025-01-20') : office.post(`/requests/${requestId}/close`));
    expect(await summaryOf(DECEMBER)).toEqual(['visit']);
    expect((await workIn(JANUARY)).at(-1)).toMatchObject({
      type: 'proposal',
      day: '2025-01-20',
      flags: [],
    });
  },
);

test('an ordered part is invoiced once: when it is fitted, and as it was used', async () => {
  const { office, requestId, workOn, workIn, summaryOf, reviewed, csvOf } = await scene();
  const order = (name, status) =>
    office.post('/parts', { requestId, name, qty: 3, blocking: true, status });
  const [early, late] = [await order('Relay', 'received'), await order('Seal', 'ordered')];
  await workOn('2024-12-10');
  await change(office, `/parts/${late.id}`, { status: 'received' });
  expect(await summaryOf(DECEMBER)).toEqual(['visit', 'part', 'part unfinished']);
  const items = (await workIn(DECEMBER)).slice(0, 2);
  const { id } = await office.post('/invoice-packages', { ...DECEMBER, items });
  await office.post(`/invoice-packages/${id}/review`);
  await csvOf(`/invoice-packages/${id}`);

  const used = [
    { name: 'Seal', qty: '2', partId: late.id },
    { name: 'Refrigerant', qty: '0.35' },
    { name: 'Relay', qty: '3', partId: early.id },
  ];
  await workOn('2025-01-20', { used });
  expect(await summaryOf(DECEMBER)).toEqual(['visit exported']);
  expect(await summaryOf(JANUARY)).toEqual(['visit', 'usedPart', 'usedPart', 'usedPart exported']);
  expect((await csvOf(await reviewed(JANUARY))).data.slice(1, 3)).toMatchObject([
    { Type: 'Used part', Description: 'Seal', Quantity: '2', Date: '2025-01-20' },
    { Description: 'Refrigerant', Quantity: '0.35' },
  ]);
});

test('a visit that could service no unit carries nothing out, and its request needs another', async () => {
  const { office, job, requestId, workOn, summaryOf } = await scene();
  const lines = [{ text: 'Seal', qty: '1', unitPrice: '80' }];
  await sendProposal(server, office, { requestId, currency: 'EUR', lines }, 'accepted');
  await office.post('/parts', { requestId, name: 'Seal', status: 'received' });
  await workOn('2024-12-10', { missed: job.units });
  expect(await summaryOf(DECEMBER)).toEqual(['visit unfinished']);
  expect(await office.get(`/requests/${requestId}`)).toMatchObject({
    status: 'open',
    visitNeeds: [{ reason: 'proposal' }],
  });

  await workOn('2025-01-20');
  expect(await summaryOf(JANUARY)).toEqual(['visit', 'part', 'proposal']);
  expect((await office.get(`/requests/${requestId}`)).status).toBe('ready_to_close');
});

test('a unit that was not serviced is not invoiced, and what was meant for it is flagged', async () => {
  const { office, job, requestId, workOn, workIn, summaryOf } = await scene(2);
  const lines = [{ text: 'Seals', qty: '2', unitPrice: '80' }];
  await sendProposal(server, office, { requestId, currency: 'EUR', lines }, 'accepted');
  for (const { id: equipmentId } of job.units) {
    await office.post('/parts', { requestId, equipmentId, name: 'Seal', status: 'received' });
  }
  await workOn('2024-12-10', { missed: [job.units[1]], used: [{ name: 'Gas' }] });
  expect(await summaryOf(DECEMBER)).toEqual([
    ...['visit', 'usedPart', 'part'],
    ...['part unfinished', 'proposal unfinished'],
  ]);
  const [visit, used] = await workIn(DECEMBER);
  expect([visit.units, used.units]).toEqual([['Freezer 1'], ['Freezer 1']]);
});

test('an ordered part that is recorded as used once too often is flagged', async () => {
  const { office, requestId, workOn, summaryOf } = await scene();
  const { id: partId } = await office.post('/parts', { requestId, name: 'Seal', qty: 2 });
  const one = { name: 'Seal', qty: '1', partId };
  await workOn('2024-12-10', { used: [one] });
  await workOn('2025-01-20', { used: [one, one] });
  expect(await summaryOf(DECEMBER)).toEqual(['visit', 'usedPart']);
  expect(await summaryOf(JANUARY)).toEqual(['visit', 'usedPart', 'usedPart unfinished']);
});

test('a line names its people, units, work and the cover of that day', async () => {
  const { office, job, addMember, workOn, summaryOf, reviewed, csvOf } = await scene(2);
  const equipmentId = job.units[1].id;
  await office.post('/coverage', {
    equipmentId,
    kind: 'warranty',
    reference: 'W-7',
    endsAt: '2024-12-10',
  });
  await workOn('2024-12-10', { helperIds: [(await addMember('technician', 'Max Meyer')).id] });
  await workOn('2024-12-11');
  await workOn('2024-12-12', { hours: 100 });
  expect(await summaryOf(DECEMBER)).toEqual(['visit covered', 'visit', 'visit unfinished']);

  const path = await reviewed(DECEMBER);
  expect((await office.get(path)).totals).toMatchObject({ visits: 3, hours: '106.00' });
  const { data, meta } = await csvOf(path);
  expect(meta.fields.slice(-4)).toEqual(['Flags', 'Units', 'Cover', 'Work done']);
  const shared = { Hours: '2.00', Units: 'Freezer 1; Freezer 2', 'Work done': 'Fitted a seal' };
  expect(data.slice(0, 3)).toMatchObject([
    {
      ...shared,
      Description: 'Visit by Tess Turner, report v1',
      Cover: 'Warranty W-7 (Freezer 2)',
    },
    { ...shared, Description: 'Visit by Max Meyer, report v1' },
    { ...shared, Cover: '' },
  ]);
});

test('a package that is corrected before its export asks for a new review', async () => {
  const { office, technician, requestId, workOn, reviewed, csvOf } = await scene();
  const part = await office.post('/parts', { requestId, name: 'Relay', status: 'received' });
  const visit = await workOn('2024-12-10');
  const path = await reviewed(DECEMBER);
  const seen = await office.get(path);
  await reportWork(
    technician,
    visit.id,
    { visit: { endedAt: '2024-12-10T10:00:00Z' } },
    visit.report,
  );
  await change(office, `/parts/${part.id}`, { removed: true });

  expect((await office.send('GET', `${path}/export.csv`)).body.message).toContain(
    'Review it again',
  );
  const { rev, ...outdated } = await office.get(path);
  expect(outdated).toMatchObject({
    ...{ status: 'draft', isOutdated: true, totals: { hours: '1.00', parts: 0 } },
    items: [{ hours: '1.00', flags: [{ kind: 'corrected' }] }, { flags: [{ kind: 'corrected' }] }],
  });
  expect((await office.send('POST', `${path}/review`, { rev: seen.rev })).body.code).toBe(
    'package_changed',
  );
  await office.post(`${path}/review`, { rev });
  expect((await csvOf(path)).data).toMatchObject([{ Hours: '1.00', Flags: '' }]);
});

test('cover that ends within 60 days is listed by site, until it is renewed or its unit has gone', async () => {
  const { office, job } = await scene(4);
  const [first, second, renewed, retired] = job.units.map(({ id }) => id);
  const cover = (equipmentId, endsAt, fields = {}) =>
    office.post('/coverage', {
      equipmentId,
      kind: 'contract',
      reference: 'C-1',
      endsAt,
      ...fields,
    });
  for (const id of [first, second, renewed, retired]) await cover(id, '2025-01-30');
  await cover(renewed, '2026-01-30', { startsAt: '2025-01-31' });
  await change(office, `/equipment/${retired}`, { retired: true });
  await cover(first, '2024-12-01', { kind: 'warranty' });
  await cover(second, '2024-11-30', { kind: 'warranty' });
  await cover(renewed, '2025-01-31', { kind: 'warranty' });

  const page = await office.get('/queue/cover?limit=1');
  const rest = await office.get(`/queue/cover?cursor=${page.next}`);
  expect(page.items).toMatchObject([
    { kind: 'warranty', endsAt: '2024-12-01', unitNames: ['Freezer 1'] },
  ]);
  expect(rest).toMatchObject({ items: [{ labels: { customerId: 'Harbour Foods' } }], next: null });
  expect(rest.items[0].equipmentIds.sort()).toEqual([first, second].sort());
  expect((await office.get('/queue/counts')).cover).toBe(2);
});
