import type { Period, PeriodStep } from './period';

export const COUNTED = ['requestsOpened', 'requestsClosed', 'visitsCompleted'] as const;
export type Counted = (typeof COUNTED)[number];
export type Counts = Record<Counted, number>;

export const PROPOSAL_EVENTS = ['sent', 'accepted', 'declined', 'withdrawn'] as const;
export type ProposalEvent = (typeof PROPOSAL_EVENTS)[number];

/** One currency's proposals, each counted on the day when it was sent or answered. A withdrawn one is not among the sent. */
export type ProposalTotals = { currency: string } & Record<
  ProposalEvent,
  { count: number; amount: string }
>;

export interface Indicators extends Period, Counts {
  /** As of today, whatever the period. */
  maintenanceOverdue: number;
  proposals: ProposalTotals[];
  step: PeriodStep;
  series: (Period & Counts)[];
}
