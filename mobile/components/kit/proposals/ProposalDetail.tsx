import type { ReactElement } from 'react';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { confirm } from '@/components/ui/confirm';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { BanIcon, SendIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { pathOf } from '@/lib/api/records';
import { formatDateTime } from '@/lib/format';
import { ProposalLines } from './ProposalLines';
import {
  PROPOSAL_BADGES,
  proposalTitleOf,
  proposalTotalOf,
  type Proposal,
} from './proposalListing';

async function send(proposal: Proposal): Promise<void> {
  const sure = await confirm({
    title: 'Send this proposal?',
    message: `${proposal.customerEmail} gets a link to accept or decline ${proposalTotalOf(proposal)}. Once sent, it can be withdrawn but not changed.`,
    confirmLabel: 'Send proposal',
  });
  if (!sure) return;
  await postJson(`${pathOf('proposal', proposal.id)}/send`, { baseRevs: proposal.revs });
  toast.success('Proposal sent');
}

async function withdraw({ id, status }: Proposal): Promise<void> {
  const sure = await confirm({
    title: 'Withdraw this proposal?',
    message:
      status === 'sent'
        ? "The customer's link stops working, and the proposal no longer blocks closing."
        : 'It stays on the request, but can no longer be edited or sent.',
    confirmLabel: 'Withdraw proposal',
    destructive: true,
  });
  if (sure) await postJson(`${pathOf('proposal', id)}/withdraw`);
}

export function ProposalDetail({
  record: proposal,
  remote,
}: RecordProps<'proposal'>): ReactElement {
  const { status, sentAt, verifiedAt, answeredAt } = proposal;
  const requestPath = pathOf('request', proposal.requestId);
  return (
    <RecordDetailScreen
      title={proposalTitleOf(proposal)}
      subtitle={`Proposal ${proposalReferenceOf(proposal.number)}`}
      back={requestPath}
      actions={status === 'draft' && <EditButton type="proposal" record={proposal} />}
      footer={
        status === 'draft' && (
          <ChangeButton
            label="Send to customer"
            icon={SendIcon}
            size="large"
            send={() => send(proposal)}
          />
        )
      }
      remote={remote}
      facts={[
        { label: 'Status', value: <Badge {...PROPOSAL_BADGES[status]} /> },
        { label: 'Request', value: recordLink(proposal.labels.requestId, requestPath), full: true },
        { label: 'Customer and site', value: placeOf(proposal), full: true },
        ...factsOf('proposal', proposal, { currency: null, lines: null }),
        { label: 'Sent on', value: sentAt && formatDateTime(sentAt) },
        { label: 'Email confirmed', value: verifiedAt && formatDateTime(verifiedAt) },
        { label: 'Answered on', value: answeredAt && formatDateTime(answeredAt) },
      ]}
    >
      <ProposalLines proposal={proposal} />
      <Stack gap="sm">
        {(status === 'draft' || status === 'sent') && (
          <ChangeButton
            label="Withdraw"
            icon={BanIcon}
            variant="dangerSoft"
            send={() => withdraw(proposal)}
          />
        )}
        <Text variant="small" color="muted">
          A proposal never creates an invoice or takes a payment.
        </Text>
      </Stack>
    </RecordDetailScreen>
  );
}
