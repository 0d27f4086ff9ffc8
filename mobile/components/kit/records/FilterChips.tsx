import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { ChevronDownIcon } from '@/constants/icons';

export interface Filter {
  name: string;
  label: string;
  options: { value: string; label: string }[];
}

/** Each filter's value, kept in the address so that it survives a reload and Back. */
export function useFilters(filters: Filter[]): Record<string, string | undefined> {
  const params = useLocalSearchParams();
  return Object.fromEntries(
    filters.map(({ name, options }) => [
      name,
      options.find(({ value }) => value === params[name])?.value,
    ]),
  );
}

function FilterChip({ name, label, options, value }: Filter & { value?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen ? `${label}: ${chosen.label}` : label}
        icon={ChevronDownIcon}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChipChoice
          label={label}
          options={[{ value: undefined, label: 'Any' }, ...options]}
          value={value}
          onChange={(next) => {
            setOpen(false);
            router.setParams({ [name]: next });
          }}
        />
      </Sheet>
    </>
  );
}

export function FilterChips({ filters }: { filters: Filter[] }): ReactElement {
  const chosen = useFilters(filters);
  return (
    <Row wrap role="group" aria-label="Filters">
      {filters.map((filter) => (
        <FilterChip key={filter.name} {...filter} value={chosen[filter.name]} />
      ))}
    </Row>
  );
}
