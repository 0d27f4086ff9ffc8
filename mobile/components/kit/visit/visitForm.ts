import { createContext, use, useCallback, useMemo } from 'react';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { heldVisitOf, type HeldVisit } from '@emw/core/sync/device/visits';
import { device, useDevice } from '@/stores/device';

export interface VisitForm {
  held: HeldVisit;
  scope: string;
  /** The visit's own work cannot be changed. */
  locked: boolean;
}

export const VisitFormContext = createContext<VisitForm | null>(null);

export const useVisitForm = (): VisitForm => use(VisitFormContext)!;

/** The same object until the job itself changes, so that an answer redraws only its own item. */
export function useHeldVisit(visitId: string): HeldVisit | null {
  const parts = useDevice(
    useCallback(
      ({ view }: DeviceEngine) => {
        const held = heldVisitOf(view, visitId);
        if (!held) return null;
        const { units, ...records } = held;
        return [records, ...units].flatMap((part): unknown[] => Object.values(part));
      },
      [visitId],
    ),
  );
  return useMemo(() => parts && heldVisitOf(device().view, visitId), [parts, visitId]);
}
