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
  const [entriesOf, findingsOf, workItemsOf, photosOf, reportsOf] = await Promise.all([
    loadChildren(db, workspaceId, 'entry', 'visitId', visitIds),
    loadChildren(db, workspaceId, 'finding', 'visitId', visitIds),
    loadChildren(db, workspaceId, 'workItem', 'visitId', visitIds),
    loadChildren(db, workspaceId, 'photo', 'ownerId', visitIds),
    loadChildren(db, workspaceId, 'report', 'visitId', visitIds),
  ]);
  return (visitId) => ({
    entries: entriesOf(visitId),
    findings: findingsOf(visitId),
    workItems: workItemsOf(visitId),
    photos: photosOf(visitId),
    reports: reportsOf(visitId),
  });
}
