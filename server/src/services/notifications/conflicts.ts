import { subjectsOf } from '../../base/records/subjects';
import type { ConflictRow } from '../../models/sync';
import type { WriteContext } from '../../base/write/context';
import { notify, officeMemberIds } from './notify';

export async function notifyOfConflicts(
  context: WriteContext,
  opened: ConflictRow[],
): Promise<void> {
  if (opened.length === 0) return;
  const office = await officeMemberIds(context);
  const subjects = await subjectsOf(context.rows, opened, () => []);
  await notify(
    context,
    opened.map(({ id, visitId, memberId }, position) => ({
      to: [...office, memberId],
      kind: 'conflict',
      targetType: visitId ? 'visit' : 'conflict',
      targetId: visitId ?? id,
      message: `Two edits of "${subjects[position]?.title}" disagree and need a review.`,
    })),
  );
}
