import type { Block, ReportLayout } from '@emw/core/report/blocks';

const LINES_A_PIECE = 12;
const PHOTOS_A_PIECE = 4;
/** In points: about five screens of a phone. */
const LONGEST_SHORT_REPORT = 3600;

const sumBy = <T>(list: T[], valueOf: (item: T) => number): number =>
  list.reduce((sum, item) => sum + valueOf(item), 0);

const chunk = <T>(list: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    list.slice(at * size, (at + 1) * size),
  );

/** About how high a block is on a phone, in points. */
export function estimatedHeightOf(block: Block): number {
  switch (block.kind) {
    case 'answers':
      return sumBy(block.rows, ({ remark, previous, note, wide }) => {
        const linesBelow = [remark, previous, note, wide].filter(Boolean).length;
        return 40 + 20 * linesBelow;
      });
    case 'notice':
      return 40 + 40 * block.lines.length;
    case 'list':
      return 20 + 40 * block.items.length;
    case 'photos':
      return 150 * Math.ceil(block.photos.length / 2);
    case 'heading':
    case 'paragraph':
      return 50;
    default:
      return 180;
  }
}

/** Too long to draw at once, or to scroll past on the way to the pad. */
export const isLongReport = ({ blocks }: ReportLayout): boolean =>
  sumBy(blocks, estimatedHeightOf) > LONGEST_SHORT_REPORT;

function piecesOfBlock(block: Block): Block[] {
  const titled = (title: string, piece: number): string =>
    piece === 0 ? title : `${title}, continued`;
  switch (block.kind) {
    case 'answers':
      return chunk(block.rows, LINES_A_PIECE).map((rows, piece) => ({
        ...{ ...block, rows },
        title: piece === 0 ? block.title : undefined,
      }));
    case 'notice':
      if (block.lines.length <= LINES_A_PIECE) return [block];
      return chunk(block.lines, LINES_A_PIECE).map((lines, piece) => ({
        ...{ ...block, lines },
        title: titled(block.title, piece),
      }));
    case 'list':
      return chunk(block.items, LINES_A_PIECE).map((items, piece) => ({
        ...{ ...block, items },
        title: titled(block.title, piece),
      }));
    case 'photos':
      return chunk(block.photos, PHOTOS_A_PIECE).map((photos) => ({ ...block, photos }));
    default:
      return [block];
  }
}

/** The same blocks, none much higher than a screen. */
export const piecesOf = ({ blocks }: ReportLayout): Block[] => blocks.flatMap(piecesOfBlock);
