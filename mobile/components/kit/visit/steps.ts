import { useCallback, useEffect, useState } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { joined } from '@emw/core/utils/text';
import type { DownloadedVisit, VisitUnit } from '@emw/core/sync/device/visits';
import { visitScope } from '@emw/core/sync/scopes';
import { device } from '@/stores/device';
import { itemRowsOf } from './unitRows';

export const JOB_STEP = 'job';
export const WRAP_UP_STEP = 'wrap-up';

export interface Step {
  /** A unit's id, or one of the two fixed steps. */
  id: string;
  title: string;
  detail: string;
  unit?: VisitUnit;
}

export const stepsOf = ({ units }: DownloadedVisit): Step[] => [
  { id: JOB_STEP, title: 'The job', detail: 'Site, contact and history' },
  ...units.map((unit) => ({
    id: unit.id,
    title: unit.name,
    detail: joined([
      unit.equipment?.location,
      unit.takenOff ? 'Taken off this visit' : unit.checklists.map(({ name }) => name).join(', '),
    ]),
    unit,
  })),
  { id: WRAP_UP_STEP, title: 'Wrap up', detail: 'Findings, work done, photos, times' },
];

/** `item` is the number of the item at the top of the screen; 0 is above the first. */
const placeSchema = z.object({ step: z.string(), item: z.int().min(0) });
export type Place = z.output<typeof placeSchema>;

const MEMO = 'place';

const savedPlace = (visitId: string): Place =>
  placeSchema.safeParse(device().memo(visitScope(visitId), MEMO)).data ?? {
    step: JOB_STEP,
    item: 0,
  };

export function rememberPlace(visitId: string, place: Place): void {
  const { step, item } = savedPlace(visitId);
  if (step === place.step && item === place.item) return;
  // Losing the place loses no work.
  device()
    .saveMemo(visitScope(visitId), MEMO, place)
    .catch(() => undefined);
}

/** `opening` counts the jumps, so that a jump to where the form last opened still moves it. */
type Opening = Place & { opening: number };

/** Where the form opens: where it was left, or at `?unit=&item=` when the address names an item. */
export function usePlace(downloaded: DownloadedVisit): [Opening, (step: string) => void] {
  const { unit, item } = useLocalSearchParams<{ unit?: string; item?: string }>();
  const [place, setPlace] = useState(() => ({ ...savedPlace(downloaded.id), opening: 0 }));
  const jump = useCallback(
    (step: string, number = 0) =>
      setPlace(({ opening }) => ({ step, item: number, opening: opening + 1 })),
    [],
  );

  const named = unit && `${unit}/${item}`;
  const [followed, setFollowed] = useState<string>();
  if (named !== followed) {
    setFollowed(named);
    const opened = downloaded.units.find(({ id }) => id === unit);
    const rows = opened ? itemRowsOf(device().view, downloaded.id, opened) : [];
    if (unit) jump(unit, rows.findIndex((row) => row.item.id === item) + 1);
  }
  useEffect(() => {
    if (!unit) return;
    // Once followed they go, or a reload would jump again. At launch the router needs a moment.
    const later = setTimeout(() => router.setParams({ unit: undefined, item: undefined }));
    return () => clearTimeout(later);
  }, [unit]);

  useEffect(
    () => rememberPlace(downloaded.id, { step: place.step, item: place.item }),
    [downloaded.id, place],
  );
  return [place, jump];
}
