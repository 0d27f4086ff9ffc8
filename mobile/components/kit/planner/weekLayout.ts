import { sum } from 'es-toolkit';

export const HEAD_HEIGHT = 32;
export const CARD_GAP = 1;
export const LEAST_ROW_HEIGHT = 48;
/** A cell's padding and its border. */
const ROW_EDGES = 3;
/** From three lines of text down to one. */
const CARD_HEIGHTS = [58, 40, 26, 24, 22, 21, 20, 19];

export interface Density {
  cardHeight: number;
  /** Left under a day's last card, to start another visit from. */
  freeHeight: number;
}

/** The tallest cards with which rows of so many visits a day all fit in `room`. */
export function densityFor(room: number, fullestDays: number[]): Density {
  const densities = CARD_HEIGHTS.map((cardHeight) => ({
    cardHeight,
    freeHeight: cardHeight > 24 ? 24 : 0,
  }));
  const heightWith = ({ cardHeight, freeHeight }: Density): number =>
    sum(
      fullestDays.map((count) =>
        Math.max(count * (cardHeight + CARD_GAP) + freeHeight + ROW_EDGES, LEAST_ROW_HEIGHT),
      ),
    );
  return densities.find((one) => HEAD_HEIGHT + heightWith(one) <= room) ?? densities.at(-1)!;
}
