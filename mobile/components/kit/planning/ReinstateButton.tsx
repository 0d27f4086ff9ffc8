import type { ReactElement } from 'react';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { changeRecord } from '@/components/kit/records/useChange';
import { toast } from '@/components/ui/toast';
import type { Labelled } from '@/lib/api/records';
import { confirmClashes } from './clashes';

/** Takes a cancellation back. The time of a visit that is still to do may have been given away since. */
export function ReinstateButton({ visit }: { visit: Labelled<'visit'> }): ReactElement {
  async function reinstate(): Promise<void> {
    if (!isFinished(visit) && !(await confirmClashes(visit, 'Leave it cancelled'))) return;
    await changeRecord('visit', visit, { cancelReason: null });
    toast.success('Visit reinstated');
  }
  return <ChangeButton label="Reinstate visit" variant="secondary" send={reinstate} />;
}
