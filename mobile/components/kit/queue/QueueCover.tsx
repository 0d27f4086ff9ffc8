import type { ReactElement } from 'react';
import type { EndingCover } from '@emw/core/business/dispatch';
import { unitsInBrief } from '@emw/core/records/names';
import { COVER_NOTICE_DAYS, termNameOf } from '@emw/core/rules/coverage';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RemoteRecords, type Listing } from '@/components/kit/records/RemoteRecords';
import { placeOf } from '@/components/kit/requests/requestListing';
import { ShieldCheckIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { formatDate } from '@/lib/format';

const unitsOf = ({ unitNames, equipmentIds }: EndingCover): string =>
  unitsInBrief(unitNames, equipmentIds.length);

const listing: Listing<EndingCover> = {
  icon: ShieldCheckIcon,
  columns: [
    { title: 'Customer and site', cell: placeOf, flex: 4 },
    { title: 'Cover', cell: termNameOf, flex: 3 },
    { title: 'Units', cell: unitsOf, flex: 4 },
    { title: 'Ends', cell: ({ endsAt }) => formatDate(endsAt), flex: 2 },
  ],
  card: (cover) => (
    <RecordSummary
      icon={ShieldCheckIcon}
      title={placeOf(cover)}
      lines={[`${termNameOf(cover)} ends ${formatDate(cover.endsAt)}`, unitsOf(cover)]}
    />
  ),
  hrefOf: ({ siteId, equipmentIds: [unitId, another] }) =>
    another ? `/sites/${siteId}` : `/equipment/${unitId}`,
};

export function QueueCover(): ReactElement {
  return (
    <RemoteRecords
      title="Cover ending"
      list={useRemoteList<EndingCover>('/queue/cover')}
      listing={listing}
      empty={{
        title: 'No cover ends soon',
        message: `A warranty or contract is listed for its last ${COVER_NOTICE_DAYS} days, or until it is renewed.`,
      }}
    />
  );
}
