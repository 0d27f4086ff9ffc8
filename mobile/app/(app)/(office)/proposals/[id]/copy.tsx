import { ProposalCopy } from '@/components/kit/proposals/ProposalCopy';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('proposal', '/proposals', ProposalCopy);
