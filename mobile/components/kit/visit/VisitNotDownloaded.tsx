import { useEffect, useState, type ReactElement } from 'react';
import { id } from '@emw/core/records/fields';
import type { SyncFailure } from '@emw/core/sync/device/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, LoadingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { CloudOffIcon, SearchIcon } from '@/constants/icons';
import { useOnline } from '@/stores/connection';
import { device, useDevice } from '@/stores/device';

const NOT_FOUND = (
  <EmptyState
    icon={SearchIcon}
    tone="neutral"
    title="Visit not found"
    message="This workspace has no such visit. If it was made on another device, sync that one first."
    action={<Button label="Open My day" variant="secondary" href="/day" />}
  />
);

/** Once the download works, the visit replaces this; an answer without it means there is none. */
function Download({ visitId }: { visitId: string }): ReactElement {
  const [outcome, setOutcome] = useState<{ failure: SyncFailure | null }>();
  useEffect(() => {
    if (outcome) return;
    void device()
      .download([visitId])
      .then((failure) => setOutcome({ failure }));
  }, [visitId, outcome]);

  if (!outcome) return <LoadingState label="Downloading the visit…" />;
  if (!outcome.failure) return NOT_FOUND;
  return (
    <ErrorState
      title="The visit could not be downloaded"
      message={outcome.failure.message}
      onRetry={() => setOutcome(undefined)}
    />
  );
}

export function VisitNotDownloaded({ visitId }: { visitId: string }): ReactElement {
  const online = useOnline();
  const planned = useDevice(({ view }) => view.get('scheduleItem', visitId)?.values);
  const body = online ? (
    <Download key={visitId} visitId={visitId} />
  ) : (
    <EmptyState
      icon={CloudOffIcon}
      tone="warning"
      title="Not downloaded"
      message="This visit is not on this device, and you are offline. It opens as soon as you are back online."
    />
  );
  return (
    <Screen title={planned?.title ?? 'Visit'} subtitle={planned?.siteName} back="/" width="form">
      {id.safeParse(visitId).success ? body : NOT_FOUND}
    </Screen>
  );
}
