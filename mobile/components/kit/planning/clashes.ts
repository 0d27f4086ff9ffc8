import type { Slot } from '@emw/core/utils/calendar';
import type { Clash } from '@emw/core/rules/scheduling';
import { formatTimeRange } from '@/lib/format';

export const CLASHES_PATH = '/planner/clashes';

/** A visit as it would be saved. */
export interface IntendedVisit extends Slot {
  id?: string;
  technicianId: string;
  siteId: string;
}

const rangeOf = ({ startAt, endAt }: Slot): string => formatTimeRange(startAt, endAt);

export function clashReasonOf(clash: Clash): string {
  if (clash.kind === 'overlap') return `Overlaps ${clash.title}, ${rangeOf(clash)}`;
  if (clash.open.length === 0) return 'The site is closed that day';
  return `Outside the site's hours, ${clash.open.map(rangeOf).join(' and ')}`;
}
