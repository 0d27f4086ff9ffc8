import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { PASSWORD_MIN_LENGTH, signUpForm } from '@emw/core/records/accounts';
import { ServerSetting } from '@/components/kit/auth/ServerSetting';
import { goBack } from '@/components/ui/Screen';
import { signUp } from '@/stores/session';

export default function SignUp(): ReactElement {
  const form = useAuthForm('create an account', { schema: signUpForm, submit: signUp });
  return (
    <AuthScreen
      title="Create your account"
      intro="The trial lasts 21 days and needs no payment card. If you were invited, use the address that the invitation came to."
    >
      <FormText form={form} name="name" autoComplete="name" autoCapitalize="words" />
      <FormText form={form} name="email" autoComplete="email" />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
      />
      <SubmitButton form={form} label="Create account" />
      <Button
        label="I already have an account"
        variant="ghost"
        onPress={() => goBack('/sign-in')}
      />
      <ServerSetting />
    </AuthScreen>
  );
}
