import { REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import { daysAfter } from '@emw/core/utils/calendar';
import { memoize } from 'es-toolkit';
import { quoted } from '../file/cells';
import { DATE_FIELDS, type FileRow } from '../file/rows';
import type { Unit } from '../register';

/** A spreadsheet shows 0 as a day in 1900, and the year 2005 as one in 1905. */
const EARLIEST_YEAR = '1920';
/** A unit may be listed shortly before it is fitted. */
const DAYS_AHEAD = 90;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** What a spreadsheet does to a long number. A value that the unit already has is not news. */
function whyDamaged(row: FileRow, unit?: Unit): string | undefined {
  const field = (['serial', 'tag', 'model'] as const).find(
    (one) => ROUNDED_NUMBER.test(row[one] ?? '') && row[one] !== unit?.[one],
  );
  return (
    field &&
    `${REGISTER_COLUMNS[field]} ${quoted(row[field] ?? '')} is damaged: a spreadsheet rounded it, and its digits are lost. Format the column as text and enter it again.`
  );
}

function whyStripped({ serial }: FileRow, unit?: Unit): string | undefined {
  if (!serial || !unit?.serial || serial === unit.serial || !/^\d+$/.test(unit.serial)) return;
  if (Number(serial).toPrecision(14) !== Number(unit.serial).toPrecision(14)) return;
  if (!unit.serial.startsWith('0') && !serial.endsWith('0')) return;
  return `Serial ${quoted(serial)} is damaged: a spreadsheet dropped digits of ${quoted(unit.serial)}. Format the column as text and enter it again, or empty the cell.`;
}

function isKnownDate(date: string, unit?: Unit): boolean {
  const cover = unit?.cover.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]) ?? [];
  const due = unit?.plans.map(({ nextDue }) => nextDue) ?? [];
  return [unit?.installedAt, ...cover, ...due].includes(date);
}

const latestInstallOn = memoize((today: string) => daysAfter(today, DAYS_AHEAD));

function whyImpossible(row: FileRow, today: string, unit?: Unit): string | undefined {
  const early = DATE_FIELDS.find((field) => {
    const date = row[field];
    return date && date < EARLIEST_YEAR && !isKnownDate(date, unit);
  });
  if (early) {
    return `${REGISTER_COLUMNS[early]} ${row[early]} is before ${EARLIEST_YEAR}. Correct it, or leave it empty.`;
  }
  const { installedAt } = row;
  if (!installedAt || installedAt <= latestInstallOn(today) || isKnownDate(installedAt, unit))
    return;
  return `Installed ${installedAt} is in the future. Correct it, or leave it empty.`;
}

/** What is wrong with a row whose cells are each well written. */
export const problemOf = (row: FileRow, today: string, unit?: Unit): string | undefined =>
  whyDamaged(row, unit) ?? whyStripped(row, unit) ?? whyImpossible(row, today, unit);
