import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import {
  CODE_MINUTES,
  forgotPasswordForm,
  PASSWORD_MIN_LENGTH,
  resetPasswordForm,
} from '@emw/core/records/accounts';
import { ResendButton } from '@/components/kit/auth/ResendButton';
import { goBack } from '@/components/ui/Screen';
import { requestPasswordReset, resetPassword, useSession } from '@/stores/session';

// The step is in the address, since a phone may reload the page while its owner reads the email.
type Step = { email?: string; sent?: string; why?: string };

export default function ResetPassword(): ReactElement {
  const { email, sent, why } = useLocalSearchParams<Step>();
  const sentTo = sent && email;
  const purpose =
    why === 'restore'
      ? 'The server was restored from a backup, so old passwords no longer work. We will email you a code with which to choose a new one.'
      : 'We will email you a code with which to choose a new one.';
  const intro = sentTo ? `If ${sentTo} has an account, a six-digit code is on its way.` : purpose;
  return (
    <AuthScreen title="Reset your password" intro={intro}>
      {sentTo ? <NewPassword email={sentTo} /> : <AskForCode email={email} />}
      <Button label="Back to sign in" variant="ghost" onPress={() => goBack('/sign-in')} />
    </AuthScreen>
  );
}

function AskForCode({ email }: Pick<Step, 'email'>): ReactElement {
  const returning = useSession(({ me }) => me?.member.email);
  const form = useAuthForm('reset your password', {
    schema: forgotPasswordForm,
    initial: { email: email ?? returning },
    async submit(values) {
      await requestPasswordReset(values);
      router.setParams({ email: values.email, sent: 'yes' });
    },
  });
  return (
    <>
      <FormText form={form} name="email" autoComplete="email" />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}

function NewPassword({ email }: { email: string }): ReactElement {
  const form = useAuthForm('reset your password', {
    schema: resetPasswordForm,
    initial: { email },
    submit: resetPassword,
  });
  return (
    <>
      <FormText
        form={form}
        name="code"
        kind="code"
        hint={`It works for ${CODE_MINUTES} minutes.`}
      />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
      />
      <SubmitButton form={form} label="Save and sign in" />
      <ResendButton send={() => requestPasswordReset({ email })} />
    </>
  );
}
