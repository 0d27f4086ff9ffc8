import { isFinished } from '@emw/core/rules/finishedVisits';
import { CancelledVisitNotice } from '@/components/kit/planning/CancelledVisitNotice';
import { FinishedVisitNotice } from '@/components/kit/planning/FinishedVisitNotice';
import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('visit', '/requests', ({ record }) => {
  if (isFinished(record)) return <FinishedVisitNotice visit={record} />;
  if (record.cancelReason !== null) return <CancelledVisitNotice visit={record} />;
  return <VisitPlanForm visit={record} />;
});
