import { instant } from '@emw/core/records/fields';
import { fieldKeyOf, type Change } from '@emw/core/sync/wire';
import { visitIdOf } from '@emw/core/records/relations';
import { and, desc, eq, ne } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import { history } from '../../models/sync';
import type { RecordRow } from '../records/tables';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

export type LastSent = Map<string, { value: unknown }>;
export type HistoryRow = typeof history.$inferInsert;

const OUTCOMES = { replace: 'applied', unchanged: 'unchanged', conflict: 'held' } as const;

/** A device's clock is only ever shown, so nonsense gives way to the server's time. */
export const editedAtOf = ({ editedAt }: Change, now: string): string =>
  // The office sends no time, and a failed parse is slow enough to show in an import.
  (editedAt && instant.safeParse(editedAt).data) || now;

export function historyOf(context: WriteContext, write: RecordWrite): HistoryRow[] {
  const { workspaceId, memberId, deviceId, now } = context;
  return write.decided
    .filter(({ decision }) => decision !== 'unchanged' || deviceId)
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
      memberId,
      deviceId,
      editedAt: editedAtOf(change, now),
      receivedAt: now,
    }));
}

/** What this device last sent, applied or held, for the records whose revs alone do not decide. */
export async function loadLastSent(
  context: WriteContext,
  writes: RecordWrite[],
): Promise<LastSent> {
  const { tx, workspaceId, memberId, deviceId } = context;
  const undecided = writes.filter(({ before, changes }) => {
    const row = before as RecordRow | undefined;
    return changes.some(
      ({ field, value, baseRev }) =>
        baseRev !== (row?.revs[field] ?? null) && value !== row?.[field],
    );
  });
  if (!memberId || !deviceId || undecided.length === 0) return new Map();

  const subjects = undecided.map(({ type, id, before }) => visitIdOf(type, id, before ?? {}) ?? id);
  const { recordType, recordId, field } = history;
  const rows = await tx
    .selectDistinctOn([recordType, recordId, field], {
      ...{ recordType, recordId, field },
      value: history.newValue,
    })
    .from(history)
    .where(
      and(
        eq(history.workspaceId, workspaceId),
        isAnyOf(history.subjectId, new Set(subjects)),
        isAnyOf(
          recordId,
          undecided.map(({ id }) => id),
        ),
        eq(history.memberId, memberId),
        eq(history.deviceId, deviceId),
        ne(history.outcome, 'not_chosen'),
      ),
    )
    .orderBy(recordType, recordId, field, desc(history.ordinal));
  return new Map(rows.map((row) => [fieldKeyOf(row), row]));
}
