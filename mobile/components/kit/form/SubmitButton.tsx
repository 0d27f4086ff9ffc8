import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { RefreshCwIcon } from '@/constants/icons';
import type { SchemaForm } from './useSchemaForm';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  form: SchemaForm;
}

/** Submits the form. It says why it cannot, shows a failure above itself, and then offers a retry. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactElement {
  const { problem } = form;
  const retry = problem?.retryable && { label: 'Try again', icon: RefreshCwIcon };
  return (
    <Stack gap="sm">
      {problem && <Banner tone="danger" message={problem.message} />}
      <Button
        {...button}
        {...retry}
        size="large"
        busy={form.submitting}
        disabledReason={form.blockedReason}
        onPress={form.submit}
      />
    </Stack>
  );
}
