import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/**
 * Takes its size from `style` alone, so that a change inside lays out nothing around it. The inner
 * box is out of the flow because browsers never begin a layout at a flex item, however contained.
 */
export function LayoutIsland({ children, ...outer }: ViewProps): ReactElement {
  return (
    <View {...outer}>
      <View style={[StyleSheet.absoluteFill, styles.contained]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ contained: { contain: 'size layout' } as ViewStyle });
