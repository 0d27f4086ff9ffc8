import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn } from 'drizzle-orm/pg-core';
import type { Snapshot } from './snapshot';
import { isExportedColumn, type ExportedTable } from './workspaceTables';

/** The columns with a type of our own are instants and JSON kept as text. */
function valueOf(column: PgColumn): SQL {
  const name = sql.identifier(column.name);
  if (!is(column, PgCustomColumn)) return sql`${name}`;
  if (column.getSQLType() === 'text') return sql`${name}::json`;
  return sql`to_char(${name}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function jsonPagesOf(snapshot: Snapshot, table: ExportedTable): AsyncGenerator<string> {
  const fields = Object.entries(getTableColumns(table))
    .filter(([field]) => isExportedColumn(field))
    .map(([field, column]) => sql`${valueOf(column)} as ${sql.identifier(field)}`);
  return snapshot.pages(table, sql.join(fields, sql`, `));
}

/** One JSON array with a row on each line, written by the database. */
export async function* tableJson(snapshot: Snapshot, table: ExportedTable): AsyncGenerator<Buffer> {
  yield Buffer.from('[');
  let separator = '';
  for await (const page of jsonPagesOf(snapshot, table)) {
    yield Buffer.from(`${separator}\n${page}`);
    separator = ',';
  }
  yield Buffer.from('\n]\n');
}
