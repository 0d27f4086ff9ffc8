import { REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import type { Values } from '@emw/core/records/registry';
import { mapValues, uniqBy } from 'es-toolkit';
import { quoted } from '../file/cells';
import type { FileRow, TextField } from '../file/rows';
import type { Findings } from './findings';
import { keyOf } from './keys';

/** The column of each field that every row of a customer, or of a site, may repeat. */
export const CONTACT_COLUMNS = {
  customer: { email: 'customerEmail', phone: 'customerPhone' },
  site: { contactName: 'siteContact', contactPhone: 'sitePhone', notes: 'siteNotes' },
} as const;

const MOST_OFFERED = 6;

/** What the rows of one customer or site say of it. Where they disagree, the person chooses. */
export function contactsOf(
  type: keyof typeof CONTACT_COLUMNS,
  { name, rows }: { name: string; rows: FileRow[] },
  findings: Findings,
): Values {
  return mapValues(CONTACT_COLUMNS[type] as Record<string, TextField>, (column) => {
    const variants = uniqBy(
      rows.filter((row) => row[column]).sort((one, other) => one.row - other.row),
      (row) => keyOf(row[column]),
    );
    const [first, second] = variants;
    if (!first || !second) return first?.[column];
    const message = `${REGISTER_COLUMNS[column]} of ${quoted(name)} is ${quoted(second[column] ?? '')} here, and ${quoted(first[column] ?? '')} in row ${first.row}. Which is right?`;
    return findings.askAmong<FileRow>(
      { kind: 'value', row: second.row, about: column, message },
      variants.slice(0, MOST_OFFERED),
      (row) => `${quoted(row[column] ?? '')}, as in row ${row.row}`,
    )?.[column];
  });
}
