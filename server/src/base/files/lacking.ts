import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { files } from '../../models/files';

export async function filesLacking(db: Db, workspaceId: string, keys: string[]): Promise<string[]> {
  // Another client's report may name anything under these keys.
  const wanted = new Set(keys.filter((key) => /^[0-9a-f]{64}$/.test(key)));
  if (wanted.size === 0) return [];
  const present = await db
    .select({ key: files.key })
    .from(files)
    .where(and(eq(files.workspaceId, workspaceId), isAnyOf(files.key, wanted)));
  for (const { key } of present) wanted.delete(key);
  return [...wanted];
}
