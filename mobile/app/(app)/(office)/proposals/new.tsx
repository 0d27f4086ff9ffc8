import { RepairQuote } from '@/components/kit/followUps/RepairQuote';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('request', '/requests', RepairQuote, 'requestId');
