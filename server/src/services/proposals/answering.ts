import { proposalReferenceOf, type ProposalAnswer } from '@emw/core/records/proposals';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { proposalLinks, proposalPasses } from '../../models/proposals';
import { redeemCode, sendCustomerCode } from '../accounts/codes';
import { hashToken, newToken } from '../accounts/tokens';
import { customerOf, linkInactive, openFirm, type Firm } from '../customers/firm';
import { notify, officeMemberIds } from '../notifications/notify';
import { requireConfirmed } from '../restore/unconfirmed';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { withWriteLock } from '../../base/write/context';
import { loadProposal, stampProposal, type Proposal } from './sending';

/** How long a right code keeps the proposal open in the browser that entered it. */
const PASS_MINUTES = 30;

export interface OpenedProposal {
  firm: Firm;
  proposal: Proposal;
  site?: Row<'site'>;
  /** Whether this browser has entered the code. Until then it is shown nothing of the proposal. */
  isVerified: boolean;
}

export async function openProposal(
  dependencies: Dependencies,
  token: string,
  pass = '',
): Promise<OpenedProposal> {
  const { db, now } = dependencies;
  const [link] = await db
    .select()
    .from(proposalLinks)
    .where(eq(proposalLinks.tokenHash, hashToken(token)));
  if (!link) throw linkInactive();
  const rows = new RowCache(db, link.workspaceId);
  const proposal = await loadProposal(rows, link.proposalId);
  if (proposal.status === 'withdrawn') throw linkInactive();
  await requireConfirmed(db, link.workspaceId, proposal.id);
  const isThisPass = and(
    eq(proposalPasses.passHash, hashToken(pass)),
    eq(proposalPasses.workspaceId, link.workspaceId),
    eq(proposalPasses.proposalId, link.proposalId),
    gt(proposalPasses.expiresAt, now().toISOString()),
  );
  const isVerified = (await db.$count(proposalPasses, isThisPass)) > 0;
  const [request] = await rows.loadIds('request', [proposal.requestId]);
  const [site] = await rows.loadIds('site', [request?.siteId ?? '']);
  return { firm: await openFirm(dependencies, rows), proposal, site, isVerified };
}

/** The same for each of a proposal's links. */
export const codeSubjectOf = ({ firm, proposal }: OpenedProposal): string =>
  `proposal:${firm.id}:${proposal.id}`;

export const sendProposalCode = (
  dependencies: Dependencies,
  opened: OpenedProposal,
): Promise<void> =>
  sendCustomerCode(dependencies, opened.firm.id, {
    subject: codeSubjectOf(opened),
    to: opened.proposal.customerEmail,
    purpose: `open the proposal from ${opened.firm.name}`,
  });

/** Trades the emailed code for a pass. The browser that holds `mark` may do so twice. */
export async function verifyCustomer(
  dependencies: Dependencies,
  opened: OpenedProposal,
  code: string,
  mark?: string,
): Promise<string> {
  await redeemCode(dependencies, codeSubjectOf(opened), code, mark && hashToken(mark));
  const pass = newToken();
  await withWriteLock(dependencies, customerOf(opened.firm), async (context) => {
    const { tx, rows, workspaceId, now } = context;
    const proposal = await loadProposal(rows, opened.proposal.id);
    const expiresAt = new Date(Date.parse(now) + PASS_MINUTES * 60_000).toISOString();
    await tx.delete(proposalPasses).where(lt(proposalPasses.expiresAt, now));
    await tx
      .insert(proposalPasses)
      .values({ passHash: hashToken(pass), workspaceId, proposalId: proposal.id, expiresAt });
    if (proposal.status === 'sent') await stampProposal(context, proposal, { verifiedAt: now });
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
        subjectId: proposal.id,
        message: `The customer ${answer} proposal ${proposalReferenceOf(proposal.number)} for "${proposal.title}".`,
      },
    ]);
  });
}
