import * as z from 'zod';
import type { Role } from './define';
import type { Delivery } from './emails';
import * as field from './fields';
import { required } from './fields';
import { workspace } from './register';
import { SUBSCRIPTION_STATUSES, type Stored, type SubscriptionStatus } from './stored';

export const PASSWORD_MIN_LENGTH = 8;
export const CODE_MINUTES = 15;
const LONGEST = 200;
const TOO_LONG = `Use at most ${LONGEST} characters.`;

const email = required('Email', field.email);
const password = z.string('Enter a password.').max(LONGEST, TOO_LONG);
const newPassword = password.min(
  PASSWORD_MIN_LENGTH,
  `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
);
const emailCode = required(
  'Code',
  z
    .string('Enter the six digits from the email.')
    .transform((typed) => typed.replace(/\s/g, ''))
    .refine((digits) => /^\d{6}$/.test(digits), 'Enter the six digits from the email.'),
);

const personName = required('Your name', field.text.max(LONGEST, TOO_LONG));

export const signUpForm = z.object({
  name: personName,
  email,
  password: required('Password', newPassword),
});
export const signInForm = z.object({ email, password: required('Password', password) });
export const verifyForm = z.object({ code: emailCode });

/** `POST /auth/forgot` emails a code, and `POST /auth/reset` trades it for a new session. */
export const forgotPasswordForm = z.object({ email });
export const resetPasswordForm = z.object({
  email,
  code: emailCode,
  password: required('New password', newPassword),
});

export const nameForm = z.object({ name: personName });
export const passwordChangeForm = z.object({
  currentPassword: required('Current password', password),
  password: required('New password', newPassword),
});

/** `POST /account/email` sends a code to the new address, and `/account/email/verify` takes it. */
export const emailChangeForm = z.object({
  email: required('New email', field.email),
  currentPassword: required('Current password', password),
});
export const emailProofForm = z.object({ email, code: emailCode });

export const MOST_SIGN_OUTS = 20;
/** A token's SHA-256 can end its session and do nothing else, so a device may keep it meanwhile. */
export const signOutsForm = z.object({
  tokenHashes: z.array(z.string().regex(/^[0-9a-f]{64}$/)).max(MOST_SIGN_OUTS),
});

/** It names the workspace, so that a stale screen cannot leave another. */
export const departureForm = z.object({
  workspaceId: required('Workspace', field.id),
  /** Leaving opens a new session, which no owner can end. A stolen phone must not get one. */
  currentPassword: required('Your password', password),
  /** The only member's word that the workspace is to be closed. */
  giveUp: z.boolean().default(false),
});
export const acceptanceForm = z.object({ leave: departureForm.optional() });

export const workspaceSetupForm = z.object({
  name: workspace.fields.name,
  currency: workspace.fields.currency,
  timeZone: workspace.fields.timeZone,
});
export const ROLE_NAMES: Record<Role, string> = {
  technician: 'Technician',
  office: 'Office',
  owner: 'Owner',
};
export const roleForm = z.object({ role: required('Role', field.choice(ROLE_NAMES)) });
export const invitationForm = z.object({ email, ...roleForm.shape });

export const subscriptionForm = z.object({
  subscriptionStatus: required('Status', field.oneOf(SUBSCRIPTION_STATUSES)),
});

export type SignUpForm = z.output<typeof signUpForm>;
export type SignInForm = z.output<typeof signInForm>;
export type ResetPasswordForm = z.output<typeof resetPasswordForm>;
export type PasswordChangeForm = z.output<typeof passwordChangeForm>;
export type EmailChangeForm = z.output<typeof emailChangeForm>;
export type EmailProofForm = z.output<typeof emailProofForm>;
export type Departure = z.output<typeof departureForm>;
export type WorkspaceSetupForm = z.output<typeof workspaceSetupForm>;
export type InvitationForm = z.output<typeof invitationForm>;

export interface Member {
  id: string;
  workspaceId: string;
  userId: string;
  name: string;
  email: string;
  role: Role;
  /** Only a verified address becomes a member. */
  emailVerified: true;
  removed: boolean;
}

export interface Invitation {
  id: string;
  email: string;
  role: Role;
  createdAt: string;
  declinedAt: string | null;
  delivery?: Delivery | null;
}

export interface ReceivedInvitation {
  id: string;
  workspaceId: string;
  workspaceName: string;
  role: Role;
  createdAt: string;
}

/** `GET /my-invitations`: every way in which this account can come into a workspace. */
export interface ReceivedInvitations {
  items: ReceivedInvitation[];
  next: null;
  canCreateWorkspace: boolean;
}

export interface SignedInDevice {
  id: string;
  /** Such as "Chrome on Android". */
  device: string;
  /** Null for a session from before this was kept. */
  signedInAt: string | null;
  /** To within an hour. */
  usedAt: string;
  current: boolean;
}

/** On a member's reads, so that an open app learns of a new role at once. */
export const ROLE_HEADER = 'member-role';

/** `GET /subscription`, by the server's clock. */
export interface SubscriptionState {
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: string;
  trialDaysLeft: number;
  /** The app may set the status itself: true in the demo and in tests only. */
  switchable: boolean;
  trialLimits: { emailsPerDay: number; storageMegabytes: number };
  storedMegabytes: number;
  /** Where to ask for a subscription. */
  supportEmail: string | null;
}

export interface Account {
  id: string;
  name: string;
  email: string;
}

/**
 * `GET /me`. Before a workspace is set up or joined, `member` and `workspace` are null. Instead of
 * this, an unverified account gets 403 `email_unverified` (with `email`), a removed member 403
 * `member_removed`, and one who waits after a restore 403 `member_unconfirmed` (both with `memberId`).
 */
export type Me =
  | { account: Account; member: Member; workspace: Stored<'workspace'>; waiting: Waiting }
  | { account: Account; member: null; workspace: null };

/** What waits for this member's answer. */
export interface Waiting {
  invitations: number;
  /** For an owner: the server was restored, and the review is not finished. */
  restoreReview: boolean;
}
