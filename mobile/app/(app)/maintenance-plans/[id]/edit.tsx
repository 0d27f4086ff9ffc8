import { EditPlanForm } from '@/components/kit/maintenance/PlanForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('maintenancePlan', '/maintenance-plans', EditPlanForm);
