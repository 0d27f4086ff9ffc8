import type { Role } from '@emw/core/records/define';
import type { RecordType } from '@emw/core/records/registry';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Db } from '../../database/db';
import type { ConflictRow } from '../../models/sync';
import { workspaces } from '../../models/workspaces';
import { RowCache } from '../records/rowCache';
import type { RecordWrite } from './recordWrite';

/** Who writes. A customer's page writes for no member. */
export interface Writer {
  workspaceId: string;
  memberId: string | null;
  role: Role;
  /** Set for a sync. Only a device can hold a conflict. */
  deviceId?: string;
  /** The device repeats what a server acknowledged before it was restored. */
  isGivingBack?: boolean;
}

export interface WriteContext extends Writer {
  topics: WriteSteps;
  tx: Db;
  rows: RowCache;
  now: string;
  /** Random, and shared by every rev of this write. */
  tag: string;
}

/**
 * What is particular to a record type. It sees every valid write of that type in the batch, with
 * the records that they point to already in `context.rows`; it may refuse one, or fill in `after`.
 */
export type RecordRule<T extends RecordType> = (
  context: WriteContext,
  writes: RecordWrite<T>[],
) => void | Promise<void>;

export interface WriteSteps {
  rules: { [T in RecordType]?: RecordRule<T> };
  /** What follows from accepted writes: run in this order, in their transaction. */
  effects: ((
    context: WriteContext,
    writes: RecordWrite[],
    opened: ConflictRow[],
  ) => Promise<void>)[];
}

/**
 * One transaction that holds the workspace's write lock. A firm's writes are few and short, and
 * running them in turn keeps every rule across records true, on any number of server processes.
 */
export function withWriteLock<T>(
  { db, now, topics }: { db: Db; now(): Date; topics: WriteSteps },
  { workspaceId, memberId, role, deviceId, isGivingBack }: Writer,
  work: (context: WriteContext) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const rows = new RowCache(tx, workspaceId);
    const locked = tx.select().from(workspaces).where(eq(workspaces.id, workspaceId));
    for (const workspace of await locked.for('no key update')) rows.put('workspace', workspace);
    return work({
      ...{ workspaceId, memberId, role, deviceId, isGivingBack },
      topics,
      tx,
      rows,
      now: now().toISOString(),
      tag: randomBytes(6).toString('base64url'),
    });
  });
}
