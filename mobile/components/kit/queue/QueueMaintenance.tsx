import type { ReactElement } from 'react';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RemoteRecords, type Listing } from '@/components/kit/records/RemoteRecords';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { ClockIcon, InboxIcon, RepeatIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatDate } from '@/lib/format';

type Plan = Labelled<'maintenancePlan'>;

const badgeOf = ({ requestId }: Plan): ReactElement =>
  requestId ? (
    <Badge label="Request open" tone="info" icon={InboxIcon} />
  ) : (
    <Badge label="No visit yet" tone="danger" icon={ClockIcon} />
  );

const listing: Listing<Plan> = {
  icon: RepeatIcon,
  columns: [
    { title: 'Next action', cell: ({ nextAction }) => nextAction, flex: 3 },
    { title: 'Unit', cell: ({ labels }) => labels.equipmentId, flex: 3 },
    { title: 'Customer and site', cell: placeOf, flex: 3 },
    { title: 'Was due', cell: ({ nextDue }) => formatDate(nextDue), flex: 2 },
    { title: 'Status', cell: badgeOf, flex: 2.5 },
  ],
  card: (plan) => (
    <RecordSummary
      icon={RepeatIcon}
      title={plan.nextAction}
      lines={[plan.labels.equipmentId, placeOf(plan), `Was due ${formatDate(plan.nextDue)}`]}
      badges={badgeOf(plan)}
    />
  ),
  hrefOf: ({ id, requestId }) =>
    requestId ? `/requests/${requestId}` : `/maintenance-plans/${id}`,
};

export function QueueMaintenance(): ReactElement {
  return (
    <RemoteRecords
      title="Overdue maintenance"
      list={useRemoteList<Plan>('/queue/maintenance')}
      listing={listing}
      empty={{
        title: 'No maintenance is overdue',
        message: 'A plan appears here the day after it is due.',
      }}
    />
  );
}
