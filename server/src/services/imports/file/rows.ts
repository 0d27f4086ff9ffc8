import { email, text } from '@emw/core/records/fields';
import {
  REGISTER_COLUMNS,
  REGISTER_FIELDS,
  type ColumnMapping,
  type ImportChoices,
  type RegisterField,
  type RowProblem,
} from '@emw/core/records/registerFile';
import { memoize } from 'es-toolkit';
import {
  isErrorCell,
  isPlaceholder,
  quoted,
  readInterval,
  readYesOrNo,
  type CellReading,
  type Interval,
} from './cells';
import { readDates } from './dates';
import type { Sheet, SheetRow } from './sheet';

export type TextField = Exclude<RegisterField, 'retired' | 'interval'>;

/** A row's filled cells, checked. An empty cell says nothing, so it never clears a value. */
export type FileRow = Partial<Record<TextField, string>> & {
  row: number;
  customer: string;
  site: string;
  retired?: boolean;
  interval?: Interval;
};

export interface FileRows {
  rows: FileRow[];
  problems: RowProblem[];
  hasAmbiguousDates: boolean;
}

export const DATE_FIELDS: TextField[] = [
  'installedAt',
  'warrantyStart',
  'warrantyEnd',
  'contractStart',
  'contractEnd',
  'nextDue',
];
const isDate = (field: RegisterField): boolean => DATE_FIELDS.includes(field as TextField);
const isRequired = (field: RegisterField): boolean => field === 'customer' || field === 'site';

// An object that gains this many fields one by one takes several times the memory.
const EMPTY_ROW = Object.fromEntries(['row', ...REGISTER_FIELDS].map((one) => [one, undefined]));

function whyMisshapen({ cells, hasBrokenQuotes }: SheetRow, width: number): string | undefined {
  if (hasBrokenQuotes) return 'A quotation mark is not closed. Close or remove it.';
  const extra = cells.slice(width).find(Boolean);
  return (
    extra &&
    `${quoted(extra)} stands beyond the last header. Give its column a header, or put quotation marks around a value that holds the separator.`
  );
}

function problemsOfFile(sheet: Sheet, mapping: ColumnMapping, customer?: string): RowProblem[] {
  if (sheet.unsettledRow) {
    const message = `This file is not Unicode, and its letters can be read in several ways. Choose its encoding, or save it as "CSV UTF-8".`;
    return [{ row: sheet.unsettledRow, message, isQuestion: true }];
  }
  const messages = [
    sheet.rows.length === 0 && 'There are no rows under the header. Add a row for each unit.',
    !mapping.customer &&
      !customer &&
      'No column is called Customer. Choose the column that holds it, or name one customer for all rows.',
    !mapping.site && 'No column is called Site. Choose the column that holds it, or add one.',
  ];
  return messages.flatMap((message) => (message ? { row: sheet.header.number, message } : []));
}

export function readRows(
  sheet: Sheet,
  headers: string[],
  mapping: ColumnMapping,
  { dateOrder, customer }: ImportChoices,
): FileRows {
  const rows: FileRow[] = [];
  const problems = problemsOfFile(sheet, mapping, customer);
  if (problems.length > 0) return { rows, problems, hasAmbiguousDates: false };

  const columns = REGISTER_FIELDS.filter((field) => mapping[field]).map((field) => ({
    field,
    position: headers.indexOf(mapping[field] ?? ''),
  }));
  const dateCells = columns
    .filter(({ field }) => isDate(field))
    .flatMap(({ position }) => sheet.rows.map(({ cells }) => cells[position] ?? ''));
  const dates = readDates(dateCells, dateOrder);
  const intervalOf = memoize((cell: string) => readInterval(cell, mapping.interval ?? ''));

  function readCell(field: RegisterField, cell: string): CellReading<unknown> {
    if (isRequired(field)) {
      if (isErrorCell(cell)) return { problem: "is a spreadsheet's error. Enter the name." };
    } else if (isErrorCell(cell) || isPlaceholder(cell)) return {};
    if (field === 'retired') return readYesOrNo(cell);
    if (field === 'interval') return intervalOf(cell);
    if (isDate(field)) {
      const date = dates.get(cell) ?? {};
      const lacksDay = field !== 'installedAt' && date.value && date.value.length < 10;
      return lacksDay
        ? { problem: 'needs a day. Write it as YYYY-MM-DD, and let the cell show its day.' }
        : date;
    }
    const { data: value, error } = (field === 'customerEmail' ? email : text).safeParse(cell);
    return error ? { problem: `cannot be saved. ${error.issues[0]?.message}` } : { value };
  }

  for (const sheetRow of sheet.rows) {
    const row = sheetRow.number;
    const misshapen = whyMisshapen(sheetRow, headers.length);
    const messages = misshapen ? [misshapen] : [];
    const values: Record<string, unknown> = { ...EMPTY_ROW, row, customer };
    for (const { field, position } of misshapen ? [] : columns) {
      const cell = sheetRow.cells[position] ?? '';
      const { value, problem } = cell ? readCell(field, cell) : {};
      values[field] = value;
      if (problem) messages.push(`${REGISTER_COLUMNS[field]} ${quoted(cell)} ${problem}`);
      if (!cell && isRequired(field)) {
        messages.push(`${REGISTER_COLUMNS[field]} is empty. Fill it in, or delete the row.`);
      }
    }
    if (messages.length === 0) rows.push(values as FileRow);
    else problems.push({ row, message: messages.join(' ') });
  }
  const hasAmbiguousDates = [...dates.values()].some(({ isAmbiguous }) => isAmbiguous);
  return { rows, problems, hasAmbiguousDates };
}
