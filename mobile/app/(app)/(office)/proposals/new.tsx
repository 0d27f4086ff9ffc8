import { NewProposal } from '@/components/kit/proposals/ProposalForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('request', '/requests', NewProposal, 'requestId');
