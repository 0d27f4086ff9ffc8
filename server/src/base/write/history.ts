import { instant } from '@emw/core/records/fields';
import type { Change } from '@emw/core/sync/wire';
import type { history } from '../../models/sync';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

export type HistoryRow = typeof history.$inferInsert;

const OUTCOMES = { replace: 'applied', unchanged: 'unchanged', conflict: 'held' } as const;

/** A device's clock is only ever shown, so nonsense gives way to the server's time. */
export const editedAtOf = ({ editedAt }: Change, now: string): string =>
  // The office sends no time, and a failed parse is slow enough to show in an import.
  (editedAt && instant.safeParse(editedAt).data) || now;

export function historyOf(context: WriteContext, write: RecordWrite): HistoryRow[] {
  const { workspaceId, memberId, deviceId, now } = context;
  return write.decided
    .filter(({ decision, isImplied }) => decision !== 'unchanged' || deviceId || isImplied)
    .filter(({ change }) => write.type !== 'report' || change.field !== 'content')
    .map(({ change, value, decision, serverValue, rev }) => ({
      workspaceId,
      subjectId: write.subjectId,
      recordType: write.type,
      recordId: write.id,
      field: change.field,
      outcome: OUTCOMES[decision],
      oldValue: serverValue,
      newValue: value,
      rev,
      conflictId: change.resolves?.id,
      memberId,
      deviceId,
      editedAt: editedAtOf(change, now),
      receivedAt: now,
    }));
}
