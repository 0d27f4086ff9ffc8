import { router, useLocalSearchParams } from 'expo-router';
import { DateTime } from 'luxon';
import { date } from '@emw/core/records/fields';
import { daysAfter, mondayOf } from '@emw/core/utils/calendar';
import { dayOf, formatDate, inWorkspaceZone } from '@/lib/format';

export type PlannerView = 'day' | 'week';

export interface Period {
  view: PlannerView;
  firstDay: string;
  days: number;
  /** The day that a form starts on: in this week, today. */
  focusDay: string;
  name: string;
  show: (params: { view?: PlannerView; day?: string }) => void;
  step: (by: 1 | -1) => void;
}

/** The days that the planner shows, kept in the address so that they survive a reload. */
export function usePeriod(): Period {
  const params = useLocalSearchParams();
  const day = date.safeParse(params.day).data ?? dayOf();
  const view = params.view === 'week' ? 'week' : 'day';
  const [firstDay, days] = view === 'week' ? [mondayOf(day), 7] : [day, 1];
  const start = inWorkspaceZone(firstDay).toLocaleString({ day: 'numeric', month: 'short' });
  const show: Period['show'] = (next) => router.setParams(next);
  return {
    view,
    firstDay,
    days,
    focusDay: view === 'week' && firstDay === mondayOf(dayOf()) ? dayOf() : day,
    name:
      view === 'week'
        ? `${start} – ${formatDate(daysAfter(firstDay, 6))}`
        : inWorkspaceZone(day).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY),
    show,
    step: (by) => show({ day: daysAfter(day, by * days) }),
  };
}
