import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { FollowUp } from '@emw/core/records/followUps';
import { quoteLineOf } from '@emw/core/rules/faults';
import { NewProposal } from '@/components/kit/proposals/ProposalForm';
import { RemoteGate, type RecordProps } from '@/components/kit/records/RecordGate';
import { pathOf } from '@/lib/api/records';

/** A request's new proposal, with its line written from the follow-up that the address names, if any. */
export function RepairQuote(props: RecordProps<'request'>): ReactElement {
  const { followUpId } = useLocalSearchParams<{ followUpId?: string }>();
  const { id, title } = props.record;
  if (!followUpId) return <NewProposal {...props} />;
  const path = `/follow-ups/${encodeURIComponent(followUpId)}`;
  return (
    <RemoteGate<FollowUp> path={path} title="New proposal" back={pathOf('request', id)}>
      {({ reasons }) => <NewProposal {...props} line={quoteLineOf(title, reasons)} />}
    </RemoteGate>
  );
}
