import { listAfter, listEditBetween, type ListEdit } from '@emw/core/records/lists';
import { and, desc, eq } from 'drizzle-orm';
import { loadChildren } from '../../base/records/children';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { saveRecords } from '../../base/write/saveRecords';
import { history } from '../../models/sync';

/** Those of these units that the writer put on the request, and that none of its visits has now. */
async function takenBack(
  { tx, workspaceId, memberId }: WriteContext,
  requestId: string,
  unitIds: string[],
): Promise<string[]> {
  if (unitIds.length === 0) return [];
  const visitsOf = await loadChildren(tx, workspaceId, 'visit', 'requestId', [requestId]);
  const listed = new Set(visitsOf(requestId).flatMap(({ equipmentIds }) => equipmentIds));
  const lines = await tx
    .select()
    .from(history)
    .where(
      and(
        eq(history.workspaceId, workspaceId),
        eq(history.subjectId, requestId),
        eq(history.field, 'equipmentIds'),
        eq(history.outcome, 'applied'),
      ),
    )
    .orderBy(desc(history.ordinal));
  const additionOf = (id: string) =>
    lines.find(({ oldValue }) => Array.isArray(oldValue) && !oldValue.includes(id));
  return unitIds.filter((id) => !listed.has(id) && additionOf(id)?.memberId === memberId);
}

/** A unit added on site joins its request's units, and leaves them again if that was a mistake. */
export async function followUnitsAddedOnSite(
  context: WriteContext,
  writes: RecordWrite<'visit'>[],
): Promise<void> {
  const { rows, deviceId, role } = context;
  if (!deviceId && role !== 'technician') return;
  for (const { before, after } of writes.filter((write) => write.changed('equipmentIds'))) {
    const request = rows.get('request', after.requestId)!;
    const { added, removed } = listEditBetween(before?.equipmentIds ?? [], after.equipmentIds);
    const isOnRequest = (id: string): boolean => request.equipmentIds.includes(id);
    const edit: ListEdit = {
      added: added.filter((id) => !isOnRequest(id)),
      removed: await takenBack(context, request.id, removed.filter(isOnRequest)),
    };
    if (edit.added.length + edit.removed.length === 0) continue;
    const values = { equipmentIds: listAfter(request.equipmentIds, edit) };
    await saveRecords({ ...context, role: 'office' }, [
      { type: 'request', id: request.id, values, baseRevs: request.revs },
    ]);
  }
}
