import { versionIdsOn } from '@emw/core/records/checklists';
import { isFinished, placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import type { Labelled } from '@/lib/api/records';
import { formatSlot } from '@/lib/format';

/** Who a visit belongs to, with its plan where the work departed from that, and its cancellation. */
export function visitLinesOf(visit: Labelled<'visit'>): (string | false)[] {
  const { labels, technicianId, startAt, endAt, cancelReason } = visit;
  const place = placeInCalendarOf(visit);
  const departed =
    place.technicianId !== technicianId || place.endAt < startAt || place.startAt > endAt;
  const names = visit.people.map(({ name }) => name).join(', ');
  return [
    isFinished(visit) ? `Done by ${names}` : names,
    departed && `Planned for ${labels.technicianId}, ${formatSlot(startAt, endAt)}`,
    cancelReason !== null && `Cancelled: ${cancelReason}`,
  ];
}

export function checklistNamesOf(visit: Labelled<'visit'>): string {
  const unitIds = visit.equipmentIds?.length ? visit.equipmentIds : [visit.siteId];
  const used = new Set(unitIds.flatMap((unitId) => versionIdsOn(visit, unitId)));
  const names = visit.templates.flatMap(({ id, name }) => (used.has(id) ? name : []));
  return [...new Set(names)].join(', ');
}

export function visitTimeOf(visit: Labelled<'visit'>): string {
  const { startAt, endAt } = placeInCalendarOf(visit);
  return formatSlot(startAt, endAt);
}
