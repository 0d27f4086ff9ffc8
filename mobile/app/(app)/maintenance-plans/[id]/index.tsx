import type { ReactElement } from 'react';
import { PlanDetail } from '@/components/kit/maintenance/PlanDetail';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function PlanScreen(): ReactElement {
  return (
    <RecordGate type="maintenancePlan" back="/maintenance-plans">
      {(plan, remote) => <PlanDetail plan={plan} remote={remote} />}
    </RecordGate>
  );
}
