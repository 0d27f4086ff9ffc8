import { ProposalDetail } from '@/components/kit/proposals/ProposalDetail';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('proposal', '/proposals', ProposalDetail);
