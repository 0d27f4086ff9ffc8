import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fieldBox, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconType } from '@/constants/icons';
import { colors, sizes, space } from '@/constants/theme';

interface PickerBoxProps {
  field: Pick<FieldFrameProps, 'label' | 'error'>;
  icon: IconType;
  /** What is chosen, in words. */
  text: string | undefined;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({
  field,
  icon: Icon,
  text,
  disabled,
  onPress,
}: PickerBoxProps): ReactElement {
  const shown = text ?? 'Choose';
  return (
    <Tappable
      aria-label={`${field.label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        fieldBox.base,
        styles.box,
        !!field.error && fieldBox.invalid,
        disabled && fieldBox.disabled,
      ]}
    >
      <Text color={text ? 'ink' : 'muted'}>{shown}</Text>
      <Icon color={colors.muted} size={sizes.icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', paddingVertical: space.sm },
});
