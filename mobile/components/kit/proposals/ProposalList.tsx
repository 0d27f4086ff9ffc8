import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PROPOSAL_STATUSES } from '@emw/core/records/proposals';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { useRecords } from '@/lib/api/records';
import { PROPOSAL_BADGES, proposalListingOf } from './proposalListing';

const listing = proposalListingOf({ withRequest: true });

const VIEWS = [
  { value: 'all', label: 'All' },
  ...PROPOSAL_STATUSES.map((value) => ({ value, label: PROPOSAL_BADGES[value].label })),
];

export function ProposalList(): ReactElement {
  const search = useListSearch();
  const { show } = useLocalSearchParams();
  const status = PROPOSAL_STATUSES.find((each) => each === show);
  return (
    <RecordListScreen
      eyebrow="Business"
      title="Proposals"
      search={{ ...search, placeholder: 'Title, reference, line or email' }}
      filters={
        <ChipChoice
          label="Show"
          options={VIEWS}
          value={status ?? 'all'}
          onChange={(value) => router.setParams({ show: value })}
        />
      }
      list={useRecords('proposal', { q: search.q, status })}
      listing={listing}
      empty={{
        title: status ? `No ${status} proposals` : 'No proposals yet',
        message: 'A proposal prices the work of a request. Open the request to write one.',
      }}
      add={(variant) =>
        variant === 'primary' && (
          <Button label="Go to requests" href="/requests" variant={variant} />
        )
      }
    />
  );
}
