import type { ReactElement } from 'react';
import { FormRecordPicker } from '@/components/kit/form/FormPicker';
import { FormText } from '@/components/kit/form/FormText';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import type { Labelled } from '@/lib/api/records';
import { FormOpeningHours } from './FormOpeningHours';

export function SiteForm({
  site,
  customerId,
}: {
  site?: Labelled<'site'>;
  customerId?: string;
}): ReactElement {
  const editor = useRecordForm('site', {
    record: site,
    initial: { customerId },
    parentId: customerId,
  });
  const { form } = editor;
  return (
    <RecordFormScreen
      editor={editor}
      title={site ? 'Edit site' : 'New site'}
      subtitle={site?.name}
      back={site ? `/sites/${site.id}` : `/customers/${customerId ?? ''}`}
      submitLabel="Save site"
    >
      <FormRecordPicker
        form={form}
        name="customerId"
        type="customer"
        describe={({ name, email }) => ({ label: name, detail: email })}
      />
      <FormText
        form={form}
        name="name"
        hint="What your team calls it, such as Harbour Street shop."
      />
      <FormText form={form} name="addressText" kind="long" />
      <FormText form={form} name="contactName" autoCapitalize="words" />
      <FormText form={form} name="contactPhone" kind="phone" />
      <FormText
        form={form}
        name="notes"
        kind="long"
        hint="Access, parking or keys. Technicians see this on every visit."
      />
      <FormOpeningHours form={form} name="openingHours" />
    </RecordFormScreen>
  );
}
