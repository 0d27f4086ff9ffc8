import type { Slot } from '@emw/core/utils/calendar';
import type { Clash } from '@emw/core/rules/scheduling';
import { confirm } from '@/components/ui/confirm';
import { getJson } from '@/lib/api/json';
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

/** True if the visit has no scheduling conflict there, or the person accepts it. */
export async function confirmClashes(
  { id, siteId, technicianId, startAt, endAt }: IntendedVisit,
  cancelLabel: string,
): Promise<boolean> {
  const query = { id, siteId, technicianId, startAt, endAt };
  const { items } = await getJson<{ items: Clash[] }>(CLASHES_PATH, query);
  if (items.length === 0) return true;
  return confirm({
    title: 'Scheduling conflict',
    message: items.map((clash) => `${clashReasonOf(clash)}.`).join('\n'),
    confirmLabel: 'Save with conflict',
    cancelLabel,
    destructive: true,
  });
}
