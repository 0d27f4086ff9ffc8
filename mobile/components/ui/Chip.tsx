import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckIcon, type IconType } from '@/constants/icons';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconType;
  /** Given, the chip is a checkbox or a radio; left out, it is a small button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  selected,
  role = 'checkbox',
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const Icon = selected ? CheckIcon : icon;
  const ink = selected ? 'onDark' : 'forest';
  return (
    <Tappable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {Icon && <Icon color={colors[ink]} size={16} strokeWidth={2.5} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.forest, borderColor: colors.forest },
  disabled: { opacity: 0.55 },
});
