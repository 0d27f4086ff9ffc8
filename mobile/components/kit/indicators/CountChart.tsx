import { LinearGradient } from 'expo-linear-gradient';
import type { DateTimeFormatOptions } from 'luxon';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Counted, Indicators } from '@emw/core/business/indicators';
import type { PeriodStep } from '@emw/core/business/period';
import { formatPeriod } from '@/components/kit/exports/PeriodPicker';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { inWorkspaceZone } from '@/lib/format';

const LABELS: Record<PeriodStep, DateTimeFormatOptions> = {
  day: { day: 'numeric', month: 'short' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  quarter: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

const TALLEST = 140;
/** Narrower than this, a column has no room for its label, and the bars lie on their side. */
const COLUMN_WIDTH = 64;

export function CountChart({
  indicators: { step, series },
  counted,
}: {
  indicators: Indicators;
  counted: Counted;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const upright = width >= series.length * COLUMN_WIDTH;
  const highest = Math.max(1, ...series.map((slice) => slice[counted]));
  const bars = series.map((slice) => {
    const share = slice[counted] / highest;
    const named = {
      role: 'img',
      'aria-label': `${formatPeriod(slice)}: ${slice[counted]}`,
    } as const;
    const value = <Text variant="label">{slice[counted].toLocaleString()}</Text>;
    const label = (
      <Text variant="caption" color="muted" style={!upright && styles.label}>
        {inWorkspaceZone(slice.from).toLocaleString(LABELS[step])}
      </Text>
    );
    const bar = (
      <LinearGradient
        colors={[colors.green, colors.forest]}
        style={[
          styles.bar,
          upright
            ? { height: share * TALLEST, width: 36 }
            : { height: 18, width: `${share * 55}%` },
        ]}
      />
    );
    return upright ? (
      <Stack key={slice.from} {...named} accessible grow gap="xs" align="center">
        {value}
        {bar}
        {label}
      </Stack>
    ) : (
      <Row key={slice.from} {...named} accessible>
        {label}
        {bar}
        {value}
      </Row>
    );
  });
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {upright ? (
        <Row align="flex-end" gap="none">
          {bars}
        </Row>
      ) : (
        <Stack gap="sm">{bars}</Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 2, minHeight: 2, borderRadius: radius.sm / 2 },
  label: { width: 72 },
});
