import type { ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import type * as z from 'zod';
import { TextField } from '@/components/ui/TextField';
import { useField, type FieldProps } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  long: { multiline: true },
  /** Serial numbers and tags, which no dictionary should touch. */
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  /** Stored as a number. */
  wholeNumber: { inputMode: 'numeric' },
  /** Stored as typed. The plain decimal keypad of an iPhone has no minus key. */
  decimal: Platform.select<Pick<TextInputProps, 'keyboardType'>>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: {},
  }),
} satisfies Record<string, TextInputProps>;

interface FormTextProps<Schema extends z.ZodObject>
  extends
    FieldProps<Schema>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'autoCapitalize'> {
  kind?: keyof typeof KINDS;
}

// Anything else stays as typed, for the schema to refuse.
export const asWholeNumber = (typed: string): number | string =>
  /^\s*\d{1,15}\s*$/.test(typed) ? Number(typed) : typed;

export function FormText<Schema extends z.ZodObject>(props: FormTextProps<Schema>): ReactElement {
  const { form, name: _name, label: _label, kind = 'text', ...input } = props;
  const { value, onChange, attach, frame } = useField(props);
  return (
    <TextField
      {...KINDS[kind]}
      {...input}
      {...frame}
      ref={attach}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(kind === 'wholeNumber' ? asWholeNumber(typed) : typed)}
      onSubmitEditing={kind === 'long' ? undefined : form.submit}
    />
  );
}
