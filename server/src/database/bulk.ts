import { getTableColumns, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { isEqual, partition } from 'es-toolkit';
import type { Db } from './db';

/** One parameter however long the list, unlike `inArray`. */
export const isAnyOf = (column: SQLWrapper, values: Iterable<string>): SQL =>
  sql`${column} = any(${sql.param([...values])})`;

const namesOf = (columns: PgColumn[], prefix = ''): SQL =>
  sql.raw(columns.map(({ name }) => `${prefix}"${name}"`).join(', '));

type Fields = Record<string, unknown>;

const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::json`;

/**
 * `isAnyOf` for a column of long text ids, which hold no comma. Hundreds of them take longer to
 * quote as an array and to read back than to look up. The planner still sees each one.
 */
export const isAnyOfLongIds = (column: SQLWrapper, ids: string[]): SQL =>
  sql`${column} = any(string_to_array(${asJson(ids.join(','))} #>> '{}', ','))`;

function insertStatement(table: PgTable, rows: object[]): { insert: SQL; columns: PgColumn[] } {
  const fields = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([field, column]) => ({ field, column, isCustom: is(column, PgCustomColumn) }));
  const driverRowOf = (row: object, some: typeof fields): Fields => {
    const values: Fields = {};
    for (const { field, column, isCustom } of some) {
      const value = (row as Fields)[field] ?? undefined;
      values[column.name] =
        isCustom && value !== undefined ? column.mapToDriverValue(value) : value;
    }
    return values;
  };
  // Most of a statement's time is parsing, so a value that every row shares is sent once.
  const first = rows[0] as Fields;
  const [sharedFields, ownFields] = partition(fields, ({ field, column }) => {
    const isSame = column.columnType === 'PgJsonb' ? isEqual : Object.is;
    return rows.every((row) => isSame((row as Fields)[field], first[field]));
  });
  const shared = driverRowOf(first, sharedFields);
  const own = rows.map((row) => driverRowOf(row, ownFields));
  const columns = fields.map(({ column }) => column);
  const insert = sql`insert into ${table} (${namesOf(columns)}) select ${namesOf(columns)}
    from json_populate_recordset(json_populate_record(null::${table}, ${asJson(shared)}), ${asJson(own)})`;
  return { insert, columns };
}

/** Any number of whole rows in one statement with one parameter. Column defaults do not apply. */
export async function insertRows<T extends PgTable>(
  db: Db,
  table: T,
  rows: T['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  if (rows.length > 0) await db.execute(sql`${insertStatement(table, rows).insert} ${onConflict}`);
}

/** As `insertRows`, replacing rows that have the same workspace and id. */
export async function upsertRows(db: Db, table: PgTable, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  const { insert, columns } = insertStatement(table, rows);
  await db.execute(sql`${insert} on conflict (workspace_id, id)
    do update set (${namesOf(columns)}) = (${namesOf(columns, 'excluded.')})`);
}
