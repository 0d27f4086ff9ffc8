import type { ReactElement } from 'react';
import { CustomerForm } from '@/components/kit/customers/CustomerForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditCustomerScreen(): ReactElement {
  return (
    <RecordGate type="customer" back="/customers">
      {(customer) => <CustomerForm customer={customer} />}
    </RecordGate>
  );
}
