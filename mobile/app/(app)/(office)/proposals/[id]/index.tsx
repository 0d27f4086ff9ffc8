import type { ReactElement } from 'react';
import { ProposalDetail } from '@/components/kit/proposals/ProposalDetail';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function ProposalScreen(): ReactElement {
  return (
    <RecordGate type="proposal" back="/proposals">
      {(proposal, remote) => <ProposalDetail proposal={proposal} remote={remote} />}
    </RecordGate>
  );
}
