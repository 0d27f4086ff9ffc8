import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { colors, space, type SpaceName } from '@/constants/theme';
import { useIsRoomy } from './useIsWide';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room left in its parent. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: FlexProps): ReactElement {
  const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

interface TwoPaneProps {
  main: ReactNode;
  side: ReactNode;
  /** Puts the narrow pane on the left, and on top when the panes are stacked. */
  sideFirst?: boolean;
}

export function TwoPane({ main, side, sideFirst }: TwoPaneProps): ReactElement {
  const beside = useIsRoomy();
  const sidePane = (
    <Stack gap="lg" style={beside && styles.side}>
      {side}
    </Stack>
  );
  return (
    <Stack gap="lg" style={beside && styles.row}>
      {sideFirst && sidePane}
      <Stack gap="lg" style={beside && styles.main}>
        {main}
      </Stack>
      {!sideFirst && sidePane}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  main: { flex: 3, minWidth: 0 },
  side: { flex: 2, minWidth: 0 },
});
