import { useMemo, useState } from 'react';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { crewAfterHandover, type Crew } from '@emw/core/rules/scheduling';
import type { Slot } from '@emw/core/utils/calendar';
import { confirmClashes } from '@/components/kit/planning/clashes';
import { changeRecord, useChange } from '@/components/kit/records/useChange';
import { toast } from '@/components/ui/toast';
import { formatSlot } from '@/lib/format';
import type { Landing } from './useDrag';

type Place = Crew & Slot;

async function save(visit: PlannerVisit, place: Place): Promise<void> {
  if (!(await confirmClashes({ ...visit, ...place }, 'Put it back'))) return;
  await changeRecord('visit', visit, place);
  toast.success('Visit moved', formatSlot(place.startAt, place.endAt));
}

interface Moves {
  /** With a dropped visit already in its new place. It goes back if it is not saved. */
  visits: PlannerVisit[];
  /** Whoever it lands on takes the place of `fromId`. */
  move: (visit: PlannerVisit, fromId: string, landing: Landing) => void;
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

  function move(visit: PlannerVisit, fromId: string, landing: Landing): void {
    const { technicianId: toId, startAt, endAt } = landing;
    if (pending[visit.id] || (toId === fromId && startAt === visit.startAt)) return;
    const place = { ...crewAfterHandover(visit, fromId, toId), startAt, endAt };
    const hold = (target?: Place): void =>
      setPending((others) => ({ ...others, [visit.id]: target }));
    hold(place);
    void run(() => save(visit, place)).then(() => hold(undefined));
  }

  return { visits, move, blockedReason };
}
