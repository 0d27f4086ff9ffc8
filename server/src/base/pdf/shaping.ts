import * as hb from 'harfbuzzjs';
import { runsOf, type Face, type Run, type Weight } from './fonts';

export interface PlacedGlyph extends hb.GlyphPosition {
  id: number;
}

/** The least text that has glyphs of its own: a letter with its marks, a ligature or a syllable. */
export interface Cluster {
  text: string;
  face: Face;
  /** From left to right, placed in the font's units. */
  glyphs: PlacedGlyph[];
  /** In points, at a size of one. */
  width: number;
  /** How deep it lies in changes of direction. Odd is right to left. */
  level: number;
}

export const widthOf = (clusters: Cluster[]): number =>
  clusters.reduce((sum, { width }) => sum + width, 0);

const buffer = new hb.Buffer();

function clustersOfRun({ text, face }: Run, level: number): Cluster[] {
  buffer.reset();
  buffer.addText(text);
  buffer.setFlags(hb.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
  buffer.setDirection(level % 2 === 1 ? hb.Direction.RTL : hb.Direction.LTR);
  buffer.guessSegmentProperties();
  hb.shape(face.shaper, buffer);

  const positions = buffer.getGlyphPositions();
  const byStart = new Map<number, PlacedGlyph[]>();
  buffer.getGlyphInfos().forEach(({ codepoint: id, cluster: start }, at) => {
    byStart.set(start, [...(byStart.get(start) ?? []), { id, ...positions[at]! }]);
  });
  return [...byStart]
    .sort(([left], [right]) => left - right)
    .map(([start, glyphs], at, all) => ({
      ...{ face, glyphs, level },
      text: text.slice(start, all[at + 1]?.[0]),
      width: glyphs.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / face.shaper.face.upem,
    }));
}

/** Text that runs in one direction, in the order in which it is read. */
export const clustersOf = (text: string, weight: Weight, level: number): Cluster[] =>
  runsOf(text, weight).flatMap((run) => clustersOfRun(run, level));
