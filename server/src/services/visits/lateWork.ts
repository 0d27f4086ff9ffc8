import { and, eq } from 'drizzle-orm';
import { isAnyOf, upsertRows } from '../../database/bulk';
import { history } from '../../models/sync';
import { visits } from '../../models/work';
import { notify, officeMemberIds } from '../notifications/notify';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';

/** Anyone may help on a colleague's visit; it is late work only if the visit was once the writer's. */
async function visitsTakenFromWriter(
  { tx, workspaceId, memberId }: WriteContext,
  worked: Row<'visit'>[],
): Promise<Set<string>> {
  const ids = worked.filter(({ technicianId }) => technicianId !== memberId).map(({ id }) => id);
  if (ids.length === 0) return new Set();
  const reassignments = await tx
    .select({ id: history.subjectId })
    .from(history)
    .where(
      and(
        eq(history.workspaceId, workspaceId),
        isAnyOf(history.subjectId, ids),
        eq(history.field, 'technicianId'),
        eq(history.outcome, 'applied'),
        eq(history.oldValue, memberId),
      ),
    );
  return new Set(reassignments.map(({ id }) => id));
}

/** Work on a visit since cancelled, reassigned or closed is kept, and the office is told. */
export async function noteLateWork(context: WriteContext, writes: RecordWrite[]): Promise<void> {
  const { tx, rows, memberId, now } = context;
  const work = writes.filter(
    ({ type, decided }) =>
      type !== 'visit' && decided.some(({ decision }) => decision !== 'unchanged'),
  );
  const worked = await rows.loadIds(
    'visit',
    work.flatMap(({ visitId }) => visitId ?? []),
  );
  await rows.load(worked.map(({ requestId }) => ({ recordType: 'request', recordId: requestId })));
  const reassigned = await visitsTakenFromWriter(context, worked);

  const late = worked.flatMap((visit) => {
    const request = rows.get('request', visit.requestId);
    const cause =
      (visit.cancelReason !== null && 'the visit was cancelled') ||
      (request?.status === 'closed' && 'the request was closed') ||
      (reassigned.has(visit.id) && 'the visit was reassigned');
    return cause ? [{ visit, title: request?.title, cause }] : [];
  });
  if (late.length === 0) return;

  await upsertRows(
    tx,
    visits,
    late.map(({ visit }) => Object.assign(visit, { lateWorkAt: now })),
  );
  const [author] = await rows.loadIds('member', [memberId ?? '']);
  const to = (await officeMemberIds(context)).filter((id) => id !== memberId);
  await notify(
    context,
    late.map(({ visit, title, cause }) => ({
      to,
      kind: 'late_work',
      targetType: 'visit',
      targetId: visit.id,
      message: `${author?.name ?? 'Someone'} sent work for "${title}" after ${cause}.`,
    })),
  );
}
