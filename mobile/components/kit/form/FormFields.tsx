import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type * as z from 'zod';
import type { FieldKind } from '@emw/core/records/fields';
import { FormChoice, FormToggle } from './FormChoice';
import { FormDate, FormDateTime } from './FormDate';
import { FormPartialDate } from './FormPartialDate';
import { FormText } from './FormText';
import type { FieldProps } from './useField';
import type { SchemaForm } from './useSchemaForm';

type Input = ComponentType<FieldProps<z.ZodObject> & { autoFocus?: boolean }>;

/** Every other kind is typed as text. One without an input is left out, unless its form brings one. */
const INPUTS: Partial<Record<FieldKind, Input | null>> = {
  date: FormDate,
  partialDate: FormPartialDate,
  instant: FormDateTime,
  flag: FormToggle,
  choice: FormChoice,
  reference: null,
  rows: null,
  file: null,
  internal: null,
};

export interface FormFieldsProps<Schema extends z.ZodObject> {
  form: SchemaForm<Schema>;
  /** Unless they are all of the form's. */
  names?: readonly string[];
  /** In place of a field's usual input. Null leaves the field out. */
  inputs?: Partial<Record<keyof Schema['shape'], ReactNode>>;
  autoFocus?: boolean;
}

/** The input that each field's kind calls for, in the order of their declaration. */
export function FormFields<Schema extends z.ZodObject>(
  props: FormFieldsProps<Schema>,
): ReactElement[] {
  const form: SchemaForm = props.form;
  const { names = Object.keys(form.schema.shape), inputs, autoFocus } = props;
  return names.map((name, index) => {
    const { kind = 'text', hasNoInput }: z.GlobalMeta = form.schema.shape[name].meta() ?? {};
    const Input = kind in INPUTS ? INPUTS[kind] : FormText;
    const usual = Input && !hasNoInput && (
      <Input form={form} name={name} autoFocus={autoFocus && index === 0} />
    );
    return <Fragment key={name}>{inputs && name in inputs ? inputs[name] : usual}</Fragment>;
  });
}
