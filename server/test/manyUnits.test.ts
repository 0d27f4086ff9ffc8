import { expect, test } from 'vitest';
import { fileForm } from './support/client';
import { planJob } from './support/job';
import { textInPdf } from './support/pdf';
import { serverForFile } from './support/server';

const server = await serverForFile();

async function firmWithUnits() {
  const firm = await server.createFirm();
  const { office } = firm;
  const job = await planJob(firm, { unitCount: 2 });
  const customer = await office.post('/customers', { name: 'Alder Inns' });
  const site = await office.post('/sites', { customerId: customer.id, name: 'Alder Arms' });
  const add = (name, more = {}) =>
    office.post('/equipment', { siteId: site.id, name, model: 'KT, 48', ...more });
  const cellars = [
    await add('Cellar 10'),
    await add('Cellar 2'),
    await add('Old', { retired: true }),
  ];
  return {
    ...{ office, job, site, cellars },
    alder: { customerId: customer.id },
    count: async (query) =>
      (await office.get(`/equipment/count?${new URLSearchParams(query)}`)).count,
    act: (action, units, values = {}) =>
      office.post(`/equipment/selection/${action}`, { units, ...values }),
  };
}

test('a plan, cover and a document go to every unit that matches, and only once', async () => {
  const { office, job, alder, cellars, count, act } = await firmWithUnits();
  expect([await count({}), await count(alder), await count({ model: 'KT, 48' })]).toEqual([
    5, 3, 3,
  ]);
  expect((await office.get('/equipment/models')).items).toEqual([{ model: 'KT, 48', count: 3 }]);

  const plan = {
    nextAction: 'Service',
    intervalMonths: 6,
    nextDue: '2030-01-31',
    templateId: job.template.id,
  };
  expect(await act('plans', alder, plan)).toEqual({ changed: 2, unchanged: 0, retired: 1 });
  expect(await act('plans', {}, plan)).toEqual({ changed: 2, unchanged: 2, retired: 1 });
  expect([await count({ plan: 'none' }), await count({ plan: 'any' })]).toEqual([1, 4]);

  const contract = { kind: 'contract', endsAt: '2099-01-01' };
  const allButOne = { ...alder, except: cellars[0].id };
  expect(await act('coverage', allButOne, contract)).toMatchObject({ changed: 2 });
  expect(await act('coverage', allButOne, contract)).toMatchObject({ changed: 0 });
  await act('coverage', { id: cellars[0].id }, { kind: 'warranty', endsAt: '2001-01-01' });
  const covers = ['any', 'contract', 'warranty', 'none'];
  expect(await Promise.all(covers.map((cover) => count({ cover })))).toEqual([2, 2, 0, 3]);

  const { fileKey } = await office.post('/files', fileForm('%PDF-1.7\n%%EOF'));
  expect(await act('documents', alder, { fileKey, caption: 'Manual' })).toMatchObject({
    changed: 3,
  });
  expect(await act('documents', alder, { fileKey })).toMatchObject({ changed: 0 });
  expect((await office.get(`/documents?ownerId=${cellars[1].id}`)).items).toMatchObject([
    { fileKey },
  ]);
});

test('units are moved, removed and put back together, but never more than were seen', async () => {
  const { office, job, alder, site, count, act } = await firmWithUnits();
  await expect(act('remove', alder, { count: 2 })).rejects.toThrow('held 2, and now holds 3');
  await expect(act('remove', { custmerId: site.id })).rejects.toThrow('cannot be filtered');
  expect((await office.send('POST', '/equipment/selection/remove', {})).status).toBe(400);
  await act('remove', alder, { count: 3 });
  expect([await count({}), await count({ removed: true })]).toEqual([2, 3]);
  await act('put-back', { removed: 'true' });
  await act('move', alder, { siteId: job.site.id });
  expect([await count(alder), await count({ siteId: job.site.id })]).toEqual([0, 5]);
});

test("a selection's labels follow customers, sites and names, without retired units", async () => {
  const { office } = await firmWithUnits();
  const text = await textInPdf(await office.get('/equipment/selection/labels.pdf'));
  expect(text.match(/Cellar \d+|Freezer \d|Old/g)).toEqual([
    'Cellar 2',
    'Cellar 10',
    'Freezer 1',
    'Freezer 2',
  ]);
});

test('open work is named, with what would leave', async () => {
  const { office, job, alder, act } = await firmWithUnits();
  const plan = {
    nextAction: 'Service',
    intervalDays: 9,
    nextDue: '2030-01-31',
    templateId: job.template.id,
  };
  await act('plans', { id: job.units[0].id }, plan);
  const items = [
    { type: 'visit', id: job.visit.id, title: 'Freezer runs warm', detail: 'Tess Turner' },
    { type: 'request', id: job.request.id, detail: 'R-0001' },
  ];
  const openWork = (path) => office.get(`${path}/open-work`);
  expect(await openWork(`/customers/${job.customer.id}`)).toMatchObject({
    ...{ items, total: 2 },
    leaving: { sites: 1, units: 2, plans: 1 },
  });
  expect(await openWork(`/equipment/${job.units[1].id}`)).toMatchObject({
    items,
    leaving: { plans: 0 },
  });
  expect((await openWork(`/customers/${alder.customerId}`)).items).toEqual([]);
  expect((await openWork(`/templates/${job.template.id}`)).items).toMatchObject([
    { detail: 'Freezer 1' },
  ]);
});
