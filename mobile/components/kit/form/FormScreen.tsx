import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { confirmDiscard, DraftNotice } from './DraftNotice';
import { SubmitButton } from './SubmitButton';
import { hasChanges } from './useDraft';
import type { SchemaForm } from './useSchemaForm';

export interface FormFrameProps {
  form: SchemaForm;
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

// The button stays in view while the field at fault may have scrolled away.
function FormFooter({
  form,
  submitLabel,
}: Pick<FormFrameProps, 'form' | 'submitLabel'>): ReactElement {
  const { errors } = useFormState({ control: form.fields.control });
  const marked = Object.keys(errors).length > 0 && !form.problem;
  return (
    <>
      {marked && (
        <Text variant="small" color="danger" align="center">
          Not saved yet. Check the marked fields.
        </Text>
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

/** A form on a screen of its own. Give the form a `draft`, so that going back loses nothing. */
export function FormScreen({
  form,
  submitLabel,
  children,
  ...header
}: FormFrameProps & { back: Href }): ReactElement {
  return (
    <Screen {...header} width="form" footer={<FormFooter form={form} submitLabel={submitLabel} />}>
      <DraftNotice form={form} />
      {children}
    </Screen>
  );
}

/** A form in a sheet, open while it is mounted. Without a draft, closing it asks first. */
export function FormSheet({
  form,
  submitLabel,
  onClose,
  children,
  ...header
}: FormFrameProps & { onClose: () => void }): ReactElement {
  async function close(): Promise<void> {
    const kept = form.draft !== null && !form.draft.failed;
    const loses = !kept && hasChanges(form.fields.getValues(), form.origin.values);
    if (!loses || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      {...header}
      visible
      onClose={() => void close()}
      footer={<FormFooter form={form} submitLabel={submitLabel} />}
    >
      <DraftNotice form={form} />
      {children}
    </Sheet>
  );
}
