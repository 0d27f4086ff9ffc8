import { useState, type ReactElement } from 'react';
import { timeZoneOptions } from '@/components/kit/auth/regionOptions';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';

const ZONE_HINT = 'It decides what "today" means for visits and due dates.';

/** A workspace's currency and time zone. */
export function FormRegion({ form }: { form: SchemaForm }): ReactElement {
  const [zones] = useState(() => timeZoneOptions(form.fields.getValues('timeZone')));
  return (
    <>
      <FormText
        form={form}
        name="currency"
        kind="identifier"
        hint="Three letters, such as EUR, GBP or USD."
      />
      {zones ? (
        <FormPicker form={form} name="timeZone" options={zones} hint={ZONE_HINT} />
      ) : (
        <FormText form={form} name="timeZone" hint={ZONE_HINT} />
      )}
    </>
  );
}
