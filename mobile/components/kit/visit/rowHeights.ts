/** Where each row of a list begins: by its measured height once drawn, by an estimate until then. */
export class RowHeights {
  private offsets?: number[];

  constructor(private readonly heights: number[]) {}

  /** A hidden screen measures as nothing, which says nothing about its rows. */
  measure(index: number, height: number): void {
    if (height === 0 || height === this.heights[index]) return;
    this.heights[index] = height;
    this.offsets = undefined;
  }

  layoutOf(index: number): { index: number; offset: number; length: number } {
    return { index, offset: this.starts()[index] ?? 0, length: this.heights[index] ?? 0 };
  }

  /** The first row of which at least half lies below `offset`. */
  rowAt(offset: number): number {
    const row = this.starts().findIndex(
      (start, index) => start + this.heights[index]! / 2 > offset,
    );
    return row === -1 ? this.heights.length - 1 : row;
  }

  private starts(): number[] {
    let end = 0;
    return (this.offsets ??= this.heights.map((height) => (end += height) - height));
  }
}
