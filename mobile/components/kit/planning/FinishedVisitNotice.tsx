import type { ReactElement } from 'react';
import { FINISHED_STAYS } from '@emw/core/rules/finishedVisits';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LockIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { visitTimeOf } from './visitLines';

/** Stands in for the planning form, which a link or a stale screen can still lead to. */
export function FinishedVisitNotice({ visit }: { visit: Labelled<'visit'> }): ReactElement {
  const { id, requestId, labels } = visit;
  return (
    <Screen
      title="Edit visit"
      subtitle={labels.requestId}
      back={`/requests/${requestId}`}
      width="form"
    >
      <EmptyState
        icon={LockIcon}
        title={`Done by ${labels.performedBy}`}
        message={`${visitTimeOf(visit)}\n${FINISHED_STAYS}`}
        action={<Button label="Open visit" href={`/visits/${id}`} />}
      />
    </Screen>
  );
}
