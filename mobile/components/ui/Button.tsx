import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { ink: colors.onDark, ground: colors.forest, edge: colors.forest },
  secondary: { ink: colors.forest, ground: colors.surface, edge: colors.inputBorder },
  soft: { ink: colors.forest, ground: colors.mint, edge: colors.mint },
  ghost: { ink: colors.forest, ground: colors.transparent, edge: colors.transparent },
  danger: { ink: colors.onDark, ground: colors.danger, edge: colors.danger },
  dangerSoft: { ink: colors.danger, ground: colors.dangerSoft, edge: colors.dangerSoft },
  /** For the header's green ground. */
  onDark: { ink: colors.onDark, ground: colors.glass, edge: colors.onDarkEdge },
};
const DISABLED = { ink: colors.neutral, ground: colors.neutralSoft, edge: colors.divider };

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Pick<
  TappableProps,
  'onPress' | 'href' | 'style' | 'testID' | 'aria-label' | 'aria-expanded'
> {
  label: string;
  icon?: IconType;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string | null;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled,
  disabledReason,
  grow,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const off = Boolean(disabled || disabledReason);
  const { ink, ground, edge } = off && variant !== 'onDark' ? DISABLED : VARIANTS[variant];
  return (
    <View style={[styles.frame, grow && styles.grow, style]}>
      <Tappable
        aria-label={label}
        {...rest}
        aria-busy={busy}
        accessibilityHint={disabledReason ?? undefined}
        disabled={off || busy}
        style={[
          styles.button,
          size === 'large' && styles.large,
          { backgroundColor: ground, borderColor: edge },
          off && styles.off,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          Icon && <Icon color={ink} size={sizes.icon} />
        )}
        <Text variant={size === 'large' ? 'strong' : 'label'} align="center" style={{ color: ink }}>
          {label}
        </Text>
      </Tappable>
      {disabledReason ? (
        <Text
          variant="caption"
          align="center"
          color={variant === 'onDark' ? 'onDarkMuted' : 'muted'}
        >
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

type IconButtonProps = Omit<ButtonProps, 'icon' | 'size' | 'grow' | 'busy' | 'disabledReason'> & {
  icon: IconType;
};

/** A square button whose `label` is read out but not shown. */
export function IconButton({
  label,
  icon: Icon,
  variant = 'soft',
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { ink, ground, edge } = VARIANTS[variant];
  return (
    <Tappable
      {...rest}
      aria-label={label}
      disabled={disabled}
      style={[
        styles.square,
        { backgroundColor: ground, borderColor: edge },
        disabled && styles.faded,
        style,
      ]}
    >
      <Icon color={ink} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, maxWidth: '100%' },
  grow: { flex: 1 },
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button },
  off: { opacity: 0.8 },
  faded: { opacity: 0.4 },
  square: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
