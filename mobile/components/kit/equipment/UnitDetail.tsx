import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/report/wording';
import { IncidentLinkSection } from '@/components/kit/incidents/IncidentLinkSection';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { RequestSection } from '@/components/kit/requests/RequestSection';
import type { Remote } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatDate } from '@/lib/format';
import { retiredBadge } from './unitListing';

export function UnitDetail({
  unit,
  remote,
}: {
  unit: Labelled<'equipment'>;
  remote: Remote<unknown>;
}): ReactElement {
  const sitePath = `/sites/${unit.siteId}`;
  return (
    <RecordDetailScreen
      title={unitNameOf(unit)}
      subtitle="Unit"
      back={sitePath}
      actions={<EditButton type="equipment" record={unit} />}
      remote={remote}
      facts={[
        { label: 'Status', value: unit.retired && retiredBadge, full: true },
        {
          label: 'Site',
          value: recordLink(joined([unit.labels.customerId, unit.labels.siteId]), sitePath),
          full: true,
        },
        { label: 'Location', value: unit.location, full: true },
        { label: 'Manufacturer', value: unit.manufacturer },
        { label: 'Model', value: unit.model },
        { label: 'Serial number', value: unit.serial },
        { label: 'Tag', value: unit.tag },
        { label: 'Installed', value: unit.installedAt && formatDate(unit.installedAt) },
      ]}
    >
      <RequestSection siteId={unit.siteId} unitId={unit.id} />
      <IncidentLinkSection siteId={unit.siteId} unitId={unit.id} />
    </RecordDetailScreen>
  );
}
