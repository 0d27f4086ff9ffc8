import { useState, type ReactElement } from 'react';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { DeliveryNotice, toastDelivery } from '@/components/kit/email/DeliveryNotice';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton, WriteButton } from '@/components/kit/records/WriteButtons';
import { placeOf } from '@/components/kit/requests/requestListing';
import { confirm } from '@/components/ui/confirm';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BanIcon, CopyIcon, PhoneIcon, SendIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { pathOf } from '@/lib/api/records';
import { formatDateTime } from '@/lib/format';
import { ProposalLines } from './ProposalLines';
import { badgeOf, proposalTitleOf, type Proposal } from './proposalListing';
import { askAndSend } from './sendProposal';
import { TakeAnswerSheet } from './TakeAnswerSheet';

async function resend({ id, customerEmail }: Proposal): Promise<void> {
  const sure = await confirm({
    title: 'Email this proposal again?',
    message: `${customerEmail} gets a new link, and earlier ones keep working. For another address, copy the proposal.`,
    confirmLabel: 'Send again',
  });
  if (!sure) return;
  toastDelivery(
    'Proposal',
    (await postJson<Proposal>(`${pathOf('proposal', id)}/resend`)).delivery,
  );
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

export function ProposalDetail({ record, remote }: RecordProps<'proposal'>): ReactElement {
  const proposal: Proposal = record;
  const { status, sentAt, verifiedAt, answeredAt, answerNote, delivery } = proposal;
  const [isTakingAnswer, setIsTakingAnswer] = useState(false);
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
            send={() => askAndSend(proposal)}
          />
        )
      }
      remote={remote}
      facts={[
        { label: 'Status', value: badgeOf(proposal) },
        { label: 'Request', value: recordLink(proposal.labels.requestId, requestPath), full: true },
        { label: 'Customer and site', value: placeOf(proposal), full: true },
        ...factsOf('proposal', proposal, { currency: null, lines: null }),
        { label: 'Sent on', value: sentAt && formatDateTime(sentAt) },
        { label: 'Last emailed', value: delivery?.sentAt && formatDateTime(delivery.sentAt) },
        { label: 'Email confirmed', value: verifiedAt && formatDateTime(verifiedAt) },
        { label: 'Answered on', value: answeredAt && formatDateTime(answeredAt) },
        { label: 'Taken by phone by', value: proposal.labels.answerTakenBy },
        { label: 'Note on the answer', value: answerNote, full: true },
      ]}
    >
      <DeliveryNotice
        delivery={delivery}
        refresh={remote?.retry}
        advice="Email it again. If the address is wrong, copy it to a new draft and withdraw this one."
      />
      <ProposalLines proposal={proposal} />
      <Stack gap="sm">
        {status === 'sent' && (
          <>
            <WriteButton
              label="Record a phone answer"
              icon={PhoneIcon}
              variant="secondary"
              onPress={() => setIsTakingAnswer(true)}
            />
            <ChangeButton
              label="Email again"
              icon={SendIcon}
              variant="soft"
              send={() => resend(proposal)}
            />
          </>
        )}
        {status !== 'draft' && (
          <WriteButton
            label="Copy to a new draft"
            icon={CopyIcon}
            variant="soft"
            href={`${pathOf('proposal', proposal.id)}/copy`}
          />
        )}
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
      {isTakingAnswer && (
        <TakeAnswerSheet proposal={proposal} onClose={() => setIsTakingAnswer(false)} />
      )}
    </RecordDetailScreen>
  );
}
