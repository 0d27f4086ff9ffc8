import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Weight } from './fonts';
import { OutlineFonts } from './outlineFonts';
import { clustersOf, type Cluster } from './shaping';

/** A document that `typeset` and `drawLines` can write in any script. */
export class Pdf extends PDFDocument {
  readonly outlineFonts: OutlineFonts = new OutlineFonts(this);
  private readonly shaped = new Map<string, Cluster[]>();

  /** A document repeats its words, and each is shaped once. */
  clustersOf(text: string, weight: Weight, level: number): Cluster[] {
    const key = `${weight} ${level} ${text}`;
    let clusters = this.shaped.get(key);
    if (!clusters) this.shaped.set(key, (clusters = clustersOf(text, weight, level)));
    return clusters;
  }

  override end(): void {
    this.outlineFonts.end();
    super.end();
  }

  finish(): Promise<Buffer> {
    this.end();
    return buffer(this);
  }
}
