// A download can take an hour, and a transaction held for that long would stop the embedded
// database. So one short transaction copies the workspace's rows aside, and the export reads those.
import { DAY_MS } from '@emw/core/utils/calendar';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { randomBytes } from 'node:crypto';
import { queryRows, type Db } from '../../database/db';
import { incidentReports } from '../../models/incidents';
import { reports } from '../../models/reports';
import { EXPORTED_TABLES, isExportedColumn, type ExportedTable } from './workspaceTables';

/** Each takes disk until its download ends. One more ends the workspace's oldest. */
const AT_ONCE = 3;
const BLOCKS_AT_ONCE = 64;
// A report's content lies outside its block, and can hold thousands of answers.
const REPORT_BLOCKS_AT_ONCE = 2;

export interface Snapshot {
  /** Some rows at a time, as JSON objects of these fields, with commas between them. */
  pages(table: ExportedTable, fields: SQL): AsyncGenerator<string>;
  discard(): Promise<void>;
}

const drop = async (db: Db, schema: string): Promise<void> =>
  void (await db.execute(sql`drop schema if exists ${sql.identifier(schema)} cascade`));

/** A server that stops in mid-export leaves its copy behind. */
async function dropSurplus(db: Db, owner: string): Promise<void> {
  const found = await queryRows<{ name: string }>(
    db,
    sql`select nspname as name from pg_namespace where nspname ~ '^export_\\d+_' order by 1 desc`,
  );
  const own = found.filter(({ name }) => name.endsWith(owner));
  const old = found.filter(({ name }) => Number(name.split('_')[1]) < Date.now() - DAY_MS);
  for (const { name } of [...own.slice(AT_ONCE - 1), ...old]) await drop(db, name);
}

function copyOf(table: ExportedTable, copy: SQL, workspaceId: string): SQL {
  const columns = Object.entries(getTableColumns(table))
    .filter(([field]) => isExportedColumn(field))
    .map(([, column]) => column);
  const key = getTableConfig(table).primaryKeys[0]?.columns ?? [];
  // The order in which rows arrived is not exported as a column, so it shows in their sequence.
  const inOrder = sql`order by ordinal`.if(key.some(({ name }) => name === 'ordinal'));
  // An incident report reaches the firm only once its reporter has confirmed their email.
  const confirmed = sql`and request_id is not null`.if(table === incidentReports);
  return sql`create unlogged table ${copy} with (autovacuum_enabled = false) as
    select ${sql.join(columns, sql`, `)} from ${table}
    where workspace_id = ${workspaceId} ${confirmed} ${inOrder}`.inlineParams();
}

async function blocksOf(db: Db, copy: string): Promise<number> {
  const size = sql`pg_relation_size(${copy}::regclass) / current_setting('block_size')::integer`;
  const [found] = await queryRows<{ blocks: number }>(db, sql`select ${size} as blocks`);
  return found!.blocks;
}

export async function takeSnapshot(db: Db, workspaceId: string): Promise<Snapshot> {
  const owner = workspaceId.replaceAll('-', '');
  const schema = `export_${Date.now()}_${randomBytes(3).toString('hex')}_${owner}`;
  const nameOf = (table: ExportedTable): string => `"${schema}"."${getTableName(table)}"`;

  await dropSurplus(db, owner);
  const sizes = new Map<ExportedTable, number>();
  await db.transaction(
    async (tx) => {
      await tx.execute(sql`create schema ${sql.identifier(schema)}`);
      for (const table of EXPORTED_TABLES) {
        await tx.execute(copyOf(table, sql.raw(nameOf(table)), workspaceId));
        sizes.set(table, await blocksOf(tx, nameOf(table)));
      }
    },
    { isolationLevel: 'repeatable read' },
  );

  return {
    async *pages(table, fields) {
      const blocks = sizes.get(table)!;
      const step = table === reports ? REPORT_BLOCKS_AT_ONCE : BLOCKS_AT_ONCE;
      for (let from = 0; from < blocks; from += step) {
        const [page] = await queryRows<{ lines: string | null }>(
          db,
          sql`select string_agg(row_to_json(exported)::text, E',\\n') as lines
            from ${sql.raw(nameOf(table))} as copy, lateral (select ${fields}) as exported
            where copy.ctid >= ${`(${from},0)`}::tid and copy.ctid < ${`(${from + step},0)`}::tid`,
        );
        if (page?.lines) yield page.lines;
      }
      // PostgreSQL empties unlogged tables when it recovers from a crash.
      if ((await blocksOf(db, nameOf(table))) === 0 && blocks > 0) {
        throw new Error('The database lost the copy that an export was reading.');
      }
    },
    discard: () => drop(db, schema),
  };
}
