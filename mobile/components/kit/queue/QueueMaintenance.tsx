import { useState, type ReactElement } from 'react';
import type { DueCounts, DueSite } from '@emw/core/business/planning';
import { joined } from '@emw/core/utils/text';
import { BookingSheet } from '@/components/kit/maintenance/BookingSheet';
import { useDueSites } from '@/components/kit/maintenance/dueSites';
import { dueBadgeOf } from '@/components/kit/maintenance/planListing';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RemoteRecords, type Listing } from '@/components/kit/records/RemoteRecords';
import { placeOf } from '@/components/kit/requests/requestListing';
import { FigureCards } from '@/components/ui/FigureCards';
import { Text } from '@/components/ui/Text';
import { CalendarDaysIcon, CalendarIcon, ClockIcon, RepeatIcon } from '@/constants/icons';
import { useRemote } from '@/lib/api/queries';
import { formatCount } from '@/lib/format';

type Listed = DueSite & { id: string };

const unitsOf = ({ unitCount }: DueSite): string => formatCount(unitCount, 'unit');
const badgeOf = ({ nextDue }: DueSite): ReactElement => dueBadgeOf({ nextDue, active: true });

const listing: Listing<Listed> = {
  icon: RepeatIcon,
  columns: [
    { title: 'Customer and site', cell: placeOf, flex: 4 },
    { title: 'Next action', cell: ({ title }) => title, flex: 3 },
    { title: 'Units', cell: unitsOf, flex: 1 },
    { title: 'First due', cell: badgeOf, flex: 2.5 },
  ],
  card: (due) => (
    <RecordSummary
      icon={RepeatIcon}
      title={placeOf(due)}
      lines={[joined([due.title, unitsOf(due)])]}
      badges={badgeOf(due)}
    />
  ),
};

export function QueueMaintenance(): ReactElement {
  const sites = useDueSites();
  const counts = useRemote<DueCounts>('/maintenance/due/counts').data;
  const [booking, setBooking] = useState<DueSite | null>(null);
  return (
    <>
      {counts && Boolean(sites.data?.length) && (
        <>
          <FigureCards
            figures={[
              { label: 'Overdue', value: counts.overdue, icon: ClockIcon, tone: 'danger' },
              { label: 'Due this month', value: counts.thisMonth, icon: CalendarIcon },
              { label: 'Due next month', value: counts.nextMonth, icon: CalendarDaysIcon },
            ]}
          />
          <Text variant="small" color="muted">
            These plans have no visit yet. Choose a site to book it, or drag it in the planner.
          </Text>
        </>
      )}
      <RemoteRecords
        title="Maintenance due"
        list={{ ...sites, data: sites.data?.map((due) => ({ ...due, id: due.siteId })) }}
        listing={{ ...listing, onPress: setBooking }}
        empty={{
          title: 'No maintenance to book',
          message: 'A plan appears here in the month before it is due, until it has a visit.',
        }}
      />
      {booking && <BookingSheet planIds={booking.planIds} onClose={() => setBooking(null)} />}
    </>
  );
}
