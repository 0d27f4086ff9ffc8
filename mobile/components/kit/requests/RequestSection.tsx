import type { ReactElement } from 'react';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { useRecords } from '@/lib/api/records';
import { requestListingOf } from './requestListing';

const listing = requestListingOf({ withPlace: false });

/** The requests of a site, or of one of its units. */
export function RequestSection({
  siteId,
  unitId,
}: {
  siteId: string;
  unitId?: string;
}): ReactElement {
  const under = { siteId, ...(unitId && { unitId }) };
  return (
    <RecordSection
      title="Requests"
      list={useRecords('request', unitId ? { equipmentIds: unitId } : { siteId })}
      listing={listing}
      empty={{
        title: 'No requests yet',
        message: 'A request is a job to do here, such as a repair or a service.',
      }}
      add={(variant) => (
        <AddButton type="request" under={under} label="New request" variant={variant} />
      )}
    />
  );
}
