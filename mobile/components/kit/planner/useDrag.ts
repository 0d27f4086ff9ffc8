import { useEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PlannerVisit } from '@emw/core/records/dispatch';
import type { Slot } from '@emw/core/rules/calendar';
import type { Labelled } from '@/lib/api/records';
import { boxOf, DropZones, type Lane, type Point } from './dropZones';

export type Dragged = { visit: PlannerVisit } | { request: Labelled<'request'> };

export interface Landing extends Lane, Slot {}

export interface DragControls {
  zones: DropZones;
  /** Where the finger or the mouse is on the display. */
  pointer: SharedValue<Point>;
  start: (item: Dragged, card: View, grabbedAt: Point) => void;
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
  const [zones] = useState(() => new DropZones());
  const [dragged, setDragged] = useState<Dragged | null>(null);
  const [landing, setLanding] = useState<Landing | null>(null);
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  const held = useRef<{ item: Dragged; grip: Promise<number> } | null>(null);

  const { controls, landingNow } = useMemo(() => {
    async function landingNow(): Promise<Landing | null> {
      if (!held.current) return null;
      const { item, grip } = held.current;
      const belowCardTop = await grip;
      const under = zones.at(pointer.get());
      return under && latest.current.landingOf(item, under.lane, under.depth - belowCardTop);
    }
    const controls: DragControls = {
      zones,
      pointer,
      start(item, card, grabbedAt) {
        const grip = Promise.all([boxOf(card), zones.measure()]).then(([box]) =>
          'visit' in item ? grabbedAt.y - box.y : 0,
        );
        held.current = { item, grip };
        setDragged(item);
      },
      finish(isDropped) {
        const item = held.current?.item;
        void landingNow().then((place) => {
          held.current = null;
          setDragged(null);
          setLanding(null);
          if (isDropped && item && place) latest.current.onDrop(item, place);
        });
      },
    };
    return { controls, landingNow };
  }, [zones, pointer]);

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
