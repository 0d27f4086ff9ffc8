import type { SubscriptionStatus } from '../records/stored';
import { DAY_MS, daysOn } from '../utils/calendar';

export const TRIAL_DAYS = 21;

/** Unless the operator sets others. */
export const TRIAL_LIMITS = { emailsPerDay: 200, storageMegabytes: 2048 };
export type TrialLimits = typeof TRIAL_LIMITS;

export const storageTextOf = (megabytes: number): string =>
  megabytes < 1024 ? `${Math.ceil(megabytes)} MB` : `${Number((megabytes / 1024).toFixed(1))} GB`;

/** How many days before its end a trial is warned of. */
export const TRIAL_WARNING_DAYS = 5;

export interface Subscription {
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: string;
}

export const trialEndFrom = (start: Date): string => daysOn(start, TRIAL_DAYS);

/** A part of a day counts as a day. */
export const trialDaysLeft = ({ trialEndsAt }: { trialEndsAt: string }, now: Date): number =>
  Math.max(0, Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / DAY_MS));

/** The stored status stays `trial` when the trial runs out; this is the one in force. */
export function subscriptionStatusAt(subscription: Subscription, now: Date): SubscriptionStatus {
  const { subscriptionStatus } = subscription;
  const hasRunOut = subscriptionStatus === 'trial' && trialDaysLeft(subscription, now) === 0;
  return hasRunOut ? 'expired' : subscriptionStatus;
}
