import { removedAmongOwners, removedRecordText } from '@emw/core/records/removal';
import { unitIdOf } from '@emw/core/records/visitRecords';
import { peopleOf } from '@emw/core/rules/crew';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { dayAt } from '@emw/core/utils/calendar';
import { groupBy } from 'es-toolkit';
import { loadSitesWithRemovedCustomers } from '../../base/records/inUse';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { editedAtOf } from '../../base/write/history';
import { writesOf, type RecordWrite } from '../../base/write/recordWrite';
import { upsertRows } from '../../database/bulk';
import { visits } from '../../models/work';
import { notify, officeMemberIds } from '../notifications/notify';
import { loadFormerPlans, type FormerPlans } from './replanning';

type Visit = Row<'visit'>;

/** Whether work done at this instant followed one of the visit's earlier times, and not its present one. */
function followsFormerTime(
  at: string,
  visit: Visit,
  formerStarts: string[],
  zone: string,
): boolean {
  if (at >= visit.startAt && at <= visit.endAt) return false;
  const distanceTo = (start: string): number => Math.abs(Date.parse(start) - Date.parse(at));
  return formerStarts.some(
    (former) =>
      distanceTo(former) < distanceTo(visit.startAt) ||
      dayAt(at, zone) < dayAt(visit.startAt, zone),
  );
}

/** Anyone may help on a colleague's visit, and whoever finished one may correct it. Neither is late. */
function causeOf(
  { rows, workspaceId, memberId, now }: WriteContext,
  visit: Visit,
  work: RecordWrite[],
  former: FormerPlans,
): string | false {
  if (visit.cancelReason !== null) return 'the visit was cancelled';
  if (rows.get('request', visit.requestId)?.status === 'closed') return 'the request was closed';
  const removed =
    removedAmongOwners(rows.find, 'visit', visit.id) ??
    work
      .map(({ after }) => removedAmongOwners(rows.find, 'equipment', unitIdOf(after) ?? ''))
      .find(Boolean);
  if (removed) return `${removedRecordText(removed)} was removed`;
  const isWriters = peopleOf(visit).includes(memberId ?? '');
  if (!isWriters && former.wasWriters(visit.id)) return 'the visit was reassigned';

  const starts = former.startsOf(visit.id);
  if (starts.length === 0 || isFinished(visit)) return false;
  const [begun = now] = work
    .flatMap(({ changes }) => changes.map((change) => editedAtOf(change, now)))
    .sort();
  const zone = rows.get('workspace', workspaceId)?.timeZone ?? 'UTC';
  return followsFormerTime(begun, visit, starts, zone) && 'the visit was moved';
}

/**
 * Work on a visit since cancelled, moved, reassigned, closed or removed is kept, and the office is
 * told. So it is when the cancellation comes second, from a screen that did not show the work yet.
 */
export async function noteLateWork(context: WriteContext, writes: RecordWrite[]): Promise<void> {
  const { tx, rows, memberId, now } = context;
  const workOn = groupBy(
    writes.filter(
      ({ type, visitId, decided }) =>
        !['visit', 'reportEmail'].includes(type) &&
        visitId &&
        decided.some(({ decision }) => decision !== 'unchanged'),
    ),
    ({ visitId }) => visitId ?? '',
  );
  const undone = writesOf(writes, 'visit')
    .filter(({ before, after }) => !before?.cancelReason && after.cancelReason && isFinished(after))
    .map(({ id }) => id);
  const touched = await rows.loadIds('visit', [...Object.keys(workOn), ...undone]);
  if (touched.length === 0) return;
  await Promise.all([
    rows.load(touched.map(({ requestId }) => ({ recordType: 'request', recordId: requestId }))),
    loadSitesWithRemovedCustomers(
      rows,
      touched.map(({ siteId }) => siteId),
    ),
  ]);
  const former = await loadFormerPlans(context, touched);

  const late = touched.flatMap((visit) => {
    const job = `"${rows.get('request', visit.requestId)?.title}"`;
    const work = workOn[visit.id];
    if (!work) return { visit, deed: `cancelled ${job} after its work was done` };
    const cause = causeOf(context, visit, work, former);
    return cause ? { visit, deed: `sent work for ${job} after ${cause}` } : [];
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
    late.map(({ visit, deed }) => ({
      to,
      kind: 'late_work',
      targetType: 'visit',
      targetId: visit.id,
      message: `${author?.name ?? 'Someone'} ${deed}.`,
    })),
  );
}
