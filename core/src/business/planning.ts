import * as z from 'zod';
import * as field from '../records/fields';
import { optional, required } from '../records/fields';
import { site } from '../records/register';
import { request, visit } from '../records/work';
import type { Slot } from '../utils/calendar';

/** A site's plans that are due and have no visit. */
export interface DueSite {
  siteId: string;
  /** Soonest first. */
  planIds: string[];
  title: string;
  /** The earliest among its plans. */
  nextDue: string;
  unitCount: number;
  labels: { customerId: string; siteId: string };
}

/** Plans with no visit. */
export interface DueCounts {
  overdue: number;
  thisMonth: number;
  nextMonth: number;
}

/** The visit that will serve a plan. */
export interface PlanVisit extends Slot {
  id: string;
  technicianName: string;
}

const atLeastOne = (label: string, message: string): z.ZodType<string[]> =>
  field.ids
    .refine((ids) => ids.length > 0, message)
    .prefault([])
    .describe(label);

const { technicianId, helperIds, startAt, endAt, templateVersionId } = visit.fields;

export const placementForm = z.object({
  technicianId,
  helperIds,
  startAt,
  endAt,
  templateVersionId,
});

/** With an `id`, sending it again makes no second visit. */
export const placement = placementForm.extend({
  id: field.id.optional(),
  /** The planned visits that the sender knows of, and wants this one beside. */
  besides: field.ids.default([]),
});
export type Placement = z.output<typeof placement>;

export const maintenanceVisitForm = placementForm.omit({ templateVersionId: true }).extend({
  planIds: atLeastOne('Maintenance in this visit', 'Choose the maintenance to do.'),
});

export const handoverForm = z
  .object({
    fromId: required('From', field.id),
    toId: required('To', field.id),
    visitIds: atLeastOne('Visits', 'Choose the visits to hand over.'),
  })
  .refine(({ fromId, toId }) => fromId !== toId, {
    path: ['toId'],
    error: 'Choose somebody else.',
  });
export type HandoverForm = z.output<typeof handoverForm>;

/** Required wherever a form shows it, so it is not marked as optional. */
const whereAsked = <T>(label: string, schema: z.ZodType<T>): z.ZodType<T | undefined> =>
  optional(label, z.any())
    .transform((value) => value ?? undefined)
    .pipe(schema.optional())
    .meta({ ...schema.meta(), description: label });

/** A request, with its customer and site if they are new, and with its visit if somebody is named. */
export const callForm = z
  .object({
    siteId: whereAsked('Site', field.id),
    customerId: optional('Customer', field.id),
    customerName: whereAsked('Customer name', field.name),
    siteName: whereAsked('Site name', field.text),
    addressText: site.fields.addressText,
    contactName: site.fields.contactName,
    contactPhone: site.fields.contactPhone,
    title: request.fields.title,
    description: request.fields.description,
    equipmentIds: request.fields.equipmentIds,
    priority: request.fields.priority,
    dueAt: request.fields.dueAt,
    technicianId: optional('Technician', field.id),
    startAt: whereAsked('Start', field.instant),
    endAt: whereAsked('End', field.instant),
    templateVersionId: whereAsked('Template', field.id),
  })
  .superRefine((call, context) => {
    const need = (name: keyof typeof call, message: string): void => {
      if (!call[name]) context.addIssue({ code: 'custom', path: [name], message });
    };
    if (!call.siteId && !call.customerId && !call.customerName) {
      need('siteId', 'Choose the site, or add it.');
      need('customerName', 'Customer name is required.');
    }
    if (!call.siteId) need('siteName', 'Site name is required.');
    if (!call.technicianId) return;
    need('startAt', 'Start is required.');
    need('endAt', 'End is required.');
    need('templateVersionId', 'Template is required.');
  });
export type CallForm = z.output<typeof callForm>;
