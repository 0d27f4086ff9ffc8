import { useState, type ReactElement } from 'react';
import { timeZoneOptions } from '@/components/kit/auth/regionOptions';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';

export function FormTimeZone({ form }: { form: SchemaForm }): ReactElement {
  const [zones] = useState(() => timeZoneOptions(form.fields.getValues('timeZone')));
  return zones ? (
    <FormPicker form={form} name="timeZone" options={zones} />
  ) : (
    <FormText form={form} name="timeZone" />
  );
}
