import type { ReactElement } from 'react';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import type { Labelled } from '@/lib/api/records';

export function CustomerForm({ customer }: { customer?: Labelled<'customer'> }): ReactElement {
  const editor = useRecordForm('customer', { record: customer });
  return (
    <RecordFormScreen
      editor={editor}
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={customer?.name}
      back={customer ? `/customers/${customer.id}` : '/customers'}
      submitLabel="Save customer"
    />
  );
}
