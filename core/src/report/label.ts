import { sumBy } from 'es-toolkit/math';
import { unitNameOf } from '../records/names';
import type { Editable } from '../records/registry';
import { printedCodeOf } from '../rules/labels';
import { escaped } from './html';
import { PAPER } from './paper';

/** One label of the common A4 sheet of fourteen, in millimetres. */
export const LABEL_MM = { width: 99.1, height: 38.1 };

export interface LabelFacts {
  firm?: string;
  customer?: string;
  site?: string;
  unit: Editable<'equipment'> & { qrCode: string };
}

export const POINTS_PER_MM = 72 / 25.4;

/** The room for text beside the code, in points. */
export const LABEL_TEXT = {
  top: 6,
  width: (LABEL_MM.width - LABEL_MM.height) * POINTS_PER_MM - 8,
  height: LABEL_MM.height * POINTS_PER_MM - 11,
};

const LEADING = 1.42;

type LabelStyle = { size: number; color?: string; weight?: 'bold' };

export interface LabelParagraph {
  text: string;
  style: LabelStyle;
  /** A text that needs more must end in "…". */
  lines: number;
}

/** Everything gets a line. The room that is left goes first to the serial, which is useless when cut. */
export function labelParagraphsOf(
  { firm, customer, site, unit }: LabelFacts,
  linesNeeded: (text: string, style: LabelStyle) => number,
): LabelParagraph[] {
  const paragraphOf = (
    text: string | null | undefined,
    style: LabelStyle = { size: 7.5 },
  ): LabelParagraph => ({
    text: (text ?? '').replace(/\s+/g, ' '),
    style,
    lines: text ? 1 : 0,
  });
  const all = {
    firm: paragraphOf(firm, { size: 7, color: PAPER.muted }),
    name: paragraphOf(unitNameOf(unit), { size: 10, weight: 'bold' }),
    customer: paragraphOf(customer),
    site: paragraphOf(site),
    tag: paragraphOf(unit.tag && `Tag ${unit.tag}`),
    serial: paragraphOf(unit.serial && `Serial ${unit.serial}`),
    code: paragraphOf(printedCodeOf(unit.qrCode), { size: 13, weight: 'bold' }),
  };
  const paragraphs = Object.values(all).filter(({ text }) => text);
  let room = LABEL_TEXT.height - sumBy(paragraphs, ({ style }) => style.size * LEADING);
  for (const paragraph of [all.serial, all.name, all.tag, all.site, all.customer]) {
    const { text, style } = paragraph;
    const height = style.size * LEADING;
    if (!text || height > room || linesNeeded(text, style) < 2) continue;
    paragraph.lines = 2;
    room -= height;
  }
  return paragraphs;
}

/** Of a capital letter, in ems. A page cannot be measured before it is printed. */
const LETTER_WIDTH = 0.7;

/** Moved down whole, it would leave the line above it nearly empty. */
const LONG_WORD = /\S{25}/;

/** A page with one label at its true size, outlined for cutting. */
export function labelHtmlOf(facts: LabelFacts, qrSvg: string): string {
  const paragraphs = labelParagraphsOf(facts, (text, { size }) =>
    Math.ceil((text.length * size * LETTER_WIDTH) / LABEL_TEXT.width),
  ).map(
    ({ text, style: { size, color = PAPER.ink, weight = 'normal' }, lines }) =>
      `<p style="font:${weight} ${size}pt/${LEADING} sans-serif;color:${color};-webkit-line-clamp:${lines}${LONG_WORD.test(text) ? ';word-break:break-all' : ''}">${escaped(text)}</p>`,
  );
  return `<!doctype html><meta charset="utf-8"><style>
    main { display: flex; width: ${LABEL_MM.width}mm; height: ${LABEL_MM.height}mm; border: 0.5pt dashed ${PAPER.muted} }
    svg { flex: none; width: ${LABEL_MM.height}mm }
    div { min-width: 0; padding: ${LABEL_TEXT.top}pt 8pt 0 0 }
    p { display: -webkit-box; -webkit-box-orient: vertical; margin: 0; overflow: hidden; overflow-wrap: anywhere;
      unicode-bidi: plaintext; text-align: left }
  </style><main>${qrSvg}<div>${paragraphs.join('')}</div></main>`;
}
