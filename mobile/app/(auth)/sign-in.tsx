import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { signInForm, type SignInForm } from '@emw/core/records/accounts';
import { ServerSetting } from '@/components/kit/auth/ServerSetting';
import { goBack } from '@/components/ui/Screen';
import { problemOf } from '@/lib/api/problem';
import { signIn, useSession } from '@/stores/session';

async function signInOrReset(form: SignInForm): Promise<void> {
  try {
    await signIn(form);
  } catch (error) {
    if (problemOf(error).code !== 'password_reset_required') throw error;
    router.push({ pathname: '/reset-password', params: { email: form.email, why: 'restore' } });
  }
}

export default function SignIn(): ReactElement {
  // The address can be edited, since they may have changed it on another device.
  const returning = useSession(({ me }) => me?.member.email);
  const form = useAuthForm('sign in', {
    schema: signInForm,
    initial: { email: returning },
    submit: signInOrReset,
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
      <FormText form={form} name="email" autoComplete="email" />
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
