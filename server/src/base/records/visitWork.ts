import { entryAddressOf, type EntryAddress } from '@emw/core/records/fieldWork';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { entries } from '../../models/fieldWork';
import { loadChildren } from './children';
import type { Row } from './tables';

type Entry = Pick<Row<'entry'>, 'id' | 'revs' | 'value' | 'note'> & EntryAddress;

export interface VisitWorkRows {
  entries: Entry[];
  findings: Row<'finding'>[];
  workItems: Row<'workItem'>[];
  photos: Row<'photo'>[];
  reports: Row<'report'>[];
}

/** Entries are most of a visit's rows, so their address is read from their id. */
async function loadEntries(
  db: Db,
  workspaceId: string,
  visitIds: string[],
): Promise<Record<string, Entry[]>> {
  const rows = await selectRows(
    db,
    entries,
    and(eq(entries.workspaceId, workspaceId), isAnyOf(entries.visitId, visitIds)),
    { only: ['id', 'revs', 'value', 'note'], orderBy: [entries.unitId, entries.itemId] },
  );
  return groupBy(
    rows.map((row) => Object.assign(row, entryAddressOf(row.id))),
    ({ visitId }) => visitId,
  );
}

/** Everything recorded on these visits, removed items included. */
export async function loadVisitWork(
  db: Db,
  workspaceId: string,
  visitIds: string[],
): Promise<(visitId: string) => VisitWorkRows> {
  const [entriesOf, findingsOf, workItemsOf, photosOf, reportsOf] = await Promise.all([
    loadEntries(db, workspaceId, visitIds),
    loadChildren(db, workspaceId, 'finding', 'visitId', visitIds),
    loadChildren(db, workspaceId, 'workItem', 'visitId', visitIds),
    loadChildren(db, workspaceId, 'photo', 'ownerId', visitIds),
    loadChildren(db, workspaceId, 'report', 'visitId', visitIds),
  ]);
  return (visitId) => ({
    entries: entriesOf[visitId] ?? [],
    findings: findingsOf(visitId),
    workItems: workItemsOf(visitId),
    photos: photosOf(visitId),
    reports: reportsOf(visitId),
  });
}
