import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAskAgain } from '@/components/kit/auth/useAskAgain';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { postJson } from '@/lib/api/json';
import { attempt } from '@/lib/attempt';
import { moveOn, refreshQuietly, signOut, useSession } from '@/stores/session';

async function leave(): Promise<void> {
  const workspaceId = useSession.getState().unconfirmedIn;
  const sure = await confirm({
    title: 'Leave this firm?',
    message: 'Do this if you had already left it. You can then join another, or set up your own.',
    confirmLabel: 'Leave',
    destructive: true,
  });
  if (!sure) return;
  await attempt('You have not left', async () =>
    moveOn((await postJson<{ token: string }>('/account/leave', { workspaceId })).token),
  );
}

export default function Waiting(): ReactElement {
  useAskAgain(refreshQuietly);
  return (
    <AuthScreen
      title="Waiting for an owner"
      intro="The server was restored from a backup, so an owner of your workspace has to confirm that you are still in the team. Ask them to sign in. This page then goes on by itself."
    >
      <Button label="Use another account" variant="secondary" onPress={() => void signOut()} />
      <Button label="I no longer work there" variant="ghost" onPress={() => void leave()} />
    </AuthScreen>
  );
}
