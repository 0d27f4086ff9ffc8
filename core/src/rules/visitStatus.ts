import type { VisitStatus } from '../records/stored';

export interface VisitFacts {
  cancelled: boolean;
  hasReport: boolean;
  hasWork: boolean;
  /** A change or file that the server lacks, or an open conflict. */
  unsettled: boolean;
  downloaded: boolean;
}

/** Derived on each side from what it knows, and never merged. */
export function visitStatusOf(facts: VisitFacts): VisitStatus {
  if (facts.cancelled) return 'cancelled';
  if (facts.hasReport) return facts.unsettled ? 'completed' : 'synced';
  if (facts.hasWork) return 'in_progress';
  return facts.downloaded ? 'downloaded' : 'planned';
}
