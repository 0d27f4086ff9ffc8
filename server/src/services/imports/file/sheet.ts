import { formatLimit, LIMITS } from '@emw/core/limits';
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { maxBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { invalid, refusedAt } from '../../../errors';
import { unguarded } from '../../../base/files/csv';
import { tidy } from './cells';
import { fieldNamed } from './columns';
import { isBeyondAscii, readText } from './text';
import { cellTextOf, isWorkbook, readWorkbook, type Worksheet } from './workbook';

export interface SheetRow {
  /** As a spreadsheet counts, empty rows included. */
  number: number;
  cells: string[];
  hasBrokenQuotes?: boolean;
}

interface Table {
  /** The filled ones, from the header on. */
  rows: SheetRow[];
  source: Pick<ImportResult, 'sheets' | 'sheet' | 'readings'>;
  /** The first row that depends on an encoding which is still to be chosen. */
  unsettledRow?: number;
}

export interface Sheet extends Table {
  header: SheetRow;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 20_000;
const HEADER_SEARCH_ROWS = 30;
const MOST_COLUMNS = 500;
/** Enough to see that there are too many. */
const MOST_ROWS = HEADER_SEARCH_ROWS + LIMITS.importRows + 2;

/** A title may stand above the header: the row with the most known names, else the widest. */
function findHeader<T>(
  candidates: T[],
  firstRowsOf: (candidate: T) => SheetRow[],
): { of: T; position: number } | undefined {
  const rows = candidates.flatMap((of) =>
    firstRowsOf(of).map(({ cells }, position) => {
      const known = new Set(cells.flatMap((cell) => fieldNamed(cell) ?? [])).size;
      // A single known word may as well be a value, such as a site called "Building".
      const score = known > 1 ? known * HEADER_SEARCH_CHARACTERS : cells.filter(Boolean).length;
      return { of, position, score };
    }),
  );
  return maxBy(rows, ({ score }) => score);
}

function csvRowsOf(text: string, delimiter: string, most: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file into lines before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      number++;
      const cells = data.map((cell) => tidy(unguarded(cell)));
      if (cells.some(Boolean)) rows.push({ number, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length >= most) parser.abort();
    },
  });
  return rows;
}

async function csvTable(bytes: Buffer, encoding?: string): Promise<Table> {
  const { readings, isUnsettled, ...read } = await readText(bytes, encoding);
  const text = read.text.replace(/\r\n?/g, '\n');
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const found = findHeader(DELIMITERS, (one) => csvRowsOf(start, one, HEADER_SEARCH_ROWS));
  const rows = found ? csvRowsOf(text, found.of, MOST_ROWS).slice(found.position) : [];
  const unsettled = isUnsettled ? rows.find(({ cells }) => cells.some(isBeyondAscii)) : undefined;
  return { rows, source: { sheets: [], readings }, unsettledRow: unsettled?.number };
}

function worksheetRowsOf(worksheet: Worksheet, most: number): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [at, row] of worksheet.rows.entries()) {
    const filled = row.slice(0, row.findLastIndex((cell) => cell !== null) + 1);
    const cells = filled.map((cell) => tidy(unguarded(cellTextOf(cell))));
    if (cells.some(Boolean) && rows.push({ number: at + 1, cells }) === most) break;
  }
  return rows;
}

async function workbookTable(bytes: Buffer, chosen?: string): Promise<Table> {
  const all = await readWorkbook(bytes);
  const candidates = all.filter(({ name }) => chosen === undefined || name === chosen);
  if (chosen !== undefined && candidates.length === 0) {
    throw invalid({ sheet: `The workbook has no filled sheet "${chosen}".` });
  }
  const found = findHeader(candidates, (one) => worksheetRowsOf(one, HEADER_SEARCH_ROWS));
  return {
    rows: found ? worksheetRowsOf(found.of, MOST_ROWS).slice(found.position) : [],
    source: { sheets: all.map(({ name }) => name), sheet: found?.of.name, readings: [] },
  };
}

export async function readSheet(path: string, choices: ImportChoices): Promise<Sheet> {
  const bytes = await readFile(path);
  const table = await ((await isWorkbook(path))
    ? workbookTable(bytes, choices.sheet)
    : csvTable(bytes, choices.encoding));

  const [header, ...rows] = table.rows;
  if (!header) throw invalid({ file: 'This file is empty.' });
  if (rows.length > LIMITS.importRows) {
    const message = `An import holds at most ${formatLimit(LIMITS.importRows)} rows. Split the file.`;
    throw refusedAt('file', 413, 'too_large', message);
  }
  header.cells.length = header.cells.findLastIndex(Boolean) + 1;
  if (header.cells.length > MOST_COLUMNS) {
    throw invalid({ file: `An import holds at most ${MOST_COLUMNS} columns.` });
  }
  // Lists that were pasted together repeat the header.
  const repeatsHeader = ({ cells }: SheetRow): boolean =>
    header.cells.every((cell, position) => cell === cells[position]);
  return { ...table, header, rows: rows.filter((row) => !repeatsHeader(row)) };
}
