import type { ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { BuildingIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';

export const customerListing: Listing<Labelled<'customer'>> = {
  icon: BuildingIcon,
  columns: [
    { title: 'Name', cell: ({ name }) => name, flex: 3 },
    { title: 'Email', cell: ({ email }) => email, flex: 3 },
    { title: 'Phone', cell: ({ phone }) => phone, flex: 2 },
  ],
  card: ({ name, email, phone }) => (
    <RecordSummary icon={BuildingIcon} title={name} lines={[email, phone]} />
  ),
  hrefOf: ({ id }) => `/customers/${id}`,
};

export function CustomerList(): ReactElement {
  const canImport = canCreate(useRole(), 'customer');
  const search = useListSearch();
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Customers"
      search={{ ...search, placeholder: 'Name, email or phone' }}
      list={useRecords('customer', { q: search.q })}
      listing={customerListing}
      empty={{
        title: 'No customers yet',
        message: 'Every job starts with a customer. Their sites and units come next.',
      }}
      add={(variant) => (
        <>
          <AddButton type="customer" label="Add customer" variant={variant} />
          {variant === 'primary' && canImport && (
            <Button label="Import a spreadsheet" variant="secondary" href="/import" />
          )}
        </>
      )}
    />
  );
}
