import type { View } from 'react-native';

/** One technician's day. */
export interface Lane {
  technicianId: string;
  day: string;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

const laneKeyOf = ({ technicianId, day }: Lane): string => `${technicianId} ${day}`;

export const boxOf = (view: View): Promise<Box> =>
  new Promise((resolve) =>
    view.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height })),
  );

const holds = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

const EDGE = 28;
const SCROLL_STEP = 10;

const pushOf = (at: number, from: number, length: number): number =>
  at < from + EDGE ? -SCROLL_STEP : at > from + length - EDGE ? SCROLL_STEP : 0;

/** Where the board's lanes are on the display. They are measured once a drag, and follow its scrolling. */
export class DropZones {
  private readonly views = new Map<string, { lane: Lane; view: View }>();
  private boxes: { lane: Lane; box: Box }[] = [];
  private viewport: Box | null = null;
  private scrolled: Point = { x: 0, y: 0 };
  private scrolledWhenMeasured = this.scrolled;
  private board: { view: View; scrollTo: (offset: Point) => void } | null = null;

  attachBoard(view: View | null, scrollTo: (offset: Point) => void): void {
    this.board = view && { view, scrollTo };
  }

  attachLane(lane: Lane, view: View | null): void {
    if (view) this.views.set(laneKeyOf(lane), { lane, view });
    else this.views.delete(laneKeyOf(lane));
  }

  noteScroll(offset: Partial<Point>): void {
    this.scrolled = { ...this.scrolled, ...offset };
  }

  async measure(): Promise<void> {
    this.scrolledWhenMeasured = this.scrolled;
    [this.viewport, this.boxes] = await Promise.all([
      this.board && boxOf(this.board.view),
      Promise.all(
        [...this.views.values()].map(async ({ lane, view }) => ({ lane, box: await boxOf(view) })),
      ),
    ]);
  }

  /** The lane under a point, and how far below its top the point is. */
  at(point: Point): { lane: Lane; depth: number } | null {
    if (!this.viewport || !holds(this.viewport, point)) return null;
    const x = point.x + this.scrolled.x - this.scrolledWhenMeasured.x;
    const y = point.y + this.scrolled.y - this.scrolledWhenMeasured.y;
    const found = this.boxes.find(({ box }) => holds(box, { x, y }));
    return found ? { lane: found.lane, depth: y - found.box.y } : null;
  }

  /** Scrolls the board one step, if the point is at one of its edges. */
  scrollToward(point: Point): void {
    const { viewport, scrolled } = this;
    if (!viewport || !holds(viewport, point)) return;
    const right = pushOf(point.x, viewport.x, viewport.width);
    const down = pushOf(point.y, viewport.y, viewport.height);
    if (right || down) this.board?.scrollTo({ x: scrolled.x + right, y: scrolled.y + down });
  }
}
