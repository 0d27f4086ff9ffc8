import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { TypedField } from './useTypedField';
import { useVisitForm } from './visitForm';

export function TypedInput({
  typed,
  onFocus,
  ...input
}: TextFieldProps & { typed: TypedField }): ReactElement {
  return (
    <TextField
      error={typed.refusal}
      {...input}
      disabled={useVisitForm().locked}
      value={typed.text}
      onChangeText={typed.onChangeText}
      onFocus={(event) => {
        typed.onFocus();
        onFocus?.(event);
      }}
      onBlur={typed.onBlur}
    />
  );
}
