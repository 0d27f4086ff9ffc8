import { PartForm } from '@/components/kit/parts/PartForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('part', '/parts', PartForm);
