import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Chip } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Layout';
import { FormDate } from './FormDate';
import { FormText } from './FormText';
import type { FieldProps } from './useField';
import type { SchemaForm } from './useSchemaForm';

const WHOLE_DATE = /^\d{4}-\d\d-\d\d$/;

/** A day from the calendar, or a typed month or year where no more is known. */
export function FormPartialDate<Schema extends z.ZodObject>({
  form,
  name,
  disabled,
}: FieldProps<Schema>): ReactElement {
  const field = { form, name, disabled };
  const { control, setValue }: SchemaForm['fields'] = form.fields;
  const text = String(useWatch({ control, name: name as string }) ?? '');
  const isPartial = text !== '' && !WHOLE_DATE.test(text);
  const [isTyped, setIsTyped] = useState(isPartial);
  // A recovered draft can bring one later.
  if (isPartial && !isTyped) setIsTyped(true);

  function toggle(): void {
    const kept = isTyped ? (isPartial ? '' : text) : text.slice(0, 'YYYY-MM'.length);
    setValue(name as string, kept, { shouldDirty: true });
    setIsTyped(!isTyped);
  }

  return (
    <Stack gap="sm">
      {isTyped ? <FormText {...field} hint="Such as 2019 or 03/2019." /> : <FormDate {...field} />}
      <Row>
        <Chip
          label="Only the month or year"
          selected={isTyped}
          disabled={disabled}
          onPress={toggle}
        />
      </Row>
    </Stack>
  );
}
