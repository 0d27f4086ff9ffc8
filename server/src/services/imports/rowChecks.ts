import { REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import { keyOf } from './keys';
import { labelKeyOf } from './matchUnits';
import type { Unit } from './register';
import { isPlaceholder, quoted, type UnitRow } from './unitRows';

const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** What a spreadsheet does to a long number. A value that the unit already has is not news. */
function whyDamaged(row: UnitRow, unit?: Unit): string | undefined {
  const field = (['serial', 'tag', 'model'] as const).find(
    (one) => ROUNDED_NUMBER.test(row[one] ?? '') && row[one] !== unit?.[one],
  );
  return (
    field &&
    `${REGISTER_COLUMNS[field]} ${quoted(row[field] ?? '')} is damaged: a spreadsheet rounded it, and its digits are lost. Format the column as text and enter it again.`
  );
}

function whyStripped({ serial }: UnitRow, unit?: Unit): string | undefined {
  if (!serial || !unit?.serial || serial === unit.serial || !/^\d+$/.test(unit.serial)) return;
  if (Number(serial).toPrecision(14) !== Number(unit.serial).toPrecision(14)) return;
  if (!unit.serial.startsWith('0') && !serial.endsWith('0')) return;
  return `Serial ${quoted(serial)} is damaged: a spreadsheet dropped digits of ${quoted(unit.serial)}. Format the column as text and enter it again, or empty the cell.`;
}

function whyWarrantyFails({ warrantyEnd }: UnitRow, unit?: Unit): string | undefined {
  const start = unit?.warranties[0]?.startsAt;
  if (!warrantyEnd || !start || warrantyEnd >= start) return;
  if (unit.warranties.some(({ endsAt }) => endsAt === warrantyEnd)) return;
  return `Warranty end ${warrantyEnd} is before the warranty's start, ${start}. Correct one of them.`;
}

/** Returns a check to call on each row in turn, since it remembers the units that it has met. */
export function rowChecker(): (row: UnitRow, unit?: Unit) => string | undefined {
  const firstRows = new Map<string, number>();

  function whyRepeated({
    row,
    qrCode,
    customer,
    site,
    serial,
    manufacturer,
    model,
  }: UnitRow): string | undefined {
    if (!qrCode && (!serial || isPlaceholder(serial))) return;
    const key = qrCode ? labelKeyOf(qrCode) : keyOf(customer, site, serial, manufacturer, model);
    const first = firstRows.get(key);
    if (first === undefined) return void firstRows.set(key, row);
    return qrCode
      ? `Label code ${quoted(qrCode)} is also in row ${first}. Empty it here if this is a new unit.`
      : `Serial ${quoted(serial ?? '')} is also in row ${first}. Correct it, or delete one of the rows.`;
  }

  return (row, unit) =>
    whyDamaged(row, unit) ??
    whyStripped(row, unit) ??
    whyRepeated(row) ??
    whyWarrantyFails(row, unit);
}
