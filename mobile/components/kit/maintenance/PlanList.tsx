import { useState, type ReactElement } from 'react';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { ChipChoice } from '@/components/ui/Choice';
import { useRecords } from '@/lib/api/records';
import { planListing } from './planListing';

const STATES = [
  { value: true, label: 'Active' },
  { value: false, label: 'Stopped' },
];
const EMPTY = {
  title: 'No plans here',
  message: 'A plan says when a unit is next due, and for what.',
};

export function PlanList(): ReactElement {
  const search = useListSearch();
  const [active, setActive] = useState(true);
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Maintenance plans"
      search={{ ...search, placeholder: 'Action, unit, site or customer' }}
      filters={<ChipChoice label="State" options={STATES} value={active} onChange={setActive} />}
      list={useRecords('maintenancePlan', { q: search.q, active })}
      listing={planListing}
      empty={EMPTY}
      add={(variant) => <AddButton type="maintenancePlan" label="Add plan" variant={variant} />}
    />
  );
}

export function PlanSection({ siteId, unitId }: { siteId: string; unitId: string }): ReactElement {
  return (
    <RecordSection
      title="Maintenance"
      list={useRecords('maintenancePlan', { equipmentId: unitId })}
      listing={planListing}
      empty={EMPTY}
      add={(variant) => (
        <AddButton
          type="maintenancePlan"
          under={{ siteId, unitId }}
          label="Plan maintenance"
          variant={variant}
        />
      )}
    />
  );
}
