import { createContext, use, useCallback, useMemo } from 'react';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { downloadedVisitOf, type DownloadedVisit } from '@emw/core/sync/device/visits';
import { device, useDevice } from '@/stores/device';

export interface VisitForm {
  downloaded: DownloadedVisit;
  scope: string;
  /** The visit's own work cannot be changed. */
  locked: boolean;
}

export const VisitFormContext = createContext<VisitForm | null>(null);

export const useVisitForm = (): VisitForm => use(VisitFormContext)!;

/** The same object until the job itself changes, so that an answer redraws only its own item. */
export function useDownloadedVisit(visitId: string): DownloadedVisit | null {
  const parts = useDevice(
    useCallback(
      ({ view }: DeviceEngine) => {
        const downloaded = downloadedVisitOf(view, visitId);
        if (!downloaded) return null;
        const { units, ...records } = downloaded;
        const ofUnits = units.map(({ checklists, items, ...unit }) => ({
          ...unit,
          // Made anew on each call, from versions that never change.
          checklists: `${checklists.map(({ id }) => id)} ${items.length}`,
        }));
        return [records, ...ofUnits].flatMap((part): unknown[] => Object.values(part));
      },
      [visitId],
    ),
  );
  return useMemo(() => parts && downloadedVisitOf(device().view, visitId), [parts, visitId]);
}
