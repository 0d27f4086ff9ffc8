import { LIMITS } from '@emw/core/limits';
import { storageTextOf } from '@emw/core/rules/trial';
import { STORAGE_LIMIT } from '@emw/core/sync/filePieces';
import { eq, sum } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, tooLarge } from '../../errors';
import { files } from '../../models/files';
import type { Actor } from '../actor';
import { findFile } from './files';

type Firm = Pick<Actor['workspace'], 'id' | 'subscriptionStatus'>;

export async function storedMegabytesOf(db: Db, workspaceId: string): Promise<number> {
  const [stored] = await db
    .select({ bytes: sum(files.size) })
    .from(files)
    .where(eq(files.workspaceId, workspaceId));
  return Number(stored?.bytes ?? 0) / 2 ** 20;
}

/** Refused like a full disk, so that a device keeps the file and tries it again. */
export async function requireRoomFor(
  { db, config }: Pick<Dependencies, 'db' | 'config'>,
  firm: Firm,
  bytes: number,
): Promise<void> {
  if (firm.subscriptionStatus === 'active') return;
  const most = config.trialLimits.storageMegabytes;
  if ((await storedMegabytesOf(db, firm.id)) + bytes / 2 ** 20 <= most) return;
  const message = `A workspace on trial stores at most ${storageTextOf(most)}, and has no room for this file. A subscription lifts the limit.`;
  throw new ApiError(507, STORAGE_LIMIT, message);
}

/** For a member's upload. A file that is sent twice takes no more room. */
export async function requireRoomUnlessStored(
  dependencies: Dependencies,
  { workspace }: Actor,
  { key, size }: { key: string; size: number },
): Promise<void> {
  if (size > LIMITS.fileBytes) throw tooLarge('A file', LIMITS.fileBytes);
  await requireRoomFor(dependencies, workspace, size).catch(async (refusal: unknown) => {
    if (!(await findFile(dependencies, workspace.id, key))) throw refusal;
  });
}
