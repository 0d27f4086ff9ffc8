import type { ReactElement } from 'react';
import type * as z from 'zod';
import { ChipChoice, type ChoiceOption } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Toggle } from '@/components/ui/Toggle';
import { optionsOf } from './options';
import { useField, type FieldProps } from './useField';

/** One of a few options, all in view. For more than about six, use `FormPicker`. */
export function FormChoice<Schema extends z.ZodObject>(
  props: FieldProps<Schema> & {
    /** Unless they are the field's own choices. */
    options?: readonly ChoiceOption<unknown>[];
    /** Runs after the person has chosen. */
    onChanged?: (value: unknown) => void;
  },
): ReactElement {
  const { value, onChange, frame, meta } = useField(props);
  return (
    <FieldFrame {...frame}>
      <ChipChoice
        label={frame.label}
        options={props.options ?? optionsOf(meta.choices ?? {})}
        value={value}
        onChange={(chosen) => {
          onChange(chosen);
          props.onChanged?.(chosen);
        }}
        disabled={props.disabled}
      />
    </FieldFrame>
  );
}

export function FormToggle<Schema extends z.ZodObject>(props: FieldProps<Schema>): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame {...frame} hideLabel hint={undefined}>
      <Toggle
        label={frame.label}
        hint={frame.hint}
        value={value === true}
        onChange={onChange}
        disabled={props.disabled}
      />
    </FieldFrame>
  );
}
