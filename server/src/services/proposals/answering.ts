import { proposalReferenceOf, type ProposalAnswer } from '@emw/core/records/proposals';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { proposalLinks } from '../../models/proposals';
import { redeemCode, sendCode } from '../accounts/codes';
import { hashToken, newToken } from '../accounts/tokens';
import { customerOf, linkInactive, openFirm, type Firm } from '../customers/firm';
import { notify, officeMemberIds } from '../notifications/notify';
import { requireConfirmed } from '../restore/unconfirmed';
import { RowCache } from '../../base/records/rowCache';
import { withWriteLock } from '../../base/write/context';
import { loadProposal, stampProposal, type Proposal } from './sending';

/** How long a right code keeps the proposal open in the browser that entered it. */
export const PASS_MINUTES = 30;

export interface OpenedProposal {
  firm: Firm;
  proposal: Proposal;
  tokenHash: string;
  /** Whether this browser has entered the code. Until then it is shown nothing of the proposal. */
  isVerified: boolean;
}

export async function openProposal(
  dependencies: Dependencies,
  token: string,
  pass = '',
): Promise<OpenedProposal> {
  const { db, now } = dependencies;
  const tokenHash = hashToken(token);
  const [link] = await db
    .select()
    .from(proposalLinks)
    .where(eq(proposalLinks.tokenHash, tokenHash));
  if (!link) throw linkInactive();
  const rows = new RowCache(db, link.workspaceId);
  const proposal = await loadProposal(rows, link.proposalId);
  if (proposal.status === 'withdrawn') throw linkInactive();
  await requireConfirmed(db, link.workspaceId, proposal.id);
  const isVerified =
    link.passHash === hashToken(pass) && (link.passExpiresAt ?? '') > now().toISOString();
  return { firm: await openFirm(dependencies, rows), proposal, tokenHash, isVerified };
}

const codeSubjectOf = ({ tokenHash }: OpenedProposal): string => `proposal:${tokenHash}`;

export const sendProposalCode = (
  dependencies: Dependencies,
  opened: OpenedProposal,
): Promise<void> =>
  sendCode(dependencies, {
    subject: codeSubjectOf(opened),
    to: opened.proposal.customerEmail,
    purpose: `open the proposal from ${opened.firm.name}`,
  });

/** Trades the emailed code for a pass. */
export async function verifyCustomer(
  dependencies: Dependencies,
  opened: OpenedProposal,
  code: string,
): Promise<string> {
  await redeemCode(dependencies, codeSubjectOf(opened), code);
  const pass = newToken();
  await withWriteLock(dependencies, customerOf(opened.firm), async (context) => {
    const passExpiresAt = new Date(Date.parse(context.now) + PASS_MINUTES * 60_000).toISOString();
    await context.tx
      .update(proposalLinks)
      .set({ passHash: hashToken(pass), passExpiresAt })
      .where(eq(proposalLinks.tokenHash, opened.tokenHash));
    const proposal = await loadProposal(context.rows, opened.proposal.id);
    if (proposal.status !== 'sent') return;
    await stampProposal(context, proposal, { verifiedAt: context.now });
  });
  return pass;
}

/** The first answer stands. The same one again, as from a double tap, changes nothing. */
export async function answerProposal(
  dependencies: Dependencies,
  opened: OpenedProposal,
  answer: ProposalAnswer,
): Promise<void> {
  if (!opened.isVerified) {
    const message = 'Your answer was not sent. Confirm your email with a new code, then answer.';
    throw new ApiError(403, 'code_required', message);
  }
  await withWriteLock(dependencies, customerOf(opened.firm), async (context) => {
    const proposal = await loadProposal(context.rows, opened.proposal.id);
    if (proposal.status === answer) return;
    if (proposal.answeredAt) {
      const message = `This proposal was already ${proposal.status}, so this answer was not sent.`;
      throw new ApiError(409, 'proposal_answered', message);
    }
    if (proposal.status !== 'sent') throw linkInactive();
    await stampProposal(context, proposal, { status: answer, answeredAt: context.now });
    await notify(context, [
      {
        to: await officeMemberIds(context),
        kind: 'proposal_answered',
        targetType: 'request',
        targetId: proposal.requestId,
        message: `The customer ${answer} proposal ${proposalReferenceOf(proposal.number)} for "${proposal.title}".`,
      },
    ]);
  });
}
