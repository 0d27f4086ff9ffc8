import {
  PHOTO_UNAVAILABLE,
  picturesOf,
  type Block,
  type BlockOf,
  type ReportLayout,
} from '@emw/core/report/blocks';
import { PAPER, PAPER_TONES, type PaperTone } from '@emw/core/report/paper';
import { pictureOf, type Picture } from './pictures';
import { Sheet, type Cell, type Paragraph } from './sheet';
import type { TextStyle } from './text';

export const BODY: TextStyle = { size: 9.5 };
const LEAD: TextStyle = { size: 9.5, weight: 'bold' };
export const SMALL: TextStyle = { size: 8.5, color: PAPER.muted };
export const LABEL: TextStyle = { size: 8.5, weight: 'bold', color: PAPER.accent };
const HEADING: TextStyle = { size: 12, weight: 'bold' };
const TITLE: TextStyle = { size: 15, weight: 'bold' };

export const PADDING = 6;
const PHOTOS_ACROSS = 3;
const PICTURES_AT_ONCE = 6;
/** Shared by a document's pictures, so that with its text it stays under the 10 MB that mail carries. */
const PICTURE_BYTES = 8_500_000;

type Pictures = ReadonlyMap<string, Picture | null>;

const cell = (share: number, ...paragraphs: Paragraph[]): Cell => ({ share, paragraphs });
const styled = (lines: string[], style: TextStyle): Paragraph[] =>
  lines.map((line) => [line, style]);
const ledLines = (lines: string[]): Paragraph[] =>
  lines.map((line, index) => [line, index === 0 ? LEAD : SMALL]);
const toned = ({ ink, bold }: PaperTone): TextStyle => ({ ...(bold ? LEAD : BODY), color: ink });

function withPicture(text: Cell, image: Picture | null | undefined, maxHeight: number): Cell {
  if (image) return { ...text, picture: { image, maxHeight } };
  return cell(text.share, [PHOTO_UNAVAILABLE, SMALL], ...text.paragraphs);
}

async function drawMasthead(sheet: Sheet, block: BlockOf<'masthead'>): Promise<void> {
  await sheet.row([
    cell(0.6, [block.firm, TITLE], ...styled(block.firmLines, SMALL)),
    cell(
      0.4,
      [block.title, { ...TITLE, color: PAPER.accent, align: 'right' }],
      ...styled(block.titleLines, { ...SMALL, align: 'right' }),
    ),
  ]);
  sheet.space(12);
  sheet.rule(2, PAPER.accent);
}

async function drawAnswers(sheet: Sheet, block: BlockOf<'answers'>): Promise<void> {
  const { columns, continued = columns[0], rows } = block;
  const shares = [0.48, 0.32, 0.2] as const;
  const header = (titles: string[]): Promise<void> =>
    sheet.row(
      shares.map((share, index) => cell(share, [titles[index] ?? null, LABEL])),
      { wash: PAPER.wash, padding: PADDING, keepWithNext: 32 },
    );
  await header(columns);
  sheet.repeated = () => header([continued, ...columns.slice(1)]);
  for (const { label, note, result, remark, previous, tone, wide } of rows) {
    const value: Paragraph[] = [
      [result, toned(PAPER_TONES[tone])],
      [remark, SMALL],
    ];
    const values = wide
      ? [cell(1 - shares[0], ...value)]
      : [cell(shares[1], ...value), cell(shares[2], [previous, SMALL])];
    await sheet.row([cell(shares[0], [label, BODY], [note, SMALL]), ...values], {
      wash: PAPER_TONES[tone].wash,
      padding: PADDING,
      ruled: true,
    });
  }
  sheet.repeated = null;
}

async function drawPhotos(
  sheet: Sheet,
  block: BlockOf<'photos'>,
  pictures: Pictures,
): Promise<void> {
  const cells = block.photos.map(({ fileKey, caption }) =>
    withPicture(cell(1 / PHOTOS_ACROSS, [caption, SMALL]), pictures.get(fileKey), 150),
  );
  while (cells.length > 0) {
    sheet.space(10);
    await sheet.row(cells.splice(0, PHOTOS_ACROSS));
  }
}

async function drawSigning(
  sheet: Sheet,
  block: BlockOf<'signing'>,
  pictures: Pictures,
): Promise<void> {
  sheet.space(18);
  await sheet.reserve(block.imageKey ? 160 : 50);
  sheet.rule(1, PAPER.accent);
  await sheet.row([cell(1, [' ', SMALL], [block.title, LABEL])]);
  const text = cell(1, ...ledLines(block.lines));
  await sheet.row([block.imageKey ? withPicture(text, pictures.get(block.imageKey), 70) : text]);
}

export async function drawBlock(sheet: Sheet, block: Block, pictures: Pictures): Promise<void> {
  switch (block.kind) {
    case 'masthead':
      return drawMasthead(sheet, block);
    case 'facts':
      sheet.space(10);
      return sheet.row(
        block.groups.map(({ label, lines }) =>
          cell(1 / block.groups.length, [label, LABEL], ...ledLines(lines)),
        ),
      );
    case 'notice': {
      const tone = PAPER_TONES[block.tone];
      sheet.space(8);
      const text = cell(1, [block.title, toned(tone)], ...styled(block.lines, BODY));
      return sheet.row([text], { wash: tone.wash, padding: 10 });
    }
    case 'heading':
      sheet.space(16);
      await sheet.row([cell(1, [block.text, HEADING], [block.detail, SMALL])], {
        keepWithNext: 80,
      });
      return sheet.space(4);
    case 'paragraph':
      return sheet.row([cell(1, [block.text, BODY])]);
    case 'answers':
      return drawAnswers(sheet, block);
    case 'list':
      sheet.space(8);
      await sheet.row([cell(1, [block.title, LABEL])], { keepWithNext: 30 });
      for (const item of block.items) {
        await sheet.row([cell(0.025, ['•', BODY]), cell(0.975, [item, BODY])]);
      }
      return;
    case 'photos':
      return drawPhotos(sheet, block, pictures);
    case 'signing':
      return drawSigning(sheet, block, pictures);
  }
}

/** Draws any layout of blocks. `readFile` must reject for a file that it cannot give. */
export async function pdfOf(
  layout: ReportLayout,
  readFile: (fileKey: string) => Promise<Uint8Array>,
): Promise<Buffer> {
  const pictures = new Map<string, Picture | null>();
  const waiting = picturesOf(layout);
  const bytesEach = PICTURE_BYTES / waiting.length;
  while (waiting.length > 0) {
    const keys = waiting.splice(0, PICTURES_AT_ONCE);
    await Promise.all(
      keys.map(async (key) => pictures.set(key, await pictureOf(await readFile(key), bytesEach))),
    );
  }
  const sheet = new Sheet(layout.title);
  for (const block of layout.blocks) await drawBlock(sheet, block, pictures);
  return sheet.finish(layout.footer);
}
