import { getTableColumns, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './db';

/** One parameter however long the list, unlike `inArray`. */
export const isAnyOf = (column: SQLWrapper, values: Iterable<string>): SQL =>
  sql`${column} = any(${sql.param([...values])})`;

const namesOf = (columns: PgColumn[], prefix = ''): SQL =>
  sql.raw(columns.map(({ name }) => `${prefix}"${name}"`).join(', '));

function insertStatement(table: PgTable, rows: object[]): { insert: SQL; columns: PgColumn[] } {
  const fields = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const encoders = fields.map(([field, column]) => ({
    field,
    name: column.name,
    encode: is(column, PgCustomColumn) ? column.mapToDriverValue.bind(column) : undefined,
  }));
  const json = rows.map((row) => {
    const encoded: Record<string, unknown> = {};
    for (const { field, name, encode } of encoders) {
      const value = (row as Record<string, unknown>)[field];
      if (value !== null && value !== undefined) encoded[name] = encode ? encode(value) : value;
    }
    return encoded;
  });
  const columns = fields.map(([, column]) => column);
  const insert = sql`insert into ${table} (${namesOf(columns)}) select ${namesOf(columns)}
    from json_populate_recordset(null::${table}, ${JSON.stringify(json)}::text::json)`;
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
