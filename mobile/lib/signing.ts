export interface SignaturePadProps {
  /** The strokes so far, as a PNG data address. The pad's owner keeps them. */
  ink: string | null;
  onInk(ink: string): void;
  /** True while a finger is down, so that the page can hold still. */
  onDrawing(drawing: boolean): void;
}

export interface Stroke {
  points: { x: number; y: number }[];
}

/** In points. A stray tap moves less than this. */
const SHORTEST_LINE = 12;

export const holdsLine = (strokes: Stroke[]): boolean =>
  strokes.some(({ points }) =>
    points.some(({ x, y }) => Math.hypot(x - points[0]!.x, y - points[0]!.y) >= SHORTEST_LINE),
  );
