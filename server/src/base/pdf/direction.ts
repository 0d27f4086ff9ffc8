import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

// The right-to-left scripts and marks.
const MAY_TURN = /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFE]/;
const BEYOND_16_BITS = /[\u{10000}-\u{10FFFF}]/gu;

export interface Directions {
  isRightToLeft: boolean;
  /** For each UTF-16 unit, by Unicode's bidirectional algorithm. Empty when all run left to right. */
  levels: ArrayLike<number>;
}

/** A paragraph takes the direction of its first letter, as it does on screen. */
export function directionsOf(paragraph: string): Directions {
  if (!MAY_TURN.test(paragraph)) return { isRightToLeft: false, levels: [] };
  // bidi-js reads each half of such a character as a Latin letter, but an emoji has no direction.
  const readable = paragraph.replace(BEYOND_16_BITS, (character) =>
    bidi.getBidiCharTypeName(character) === 'L' ? character : '**',
  );
  const { levels, paragraphs } = bidi.getEmbeddingLevels(readable);
  return { isRightToLeft: paragraphs[0]?.level === 1, levels };
}

/** One line's pieces from left to right: each stretch is reversed once for each of its levels. */
export function inVisualOrder<Piece extends { level: number }>(line: Piece[]): Piece[] {
  const order = [...line];
  const deepest = line.reduce((most, { level }) => Math.max(most, level), 0);
  for (let depth = deepest; depth > 0; depth -= 1) {
    for (let start = 0, end = 0; start < order.length; start = end += 1) {
      while ((order[end]?.level ?? 0) >= depth) end += 1;
      order.splice(start, end - start, ...order.slice(start, end).reverse());
    }
  }
  return order;
}
