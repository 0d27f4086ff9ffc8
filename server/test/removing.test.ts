import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changesOf, planJob, wireDevice } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

async function firmWithWork() {
  const firm = await server.createFirm();
  const { office } = firm;
  const job = await planJob(firm, { unitCount: 2 });
  const planValues = {
    ...{ equipmentId: job.units[0].id, templateId: job.template.id },
    ...{ nextAction: 'Freezer check', intervalDays: 30, nextDue: '2030-01-01' },
  };
  const plan = await office.post('/maintenance-plans', planValues);
  const part = await office.post('/parts', {
    requestId: job.request.id,
    name: 'Seal',
    blocking: true,
  });
  async function setRemoved(path, removed) {
    const { revs } = await office.get(path);
    return office.patch(path, { values: { removed }, baseRevs: revs });
  }
  async function counts() {
    const lists = [
      'customers',
      'sites',
      'equipment',
      'maintenance-plans',
      'requests',
      'visits',
      'parts',
    ];
    return Promise.all(lists.map(async (list) => (await office.get(`/${list}`)).items.length));
  }
  return { ...firm, ...job, plan, planValues, part, setRemoved, counts };
}

test('a removed record leaves every list with what belongs to it, and comes back as it was', async () => {
  const { office, customer, site, units, plan, setRemoved, counts } = await firmWithWork();
  expect(await counts()).toEqual([1, 1, 2, 1, 1, 1, 1]);
  await setRemoved(`/equipment/${units[0].id}`, true);
  expect(await counts()).toEqual([1, 1, 1, 0, 1, 1, 1]);
  await setRemoved(`/customers/${customer.id}`, true);
  expect(await counts()).toEqual([0, 0, 0, 0, 0, 0, 0]);
  expect(Object.values(await office.get('/search?q=harbour')).flat()).toEqual([]);
  expect((await office.get(`/equipment?siteId=${site.id}`)).items).toEqual([]);
  expect((await office.get(`/maintenance-plans/${plan.id}`)).removedWith).toEqual({
    ...{ type: 'customer', id: customer.id },
    name: 'Harbour Foods',
  });
  expect((await office.get('/equipment?removed=true')).items).toMatchObject([{ id: units[0].id }]);

  await setRemoved(`/customers/${customer.id}`, false);
  expect(await counts()).toEqual([1, 1, 1, 0, 1, 1, 1]);
  await setRemoved(`/equipment/${units[0].id}`, false);
  expect(await counts()).toEqual([1, 1, 2, 1, 1, 1, 1]);
});

test.each([
  ['/coverage', { kind: 'contract', endsAt: '2099-01-01' }],
  ['/components', { name: 'Compressor' }],
])("%s leaves out a removed unit's, except on that unit's own page", async (path, values) => {
  const { office, site, units, setRemoved } = await firmWithWork();
  const equipmentId = units[0].id;
  await office.post(path, { equipmentId, ...values });
  await setRemoved(`/sites/${site.id}`, true);
  expect((await office.get(path)).items).toEqual([]);
  expect((await office.get(`${path}?equipmentId=${equipmentId}`)).items).toHaveLength(1);
  await setRemoved(`/sites/${site.id}`, false);
  expect((await office.get(path)).items).toHaveLength(1);
});

test("a removed customer's work leaves the queue and the indicators", async () => {
  const { office, customer, planValues, setRemoved } = await firmWithWork();
  await office.post('/maintenance-plans', { ...planValues, nextDue: '2020-01-01' });
  const today = new Date().toISOString().slice(0, 10);
  const waiting = async () => {
    const { requests, maintenance, maintenanceDue, parts } = await office.get('/queue/counts');
    const { requestsOpened, maintenanceOverdue } = await office.get(
      `/indicators?from=${today}&to=${today}`,
    );
    const lists = await Promise.all(
      ['/queue', '/queue/maintenance', '/maintenance/due'].map((path) => office.get(path)),
    );
    return [
      requests,
      maintenance,
      maintenanceDue,
      parts,
      requestsOpened,
      maintenanceOverdue,
      ...lists.map(({ items }) => items.length),
    ];
  };
  expect(await waiting()).toEqual(Array(9).fill(1));
  await setRemoved(`/customers/${customer.id}`, true);
  expect(await waiting()).toEqual(Array(9).fill(0));
});

test("a new visit takes its request's units, but not a removed one", async () => {
  const { units, planVisit, setRemoved } = await firmWithWork();
  await setRemoved(`/equipment/${units[0].id}`, true);
  expect((await planVisit()).visit.equipmentIds).toEqual([units[1].id]);
  await expect(planVisit({ equipmentIds: [units[0].id] })).rejects.toThrow(
    'Freezer 1. Leave it out',
  );
});

test('a removed part no longer holds its request up', async () => {
  const { office, request, part, setRemoved } = await firmWithWork();
  const status = async () => (await office.get(`/requests/${request.id}`)).status;
  await setRemoved(`/parts/${part.id}`, true);
  expect(await status()).toBe('scheduled');
  expect((await office.get(`/parts?requestId=${request.id}`)).items).toEqual([]);
  await setRemoved(`/parts/${part.id}`, false);
  expect(await status()).toBe('waiting_parts');
});

test('a form that was open during a removal is told, and a technician removes nothing', async () => {
  const { office, technician, customer, site, units, setRemoved } = await firmWithWork();
  const removal = { values: { removed: true } };
  expect((await technician.send('PATCH', `/equipment/${units[0].id}`, removal)).status).toBe(403);
  const hidden = { siteId: site.id, removed: true };
  expect((await technician.send('POST', '/equipment', hidden)).status).toBe(403);

  await setRemoved(`/customers/${customer.id}`, true);
  for (const path of ['/equipment', '/requests']) {
    const values = { siteId: site.id, ...(path === '/requests' && { title: 'Leak' }) };
    expect(await office.send('POST', path, values)).toMatchObject({
      status: 409,
      body: { code: 'removed', message: expect.stringContaining('the customer Harbour Foods') },
    });
  }
  const unit = changesOf('equipment', randomUUID(), { siteId: site.id, name: 'Ice maker' });
  expect((await wireDevice(technician).sync(unit)).rejected).toEqual([]);
});

test('a removed template is offered nowhere, and what has it keeps it', async () => {
  const { office, technician, template, planValues, visit, setRemoved } = await firmWithWork();
  const offered = async () => {
    const { copies } = await wireDevice(technician).sync([], { me: null });
    const listed = (await office.get('/templates')).items;
    return [copies, listed].map((answer) => JSON.stringify(answer).includes(template.id));
  };
  await setRemoved(`/templates/${template.id}`, true);
  expect(await offered()).toEqual([false, false]);
  expect((await office.get('/templates?removed=true')).items).toMatchObject([{ id: template.id }]);
  expect((await office.send('POST', '/maintenance-plans', planValues)).body.code).toBe('removed');
  expect(JSON.stringify(await technician.get(`/visits/download?ids=${visit.id}`))).toContain(
    'Door seal',
  );
  await setRemoved(`/templates/${template.id}`, false);
  expect(await offered()).toEqual([true, true]);
});
