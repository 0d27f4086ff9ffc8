import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';

interface WaitingCountProps {
  useCount: () => number;
  style?: StyleProp<TextStyle>;
}

export function WaitingCount({ useCount, style }: WaitingCountProps): ReactElement | null {
  const count = useCount();
  if (count === 0) return null;
  return (
    <Text
      variant="caption"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={[styles.count, style]}
    >
      {count > 99 ? '99+' : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: {
    flexShrink: 0,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.lime,
  },
});
