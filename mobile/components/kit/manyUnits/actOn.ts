import type { UnitAction, UnitActionResult } from '@emw/core/business/manyUnits';
import { joined } from '@emw/core/utils/text';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { formatCount } from '@/lib/format';
import type { Selection } from './useSelection';

/** Thousands of units can take longer than an ordinary save is given. */
const PATIENCE_MS = 120_000;

const DONE: Record<UnitAction, (units: string) => string> = {
  plans: (units) => `Plan added to ${units}`,
  coverage: (units) => `Cover added to ${units}`,
  documents: (units) => `Document attached to ${units}`,
  move: (units) => `${units} moved`,
  remove: (units) => `${units} removed`,
  'put-back': (units) => `${units} put back`,
};

/** Says what came of it, and ends the selection, since the list may now hold other units. */
export async function actOn(
  selection: Selection,
  action: UnitAction,
  values: object = {},
): Promise<void> {
  const { query: units, count } = selection;
  const { changed, unchanged, retired } = await postJson<UnitActionResult>(
    `/equipment/selection/${action}`,
    { ...values, units, count },
    PATIENCE_MS,
  ).catch((error: unknown) => {
    // Shows the list as it is now, if that is the cause.
    void queryClient.invalidateQueries();
    throw error;
  });
  const skipped = [
    unchanged > 0 && `${formatCount(unchanged, 'unit')} needed no change.`,
    retired > 0 && `${formatCount(retired, 'retired unit was', 'retired units were')} left out.`,
  ];
  toast.success(DONE[action](formatCount(changed, 'unit')), joined(skipped, ' '));
  selection.stop();
}
