import type { ReactElement } from 'react';
import type { OpenConflict } from '@emw/core/sync/device/types';
import { conflictPlace } from '@/components/kit/conflicts/conflictWords';
import { ReinstateButton } from '@/components/kit/planning/ReinstateButton';
import { visitLinesOf, visitTimeOf } from '@/components/kit/planning/visitLines';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ClipboardCheckIcon, GitMergeIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatRelative } from '@/lib/format';

function VisitToCheck({ visit }: { visit: Labelled<'visit'> }): ReactElement {
  const { id, labels, lateWorkAt, needsCorrection } = visit;
  const title = labels.requestId ?? 'Visit';
  return (
    <Card gap="md" role="group" aria-label={title}>
      <RecordSummary
        icon={ClipboardCheckIcon}
        title={title}
        lines={[
          placeOf(visit),
          visitTimeOf(visit),
          ...visitLinesOf(visit),
          lateWorkAt &&
            `Work arrived after it was cancelled, moved, reassigned or closed: ${formatRelative(lateWorkAt)}`,
        ]}
        badges={
          <>
            {lateWorkAt && <Badge label="Late work" tone="warning" />}
            {needsCorrection && <Badge label="Differs from its report" tone="danger" />}
          </>
        }
      />
      <Row wrap justify="flex-end" align="flex-start">
        {lateWorkAt && (
          <ChangeButton
            label="Mark as seen"
            variant="ghost"
            send={() => postJson(`/visits/${id}/late-work-seen`, { lateWorkAt })}
          />
        )}
        {visit.cancelReason !== null && <ReinstateButton visit={visit} />}
        <Button label="Open visit" variant="soft" href={`/visits/${id}`} />
      </Row>
    </Card>
  );
}

export function QueueFieldWork(): ReactElement {
  return (
    <>
      <Section title="Conflicts">
        <RemoteCards
          list={useRemoteList<OpenConflict>('/conflicts')}
          card={(conflict) => (
            <Card href={`/conflicts/${conflict.id}`}>
              <RecordSummary
                icon={GitMergeIcon}
                title={conflict.subject.label}
                lines={[conflictPlace(conflict)]}
                badges={<Badge label="Two edits disagree" tone="warning" />}
              />
            </Card>
          )}
          empty={<Text color="muted">No edits disagree.</Text>}
        />
      </Section>
      <Section title="Visits to check">
        <RemoteCards
          quiet
          list={useRemoteList<Labelled<'visit'>>('/queue/visits')}
          card={(visit) => <VisitToCheck visit={visit} />}
          empty={<Text color="muted">No work arrived late, and every report is up to date.</Text>}
        />
      </Section>
    </>
  );
}
