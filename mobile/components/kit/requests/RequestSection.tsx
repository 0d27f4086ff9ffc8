import type { ReactElement } from 'react';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { useRecords } from '@/lib/api/records';
import { requestListingOf } from './requestListing';

const listing = requestListingOf({ withPlace: false });

export function RequestSection({ siteId }: { siteId: string }): ReactElement {
  return (
    <RecordSection
      title="Requests"
      list={useRecords('request', { siteId, limit: 8 })}
      listing={listing}
      empty={{
        title: 'No requests yet',
        message: 'A request is a job to do here, such as a repair or a service.',
      }}
      add={(variant) => (
        <AddButton type="request" under={{ siteId }} label="New request" variant={variant} />
      )}
    />
  );
}
