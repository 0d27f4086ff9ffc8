import { PAPER } from '@emw/core/report/paper';
import { runsOf, type Run, type Weight } from './fonts';

export interface TextStyle {
  size: number;
  weight?: Weight;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface Line {
  runs: (Run & { width: number })[];
  width: number;
  height: number;
  style: TextStyle;
}

const LINE_SPACING = 1.42;
const BASELINE = 1.06;
const LINE_END = /\r\n|[\n\r\u2028\u2029]/;
const INVISIBLE = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;
// A line may end after a space, after a Chinese or Japanese character, or within a very long word.
const IDEOGRAPH = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}';
const WORD = new RegExp(`[${IDEOGRAPH}]\\p{P}? ?|[^ ${IDEOGRAPH}]{1,60} ?| `, 'gu');

/** Breaks text into lines of at most `width` points, each character in a face that has it. */
export function typeset(
  doc: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): Line[] {
  const lines: Line[] = [];
  const startLine = (): Line => {
    const line = { runs: [], width: 0, height: style.size * LINE_SPACING, style };
    lines.push(line);
    return line;
  };
  const measure = (word: string): Line['runs'] =>
    runsOf(word, style.weight ?? 'regular').map((run) => ({
      ...run,
      width: doc.font(run.face.bytes, style.size).widthOfString(run.text),
    }));
  const widthOf = (runs: Line['runs']): number => runs.reduce((sum, run) => sum + run.width, 0);

  for (const paragraph of text.normalize('NFC').split(LINE_END)) {
    let line = startLine();
    const words = paragraph.replace(/\t/g, ' ').replace(INVISIBLE, '').match(WORD) ?? [];
    for (const word of words) {
      const whole = measure(word);
      for (const runs of widthOf(whole) > width ? [...word].map(measure) : [whole]) {
        if (line.width > 0 && line.width + widthOf(runs) > width) line = startLine();
        for (const run of runs) append(line, run);
      }
    }
  }
  return lines;
}

function append(line: Line, run: Line['runs'][number]): void {
  const last = line.runs.at(-1);
  line.width += run.width;
  if (last?.face !== run.face) {
    line.runs.push(run);
  } else {
    last.text += run.text;
    last.width += run.width;
  }
}

export const heightOf = (lines: Line[]): number =>
  lines.reduce((sum, line) => sum + line.height, 0);

export interface Place {
  x: number;
  y: number;
  width: number;
}

export function drawLines(doc: PDFKit.PDFDocument, lines: Line[], place: Place): void {
  let { y } = place;
  for (const { runs, width, height, style } of lines) {
    const share = { left: 0, center: 0.5, right: 1 }[style.align ?? 'left'];
    let x = place.x + (place.width - width) * share;
    doc.fillColor(style.color ?? PAPER.ink);
    for (const run of runs) {
      doc.font(run.face.bytes, style.size);
      doc.text(run.text, x, y + style.size * BASELINE, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += run.width;
    }
    y += height;
  }
}
