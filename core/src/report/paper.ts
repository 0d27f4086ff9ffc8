import type { RowTone } from './blocks';

/** The colours of printed documents. */
export const PAPER = {
  ink: '#071A0E',
  muted: '#3F6B48',
  accent: '#0A6423',
  wash: '#EAF6E3',
  rule: '#CFE3C6',
  failed: '#B33F28',
  failedWash: '#FBE7E1',
  warning: '#7A5500',
  warningWash: '#FFF4DC',
  information: '#2E569E',
  informationWash: '#E5EEFB',
} as const;

export interface PaperTone {
  ink: string;
  wash?: string;
  bold?: true;
}

export const PAPER_TONES: Record<RowTone | 'information', PaperTone> = {
  plain: { ink: PAPER.ink },
  good: { ink: PAPER.accent },
  blank: { ink: PAPER.muted },
  failed: { ink: PAPER.failed, wash: PAPER.failedWash, bold: true },
  warning: { ink: PAPER.warning, wash: PAPER.warningWash, bold: true },
  information: { ink: PAPER.information, wash: PAPER.informationWash, bold: true },
};
