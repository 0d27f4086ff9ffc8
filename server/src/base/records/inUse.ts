import type { RecordType } from '@emw/core/records/registry';
import { isRemovable, OWNERS } from '@emw/core/records/removal';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { customers, sites } from '../../models/register';
import type { RowCache } from './rowCache';
import { columnOf, tableOf } from './tables';

/** An array of the ids of a type's rows that are removed, or whose owners are. All by index. */
export function idsOutOfUse(type: RecordType, workspaceId: string): SQL {
  const [field = '', ownerType] = OWNERS[type] ?? [];
  const idsWhere = (condition: SQL): SQL =>
    sql`array(select id from ${tableOf(type)} where workspace_id = ${workspaceId} and ${condition})`;
  const ownerColumn = ownerType && sql.identifier(columnOf(type, field).name);
  const lists = [
    isRemovable(type) && idsWhere(sql`removed`),
    ownerType && idsWhere(sql`${ownerColumn} = any(${idsOutOfUse(ownerType, workspaceId)})`),
  ].filter((list) => !!list);
  return lists.length > 0 ? sql.join(lists, sql` || `) : sql`array[]::uuid[]`;
}

/**
 * The record whose id is in `column` is in use, or there is none. PostgreSQL always hashes an
 * unnested array, so this is one look-up a row whatever its statistics say, and changes no plan.
 */
export const pointsToInUse = (column: SQLWrapper, type: RecordType, workspaceId: string): SQL =>
  sql`((${column} in (select unnest(${idsOutOfUse(type, workspaceId)}))) is not true)`;

/** Neither the row nor any of its owners is removed. `alias` is the table's, where it has one. */
export function inUse(type: RecordType, workspaceId: string, alias?: string): SQL {
  const column = (field: string): SQLWrapper =>
    alias
      ? sql`${sql.identifier(alias)}.${sql.identifier(columnOf(type, field).name)}`
      : columnOf(type, field);
  const [field = '', ownerType] = OWNERS[type] ?? [];
  const condition = and(
    isRemovable(type) ? sql`not ${column('removed')}` : undefined,
    ownerType && pointsToInUse(column(field), ownerType, workspaceId),
  );
  return condition ?? sql`true`;
}

/** Loads records with all their owners, for `removedAmongOwners`. */
export async function loadOwners(
  rows: RowCache,
  type: RecordType,
  ids: Iterable<string>,
): Promise<void> {
  const found: Record<string, unknown>[] = await rows.loadIds(type, ids);
  const [field = '', ownerType] = OWNERS[type] ?? [];
  const ownerIds = found.map((row) => String(row[field]));
  if (ownerType && ownerIds.length > 0) await loadOwners(rows, ownerType, ownerIds);
}

/** As `loadOwners`, but in one read, which can travel with others. It skips customers that are in use. */
export async function loadSitesWithRemovedCustomers(
  rows: RowCache,
  siteIds: string[],
): Promise<void> {
  const { db, workspaceId } = rows;
  const isRemovedOwner = sql`workspace_id = ${workspaceId} and removed and id in (
    select customer_id from ${sites} where workspace_id = ${workspaceId} and ${isAnyOf(sites.id, siteIds)})`;
  const [removed] = await Promise.all([
    selectRows(db, customers, isRemovedOwner),
    rows.loadIds('site', siteIds),
  ]);
  for (const customer of removed) rows.put('customer', customer);
}
