import type { ReactElement } from 'react';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { FinishedVisitNotice } from '@/components/kit/planning/FinishedVisitNotice';
import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditVisitScreen(): ReactElement {
  return (
    <RecordGate type="visit" back="/requests">
      {(visit) =>
        isFinished(visit) ? <FinishedVisitNotice visit={visit} /> : <VisitPlanForm visit={visit} />
      }
    </RecordGate>
  );
}
