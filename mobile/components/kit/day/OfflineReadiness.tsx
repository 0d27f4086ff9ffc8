import { useState, type ReactElement } from 'react';
import { downloadAll } from '@emw/core/sync/device/downloadAll';
import type { ScheduledVisit } from '@emw/core/sync/device/schedule';
import { SyncProgress } from '@/components/kit/sync/SyncSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { CloudCheckIcon, CloudDownloadIcon } from '@/constants/icons';
import { workspaceZone } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { device } from '@/stores/device';
import { useSession } from '@/stores/session';

export function OfflineReadiness({ visits }: { visits: ScheduledVisit[] }): ReactElement | null {
  const online = useOnline();
  const memberId = useSession(({ me }) => me?.member.id ?? '');
  const [busy, setBusy] = useState(false);
  if (visits.length === 0) return null;
  const ready = visits.filter(({ answers }) => answers).length;
  const isReady = ready === visits.length;

  async function download(): Promise<void> {
    setBusy(true);
    const day = { memberId, now: Date.now(), zone: workspaceZone() };
    const failure = await downloadAll(device(), day);
    setBusy(false);
    if (failure) toast.error('The download did not finish', failure.message);
  }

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
      {busy && <SyncProgress />}
      <Button
        label="Download all"
        icon={CloudDownloadIcon}
        variant={isReady ? 'soft' : 'primary'}
        busy={busy}
        disabledReason={online ? null : 'Connection needed to download'}
        onPress={download}
      />
    </Card>
  );
}
