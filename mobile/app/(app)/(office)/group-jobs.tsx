import { GroupJobs } from '@/components/kit/planning/GroupJobs';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('site', '/customers', GroupJobs, 'siteId');
