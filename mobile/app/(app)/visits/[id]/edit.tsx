import { isFinished } from '@emw/core/rules/finishedVisits';
import { FinishedVisitNotice } from '@/components/kit/planning/FinishedVisitNotice';
import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('visit', '/requests', ({ record }) =>
  isFinished(record) ? <FinishedVisitNotice visit={record} /> : <VisitPlanForm visit={record} />,
);
