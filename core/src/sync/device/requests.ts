import {
  downloadAnswer,
  fieldKeyOf,
  syncAnswer,
  type DevicePosition,
  type DownloadAnswer,
  type DownloadedTags,
  type SyncAnswer,
} from '../wire';
import { toWire } from './batches';
import type { DevicePorts } from './ports';
import { replyTo, type Reply } from './replies';
import { Room } from './room';
import type { DeviceStore } from './store';
import type { Batch } from './tables';

/** An answer acknowledges a batch only by naming it and accounting for every change. */
function accountsFor(answer: SyncAnswer, batch: Batch | undefined): boolean {
  if (answer.batchId !== (batch?.id ?? null)) return false;
  const decided = new Set(
    [...answer.applied, ...answer.conflicts, ...answer.rejected].map(fieldKeyOf),
  );
  return (batch?.changes ?? []).every((change) => decided.has(fieldKeyOf(change)));
}

export const isSilence = (reply: Reply<unknown>): boolean =>
  reply.kind === 'failed' && reply.failure.kind === 'unreachable';

/** Makes one request at a time, and asks for as much as the link has carried. */
export class Requests {
  private readonly room = new Room();

  constructor(
    private readonly store: DeviceStore,
    private readonly ports: DevicePorts,
  ) {}

  sync(batch: Batch | undefined, held: DownloadedTags): Promise<Reply<SyncAnswer>> {
    const changes = batch?.changes.map(toWire) ?? [];
    const request = {
      ...this.position,
      batchId: batch?.id,
      ...(batch?.sent && { isGivingBack: true }),
      sentAt: new Date(this.ports.now()).toISOString(),
      changes,
      held,
      room: batch ? this.room.beside(JSON.stringify(changes).length) : this.room.size,
    };
    const answer = syncAnswer.refine((given) => accountsFor(given, batch));
    return this.timed(replyTo(() => this.ports.transport.sync(request), answer));
  }

  download(visitIds: string[], held: DownloadedTags): Promise<Reply<DownloadAnswer>> {
    const request = { ...this.position, held, room: this.room.size };
    const { transport } = this.ports;
    return this.timed(replyTo(() => transport.download(visitIds, request), downloadAnswer));
  }

  private get position(): DevicePosition {
    const { deviceId, lastBatchId, lastReceipt } = this.store.meta;
    return { deviceId, previousBatchId: lastBatchId, previousReceipt: lastReceipt };
  }

  private async timed<T extends DownloadAnswer>(asking: Promise<Reply<T>>): Promise<Reply<T>> {
    const askedAt = this.ports.now();
    const reply = await asking;
    if (isSilence(reply)) this.room.afterSilence();
    if (reply.kind === 'answer') {
      const { behind = [], later = [] } = reply.answer;
      this.room.afterAnswer(this.ports.now() - askedAt, behind.length + later.length > 0);
    }
    return reply;
  }
}
