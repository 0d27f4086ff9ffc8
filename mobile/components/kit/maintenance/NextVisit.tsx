import { useState, type ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { useIsPageRemoved } from '@/components/kit/removing/removable';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { CalendarClockIcon } from '@/constants/icons';
import { formatSlot } from '@/lib/format';
import { useRole } from '@/stores/session';
import { BookingSheet } from './BookingSheet';
import { resumePlan } from './offers';
import type { Plan } from './planListing';

/** A plan's visit, or the way to one. */
export function NextVisit({ plan }: { plan: Plan }): ReactElement {
  const { id, active, requestId, nextVisit: visit } = plan;
  const [booking, setBooking] = useState(false);
  const isOffice = canCreate(useRole(), 'maintenancePlan');
  const isRemoved = useIsPageRemoved();
  const step = visit ? (
    <WriteButton label="Move visit" variant="soft" href={`/visits/${visit.id}/edit`} />
  ) : active ? (
    <WriteButton label="Generate visit" onPress={() => setBooking(true)} />
  ) : (
    <ChangeButton label="Resume plan" send={() => resumePlan(plan)} />
  );
  return (
    <Section title="Next visit">
      <EmptyState
        icon={CalendarClockIcon}
        title={
          visit
            ? `${formatSlot(visit.startAt, visit.endAt)}, ${visit.technicianName}`
            : 'No visit yet'
        }
        message="The plan moves on to its next date once a report records work on this unit."
        action={
          <Row wrap justify="center">
            {isOffice && !isRemoved && step}
            {requestId && (
              <Button label="Open request" variant="soft" href={`/requests/${requestId}`} />
            )}
          </Row>
        }
      />
      {booking && <BookingSheet planIds={[id]} onClose={() => setBooking(false)} />}
    </Section>
  );
}
