import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { Editable } from '@emw/core/records/registry';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { RemoteGate, type RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { pathOf, type Labelled } from '@/lib/api/records';
import { useSession } from '@/stores/session';
import { BLANK_LINE, ProposalLineFields } from './ProposalLineFields';
import type { Proposal } from './proposalListing';

interface ProposalFormProps {
  proposal?: Proposal;
  initial?: Partial<Editable<'proposal'>>;
  /** Keeps its draft apart from that of the request's other new proposals. */
  parentId?: string;
  subtitle: string;
  back: Href;
}

export function ProposalForm({
  proposal,
  initial,
  parentId,
  ...frame
}: ProposalFormProps): ReactElement {
  const editor = useRecordForm('proposal', {
    record: proposal,
    initial,
    parentId: parentId ?? initial?.requestId,
  });
  return (
    <RecordFormScreen
      {...frame}
      editor={editor}
      title={proposal ? 'Edit proposal' : 'New proposal'}
      submitLabel="Save draft"
      inputs={{ lines: <ProposalLineFields form={editor.form} /> }}
    />
  );
}

/** Starts from the email of the request's customer, in the workspace's currency. */
export function NewProposal({ record: request }: RecordProps<'request'>): ReactElement {
  const currency = useSession(({ me }) => me?.workspace.currency);
  const back = pathOf('request', request.id);
  const gate = { title: 'New proposal', back };
  const initial = { requestId: request.id, currency, lines: [BLANK_LINE] };
  return (
    <RemoteGate<Labelled<'site'>> {...gate} path={pathOf('site', request.siteId)}>
      {({ customerId }) => (
        <RemoteGate<Labelled<'customer'>> {...gate} path={pathOf('customer', customerId)}>
          {({ email }) => (
            <ProposalForm
              initial={{ ...initial, customerEmail: email ?? '' }}
              subtitle={request.title}
              back={back}
            />
          )}
        </RemoteGate>
      )}
    </RemoteGate>
  );
}
