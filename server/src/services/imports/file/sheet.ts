import { formatLimit, LIMITS } from '@emw/core/limits';
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { maxBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { invalid, refusedAt, type ApiError } from '../../../errors';
import { unguarded } from '../../../base/files/csv';
import { textSharer } from '../sharing';
import { isWorkbook } from './archive';
import { tidy } from './cells';
import { fieldNamed } from './columns';
import { isBeyondAscii, readText } from './text';
import { readWorkbook, type Worksheet } from './workbook';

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
/** Empty ones before a row's last filled one count too. */
const MOST_CELLS = 100 * LIMITS.importRows;

export const tooManyCells = (): ApiError =>
  refusedAt(
    'file',
    413,
    'too_large',
    'This file has too many cells to check. Copy only the list to a new file, or split it.',
  );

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
  const shared = textSharer();
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file into lines before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      number++;
      const cells = data.map((cell) => shared(tidy(unguarded(cell))));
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

async function worksheetRowsOf(worksheet: Worksheet, most: number): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  const shared = textSharer();
  let cellCount = 0;
  await worksheet.read((number, column, text) => {
    const cell = tidy(unguarded(text));
    if (!cell) return true;
    if (rows.at(-1)?.number !== number) {
      if (rows.length === most) return false;
      rows.push({ number, cells: [] });
    }
    const { cells } = rows.at(-1) as SheetRow;
    // However far out a cell stands, it is enough to know that it is beyond the last header.
    const position = Math.min(column, MOST_COLUMNS);
    while (cells.length <= position) {
      if (++cellCount > MOST_CELLS) throw tooManyCells();
      cells.push('');
    }
    cells[position] = shared(cell);
    return true;
  });
  return rows;
}

async function workbookTable(bytes: Buffer, chosen?: string): Promise<Table> {
  const filled: (Worksheet & { firstRows: SheetRow[] })[] = [];
  for (const worksheet of await readWorkbook(bytes)) {
    const firstRows = await worksheetRowsOf(worksheet, HEADER_SEARCH_ROWS);
    if (firstRows.length > 0) filled.push({ ...worksheet, firstRows });
  }
  const candidates = filled.filter(({ name }) => chosen === undefined || name === chosen);
  if (chosen !== undefined && candidates.length === 0) {
    throw invalid({ sheet: `The workbook has no filled sheet "${chosen}".` });
  }
  const found = findHeader(candidates, ({ firstRows }) => firstRows);
  return {
    rows: found ? (await worksheetRowsOf(found.of, MOST_ROWS)).slice(found.position) : [],
    source: { sheets: filled.map(({ name }) => name), sheet: found?.of.name, readings: [] },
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
