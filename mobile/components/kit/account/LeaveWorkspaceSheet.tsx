import type { ReactElement } from 'react';
import {
  departureForm,
  type Departure,
  type Member,
  type ReceivedInvitation,
} from '@emw/core/records/accounts';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { WorkspaceExportButton } from '@/components/kit/exports/WorkspaceExportButton';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { SaveCopyButton } from '@/components/kit/sync/SaveCopyButton';
import { SyncNowButton } from '@/components/kit/sync/SyncNowButton';
import { backlogOf, useBacklog } from '@/components/kit/sync/useBacklog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { postJson } from '@/lib/api/json';
import { useRemoteList } from '@/lib/api/queries';
import { formatCount } from '@/lib/format';
import { device, useDevice } from '@/stores/device';
import { moveOn, refreshQuietly, useSession, useWriteLock } from '@/stores/session';

async function leave(departure: Departure, joining?: ReceivedInvitation): Promise<void> {
  const { token } = await (joining
    ? postJson<{ token: string }>(`/my-invitations/${joining.id}/accept`, { leave: departure })
    : postJson<{ token: string }>('/account/leave', departure));
  // Work that another tab recorded meanwhile stays, on the screen for those who have left.
  if (backlogOf(device()).unsent > 0) return refreshQuietly();
  await device().wipe();
  await moveOn(token);
}

function UnsentWork(): ReactElement | null {
  const { unsent, waiting } = useBacklog();
  const drafts = useDevice((engine) => engine.drafts().length);
  if (unsent === 0) {
    const message = `${formatCount(drafts, 'unfinished draft')} would be lost.`;
    return drafts > 0 ? <Banner tone="warning" message={message} /> : null;
  }
  return (
    <Banner
      tone="warning"
      title={`This device has ${formatCount(unsent, 'unsent item')}`}
      message="Send this work first. What cannot be sent can be saved, and then discarded in the Sync center."
      action={
        <>
          {waiting > 0 && <SyncNowButton label="Sync first" />}
          <SaveCopyButton />
        </>
      }
    />
  );
}

interface LeaveWorkspaceProps {
  workspace: { id: string; name: string };
  /** Accepted in the same step. */
  joining?: ReceivedInvitation;
  onClose: () => void;
}

export function LeaveWorkspaceSheet({
  workspace,
  joining,
  onClose,
}: LeaveWorkspaceProps): ReactElement {
  const members = useRemoteList<Member>('/members');
  const { unsent } = useBacklog();
  const myId = useSession(({ me }) => me?.member.id);
  const others = members.data?.filter(({ id, removed }) => !removed && id !== myId);
  const giveUp = others?.length === 0;
  const needsHeir = !giveUp && others?.every(({ role }) => role !== 'owner');
  // After the trial a role cannot be changed, but a member can still be removed.
  const remedy = useWriteLock() ? 'Remove the other members' : 'Make someone else an owner';
  const obstacle = needsHeir ? `${remedy} first, under Team` : null;
  const verb = giveUp ? 'Give up' : 'Leave';
  const form = useAuthForm('leave', {
    schema: departureForm,
    initial: { workspaceId: workspace.id },
    submit: (departure) => leave({ ...departure, giveUp }, joining),
  });
  const blockedReason =
    form.blockedReason ??
    (unsent > 0 ? 'Unsent work would be lost' : members.data ? obstacle : 'Loading the team…');
  // The keyboard's Enter submits too.
  const guarded = { ...form, blockedReason, submit: blockedReason ? () => undefined : form.submit };
  return (
    <Sheet
      visible
      title={`${verb} ${workspace.name}?`}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={guarded}
            label={joining ? `${verb} and join` : `${verb} the workspace`}
            variant="danger"
          />
          <Button label="Cancel" variant="ghost" onPress={onClose} />
        </>
      }
    >
      {joining && (
        <Text>
          An account belongs to one workspace at a time, so joining {joining.workspaceName} ends
          this one for you.
        </Text>
      )}
      <UnsentWork />
      <RemoteView remote={members}>
        {() =>
          giveUp ? (
            <>
              <Text>
                You are its only member, so it closes: nobody can open its records again, and its
                customer links stop working. Export it first if you want to keep anything.
              </Text>
              <WorkspaceExportButton />
            </>
          ) : (
            <Text>
              Your access ends at once, and your name stays on your work. Only an owner can invite
              you back.
            </Text>
          )
        }
      </RemoteView>
      <Text variant="small" color="muted">
        Sync your other devices first. Work left on them can afterwards only be saved as a copy.
      </Text>
      <FormText form={guarded} name="currentPassword" kind="password" />
    </Sheet>
  );
}
