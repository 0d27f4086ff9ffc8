// What a careful office would have written down as things happened. It imports nothing of the product.

export const DAY = 86_400_000;
export const PLAN_DAYS = 30;

export interface Site {
  id: string;
  removed: boolean;
}
export interface Unit {
  id: string;
  site: Site;
  removed: boolean;
  isCovered: boolean;
  plan: { id: string; due: number; job?: Job };
}
export interface Job {
  id: string;
  site: Site;
  units: Unit[];
  ended?: 'closed' | 'cancelled';
  /** The moments since which somebody should go there. */
  calls: number[];
  /** Whether the office has ever said that no visit is needed. */
  waived: boolean;
}
export interface Visit {
  id: string;
  job: Job;
  units: Unit[];
  plannedAt: number;
  cancelled: boolean;
  workedAt?: number;
  /** The units that it could get at. */
  serviced?: Unit[];
  report?: object;
}
export interface Fault {
  unit: Unit;
  visit: Visit;
  isFailedCheck: boolean;
  isMissed: boolean;
  /** A later visit of its repair job found nothing wrong, or a later one serviced the missed unit. */
  repaired: boolean;
  repairJob?: Job;
}
export interface Part {
  id: string;
  job: Job;
  blocking: boolean;
  removed: boolean;
  receivedAt?: number;
  usedAs?: string;
}
export interface Quote {
  id: string;
  job: Job;
  state: 'sent' | 'accepted' | 'declined' | 'withdrawn';
  answeredAt?: number;
}

export const isAhead = (visit: Visit) => !visit.cancelled && visit.workedAt === undefined;
export const isThere = (unit: Unit) => !unit.removed && !unit.site.removed;

export class Ledger {
  sites: Site[] = [];
  units: Unit[] = [];
  jobs: Job[] = [];
  visits: Visit[] = [];
  /** Until they are dismissed or corrected. */
  faults: Fault[] = [];
  parts: Part[] = [];
  quotes: Quote[] = [];
  usedParts: { id: string; unitId: string }[] = [];
  /** What has gone to the invoicing system. An ordered part that was used is there under both ids. */
  invoiced = new Set<string>();

  get openJobs() {
    return this.jobs.filter(({ ended, site }) => !ended && !site.removed);
  }

  visitsOf = (job: Job) => this.visits.filter((visit) => visit.job === job);
  isBooked = (job: Job) => this.visitsOf(job).some(isAhead);
  isVisitedSince = (job: Job, moment: number) =>
    this.visitsOf(job).some(({ workedAt, serviced }) => serviced?.length > 0 && workedAt > moment);
  isVisited = (job: Job) => this.visitsOf(job).some(({ report }) => report);
  awaitedParts = (job: Job) =>
    this.parts.filter(
      (part) => part.job === job && part.blocking && !part.removed && !part.receivedAt,
    );
  /** A plan is served by any visit to its unit, of the job that was made for it. */
  isPlanBooked = (unit: Unit) =>
    this.visitsOf(unit.plan.job).some((visit) => isAhead(visit) && visit.units.includes(unit));
  isUnanswered = (job: Job) => this.quotes.some((one) => one.job === job && one.state === 'sent');

  /** A job that has had no visit may wait for its customer's answer first. */
  wantsVisit(job: Job) {
    if (this.isBooked(job)) return false;
    if (job.calls.some((moment) => !this.isVisitedSince(job, moment))) return true;
    return !job.waived && !this.isVisited(job) && !this.isUnanswered(job);
  }

  canClose = (job: Job) =>
    !this.isBooked(job) && this.awaitedParts(job).length === 0 && !this.isUnanswered(job);

  /** Whether the work behind an invoicing line has been carried out. */
  isDone(id: string) {
    const quote = this.quotes.find((one) => one.id === id);
    const part = this.parts.find((one) => one.id === id);
    if (quote) {
      const { job, state, answeredAt } = quote;
      return (
        state === 'accepted' && (this.isVisitedSince(job, answeredAt) || job.ended === 'closed')
      );
    }
    if (part) {
      const { job, receivedAt, removed, usedAs } = part;
      if (!receivedAt || removed || usedAs) return false;
      if (job.ended === 'closed' || this.isVisitedSince(job, receivedAt)) return true;
      return this.isVisitedSince(job, 0) && this.canClose(job) && !this.wantsVisit(job);
    }
    const isReported = this.visits.some((visit) => visit.id === id && visit.report);
    return isReported || this.usedParts.some((used) => used.id === id);
  }
}
