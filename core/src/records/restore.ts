import * as z from 'zod';
import type { Invitation, Member } from './accounts';
import { ROLES } from './define';
import * as field from './fields';

/** What became of a proposal that was unanswered in the backup. */
export const PROPOSAL_FATES = {
  sent: 'Still unanswered',
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
} as const;
export type ProposalFate = keyof typeof PROPOSAL_FATES;

export const confirmationsForm = z.object({
  items: z
    .array(
      z.object({
        id: field.id,
        /** For a member whose role is no longer the backup's. */
        role: field.oneOf(ROLES).optional(),
        /** For a proposal. */
        status: field.choice(PROPOSAL_FATES).optional(),
      }),
      'Choose what to confirm.',
    )
    .min(1, 'Choose what to confirm.'),
});
export type Confirmation = z.output<typeof confirmationsForm>['items'][number];

export interface WaitingLink {
  id: string;
  customerName: string;
  siteName: string;
  unitName: string | null;
  expiresAt: string;
}

export interface WaitingProposal {
  id: string;
  number: number;
  title: string;
  customerEmail: string;
  total: string;
  currency: string;
}

/** What waits for an owner's word. Whatever has ended since the restore is left out. */
export interface Unconfirmed {
  members: Member[];
  invitations: Invitation[];
  incidentLinks: WaitingLink[];
  proposals: WaitingProposal[];
}

export interface RestoreReview extends Unconfirmed {
  backupAt: string;
  restoredAt: string;
  /** Of the first request, proposal, pack and package after the restore. */
  firstNumber: number;
  /** They did not wait. */
  owners: Member[];
}

/** `GET /restore`. Null when there is nothing to review. */
export interface RestoreAnswer {
  review: RestoreReview | null;
}

export const countUnconfirmed = (waiting: Unconfirmed): number =>
  waiting.members.length +
  waiting.invitations.length +
  waiting.incidentLinks.length +
  waiting.proposals.length;
