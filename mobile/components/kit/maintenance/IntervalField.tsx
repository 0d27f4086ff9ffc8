import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { asWholeNumber } from '@/components/kit/form/FormText';
import { useField } from '@/components/kit/form/useField';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { ChipChoice } from '@/components/ui/Choice';
import { Stack } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';

const UNITS = [
  { value: 'intervalMonths', label: 'Months' },
  { value: 'intervalDays', label: 'Days' },
] as const;

type Unit = (typeof UNITS)[number]['value'];

/** One number and its unit, over the plan's two fields, of which exactly one is filled. */
export function IntervalField({ form }: { form: SchemaForm }): ReactElement {
  const months = useField({ form, name: 'intervalMonths' });
  const days = useField({ form, name: 'intervalDays' });
  const { isSubmitted } = useFormState({ control: form.fields.control });
  const [chosen, setChosen] = useState<Unit>('intervalMonths');
  const filled = { intervalMonths: months.value, intervalDays: days.value };
  const unit = UNITS.find(({ value }) => (filled[value] ?? '') !== '')?.value ?? chosen;

  function set(inUnit: Unit, amount: unknown): void {
    setChosen(inUnit);
    months.onChange(inUnit === 'intervalMonths' ? amount : null);
    days.onChange(inUnit === 'intervalDays' ? amount : null);
    if (isSubmitted) void form.fields.trigger(['intervalMonths', 'intervalDays']);
  }

  return (
    <Stack gap="sm">
      <TextField
        ref={(input) => [months, days].forEach(({ attach }) => attach(input))}
        label="Repeat every"
        inputMode="numeric"
        value={String(filled[unit] ?? '')}
        error={days.frame.error ?? months.frame.error}
        onChangeText={(typed) => set(unit, asWholeNumber(typed))}
        onSubmitEditing={form.submit}
      />
      <ChipChoice
        label="Unit of the interval"
        options={UNITS}
        value={unit}
        onChange={(next) => set(next, filled[unit])}
      />
    </Stack>
  );
}
