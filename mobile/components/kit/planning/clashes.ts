import type { Slot } from '@emw/core/utils/calendar';
import type { Clash } from '@emw/core/rules/scheduling';
import { confirm } from '@/components/ui/confirm';
import { getJson } from '@/lib/api/json';
import type { Params } from '@/lib/api/queries';
import { formatTimeRange } from '@/lib/format';

export const CLASHES_PATH = '/planner/clashes';

/** A visit as it would be saved. */
export interface IntendedVisit extends Slot {
  id?: string;
  technicianId: string;
  helperIds?: string[];
  siteId: string;
}

export function clashQueryOf(visit: Partial<IntendedVisit>): Params {
  const { id, siteId, technicianId, helperIds, startAt, endAt } = visit;
  return { id, siteId, technicianId, helperIds: helperIds?.join() || undefined, startAt, endAt };
}

const rangeOf = ({ startAt, endAt }: Slot): string => formatTimeRange(startAt, endAt);

/** Short enough for the smallest card. */
export const CLASH_NAMES: Record<Clash['kind'], string> = {
  overlap: 'Overlap',
  outside_hours: 'Site closed',
  member_left: 'Person left',
  site_removed: 'Site removed',
  unit_removed: 'Unit removed',
  unit_moved: 'Unit moved',
  unit_retired: 'Unit retired',
};

export function clashReasonOf(clash: Clash): string {
  if (clash.kind === 'overlap') {
    const lead = clash.helperId ? 'A helper is busy with' : 'Overlaps';
    return `${lead} ${clash.title}, ${rangeOf(clash)}`;
  }
  if (clash.kind !== 'outside_hours') return clash.reason;
  if (clash.open.length === 0) return 'The site is closed that day';
  return `Outside the site's hours, ${clash.open.map(rangeOf).join(' and ')}`;
}

export const clashReasonsOf = (clashes: readonly Clash[]): string =>
  clashes.map(clashReasonOf).join('. ');

/** True if the visit has no scheduling conflict there, or the person accepts it. */
export async function confirmClashes(visit: IntendedVisit, cancelLabel: string): Promise<boolean> {
  const { items } = await getJson<{ items: Clash[] }>(CLASHES_PATH, clashQueryOf(visit));
  if (items.length === 0) return true;
  return confirm({
    title: 'Scheduling conflict',
    message: items.map((clash) => `${clashReasonOf(clash)}.`).join('\n'),
    confirmLabel: 'Save with conflict',
    cancelLabel,
    destructive: true,
  });
}
