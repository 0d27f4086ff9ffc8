import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { workspaceSetupForm } from '@emw/core/records/accounts';
import { deviceRegion, timeZoneOptions } from '@/components/kit/auth/regionOptions';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { createWorkspace, signOut } from '@/stores/session';

const ZONE_HINT = 'It decides what "today" means for visits and due dates.';

export default function Setup(): ReactElement {
  const region = deviceRegion();
  const zones = timeZoneOptions(region.timeZone);
  const form = useAuthForm('create a workspace', {
    schema: workspaceSetupForm,
    initial: region,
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
      <FormText
        form={form}
        name="currency"
        kind="identifier"
        hint="Three letters, such as EUR, GBP or USD."
      />
      {zones ? (
        <FormPicker form={form} name="timeZone" options={zones} hint={ZONE_HINT} />
      ) : (
        <FormText form={form} name="timeZone" hint={ZONE_HINT} />
      )}
      <SubmitButton form={form} label="Create workspace" />
      <Button label="Use another account" variant="ghost" onPress={() => void signOut()} />
    </AuthScreen>
  );
}
