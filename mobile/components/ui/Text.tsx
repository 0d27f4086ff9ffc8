import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  colors,
  tones,
  typeScale,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  /** Colours the text by meaning, in place of `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Announces the text as a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  tone,
  align,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  const paint = { color: tone ? tones[tone].ink : colors[color], textAlign: align };
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[typeScale[variant], { flexShrink: 1 }, paint, style]}
    />
  );
}
