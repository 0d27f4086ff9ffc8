import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '@/constants/icons';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Stack } from './Layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A setting that is on or off. The whole row is the target. */
export function Toggle(props: ToggleProps): ReactElement {
  return (
    <Tappable role="switch" {...rowProps(props)}>
      <Caption {...props} />
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

/** One of several things to pick. The whole row is the target. */
export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <Tappable role="checkbox" {...rowProps(props)}>
      <View style={[styles.box, props.value && styles.boxOn]}>
        {props.value && <CheckIcon color={colors.onDark} size={18} strokeWidth={3} />}
      </View>
      <Caption {...props} />
    </Tappable>
  );
}

function rowProps({ label, hint, value, onChange, disabled }: ToggleProps): TappableProps {
  return {
    'aria-label': label,
    'aria-checked': value,
    accessibilityHint: hint,
    disabled,
    onPress: () => onChange(!value),
    style: [styles.row, disabled && styles.disabled],
  };
}

function Caption({ label, hint }: ToggleProps): ReactElement {
  return (
    <Stack gap="none" style={styles.caption}>
      <Text variant="label">{label}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  caption: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.55 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.forest },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.surface },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  boxOn: { borderColor: colors.forest, backgroundColor: colors.forest },
});
