import { CustomerForm } from '@/components/kit/customers/CustomerForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('customer', '/customers', CustomerForm);
