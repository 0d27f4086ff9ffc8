import { ProposalForm } from '@/components/kit/proposals/ProposalForm';
import { proposalTitleOf } from '@/components/kit/proposals/proposalListing';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('proposal', '/proposals', ({ record }) => (
  <ProposalForm
    proposal={record}
    subtitle={proposalTitleOf(record)}
    back={`/proposals/${record.id}`}
  />
));
