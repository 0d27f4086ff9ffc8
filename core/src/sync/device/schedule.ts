import { placeInCalendarOf } from '../../rules/finishedVisits';
import type { DayVisit } from '../../rules/myDay';
import type { DeviceEngine } from './types';
import { answerCountOf, deviceVisitStatusOf, downloadedVisitOf, type AnswerCount } from './visits';

export interface ScheduledVisit extends DayVisit {
  /** Null until it is downloaded. */
  answers: AnswerCount | null;
  /** Made by this member, so it is no news to them. */
  isOwn: boolean;
  hasUnsent: boolean;
  conflicts: number;
}

/** The member's schedule, with the visits that only this device knows and its own edits. */
export function scheduleOf(engine: DeviceEngine, memberId: string): ScheduledVisit[] {
  const { view } = engine;
  const unsent = engine.unsent();
  const made = view.where('visit', 'technicianId', memberId).filter(({ localOnly }) => localOnly);
  const ids = new Set([...view.all('scheduleItem'), ...made].map(({ id }) => id));

  return [...ids].flatMap((id) => {
    const downloaded = downloadedVisitOf(view, id);
    const item = view.get('scheduleItem', id)?.values;
    const details = downloaded
      ? {
          siteId: downloaded.siteId,
          title: downloaded.request.title,
          priority: downloaded.request.priority,
          customerName: downloaded.customer.name,
          siteName: downloaded.site.name,
          addressText: downloaded.site.addressText,
          startAt: placeInCalendarOf(downloaded.visit).startAt,
          endAt: placeInCalendarOf(downloaded.visit).endAt,
          cancelReason: downloaded.visit.cancelReason,
          unitCount: downloaded.units.filter(({ equipment, takenOff }) => equipment && !takenOff)
            .length,
        }
      : item;
    if (!details) return [];
    return {
      ...details,
      id,
      status: deviceVisitStatusOf(engine, id, unsent),
      answers: downloaded && answerCountOf(view, downloaded),
      isOwn: !item || downloaded?.visit.createdBy === memberId,
      hasUnsent: unsent.scopes.has(`visit:${id}`),
      conflicts: view.conflictsToReview().filter(({ visitId }) => visitId === id).length,
    };
  });
}
