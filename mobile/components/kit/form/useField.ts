import { useEffect } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import * as z from 'zod';
import type { FieldFrameProps } from '@/components/ui/FieldFrame';
import type { SchemaForm } from './useSchemaForm';

/** A key of the schema, or a dotted path below one. */
type FieldName<Schema extends z.ZodObject> = keyof Schema['shape'] & string;

export interface FieldProps<Schema extends z.ZodObject> extends Pick<
  FieldFrameProps,
  'hint' | 'style'
> {
  form: SchemaForm<Schema>;
  name: FieldName<Schema> | `${FieldName<Schema>}.${string}`;
  /** Replaces the schema's description. */
  label?: string;
  disabled?: boolean;
}

interface Field extends Pick<ControllerRenderProps, 'onChange'> {
  value: unknown;
  /** Takes the control that is focused when this field is the first with an error. */
  attach: ControllerRenderProps['ref'];
  frame: FieldFrameProps;
  meta: z.GlobalMeta;
}

function schemaAt(root: z.ZodType, path: string): z.ZodType | undefined {
  return path.split('.').reduce<z.ZodType | undefined>((schema, step) => {
    if (schema instanceof z.ZodArray) return schema.element as z.ZodType;
    return schema instanceof z.ZodObject ? schema.shape[step] : undefined;
  }, root);
}

/** Binds a control to one field. Its label, hint and kind, and whether it is optional, come from the schema. */
export function useField<Schema extends z.ZodObject>(props: FieldProps<Schema>): Field {
  const { form, label, hint, style } = props;
  const name: string = props.name;
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const { shown } = form;
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);

  const schema = schemaAt(form.schema, name);
  const meta = schema?.meta() ?? {};
  const whenBlank = schema?.safeParse(undefined);
  return {
    value: field.value ?? whenBlank?.data,
    onChange: field.onChange,
    attach: field.ref,
    meta,
    frame: {
      label: label ?? meta.description ?? name,
      optional: whenBlank?.data === null,
      error: fieldState.error?.message,
      hint: hint ?? meta.hint,
      style,
    },
  };
}
