import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import {
  documentsToCarry,
  totalSizeOf,
  withSizes,
  type SiteDocument,
} from '@emw/core/sync/device/documents';
import type { ScheduledVisit } from '@emw/core/sync/device/schedule';
import { SyncProgress } from '@/components/kit/sync/SyncSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Facts';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { CloudCheckIcon, CloudDownloadIcon, FileTextIcon } from '@/constants/icons';
import { useRemoteCall } from '@/lib/api/queries';
import { formatBytes, formatBytesOf, formatCount } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';
import { fetchSizes, useDownloadAll } from './useDownloadAll';

function LackingDocuments({ documents }: { documents: SiteDocument[] }): ReactElement {
  const keys = documents.map(({ fileKey }) => fileKey);
  const { data: sized } = useRemoteCall(['/file-sizes', keys], () =>
    withSizes(documents, fetchSizes),
  );
  const size = sized?.length ? ` (${formatBytes(totalSizeOf(sized))})` : '';
  return (
    <IconLine icon={FileTextIcon}>
      {formatCount(documents.length, 'document')} not on this device{size}
    </IconLine>
  );
}

function DocumentProgress({ done, total }: { done: number; total: number }): ReactElement {
  const label = `Downloading documents: ${formatBytesOf(done, total)}`;
  return (
    <Stack gap="xs">
      <Text variant="small">{label}</Text>
      <ProgressBar label={label} value={done} max={total} />
    </Stack>
  );
}

export function OfflineReadiness({ visits }: { visits: ScheduledVisit[] }): ReactElement {
  const online = useOnline();
  const { start, busy, bytes } = useDownloadAll();
  const visitIds = visits.map(({ id }) => id);
  // It stays mounted behind an open visit, where it must not recount on every keystroke.
  const isFocused = useIsFocused();
  const lacking = useDevice((engine) => (isFocused ? documentsToCarry(engine, visitIds) : []));
  const ready = visits.filter(({ answers }) => answers).length;
  const isReady = ready === visits.length && lacking.length === 0;

  return (
    <Card accent gap="md">
      <Row gap="md">
        <IconTile
          icon={isReady ? CloudCheckIcon : CloudDownloadIcon}
          tone={isReady ? 'success' : 'info'}
        />
        <Stack gap="sm" grow>
          <Text variant="strong" role="status">
            {ready} of {visits.length} ready offline
          </Text>
          <ProgressBar label="Visits ready offline" value={ready} max={visits.length} />
        </Stack>
      </Row>
      {!bytes && lacking.length > 0 && <LackingDocuments documents={lacking} />}
      {busy && (bytes ? <DocumentProgress {...bytes} /> : <SyncProgress />)}
      <Button
        label="Download all"
        icon={CloudDownloadIcon}
        variant={isReady ? 'soft' : 'primary'}
        busy={busy}
        disabledReason={online ? null : 'Connection needed to download'}
        onPress={start}
      />
    </Card>
  );
}
