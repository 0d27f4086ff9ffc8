import { toastDelivery } from '@/components/kit/email/DeliveryNotice';
import { confirm } from '@/components/ui/confirm';
import { postJson } from '@/lib/api/json';
import { pathOf } from '@/lib/api/records';
import { proposalTotalOf, type Proposal } from './proposalListing';

export async function askAndSend(proposal: Proposal): Promise<void> {
  const sure = await confirm({
    title: 'Send this proposal?',
    message: `${proposal.customerEmail} gets a link to accept or decline ${proposalTotalOf(proposal)}. Once sent, it can be withdrawn but not changed.`,
    confirmLabel: 'Send proposal',
  });
  if (!sure) return;
  const path = `${pathOf('proposal', proposal.id)}/send`;
  toastDelivery('Proposal', (await postJson<Proposal>(path, { baseRevs: proposal.revs })).delivery);
}
