import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Member } from '@emw/core/records/accounts';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { colors, radius } from '@/constants/theme';
import type { DropZones, Lane, Point } from './dropZones';
import type { Landing } from './useDrag';
import type { BlockActions } from './VisitBlock';

export interface BoardProps {
  firstDay: string;
  team: Member[];
  visits: PlannerVisit[];
  zones: DropZones;
  landing: Landing | null;
  actions: BlockActions;
  /** A press on free time, with its place on the display where that tells the time. */
  onFreeTime: ((lane: Lane, point?: Point) => void) | null;
}

interface BoardFrameProps {
  zones: DropZones;
  leastWidth: number;
  /** Stays in view while the lanes scroll up. */
  head: ReactNode;
  /** How far down it opens. */
  openAt?: number;
  /** What it opens with in the middle, when it is too wide for the screen. */
  openAround?: number;
  /** Its rows share whatever height they do not need. */
  grows?: boolean;
  onScrollAcross?: (offset: number) => void;
  children: ReactNode;
}

/** Scrolls both ways, and tells the drop zones when it does. */
export function BoardFrame({
  zones,
  leastWidth,
  head,
  openAt = 0,
  openAround = 0,
  grows,
  onScrollAcross,
  children,
}: BoardFrameProps): ReactElement {
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [isFilled, setFilled] = useState(false);

  const open = useEffectEvent(() => {
    zones.noteScroll({ x: 0, y: 0 });
    across.current?.scrollTo({ x: Math.max(0, openAround - width / 2), animated: false });
    down.current?.scrollTo({ y: openAt, animated: false });
  });
  const isLaidOut = isFilled && width > 0;
  const hasOpened = useRef(false);
  useEffect(() => {
    if (isLaidOut && !hasOpened.current) open();
    hasOpened.current ||= isLaidOut;
  }, [isLaidOut]);

  return (
    <View
      testID="board"
      ref={(view) =>
        zones.attachBoard(view, ({ x, y }) => {
          across.current?.scrollTo({ x, animated: false });
          down.current?.scrollTo({ y, animated: false });
        })
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * BORDER)}
      style={styles.frame}
    >
      <ScrollView
        ref={across}
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          zones.noteScroll({ x: contentOffset.x });
          onScrollAcross?.(contentOffset.x);
        }}
      >
        <View style={{ width: Math.max(width, leastWidth) }}>
          <View style={styles.head}>{head}</View>
          <ScrollView
            ref={down}
            tabIndex={0}
            style={styles.lanes}
            contentContainerStyle={grows && styles.grown}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => zones.noteScroll({ y: nativeEvent.contentOffset.y })}
            onContentSizeChange={() => setFilled(true)}
          >
            {children}
          </ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const BORDER = 1;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: BORDER,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: 'row', backgroundColor: colors.mint },
  lanes: { flex: 1 },
  grown: { flexGrow: 1 },
});
