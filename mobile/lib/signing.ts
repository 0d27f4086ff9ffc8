export interface SignaturePadProps {
  /** The strokes so far, as a PNG data address. The pad's owner keeps them. */
  ink: string | null;
  onInk(ink: string): void;
  /** True while a finger is down, so that the page can hold still. */
  onDrawing(drawing: boolean): void;
}
