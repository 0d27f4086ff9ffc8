import type { ReactElement } from 'react';
import { InvitationCard, useInvitations } from '@/components/kit/account/InvitationCard';
import { useAskAgain } from '@/components/kit/auth/useAskAgain';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LockIcon } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { refreshQuietly, useSession } from '@/stores/session';
import { LeaveDevice } from './LeaveDevice';
import { SaveCopyButton } from './SaveCopyButton';
import { useBacklog } from './useBacklog';

/** Only this firm's can be accepted here, since the device still holds work for it. */
function Invitations(): ReactElement {
  const firmId = useSession(({ me }) => me?.workspace.id);
  const invitations = useInvitations();
  useAskAgain(() => {
    invitations.retry();
    refreshQuietly();
  });
  return (
    <>
      {invitations.data?.items.map((invitation) =>
        invitation.workspaceId === firmId ? (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ) : (
          <Banner
            key={invitation.id}
            title={`${invitation.workspaceName} has invited you`}
            message="To answer, sign out and sign in again."
          />
        ),
      )}
    </>
  );
}

function adviceFor(unsent: number, holdsLostWork: boolean): string {
  if (holdsLostWork) {
    return 'The server was restored from a backup taken before you came back, and your work since is on this device only. Stay signed in, and ask the owner to invite you again.';
  }
  return unsent > 0
    ? `This device still has ${formatCount(unsent, 'unsent item')}. Save a copy and give it to the office before you sign out.`
    : 'Everything you recorded has reached the office. If this is a mistake, ask the owner to invite you again.';
}

export function RemovedScreen(): ReactElement {
  const expired = useSession((session) => session.expired);
  const firm = useSession(({ me }) => me?.workspace.name);
  const { unsent } = useBacklog();
  const holdsLostWork = useDevice((engine) => engine.status().holdsLostWork);
  return (
    <Screen title="Access ended" eyebrow={firm} width="form">
      {!expired && <Invitations />}
      <EmptyState
        icon={LockIcon}
        tone="warning"
        title="You are no longer a member of this workspace"
        message={adviceFor(unsent, holdsLostWork)}
        action={
          <>
            {(unsent > 0 || holdsLostWork) && (
              <SaveCopyButton variant="primary" withSentWork={holdsLostWork} />
            )}
            <LeaveDevice way="signOut" />
          </>
        }
      />
      {expired && (
        <Banner
          title="Invited back?"
          message="Sign in to accept. Any unsent work is then sent."
          action={<Button label="Sign in again" variant="secondary" href="/sign-in" />}
        />
      )}
    </Screen>
  );
}
