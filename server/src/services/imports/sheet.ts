import { formatLimit, LIMITS } from '@emw/core/limits';
import { maxBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { invalid, refusedAt } from '../../errors';
import { unguarded } from '../../base/files/csv';
import { fieldNamed } from './columns';

export interface SheetRow {
  /** As a spreadsheet counts, empty rows included. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

export interface Sheet {
  header: SheetRow;
  rows: SheetRow[];
  /** Such a file does not say which alphabet it is in. */
  isOneBytePerLetter: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 20_000;
const HEADER_SEARCH_ROWS = 30;
const MOST_COLUMNS = 500;

// No detector tells code pages apart by a few names: offered more, it reads Liège as Ličge.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

/** Null for a file that is not text. */
function decode(bytes: Buffer): string | null {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: LIMITS.fileBytes,
  });
  return encoding && iconv.decode(bytes, encoding);
}

/** One spelling for text that looks the same, whichever system wrote it. */
export const tidy = (text: string): string => text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** The filled rows, up to `most` of them. */
function rowsOf(text: string, delimiter: string, most: number): SheetRow[] {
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

/** A title may stand above the header: the row with the most known names, else the widest. */
function findHeader(text: string): { delimiter: string; position: number } | undefined {
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    rowsOf(start, delimiter, HEADER_SEARCH_ROWS).map(({ cells }, position) => {
      const known = new Set(cells.flatMap((cell) => fieldNamed(cell) ?? [])).size;
      // A single known word may as well be a value, such as a site called "Building".
      const score = known > 1 ? known * HEADER_SEARCH_CHARACTERS : cells.filter(Boolean).length;
      return { delimiter, position, score };
    }),
  );
  return maxBy(candidates, ({ score }) => score);
}

export async function readSheet(bytes: Buffer): Promise<Sheet> {
  const decoded = decode(bytes);
  if (decoded === null || decoded.includes('\0')) {
    const kind = (await fileTypeFromBuffer(bytes))?.ext.toUpperCase() ?? 'not text';
    throw invalid({ file: `This file is ${kind}. In your spreadsheet, save it as "CSV UTF-8".` });
  }
  const text = decoded.replace(/\r\n?/g, '\n');
  const found = findHeader(text);
  const [header, ...rows] = found
    ? rowsOf(text, found.delimiter, found.position + LIMITS.importRows + 2).slice(found.position)
    : [];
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
  const isOneBytePerLetter = decoded.length === bytes.length;
  return { header, rows: rows.filter((row) => !repeatsHeader(row)), isOneBytePerLetter };
}
