import * as z from 'zod';
import { defineRecord } from './define';
import * as field from './fields';
import { optional, required, withDefault } from './fields';
import { visit } from './work';

export const maintenancePlan = defineRecord({
  collection: 'maintenance-plans',
  label: 'Maintenance plan',
  fields: {
    equipmentId: required('Unit', field.id),
    nextAction: required(
      'Next action',
      field.text.meta({ hint: 'Such as Yearly service. It titles each request.' }),
    ),
    intervalDays: optional('Interval in days', field.wholeNumber(3650)),
    intervalMonths: optional('Interval in months', field.wholeNumber(120)),
    nextDue: required('Next due', field.date),
    templateId: required('Template', field.id),
    active: withDefault('Active', field.flag.meta({ hint: 'A stopped plan is never due.' }), true),
    removed: field.removed,
  },
  references: { equipmentId: 'equipment', templateId: 'template' },
  fixed: ['equipmentId'],
  check: ({ intervalDays, intervalMonths }) =>
    (intervalDays === null) === (intervalMonths === null) && {
      intervalMonths: 'Give the interval either in days or in months.',
    },
});

const MOST_UNITS = 500;

/** The same plan for several units. Each gets its own, so that each keeps its own due date. */
export const plansForUnitsForm = z
  .object(maintenancePlan.fields)
  .omit({ equipmentId: true, removed: true })
  .extend({
    equipmentIds: z
      .array(field.id, 'Choose at least one unit.')
      .min(1, 'Choose at least one unit.')
      .max(MOST_UNITS, `Choose at most ${MOST_UNITS} units at a time.`)
      .describe('Units'),
  });
export type PlansForUnitsForm = z.output<typeof plansForUnitsForm>;

export const generatedVisitForm = z.object({
  technicianId: visit.fields.technicianId,
  helperIds: visit.fields.helperIds,
  startAt: visit.fields.startAt,
  endAt: visit.fields.endAt,
  /** Further plans at the same site, served by the same visit. */
  otherPlanIds: withDefault('Other units in this visit', field.ids, []),
});
export type GeneratedVisitForm = z.output<typeof generatedVisitForm>;
