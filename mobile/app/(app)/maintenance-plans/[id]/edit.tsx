import type { ReactElement } from 'react';
import { EditPlanForm } from '@/components/kit/maintenance/PlanForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditPlanScreen(): ReactElement {
  return (
    <RecordGate type="maintenancePlan" back="/maintenance-plans">
      {(plan) => <EditPlanForm plan={plan} />}
    </RecordGate>
  );
}
