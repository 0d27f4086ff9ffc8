import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LockIcon } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { useSession } from '@/stores/session';
import { LeaveDevice } from './LeaveDevice';
import { SaveCopyButton } from './SaveCopyButton';
import { useBacklog } from './useBacklog';

export function RemovedScreen(): ReactElement {
  const firm = useSession(({ me }) => me?.workspace.name);
  const { unsent } = useBacklog();
  return (
    <Screen title="Access ended" eyebrow={firm} width="form">
      <EmptyState
        icon={LockIcon}
        tone="warning"
        title="You are no longer a member of this workspace"
        message={
          unsent > 0
            ? `This device still has ${formatCount(unsent, 'unsent item')}. Save a copy and give it to the office before you sign out.`
            : 'Everything you recorded has reached the office. If this is a mistake, ask the owner to invite you again.'
        }
        action={
          <>
            {unsent > 0 && <SaveCopyButton variant="primary" />}
            <LeaveDevice way="signOut" />
          </>
        }
      />
    </Screen>
  );
}
