import { PlanDetail } from '@/components/kit/maintenance/PlanDetail';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('maintenancePlan', '/maintenance-plans', PlanDetail);
