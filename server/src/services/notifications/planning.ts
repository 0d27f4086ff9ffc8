import type { Notice } from '@emw/core/records/notifications';
import { isFinished, placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import { DateTime } from 'luxon';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { notify } from './notify';

type News = Pick<Notice, 'kind' | 'message'> & { memberId: string };

function newsOf(
  { rows, workspaceId }: WriteContext,
  { before, after }: RecordWrite<'visit'>,
): News[] {
  const zone = rows.get('workspace', workspaceId)?.timeZone;
  const timeOf = (instant: string, format = 'ccc d LLL, HH:mm'): string =>
    DateTime.fromISO(instant, { zone, locale: 'en' }).toFormat(format);
  const job = `"${rows.get('request', after.requestId)?.title}"`;
  const was = before?.cancelReason === null ? before : undefined;

  if (after.cancelReason !== null) {
    if (!was) return [];
    const { technicianId, startAt } = placeInCalendarOf(was);
    const message = `${job} on ${timeOf(startAt)} was cancelled: ${after.cancelReason}`;
    return [{ memberId: technicianId, kind: 'visit_cancelled', message }];
  }
  if (!was && before?.technicianId === after.technicianId) {
    const { technicianId, startAt } = placeInCalendarOf(after);
    const rest = isFinished(after) ? ' Your work on it counts.' : '';
    const message = `${job} on ${timeOf(startAt)} is no longer cancelled.${rest}`;
    // Of the cancellation's kind, so that it replaces one that is still unread.
    return [{ memberId: technicianId, kind: 'visit_cancelled', message }];
  }
  const memberId = after.technicianId;
  if (was?.technicianId === memberId) {
    if (was.startAt === after.startAt && was.endAt === after.endAt) return [];
    const message = `${job} was moved to ${timeOf(after.startAt)} until ${timeOf(after.endAt, 'HH:mm')}.`;
    return [{ memberId, kind: 'visit_moved', message }];
  }
  const assigned: News = {
    memberId,
    kind: 'visit_assigned',
    message: `${job} on ${timeOf(after.startAt)} was assigned to you.`,
  };
  if (!was) return [assigned];
  const successor = rows.get('member', memberId)?.name ?? 'a colleague';
  const message = `${job} on ${timeOf(was.startAt)} was given to ${successor}.`;
  return [assigned, { memberId: was.technicianId, kind: 'visit_reassigned', message }];
}

/** Tells technicians what someone else did to their schedule. */
export async function notifyOfPlanning(
  context: WriteContext,
  writes: RecordWrite<'visit'>[],
): Promise<void> {
  await notify(
    context,
    writes.flatMap((write) =>
      newsOf(context, write)
        .filter(({ memberId }) => memberId !== context.memberId)
        .map(({ memberId, ...news }) => ({
          ...news,
          to: [memberId],
          targetType: 'visit' as const,
          targetId: write.id,
        })),
    ),
  );
}
