import { pieceAnswer, type PieceAnswer } from '../filePieces';
import { PieceSize } from './pieceSize';
import type { DevicePorts } from './ports';
import { asFailure, failureOf, replyTo, type Reply } from './replies';
import type { DeviceStore } from './store';
import type { DeviceView, LocalFile, Progress, SyncFailure } from './types';

export const BYTES_LOST = 'This file is no longer on this device.';
const BYTES_DAMAGED = 'This file was damaged on this device.';
// A failure or two is the link's or the server's. After so many in a row, other files go first.
const TRIES_IN_A_ROW = 3;
// Enough for the largest piece to shrink to the smallest.
const FRUITLESS_PIECES = 10;

/** One file's turn in one sync. */
interface Transfer {
  bytes: Uint8Array;
  /** The most that the server has confirmed in this turn. */
  furthest: number;
  fruitless: number;
}

export const updateFile = (
  store: DeviceStore,
  key: string,
  update: Partial<LocalFile>,
): Promise<void> =>
  store.commit((tx) => {
    const file = tx.get('file', key);
    if (file) tx.put('file', key, { ...file, ...update });
  });

/** Sends waiting files piece by piece. The server keeps what arrives, so a cut costs little. */
export class Uploads {
  private readonly pieceSize = new PieceSize();
  private readonly failedTries = new Map<string, number>();

  constructor(
    private readonly store: DeviceStore,
    private readonly view: DeviceView,
    private readonly ports: DevicePorts,
    private readonly report: (progress: Progress) => void,
  ) {}

  /** `between` runs after each piece, so that nothing more urgent waits for a photo. */
  async sendWaiting(
    between: () => Promise<SyncFailure | null>,
  ): Promise<{ uploaded: number; failure: SyncFailure | null }> {
    const transfers = new Map<string, Transfer>();
    const failures = new Map<string, SyncFailure>();
    const passed = new Set<string>();
    let uploaded = 0;

    for (;;) {
      const waiting = this.waitingInOrder();
      const file = waiting.find(({ key }) => !passed.has(key));
      if (!file) return { uploaded, failure: [...failures.values()].at(-1) ?? null };
      const { key, size, sentBytes = 0 } = file;
      const total = uploaded + waiting.length;
      this.report({ step: 'files', done: uploaded, total, file: { key, size, sentBytes } });

      const outcome = await this.sendPiece(file, transfers);
      failures.delete(key);
      if (outcome !== 'unfinished') transfers.delete(key);
      if (outcome === 'stored') {
        uploaded += 1;
        // The server works, so a signature that met a passing fault need not wait for every photo.
        for (const other of failures.keys()) if (this.demotionOf(other) === 0) passed.delete(other);
        passed.add(key);
      } else if (typeof outcome === 'object') {
        this.failedTries.set(key, (this.failedTries.get(key) ?? 0) + 1);
        await updateFile(this.store, key, {
          problem: { message: outcome.message, refused: false },
        });
        if (outcome.kind !== 'server') return { uploaded, failure: outcome };
        failures.set(key, outcome);
        passed.add(key);
      }
      const interruption = await between();
      if (interruption) return { uploaded, failure: interruption };
    }
  }

  private demotionOf(key: string): number {
    return Math.floor((this.failedTries.get(key) ?? 0) / TRIES_IN_A_ROW);
  }

  /** Signatures first, then a file that is begun, so that few are ever unfinished. */
  private waitingInOrder(): LocalFile[] {
    const signs = ({ key }: LocalFile): number =>
      this.view.where('signature', 'imageKey', key).length > 0 ? 1 : 0;
    return [...this.store.tables.file.values()]
      .filter(({ waiting, problem }) => waiting && !problem?.refused)
      .sort(
        (left, right) =>
          this.demotionOf(left.key) - this.demotionOf(right.key) ||
          signs(right) - signs(left) ||
          (right.sentBytes ?? 0) - (left.sentBytes ?? 0),
      );
  }

  /** A file that can never be accepted is marked so, and is no failure of the sync. */
  private async sendPiece(
    file: LocalFile,
    transfers: Map<string, Transfer>,
  ): Promise<'unfinished' | 'stored' | 'refused' | SyncFailure> {
    const { key, size, sentBytes } = file;
    const refuse = async (message: string): Promise<'refused'> => {
      await updateFile(this.store, key, { problem: { message, refused: true } });
      return 'refused';
    };

    let transfer = transfers.get(key);
    // The server may have more of a file that was begun in an earlier turn, or have cleared it away.
    const asksFirst = !transfer && (sentBytes !== undefined || file.problem !== undefined);
    if (!transfer) {
      const bytes = await this.store.inTurn(() => this.ports.storage.readFile(key));
      if (!bytes) return refuse(BYTES_LOST);
      if ((await this.ports.sha256(bytes)) !== key) return refuse(BYTES_DAMAGED);
      transfers.set(key, (transfer = { bytes, furthest: sentBytes ?? 0, fruitless: 0 }));
    }

    const offset = sentBytes ?? 0;
    const piece = transfer.bytes.subarray(offset, asksFirst ? 0 : offset + this.pieceSize.bytes);
    const reply = await this.deliver(file, offset, piece);
    if (reply.kind === 'refused') return refuse(reply.message);
    if (reply.kind !== 'answer') return asFailure(reply);
    if (reply.answer.fileKey === key) {
      await updateFile(this.store, key, {
        waiting: false,
        problem: undefined,
        sentBytes: undefined,
      });
      return 'stored';
    }

    const received = Math.min(reply.answer.received, size);
    await updateFile(this.store, key, { sentBytes: received, problem: undefined });
    if (asksFirst || received > transfer.furthest) {
      Object.assign(transfer, { furthest: received, fruitless: 0 });
      if (!asksFirst) this.failedTries.delete(key);
    } else if (++transfer.fruitless >= FRUITLESS_PIECES) {
      return failureOf('unreachable');
    }
    return 'unfinished';
  }

  /** After a cut, or a proxy's refusal of so large a piece, an empty one asks how much arrived. */
  private async deliver(
    { key, size }: LocalFile,
    offset: number,
    piece: Uint8Array,
  ): Promise<Reply<PieceAnswer>> {
    const send = (bytes: Uint8Array): Promise<Reply<PieceAnswer>> =>
      replyTo(() => this.ports.transport.upload({ key, size, offset }, bytes), pieceAnswer);
    const startedAt = this.ports.now();
    const reply = await send(piece);
    if (piece.length === 0) return reply;
    if (reply.kind === 'answer') this.pieceSize.arrived(piece.length, this.ports.now() - startedAt);

    const wasCut = reply.kind === 'failed' && reply.failure.kind === 'unreachable';
    const wasTooLarge =
      reply.kind === 'refused' && reply.code === 'too_large' && this.pieceSize.canShrink;
    if (!wasCut && !wasTooLarge) return reply;
    const asked = await send(new Uint8Array());
    if (asked.kind === 'answer') this.pieceSize.wasCut(piece.length);
    return asked;
  }
}
