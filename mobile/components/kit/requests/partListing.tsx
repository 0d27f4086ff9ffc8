import type { ReactElement } from 'react';
import { joined } from '@emw/core/report/wording';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { PackageIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { PART_STATUS_BADGES } from './requestBadges';

type Part = Labelled<'part'>;

const badgesOf = ({ status, blocking }: Part): ReactElement => (
  <Row wrap gap="xs">
    <Badge {...PART_STATUS_BADGES[status]} />
    {blocking && status !== 'received' && <Badge label="Blocks closing" tone="danger" />}
  </Row>
);

export const partListing: Listing<Part> = {
  icon: PackageIcon,
  columns: [
    { title: 'Part', cell: ({ name }) => name, flex: 3 },
    { title: 'Quantity', cell: ({ qty }) => qty },
    { title: 'Status', cell: badgesOf, flex: 3 },
  ],
  card: (part) => (
    <RecordSummary
      icon={PackageIcon}
      title={part.name}
      lines={[joined([`Quantity ${part.qty}`, part.labels.equipmentId])]}
      badges={badgesOf(part)}
    />
  ),
};
