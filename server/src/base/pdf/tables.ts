import type { Block } from '@emw/core/report/blocks';
import { PAPER, PAPER_TONES } from '@emw/core/report/paper';
import { clockOf } from '@emw/core/report/wording';
import { BODY, drawBlock, LABEL, PADDING, SMALL } from './layout';
import { Sheet } from './sheet';

type Line = string | false | null | undefined;

export interface Table {
  kind: 'table';
  columns: { title: string; share: number; align?: 'right' }[];
  /** A cell's first line leads, and the others are small. */
  rows: { cells: Line[][]; flagged?: boolean }[];
}

/** A `YYYY-MM-DD` date as documents print it. */
export const dateText = (date: string): string => clockOf('UTC').day(date);

async function drawTable(sheet: Sheet, { columns, rows }: Table): Promise<void> {
  const header = (): Promise<void> =>
    sheet.row(
      columns.map(({ title, share, align }) => ({
        share,
        paragraphs: [[title, { ...LABEL, align }]],
      })),
      { wash: PAPER.wash, padding: PADDING, keepWithNext: 32 },
    );
  await header();
  sheet.repeated = header;
  for (const { cells, flagged } of rows) {
    await sheet.row(
      columns.map(({ share, align }, column) => ({
        share,
        paragraphs: (cells[column] ?? []).map((line, position) => [
          line || null,
          { ...(position === 0 ? BODY : SMALL), align },
        ]),
      })),
      { wash: flagged ? PAPER_TONES.warning.wash : undefined, padding: PADDING, ruled: true },
    );
  }
  sheet.repeated = null;
}

/** An office document: a report's blocks without pictures, and tables of any columns. */
export async function tablePdfOf(layout: {
  title: string;
  footer: string;
  parts: (Block | Table)[];
}): Promise<Buffer> {
  const sheet = new Sheet(layout.title);
  for (const part of layout.parts) {
    await (part.kind === 'table' ? drawTable(sheet, part) : drawBlock(sheet, part, new Map()));
  }
  return sheet.finish(layout.footer);
}
