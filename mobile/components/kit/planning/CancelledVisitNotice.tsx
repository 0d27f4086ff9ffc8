import type { ReactElement } from 'react';
import { CANCELLED_STAYS } from '@emw/core/rules/scheduling';
import { useWritableFields } from '@/components/kit/records/useWritableFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { BanIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { ReinstateButton } from './ReinstateButton';

/** Stands in for the planning form until the cancellation is taken back. */
export function CancelledVisitNotice({ visit }: { visit: Labelled<'visit'> }): ReactElement {
  const back = `/requests/${visit.requestId}`;
  const reinstates = useWritableFields('visit', visit).includes('cancelReason');
  return (
    <Screen title="Edit visit" subtitle={visit.labels.requestId} back={back} width="form">
      <EmptyState
        icon={BanIcon}
        title={`Cancelled: ${visit.cancelReason}`}
        message={CANCELLED_STAYS}
        action={reinstates && <ReinstateButton visit={visit} />}
      />
    </Screen>
  );
}
