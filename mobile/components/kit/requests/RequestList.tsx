import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { useRecords } from '@/lib/api/records';
import { ACTIVE_STATUSES } from './requestBadges';
import { requestListingOf } from './requestListing';

const listing = requestListingOf({ withPlace: true });

const VIEWS = [
  {
    value: 'active',
    label: 'Active',
    status: ACTIVE_STATUSES.join(),
    empty: 'No active requests',
  },
  { value: 'closed', label: 'Closed', status: 'closed', empty: 'No closed requests' },
  { value: 'all', label: 'All', status: undefined, empty: 'No requests yet' },
] as const;

export function RequestList(): ReactElement {
  const search = useListSearch();
  const { show } = useLocalSearchParams();
  const view = VIEWS.find(({ value }) => value === show) ?? VIEWS[0];
  const hasNoSite = useRecords('site', { limit: 1 }).data?.length === 0;
  return (
    <RecordListScreen
      eyebrow="Work"
      title="Requests"
      search={{ ...search, placeholder: 'Title or reference' }}
      filters={
        !hasNoSite && (
          <ChipChoice
            label="Show"
            options={VIEWS}
            value={view.value}
            onChange={(value) => router.setParams({ show: value })}
          />
        )
      }
      list={useRecords('request', { q: search.q, status: view.status })}
      listing={listing}
      empty={{
        title: view.empty,
        message: hasNoSite
          ? 'A request belongs to a site, so a customer and their site come first.'
          : 'A request is a job to do at a site, such as a repair or a service.',
      }}
      add={(variant) =>
        hasNoSite ? (
          <Button label="Go to customers" href="/customers" variant={variant} />
        ) : (
          <AddButton type="request" label="New request" variant={variant} />
        )
      }
    />
  );
}
