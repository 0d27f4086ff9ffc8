import type { ReactElement } from 'react';
import { leavingAdviceOf, type LeavingAdvice } from '@emw/core/sync/device/backlog';
import type { FailureKind, Progress } from '@emw/core/sync/device/types';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatRelative } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';
import { SaveCopyButton } from './SaveCopyButton';
import { SyncNowButton } from './SyncNowButton';
import { useBacklog } from './useBacklog';
import { useSyncState } from './useSyncState';

const FAILURE_TITLES: Record<Exclude<FailureKind, 'signed_out' | 'unconfirmed'>, string> = {
  unreachable: 'No answer from the server',
  server: 'The server could not finish',
  server_full: 'The server is out of room',
  storage_limit: 'The trial’s storage is full',
  not_our_server: 'This network is in the way',
  removed: 'Your access has ended',
  subscription: 'A subscription is needed',
  device_full: 'This device is out of room',
  storage: 'This device could not save',
};

const ADVICE: Record<LeavingAdvice, string | null> = {
  nothing_waits: null,
  only_photos:
    'Your answers and signatures are on the server. You can leave or close the app: photos carry on from where they stopped whenever it is open.',
  work_waits:
    'You can leave or close the app. The office sees this work once the app is open with a signal.',
  not_saved: 'Keep the app open until it is.',
};

function stepOf({ step, done, total }: Progress): string {
  if (step === 'download') return `Downloading ${formatCount(total, 'visit')}`;
  if (step === 'copies') return 'Updating your visits and sites';
  if (step === 'pictures') return `Downloading picture ${done + 1} of ${total}`;
  return step === 'files' ? `Sending picture ${done + 1} of ${total}` : 'Sending changes';
}

export function SyncProgress(): ReactElement | null {
  const progress = useDevice((engine) => engine.status().progress);
  if (!progress) return null;
  const { done, total, file } = progress;
  const label = stepOf(progress);
  return (
    <Stack gap="xs">
      <Text variant="small">{label}</Text>
      <ProgressBar
        label={label}
        value={done + (file ? file.sentBytes / file.size : 0)}
        max={total}
      />
    </Stack>
  );
}

/** Why the last sync failed, with the one thing to do about it. Most failures retry by themselves. */
export function SyncFailureBanner(): ReactElement | null {
  const failure = useDevice((engine) => engine.status().failure);
  const online = useOnline();
  const { unsent } = useBacklog();
  if (!failure || (!online && failure.kind === 'unreachable')) return null;
  // The strip above every screen explains these.
  if (failure.kind === 'signed_out' || failure.kind === 'unconfirmed') return null;
  return (
    <Banner
      tone="warning"
      title={FAILURE_TITLES[failure.kind]}
      message={failure.message}
      action={failure.kind === 'subscription' && unsent > 0 && <SaveCopyButton />}
    />
  );
}

function headingOf(unsent: number, isSaved: boolean): string {
  if (!isSaved) return 'Some work is not saved';
  if (unsent === 0) return 'Nothing is waiting to be sent';
  return `${formatCount(unsent, 'item')} on this device only`;
}

export function SyncSummary(): ReactElement {
  const { icon, tone } = useSyncState();
  const { unsent } = useBacklog();
  const lastSyncAt = useDevice((engine) => engine.status().lastSyncAt);
  const advice = useDevice(leavingAdviceOf);
  const now = useNow();
  return (
    <Card accent gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="heading" level={2}>
            {headingOf(unsent, advice !== 'not_saved')}
          </Text>
          <Text variant="small" color="muted">
            {lastSyncAt === null
              ? 'Not synced yet'
              : `Last sync: ${formatRelative(lastSyncAt, now)}`}
          </Text>
        </Stack>
      </Row>
      {ADVICE[advice] && <Text variant="small">{ADVICE[advice]}</Text>}
      <SyncProgress />
      <SyncFailureBanner />
      <SyncNowButton size="large" />
    </Card>
  );
}
