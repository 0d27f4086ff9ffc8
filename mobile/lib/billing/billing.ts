import type { SubscriptionState } from '@emw/core/records/accounts';

/** How a subscription is sold. Each call resolves with the state that the server then holds. */
export interface Billing {
  getStatus(): Promise<SubscriptionState>;
  purchase(): Promise<SubscriptionState>;
  /** Brings back a purchase that was made earlier, or on another device. */
  restore(): Promise<SubscriptionState>;
}
