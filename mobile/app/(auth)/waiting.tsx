import { useState, type ReactElement } from 'react';
import { departureForm } from '@emw/core/records/accounts';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAskAgain } from '@/components/kit/auth/useAskAgain';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { Button } from '@/components/ui/Button';
import { postJson } from '@/lib/api/json';
import { moveOn, refreshQuietly, signOut, useSession } from '@/stores/session';

function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useAuthForm('leave', {
    schema: departureForm,
    initial: { workspaceId: useSession(({ unconfirmedIn }) => unconfirmedIn) ?? undefined },
    submit: async (departure) =>
      moveOn((await postJson<{ token: string }>('/account/leave', departure)).token),
  });
  return (
    <FormSheet
      form={form}
      title="Leave this firm?"
      subtitle="Do this if you had already left it. You can then join another, or set up your own."
      submitLabel="Leave"
      onClose={onClose}
    >
      <FormText form={form} name="currentPassword" kind="password" />
    </FormSheet>
  );
}

export default function Waiting(): ReactElement {
  useAskAgain(refreshQuietly);
  const [leaving, setLeaving] = useState(false);
  return (
    <AuthScreen
      title="Waiting for an owner"
      intro="The server was restored from a backup, so an owner of your workspace has to confirm that you are still in the team. Ask them to sign in. This page then goes on by itself."
    >
      <Button label="Use another account" variant="secondary" onPress={() => void signOut()} />
      <Button label="I no longer work there" variant="ghost" onPress={() => setLeaving(true)} />
      {leaving && <LeaveSheet onClose={() => setLeaving(false)} />}
    </AuthScreen>
  );
}
