import { NOT_SERVICED } from '@emw/core/records/checklists';
import { entryAddressOf, type EntryAddress } from '@emw/core/records/fieldWork';
import {
  byType,
  VISIT_RECORD_TYPES,
  visitFieldOf,
  type VisitRecordType,
} from '@emw/core/records/visitRecords';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf, isAnyOfLongIds } from '../../database/bulk';
import type { Db } from '../../database/db';
import { entries } from '../../models/fieldWork';
import { loadChildren } from './children';
import type { Row } from './tables';

type Entry = Pick<Row<'entry'>, 'id' | 'revs' | 'value' | 'note'> & EntryAddress;

export type VisitRows = { [T in VisitRecordType]: (T extends 'entry' ? Entry : Row<T>)[] };

/** Entries are most of a visit's rows, so their address is read from their id. */
export async function selectEntries(
  db: Db,
  workspaceId: string,
  by: 'id' | 'visitId',
  ids: string[],
): Promise<Entry[]> {
  if (ids.length === 0) return [];
  const isWanted = by === 'id' ? isAnyOfLongIds(entries.id, ids) : isAnyOf(entries.visitId, ids);
  const orderBy = by === 'visitId' ? [entries.unitId, entries.itemId] : [];
  const rows = await selectRows(db, entries, and(eq(entries.workspaceId, workspaceId), isWanted), {
    only: ['id', 'revs', 'value', 'note'],
    orderBy,
  });
  return rows.map((row) => Object.assign(row, entryAddressOf(row.id)));
}

export async function loadEntries(
  db: Db,
  workspaceId: string,
  visitIds: string[],
): Promise<(visitId: string) => Entry[]> {
  const found = await selectEntries(db, workspaceId, 'visitId', visitIds);
  const byVisit = groupBy(found, ({ visitId }) => visitId);
  return (visitId) => byVisit[visitId] ?? [];
}

/** The units that were not serviced on the finished visits that `ofVisits` picks. */
export async function loadMissedUnits(
  db: Db,
  workspaceId: string,
  ofVisits: SQL,
): Promise<(visitId: string) => string[]> {
  const isTheirReason = sql`id = any(array(
    select concat_ws(':', id, unnest(equipment_ids), ${NOT_SERVICED.id}::text) from visits
    where workspace_id = ${workspaceId} and performed_by is not null and ${ofVisits}))`;
  const reasons = await selectRows(
    db,
    entries,
    and(eq(entries.workspaceId, workspaceId), isTheirReason),
    { only: ['visitId', 'unitId', 'value'] },
  );
  const byVisit = groupBy(
    reasons.filter(({ value }) => value?.trim()),
    ({ visitId }) => visitId,
  );
  return (visitId) => byVisit[visitId]?.map(({ unitId }) => unitId) ?? [];
}

/** Everything that belongs to these visits, removed items included. */
export async function loadVisitWork(
  db: Db,
  workspaceId: string,
  visitIds: string[],
): Promise<(visitId: string) => VisitRows> {
  const loaded = await Promise.all(
    VISIT_RECORD_TYPES.map((type) =>
      type === 'entry'
        ? loadEntries(db, workspaceId, visitIds)
        : loadChildren(db, workspaceId, type, visitFieldOf(type) as never, visitIds),
    ),
  );
  return (visitId) => byType(VISIT_RECORD_TYPES, (_, at) => loaded[at]?.(visitId)) as VisitRows;
}
