import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { SelectionActions } from '@/components/kit/manyUnits/SelectionActions';
import { UnitFilterBar } from '@/components/kit/manyUnits/UnitFilterBar';
import { useUnitFilters } from '@/components/kit/manyUnits/unitFilters';
import { useSelection, type Selection } from '@/components/kit/manyUnits/useSelection';
import { RecordListScreen, useListSearch } from '@/components/kit/records/RecordListScreen';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Checkbox } from '@/components/ui/Toggle';
import { useRemote } from '@/lib/api/queries';
import { useRecords, type Labelled } from '@/lib/api/records';
import { formatCount } from '@/lib/format';
import { placedUnitListing, placeOf, unitDetailOf } from './unitListing';

type Unit = Labelled<'equipment'>;

function tickedListing({ has, toggle }: Selection): Listing<Unit> {
  const box = (unit: Unit, hint?: string): ReactElement => (
    <Checkbox
      label={joined([unitNameOf(unit), unit.retired && 'Retired'])}
      hint={hint}
      value={has(unit.id)}
      onChange={() => toggle(unit.id)}
    />
  );
  const { icon, columns } = placedUnitListing;
  return {
    icon,
    columns: columns.map((column, at) =>
      at === 0 ? { ...column, cell: (unit) => box(unit) } : column,
    ),
    card: (unit) => box(unit, joined([placeOf(unit), unitDetailOf(unit)], '\n')),
  };
}

function CountLine({ total, selection }: { total: number; selection: Selection }): ReactElement {
  const { isOn, count, start } = selection;
  const all = formatCount(total, 'unit');
  const hasAll = isOn && count === total;
  return (
    <Row wrap>
      <Stack grow>
        <Text variant="label" role="status">
          {isOn ? `${count.toLocaleString()} of ${all}` : all}
        </Text>
      </Stack>
      {!isOn && <Button label="Select" variant="soft" onPress={() => start(false)} />}
      <Button
        label={hasAll ? 'Select none' : 'Select all'}
        variant="soft"
        onPress={() => start(!hasAll)}
      />
    </Row>
  );
}

export function UnitList(): ReactElement {
  const search = useListSearch();
  const filters = useUnitFilters();
  const query = { ...filters, ...(search.q && { q: search.q }) };
  const list = useRecords('equipment', query);
  const total = useRemote<{ count: number }>('/equipment/count', query).data?.count ?? 0;
  const selection = useSelection(query, total);
  const isFiltered = Object.keys(filters).length > 0;
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Units"
      search={{ ...search, placeholder: 'Name, serial, site or customer' }}
      isFiltered={isFiltered}
      filters={
        <>
          {(isFiltered || list.data?.length !== 0) && <UnitFilterBar filters={filters} />}
          {total > 0 && <CountLine total={total} selection={selection} />}
        </>
      }
      list={list}
      listing={selection.isOn ? tickedListing(selection) : placedUnitListing}
      empty={{ title: 'No units yet', message: "Add the equipment at your customers' sites." }}
      add={(variant) => <AddButton type="equipment" label="Add unit" variant={variant} />}
      footer={
        selection.isOn && (
          <SelectionActions selection={selection} areRemoved={filters.removed === 'true'} />
        )
      }
    />
  );
}
