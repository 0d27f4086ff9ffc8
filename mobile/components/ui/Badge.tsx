import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon = toneIcons[tone],
}: BadgeProps): ReactElement {
  // The outer row keeps the pill at its own width in a column, and centred in a row.
  return (
    <View style={styles.frame}>
      <View style={[styles.pill, { backgroundColor: tones[tone].soft }]}>
        <Icon color={tones[tone].ink} size={14} strokeWidth={2.5} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: 10,
    borderRadius: radius.tile,
  },
});
