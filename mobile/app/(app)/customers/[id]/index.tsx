import type { ReactElement } from 'react';
import { CustomerDetail } from '@/components/kit/customers/CustomerDetail';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function CustomerScreen(): ReactElement {
  return (
    <RecordGate type="customer" back="/customers">
      {(customer, remote) => <CustomerDetail customer={customer} remote={remote} />}
    </RecordGate>
  );
}
