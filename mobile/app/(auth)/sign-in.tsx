import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { signInForm } from '@emw/core/records/accounts';
import { ServerSetting } from '@/components/kit/auth/ServerSetting';
import { goBack } from '@/components/ui/Screen';
import { signIn, useSession } from '@/stores/session';

export default function SignIn(): ReactElement {
  // A member whose sign-in expired still has work on this device, so only they may sign in.
  const returning = useSession(({ me }) => me?.member.email);
  const form = useAuthForm('sign in', {
    schema: signInForm,
    initial: { email: returning },
    submit: signIn,
  });
  return (
    <AuthScreen
      title={returning ? 'Sign in again' : 'Sign in'}
      intro={
        returning
          ? 'Your work is safe on this device, and syncs once you are signed in.'
          : 'Use the email address that you work with.'
      }
    >
      <FormText form={form} name="email" autoComplete="email" disabled={Boolean(returning)} />
      <FormText form={form} name="password" kind="password" />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Forgot your password?" variant="ghost" href="/reset-password" />
      {returning ? (
        <Button
          label="Keep working on this device"
          variant="secondary"
          onPress={() => goBack('/day')}
        />
      ) : (
        <Button label="Create an account" variant="secondary" href="/sign-up" />
      )}
      <ServerSetting />
    </AuthScreen>
  );
}
