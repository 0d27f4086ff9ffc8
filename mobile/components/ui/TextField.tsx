import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { EyeIcon, EyeOffIcon, type IconType } from '@/constants/icons';
import { colors, sizes, space, typeScale } from '@/constants/theme';
import { LayoutIsland } from '@/lib/platform/LayoutIsland';
import { TextBox } from '@/lib/platform/TextBox';
import { IconButton } from './Button';
import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconType;
  /** A unit of measure, or a small control, inside the box after the text. */
  suffix?: ReactNode;
  disabled?: boolean;
  /** Big figures, to be read at arm's length. */
  large?: boolean;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  icon: Icon,
  suffix,
  disabled,
  large,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const locked = disabled || input.editable === false;
  const text = (
    <TextBox
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-describedby={error || hint ? noteId : undefined}
      placeholderTextColor={colors.muted}
      {...input}
      editable={!locked}
      secureTextEntry={secureTextEntry && !revealed}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        input.multiline && styles.multiline,
        large && !!input.value && styles.large,
      ]}
    />
  );
  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, style, noteId }}>
      <View
        style={[
          fieldBox.base,
          focused && fieldBox.focused,
          !!error && fieldBox.invalid,
          !!error && focused && fieldBox.focusedInvalid,
          locked && fieldBox.disabled,
        ]}
      >
        {Icon && <Icon color={colors.muted} size={sizes.icon} />}
        {large ? <LayoutIsland style={styles.island}>{text}</LayoutIsland> : text}
        {typeof suffix === 'string' ? (
          <Text variant="label" color="muted">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            icon={revealed ? EyeOffIcon : EyeIcon}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  island: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  multiline: {
    minHeight: 112,
    paddingVertical: space.md,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
  large: { fontFamily: typeScale.title.fontFamily, fontSize: typeScale.title.fontSize },
  reveal: { marginRight: -12 },
});
