import type { ReactElement } from 'react';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { AddButton, EditButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { CalendarClockIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { formatSlot } from '@/lib/format';

function PlannedVisit({ visit }: { visit: Labelled<'visit'> }): ReactElement {
  const { id, status, labels, cancelReason } = visit;
  const slot = formatSlot(visit.startAt, visit.endAt);
  return (
    <Card gap="md" role="group" aria-label={slot}>
      <RecordSummary
        icon={CalendarClockIcon}
        title={slot}
        lines={[labels.technicianId, labels.templateVersionId, cancelReason]}
        badges={<Badge {...VISIT_BADGES[status]} />}
      />
      <Row wrap justify="flex-end" align="flex-start">
        <EditButton type="visit" record={visit} label="Edit visit" variant="ghost" />
        <Button label="Open visit" variant="soft" href={`/visits/${id}`} />
      </Row>
    </Card>
  );
}

export function VisitSection({ request }: { request: Labelled<'request'> }): ReactElement {
  const under = { requestId: request.id };
  const visits = useRecords('visit', under);
  const planButton = (variant: ButtonVariant): ReactElement | false =>
    request.status !== 'closed' && (
      <AddButton type="visit" under={under} label="Plan visit" variant={variant} />
    );
  return (
    <Section title="Visits" action={visits.data?.length ? planButton('soft') : null}>
      <RemoteView remote={visits} quiet={visits.offline}>
        {(all) =>
          all.length > 0 ? (
            all.map((visit) => <PlannedVisit key={visit.id} visit={visit} />)
          ) : (
            <EmptyState
              icon={CalendarClockIcon}
              title="No visit planned"
              message="A planned visit appears in its technician's My day."
              action={planButton('primary')}
            />
          )
        }
      </RemoteView>
      {visits.loadMore && (
        <Button label="Load more" variant="secondary" onPress={visits.loadMore} />
      )}
    </Section>
  );
}
