import { useMemo, useState } from 'react';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { Clash } from '@emw/core/rules/scheduling';
import { CLASHES_PATH, clashReasonOf } from '@/components/kit/planning/clashes';
import { changeRecord, useChange } from '@/components/kit/records/useChange';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { getJson } from '@/lib/api/json';
import { formatSlot } from '@/lib/format';

type Place = Pick<PlannerVisit, 'technicianId' | 'startAt' | 'endAt'>;

async function save(visit: PlannerVisit, place: Place): Promise<void> {
  const { id, siteId } = visit;
  const { items } = await getJson<{ items: Clash[] }>(CLASHES_PATH, { id, siteId, ...place });
  const isWanted =
    items.length === 0 ||
    (await confirm({
      title: 'Scheduling conflict',
      message: items.map((clash) => `${clashReasonOf(clash)}.`).join('\n'),
      confirmLabel: 'Save with conflict',
      cancelLabel: 'Put it back',
      destructive: true,
    }));
  if (!isWanted) return;
  await changeRecord('visit', visit, place);
  toast.success('Visit moved', formatSlot(place.startAt, place.endAt));
}

interface Moves {
  /** With a dropped visit already in its new place. It goes back if it is not saved. */
  visits: PlannerVisit[];
  move: (visit: PlannerVisit, place: Place) => void;
  blockedReason: string | null;
}

export function useMoves(stored: PlannerVisit[] | undefined): Moves {
  const [pending, setPending] = useState<Record<string, Place | undefined>>({});
  const { blockedReason, run } = useChange();
  const visits = useMemo(
    () =>
      (stored ?? [])
        .map((visit) =>
          pending[visit.id] ? { ...visit, ...pending[visit.id], clashes: [] } : visit,
        )
        .sort((one, other) => one.startAt.localeCompare(other.startAt)),
    [stored, pending],
  );

  function move(visit: PlannerVisit, { technicianId, startAt, endAt }: Place): void {
    if (pending[visit.id] || (technicianId === visit.technicianId && startAt === visit.startAt))
      return;
    const place = { technicianId, startAt, endAt };
    const hold = (held?: Place): void => setPending((others) => ({ ...others, [visit.id]: held }));
    hold(place);
    void run(() => save(visit, place)).then(() => hold(undefined));
  }

  return { visits, move, blockedReason };
}
