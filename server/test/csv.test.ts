import * as fc from 'fast-check';
import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvChunks, unguarded } from '../src/base/files/csv';

async function cellsWrittenFor(values) {
  const file = await text(csvChunks({ Value: (value) => value, End: () => 'end' }, values));
  const { data } = Papa.parse(file, { delimiter: ',', newline: '\r\n', skipEmptyLines: true });
  return data.slice(1).map(([cell]) => cell);
}

test('text that a spreadsheet would run is written as text', async () => {
  const formulas = ['=1+1', '+1+1', '-2+3', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n+1'];
  expect(await cellsWrittenFor(formulas)).toEqual(formulas.map((formula) => `'${formula}`));
});

test('numbers and ordinary text are written as they are', async () => {
  expect(await cellsWrittenFor(['-18.50', -3, '000123', "'t Hoekje", 'a,"b"', null])).toEqual([
    ...['-18.50', '-3', '000123', "'t Hoekje", 'a,"b"', ''],
  ]);
});

test('any text can be read back from its cell, across chunks', async () => {
  const unit = fc.constantFrom(...`'=+-@ 1.a",\n\t`);
  const values = fc.sample(fc.string({ unit, maxLength: 5 }), 1_200);
  expect((await cellsWrittenFor(values)).map(unguarded)).toEqual(values);
});
