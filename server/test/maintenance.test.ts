import { canonicalFormOf } from '@emw/core/report/hash';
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

async function complete(visit, corrects = []) {
  const reason = corrects.length > 0 && { correctionReason: 'Wrong reading' };
  const content = { id: randomUUID(), corrects, ...reason };
  const contentHash = createHash('sha256').update(canonicalFormOf(content)).digest('hex');
  const values = { visitId: visit.id, content, contentHash, outcome: 'absent', ...reason };
  const request = wireDevice(technician).requestOf(changesOf('report', content.id, values));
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
