import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '@/components/ui/Tappable';
import { GripIcon } from '@/constants/icons';
import { colors, radius, sizes, space, tones, type Tone } from '@/constants/theme';
import type { DragControls, Dragged } from './useDrag';

const HOLD_MS = 250;
const MOUSE_SLACK = 6;

interface DragCardProps {
  /** Tells this card from every other on the screen. */
  id: string;
  item: Dragged;
  /** Null for a card that can only be opened. */
  drag: DragControls | null;
  label: string;
  tone: Tone;
  /** Too short for padding and a visible grip. */
  slim?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that opens on a press. It is dragged by mouse, after a hold on a phone, or by its grip in a touch browser. */
export function DragCard({
  id,
  item,
  drag,
  label,
  tone,
  slim,
  onPress,
  style,
  children,
}: DragCardProps): ReactElement {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan().enabled(drag !== null);
    if (!drag) return pan;
    const { pointer, grip, finish } = drag;
    const start = (): void => drag.start(id, item);
    return (
      Platform.OS === 'web' ? pan.minDistance(MOUSE_SLACK) : pan.activateAfterLongPress(HOLD_MS)
    )
      .onBegin(({ absoluteX, absoluteY, y }) => {
        'worklet';
        grip.set(y);
        pointer.set({ x: absoluteX, y: absoluteY });
      })
      .onStart(() => {
        'worklet';
        scheduleOnRN(start);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        pointer.set({ x: absoluteX, y: absoluteY });
      })
      .onEnd((_event, isDropped) => {
        'worklet';
        scheduleOnRN(finish, isDropped);
      });
  }, [drag, id, item]);
  // A colleague's change can take a card away while it is held.
  useEffect(() => () => drag?.abandon(id), [drag, id]);

  const { ink, soft } = tones[tone];
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={style}>
        <Tappable
          aria-label={label}
          onPress={() => !drag?.isUnderWay() && onPress()}
          style={[styles.card, slim && styles.slim, { backgroundColor: soft, borderColor: ink }]}
        >
          {children}
          {drag && (
            <View
              testID="grip"
              ref={Platform.OS === 'web' ? preventFling : undefined}
              style={[styles.grip, Platform.OS === 'web' && KEEPS_TOUCHES]}
            >
              {!slim && <GripIcon color={colors.neutral} size={16} />}
            </View>
          )}
        </Tappable>
      </View>
    </GestureDetector>
  );
}

/** Despite `touch-action`, Chromium ends a quick drag in an unseen fling, which swallows the next tap. */
function preventFling(grip: View | null): void {
  (grip as unknown as HTMLElement | null)?.addEventListener('touchmove', cancel, {
    passive: false,
  });
}

const cancel = (event: Event): void => event.preventDefault();

const KEEPS_TOUCHES = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingVertical: 1,
    paddingLeft: 6,
    paddingRight: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderLeftWidth: 4,
  },
  slim: { justifyContent: 'center', paddingVertical: 0, paddingLeft: 3, borderRadius: 6 },
  grip: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    paddingTop: 3,
  },
});
