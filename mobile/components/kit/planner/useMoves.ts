import { useMemo, useState } from 'react';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { Place } from '@emw/core/rules/finishedVisits';
import { confirmClashes } from '@/components/kit/planning/clashes';
import { changeRecord, useChange } from '@/components/kit/records/useChange';
import { toast } from '@/components/ui/toast';
import { formatSlot } from '@/lib/format';

async function save(visit: PlannerVisit, place: Place): Promise<void> {
  if (!(await confirmClashes({ ...visit, ...place }, 'Put it back'))) return;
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
    const hold = (target?: Place): void =>
      setPending((others) => ({ ...others, [visit.id]: target }));
    hold(place);
    void run(() => save(visit, place)).then(() => hold(undefined));
  }

  return { visits, move, blockedReason };
}
