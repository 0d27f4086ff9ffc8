import { followMaintenance } from './maintenance/followWork';
import { notifyOfConflicts } from './notifications/conflicts';
import { notifyOfReceivedParts } from './notifications/parts';
import { notifyOfPlanning } from './notifications/planning';
import { keepWorkAtArrival } from './reports/workAtArrival';
import { refreshRequests } from './requests/status';
import { followNamedFiles } from './visits/files';
import { noteLateWork } from './visits/lateWork';
import { refreshVisits } from './visits/status';
import type { ConflictRow } from '../base/write/conflicts';
import type { WriteContext } from '../base/write/context';
import { writesOf, type RecordWrite } from '../base/write/recordWrite';

/** What follows from accepted writes, in their transaction. */
export async function applyEffects(
  context: WriteContext,
  writes: RecordWrite[],
  openedConflicts: ConflictRow[],
): Promise<void> {
  await followNamedFiles(context, writes);
  await keepWorkAtArrival(context, writesOf(writes, 'report'));
  await noteLateWork(context, writes);
  await notifyOfConflicts(context, openedConflicts);
  await notifyOfPlanning(context, writesOf(writes, 'visit'));
  await notifyOfReceivedParts(context, writesOf(writes, 'part'));

  const visitIds = writes.flatMap(({ visitId }) => visitId ?? []);
  const changedVisits = await refreshVisits(context, visitIds);
  await followMaintenance(context, writes, changedVisits);
  const newVisits = writesOf(writes, 'visit').filter(({ isNew }) => isNew);
  await refreshRequests(context, [
    ...changedVisits.map(({ requestId }) => requestId),
    ...[...newVisits, ...writesOf(writes, 'part')].map(({ after }) => after.requestId),
    ...writesOf(writes, 'request').map(({ id }) => id),
  ]);
}
