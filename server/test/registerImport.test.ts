import { expect, test } from 'vitest';
import { readDates } from '../src/services/imports/dates';
import { fileForm } from './support/client';
import { serverForFile } from './support/server';

const server = await serverForFile();
const NO_CHANGE = { created: 0, updated: 0, problems: [] };

async function newOffice() {
  const { office, technician } = await server.createFirm();
  return {
    office,
    technician,
    load: (file, fields = {}) => office.post('/imports/equipment', fileForm(file, 'a.csv', fields)),
    all: async (collection) => (await office.get(`/${collection}`)).items,
  };
}

const REGISTER = `Customer,Site,Address,Name,Location,Tag,Serial,Installed,Warranty end
Acme,Store,1 High St,Freezer,,,,,
Acme,Store,1 High St,Freezer,,,,,
Acme,Store,1 High St,Freezer,Cellar,T-1,A1,2020-03-25,2030-01-31
Acme,Store,9 Low Rd,Freezer,,,n/a,,
Bolt,Depot,,,,,,,`;

test('a preview saves nothing, and importing twice makes no duplicates', async () => {
  const { load, all } = await newOffice();
  const counts = { created: 5, newCustomers: 2, newSites: 3, problems: [] };
  expect(await load(REGISTER, { dryRun: true })).toMatchObject({ ...counts, imported: false });
  expect(await all('customers')).toEqual([]);
  expect(await load(REGISTER)).toMatchObject({ ...counts, imported: true });
  expect(await load(REGISTER)).toMatchObject({ ...NO_CHANGE, unchanged: 5, newSites: 0 });
  expect(await all('equipment')).toHaveLength(5);
  expect(await all('coverage')).toMatchObject([{ kind: 'warranty', endsAt: '2030-01-31' }]);
});

test('a later file updates and moves a unit by its serial, and an empty cell clears nothing', async () => {
  const { load, all } = await newOffice();
  await load(REGISTER);
  const result = await load(
    'Customer,Site,Name,Tag,Serial,Warranty end\nACME,Annex,Chiller,,A1,1 Feb 2031',
  );
  expect(result).toMatchObject({ created: 0, updated: 1, newCustomers: 0, newSites: 1 });
  expect(await all('equipment?serial=A1')).toMatchObject([
    { name: 'Chiller', tag: 'T-1', labels: { siteId: 'Annex' } },
  ]);
  expect(await all('coverage')).toMatchObject([{ endsAt: '2031-02-01' }]);
});

test('one bad row stops the whole file, and each problem names its row', async () => {
  const { load, all } = await newOffice();
  const { problems, created } = await load(
    'Our units\n\nCustomer,Site,Serial,Installed\nA,B,1,\nA,,2,\nA,B,3,31/02/2020\nA,B,1,\nA,B,4,,5\nA,"B',
  );
  expect(problems.map(({ row, message }) => `${row} ${message.slice(0, 22)}`)).toEqual([
    '5 Site is empty. Fill it',
    '6 Installed "31/02/2020"',
    '7 Serial "1" is also in ',
    '8 "5" stands beyond the ',
    '9 A quotation mark is no',
  ]);
  expect([created, await all('customers')]).toEqual([0, []]);
});

test('curly punctuation names the same customer, and a control code never garbles a file', async () => {
  const { load } = await newOffice();
  await load("Customer,Site\nJoe's Café,Bar");
  expect(await load('Customer,Site\nJoe’s Café,Bar')).toMatchObject({ ...NO_CHANGE, unchanged: 1 });
  expect(await load('Customer,Site\nJoe’s Café,Bar\nA,\x1b[1mB')).toMatchObject({
    imported: true,
    unchanged: 1,
  });
});

test('columns can be remapped, and an ambiguous date waits for the date order', async () => {
  const { load, all } = await newOffice();
  const file = 'Kunde\tWerk\tEinbau\nA\tB\t01/02/2024';
  expect((await load(file)).problems[0].message).toContain('No column is called Customer');
  const mapping = JSON.stringify({ customer: 'Kunde', site: 'Werk', installedAt: 'Einbau' });
  expect((await load(file, { mapping })).problems).toEqual([
    { row: 2, message: expect.stringContaining('"01/02/2024" could be 1 February 2024 or 2 Jan') },
  ]);
  await load(file, { mapping, dateOrder: 'month-first' });
  expect(await all('equipment')).toMatchObject([{ installedAt: '2024-01-02' }]);
});

test.each([
  ...['2024-03-05', '2024/3/5', '20240305', '5.3.2024', '05-Mar-24', 'March 5, 2024'],
  ...['5. März 2024', '2024-03-05 00:00:00', 'Tuesday, 5 March 2024', '05/03/24'],
])('%s is 5 March 2024 in a file that also holds 25/03/2024', (cell) => {
  expect(readDates([cell, '25/03/2024']).get(cell)).toEqual({ value: '2024-03-05' });
});

test('field case 23: a register saved in Windows-1252 with semicolons is imported intact', async () => {
  const { load, all } = await newOffice();
  await load(
    Buffer.from('CUSTOMER;SITE;ADDRESS\r\n;;\r\nBäckerei;München;Große Str. 1, Hof\r\n', 'latin1'),
  );
  expect(await all('sites')).toMatchObject([
    { name: 'München', addressText: 'Große Str. 1, Hof', labels: { customerId: 'Bäckerei' } },
  ]);
});

const WESTERN = [
  'München',
  'Größe',
  'Açúcar',
  'Liège',
  'Città Più',
  'Tromsø',
  'España',
  '£5 m³/h',
  'MªJosé',
  'ÄÖÜß',
];
const OTHERS = ['Łódź Chłodnie', 'Холод-Сервис', '北京冷链', 'Wroc³aw'];

test.each([
  ['Windows-1252', WESTERN, (text) => Buffer.from(text, 'latin1')],
  ['UTF-8', [...WESTERN, ...OTHERS], (text) => Buffer.from(text)],
  ['UTF-16', [...WESTERN, ...OTHERS], (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('a file of one row in %s is imported intact', async (_, names, encode) => {
  const { load, all } = await newOffice();
  for (const name of names) await load(encode(`Customer;Site\r\n${name};Depot\r\n`));
  expect((await all('customers')).map(({ name }) => name).sort()).toEqual([...names].sort());
});

test.each([
  ['Łódź Chłodnie', 'windows-1250', 'a3f3649f204368b36f646e6965'],
  ['Wrocław', 'windows-1250', '57726f63b36177'],
  ['Холод-Сервис', 'windows-1251', 'd5eeebeee42dd1e5f0e2e8f1'],
  ['München', 'macintosh', '4d9f6e6368656e'],
])('%s saved in %s is refused, with the way to save it', async (name, encoding, hex) => {
  const { load, all } = await newOffice();
  const bytes = Buffer.from(hex, 'hex');
  expect(new TextDecoder(encoding).decode(bytes)).toBe(name);
  const { problems } = await load(Buffer.concat([Buffer.from('Site;Customer\r\nDepot;'), bytes]));
  expect(problems).toEqual([{ row: 2, message: expect.stringMatching(/encoding.*"CSV UTF-8"/) }]);
  expect(await all('customers')).toEqual([]);
});

test('field case 24: long and zero-led serials survive, and a rounded one is flagged', async () => {
  const [first, second] = [await newOffice(), await newOffice()];
  await first.load('Customer,Site,Name,Serial\nA,B,1,8939010102358478435\nA,B,2,000123');
  await second.load(await first.office.get('/exports/equipment.csv'));
  const serials = (await second.all('equipment')).map(({ serial }) => serial);
  expect(serials).toEqual(['8939010102358478435', '000123']);
  expect((await first.load('Customer,Site,Serial\nA,B,5.02E+18')).problems).toEqual([
    { row: 2, message: expect.stringContaining('"5.02E+18" is damaged') },
  ]);
  const resaved = String(await first.office.get('/exports/equipment.csv')).replace('000123', '123');
  expect((await first.load(resaved)).problems[0].message).toContain('"123" is damaged');
});

test('the export imports again unchanged, with repeated names and text like a formula', async () => {
  const { load, office } = await newOffice();
  for (const name of ['=1+1', "'=2", 'Łódź, "北京"\r\nhall']) {
    const customer = await office.post('/customers', { name: '@Same' });
    const site = await office.post('/sites', { customerId: customer.id, name: 'Same' });
    await office.post('/equipment', { siteId: site.id, name, serial: '1E+5', retired: true });
  }
  const exported = await office.get('/exports/equipment.csv');
  expect(String(exported)).toContain("'@Same,Same,,'=1+1,");
  expect(await load(exported)).toMatchObject({ ...NO_CHANGE, unchanged: 3, newSites: 0 });
});

test('too many rows, an empty file, a bad mapping and a technician are refused', async () => {
  const { load, technician } = await newOffice();
  await expect(load(`Customer,Site\n${'A,B\n'.repeat(50_001)}`)).rejects.toThrow(/413.*50,000/);
  await expect(load('')).rejects.toThrow(/400.*empty/);
  await expect(load(REGISTER, { mapping: '{' })).rejects.toThrow(/400.*as JSON/);
  await expect(load(REGISTER, { mapping: '{"tag":"X"}' })).rejects.toThrow(/400.*no column/);
  await expect(technician.post('/imports/equipment', fileForm(REGISTER))).rejects.toThrow('403');
});
