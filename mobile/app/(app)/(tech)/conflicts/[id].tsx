import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ConflictReview } from '@/components/kit/conflicts/ConflictReview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { CircleCheckIcon } from '@/constants/icons';
import { isOnline } from '@/stores/connection';
import { device, useDevice } from '@/stores/device';

export default function Conflict(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conflict = useDevice(({ view }) => view.conflicts().find((open) => open.id === id));
  const isLooking = useDevice((engine) => engine.status().busy && !engine.view.get('conflict', id));
  // A notification can arrive before its conflict does, and the values should be the newest.
  useEffect(() => {
    if (isOnline()) void device().sync();
  }, [id]);

  if (conflict) return <ConflictReview key={id} conflict={conflict} />;
  return (
    <Screen title="Review a conflict" back="/conflicts" width="form">
      {isLooking ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={CircleCheckIcon}
          title="Nothing to review here"
          message="This has been settled, or has not reached this device yet."
          action={<Button label="Open the Sync center" variant="secondary" href="/sync" />}
        />
      )}
    </Screen>
  );
}
