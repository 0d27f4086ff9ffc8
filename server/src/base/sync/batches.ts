import type { DevicePosition, OrderRefusal, Outcome } from '@emw/core/sync/wire';
import { and, arrayContains, desc, eq } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { ApiError } from '../../errors';
import { oldBatches, syncBatches } from '../../models/sync';
import type { WriteContext } from '../write/context';

export interface DecidedBatch {
  receipt: string;
  outcome: Outcome;
}

const ORDER_MESSAGES: Record<OrderRefusal['code'], string> = {
  history_gap: 'The server lacks work that it once acknowledged. Send it again.',
  device_behind: 'The server has later work from this device than the device knows of.',
};

const outOfOrder = (code: OrderRefusal['code'], lastBatchId: string | null): ApiError =>
  new ApiError(409, code, ORDER_MESSAGES[code], { lastBatchId });

const ofDevice = (memberId: string, deviceId: string, batchId?: string) =>
  and(
    eq(syncBatches.memberId, memberId),
    eq(syncBatches.deviceId, deviceId),
    batchId ? eq(syncBatches.id, batchId) : undefined,
  );

export async function findBatch(
  db: Db,
  memberId: string,
  deviceId: string,
  batchId: string,
): Promise<DecidedBatch | undefined> {
  const [batch] = await db
    .select({ receipt: syncBatches.receipt, outcome: syncBatches.outcome })
    .from(syncBatches)
    .where(ofDevice(memberId, deviceId, batchId));
  return batch as DecidedBatch | undefined;
}

async function wasTrimmed(
  db: Db,
  memberId: string,
  deviceId: string,
  id: string,
): Promise<boolean> {
  const ofThisDevice = and(eq(oldBatches.memberId, memberId), eq(oldBatches.deviceId, deviceId));
  return (await db.$count(oldBatches, and(ofThisDevice, arrayContains(oldBatches.ids, [id])))) > 0;
}

/**
 * Refuses a device whose last acknowledged batch is not the last one that the server has from it.
 * A repeat may have later batches after it, but not a differing one before.
 */
export async function requireInOrder(
  db: Db,
  memberId: string,
  { deviceId, previousBatchId, previousReceipt }: DevicePosition,
  { isRepeat = false } = {},
): Promise<void> {
  const latest = (batchId?: string) =>
    db
      .select({
        id: syncBatches.id,
        previousId: syncBatches.previousId,
        receipt: syncBatches.receipt,
      })
      .from(syncBatches)
      .where(ofDevice(memberId, deviceId, batchId))
      .orderBy(desc(syncBatches.ordinal))
      .limit(1);
  const [last] = await latest();
  if (previousBatchId) {
    const [named] = last?.id === previousBatchId ? [last] : await latest(previousBatchId);
    if (!named && isRepeat) return;
    if (!named && (await wasTrimmed(db, memberId, deviceId, previousBatchId))) {
      throw outOfOrder('device_behind', last?.id ?? null);
    }
    if (!named) throw outOfOrder('history_gap', last?.id ?? null);
    // A late duplicate was decided anew after a restore, perhaps otherwise: the device must hear how.
    if (previousReceipt && previousReceipt !== named.receipt) {
      throw outOfOrder('history_gap', named.previousId);
    }
  }
  if (!isRepeat && last && last.id !== previousBatchId) throw outOfOrder('device_behind', last.id);
}

export async function keepBatch(
  { tx, workspaceId, now, tag }: WriteContext,
  memberId: string,
  { deviceId, previousBatchId }: DevicePosition,
  id: string,
  outcome: Outcome,
): Promise<DecidedBatch> {
  const batch = { id, previousId: previousBatchId, receipt: tag, outcome, receivedAt: now };
  await tx.insert(syncBatches).values({ workspaceId, memberId, deviceId, ...batch });
  return batch;
}
