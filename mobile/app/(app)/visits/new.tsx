import { VisitPlanForm } from '@/components/kit/planning/VisitPlanForm';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute(
  'request',
  '/requests',
  ({ record }) => <VisitPlanForm request={record} />,
  'requestId',
);
