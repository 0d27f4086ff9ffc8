import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormRecordPicker } from '@/components/kit/form/FormPicker';
import { PlaceNameField } from '@/components/kit/records/Duplicates';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormOpeningHours } from './FormOpeningHours';

export function SiteForm({ record: site }: Partial<RecordProps<'site'>>): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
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
      inputs={{
        customerId: (
          <FormRecordPicker
            form={form}
            name="customerId"
            type="customer"
            describe={({ name, email }) => ({ label: name, detail: email })}
          />
        ),
        name: <PlaceNameField type="site" form={form} ownId={site?.id} />,
        openingHours: <FormOpeningHours form={form} name="openingHours" />,
      }}
    />
  );
}
