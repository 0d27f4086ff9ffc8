import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** Read out; not shown. */
  label: string;
}

export function ProgressBar({ value, max = 1, label }: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.leaf }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
});
