import { recordRoute } from '@/components/kit/records/RecordGate';
import { RequestDetail } from '@/components/kit/requests/RequestDetail';

export default recordRoute('request', '/requests', RequestDetail);
