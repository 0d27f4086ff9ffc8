import { UnitForm } from '@/components/kit/equipment/UnitForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('equipment', '/customers', UnitForm);
