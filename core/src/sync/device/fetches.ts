import { concatBytes } from '@noble/hashes/utils.js';
import { PieceSize } from './pieceSize';
import type { DevicePorts } from './ports';

const SILENCES_BEFORE_PAUSE = 3;
const UNFINISHED_KEPT = 8;

export interface FetchOptions {
  /** Asks for a pause, which counts as a cut. */
  shouldYield?(): boolean;
  onBytes?(arrived: number): void;
}

type Fetched = Uint8Array | 'absent' | 'cut';

/** Fetches files piece by piece. What has arrived of one stays in memory for the next try. */
export class Fetches {
  private readonly pieceSize = new PieceSize();
  private readonly unfinished = new Map<string, Uint8Array[]>();
  private readonly running = new Map<string, Promise<Fetched>>();

  constructor(private readonly ports: DevicePorts) {}

  fetch(key: string, options: FetchOptions = {}): Promise<Fetched> {
    const running =
      this.running.get(key) ?? this.fetchRest(key, options).finally(() => this.running.delete(key));
    this.running.set(key, running);
    return running;
  }

  private async fetchRest(key: string, { shouldYield, onBytes }: FetchOptions): Promise<Fetched> {
    const pieces = this.unfinished.get(key) ?? [];
    this.unfinished.delete(key);
    let offset = pieces.reduce((sum, { length }) => sum + length, 0);

    for (let silences = 0; silences < SILENCES_BEFORE_PAUSE && !shouldYield?.();) {
      const length = this.pieceSize.bytes;
      const startedAt = this.ports.now();
      const answer = await this.ports.transport.fetchFile(key, offset, length).catch(() => null);
      if (!answer) {
        // One cut says little of the link. A second, with nothing between, says that pieces are too long.
        if (++silences > 1) this.pieceSize.wasCut(length);
        continue;
      }
      const { bytes, size, sha256 = key } = answer;
      if (answer.isAbsent) return 'absent';
      if (!bytes?.length) break;
      silences = 0;
      this.pieceSize.arrived(bytes.length, this.ports.now() - startedAt);
      pieces.push(bytes);
      offset += bytes.length;
      onBytes?.(offset);
      if (size !== undefined && offset < size) continue;
      const whole = size === undefined ? bytes : concatBytes(...pieces);
      return (await this.ports.sha256(whole)) === sha256 ? whole : 'cut';
    }

    if (offset > 0) this.unfinished.set(key, pieces);
    for (const old of [...this.unfinished.keys()].slice(0, -UNFINISHED_KEPT)) {
      this.unfinished.delete(old);
    }
    return 'cut';
  }
}
