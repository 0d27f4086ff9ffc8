import { useEffect, useState, type ReactElement } from 'react';
import { expiryOf } from '@emw/core/rules/retention';
import { strandedScopesOf } from '@emw/core/sync/device/rescue';
import { scopeNameOf } from '@emw/core/sync/device/subjects';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { idInScope } from '@emw/core/sync/scopes';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { HardDriveIcon, PencilIcon } from '@/constants/icons';
import { formatCount, formatDate } from '@/lib/format';
import { askToKeepStorage } from '@/lib/platform/storage';
import { useDevice } from '@/stores/device';
import { LeaveDevice } from './LeaveDevice';
import { SaveCopyButton } from './SaveCopyButton';
import { scopePathOf } from './scopePath';
import { useBacklog } from './useBacklog';

function storedVisitsOf(engine: DeviceEngine) {
  const stranded = new Set(strandedScopesOf(engine));
  return engine
    .downloadedScopes()
    .filter(({ scope }) => idInScope('visit', scope))
    .map(({ scope, keptAt }) => ({
      scope,
      ...scopeNameOf(engine.view, scope),
      isReady: downloadedVisitOf(engine.view, idInScope('visit', scope) ?? '') !== null,
      until: stranded.has(scope) ? 'its work is sent' : formatDate(expiryOf(keptAt)),
    }));
}

export function StoredHere(): ReactElement {
  const visits = useDevice(storedVisitsOf);
  const draftExpiries = useDevice((engine) => engine.drafts().map(({ expiresAt }) => expiresAt));
  const { unsent } = useBacklog();
  const [isKept, setKept] = useState(true);
  useEffect(() => void askToKeepStorage().then(setKept), []);

  return (
    <Section
      title="On this device"
      hint="Downloads and drafts are kept for seven days. Work already sent leaves at the first sync after that."
    >
      <ListGroup>
        {visits.length === 0 && (
          <ListRow
            icon={HardDriveIcon}
            tone="neutral"
            title="No visits downloaded"
            subtitle="Download them from My day before you travel."
          />
        )}
        {visits.map(({ scope, title, place, isReady, until }) => (
          <ListRow key={scope} href={scopePathOf(scope)} title={title} subtitle={place}>
            <Text variant="caption" color="muted">
              {isReady ? `Kept until ${until}` : 'Not all downloaded yet'}
            </Text>
          </ListRow>
        ))}
        {draftExpiries.length > 0 && (
          <ListRow
            icon={PencilIcon}
            tone="neutral"
            title={formatCount(draftExpiries.length, 'unfinished draft')}
            subtitle={`The oldest is kept until ${formatDate(Math.min(...draftExpiries))}`}
          />
        )}
      </ListGroup>
      {!isKept && (
        <Banner
          tone="neutral"
          icon={HardDriveIcon}
          title="This browser has not promised to keep your data"
          message="It may clear it if the disk runs low. Sync often, or install this app from the browser’s menu."
        />
      )}
      {unsent > 0 && <SaveCopyButton />}
      <LeaveDevice way="clear" />
    </Section>
  );
}
