import { and, eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { tableOf, type Row, type RowType } from './tables';

/** The rows whose `field` is one of `parentIds`, in one query, each parent's in a stable order. */
export async function loadChildren<T extends RowType>(
  db: Db,
  workspaceId: string,
  type: T,
  field: keyof Row<T> & string,
  parentIds: string[],
): Promise<(parentId: string) => Row<T>[]> {
  if (parentIds.length === 0) return () => [];
  const table = tableOf(type);
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const orderBy = [columns.ordinal, columns.sortKey, columns.startAt, table.id].filter(
    (column) => !!column,
  );
  const parent = isAnyOf(columns[field] as PgColumn, parentIds);
  const where = and(eq(table.workspaceId, workspaceId), parent);
  const rows = (await selectRows(db, table, where, { orderBy })) as Row<T>[];
  const byParent = groupBy(rows, (row) => String(row[field]));
  return (parentId) => byParent[parentId] ?? [];
}
