import type { ReactElement } from 'react';
import { ProposalForm } from '@/components/kit/proposals/ProposalForm';
import { proposalTitleOf } from '@/components/kit/proposals/proposalListing';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditProposalScreen(): ReactElement {
  return (
    <RecordGate type="proposal" back="/proposals">
      {(proposal) => (
        <ProposalForm
          proposal={proposal}
          subtitle={proposalTitleOf(proposal)}
          back={`/proposals/${proposal.id}`}
        />
      )}
    </RecordGate>
  );
}
