import { recordRoute } from '@/components/kit/records/RecordGate';
import { RequestForm } from '@/components/kit/requests/RequestForm';

export default recordRoute('request', '/requests', RequestForm);
