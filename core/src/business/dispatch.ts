import * as z from 'zod';
import { MINUTES_A_DAY, type Slot } from '../utils/calendar';
import type { Booking, Clash } from '../rules/scheduling';
import * as field from '../records/fields';
import { required } from '../records/fields';
import type { Editable } from '../records/registry';
import type { Revs, VisitStatus } from '../records/stored';
import { visit } from '../records/work';

/** A visit as the planner shows it. */
export interface PlannerVisit extends Booking {
  requestId: string;
  siteId: string;
  place: string;
  status: VisitStatus;
  revs: Revs;
  clashes: Clash[];
}

export const MOST_GROUPED = 50;

/** Consecutive visits for some of a site's requests, in the order given. */
export const groupedJobsForm = z.object({
  requestIds: z
    .array(field.id, 'Choose the jobs to plan.')
    .min(1, 'Choose the jobs to plan.')
    .max(MOST_GROUPED, `Group at most ${MOST_GROUPED} jobs at a time.`)
    .describe('Jobs'),
  technicianId: visit.fields.technicianId,
  startAt: visit.fields.startAt,
  minutesEach: required('Minutes for each job', field.wholeNumber(MINUTES_A_DAY)),
  templateVersionId: visit.fields.templateVersionId,
});
export type GroupedJobsForm = z.output<typeof groupedJobsForm>;

export const cancellationForm = z.object({
  cancelReason: required('Reason for cancelling', field.lines),
});

export const DUE_FILTERS = ['overdue', 'today', 'week'] as const;
export type DueFilter = (typeof DUE_FILTERS)[number];

/** What the queue adds to a request. */
export interface QueueFacts {
  /** Its earliest visit that is still to do. */
  nextVisit: (Slot & { id: string; technicianId: string; technicianName: string }) | null;
  awaitsAnswer: boolean;
}

/** One site's units whose like cover ends on one day. */
export interface EndingCover extends Pick<Editable<'coverage'>, 'kind' | 'reference' | 'endsAt'> {
  id: string;
  siteId: string;
  equipmentIds: string[];
  /** Of the first few. */
  unitNames: string[];
  labels: { siteId?: string; customerId?: string };
}

export interface QueueCounts {
  requests: number;
  /** Those that are open, and so wait for the office. */
  followUps: number;
  cover: number;
  /** Overdue plans, booked or not. */
  maintenance: number;
  /** Plans with no visit that are due by the end of next month. */
  maintenanceDue: number;
  visitsToReplan: number;
  parts: number;
  /** Conflicts, and visits with late work or with work that differs from their report. */
  fieldWork: number;
}
