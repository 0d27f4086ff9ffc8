import { clamp } from 'es-toolkit/math';

// In characters of JSON, which travel at about a fifth of that.
const LEAST = 4_000;
const USUAL = 256_000;
const MOST = 1_000_000;
const BESIDE_A_BATCH = 16_000;
// A longer part loses more to a cut, and a shorter one more to its round trip.
const PART_MS = 6_000;

/** How much of its copies the device asks for in one answer. It follows what the link has carried. */
export class Room {
  size = USUAL;

  /** Enough for the batch's own records to come back, and little more, so that its answer is quick. */
  beside(batchCharacters: number): number {
    return Math.min(this.size, BESIDE_A_BATCH + 2 * batchCharacters);
  }

  afterSilence(): void {
    this.resize(1 / 2, MOST);
  }

  /** Only an answer that was cut to the room says how fast the link is. */
  afterAnswer(milliseconds: number, wasCut: boolean): void {
    if (wasCut) this.resize(clamp(PART_MS / Math.max(milliseconds, 1), 1 / 2, 4), MOST);
    else this.resize(2, USUAL);
  }

  private resize(factor: number, most: number): void {
    this.size = Math.round(clamp(this.size * factor, LEAST, most));
  }
}
