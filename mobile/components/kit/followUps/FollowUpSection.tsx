import type { ReactElement } from 'react';
import type { FollowUp } from '@emw/core/records/followUps';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { Section } from '@/components/ui/Section';
import { useRemoteList } from '@/lib/api/queries';
import { FollowUpCard } from './FollowUpCard';

interface FollowUpSectionProps {
  by: 'requestId' | 'equipmentId';
  id: string;
}

/** A unit's latest follow-ups, or those that a request found or repairs. Most have none. */
export function FollowUpSection({ by, id }: FollowUpSectionProps): ReactElement | null {
  const list = useRemoteList<FollowUp>('/follow-ups', {
    [by]: id,
    limit: by === 'equipmentId' ? 3 : 20,
  });
  if (!list.data?.length && !list.problem) return null;
  return (
    <Section title="Follow-ups">
      <RemoteCards
        list={list}
        quiet={list.offline}
        card={(followUp) => <FollowUpCard followUp={followUp} shownOn={id} />}
        empty={null}
      />
    </Section>
  );
}
