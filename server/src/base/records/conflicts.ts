import type { Conflict } from '@emw/core/records/stored';
import { ME_SCOPE, siteScope, visitScope } from '@emw/core/sync/scopes';
import { fieldKeyOf } from '@emw/core/sync/wire';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import { history, type ConflictRow } from '../../models/sync';
import type { RowCache } from './rowCache';
import { subjectsOf } from './subjects';
import type { RecordRow } from './tables';

export type DescribedConflict = Conflict & { id: string };

function scopeOf({ visitId, recordType, recordId }: ConflictRow, record?: RecordRow): string {
  if (visitId) return visitScope(visitId);
  if (recordType === 'site') return siteScope(recordId);
  return recordType === 'equipment' ? siteScope(String(record?.siteId)) : ME_SCOPE;
}

/** Each conflict with the value it began from and the server's value as it stands now. */
export async function describeConflicts(
  rows: RowCache,
  open: ConflictRow[],
): Promise<DescribedConflict[]> {
  if (open.length === 0) return [];
  await rows.load(open);
  const lines = await rows.db
    .select()
    .from(history)
    .where(
      and(
        eq(history.workspaceId, rows.workspaceId),
        isAnyOf(history.subjectId, new Set(open.map(({ subjectId }) => subjectId))),
        isAnyOf(history.recordId, new Set(open.map(({ recordId }) => recordId))),
        inArray(history.outcome, ['applied', 'unchanged']),
      ),
    )
    // The first line with a rev is the one that issued it.
    .orderBy(desc(history.ordinal));
  const byRev = new Map(lines.map((line) => [`${fieldKeyOf(line)} ${line.rev}`, line]));

  const sides = open.map((conflict) => {
    const { id, rev, recordType, recordId, field, visitId, deviceId, baseRev } = conflict;
    const record = rows.find(recordType, recordId) as RecordRow | undefined;
    const serverRev = record?.revs[field] ?? null;
    const written = byRev.get(`${fieldKeyOf(conflict)} ${serverRev}`);
    return {
      ...{ id, rev, recordType, recordId, field, visitId, deviceId, baseRev, serverRev },
      scope: scopeOf(conflict, record),
      baseValue: byRev.get(`${fieldKeyOf(conflict)} ${baseRev}`)?.newValue ?? null,
      localValue: conflict.localValue,
      localBy: conflict.memberId,
      localAt: conflict.localAt,
      serverValue: record?.[field] ?? null,
      serverBy: written?.memberId ?? null,
      serverDeviceId: written?.deviceId ?? null,
      serverAt: written?.editedAt ?? null,
    };
  });
  const subjects = await subjectsOf(rows, sides, (side) => [
    side.baseValue,
    side.localValue,
    side.serverValue,
  ]);
  return sides.map((side, position) => ({
    ...side,
    subject: subjects[position] as Conflict['subject'],
  }));
}
