import { unitNameOf } from '../records/names';
import type { Editable } from '../records/registry';
import { printedCodeOf } from '../rules/labels';
import { escaped } from './html';
import { PAPER } from './paper';
import { joined } from '../utils/text';

/** One label of the common A4 sheet of fourteen, in millimetres. */
export const LABEL_MM = { width: 99.1, height: 38.1 };

export interface LabelFacts {
  firm?: string;
  customer?: string;
  site?: string;
  unit: Editable<'equipment'> & { qrCode: string };
}

interface LabelParagraph {
  text: string;
  style: { size: number; color?: string; weight?: 'bold' };
  mostLines: number;
}

export function labelParagraphsOf({ firm, customer, site, unit }: LabelFacts): LabelParagraph[] {
  const marks = [unit.tag && `Tag ${unit.tag}`, unit.serial && `Serial ${unit.serial}`].filter(
    (mark) => !!mark,
  );
  const paragraphs: LabelParagraph[] = [
    { text: firm ?? '', style: { size: 7, color: PAPER.muted }, mostLines: 1 },
    { text: unitNameOf(unit), style: { size: 10, weight: 'bold' }, mostLines: 2 },
    { text: joined([customer, site]), style: { size: 7.5 }, mostLines: marks.length > 1 ? 1 : 2 },
    ...marks.map((text) => ({ text: text ?? '', style: { size: 7.5 }, mostLines: 1 })),
    { text: printedCodeOf(unit.qrCode), style: { size: 13, weight: 'bold' }, mostLines: 1 },
  ];
  return paragraphs.filter(({ text }) => text);
}

const LEADING = 1.3;

/** A page with one label at its true size, outlined for cutting. */
export function labelHtmlOf(facts: LabelFacts, qrSvg: string): string {
  const paragraphs = labelParagraphsOf(facts).map(
    ({ text, style: { size, color = PAPER.ink, weight = 'normal' }, mostLines }) =>
      `<p style="font:${weight} ${size}pt/${LEADING} sans-serif;color:${color};max-height:${mostLines * LEADING}em">${escaped(text)}</p>`,
  );
  return `<!doctype html><meta charset="utf-8"><style>
    main { display: flex; width: ${LABEL_MM.width}mm; height: ${LABEL_MM.height}mm; border: 0.5pt dashed ${PAPER.muted} }
    svg { flex: none; width: ${LABEL_MM.height}mm }
    div { min-width: 0; padding: 9pt 8pt 0 0 }
    p { margin: 0; overflow: hidden; overflow-wrap: anywhere }
  </style><main>${qrSvg}<div>${paragraphs.join('')}</div></main>`;
}
