import type { Notice } from '@emw/core/records/notifications';
import { crewOf, peopleOf } from '@emw/core/rules/crew';
import { isFinished, placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import { difference } from 'es-toolkit';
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

  const tell = (memberIds: string[], kind: News['kind'], message: string): News[] =>
    memberIds.map((memberId) => ({ memberId, kind, message }));

  if (after.cancelReason !== null) {
    if (!was) return [];
    const message = `${job} on ${timeOf(placeInCalendarOf(was).startAt)} was cancelled: ${after.cancelReason}`;
    return tell(peopleOf(was), 'visit_cancelled', message);
  }
  const visit = `${job} on ${timeOf(placeInCalendarOf(after).startAt)}`;
  const technician = rows.get('member', after.technicianId)?.name ?? 'a colleague';
  const [lead, ...helpers] = crewOf(after) as [string, ...string[]];
  const [formerLead, ...formerHelpers] = before ? crewOf(before) : [];
  const newLead = lead === formerLead ? [] : [lead];
  const newHelpers = difference(helpers, formerHelpers);
  const staying = difference(peopleOf(after), [...newLead, ...newHelpers]);
  const joining = [
    ...tell(newLead, 'visit_assigned', `${visit} was assigned to you.`),
    ...tell(newHelpers, 'visit_assigned', `You are to help ${technician} with ${visit}.`),
  ];
  if (!was) {
    const rest = isFinished(after) ? ' Your work on it counts.' : '';
    // Of the cancellation's kind, so that it replaces one that is still unread.
    return [
      ...joining,
      ...tell(staying, 'visit_cancelled', `${visit} is no longer cancelled.${rest}`),
    ];
  }

  const formerVisit = `${job} on ${timeOf(was.startAt)}`;
  const leaving = (memberIds: string[]): string[] => difference(memberIds, crewOf(after));
  const isMoved = was.startAt !== after.startAt || was.endAt !== after.endAt;
  const moved = `${job} was moved to ${timeOf(after.startAt)} until ${timeOf(after.endAt, 'HH:mm')}.`;
  const isInstructed = after.instructions !== null && after.instructions !== was.instructions;
  return [
    ...joining,
    ...tell(
      leaving([was.technicianId]),
      'visit_reassigned',
      `${formerVisit} was given to ${technician}.`,
    ),
    ...tell(
      leaving(formerHelpers),
      'visit_reassigned',
      `You are no longer needed for ${formerVisit}.`,
    ),
    ...tell(isMoved ? staying : [], 'visit_moved', moved),
    ...tell(isInstructed ? staying : [], 'visit_instructed', `${visit} has new instructions.`),
  ];
}

/** Tells technicians and helpers what someone else did to their schedule. */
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
