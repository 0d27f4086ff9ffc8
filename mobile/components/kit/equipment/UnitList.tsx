import type { ReactElement } from 'react';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { useRecords } from '@/lib/api/records';
import { placedUnitListing } from './unitListing';

export function UnitList(): ReactElement {
  const search = useListSearch();
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Units"
      search={{ ...search, placeholder: 'Name, serial, site or customer' }}
      list={useRecords('equipment', { q: search.q })}
      listing={placedUnitListing}
      empty={{ title: 'No units yet', message: "Add the equipment at your customers' sites." }}
      add={(variant) => <AddButton type="equipment" label="Add unit" variant={variant} />}
    />
  );
}
