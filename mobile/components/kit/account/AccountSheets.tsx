import { useState, type ReactElement } from 'react';
import {
  CODE_MINUTES,
  emailChangeForm,
  emailProofForm,
  nameForm,
  PASSWORD_MIN_LENGTH,
  passwordChangeForm,
  type EmailChangeForm,
} from '@emw/core/records/accounts';
import { ResendButton } from '@/components/kit/auth/ResendButton';
import { useAuthForm } from '@/components/kit/auth/useAuthForm';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { toast } from '@/components/ui/toast';
import { patchJson, postJson } from '@/lib/api/json';
import { refreshQuietly } from '@/stores/session';

interface SheetProps {
  onClose: () => void;
}

function finish(outcome: string, onClose: () => void): void {
  toast.success(outcome);
  refreshQuietly();
  onClose();
}

export function NameSheet({ name, onClose }: SheetProps & { name: string }): ReactElement {
  const form = useAuthForm('change your name', {
    schema: nameForm,
    initial: { name },
    submit: (values) => patchJson('/account', values).then(() => finish('Name saved', onClose)),
  });
  return (
    <FormSheet form={form} title="Change your name" submitLabel="Save name" onClose={onClose}>
      <FormText
        form={form}
        name="name"
        autoComplete="name"
        autoCapitalize="words"
        hint="Reports already issued keep the name that they show."
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: SheetProps): ReactElement {
  const form = useAuthForm('change your password', {
    schema: passwordChangeForm,
    submit: (values) =>
      postJson('/account/password', values).then(() => finish('Password changed', onClose)),
  });
  return (
    <FormSheet
      form={form}
      title="Change your password"
      submitLabel="Save password"
      onClose={onClose}
    >
      <FormText form={form} name="currentPassword" kind="password" />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters. Your other devices will ask for it, and keep their work.`}
      />
    </FormSheet>
  );
}

const askForCode = (change: EmailChangeForm): Promise<void> => postJson('/account/email', change);

function NewAddress({
  onSent,
  onClose,
}: SheetProps & { onSent: (change: EmailChangeForm) => void }): ReactElement {
  const form = useAuthForm('change your email', {
    schema: emailChangeForm,
    submit: (change) => askForCode(change).then(() => onSent(change)),
  });
  return (
    <FormSheet form={form} title="Change your email" submitLabel="Send code" onClose={onClose}>
      <FormText
        form={form}
        name="email"
        autoComplete="email"
        hint="It takes over once you have entered the code that we send to it."
      />
      <FormText form={form} name="currentPassword" kind="password" />
    </FormSheet>
  );
}

function AddressProof({ change, onClose }: SheetProps & { change: EmailChangeForm }): ReactElement {
  const form = useAuthForm('change your email', {
    schema: emailProofForm,
    initial: { email: change.email },
    submit: (proof) =>
      postJson('/account/email/verify', proof).then(() => finish('Email changed', onClose)),
  });
  return (
    <FormSheet
      form={form}
      title="Verify your new email"
      subtitle={`We sent a six-digit code to ${change.email}.`}
      submitLabel="Verify"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="code"
        kind="code"
        hint={`It works for ${CODE_MINUTES} minutes.`}
      />
      <ResendButton send={() => askForCode(change)} />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: SheetProps): ReactElement {
  const [change, setChange] = useState<EmailChangeForm>();
  return change ? (
    <AddressProof change={change} onClose={onClose} />
  ) : (
    <NewAddress onSent={setChange} onClose={onClose} />
  );
}
