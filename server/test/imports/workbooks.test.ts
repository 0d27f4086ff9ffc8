import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readWorkbook } from '../../src/services/imports/file/workbook';
import { newOffice, workbookOf, type WorkbookCell } from '../support/imports';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const MARCH = new Date('2019-03-01');

function rewritten(file: Buffer, change: (xml: string) => string): Buffer {
  const parts = Object.entries(unzipSync(file));
  const changed = parts.map(([name, bytes]) => [name, strToU8(change(strFromU8(bytes)))]);
  return Buffer.from(zipSync(Object.fromEntries(changed)));
}

async function textsIn(file: Buffer) {
  const texts: string[] = [];
  const [sheet] = await readWorkbook(file);
  await sheet.read((_row, _column, text) => texts.push(text) > 0);
  return texts;
}

const withCells = (rows: WorkbookCell[][], more: string) =>
  rewritten(workbookOf({ Units: rows }), (xml) => xml.replace('</sheetData>', `${more}$&`));

test.each<[WorkbookCell, string]>([
  [{ value: 123, format: '000000' }, '000123'],
  [{ value: 123, format: '"SN-"0000' }, 'SN-0123'],
  [{ value: 1.1, format: 2 }, '1.10'],
  [{ value: 6, format: '0 "months"' }, '6 months'],
  [{ value: 2005, format: 3 }, '2005'],
  [{ value: 123456789012, format: 11 }, '123456789012'],
  [{ value: 8.93901010235848e18, format: 1 }, '8.93901010235848e+18'],
  [{ value: MARCH, format: 17 }, '2019-03'],
  [{ value: MARCH, format: '[$-409]mmmm\\ yyyy;@' }, '2019-03'],
  [{ value: MARCH, format: 'yyyy' }, '2019'],
  [{ value: MARCH, format: 'mm/dd/yy' }, '2019-03-01'],
  [{ value: new Date('2019-03-01T18:30Z'), format: 22 }, '2019-03-01'],
  [{ raw: 's="1" t="d"><v>2019-03-01T00:00:00</v>' }, '2019-03-01'],
  [{ raw: 't="b"><v>1</v>' }, 'true'],
  [{ raw: 't="str"><f>A2&amp;B2</f><v>R&amp;D_x000A_2</v>' }, 'R&D\n2'],
  [{ raw: 't="inlineStr"><is><r><t>東</t></r><r><t>京</t></r><rPh><t>ト</t></rPh></is>' }, '東京'],
])('the cell %j is read as %j', async (cell, text) => {
  expect(await textsIn(workbookOf({ Units: [[cell]] }))).toEqual([text]);
});

test('days counted from 1904, prefixed names and cells without addresses are read', async () => {
  const file = rewritten(workbookOf({ Units: [['Since', { value: 42_063, format: 14 }]] }), (xml) =>
    xml
      .replace('<sheets>', '<workbookPr date1904="1"/>$&')
      .replace(/ r="\w+"/g, '')
      .replace(/<(\/?)(?=row|c\b|v\b)/g, '<$1x:'),
  );
  expect(await textsIn(file)).toEqual(['Since', '2019-03-01']);
});

test('a padded serial keeps its zeros, and a month is given no day', async () => {
  const { load, all } = await newOffice(server);
  const row = ['A', 'S', { value: 123, format: '000000' }, { value: MARCH, format: 17 }];
  const under = (last) => workbookOf({ Units: [['Customer', 'Site', 'Serial', last], row] });
  expect((await load(under('Warranty end'))).problems).toEqual([
    { row: 2, message: expect.stringContaining('"2019-03" needs a day') },
  ]);
  await load(under('Installed'));
  expect(await all('equipment')).toMatchObject([{ serial: '000123', installedAt: '2019-03' }]);
});

test('the farthest cell is ignored if it is empty, and named if it is not', async () => {
  const { load } = await newOffice(server);
  const rows = ['Customer,Site,Name'.split(','), ['A', 'S', 'Oven']];
  const withLast = (cell) => withCells(rows, `<row r="1048576"><c r="XFD1048576" ${cell}</row>`);
  expect((await load(withLast('><v>7</v></c>'))).problems).toEqual([
    { row: 1_048_576, message: expect.stringContaining('"7" stands beyond the last header') },
  ]);
  expect(await load(withLast('s="1"/>'))).toMatchObject({ created: 1, imported: true });

  const far = '<row><c r="XFD1"><v>7</v></c></row>'.repeat(20_000);
  await expect(load(withCells(rows, far))).rejects.toThrow(/413.*too many cells/);
});
