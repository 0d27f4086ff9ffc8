import * as z from 'zod';
import { addProblems } from '../records/define';
import * as field from '../records/fields';
import { maintenancePlan } from '../records/maintenance';
import { coverage, equipment } from '../records/register';
import { document } from '../records/fieldWork';

export const COVER_FILTER_NAMES = {
  any: 'Any cover',
  contract: 'Under contract',
  warranty: 'Under warranty',
  none: 'No cover',
};

/** A selection travels in an address, which holds about this many ids. */
export const MOST_PICKED = 200;

/** The query of the units list that gives them: `id` for some, or filters and `except` for all but some. */
export type UnitSelection = Record<string, string>;

export const selectedUnits = z.object({
  units: z.record(z.string(), z.string(), 'Send the query of the units list as "units".'),
  /** How many the person saw. With more or fewer by now, nothing is done. */
  count: z.int().optional(),
});

/** What can be done to many units at once, and what each asks for. */
export const UNIT_ACTIONS = {
  plans: z
    .object(maintenancePlan.fields)
    .omit({ equipmentId: true, active: true, removed: true })
    .superRefine((values, context) => {
      const plan = { ...values, equipmentId: '', active: true, removed: false };
      addProblems(context, maintenancePlan.check?.(plan));
    }),
  coverage: z
    .object(coverage.fields)
    .omit({ equipmentId: true, removed: true })
    .superRefine((values, context) => {
      addProblems(context, coverage.check?.({ ...values, equipmentId: '', removed: false }));
    }),
  documents: z
    .object(document.fields)
    .pick({ mime: true, caption: true })
    .extend({ fileKey: field.fileKey }),
  move: z.object({ siteId: equipment.fields.siteId }),
  remove: z.object({}),
  'put-back': z.object({}),
};
export type UnitAction = keyof typeof UNIT_ACTIONS;
export type UnitActionValues<A extends UnitAction> = z.output<(typeof UNIT_ACTIONS)[A]>;

export interface UnitActionResult {
  changed: number;
  /** They had it already. */
  unchanged: number;
  /** Retired units get no plan. */
  retired: number;
}
