import { useState } from 'react';
import * as z from 'zod';
import { attempt } from '@/lib/attempt';
import { device } from '@/stores/device';

const FORM_TYPE = 'evidencePack';

const ticks = z.record(z.string(), z.boolean());
const packChoices = z
  .object({ wanted: ticks, whole: ticks, note: z.string() })
  .catch({ wanted: {}, whole: {}, note: '' });
type PackChoices = z.output<typeof packChoices>;

/** What is ticked for a unit's pack, by item id. It is kept as a draft on this device. */
export function usePackChoices(
  unitId: string,
): [PackChoices, (change: Partial<PackChoices>) => void] {
  const [choices, setChoices] = useState(() =>
    packChoices.parse(device().draft(FORM_TYPE, unitId)?.payload),
  );
  function change(changed: Partial<PackChoices>): void {
    const next = { ...choices, ...changed };
    setChoices(next);
    void attempt('Your choices will not outlast a reload', () =>
      device().saveDraft(FORM_TYPE, unitId, next),
    );
  }
  return [choices, change];
}
