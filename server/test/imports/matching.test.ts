import { expect, test } from 'vitest';
import { newOffice, NO_CHANGE } from '../support/imports';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const shown = (units) =>
  units.map(({ name, serial, labels }) => `${labels.siteId},${name},${serial}`);
const kindsOf = ({ questions }) => questions.map(({ kind }) => kind);

test.each(['No serial', 'sans numéro', 'illegible', '0000', '1', '12345'])(
  'the serial "%s" neither moves nor renames a unit',
  async (serial) => {
    const { units, all } = await newOffice(server);
    await units(`A,North,Freezer,${serial}`);
    expect(await units(`A,South,Ice machine,${serial}`)).toMatchObject({ created: 1, updated: 0 });
    expect(await units(`A,North,Oven,${serial}`)).toMatchObject({ updated: 0 });
    expect(await units(`A,West,Freezer,${serial}`)).toMatchObject({ updated: 0 });
    expect(shown(await all('equipment'))).toContain(`North,Freezer,${serial}`);
  },
);

test('a real serial moves or renames a unit where more agrees, and an empty cell clears nothing', async () => {
  const { load, units, all } = await newOffice(server);
  await load(
    'Customer,Site,Name,Tag,Serial,Warranty end\nAcme,Store,Freezer,T-1,KT48-2207,2030-01-31',
  );
  const moved = await load(
    'Customer,Site,Name,Serial,Warranty end\nACME,Annex,Freezer,KT482207,1 Feb 2031',
  );
  expect(moved).toMatchObject({ created: 0, updated: 1, newCustomers: 0, newSites: 1 });
  expect(await units('Acme,Annex,Chiller,kt48 2207')).toMatchObject({ updated: 1 });
  expect(await all('equipment')).toMatchObject([
    { name: 'Chiller', tag: 'T-1', serial: 'KT48-2207', labels: { siteId: 'Annex' } },
  ]);
  expect(await all('coverage')).toMatchObject([{ endsAt: '2031-02-01' }]);
});

test.each([
  ['1', ['South,Ice machine,KT48-2207']],
  ['new', ['North,Freezer,KT48-2207', 'South,Ice machine,KT48-2207']],
  ['skip', ['North,Freezer,KT48-2207']],
])(
  'a serial alone at another site is asked about, and the answer %s is followed',
  async (answer, left) => {
    const { units, all } = await newOffice(server);
    await units('A,North,Freezer,KT48-2207');
    const row = 'A,South,Ice machine,KT48-2207';
    expect(await units(row, { answers: { 'unit-2': 'neither' } })).toMatchObject({
      imported: false,
      problems: [
        { row: 2, message: expect.stringContaining('has the serial of "Freezer" at "North"') },
      ],
    });
    expect(await all('sites')).toHaveLength(1);
    await units(row, { answers: { 'unit-2': answer } });
    expect(shown(await all('equipment'))).toEqual(left);
    expect(await all('sites')).toHaveLength(answer === 'skip' ? 1 : 2);
  },
);

test.each(['N/A', '#N/A', '#REF!', '#WERT!', '-', 'not on the plate'])(
  '"%s" never replaces a serial or an address',
  async (cell) => {
    const { load, all } = await newOffice(server);
    const header = 'Customer,Site,Address,Name,Serial\n';
    await load(`${header}A,S,1 Mill Road,Freezer,111`);
    const answers = { unit: '1', address: 'keep' };
    for (const fields of [{}, { answers }])
      await load(`${header}A,S,${cell},Freezer,${cell}`, fields);
    expect(shown(await all('equipment'))).toEqual(['S,Freezer,111']);
    expect(await all('sites')).toMatchObject([{ addressText: '1 Mill Road' }]);
  },
);

test('units without a real serial are not duplicates, and a real one twice is asked about', async () => {
  const { units } = await newOffice(server);
  const unread = 'A,S,Freezer,illegible\nA,S,Freezer,illegible\nA,S,Oven,illegible';
  expect(await units(unread)).toMatchObject({ created: 3 });
  expect(await units(unread)).toMatchObject({ ...NO_CHANGE, unchanged: 3 });

  const twins = 'A,S,Indoor,X-771\nA,S,Outdoor,X771';
  expect(kindsOf(await units(twins))).toEqual(['repeat']);
  expect(await units(twins, { answers: { repeat: 'new' } })).toMatchObject({ created: 2 });
  expect(await units(twins)).toMatchObject({ ...NO_CHANGE, unchanged: 2 });
});

test.each([
  ['customers', 'customer', 'Seaside Hotel'],
  ['sites', 'site', 'Kitchen'],
  ['equipment', 'unit', 'Freezer'],
])('a name corrected among the %s is recognised in the old file', async (list, kind, name) => {
  const { units, all, edit } = await newOffice(server);
  const rows = 'Seaside Hotell,Kichen,Freezr,';
  await units(rows);
  await edit(list, (await all(list))[0], { name });
  expect(kindsOf(await units(rows))).toEqual([kind]);
  const answers = { customer: 'same', site: 'same', unit: '1' };
  expect(await units(rows, { answers })).toMatchObject({ ...NO_CHANGE, unchanged: 1 });
  expect(await all(list)).toMatchObject([{ name }]);
});

test('a name corrected in the file is recognised by its units, and can be taken over', async () => {
  const { units, all } = await newOffice(server);
  await units('Seaside Hotell,Kitchen,Freezer,111\nSeaside Hotell,Bar,Oven,');
  const rows = 'Seaside Hotel,Kitchen,Freezer,111\nSeaside Hotel,Bar,Oven,';
  expect(kindsOf(await units(rows))).toEqual(['customer']);
  expect(await units(rows, { answers: { customer: 'rename' } })).toMatchObject({
    updatedCustomers: 1,
    unchanged: 2,
  });
  expect(await all('customers')).toMatchObject([{ name: 'Seaside Hotel' }]);
  expect(await units('Other firm,Bar,Oven,')).toMatchObject({ created: 1, newCustomers: 1 });
});

test.each([
  ['keep', ['1 Mill Road']],
  ['change', ['1 Mill Rd']],
  ['new', ['1 Mill Rd', '1 Mill Road']],
])(
  'two spellings of an address are asked about, in one file or two: %s',
  async (address, saved) => {
    const [header, first, second] = [
      'Customer,Site,Address,Name',
      'A,S,1 Mill Road,Freezer',
      'A,S,1 Mill Rd,Oven',
    ];
    for (const earlier of [false, true]) {
      const { load, all } = await newOffice(server);
      if (earlier) await load(`${header}\n${first}`);
      const file = [header, ...(earlier ? [] : [first]), second].join('\n');
      expect(await load(file)).toMatchObject({ imported: false, questions: [{ kind: 'address' }] });
      const { updatedSites } = await load(file, { answers: { address } });
      expect(updatedSites).toBe(Number(earlier && address === 'change'));
      expect((await all('sites')).map(({ addressText }) => addressText).sort()).toEqual(saved);
    }
  },
);

test('a row that could be either of two units is asked about', async () => {
  const { load, units } = await newOffice(server);
  await load('Customer,Site,Name,Location\nA,S,Freezer,Bar\nA,S,Freezer,Cellar');
  const { questions } = await units('A,S,Freezer,111');
  expect(questions[0].choices.map(({ label }) => label).sort()).toEqual([
    'Leave this row out',
    'No, a new unit',
    'Yes, Freezer, Bar at S',
    'Yes, Freezer, Cellar at S',
  ]);
});

test("a row of an export that was typed over does not take over its label's unit", async () => {
  const { load, units, office } = await newOffice(server);
  await units('A,S,Freezer,111');
  const exported = String(await office.get('/exports/equipment.csv'));
  expect(
    kindsOf(await load(exported.replace('Freezer', 'Oven').replace(',111,', ',222,'))),
  ).toEqual(['unit']);
  expect(await load(exported.replace(',111,', ',222,'))).toMatchObject({ updated: 1 });
});

test('a removed unit is not matched, and is not exported', async () => {
  const { units, all, edit, office } = await newOffice(server);
  await units('A,S,Freezer,111');
  await edit('equipment', (await all('equipment'))[0], { removed: true });
  expect(String(await office.get('/exports/equipment.csv'))).not.toContain('Freezer');
  expect(await units('A,S,Freezer,111')).toMatchObject({ created: 1 });
});
