import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { fieldBox } from '@/components/ui/FieldFrame';
import { colors, typeScale } from '@/constants/theme';
import type { CalendarInputProps } from './calendarInputProps';

// A browser reports a half-typed date as empty. This is no date either, so the schema refuses it
// instead of saving a blank.
const HALF_TYPED = 'incomplete';

export function CalendarInput({
  mode,
  field,
  value,
  onChange,
  disabled,
}: CalendarInputProps): ReactElement {
  const [focused, setFocused] = useState(false);

  function report({ currentTarget: input }: { currentTarget: HTMLInputElement }): void {
    const typed = input.validity.badInput ? HALF_TYPED : input.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <View
      style={[
        fieldBox.base,
        focused && fieldBox.focused,
        !!field.error && fieldBox.invalid,
        !!field.error && focused && fieldBox.focusedInvalid,
        disabled && fieldBox.disabled,
      ]}
    >
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        max={mode === 'date' ? '2999-12-31' : '2999-12-31T23:59'}
        disabled={disabled}
        value={value === HALF_TYPED ? '' : value}
        onChange={report}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          report(event);
        }}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};
