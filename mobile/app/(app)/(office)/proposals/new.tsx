import type { ReactElement } from 'react';
import { NewProposal } from '@/components/kit/proposals/ProposalForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function NewProposalScreen(): ReactElement {
  return (
    <RecordGate type="request" param="requestId" back="/requests">
      {(request) => <NewProposal request={request} />}
    </RecordGate>
  );
}
