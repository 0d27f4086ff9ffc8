import type { ReactElement } from 'react';
import { RecordGate } from '@/components/kit/records/RecordGate';
import { SiteForm } from '@/components/kit/sites/SiteForm';

export default function EditSiteScreen(): ReactElement {
  return (
    <RecordGate type="site" back="/customers">
      {(site) => <SiteForm site={site} />}
    </RecordGate>
  );
}
