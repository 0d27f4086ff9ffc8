import type { ReactElement } from 'react';
import { PlaceNameField } from '@/components/kit/records/Duplicates';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';

export function CustomerForm({ record: customer }: Partial<RecordProps<'customer'>>): ReactElement {
  const editor = useRecordForm('customer', { record: customer });
  return (
    <RecordFormScreen
      editor={editor}
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={customer?.name}
      back={customer ? `/customers/${customer.id}` : '/customers'}
      submitLabel="Save customer"
      inputs={{ name: <PlaceNameField type="customer" form={editor.form} ownId={customer?.id} /> }}
    />
  );
}
