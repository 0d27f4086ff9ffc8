import type { ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import type * as z from 'zod';
import type { FieldKind } from '@emw/core/records/fields';
import { TextField } from '@/components/ui/TextField';
import { useField, type FieldProps } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

type InputKind = FieldKind | 'url' | 'password' | 'newPassword' | 'code';

const KINDS: Partial<Record<InputKind, Omit<TextInputProps, 'style'>>> = {
  name: { autoCapitalize: 'words' },
  lines: { multiline: true },
  prose: { multiline: true },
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
};

interface FormTextProps<Schema extends z.ZodObject>
  extends
    FieldProps<Schema>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'autoCapitalize'> {
  /** Unless it is the field's own. */
  kind?: InputKind;
}

// Anything else stays as typed, for the schema to refuse.
export const asWholeNumber = (typed: string): number | string =>
  /^\s*\d{1,15}\s*$/.test(typed) ? Number(typed) : typed;

export function FormText<Schema extends z.ZodObject>(props: FormTextProps<Schema>): ReactElement {
  const { form, name: _name, label: _label, kind: given, ...input } = props;
  const { value, onChange, attach, frame, meta } = useField(props);
  const kind = given ?? meta.kind ?? 'text';
  return (
    <TextField
      {...KINDS[kind]}
      {...input}
      {...frame}
      ref={attach}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(kind === 'wholeNumber' ? asWholeNumber(typed) : typed)}
      onSubmitEditing={KINDS[kind]?.multiline ? undefined : form.submit}
    />
  );
}
