import { dropRightWhile } from 'es-toolkit';
import { directionsOf, inVisualOrder } from './direction';
import type { Pdf } from './document';
import type { Weight } from './fonts';
import { widthOf, type Cluster } from './shaping';
import { wordsIn } from './words';

export interface TextStyle {
  size: number;
  weight?: Weight;
  color?: string;
  /** Unless given, left, but right for a right-to-left paragraph of several lines. */
  align?: 'left' | 'center' | 'right';
}

export interface Line {
  /** From left to right. */
  clusters: Cluster[];
  width: number;
  height: number;
  style: TextStyle;
}

const LINE_SPACING = 1.42;
const LINE_END = /\r\n|[\n\r\u2028\u2029]/;

type Shape = (text: string, level: number) => Cluster[];

/** Each line in the order in which it is read. `room` is the width at a size of one. */
function wrap(
  paragraph: string,
  levels: ArrayLike<number>,
  shape: Shape,
  room: number,
): Cluster[][] {
  const lines: Cluster[][] = [[]];
  let [used, start] = [0, 0];
  for (const word of wordsIn(paragraph)) {
    const whole: Cluster[] = [];
    for (let end = start + 1, last = start + word.length; end <= last; end += 1) {
      if (end < last && levels[end] === levels[start]) continue;
      whole.push(...shape(paragraph.slice(start, end), levels[start] ?? 0));
      start = end;
    }
    for (const piece of widthOf(whole) > room ? whole.map((cluster) => [cluster]) : [whole]) {
      const width = widthOf(piece);
      if (used > 0 && used + width > room) {
        lines.push([]);
        used = 0;
      }
      lines.at(-1)!.push(...piece);
      used += width;
    }
  }
  return lines.map((line) => dropRightWhile(line, ({ text }) => text === ' '));
}

/**
 * Breaks text into lines of at most `width` points, shaped and ordered as a browser shows it. Text
 * that needs more than `mostLines` ends in "…".
 */
export function typeset(
  doc: Pdf,
  text: string,
  style: TextStyle,
  width: number,
  mostLines = Infinity,
): Line[] {
  const shape: Shape = (word, level) => doc.clustersOf(word, style.weight ?? 'regular', level);
  const room = width / style.size;
  const lines = text
    .normalize('NFC')
    .split(LINE_END)
    .flatMap((written) => {
      const paragraph = written.replaceAll('\t', ' ').replace(/\p{Control}/gu, '');
      const { isRightToLeft, levels } = directionsOf(paragraph);
      const wrapped = wrap(paragraph, levels, shape, room);
      const align = style.align ?? (isRightToLeft && wrapped.length > 1 ? 'right' : 'left');
      return wrapped.map((clusters) => ({ clusters, align, isRightToLeft }));
    });

  const lastShown = lines.length > mostLines && lines[mostLines - 1];
  if (lastShown) {
    const ellipsis = shape('…', Number(lastShown.isRightToLeft));
    const { clusters } = lastShown;
    while (clusters.length > 0 && widthOf([...clusters, ...ellipsis]) > room) clusters.pop();
    clusters.push(...ellipsis);
  }
  return lines.slice(0, mostLines).map(({ clusters, align }) => ({
    clusters: inVisualOrder(clusters),
    width: widthOf(clusters) * style.size,
    height: style.size * LINE_SPACING,
    style: { ...style, align },
  }));
}

export const heightOf = (lines: Line[]): number =>
  lines.reduce((sum, line) => sum + line.height, 0);
