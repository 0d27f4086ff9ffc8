import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ConflictList } from '@/components/kit/conflicts/ConflictList';
import { NeedsAttention } from '@/components/kit/sync/NeedsAttention';
import { StoredHere } from '@/components/kit/sync/StoredHere';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { SyncSummary } from '@/components/kit/sync/SyncSummary';
import { UnsavedWork, WaitingWork } from '@/components/kit/sync/WaitingWork';
import { TwoPane } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDevice } from '@/stores/device';

export default function SyncCenter(): ReactElement {
  const conflicts = useDevice(({ view }) => view.conflictsToReview());
  // These read the whole backlog, which must not slow the typing in a visit opened from here.
  const isFocused = useIsFocused();
  return (
    <Screen title="Sync center" eyebrow="This device" status={<SyncPill />}>
      <TwoPane
        main={
          <>
            <SyncSummary />
            {isFocused && <UnsavedWork />}
            {isFocused && <NeedsAttention />}
            {conflicts.length > 0 && (
              <Section
                title="Conflicts to review"
                tone="warning"
                count={conflicts.length}
                hint="Changed in two places. Both values are kept until someone chooses."
              >
                <ConflictList conflicts={conflicts} />
              </Section>
            )}
            {isFocused && <WaitingWork />}
          </>
        }
        side={isFocused && <StoredHere />}
      />
    </Screen>
  );
}
