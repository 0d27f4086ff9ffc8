const FIRST_BYTES = 32 * 1024;
/** Only cuts make a piece smaller than this: a slow answer may be the server's doing, not the link's. */
const FEWEST_UNCUT_BYTES = 16 * 1024;
const FEWEST_BYTES = 1024;
/** Within the 1 MB that proxies allow a request by default. */
const MOST_BYTES = 512 * 1024;
/** Long against a round trip, and short enough for a new reading to wait behind. */
const TARGET_MS = 6_000;

/** How many bytes to move in one request, learnt from how the last ones went. */
export class PieceSize {
  bytes = FIRST_BYTES;
  private hasBeenCut = false;

  arrived(bytes: number, elapsedMs: number): void {
    // The short end of a file measures the round trip, not the link.
    if (bytes < this.bytes && elapsedMs < TARGET_MS) return;
    const fitting = Math.max((bytes * TARGET_MS) / Math.max(elapsedMs, 1), FEWEST_UNCUT_BYTES);
    this.set(this.hasBeenCut ? Math.min(fitting, 2 * this.bytes) : fitting);
  }

  /** The link is up, yet `bytes` did not get through whole. */
  wasCut(bytes: number): void {
    this.hasBeenCut = true;
    this.set(Math.min(bytes, this.bytes) / 2);
  }

  get canShrink(): boolean {
    return this.bytes > FEWEST_BYTES;
  }

  private set(bytes: number): void {
    this.bytes = Math.round(Math.min(Math.max(bytes, FEWEST_BYTES), MOST_BYTES));
  }
}
