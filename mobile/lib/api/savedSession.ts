import * as z from 'zod';
import { ROLES } from '@emw/core/records/define';
import { SUBSCRIPTION_STATUSES } from '@emw/core/records/stored';
import { readSecret, removeSecret, watchSecret, writeSecret } from '@/lib/platform/secrets';

const STORED_AS = 'session';

// A phone's secure store is meant for about 2 kB, so only these fields are kept, with names cut.
const name = z.string().transform((text) => text.slice(0, 120));

export const knownMe = z.object({
  member: z.object({ id: z.string(), name, email: z.string(), role: z.enum(ROLES) }),
  workspace: z.object({
    id: z.string(),
    name,
    currency: z.string(),
    timeZone: z.string(),
    trialEndsAt: z.string(),
    subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  }),
});

const session = z.object({
  /** How far the person has come. It stays `member` when the sign-in expires or they are removed. */
  stage: z.enum(['signed_out', 'unverified', 'no_workspace', 'unconfirmed', 'member']),
  token: z.string().nullable(),
  email: z.string().nullable(),
  /** Set exactly while `stage` is `member`. */
  me: knownMe.nullable(),
  /** The server refused the token: this member's local work waits for them to sign in again. */
  expired: z.boolean(),
  /** The server said that this person was removed from their workspace. */
  removed: z.boolean(),
  /** The workspace whose owner has yet to confirm this member, after a restore. */
  unconfirmedIn: z.string().nullable().default(null),
  invitations: z.number().default(0),
  restoreReview: z.boolean().default(false),
});
export type Session = z.output<typeof session>;

export const SIGNED_OUT: Session = {
  stage: 'signed_out',
  token: null,
  email: null,
  me: null,
  expired: false,
  removed: false,
  unconfirmedIn: null,
  invitations: 0,
  restoreReview: false,
};

export function loadSession(): Session {
  try {
    return session.parse(JSON.parse(readSecret(STORED_AS) ?? ''));
  } catch {
    return SIGNED_OUT;
  }
}

export function saveSession(next: Session): void {
  if (next.stage === 'signed_out') void removeSecret(STORED_AS);
  else writeSecret(STORED_AS, JSON.stringify(next));
}

export const watchSavedSession = (onChange: () => void): void => watchSecret(STORED_AS, onChange);
