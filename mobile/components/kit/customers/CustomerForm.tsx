import type { ReactElement } from 'react';
import { FormText } from '@/components/kit/form/FormText';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import type { Labelled } from '@/lib/api/records';

export function CustomerForm({ customer }: { customer?: Labelled<'customer'> }): ReactElement {
  const editor = useRecordForm('customer', { record: customer });
  const { form } = editor;
  return (
    <RecordFormScreen
      editor={editor}
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={customer?.name}
      back={customer ? `/customers/${customer.id}` : '/customers'}
      submitLabel="Save customer"
    >
      <FormText form={form} name="name" autoCapitalize="words" />
      <FormText form={form} name="email" kind="email" />
      <FormText form={form} name="phone" kind="phone" />
    </RecordFormScreen>
  );
}
