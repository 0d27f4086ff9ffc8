import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { Badge } from '@/components/ui/Badge';
import { ArchiveIcon, WrenchIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';

type Unit = Labelled<'equipment'>;

/** What tells a unit from others of its name. */
export const unitDetailOf = ({ location, tag, serial }: Unit): string =>
  joined([location, tag, serial && `Serial ${serial}`]);

export const retiredBadge = <Badge label="Retired" icon={ArchiveIcon} />;

export const unitListing: Listing<Unit> = {
  icon: WrenchIcon,
  columns: [
    {
      title: 'Unit',
      cell: (unit) => joined([unitNameOf(unit), unit.retired && 'Retired']),
      flex: 3,
    },
    { title: 'Location', cell: ({ location }) => location, flex: 2 },
    { title: 'Serial number', cell: ({ serial }) => serial, flex: 2 },
  ],
  card: (unit) => (
    <RecordSummary
      icon={WrenchIcon}
      title={unitNameOf(unit)}
      lines={[unitDetailOf(unit)]}
      badges={unit.retired && retiredBadge}
    />
  ),
  hrefOf: ({ id }) => `/equipment/${id}`,
};

export const placeOf = ({ labels }: Unit): string => joined([labels.customerId, labels.siteId]);

/** For lists that span sites. */
export const placedUnitListing: Listing<Unit> = {
  ...unitListing,
  columns: [...unitListing.columns, { title: 'Site', cell: placeOf, flex: 4 }],
  card: (unit) => (
    <RecordSummary
      icon={WrenchIcon}
      title={unitNameOf(unit)}
      lines={[placeOf(unit), unitDetailOf(unit)]}
      badges={unit.retired && retiredBadge}
    />
  ),
};
