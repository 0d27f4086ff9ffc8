import * as z from 'zod';
import * as field from './fields';
import { required } from './fields';

export const FOLLOW_UP_STATUS_NAMES = {
  open: 'Open',
  quoted: 'Quoted',
  planned: 'Repair planned',
  fixed: 'Fixed',
  dismissed: 'Dismissed',
  corrected: 'Report corrected',
};
export type FollowUpStatus = keyof typeof FOLLOW_UP_STATUS_NAMES;

/** A unit has at most one follow-up with any of these. */
export const UNSETTLED_STATUSES: readonly FollowUpStatus[] = ['open', 'quoted', 'planned'];

export const isUnsettled = ({ status }: { status: FollowUpStatus }): boolean =>
  UNSETTLED_STATUSES.includes(status);

/** One thing that a visit found, in the words that its checklist had then. */
export interface Fault {
  kind: 'failed_check' | 'out_of_range' | 'not_serviced' | 'quote';
  visitId: string;
  foundAt: string;
  /** Of a check or a reading. */
  itemId?: string;
  label?: string;
  /** Of a reading, with its normal range. */
  value?: string;
  unit?: string;
  min?: string;
  max?: string;
  /** What the technician wrote. */
  note?: string;
}

/** As a site's copy holds it, while it is unsettled. */
export interface CopiedFollowUp {
  /** Its unit, or its site where it concerns no one unit. */
  ownerId: string;
  status: FollowUpStatus;
  reasons: Fault[];
  repairRequestId: string | null;
}

export interface FollowUp extends CopiedFollowUp {
  id: string;
  equipmentId: string | null;
  /** Where its unit is now. */
  siteId: string;
  /** What covered its unit when the fault was last found, in words. It may decide who pays. */
  cover: string[];
  quoteDeclined: boolean;
  dismissReason: string | null;
  createdAt: string;
  settledAt: string | null;
  labels: Partial<Record<'equipmentId' | 'siteId' | 'customerId' | 'dismissedBy', string>>;
}

export const dismissalForm = z.object({
  reason: required('Reason for dismissing', field.lines),
});
