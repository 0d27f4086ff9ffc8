import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CircleAlertIcon } from '@/constants/icons';
import { colors, radius, shadows, sizes, space } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already name the field. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  noteId,
  children,
}: FieldFrameProps & { noteId?: string; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Row align="baseline">
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="small" color="muted">
              Optional
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Row id={noteId} role="alert" align="flex-start" gap="xs">
          <View style={styles.errorIcon}>
            <CircleAlertIcon color={colors.danger} size={16} />
          </View>
          <Text variant="small" color="danger">
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text id={noteId} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The box of a text field, for pickers that should look like one. */
export const fieldBox = StyleSheet.create({
  base: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.forest, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: shadows.focusInvalid },
  disabled: { backgroundColor: colors.neutralSoft, borderColor: colors.divider },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  errorIcon: { paddingTop: 2 },
});
