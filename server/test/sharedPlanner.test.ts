import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planJob } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

const DAY = '2031-03-03';
const slot = (from, to) => ({ startAt: `${DAY}T${from}:00.000Z`, endAt: `${DAY}T${to}:00.000Z` });

async function scene(options = {}) {
  const firm = await server.createFirm();
  const job = await planJob(firm, options);
  const plan = async (fields) => (await job.planVisit(fields)).visit;
  const board = async () => (await firm.office.get(`/planner?from=${DAY}&days=1`)).items;
  const edit = async (path, values) =>
    firm.office.send('PATCH', path, { values, baseRevs: (await firm.office.get(path)).revs });
  return { ...firm, job, plan, board, edit };
}

test('the tag changes with what the planner shows, and with nothing else', async () => {
  const { office, job, plan, edit } = await scene();
  const tag = async () => (await office.get('/planner/tag')).tag;
  const seen = [await tag()];
  expect((await office.get(`/planner?from=${DAY}`)).tag).toBe(seen[0]);
  await scene();
  await office.post('/components', { equipmentId: job.units[0].id, name: 'Fan' });
  expect(await tag()).toBe(seen[0]);

  for (const change of [
    () => plan(slot('09:00', '10:00')),
    () => edit(`/requests/${job.request.id}`, { title: 'Iced up' }),
    () => edit(`/equipment/${job.units[0].id}`, { retired: true }),
  ]) {
    await change();
    expect(seen).not.toContain(await tag());
    seen.push(await tag());
  }
});

test('of two people who place one job, the second is asked; a repeat makes nothing', async () => {
  const { office, owner, technician, job, board } = await scene();
  const { id } = await office.post('/requests', { siteId: job.site.id, title: 'Door' });
  const place = (member, fields) =>
    member.send('POST', `/requests/${id}/visits`, {
      ...{ technicianId: technician.id, templateVersionId: job.version.id },
      ...{ ...slot('09:00', '10:00'), ...fields },
    });
  const answers = await Promise.all([office, owner].map((member) => place(member, {})));
  const [made, asked] = answers.sort((a, b) => a.status - b.status).map(({ body }) => body);
  expect(asked).toEqual({
    code: 'already_planned',
    message: `This job is already planned for ${technician.name} on Mon 3 Mar at 09:00.`,
    visitIds: [made.id],
  });
  expect((await place(office, { id: made.id })).body.id).toBe(made.id);
  expect(await board()).toHaveLength(1);
  await place(owner, { besides: asked.visitIds });
  expect(await board()).toHaveLength(2);
});

test('a cancelled visit moves only together with its reinstatement', async () => {
  const { owner, plan, edit, board } = await scene();
  const path = `/visits/${(await plan(slot('09:00', '10:00'))).id}`;
  await edit(path, { cancelReason: 'Shut' });
  for (const values of [slot('11:00', '12:00'), { technicianId: owner.id }]) {
    expect(await edit(path, values)).toMatchObject({
      status: 409,
      body: { code: 'visit_cancelled' },
    });
  }
  await edit(path, { ...slot('11:00', '12:00'), cancelReason: null });
  expect(await board()).toMatchObject([slot('11:00', '12:00')]);
});

test('a visit that cannot go ahead says why, and is listed until it is replanned', async () => {
  const { office, owner, technician, job, plan, edit, board } = await scene({ unitCount: 3 });
  const [retired, moved, removed] = job.units.map(({ id }) => `/equipment/${id}`);
  await edit(`/visits/${job.visit.id}`, { cancelReason: 'Not wanted' });
  const visit = await plan(slot('09:00', '10:00'));
  async function reasons() {
    const [{ clashes }] = await board();
    const listed = (await office.get('/planner/stuck')).items;
    expect(listed.flatMap((one) => one.clashes)).toEqual(clashes);
    expect((await office.get('/queue/counts')).visitsToReplan).toBe(listed.length);
    return clashes.map(({ reason }) => reason);
  }
  expect(await reasons()).toEqual([]);

  const annex = await office.post('/sites', { customerId: job.customer.id, name: 'Annex' });
  const all = [];
  for (const [change, reason] of [
    [
      () => owner.delete(`/members/${technician.id}`),
      `${technician.name} is no longer on the team`,
    ],
    [() => edit(retired, { retired: true }), 'Freezer 1 is retired'],
    [() => edit(moved, { siteId: annex.id }), 'Freezer 2 has moved to Annex'],
    [() => edit(removed, { removed: true }), 'Freezer 3 was removed'],
  ] as const) {
    await change();
    all.push(reason);
    expect(await reasons()).toEqual(all);
  }
  await edit(`/visits/${visit.id}`, { technicianId: owner.id, equipmentIds: [] });
  expect(await reasons()).toEqual([]);
  await edit(`/customers/${job.customer.id}`, { removed: true });
  expect(await reasons()).toEqual(['Harbour Foods was removed']);
});

test('a helper is busy too', async () => {
  const { office, owner, job, plan, board } = await scene();
  await plan({ ...slot('09:00', '11:00'), helperIds: [owner.id] });
  await plan({ ...slot('10:00', '12:00'), technicianId: owner.id });
  const [helped, own] = await board();
  expect(helped).toMatchObject({ helperIds: [owner.id], clashes: [{ helperId: owner.id }] });
  expect(own.clashes).toEqual([
    { kind: 'overlap', title: job.request.title, ...slot('09:00', '11:00') },
  ]);
  const query = { technicianId: office.id, helperIds: owner.id, ...slot('09:00', '10:00') };
  const { items } = await office.get(`/planner/clashes?${new URLSearchParams(query)}`);
  expect(items).toMatchObject([{ kind: 'overlap', helperId: owner.id }]);
});

test('a day is handed over whole and once, helping included', async () => {
  const { office, owner, technician, plan, board } = await scene();
  const visits = [
    await plan(slot('08:00', '09:00')),
    await plan({ ...slot('09:00', '10:00'), helperIds: [owner.id] }),
    await plan({ ...slot('10:00', '11:00'), technicianId: office.id, helperIds: [technician.id] }),
  ];
  const hand = (visitIds) =>
    office.send('POST', '/planner/handover', { fromId: technician.id, toId: owner.id, visitIds });
  const [first, ...rest] = visits.map(({ id }) => id);
  expect((await hand([first])).status).toBe(200);
  expect((await hand([...rest, first])).body.code).toBe('day_changed');
  expect((await board())[1].technicianId).toBe(technician.id);
  await hand(rest);
  expect(await board()).toMatchObject([
    { technicianId: owner.id, helperIds: [], ...slot('08:00', '09:00') },
    { technicianId: owner.id, helperIds: [] },
    { technicianId: office.id, helperIds: [owner.id] },
  ]);
});

test('a call saves its customer, site, request and visit together, or none of them', async () => {
  const { office, technician, job, board } = await scene();
  const call = {
    ...{ id: randomUUID(), customerName: 'Rosa’s Deli', siteName: 'Shop', title: 'Warm counter' },
    ...{ contactPhone: '0117 496 0123', technicianId: technician.id },
    ...{ ...slot('09:00', '10:00'), templateVersionId: job.version.id },
  };
  const refused = async (fields) =>
    Object.keys((await office.send('POST', '/calls', { ...call, ...fields })).body.fields);
  const customers = async () => (await office.get('/customers?q=rosa')).items;
  expect(await refused(slot('10:00', '09:00'))).toEqual(['endAt']);
  expect(await refused({ siteName: ' ', startAt: null })).toEqual(['siteName', 'startAt']);
  expect(await customers()).toEqual([]);

  const request = await office.post('/calls', call);
  expect(await office.post('/calls', call)).toEqual(request);
  expect(request.status).toBe('scheduled');
  expect(await customers()).toMatchObject([{ phone: '0117 496 0123' }]);
  expect(await board()).toMatchObject([{ title: 'Warm counter', place: 'Rosa’s Deli · Shop' }]);
  const unbooked = await office.post('/calls', { siteId: request.siteId, title: 'Light out' });
  expect(unbooked.status).toBe('open');
});

test('a customer’s jobs and proposals are listed across their sites, and a site’s cover in force', async () => {
  const { office, technician, job } = await scene();
  await planJob({ office, technician });
  const call = { customerId: job.customer.id, siteName: 'Annex', title: 'Door' };
  const door = await office.post('/calls', call);
  const proposal = await office.post('/proposals', {
    ...{ requestId: door.id, currency: 'EUR', customerEmail: 'buyer@example.test' },
    lines: [{ text: 'Hinge', qty: '1', unitPrice: '20.00' }],
  });
  const idsAt = async (path) => (await office.get(path)).items.map(({ id }) => id);
  expect(await idsAt(`/customers/${job.customer.id}/requests`)).toEqual([door.id, job.request.id]);
  expect(await idsAt(`/customers/${job.customer.id}/proposals`)).toEqual([proposal.id]);

  const cover = (endsAt) =>
    office.post('/coverage', { equipmentId: job.units[0].id, kind: 'contract', endsAt });
  await cover('2020-01-01');
  const inForce = await cover('2099-01-01');
  expect(await idsAt(`/sites/${job.site.id}/cover`)).toEqual([inForce.id]);
});
