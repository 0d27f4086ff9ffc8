import type { Role } from '@emw/core/records/define';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { workspaces } from '../../models/workspaces';
import { RowCache } from '../records/rowCache';

/** Who writes. A customer's page writes for no member. */
export interface Writer {
  workspaceId: string;
  memberId: string | null;
  role: Role;
  /** Set for a sync. Only a device can hold a conflict. */
  deviceId?: string;
}

export interface WriteContext extends Writer {
  dependencies: Dependencies;
  tx: Db;
  rows: RowCache;
  now: string;
  /** Random, and shared by every rev of this write. */
  tag: string;
  afterCommit(work: () => void): void;
}

/**
 * One transaction that holds the workspace's write lock. A firm's writes are few and short, and
 * running them in turn keeps every rule across records true, on any number of server processes.
 */
export async function withWriteLock<T>(
  dependencies: Dependencies,
  { workspaceId, memberId, role, deviceId }: Writer,
  work: (context: WriteContext) => Promise<T>,
): Promise<T> {
  const followUps: (() => void)[] = [];
  const result = await dependencies.db.transaction(async (tx) => {
    const rows = new RowCache(tx, workspaceId);
    const locked = tx.select().from(workspaces).where(eq(workspaces.id, workspaceId));
    for (const workspace of await locked.for('no key update')) rows.put('workspace', workspace);
    return work({
      ...{ workspaceId, memberId, role, deviceId },
      dependencies,
      tx,
      rows,
      now: dependencies.now().toISOString(),
      tag: randomBytes(6).toString('base64url'),
      afterCommit: (followUp) => followUps.push(followUp),
    });
  });
  for (const followUp of followUps) followUp();
  return result;
}
