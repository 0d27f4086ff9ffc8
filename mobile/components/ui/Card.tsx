import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  colors,
  gradients,
  radius,
  shadows,
  space,
  tones,
  type SpaceName,
  type Tone,
} from '@/constants/theme';
import { Tappable, type TappableProps } from './Tappable';

interface CardProps
  extends
    Pick<TappableProps, 'onPress' | 'href'>,
    Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label' | 'role' | 'onLayout'> {
  /** A thin lime-to-green top edge, for the one card that matters most. */
  accent?: boolean;
  /** Outlines the card: `success` for the active step, `warning` or `danger` for trouble. */
  outline?: Tone;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  gap?: SpaceName;
}

export function Card({
  accent,
  outline,
  flush,
  gap = flush ? 'none' : 'sm',
  style,
  children,
  onPress,
  href,
  ...rest
}: CardProps): ReactElement {
  const look = [
    styles.card,
    { gap: space[gap] },
    !flush && styles.padded,
    outline && { borderColor: tones[outline].ink, boxShadow: `0 0 0 1px ${tones[outline].ink}` },
    style,
  ];
  const content = (
    <>
      {accent && (
        <LinearGradient
          colors={gradients.accent}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.accent}
        />
      )}
      {children}
    </>
  );
  if (!onPress && !href)
    return (
      <View {...rest} style={look}>
        {content}
      </View>
    );
  return (
    <Tappable {...rest} onPress={onPress} href={href} style={look} hoverStyle={styles.hovered}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md },
  hovered: { backgroundColor: colors.page },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
});
