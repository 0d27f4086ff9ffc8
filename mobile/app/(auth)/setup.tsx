import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { workspaceSetupForm } from '@emw/core/records/accounts';
import { deviceRegion } from '@/components/kit/auth/regionOptions';
import { FormTimeZone } from '@/components/kit/settings/FormTimeZone';
import { createWorkspace, signOut } from '@/stores/session';

export default function Setup(): ReactElement {
  const form = useAuthForm('create a workspace', {
    schema: workspaceSetupForm,
    initial: deviceRegion(),
    submit: createWorkspace,
  });
  return (
    <AuthScreen
      title="Set up your workspace"
      intro="It is private to your team. To join a firm that already has one, ask its owner for an invitation instead."
    >
      <FormText
        form={form}
        name="name"
        autoComplete="organization"
        hint="Customers see it on your reports."
      />
      <FormText form={form} name="currency" />
      <FormTimeZone form={form} />
      <SubmitButton form={form} label="Create workspace" />
      <Button label="Use another account" variant="ghost" onPress={() => void signOut()} />
    </AuthScreen>
  );
}
