import { proposalReferenceOf } from '@emw/core/records/proposals';
import type { EmailKind } from '../../base/outbox/kinds';
import { RowCache } from '../../base/records/rowCache';
import type { Dependencies } from '../../dependencies';
import { proposalLinks } from '../../models/proposals';
import { hashToken, newToken } from '../accounts/tokens';
import { tellOfDelivery } from '../notifications/deliveries';
import { loadProposal, proposalPathOf } from './sending';

/** Each try makes a link of its own, and every one of them works. */
export const PROPOSAL_EMAIL: EmailKind<Dependencies> = {
  async write({ db, config }, email) {
    const [workspaceId, proposalId] = [String(email.workspaceId), String(email.details.id)];
    const rows = new RowCache(db, workspaceId);
    const proposal = await loadProposal(rows, proposalId);
    const [firm] = await rows.loadIds('workspace', [workspaceId]);
    if (!firm || proposal.status !== 'sent') return 'obsolete';
    const token = newToken();
    await db.insert(proposalLinks).values({ tokenHash: hashToken(token), workspaceId, proposalId });
    const url = config.publicUrl + proposalPathOf(token);
    return {
      subject: `Proposal ${proposalReferenceOf(proposal.number)} from ${firm.name}`,
      replyTo: firm.email ?? undefined,
      text: `${firm.name} has sent you a proposal. Read it, then accept or decline it, here:\n\n${url}\n\nThe page first emails you a code, to check that it is you. You need no account.`,
    };
  },

  async follow(context, email) {
    const { id, number } = await loadProposal(context.rows, String(email.details.id));
    const target = { targetType: 'proposal' as const, targetId: id, subjectId: id };
    await tellOfDelivery(context, email, `Proposal ${proposalReferenceOf(number)}`, target);
  },
};
