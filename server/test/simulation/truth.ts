import { getTableName, sql } from 'drizzle-orm';
import { camelCase, memoize } from 'es-toolkit';
import { queryRows, type Db } from '../../src/database/db';
import { tableOf } from '../../src/base/records/tables';

export const WATCHED = [
  'site',
  'equipment',
  'request',
  'visit',
  'entry',
  'finding',
  'usedPart',
  'photo',
  'report',
  'signature',
  'reportEmail',
] as const;

export interface HeldValue {
  id: string;
  key: string;
  deviceId: string;
  value: unknown;
}

/** What the database holds, read with SQL of its own and none of the code under test. */
export interface Truth {
  /** By `type/id`. */
  records: Map<string, any>;
  held: HeldValue[];
  files: string[];
  /** Differs after any write to a record, a conflict or the history. */
  print: string;
}

/** Records that one field removes while another is edited. */
export const REMOVABLE = {
  photo: { removedBy: 'fileKey', edited: 'caption' },
  usedPart: { removedBy: 'name', edited: 'qty' },
};

const nameOf = memoize((column: string) => (column === 'recipient' ? 'to' : camelCase(column)));
const camel = (row: object) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [nameOf(name), value])) as any;
const rowsOf = (table: string) =>
  `(select coalesce(json_agg(t order by id), '[]') from ${table} t)`;

const EVERYTHING = sql.raw(`select json_build_array(
  (select count(*) from history), (select coalesce(json_agg(key), '[]') from files),
  ${['conflicts', ...WATCHED.map((type) => getTableName(tableOf(type)))].map(rowsOf)})::text as json`);

export async function readTruth(db: Db): Promise<Truth> {
  const [{ json }] = await queryRows<{ json: string }>(db, EVERYTHING);
  const [lines, files, conflicts, ...tables] = JSON.parse(json);
  const records = new Map<string, any>();
  WATCHED.forEach((type, position) => {
    for (const row of tables[position]) records.set(`${type}/${row.id}`, camel(row));
  });
  const held = conflicts.map(camel).map((row) => ({
    id: row.id,
    key: `${row.recordType}/${row.recordId}/${row.field}`,
    deviceId: row.deviceId,
    value: JSON.parse(row.localValue),
  }));
  const revs = [...records.values()].map((row) => row.revs);
  return { records, held, files, print: JSON.stringify([lines, conflicts, revs]) };
}

const VISIT_LISTS = ['equipmentIds', 'unitTemplates', 'helperIds', 'workedBy'];

/** A list's members. Those of `unitTemplates` are `<unit>:<version>`. */
export const membersIn = (list: any): string[] =>
  Array.isArray(list)
    ? list
    : Object.entries<string[]>(list ?? {}).flatMap(([unit, ids]) =>
        ids.map((id) => `${unit}:${id}`),
      );

/** Each member of a visit's lists counts as a field of its own: true while it is in the list. */
export const memberKeyOf = (visitId: string, field: string, member: string) =>
  `visit/${visitId}/${field}:${member}`;

/** The fields that people have written, with one for each member that either row lists. */
export const writtenFieldsOf = (row: any, earlier: any): string[] =>
  Object.keys(row.revs).flatMap((field) => {
    if (!VISIT_LISTS.includes(field)) return field;
    // A request's units follow those of its visits.
    if (!('technicianId' in row)) return earlier ? [] : field;
    const members = new Set([row[field], earlier?.[field]].flatMap(membersIn));
    return [...members].map((member) => `${field}:${member}`);
  });

export function fieldIn(values: any, field: string): unknown {
  const [list, ...member] = field.split(':');
  if (member.length > 0) return membersIn(values?.[list]).includes(member.join(':')) || null;
  const value = values?.[field] ?? null;
  return value && field.endsWith('At') ? new Date(value).toISOString() : value;
}

export function valueAt({ records }: Truth, key: string): unknown {
  const [type, id, field] = key.split('/');
  return fieldIn(records.get(`${type}/${id}`), field);
}
