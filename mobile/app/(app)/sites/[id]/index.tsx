import type { ReactElement } from 'react';
import { RecordGate } from '@/components/kit/records/RecordGate';
import { SiteDetail } from '@/components/kit/sites/SiteDetail';

export default function SiteScreen(): ReactElement {
  return (
    <RecordGate type="site" back="/customers">
      {(site, remote) => <SiteDetail site={site} remote={remote} />}
    </RecordGate>
  );
}
