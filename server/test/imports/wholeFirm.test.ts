import { expect, test } from 'vitest';
import { newOffice, NO_CHANGE } from '../support/imports';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const FIRM = `Customer,Customer email,Customer phone,Site,Site contact,Site phone,Site notes,Name,Serial,Contract,Contract end,Checklist,Interval,Next due
Acme,Ann@acme.test,+44 117 1,Store,Sam,0117 2,"Keys at the bar,
round the back",Freezer,A-100,C-1,2030-12-31,Leak check,6 months,2030-01-31
Acme,,,Store,,,,Freezer,A-100,C-2,2031-12-31,Filter change,90 days,2030-02-01
Acme,,,Store,Sam,,,Fridge,,,,leak check,1 year,2030-03-01
Acme,,,Store,,,,Fridge,,,,Filter change,1 year,2030-04-01
Acme,,,Depot,Dee,,,,,,,,,`;

async function firmWithChecklists() {
  const firm = await newOffice(server);
  const [leaks, filters] = [
    await firm.addChecklist('Leak check'),
    await firm.addChecklist('Filter change'),
  ];
  return { ...firm, leaks, filters };
}

test('one file brings contacts, notes, contracts, plans and a site with no units', async () => {
  const { load, all, leaks, filters } = await firmWithChecklists();
  expect(await load(FIRM)).toMatchObject({ created: 3, newSites: 2, newContracts: 2, newPlans: 4 });
  expect(await all('customers')).toMatchObject([{ email: 'ann@acme.test', phone: '+44 117 1' }]);
  expect(await all('sites')).toMatchObject([
    { name: 'Depot', contactName: 'Dee' },
    { contactName: 'Sam', contactPhone: '0117 2', notes: 'Keys at the bar,\nround the back' },
  ]);
  const [{ id }] = await all('equipment?serial=A-100');
  expect(await all(`coverage?equipmentId=${id}`)).toMatchObject([
    { kind: 'contract', reference: 'C-1', endsAt: '2030-12-31' },
    { kind: 'contract', reference: 'C-2', endsAt: '2031-12-31' },
  ]);
  expect(await all(`maintenance-plans?equipmentId=${id}`)).toMatchObject([
    { templateId: leaks.id, nextAction: 'Leak check', intervalMonths: 6, nextDue: '2030-01-31' },
    { templateId: filters.id, intervalDays: 90, intervalMonths: null, nextDue: '2030-02-01' },
  ]);
  expect(await load(FIRM)).toMatchObject({ ...NO_CHANGE, unchanged: 3 });
});

test('the export imports again unchanged, and makes the same register elsewhere', async () => {
  const [first, second] = [await firmWithChecklists(), await firmWithChecklists()];
  await first.load(FIRM);
  const exported = await first.office.get('/exports/equipment.csv');
  expect(await first.load(exported)).toMatchObject({ ...NO_CHANGE, unchanged: 3, changeCount: 0 });

  await second.load(exported);
  const withoutCodes = (csv) =>
    String(csv)
      .replace(/,no,\w+,/g, ',no,,')
      .split('\r\n')
      .sort();
  expect(withoutCodes(await second.office.get('/exports/equipment.csv'))).toEqual(
    withoutCodes(exported),
  );
});

test('a later file changes a contract and a plan, but brings back no date that has been served', async () => {
  const { load, all, edit } = await firmWithChecklists();
  await load(FIRM);
  await edit('maintenance-plans', (await all('maintenance-plans'))[0], { nextDue: '2030-07-31' });
  const { changes } = await load(
    FIRM.replace('2030-12-31', '2032-06-30').replace('90 days', '2 months'),
  );
  expect(changes).toMatchObject([
    {
      action: 'update',
      details: expect.arrayContaining(['Contract · End date: "2030-12-31" → "2032-06-30"']),
    },
  ]);
  expect(await all('coverage')).toHaveLength(2);
  const plans = await all('maintenance-plans');
  expect(plans).toHaveLength(4);
  expect([plans[0], plans[3]]).toMatchObject([
    { intervalDays: null, intervalMonths: 2 },
    { nextDue: '2030-07-31' },
  ]);
});

test('one customer can be named for all rows', async () => {
  const { load, all } = await newOffice(server);
  await load('Site,Name\nNorth,Freezer\nSouth,Oven', { customer: 'Acme' });
  expect(await all('sites')).toMatchObject(Array(2).fill({ labels: { customerId: 'Acme' } }));
});

test('an unknown checklist, and contacts that disagree, are asked about once', async () => {
  const { load, all, leaks } = await firmWithChecklists();
  const file = `Customer,Site,Site contact,Name,Checklist,Interval,Next due
A,S,Ann,Freezer,F-gas,1 year,2030-01-01
A,S,Bob,Oven,F-gas,1 year,2030-01-01`;
  const { questions, imported } = await load(file);
  expect([imported, ...questions.map(({ id }) => id)]).toEqual([
    false,
    'checklist-2',
    'value-3-siteContact',
  ]);
  const { value } = questions[0].choices.find(({ label }) => label === 'Leak check');
  const answers = { 'checklist-2': value, 'value-3-siteContact': '2' };
  await load(file, { answers });
  expect(await load(file, { answers })).toMatchObject(NO_CHANGE);
  expect(await all('maintenance-plans')).toMatchObject(Array(2).fill({ templateId: leaks.id }));
  expect(await all('sites')).toMatchObject([{ contactName: 'Bob' }]);
});

test('a bad cell names its row and its cause, and nothing is saved', async () => {
  const { load, all } = await firmWithChecklists();
  const { problems } =
    await load(`Customer,Customer email,Site,Name,Contract,Checklist,Interval,Next due
A,,S,Good,,Leak check,1 year,2030-01-01
A,ann at acme,S,One,,,,
A,,S,Two,C-1,,,
A,,S,Three,,Leak check,6,2030-01-01
A,,S,Four,,Leak check,6 months,
A,,T,,,Leak check,6 months,2030-01-01
#REF!,,S,Five,,,,
A,,S,${'x'.repeat(201)},,,,`);
  expect(problems.map(({ row, message }) => `${row} ${message.split('. ')[0]}`)).toEqual([
    '3 Customer email "ann at acme" cannot be saved',
    '4 Contract end is empty',
    '5 Interval "6" is not an interval',
    '6 Next due is empty',
    '7 A contract or a plan needs a unit',
    `8 Customer "#REF!" is a spreadsheet's error`,
    `9 Name "${'x'.repeat(60)}…" cannot be saved`,
  ]);
  expect(await all('customers')).toEqual([]);
});

test('a file that is sent twice at once is saved once', async () => {
  const { load, all } = await firmWithChecklists();
  const results = await Promise.all([load(FIRM), load(FIRM)]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 3]);
  expect([await all('equipment'), await all('imports')].map(({ length }) => length)).toEqual([
    3, 1,
  ]);
});
