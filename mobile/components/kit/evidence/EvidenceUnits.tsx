import type { ReactElement } from 'react';
import { placedUnitListing } from '@/components/kit/equipment/unitListing';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/lib/api/records';

export function EvidenceUnits(): ReactElement {
  const search = useListSearch();
  return (
    <RecordListScreen
      eyebrow="Business"
      title="Evidence packs"
      search={{ ...search, placeholder: 'Name, serial, site or customer' }}
      filters={
        <Text color="muted">
          Choose the unit whose reports, documents and photos a supplier needs.
        </Text>
      }
      list={useRecords('equipment', { q: search.q })}
      listing={{ ...placedUnitListing, hrefOf: ({ id }) => `/evidence/${id}` }}
      empty={{ title: 'No units yet', message: 'Add a customer, a site and a unit first.' }}
    />
  );
}
