import { useState, type ReactElement } from 'react';
import { DownloadedDocuments } from '@/components/kit/documents/DownloadedDocuments';
import { RecentVisits } from '@/components/kit/equipment/RecentVisits';
import { FollowUpNotice } from '@/components/kit/followUps/FollowUpNotice';
import { useVisitLock } from '@/components/kit/report/useVisitLock';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsPastFirstDraw } from '@/components/ui/useIsPastFirstDraw';
import { HistoryIcon, InboxIcon, ListChecksIcon, PlusIcon, WrenchIcon } from '@/constants/icons';
import { useWriteLock } from '@/stores/session';
import { JobFacts } from './JobFacts';
import { OtherUnitsSheet, UnitSheet, useUnitOptions } from './SiteSheets';
import { StepCards } from './StepCards';
import type { Step } from './steps';
import { useVisitForm } from './visitForm';

interface JobStepProps {
  /** The steps to list; none where a side pane already does. */
  steps: Step[];
  onOpen: (stepId: string) => void;
}

function UnderTheSteps({ onOpen }: Pick<JobStepProps, 'onOpen'>): ReactElement {
  const { downloaded } = useVisitForm();
  const isReported = useVisitLock(downloaded.id);
  const writeLock = useWriteLock();
  const [adding, setAdding] = useState<'new' | 'known' | null>(null);
  const others = useUnitOptions(downloaded.siteId).filter(
    ({ value }) => !downloaded.units.some(({ id, takenOff }) => id === value && !takenOff),
  );
  const close = (): void => setAdding(null);

  return (
    <>
      <Section title="Found on site" hint={writeLock ?? undefined}>
        <ListGroup>
          {!isReported && others.length > 0 && (
            <ListRow
              disabled={writeLock !== null}
              icon={ListChecksIcon}
              title="Add one of the site's units"
              subtitle={`${others.length} not on this visit`}
              onPress={() => setAdding('known')}
            />
          )}
          {!isReported && (
            <ListRow
              disabled={writeLock !== null}
              icon={PlusIcon}
              title="Add a new unit"
              subtitle="Not in the register yet"
              onPress={() => setAdding('new')}
            />
          )}
          <ListRow
            disabled={writeLock !== null}
            icon={WrenchIcon}
            title="Start another job here"
            subtitle="A new request, with a visit for you"
            href={`/jobs/new?siteId=${downloaded.siteId}`}
          />
        </ListGroup>
      </Section>
      <Section title="Recent visits">
        <Card>
          <RecentVisits siteId={downloaded.siteId} before={downloaded.id} />
        </Card>
      </Section>
      <ListGroup>
        <ListRow
          icon={HistoryIcon}
          title="Changes to this visit"
          href={`/visits/${downloaded.id}/history`}
        />
        {downloaded.request.number !== undefined && (
          <ListRow
            icon={InboxIcon}
            title="Open the request"
            href={`/requests/${downloaded.visit.requestId}`}
          />
        )}
      </ListGroup>
      {adding === 'new' && <UnitSheet onSaved={onOpen} onClose={close} />}
      {adding === 'known' && <OtherUnitsSheet options={others} onAdded={onOpen} onClose={close} />}
    </>
  );
}

export function JobStep({ steps, onOpen }: JobStepProps): ReactElement {
  const { downloaded } = useVisitForm();
  const isOpen = useIsPastFirstDraw();
  return (
    <Stack>
      <JobFacts />
      <FollowUpNotice ownerId={downloaded.siteId} visitId={downloaded.id} />
      <DownloadedDocuments ownerId={downloaded.siteId} />
      {steps.length > 0 && (
        <Section title="Steps">
          <StepCards steps={steps} onOpen={onOpen} />
        </Section>
      )}
      {isOpen && <UnderTheSteps onOpen={onOpen} />}
    </Stack>
  );
}
