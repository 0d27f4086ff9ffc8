import { setImmediate as nextTurn } from 'node:timers/promises';
import { PAPER } from '@emw/core/report/paper';
import { Pdf } from './document';
import { drawLines } from './drawLines';
import { sizeWithin, type Picture } from './pictures';
import { heightOf, typeset, type Line, type TextStyle } from './text';

export type Paragraph = [text: string | null, style: TextStyle];

export interface Cell {
  /** Its part of the page's width, from 0 to 1. */
  share: number;
  /** Above the text. */
  picture?: { image: Picture; maxHeight: number };
  paragraphs: Paragraph[];
}

export interface RowOptions {
  wash?: string;
  /** A hairline below. */
  ruled?: boolean;
  /** Points on the left and right of each cell; half as many above and below. */
  padding?: number;
  /** Points that must fit below the row on its page, as a heading needs. */
  keepWithNext?: number;
}

const MARGIN = 42;
const FOOTER_ROOM = 14;
const GUTTER = 10;
/** A row up to this high moves to the next page whole; a higher one is split between lines. */
const UNSPLIT_HEIGHT = 260;
const FOOTER: TextStyle = { size: 8, color: PAPER.muted };

/** A4 pages, filled from the top with rows of cells. */
export class Sheet {
  readonly doc: Pdf;
  /** Drawn first on each new page, such as a table's header. */
  repeated: (() => Promise<void>) | null = null;
  private y = MARGIN;
  private readonly width: number;

  constructor(title: string) {
    this.doc = new Pdf({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      displayTitle: true,
      lang: 'en',
      info: { Title: title },
    });
    this.width = this.doc.page.width - 2 * MARGIN;
  }

  private get room(): number {
    return this.doc.page.height - MARGIN - FOOTER_ROOM - this.y;
  }

  space(points: number): void {
    if (this.y > MARGIN) this.y += points;
  }

  rule(thickness: number, color: string): void {
    this.doc.rect(MARGIN, this.y - thickness, this.width, thickness).fill(color);
  }

  /** Starts a new page unless this much room is left. */
  async reserve(points: number): Promise<void> {
    if (points <= this.room) return;
    // A long document must not hold up the server's other requests.
    await nextTurn();
    this.doc.addPage();
    this.y = MARGIN;
    await this.repeated?.();
  }

  async row(cells: Cell[], options: RowOptions = {}): Promise<void> {
    const { padding = 0, keepWithNext = 0 } = options;
    const columns = this.columnsOf(cells, padding);
    const heightLeft = (): number =>
      padding + Math.max(...columns.map(({ top, lines }) => top + heightOf(lines)));

    await this.reserve(Math.min(heightLeft(), UNSPLIT_HEIGHT) + keepWithNext);
    for (;;) {
      const height = Math.min(heightLeft(), this.room);
      if (options.wash) this.doc.rect(MARGIN, this.y, this.width, height).fill(options.wash);
      for (const column of columns) this.drawColumn(column, padding);
      this.y += height;
      if (columns.every(({ lines }) => lines.length === 0)) break;
      await this.reserve(Infinity);
    }
    if (options.ruled) this.rule(0.5, PAPER.rule);
  }

  /** Numbers the pages and returns the file. */
  finish(footer: string): Promise<Buffer> {
    const { doc, width } = this;
    const { count } = doc.bufferedPageRange();
    const place = { x: MARGIN, y: doc.page.height - MARGIN, width };
    for (let page = 0; page < count; page += 1) {
      doc.switchToPage(page);
      const number = `Page ${page + 1} of ${count}`;
      drawLines(doc, typeset(doc, footer, FOOTER, width * 0.85, 2), place);
      drawLines(doc, typeset(doc, number, { ...FOOTER, align: 'right' }, width), place);
    }
    return doc.finish();
  }

  private columnsOf(cells: Cell[], padding: number): Column[] {
    const gutter = padding > 0 ? 0 : GUTTER;
    let left = MARGIN;
    return cells.map(({ share, picture, paragraphs }) => {
      const x = left + padding;
      left += (this.width + gutter) * share;
      const width = left - x - padding - gutter;
      const image = picture && {
        bytes: picture.image.bytes,
        ...sizeWithin(picture.image, width, picture.maxHeight),
      };
      const lines = paragraphs.flatMap(([text, style]) =>
        text ? typeset(this.doc, text, style, width) : [],
      );
      return { x, width, image, top: image ? image.height + 3 : 0, lines };
    });
  }

  /** Draws what fits on this page, and leaves the rest in the column. */
  private drawColumn(column: Column, padding: number): void {
    const { x, width, image, top, lines } = column;
    const y = this.y + padding / 2;
    if (image) this.doc.image(image.bytes, x, y, { width: image.width, height: image.height });
    let room = this.room - padding - top;
    const fitting = lines.findIndex((line) => (room -= line.height) < -0.01);
    drawLines(this.doc, lines.splice(0, fitting < 0 ? lines.length : fitting), {
      x,
      y: y + top,
      width,
    });
    Object.assign(column, { image: undefined, top: 0 });
  }
}

interface Column {
  x: number;
  width: number;
  image?: { bytes: Buffer; width: number; height: number };
  /** Where the text starts, below the image. */
  top: number;
  lines: Line[];
}
