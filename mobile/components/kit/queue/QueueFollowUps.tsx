import { useState, type ReactElement } from 'react';
import {
  FOLLOW_UP_STATUS_NAMES,
  UNSETTLED_STATUSES,
  type FollowUp,
  type FollowUpStatus,
} from '@emw/core/records/followUps';
import { FollowUpCard } from '@/components/kit/followUps/FollowUpCard';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { ChipChoice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { WrenchIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';

const OPTIONS = UNSETTLED_STATUSES.map((value) => ({
  value,
  label: FOLLOW_UP_STATUS_NAMES[value],
}));

export function QueueFollowUps(): ReactElement {
  const [status, setStatus] = useState<FollowUpStatus>('open');
  return (
    <>
      <ChipChoice label="Status" scroll options={OPTIONS} value={status} onChange={setStatus} />
      <RemoteCards
        list={useRemoteList<FollowUp>('/follow-ups', { status, limit: 25 })}
        card={(followUp) => <FollowUpCard followUp={followUp} />}
        empty={
          <EmptyState
            icon={WrenchIcon}
            title="Nothing to follow up here"
            message="A failed check, a reading out of range, a unit not serviced or a quote asked for opens a follow-up."
          />
        }
      />
    </>
  );
}
