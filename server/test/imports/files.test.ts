import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readInterval } from '../../src/services/imports/file/cells';
import { readDates } from '../../src/services/imports/file/dates';
import { fileForm } from '../support/client';
import { newOffice, NO_CHANGE, workbookOf } from '../support/imports';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const REGISTER = `Customer,Site,Address,Name,Location,Tag,Serial,Installed,Warranty end
Acme,Store,1 High St,Freezer,,,,,
Acme,Store,1 High St,Freezer,,,,,
Acme,Store,1 High St,Freezer,Cellar,T-1,A1,2020-03-25,2030-01-31
Acme,Store,9 Low Rd,Freezer,,,n/a,,
Bolt,Depot,,,,,,,`;

test('a preview saves nothing, and importing twice makes no duplicates', async () => {
  const { load, all } = await newOffice(server);
  const counts = { created: 4, newCustomers: 2, newSites: 3, problems: [] };
  expect(await load(REGISTER, { dryRun: true })).toMatchObject({ ...counts, imported: false });
  expect(await all('customers')).toEqual([]);
  expect(await load(REGISTER)).toMatchObject({ ...counts, imported: true });
  expect(await load(REGISTER)).toMatchObject({ ...NO_CHANGE, unchanged: 4, newSites: 0 });
  expect(await all('equipment')).toHaveLength(4);
  expect(await all('coverage')).toMatchObject([{ kind: 'warranty', endsAt: '2030-01-31' }]);
});

test('one bad row stops the whole file, and each problem names its row', async () => {
  const { load, all } = await newOffice(server);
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
  const { load } = await newOffice(server);
  await load("Customer,Site,Name\nJoe's Café,Bar,Oven");
  expect(await load('Customer,Site,Name\nJoe’s Café,Bar,Oven')).toMatchObject({
    ...NO_CHANGE,
    unchanged: 1,
  });
  expect(await load('Customer,Site,Name\nJoe’s Café,Bar,Oven\nA,\x1b[1mB')).toMatchObject({
    imported: true,
    unchanged: 1,
  });
});

test('columns can be remapped, and an ambiguous date waits for the date order', async () => {
  const { load, all } = await newOffice(server);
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
  const { load, all } = await newOffice(server);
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
  ['Windows-1252', WESTERN, (text) => Buffer.from(text, 'latin1'), { encoding: 'cp1252' }],
  ['UTF-8', [...WESTERN, ...OTHERS], (text) => Buffer.from(text)],
  ['UTF-16', [...WESTERN, ...OTHERS], (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('a file of one row in %s is imported intact', async (_, names, encode, fields = {}) => {
  const { load, all } = await newOffice(server);
  for (const name of names) await load(encode(`Customer;Site\r\n${name};Depot\r\n`), fields);
  expect((await all('customers')).map(({ name }) => name).sort()).toEqual([...names].sort());
});

test.each([
  ['Łódź Chłodnie', 'windows-1250'],
  ['Plzeň', 'windows-1250'],
  ['Холод-Сервис', 'windows-1251'],
  ['Réfrigérateur', 'macintosh'],
  ['Liège', 'windows-1252'],
  ['北京冷链', 'gbk'],
])('%s saved in %s waits until its reading is chosen', async (name, encoding) => {
  const { load, all } = await newOffice(server);
  const file = iconv.encode(`Customer;Site\r\n${name};Depot\r\n`, encoding);
  const { problems, readings } = await load(file);
  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('encoding') }]);
  expect(await all('customers')).toEqual([]);

  const right = readings.find(({ words }) => words.every((word) => name.includes(word)));
  await load(file, { encoding: right.encoding });
  expect(await all('customers')).toMatchObject([{ name }]);
  expect(await load(file, { encoding })).toMatchObject({ imported: true, newCustomers: 0 });
});

test('an encoding that is unknown, or that the file cannot be in, is refused', async () => {
  const { load } = await newOffice(server);
  const file = Buffer.from('Customer,Site\nBäckerei,Depot', 'latin1');
  await expect(load(file, { encoding: 'klingon' })).rejects.toThrow(/400.*Name an encoding/);
  await expect(load(file, { encoding: 'utf-8' })).rejects.toThrow(/400.*is not utf-8/);
});

test('an installed date keeps the precision that it was given, and no other date gets a day made up', async () => {
  const { load, all, office } = await newOffice(server);
  await load(
    'Customer,Site,Name,Installed,Retired\nA,S,1,2005,Non\nA,S,2,03/2019,Oui\nA,S,3,Mar 2019,\nA,S,4,Mar-19,',
  );
  expect(
    (await all('equipment')).map(({ installedAt, retired }) => [installedAt, retired]),
  ).toEqual([
    ['2005', false],
    ['2019-03', true],
    ['2019-03', false],
    ['2019-03', false],
  ]);
  expect(await load(await office.get('/exports/equipment.csv'))).toMatchObject(NO_CHANGE);

  const { problems } = await load(
    'Customer,Site,Name,Installed,Warranty end\nA,S,5,2099,\nA,S,6,1905-06-27,\nA,S,7,13/2019,\nA,S,8,,2030',
  );
  expect(problems.map(({ message }) => message.split('.')[0])).toEqual([
    'Installed 2099 is in the future',
    'Installed 1905-06-27 is before 1920',
    'Installed "13/2019" is not a real date',
    'Warranty end "2030" needs a day',
  ]);
});

test.each([
  ['6 months', 'Interval', null, 6],
  ['90 Days', 'Interval', 90, null],
  ['Every 2 weeks', 'Interval', 14, null],
  ['Half-yearly', 'Interval', null, 6],
  ['1 year', 'Interval', null, 12],
  ['3', 'Interval (months)', null, 3],
])('%s under %s is an interval', (cell, header, intervalDays, intervalMonths) => {
  expect(readInterval(cell, header)).toEqual({ value: { intervalDays, intervalMonths } });
});

test.each(['6', '0 days', '1.5 years', '11 years', '-3 months', 'biannual', 'Y'])(
  '%s is no interval',
  (cell) => expect(readInterval(cell, 'Interval')).toEqual({ problem: expect.any(String) }),
);

test("a workbook's list is found among its sheets, with dates as dates and serials as text", async () => {
  const { load, all } = await newOffice(server);
  const header = ['Customer', 'Site', 'Name', 'Serial', 'Installed', 'Model'];
  const file = workbookOf({
    Notes: [['Ask Nora before changing anything']],
    Units: [
      ['Our units'],
      [],
      header,
      ['A', 'S', 'Unit 1', '000123', new Date('2024-02-01'), { raw: '><v>1.1000000000000001</v>' }],
      ['A', 'S', 'Unit 2', 123456789012, 2005, { raw: 't="e"><v>#N/A</v>' }],
    ],
    Damaged: [header, [], ['B', 'S', 'Oven', { raw: '><v>8.9390101023584799E+18</v>' }]],
  });
  expect(await load(file)).toMatchObject({ sheet: 'Units', sheets: ['Notes', 'Units', 'Damaged'] });
  expect(await all('equipment')).toMatchObject([
    { serial: '000123', installedAt: '2024-02-01', model: '1.1' },
    { serial: '123456789012', installedAt: '2005', model: null },
  ]);
  expect((await load(file, { sheet: 'Damaged' })).problems).toEqual([
    { row: 3, message: expect.stringContaining('is damaged') },
  ]);
  await expect(load(file, { sheet: 'Other' })).rejects.toThrow(/400.*no filled sheet/);
  await expect(load(file.subarray(0, 900))).rejects.toThrow(/400.*cannot be read/);
});

test('a workbook that unpacks past the limit is refused, whatever size it declares', async () => {
  const { load } = await newOffice(server);
  const file = workbookOf({ Units: [['Customer', 'Site']] });
  const sizeAt = file.lastIndexOf('PK\x01\x02') + 24;
  file.writeUInt32LE(2 ** 30, sizeAt);
  await expect(load(file)).rejects.toThrow(/413.*Unpacked, a workbook can be at most 100 MB/);
  file.writeUInt32LE(10, sizeAt);
  await expect(load(file)).rejects.toThrow(/400.*cannot be read/);
});

test("help's blank sheet has only known columns, and is said to have no rows", async () => {
  const { load } = await newOffice(server);
  const sheet = await fetch(`${server.url}/help/files/import-sheet.csv`);
  const { problems, columns, mapping } = await load(await sheet.text());
  expect(Object.values(mapping).filter(Boolean)).toEqual(columns.map(({ header }) => header));
  expect(problems).toEqual([{ row: 1, message: expect.stringContaining('no rows') }]);
});

test('field case 24: long and zero-led serials survive, and a rounded one is flagged', async () => {
  const [first, second] = [await newOffice(server), await newOffice(server)];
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
  const { load, office } = await newOffice(server);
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
  const { load, technician } = await newOffice(server);
  await expect(load(`Customer,Site\n${'A,B\n'.repeat(50_001)}`)).rejects.toThrow(/413.*50,000/);
  await expect(load('')).rejects.toThrow(/400.*empty/);
  await expect(load(REGISTER, { mapping: '{' })).rejects.toThrow(/400.*as JSON/);
  await expect(load(REGISTER, { mapping: '{"tag":"X"}' })).rejects.toThrow(/400.*no column/);
  await expect(technician.post('/imports/equipment', fileForm(REGISTER))).rejects.toThrow('403');
});
