import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { Slot } from '@emw/core/utils/calendar';
import { DropZones, type Lane, type Point } from './dropZones';
import type { Waiting } from './waitingWork';

/** A visit has a card for each of its people on each of its days. `from` is the one that was taken. */
export type Dragged = { visit: PlannerVisit; from: Lane } | Waiting;

export interface Landing extends Lane, Slot {}

export interface DragControls {
  zones: DropZones;
  /** Where the finger or the mouse is on the display. */
  pointer: SharedValue<Point>;
  /** How far below its top the card was taken. */
  grip: SharedValue<number>;
  start: (cardId: string, item: Dragged) => void;
  /** Ends the drag without a drop, if it is this card's. */
  abandon: (cardId: string) => void;
  /** Still true for the click that a browser sends as a drag ends. */
  isUnderWay: () => boolean;
  finish: (isDropped: boolean) => void;
}

interface DragOptions {
  /** `depth` is how far below the lane's top the card is. */
  landingOf: (item: Dragged, lane: Lane, depth: number) => Landing;
  onDrop: (item: Dragged, landing: Landing) => void;
}

const FOLLOW_MS = 30;

export function useDrag(options: DragOptions): {
  controls: DragControls;
  dragged: Dragged | null;
  landing: Landing | null;
} {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const grip = useSharedValue(0);
  const [zones] = useState(() => new DropZones());
  const [dragged, setDragged] = useState<Dragged | null>(null);
  const [landing, setLanding] = useState<Landing | null>(null);
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  const lifted = useRef<{ cardId: string; item: Dragged; measured: Promise<void> } | null>(null);

  const { controls, landingNow } = useMemo(() => {
    async function landingNow(): Promise<Landing | null> {
      if (!lifted.current) return null;
      const { item, measured } = lifted.current;
      await measured;
      const belowCardTop = 'visit' in item ? grip.get() : 0;
      const under = zones.at(pointer.get());
      return under && latest.current.landingOf(item, under.lane, under.depth - belowCardTop);
    }
    const controls: DragControls = {
      zones,
      pointer,
      grip,
      isUnderWay: () => lifted.current !== null,
      start(cardId, item) {
        lifted.current = { cardId, item, measured: zones.measure() };
        setDragged(item);
      },
      abandon(cardId) {
        if (lifted.current?.cardId === cardId) controls.finish(false);
      },
      finish(isDropped) {
        const item = lifted.current?.item;
        void landingNow().then((place) => {
          setTimeout(() => (lifted.current = null));
          setDragged(null);
          setLanding(null);
          if (isDropped && item && place) latest.current.onDrop(item, place);
        });
      },
    };
    return { controls, landingNow };
  }, [zones, pointer, grip]);

  // The card follows the pointer on the UI thread. The board redraws only when the landing changes.
  useEffect(() => {
    if (!dragged) return;
    const timer = setInterval(async () => {
      zones.scrollToward(pointer.get());
      const next = await landingNow();
      setLanding((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
    }, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [dragged, zones, pointer, landingNow]);

  return { controls, dragged, landing: dragged && landing };
}
