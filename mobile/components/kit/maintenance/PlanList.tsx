import type { ReactElement } from 'react';
import { monthEndOf } from '@emw/core/utils/calendar';
import { FilterChips, useFilters, type Filter } from '@/components/kit/records/FilterChips';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { useRemoteList } from '@/lib/api/queries';
import { useRecords } from '@/lib/api/records';
import { dayOf, inWorkspaceZone } from '@/lib/format';
import { planListing, type Plan } from './planListing';

const MONTHS_OFFERED = 13;

function filtersOn(today: string): Filter[] {
  const months = Array.from({ length: MONTHS_OFFERED }, (_, offset) => {
    const day = monthEndOf(today, offset);
    const label = inWorkspaceZone(day).toLocaleString({ month: 'long', year: 'numeric' });
    return { value: day.slice(0, 'YYYY-MM'.length), label };
  });
  const either = (yes: string, no: string): Filter['options'] => [
    { value: 'true', label: yes },
    { value: 'false', label: no },
  ];
  return [
    { name: 'due', label: 'Due', options: [{ value: 'overdue', label: 'Overdue' }, ...months] },
    { name: 'booked', label: 'Visit', options: either('Booked', 'Not booked') },
    { name: 'active', label: 'State', options: either('Active', 'Stopped') },
  ];
}

const NO_MATCH = { title: 'No plan matches', message: 'Set a filter to Any to see more.' };
const EMPTY = {
  title: 'No plans here',
  message: 'A plan says when a unit is next due, and for what.',
};

export function PlanList(): ReactElement {
  const search = useListSearch();
  const filters = filtersOn(dayOf());
  const chosen = useFilters(filters);
  // A stopped plan is never due.
  const active = chosen.active ?? (chosen.due && true);
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Maintenance plans"
      search={{ ...search, placeholder: 'Action, unit, site or customer' }}
      filters={<FilterChips filters={filters} />}
      list={useRemoteList<Plan>('/maintenance/plans', { ...chosen, active, q: search.q })}
      listing={planListing}
      empty={Object.values(chosen).some(Boolean) ? NO_MATCH : EMPTY}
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
