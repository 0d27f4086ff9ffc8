import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { COVER_FILTER_NAMES } from '@emw/core/business/manyUnits';
import * as field from '@emw/core/records/fields';
import { optional, withDefault } from '@emw/core/records/fields';
import { FormChoice, FormToggle } from '@/components/kit/form/FormChoice';
import { FormPicker, FormRecordPicker } from '@/components/kit/form/FormPicker';
import { optionsOf } from '@/components/kit/form/options';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { FunnelIcon, XIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { useRecord } from '@/lib/api/records';
import { formatCount } from '@/lib/format';
import { setUnitFilters, type UnitFilters } from './unitFilters';

const filterForm = z.object({
  customerId: optional('Customer', field.id),
  siteId: optional('Site', field.id),
  model: optional('Model', field.identifier),
  cover: optional('Cover today', field.text),
  hasNoPlan: withDefault('No maintenance plan', field.flag, false),
});

const COVERS = [{ value: null, label: 'All' }, ...optionsOf(COVER_FILTER_NAMES)];

function FilterSheet({
  filters,
  onClose,
}: {
  filters: UnitFilters;
  onClose: () => void;
}): ReactElement {
  const { plan, removed, ...chosen } = filters;
  const form = useSchemaForm({
    schema: filterForm,
    initial: { cover: null, ...chosen, hasNoPlan: plan === 'none' },
    offlineReason: null,
    ignoresWriteLock: true,
    submit({ hasNoPlan, ...values }) {
      const set = Object.entries(values).filter(([, value]) => value !== null);
      setUnitFilters({ ...Object.fromEntries(set), removed, plan: hasNoPlan ? 'none' : undefined });
      onClose();
    },
  });
  const [customerId, siteId] = useWatch({
    control: form.fields.control,
    name: ['customerId', 'siteId'],
  });
  const models = useRemoteList<{ model: string; count: number }>('/equipment/models', {
    customerId,
    siteId,
    removed,
  });
  return (
    <Sheet
      visible
      title="Filter units"
      onClose={onClose}
      footer={<Button label="Show units" size="large" onPress={form.submit} />}
    >
      <FormRecordPicker
        form={form}
        name="customerId"
        type="customer"
        describe={({ name }) => ({ label: name })}
        onChanged={() => form.fields.setValue('siteId', null)}
      />
      <FormRecordPicker
        form={form}
        name="siteId"
        type="site"
        filters={{ customerId }}
        describe={({ name, labels }) => ({ label: name, detail: labels.customerId })}
      />
      <FormPicker
        form={form}
        name="model"
        options={(models.data ?? []).map(({ model, count }) => ({
          value: model,
          label: model,
          detail: formatCount(count, 'unit'),
        }))}
      />
      <FormChoice form={form} name="cover" options={COVERS} />
      <FormToggle form={form} name="hasNoPlan" />
    </Sheet>
  );
}

/** Opens the filters, and shows each that is set as a chip that takes it off. */
export function UnitFilterBar({ filters }: { filters: UnitFilters }): ReactElement {
  const [open, setOpen] = useState(false);
  const words: Required<UnitFilters> = {
    customerId: useRecord('customer', filters.customerId).data?.name ?? 'Customer',
    siteId: useRecord('site', filters.siteId).data?.name ?? 'Site',
    model: `Model ${filters.model}`,
    cover: COVERS.find(({ value }) => value === filters.cover)?.label ?? 'Cover',
    plan: filters.plan === 'none' ? 'No plan' : 'With a plan',
    removed: 'Removed',
  };
  return (
    <Row wrap>
      <Chip label="Filters" icon={FunnelIcon} onPress={() => setOpen(true)} />
      {(Object.keys(filters) as (keyof UnitFilters)[]).map((name) => (
        <Chip
          key={name}
          label={words[name]}
          icon={XIcon}
          onPress={() => setUnitFilters({ ...filters, [name]: undefined })}
        />
      ))}
      {open && <FilterSheet filters={filters} onClose={() => setOpen(false)} />}
    </Row>
  );
}
