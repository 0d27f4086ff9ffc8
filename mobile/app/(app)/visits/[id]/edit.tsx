import type { ReactElement } from 'react';
import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditVisitScreen(): ReactElement {
  return (
    <RecordGate type="visit" back="/requests">
      {(visit) => <VisitPlanForm visit={visit} />}
    </RecordGate>
  );
}
