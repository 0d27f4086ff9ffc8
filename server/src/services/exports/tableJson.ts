import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, PgCustomColumn, type PgColumn } from 'drizzle-orm/pg-core';
import { queryRows, type Db } from '../../database/db';
import { incidentReports } from '../../models/incidents';
import { reports } from '../../models/reports';
import { isExportedColumn, type ExportedTable } from './workspaceTables';

const ROWS_AT_ONCE = 2000;
// One report can hold thousands of answers.
const REPORTS_AT_ONCE = 100;

/** The columns with a type of our own are instants and JSON kept as text. */
function valueOf(column: PgColumn): SQL {
  const name = sql.identifier(column.name);
  if (!is(column, PgCustomColumn)) return sql`${name}`;
  if (column.getSQLType() === 'text') return sql`${name}::json`;
  return sql`to_char(${name}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function keyOf(table: ExportedTable): SQL[] {
  const names = getTableConfig(table).primaryKeys[0]?.columns.map(({ name }) => name) ?? ['id'];
  return names.flatMap((name) =>
    name === table.workspaceId.name ? [] : sql`${sql.identifier(name)}`,
  );
}

/**
 * One JSON array with a row on each line, written by the database. It is read by primary key and
 * outside a transaction, which on the embedded database would stop all work.
 */
export async function* tableJson(
  db: Db,
  table: ExportedTable,
  workspaceId: string,
): AsyncGenerator<Buffer> {
  const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);
  const fields = Object.entries(getTableColumns(table))
    .filter(([field]) => isExportedColumn(field))
    .map(([field, column]) => sql`${valueOf(column)} as ${sql.identifier(field)}`);
  const key = keyOf(table);
  const lastKey = key.map((name) => sql`(array_agg(page.${name}))[count(*)]`);
  // An incident report reaches the firm only once its reporter has confirmed their email.
  const confirmed = sql`and request_id is not null`.if(table === incidentReports);
  const limit = table === reports ? REPORTS_AT_ONCE : ROWS_AT_ONCE;

  yield Buffer.from('[');
  let after: unknown[] | undefined;
  for (;;) {
    const [page] = await queryRows<{ lines: string | null; last: unknown[] }>(
      db,
      sql`select string_agg(row_to_json(exported)::text, E',\\n') as lines,
          json_build_array(${listOf(lastKey)}) as last
        from (select * from ${table} where workspace_id = ${workspaceId} ${confirmed}
            ${after && sql`and (${listOf(key)}) > ${after}`}
            order by ${listOf(key)} limit ${limit}) as page,
          lateral (select ${listOf(fields)}) as exported`,
    );
    if (!page?.lines) break;
    yield Buffer.from(`${after ? ',' : ''}\n${page.lines}`);
    after = page.last;
  }
  yield Buffer.from('\n]\n');
}
