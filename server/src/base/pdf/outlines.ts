import { chunk } from 'es-toolkit';
import type { Cluster } from './shaping';

/** To the type's size. */
export const UNITS = 1000;

export interface Outline {
  /** PDF operators that fill it. */
  path: string;
  box: [left: number, bottom: number, right: number, top: number];
}

type Point = [x: number, y: number];

const OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Q: 'c', Z: 'h' };

const towards = (from: Point, to: Point): Point => [
  (from[0] + 2 * to[0]) / 3,
  (from[1] + 2 * to[1]) / 3,
];

/** All of a cluster's glyphs, each in its place. */
export function outlineOf({ face: { shaper }, glyphs }: Cluster): Outline {
  const scale = UNITS / shaper.face.upem;
  const steps: string[] = [];
  const drawn: Point[] = [[0, 0]];
  let pen = 0;
  for (const { id, xOffset, yOffset, xAdvance } of glyphs) {
    const commands = shaper.glyphToJson(id);
    for (const { type, values } of commands) {
      const given = chunk(values, 2).map(([x = 0, y = 0]): Point => [
        (pen + xOffset + x) * scale,
        (yOffset + y) * scale,
      ]);
      // PDF has no quadratic curves.
      const [control, end] = given as [Point, Point];
      const points =
        type === 'Q' ? [towards(drawn.at(-1)!, control), towards(end, control), end] : given;
      drawn.push(...points);
      steps.push([...points.flat().map(Math.round), OPERATORS[type]].join(' '));
    }
    if (commands.length > 0) steps.push('f');
    pen += xAdvance;
  }
  const [xs, ys] = [drawn.map(([x]) => x), drawn.map(([, y]) => y)];
  const least = (values: number[]): number => Math.floor(values.reduce((a, b) => Math.min(a, b)));
  const most = (values: number[]): number => Math.ceil(values.reduce((a, b) => Math.max(a, b))) + 1;
  return { path: steps.join('\n'), box: [least(xs), least(ys), most(xs), most(ys)] };
}
