import { isOwnFormat } from '@emw/core/report/content';
import { ownWorkOf } from '@emw/core/report/work';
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
  const arrived = writes.filter(({ isNew, after }) => isNew && !isOwnFormat(after.content));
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
    const { entries, findings, workItems, photos } = workOf(visit.id);
    after.workAtArrival = ownWorkOf({
      visit: asShown(visit),
      entries: entries.map(asShown),
      findings: findings.map(asShown),
      workItems: workItems.map(asShown),
      photos: photos.map(asShown),
    });
    await tx
      .update(reports)
      .set({ workAtArrival: after.workAtArrival })
      .where(and(eq(reports.workspaceId, workspaceId), eq(reports.id, id)));
  }
}
