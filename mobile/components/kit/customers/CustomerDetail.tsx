import type { ReactElement } from 'react';
import { factsOf } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton, EditButton } from '@/components/kit/records/WriteButtons';
import { siteListing } from '@/components/kit/sites/siteListing';
import { useRecords } from '@/lib/api/records';
import { formatDate } from '@/lib/format';
import { CustomerWork } from './CustomerWork';

export function CustomerDetail({
  record: customer,
  remote,
}: RecordProps<'customer'>): ReactElement {
  const under = { customerId: customer.id };
  return (
    <RecordDetailScreen
      title={customer.name}
      subtitle="Customer"
      back="/customers"
      actions={<EditButton type="customer" record={customer} />}
      remote={remote}
      facts={[
        ...factsOf('customer', customer, { name: null }),
        { label: 'Added', value: formatDate(customer.createdAt) },
      ]}
    >
      <RecordSection
        title="Sites"
        list={useRecords('site', under)}
        listing={siteListing}
        empty={{
          title: 'No sites yet',
          message: 'A site is a place where this customer has equipment.',
        }}
        add={(variant) => (
          <AddButton type="site" under={under} label="Add site" variant={variant} />
        )}
      />
      <CustomerWork customerId={customer.id} />
    </RecordDetailScreen>
  );
}
