import type { ReactElement } from 'react';
import { canRead } from '@emw/core/records/permissions';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';
import { proposalListingOf } from './proposalListing';

const listing = proposalListingOf({ withRequest: false });

/** A request's proposals, for the office. */
export function ProposalSection({
  request,
}: {
  request: Labelled<'request'>;
}): ReactElement | null {
  const under = { requestId: request.id };
  const isShown = canRead(useRole(), 'proposal');
  const list = useRecords('proposal', isShown ? under : null);
  const isClosed = request.status === 'closed';
  if (!isShown || (isClosed && !list.data?.length)) return null;
  return (
    <RecordSection
      title="Proposals"
      list={list}
      listing={listing}
      empty={{
        title: 'No proposals',
        message: 'Price the work, and the customer accepts or declines it online.',
      }}
      add={(variant) =>
        !isClosed && (
          <AddButton type="proposal" under={under} label="New proposal" variant={variant} />
        )
      }
    />
  );
}
