import { NOT_SERVICED } from '@emw/core/records/checklists';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { canonicalFormOf } from '@emw/core/report/hash';
import { monthEndOf } from '@emw/core/utils/calendar';
import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFirm } from './support/client';
import { changesOf, planJob, wireDevice } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();
const firm = await createFirm(server, { timeZone: 'Europe/Paris' });
const { office, technician } = firm;

async function planned(fields = {}, unitCount = 1) {
  const { units, template } = await planJob(firm, { unitCount });
  const form = {
    equipmentIds: units.map(({ id }) => id),
    nextAction: 'Yearly service',
    intervalMonths: 12,
    nextDue: '2027-10-01',
    templateId: template.id,
    ...fields,
  };
  const { items } = await office.post('/maintenance-plans/for-units', form);
  return { plan: items[0], plans: items, units, template, form };
}

const slotOn = (day) => ({
  technicianId: technician.id,
  startAt: `${day}T08:00:00Z`,
  endAt: `${day}T09:00:00Z`,
});
const visitsPath = ({ id }) => `/maintenance-plans/${id}/visits`;
const generate = (plan, day = '2027-09-29', extra = {}) =>
  office.post(visitsPath(plan), { ...slotOn(day), ...extra });
const dueOf = async ({ id }) => (await office.get(`/maintenance-plans/${id}`)).nextDue;

async function edit(path, values) {
  return office.patch(path, { values, baseRevs: (await office.get(path)).revs });
}

const workOn = (visit, unitIds = visit.equipmentIds) =>
  unitIds.flatMap((equipmentId) =>
    changesOf('workItem', randomUUID(), { visitId: visit.id, equipmentId, text: 'Serviced' }),
  );

async function complete(visit, corrects = [], work = workOn(visit)) {
  const reason = corrects.length > 0 && { correctionReason: 'Wrong reading' };
  const content = { id: randomUUID(), corrects, ...reason };
  const contentHash = createHash('sha256').update(canonicalFormOf(content)).digest('hex');
  const values = { visitId: visit.id, content, contentHash, outcome: 'absent', ...reason };
  const request = wireDevice(technician).requestOf([
    ...work,
    ...changesOf('report', content.id, values),
  ]);
  const answers = await Promise.all([1, 2].map(() => technician.post('/sync', request)));
  expect(answers.flatMap(({ rejected }) => rejected)).toEqual([]);
  return contentHash;
}

test('field case 22: a yearly plan due on 1 October and done on 29 September advances once', async () => {
  const { plan, units } = await planned();
  const visit = await generate(plan);
  expect(await office.get(`/requests/${visit.requestId}`)).toMatchObject({
    title: 'Yearly service',
    equipmentIds: [units[0].id],
    dueAt: '2027-10-01T21:59:00.000Z',
    status: 'scheduled',
  });
  expect(await dueOf(plan)).toBe('2027-10-01');

  const first = await complete(visit);
  expect(await dueOf(plan)).toBe('2028-10-01');

  await complete(visit, [first]);
  const { requestId, templateVersionId } = visit;
  await complete(
    await office.post('/visits', { ...slotOn('2027-10-04'), requestId, templateVersionId }),
  );
  expect(await dueOf(plan)).toBe('2028-10-01');
});

test('a monthly plan done late keeps to the end of the month', async () => {
  const { plan } = await planned({ intervalMonths: 1, nextDue: '2027-01-31' });
  await complete(await generate(plan, '2027-02-10'));
  expect(await dueOf(plan)).toBe('2027-02-28');
  await complete(await generate(plan, '2027-03-05'));
  expect(await dueOf(plan)).toBe('2027-03-31');
});

test('one due date gets one visit, until that visit is cancelled', async () => {
  const { plan } = await planned();
  const answers = await Promise.all(
    [1, 2].map(() => office.send('POST', visitsPath(plan), slotOn('2027-09-29'))),
  );
  const [made, refused] = answers.sort((a, b) => a.status - b.status).map(({ body }) => body);
  expect(refused).toMatchObject({ code: 'already_generated', visitId: made.id });

  await edit(`/visits/${made.id}`, { cancelReason: 'Site closed' });
  expect(await dueOf(plan)).toBe('2027-10-01');
  const again = await generate(plan);
  expect(again.requestId).toBe(made.requestId);

  await edit(`/visits/${again.id}`, { cancelReason: 'Not wanted this year' });
  await office.post(`/requests/${made.requestId}/close`);
  expect((await generate(plan)).requestId).not.toBe(made.requestId);
});

test('several units share a plan and a visit, and only those visited advance', async () => {
  const { plans, units, template, form } = await planned({}, 3);
  const retried = await office.post('/maintenance-plans/for-units', form);
  expect(retried.items.map(({ id }) => id)).toEqual(plans.map(({ id }) => id));

  const companionsOf = async ({ id }) =>
    (await office.get(`/maintenance-plans/${id}/companions`)).items.map((plan) => plan.id);
  expect(await companionsOf(plans[0])).toEqual([plans[1].id, plans[2].id]);

  const items = [{ label: 'Coil clean', kind: 'check' }];
  const { versions } = await office.post(`/templates/${template.id}/versions`, {
    name: 'B',
    items,
  });
  const visit = await generate(plans[0], '2027-09-29', {
    otherPlanIds: [plans[1].id, plans[2].id],
  });
  expect(visit.templateVersionId).toBe(versions[1].id);
  expect(await companionsOf(plans[0])).toEqual([]);
  await edit(`/visits/${visit.id}`, { equipmentIds: [units[0].id, units[1].id] });
  await complete(visit);
  expect(await Promise.all(plans.map(dueOf))).toEqual(['2028-10-01', '2028-10-01', '2027-10-01']);
});

test('a form opened before the plan advanced cannot set its date unseen', async () => {
  const { plan } = await planned();
  await complete(await generate(plan));
  const stale = { values: { nextDue: '2027-10-15' }, baseRevs: plan.revs };
  expect((await office.send('PATCH', `/maintenance-plans/${plan.id}`, stale)).status).toBe(409);
});

test("a unit's timeline follows it to another site, a page at a time", async () => {
  const { units, visit, customer } = await planJob(firm);
  await complete(visit);
  const elsewhere = await office.post('/sites', { customerId: customer.id, name: 'Annex' });
  const path = `/equipment/${units[0].id}`;
  await edit(path, { siteId: elsewhere.id });
  const first = await technician.get(`${path}/timeline?limit=2`);
  const second = await technician.get(`${path}/timeline?limit=2&cursor=${first.next}`);
  expect([...first.items, ...second.items].map(({ kind }) => kind).sort()).toEqual([
    'report',
    'request',
    'visit',
  ]);
  expect(second.next).toBeNull();
});

test('retiring a unit stops its plans', async () => {
  const { plan, units } = await planned();
  await edit(`/equipment/${units[0].id}`, { retired: true });
  expect((await office.get(`/maintenance-plans/${plan.id}`)).active).toBe(false);
  const { body } = await office.send('POST', visitsPath(plan), slotOn('2027-09-29'));
  expect(body.code).toBe('plan_stopped');
});

test('a plan needs one interval, a template of this firm, and the office', async () => {
  const { form, plan } = await planned();
  const tried = (member, fields) =>
    member.send('POST', '/maintenance-plans/for-units', { ...form, ...fields });
  expect((await tried(office, { intervalDays: 30 })).body.fields).toHaveProperty('intervalMonths');
  expect((await tried(office, { templateId: randomUUID() })).body.fields).toHaveProperty(
    'templateId',
  );
  expect((await tried(technician, {})).status).toBe(403);
  expect((await technician.send('POST', visitsPath(plan), slotOn('2027-09-29'))).status).toBe(403);
});

const dueAt = async (siteId, until = '2027-12-31') =>
  (await office.get(`/maintenance/due?until=${until}&limit=500`)).items.find(
    (site) => site.siteId === siteId,
  );

test('a site’s due plans are one item, booked as one visit with each unit’s checklists', async () => {
  const { plans, units, template, form } = await planned({}, 2);
  const { siteId } = units[0];
  const leak = await office.post('/templates', {
    ...{ name: 'Leak check', items: [{ label: 'No leak', kind: 'check' }] },
  });
  const [extra] = (
    await office.post('/maintenance-plans/for-units', {
      ...{ ...form, equipmentIds: [units[1].id], templateId: leak.id },
      ...{ nextAction: 'Leak check', nextDue: '2027-09-20' },
    })
  ).items;
  expect(await dueAt(siteId, '2027-09-19')).toBeUndefined();
  expect((await dueAt(siteId, '2027-09-20')).planIds).toEqual([extra.id]);
  const due = await dueAt(siteId);
  expect(due).toEqual({
    ...{ siteId, planIds: [extra.id, plans[0].id, plans[1].id], unitCount: 2 },
    ...{ title: 'Yearly service, Leak check', nextDue: '2027-09-20' },
    labels: { customerId: 'Harbour Foods', siteId: 'Dock Street' },
  });

  const visit = await generate(extra, '2027-09-29', { otherPlanIds: due.planIds });
  const [service, check] = [template, leak].map(({ versions }) => versions[0].id);
  const checklists = { [units[0].id]: [service], [units[1].id]: [check, service] };
  expect(visit.unitTemplates).toEqual(checklists);
  expect(await office.get(`/requests/${visit.requestId}`)).toMatchObject({
    title: 'Yearly service, Leak check',
    dueAt: '2027-09-20T21:59:00.000Z',
  });
  expect(await dueAt(siteId)).toBeUndefined();
  expect((await office.get(`/maintenance-plans/${extra.id}`)).nextVisit).toMatchObject({
    ...{ id: visit.id, technicianName: technician.name, startAt: visit.startAt },
  });

  await edit(`/visits/${visit.id}`, { cancelReason: 'Shut' });
  expect(await dueAt(siteId)).toEqual(due);
  expect((await office.get(`/maintenance-plans/${extra.id}`)).nextVisit).toBeNull();
  const { requestId } = visit;
  const again = await office.post('/visits', {
    ...{ ...slotOn('2027-09-30'), requestId, templateVersionId: service },
  });
  expect(again.unitTemplates[units[1].id].sort()).toEqual([check, service].sort());
  expect(await dueAt(siteId)).toBeUndefined();
});

test('a unit with nothing recorded, or not serviced, stays due until its work is reported', async () => {
  const { plans, units } = await planned({}, 3);
  const [done, skipped, locked] = units.map(({ id }) => id);
  const visit = await generate(plans[0], '2027-09-29', { otherPlanIds: plans.map(({ id }) => id) });
  const excuse = entryIdOf({ visitId: visit.id, unitId: locked, itemId: NOT_SERVICED.id });
  const work = [
    ...workOn(visit, [done, locked]),
    ...changesOf('entry', excuse, { value: 'Locked' }),
  ];
  const first = await complete(visit, [], work);
  expect(await Promise.all(plans.map(dueOf))).toEqual(['2028-10-01', '2027-10-01', '2027-10-01']);
  expect((await dueAt(units[0].siteId)).planIds).toEqual([plans[1].id, plans[2].id]);

  await wireDevice(technician).sync(workOn(visit, [skipped]));
  expect(await dueOf(plans[1])).toBe('2027-10-01');
  await complete(visit, [first], []);
  await complete(await generate(plans[2], '2027-10-05'));
  expect(await Promise.all(plans.map(dueOf))).toEqual(Array(3).fill('2028-10-01'));
});

test('a monthly plan due on 5 September and served on 10 January is due on 5 February', async () => {
  const { plan } = await planned({ intervalMonths: 1, nextDue: '2026-09-05' });
  await complete(await generate(plan, '2027-01-10'));
  expect(await dueOf(plan)).toBe('2027-02-05');
});

test('a corrected plan can be passed on to its request and visit', async () => {
  const { plan, units } = await planned();
  const path = `/maintenance-plans/${plan.id}`;
  expect((await office.send('POST', `${path}/update-visit`)).body.code).toBe('no_visit');
  const { requestId } = await generate(plan);
  const other = await office.post('/templates', {
    ...{ name: 'Overhaul', items: [{ label: 'Stripped', kind: 'check' }] },
  });
  await edit(path, { nextDue: '2027-11-15', nextAction: 'Overhaul', templateId: other.id });
  const visit = await office.post(`${path}/update-visit`);
  expect(visit.unitTemplates).toEqual({ [units[0].id]: [other.versions[0].id] });
  expect(await office.get(`/requests/${requestId}`)).toMatchObject({
    ...{ title: 'Overhaul', dueAt: '2027-11-15T22:59:00.000Z' },
  });
});

test('due plans are counted by month, paged by site, filtered, and gone once stopped or removed', async () => {
  const own = await createFirm(server);
  const { customer, template } = await planJob(own);
  const today = new Date().toISOString().slice(0, 10);
  const dates = ['2020-01-01', '2020-01-01', today, monthEndOf(today, 1), monthEndOf(today, 2)];
  const made = [];
  for (const nextDue of dates) {
    const site = await own.office.post('/sites', { customerId: customer.id, name: nextDue });
    const unit = await own.office.post('/equipment', { siteId: site.id });
    const plan = await own.office.post('/maintenance-plans', {
      ...{ equipmentId: unit.id, templateId: template.id, nextDue },
      ...{ nextAction: 'Service', intervalMonths: 12 },
    });
    made.push({ site, plan });
  }
  const counts = () => own.office.get('/maintenance/due/counts');
  expect(await counts()).toEqual({ overdue: 2, thisMonth: 1, nextMonth: 1 });
  expect((await own.office.get('/queue/counts')).maintenanceDue).toBe(4);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await own.office.get(`/maintenance/due?limit=1&cursor=${cursor}`);
    paged.push(...page.items.map(({ nextDue }) => nextDue));
    cursor = page.next;
  }
  expect(paged).toEqual(dates.slice(0, 4));

  const slot = { ...slotOn(today), technicianId: own.technician.id };
  await own.office.post(visitsPath(made[0].plan), slot);
  const listed = async (query) =>
    (await own.technician.get(`/maintenance/plans?${query}`)).items.map(({ id }) => id);
  expect(await listed('booked=true')).toEqual([made[0].plan.id]);
  expect(await listed('booked=false&due=overdue&q=harbour')).toEqual([made[1].plan.id]);
  expect(await listed(`due=${dates[3].slice(0, 7)}`)).toEqual([made[3].plan.id]);
  expect((await own.office.send('GET', '/maintenance/plans?due=2027-13')).status).toBe(400);

  const change = (path, { id, revs }, values) =>
    own.office.patch(`${path}/${id}`, { values, baseRevs: revs });
  await change('/sites', made[1].site, { removed: true });
  await change('/maintenance-plans', made[2].plan, { active: false });
  expect(await counts()).toEqual({ overdue: 0, thisMonth: 0, nextMonth: 1 });
});
