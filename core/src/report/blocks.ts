export type RowTone = 'plain' | 'good' | 'failed' | 'warning' | 'blank';

export interface AnswerRow {
  label: string;
  note: string | null;
  result: string;
  /** Under the result: the normal range, and whether the reading is outside it. */
  remark: string | null;
  previous: string | null;
  tone: RowTone;
  /** Free text, which takes the room of both value columns. */
  wide: boolean;
}

export interface FactGroup {
  label: string;
  /** The first line leads. */
  lines: string[];
}

export interface PrintedPhoto {
  fileKey: string;
  caption: string | null;
}

/** Every string is finished, plain text. An output chooses type and spacing, never words. */
export type Block =
  | { kind: 'masthead'; firm: string; firmLines: string[]; title: string; titleLines: string[] }
  | { kind: 'facts'; groups: FactGroup[] }
  | { kind: 'notice'; tone: 'information' | 'failed'; title: string; lines: string[] }
  | { kind: 'heading'; text: string; detail: string | null }
  | { kind: 'paragraph'; text: string }
  | {
      kind: 'answers';
      /** For an output that has no row of column heads. */
      title?: string;
      columns: [string, string, string];
      /** Heads the first column where the table runs onto another page. */
      continued?: string;
      rows: AnswerRow[];
    }
  | { kind: 'list'; title: string; items: string[] }
  | { kind: 'photos'; photos: PrintedPhoto[] }
  | { kind: 'signing'; title: string; imageKey: string | null; lines: string[] };

export type BlockOf<Kind extends Block['kind']> = Extract<Block, { kind: Kind }>;

export interface ReportLayout {
  /** Names the document and its file. */
  title: string;
  /** On every page, beside its number. */
  footer: string;
  blocks: Block[];
}

export const PHOTO_UNAVAILABLE = 'This picture could not be shown.';

/** The files that a layout draws. */
export const picturesOf = ({ blocks }: ReportLayout): string[] => [
  ...new Set(
    blocks.flatMap((block) => {
      if (block.kind === 'photos') return block.photos.map(({ fileKey }) => fileKey);
      return block.kind === 'signing' && block.imageKey ? [block.imageKey] : [];
    }),
  ),
];
