import type { ReactElement } from 'react';
import type { QueueFacts } from '@emw/core/business/dispatch';
import { PRIORITY_NAMES, type RequestStatus } from '@emw/core/records/work';
import { visitNeedsTextOf } from '@emw/core/rules/visitNeeds';
import { joined } from '@emw/core/utils/text';
import { optionsOf } from '@/components/kit/form/options';
import { FilterChips, useFilters, type Filter } from '@/components/kit/records/FilterChips';
import { RemoteRecords } from '@/components/kit/records/RemoteRecords';
import { ACTIVE_STATUSES, REQUEST_STATUS_BADGES } from '@/components/kit/requests/requestBadges';
import { requestListingOf } from '@/components/kit/requests/requestListing';
import { useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { dayOf, formatSlot } from '@/lib/format';

type Queued = Labelled<'request'> & QueueFacts;

const WAITS_FOR: Partial<Record<RequestStatus, string>> = {
  waiting_parts: 'A part must arrive',
  ready_to_close: 'Review and close',
};

function nextOf(request: Queued): string {
  const { nextVisit, awaitsAnswer, visitNeeds, status } = request;
  if (nextVisit) {
    const { startAt, endAt, technicianName } = nextVisit;
    const isLate = dayOf(endAt) < dayOf();
    return joined([formatSlot(startAt, endAt), technicianName, isLate && 'No report yet']);
  }
  if (visitNeeds) return visitNeedsTextOf(request);
  if (awaitsAnswer) return "Waiting for the customer's answer";
  return WAITS_FOR[status] ?? 'A visit is incomplete';
}

const listing = requestListingOf({ withPlace: true, nextOf });

const FILTERS: Filter[] = [
  {
    name: 'status',
    label: 'Status',
    options: ACTIVE_STATUSES.map((value) => ({ value, label: REQUEST_STATUS_BADGES[value].label })),
  },
  { name: 'priority', label: 'Priority', options: optionsOf(PRIORITY_NAMES) },
  {
    name: 'due',
    label: 'Due',
    options: [
      { value: 'overdue', label: 'Overdue' },
      { value: 'today', label: 'Today' },
      { value: 'week', label: 'Within 7 days' },
    ],
  },
];

export function QueueRequests(): ReactElement {
  const chosen = useFilters(FILTERS);
  return (
    <>
      <FilterChips filters={FILTERS} />
      <RemoteRecords
        title="Open requests"
        list={useRemoteList<Queued>('/queue', chosen)}
        listing={listing}
        empty={
          Object.values(chosen).some(Boolean)
            ? { title: 'No request matches', message: 'Set a filter to Any to see more.' }
            : {
                title: 'No open requests',
                message: 'New requests and reported incidents wait here until they are closed.',
              }
        }
      />
    </>
  );
}
