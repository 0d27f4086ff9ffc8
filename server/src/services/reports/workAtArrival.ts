import { byType, WORK_TYPES } from '@emw/core/records/visitRecords';
import { readContent } from '@emw/core/report/content';
import { ownWorkOf, type WorkRecords } from '@emw/core/report/work';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import { reports } from '../../models/reports';
import { conflicts } from '../../models/sync';
import { loadVisitWork } from '../../base/records/visitWork';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';

/**
 * Content in another client's format cannot be read, so it stands for the work as its device showed
 * it: the server's values under that device's held ones. Call it once the batch's conflicts are stored.
 */
export async function keepWorkAtArrival(
  { tx, workspaceId, memberId, deviceId, rows }: WriteContext,
  writes: RecordWrite<'report'>[],
): Promise<void> {
  const arrived = writes.filter(({ isNew, after }) => isNew && !readContent(after.content));
  if (arrived.length === 0) return;
  const visitIds = arrived.map(({ after }) => after.visitId);
  const workOf = await loadVisitWork(tx, workspaceId, visitIds);
  const open = await tx
    .select()
    .from(conflicts)
    .where(and(eq(conflicts.workspaceId, workspaceId), isAnyOf(conflicts.visitId, visitIds)));
  const held = open.filter((each) => each.memberId === memberId && each.deviceId === deviceId);
  const asShown = <R extends { id: string }>(record: R): R =>
    held
      .filter(({ recordId }) => recordId === record.id)
      .reduce((shown, { field, localValue }) => ({ ...shown, [field]: localValue }), record);

  for (const { id, after } of arrived) {
    const visit = rows.get('visit', after.visitId);
    if (!visit) continue;
    const work = workOf(visit.id);
    const shown = byType(WORK_TYPES, (type) => work[type].map((row) => asShown(row)));
    after.workAtArrival = ownWorkOf({ ...shown, visit: asShown(visit) } as WorkRecords);
    await tx
      .update(reports)
      .set({ workAtArrival: after.workAtArrival })
      .where(and(eq(reports.workspaceId, workspaceId), eq(reports.id, id)));
  }
}
