import type { ReactElement } from 'react';
import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function PlanVisitScreen(): ReactElement {
  return (
    <RecordGate type="request" param="requestId" back="/requests">
      {(request) => <VisitPlanForm request={request} />}
    </RecordGate>
  );
}
