import type { Db } from '../../database/db';
import { loadChildren } from '../records/children';
import type { Row } from '../records/tables';

export interface VisitWorkRows {
  entries: Row<'entry'>[];
  findings: Row<'finding'>[];
  workItems: Row<'workItem'>[];
  photos: Row<'photo'>[];
  reports: Row<'report'>[];
}

/** Everything recorded on these visits, removed items included. */
export async function loadVisitWork(
  db: Db,
  workspaceId: string,
  visitIds: string[],
): Promise<(visitId: string) => VisitWorkRows> {
  const entriesOf = await loadChildren(db, workspaceId, 'entry', 'visitId', visitIds);
  const findingsOf = await loadChildren(db, workspaceId, 'finding', 'visitId', visitIds);
  const workItemsOf = await loadChildren(db, workspaceId, 'workItem', 'visitId', visitIds);
  const photosOf = await loadChildren(db, workspaceId, 'photo', 'ownerId', visitIds);
  const reportsOf = await loadChildren(db, workspaceId, 'report', 'visitId', visitIds);
  return (visitId) => ({
    entries: entriesOf(visitId),
    findings: findingsOf(visitId),
    workItems: workItemsOf(visitId),
    photos: photosOf(visitId),
    reports: reportsOf(visitId),
  });
}
