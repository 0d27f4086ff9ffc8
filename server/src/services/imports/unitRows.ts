import { text } from '@emw/core/records/fields';
import {
  REGISTER_COLUMNS,
  REGISTER_FIELDS,
  type ColumnMapping,
  type DateOrder,
  type RegisterField,
  type RowProblem,
} from '@emw/core/records/registerFile';
import * as z from 'zod';
import { readDates, type DateReading } from './dates';
import type { Sheet, SheetRow } from './sheet';

/** A row's filled cells, checked. An empty cell says nothing, so it never clears a value. */
export type UnitRow = Partial<Record<Exclude<RegisterField, 'retired'>, string>> & {
  row: number;
  customer: string;
  site: string;
  retired?: boolean;
};

const REQUIRED_FIELDS = ['customer', 'site'] as const;
const DATE_FIELDS: RegisterField[] = ['installedAt', 'warrantyEnd'];
const QUOTED_CHARACTERS = 60;
// No word is spelled with a sign among its letters (Ch³odnie), or of accented ones alone (Õîëîä).
const NO_WORD =
  /\uFFFD|\p{L}[£¥¹³¿¼¾Ÿ]\p{L}{2}|\p{L}{2}[£¥¹³¿¼¾]\p{L}|\p{Ll}Ÿ|[£¯]\p{Ll}{2}|(?![äöüßÄÖÜ]{4})[À-ÿ]{4}/u;
const yesOrNo = z.stringbool();

/** What people type where they have no value. */
export const isPlaceholder = (cell: string): boolean =>
  /^(n\/?a|#n\/a|none|null|unknown|tb[acd]|[-–—?.0x]+)$/i.test(cell);

export const quoted = (cell: string): string =>
  `"${cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell}"`;

function readCell(
  field: RegisterField,
  cell: string,
  dates: Map<string, DateReading>,
): { value?: string | boolean; problem?: string } {
  if (DATE_FIELDS.includes(field)) return isPlaceholder(cell) ? {} : (dates.get(cell) ?? {});
  if (field === 'retired') {
    const { data: value } = yesOrNo.safeParse(cell);
    return value === undefined ? { problem: 'must be yes or no.' } : { value };
  }
  const { data: value, error } = text.safeParse(cell);
  return error ? { problem: `cannot be saved. ${error.issues[0]?.message}` } : { value };
}

function whyMisshapen({ cells, hasBrokenQuotes }: SheetRow, width: number): string | undefined {
  if (hasBrokenQuotes) return 'A quotation mark is not closed. Close or remove it.';
  const extra = cells.slice(width).find(Boolean);
  return (
    extra &&
    `${quoted(extra)} stands beyond the last header. Give its column a header, or put quotation marks around a value that holds the separator.`
  );
}

function whyIllegible({ cells }: SheetRow): string | undefined {
  const illegible = cells.find((cell) => NO_WORD.test(cell));
  return (
    illegible &&
    `${quoted(illegible)} looks garbled: the file's encoding is not UTF-8 or Western European. In your spreadsheet, choose Save as, then "CSV UTF-8".`
  );
}

export function readUnitRows(
  { header, rows, isOneBytePerLetter }: Sheet,
  headers: string[],
  mapping: ColumnMapping,
  dateOrder?: DateOrder,
): { unitRows: UnitRow[]; problems: RowProblem[]; hasAmbiguousDates: boolean } {
  const unitRows: UnitRow[] = [];
  const problems: RowProblem[] = REQUIRED_FIELDS.filter((field) => !mapping[field]).map(
    (field) => ({
      row: header.number,
      message: `No column is called ${REGISTER_COLUMNS[field]}. Choose the column that holds it, or add one.`,
    }),
  );
  if (problems.length > 0) return { unitRows, problems, hasAmbiguousDates: false };

  const positions = new Map(
    REGISTER_FIELDS.map((one) => [one, headers.indexOf(mapping[one] ?? '')]),
  );
  const cellOf = ({ cells }: SheetRow, field: RegisterField): string =>
    cells[positions.get(field) ?? -1] ?? '';
  const dateCells = rows.flatMap((row) => DATE_FIELDS.map((field) => cellOf(row, field)));
  const dates = readDates(dateCells, dateOrder);

  for (const sheetRow of rows) {
    const row = sheetRow.number;
    const misshapen =
      (isOneBytePerLetter && whyIllegible(sheetRow)) || whyMisshapen(sheetRow, headers.length);
    const messages = misshapen ? [misshapen] : [];
    const values: Record<string, unknown> = { row };
    for (const field of misshapen ? [] : REGISTER_FIELDS) {
      const cell = cellOf(sheetRow, field);
      const { value, problem } = cell ? readCell(field, cell, dates) : {};
      if (value !== undefined) values[field] = value;
      if (problem) messages.push(`${REGISTER_COLUMNS[field]} ${quoted(cell)} ${problem}`);
      if (!cell && REQUIRED_FIELDS.some((required) => required === field)) {
        messages.push(`${REGISTER_COLUMNS[field]} is empty. Fill it in, or delete the row.`);
      }
    }
    if (messages.length === 0) unitRows.push(values as UnitRow);
    else problems.push({ row, message: messages.join(' ') });
  }
  const hasAmbiguousDates = [...dates.values()].some(({ isAmbiguous }) => isAmbiguous);
  return { unitRows, problems, hasAmbiguousDates };
}
