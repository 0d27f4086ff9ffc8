import { isFinished, placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import type { Labelled } from '@/lib/api/records';
import { formatSlot } from '@/lib/format';

/** Who a visit belongs to, with its plan where the work departed from that, and its cancellation. */
export function visitLinesOf(visit: Labelled<'visit'>): (string | false)[] {
  const { labels, technicianId, startAt, endAt, cancelReason } = visit;
  const place = placeInCalendarOf(visit);
  const departed =
    place.technicianId !== technicianId || place.endAt < startAt || place.startAt > endAt;
  return [
    isFinished(visit) ? `Done by ${labels.performedBy}` : `${labels.technicianId}`,
    departed && `Planned for ${labels.technicianId}, ${formatSlot(startAt, endAt)}`,
    cancelReason !== null && `Cancelled: ${cancelReason}`,
  ];
}

export function visitTimeOf(visit: Labelled<'visit'>): string {
  const { startAt, endAt } = placeInCalendarOf(visit);
  return formatSlot(startAt, endAt);
}
