import { CustomerDetail } from '@/components/kit/customers/CustomerDetail';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('customer', '/customers', CustomerDetail);
