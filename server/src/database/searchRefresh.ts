import type { RecordType, Values } from '@emw/core/records/registry';
import { sql } from 'drizzle-orm';
import { camelCase, mapKeys } from 'es-toolkit';
import { tableNameOf } from '../models/copySchema/watch';
import { SEARCHED, searchColumnsOf } from '../models/searchColumns';
import { queryRows, type Db } from './db';

const ROWS_AT_ONCE = 2000;

async function refreshTable(tx: Db, type: RecordType): Promise<void> {
  const table = sql.identifier(tableNameOf(type));
  let rest = sql`true`;
  for (;;) {
    const found = await queryRows<{ fields: Values }>(
      tx,
      sql`select to_jsonb(stored) - 'revs' as fields from ${table} as stored
        where ${rest} order by workspace_id, id limit ${ROWS_AT_ONCE}`,
    );
    const rows: Values[] = found.map(({ fields }) => mapKeys(fields, (_, name) => camelCase(name)));
    const last = rows.at(-1);
    if (!last) return;
    const isSorted = 'sortKey' in last;
    const outdated = rows.flatMap((row) => {
      const { searchText, sortKey } = searchColumnsOf(type, row);
      if (searchText === row.searchText && (!isSorted || sortKey === row.sortKey)) return [];
      return { workspace: row.workspaceId, id: row.id, words: searchText, place: sortKey };
    });
    await tx.execute(sql`update ${table} as stored
      set search_text = fresh.words ${isSorted ? sql`, sort_key = fresh.place` : sql``}
      from json_to_recordset(${JSON.stringify(outdated)}::json)
        as fresh(workspace uuid, id uuid, words text, place text)
      where stored.workspace_id = fresh.workspace and stored.id = fresh.id`);
    rest = sql`(workspace_id, id) > (${last.workspaceId}, ${last.id})`;
  }
}

/** SQL cannot fold text as the write path does, so no migration can fill these columns. */
export async function refreshSearchColumns(tx: Db): Promise<void> {
  for (const type of Object.keys(SEARCHED)) await refreshTable(tx, type as RecordType);
}
