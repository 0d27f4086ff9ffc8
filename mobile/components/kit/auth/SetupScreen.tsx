import type { ReactElement } from 'react';
import { workspaceSetupForm } from '@emw/core/records/accounts';
import { InvitationCard, useInvitations } from '@/components/kit/account/InvitationCard';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { FormTimeZone } from '@/components/kit/settings/FormTimeZone';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createWorkspace, refreshQuietly, signOut, useSession } from '@/stores/session';
import { AuthScreen } from './AuthScreen';
import { deviceRegion } from './regionOptions';
import { useAskAgain } from './useAskAgain';
import { useAuthForm } from './useAuthForm';

function NewWorkspace({ isMain }: { isMain: boolean }): ReactElement {
  const form = useAuthForm('create a workspace', {
    schema: workspaceSetupForm,
    initial: deviceRegion(),
    submit: createWorkspace,
  });
  return (
    <>
      {!isMain && (
        <Text variant="heading" level={2}>
          Or set up your own workspace
        </Text>
      )}
      <FormText
        form={form}
        name="name"
        autoComplete="organization"
        hint="Customers see it on your reports."
      />
      <FormText form={form} name="currency" />
      <FormTimeZone form={form} />
      <SubmitButton
        form={form}
        label="Create workspace"
        variant={isMain ? 'primary' : 'secondary'}
      />
    </>
  );
}

export function SetupScreen(): ReactElement {
  const email = useSession((session) => session.email);
  const invitations = useInvitations();
  useAskAgain(() => {
    invitations.retry();
    refreshQuietly();
  });
  const { items = [], canCreateWorkspace = true } = invitations.data ?? {};
  const isInvited = items.length > 0;
  const howToJoin = `ask its owner to invite ${email}. The invitation then appears here.`;
  const heading = isInvited
    ? { title: 'You are invited', intro: 'An account belongs to one workspace at a time.' }
    : canCreateWorkspace
      ? {
          title: 'Set up your workspace',
          intro: `It is private to your team. To join a firm that already has one, ${howToJoin}`,
        }
      : {
          title: 'Ask for an invitation',
          intro: `This server already has its workspace. To join, ${howToJoin}`,
        };
  return (
    <AuthScreen {...heading}>
      {items.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {canCreateWorkspace && <NewWorkspace isMain={!isInvited} />}
      <Button label="Use another account" variant="ghost" onPress={() => void signOut()} />
    </AuthScreen>
  );
}
