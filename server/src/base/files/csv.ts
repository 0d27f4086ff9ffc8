import { DECIMAL } from '@emw/core/records/fields';
import type { Response } from 'express';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

export type Cell = string | number | boolean | null | undefined;
/** Each column's header, with the way to read its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;
export type CsvRows<Row> = Iterable<Row> | AsyncIterable<Row>;

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_CHUNK = 500;

// Apostrophes that were already there count too, so that the guard can always be taken off again.
const FORMULA_START = /^'*([\t\r]|\s*[=+\-@＝＋－＠])/;

const needsGuard = (text: string): boolean => FORMULA_START.test(text) && !DECIMAL.test(text);

/** A spreadsheet shows a cell that starts with an apostrophe as text. Numbers stay numbers. */
const guarded = (cell: Cell): Cell =>
  typeof cell === 'string' && needsGuard(cell) ? `'${cell}` : cell;

/** The text that an exported cell was made from. */
export const unguarded = (cell: string): string =>
  cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;

const linesOf = (rows: Cell[][]): string =>
  `${Papa.unparse(rows.map((cells) => cells.map(guarded)))}\r\n`;

/** A CSV file in pieces, so that no export is held in memory whole. */
export async function* csvChunks<Row>(
  columns: CsvColumns<Row>,
  rows: CsvRows<Row>,
): AsyncGenerator<Buffer> {
  const readers = Object.values(columns);
  yield Buffer.from(BYTE_ORDER_MARK + linesOf([Object.keys(columns)]));
  let waiting: Cell[][] = [];
  for await (const row of rows) {
    waiting.push(readers.map((read) => read(row)));
    if (waiting.length < ROWS_PER_CHUNK) continue;
    yield Buffer.from(linesOf(waiting));
    waiting = [];
  }
  if (waiting.length > 0) yield Buffer.from(linesOf(waiting));
}

export async function sendCsv<Row>(
  response: Response,
  fileName: string,
  columns: CsvColumns<Row>,
  rows: CsvRows<Row>,
): Promise<void> {
  response.attachment(fileName).type('text/csv; charset=utf-8');
  await pipeline(Readable.from(csvChunks(columns, rows)), response);
}
