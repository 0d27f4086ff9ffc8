import type { ReactElement } from 'react';
import { GroupJobs } from '@/components/kit/planning/GroupJobs';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function GroupJobsScreen(): ReactElement {
  return (
    <RecordGate type="site" param="siteId" back="/customers">
      {(site) => <GroupJobs site={site} />}
    </RecordGate>
  );
}
