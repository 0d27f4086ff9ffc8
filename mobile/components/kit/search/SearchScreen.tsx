import type { ReactElement } from 'react';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { customerListing } from '@/components/kit/customers/CustomerList';
import { placedUnitListing } from '@/components/kit/equipment/unitListing';
import { proposalListingOf } from '@/components/kit/proposals/proposalListing';
import { useListSearch } from '@/components/kit/records/RecordListScreen';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { requestListingOf } from '@/components/kit/requests/requestListing';
import { siteListing } from '@/components/kit/sites/siteListing';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CalendarClockIcon, SearchIcon } from '@/constants/icons';
import { useRemote } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatSlot } from '@/lib/format';

const visitListing: Listing<Labelled<'visit'>> = {
  icon: CalendarClockIcon,
  columns: [
    { title: 'Visit', cell: ({ labels }) => labels.requestId, flex: 3 },
    { title: 'Site', cell: ({ labels }) => labels.siteId, flex: 2 },
    { title: 'When', cell: ({ startAt, endAt }) => formatSlot(startAt, endAt), flex: 3 },
    { title: 'Status', cell: ({ status }) => <Badge {...VISIT_BADGES[status]} />, flex: 2 },
  ],
  card: ({ labels, startAt, endAt, status }) => (
    <RecordSummary
      icon={CalendarClockIcon}
      title={labels.requestId ?? 'Visit'}
      lines={[labels.siteId, formatSlot(startAt, endAt)]}
      badges={<Badge {...VISIT_BADGES[status]} />}
    />
  ),
  hrefOf: ({ id }) => `/visits/${id}`,
};

const GROUPS = [
  ['requests', 'Requests', requestListingOf({ withPlace: true })],
  ['visits', 'Visits', visitListing],
  ['proposals', 'Proposals', proposalListingOf({ withRequest: true })],
  ['equipment', 'Equipment', placedUnitListing],
  ['customers', 'Customers', customerListing],
  ['sites', 'Sites', siteListing],
] as const;

type Found = Record<(typeof GROUPS)[number][0], { id: string }[]> & { more: string[] };

function Results({ found }: { found: Found }): ReactElement {
  const groups = GROUPS.filter(([key]) => found[key].length > 0);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <>
      {groups.map(([key, title, listing]) => {
        const { columns, card, hrefOf } = listing as unknown as Listing<{ id: string }>;
        return (
          <Section key={key} title={title}>
            <RecordList
              {...{ columns, card, hrefOf }}
              label={title}
              items={found[key]}
              keyOf={({ id }) => id}
              empty={null}
            />
            {found.more.includes(key) && (
              <Text color="muted">There are more. Add a word to narrow them down.</Text>
            )}
          </Section>
        );
      })}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const { typed, onType, q } = useListSearch();
  const remote = useRemote<Found>(q ? '/search' : null, { q });
  return (
    <Screen title="Search" eyebrow="Register">
      <TextField
        label="Search everything"
        hideLabel
        icon={SearchIcon}
        placeholder="Name, serial or reference"
        autoCorrect={false}
        value={typed}
        onChangeText={onType}
      />
      {q ? (
        <RemoteView remote={remote}>{(found) => <Results found={found} />}</RemoteView>
      ) : (
        <Text color="muted">
          Find jobs, units, sites and customers. Part of a word or serial is enough.
        </Text>
      )}
    </Screen>
  );
}
