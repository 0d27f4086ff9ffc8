import type { ReactElement } from 'react';
import { ConflictList } from '@/components/kit/conflicts/ConflictList';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CircleCheckIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';

export default function Conflicts(): ReactElement {
  const conflicts = useDevice(({ view }) => view.conflictsToReview());
  return (
    <Screen title="Conflicts to review" back="/sync" status={<SyncPill />} width="form">
      {conflicts.length > 0 ? (
        <ConflictList conflicts={conflicts} />
      ) : (
        <EmptyState
          icon={CircleCheckIcon}
          title="Nothing to review"
          message="When two people change the same field, both values are kept here until someone chooses."
        />
      )}
    </Screen>
  );
}
