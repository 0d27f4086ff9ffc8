import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { Editable } from '@emw/core/records/registry';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { RemoteGate, type RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { pathOf, type Labelled } from '@/lib/api/records';
import { attempt } from '@/lib/attempt';
import { useSession } from '@/stores/session';
import { BLANK_LINE, ProposalLineFields } from './ProposalLineFields';
import type { Proposal } from './proposalListing';
import { askAndSend } from './sendProposal';

interface ProposalFormProps {
  proposal?: Proposal;
  initial?: Partial<Editable<'proposal'>>;
  /** Keeps its draft apart from that of the request's other new proposals. */
  parentId?: string;
  /** It lacks only its price, so that field has the focus and saving goes on to send it. */
  isFilledIn?: boolean;
  subtitle: string;
  back: Href;
}

function openAndSend(saved: Proposal): void {
  router.replace(pathOf('proposal', saved.id));
  void attempt('Not sent', () => askAndSend(saved));
}

export function ProposalForm({
  proposal,
  initial,
  parentId,
  isFilledIn,
  ...frame
}: ProposalFormProps): ReactElement {
  const editor = useRecordForm('proposal', {
    record: proposal,
    initial,
    parentId: parentId ?? initial?.requestId,
    onSaved: isFilledIn ? openAndSend : undefined,
  });
  return (
    <RecordFormScreen
      {...frame}
      editor={editor}
      title={proposal ? 'Edit proposal' : 'New proposal'}
      submitLabel={isFilledIn ? 'Save and send' : 'Save draft'}
      inputs={{ lines: <ProposalLineFields form={editor.form} focusesPrice={isFilledIn} /> }}
    />
  );
}

/** Starts from the email of the request's customer, in the workspace's currency. `line` says what to price. */
export function NewProposal({
  record: request,
  line,
}: RecordProps<'request'> & { line?: string }): ReactElement {
  const currency = useSession(({ me }) => me?.workspace.currency);
  const back = pathOf('request', request.id);
  const gate = { title: 'New proposal', back };
  const initial = { requestId: request.id, currency, lines: [{ ...BLANK_LINE, text: line ?? '' }] };
  return (
    <RemoteGate<Labelled<'site'>> {...gate} path={pathOf('site', request.siteId)}>
      {({ customerId }) => (
        <RemoteGate<Labelled<'customer'>> {...gate} path={pathOf('customer', customerId)}>
          {({ email }) => (
            <ProposalForm
              initial={{ ...initial, customerEmail: email ?? '' }}
              isFilledIn={line !== undefined}
              subtitle={request.title}
              back={back}
            />
          )}
        </RemoteGate>
      )}
    </RemoteGate>
  );
}
