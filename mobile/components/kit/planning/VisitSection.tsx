import { useState, type ReactElement } from 'react';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { useWritableFields } from '@/components/kit/records/useWritableFields';
import { AddButton, EditButton, WriteButton } from '@/components/kit/records/WriteButtons';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useIsWide } from '@/components/ui/useIsWide';
import { CalendarClockIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { CancelVisitSheet } from './CancelVisitSheet';
import { ReinstateButton } from './ReinstateButton';
import { checklistNamesOf, visitLinesOf, visitTimeOf } from './visitLines';

interface PlannedVisitProps {
  visit: Labelled<'visit'>;
  isClosed: boolean;
}

function PlannedVisit({ visit, isClosed }: PlannedVisitProps): ReactElement {
  const { id, status, instructions, cancelReason } = visit;
  const slot = visitTimeOf(visit);
  const wide = useIsWide();
  const [cancelling, setCancelling] = useState(false);
  const writable = useWritableFields('visit', visit);
  const cancels = writable.includes('cancelReason');
  const isStillToDo = cancelReason === null && !isFinished(visit);
  const reinstates = cancels && cancelReason !== null && (isFinished(visit) || !isClosed);
  return (
    <Card gap="md" role="group" aria-label={slot}>
      <RecordSummary
        icon={CalendarClockIcon}
        title={slot}
        lines={[
          ...visitLinesOf(visit),
          checklistNamesOf(visit),
          instructions && `Instructions: ${instructions}`,
        ]}
        badges={<Badge {...VISIT_BADGES[status]} />}
      />
      <Row wrap justify="flex-end" align="flex-start">
        {cancels && isStillToDo && (
          <WriteButton label="Cancel visit" variant="ghost" onPress={() => setCancelling(true)} />
        )}
        {reinstates && <ReinstateButton visit={visit} />}
        {isStillToDo && writable.includes('startAt') && (
          <EditButton type="visit" record={visit} label="Edit visit" variant="ghost" />
        )}
        <Button
          label="Open visit"
          variant="soft"
          href={`/visits/${id}`}
          style={!wide && { flexGrow: 1 }}
        />
      </Row>
      {cancelling && <CancelVisitSheet visit={visit} onClose={() => setCancelling(false)} />}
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
      <RemoteCards
        list={visits}
        quiet={visits.offline}
        card={(visit) => <PlannedVisit visit={visit} isClosed={request.status === 'closed'} />}
        empty={
          <EmptyState
            icon={CalendarClockIcon}
            title="No visit planned"
            message="A planned visit appears in its technician's My day."
            action={planButton('primary')}
          />
        }
      />
    </Section>
  );
}
