import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/kit/auth/AuthScreen';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { CodeNotice } from '@/components/kit/email/CodeNotice';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { CODE_MINUTES, verifyForm } from '@emw/core/records/accounts';
import { ResendButton } from '@/components/kit/auth/ResendButton';
import { resendCode, signOut, useSession, verifyEmail } from '@/stores/session';

export default function Verify(): ReactElement {
  const email = useSession((session) => session.email);
  const form = useAuthForm('verify your email', { schema: verifyForm, submit: verifyEmail });
  return (
    <AuthScreen
      title="Verify your email"
      intro={`Enter the six-digit code that we email to ${email ?? 'you'}.`}
    >
      <CodeNotice />
      <FormText
        form={form}
        name="code"
        kind="code"
        hint={`It works for ${CODE_MINUTES} minutes.`}
      />
      <SubmitButton form={form} label="Verify" />
      <ResendButton send={resendCode} />
      <Button label="Use another account" variant="ghost" onPress={() => void signOut()} />
    </AuthScreen>
  );
}
