import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadows, space } from '@/constants/theme';
import { boxOf, type Box, type Point } from './dropZones';

const WIDTH = 200;
const ABOVE_FINGER = 76;

interface DragGhostProps {
  pointer: SharedValue<Point>;
  title: string;
  /** Where it would land. */
  place: string;
}

export function DragGhost({ pointer, title, place }: DragGhostProps): ReactElement {
  const layer = useRef<View>(null);
  const [frame, setFrame] = useState<Box | null>(null);
  const following = useAnimatedStyle(() => {
    if (!frame) return { opacity: 0 };
    const { x, y } = pointer.get();
    const left = Math.min(Math.max(x - frame.x - WIDTH / 2, 0), frame.width - WIDTH);
    return {
      opacity: 1,
      transform: [{ translateX: left }, { translateY: y - frame.y - ABOVE_FINGER }],
    };
  }, [frame, pointer]);
  return (
    <View
      ref={layer}
      style={styles.layer}
      onLayout={() => layer.current && void boxOf(layer.current).then(setFrame)}
    >
      <Animated.View testID="drag-ghost" style={[styles.ghost, following]}>
        <Text variant="caption" color="onDark" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="lime" numberOfLines={2}>
          {place}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  ghost: {
    width: WIDTH,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.pine,
    boxShadow: shadows.floating,
  },
});
