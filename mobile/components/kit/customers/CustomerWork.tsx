import type { ReactElement } from 'react';
import { canRead } from '@emw/core/records/permissions';
import { proposalListingOf, type Proposal } from '@/components/kit/proposals/proposalListing';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { requestListingOf } from '@/components/kit/requests/requestListing';
import { useRemoteList } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';

const NEWEST = { limit: 8 };
const requestListing = requestListingOf({ withPlace: true });
const proposalListing = proposalListingOf({ withRequest: true });

/** The jobs at all of a customer's sites, and for the office their proposals. */
export function CustomerWork({ customerId }: { customerId: string }): ReactElement {
  const path = pathOf('customer', customerId);
  const readsProposals = canRead(useRole(), 'proposal');
  const requests = useRemoteList<Labelled<'request'>>(`${path}/requests`, NEWEST);
  const proposals = useRemoteList<Proposal>(readsProposals ? `${path}/proposals` : null, NEWEST);
  return (
    <>
      <RecordSection
        title="Requests"
        list={requests}
        listing={requestListing}
        empty={{ title: 'No requests yet', message: 'Open one from the site where the work is.' }}
      />
      {readsProposals && Boolean(requests.data?.length) && (
        <RecordSection
          title="Proposals"
          list={proposals}
          listing={proposalListing}
          empty={{ title: 'No proposals yet', message: 'Write one from its request.' }}
        />
      )}
    </>
  );
}
