import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { files } from '../../models/files';

/** In bytes, for those of the files that the server has. */
export async function sizesOfFiles(
  db: Db,
  workspaceId: string,
  keys: Iterable<string>,
): Promise<Record<string, number>> {
  const present = await db
    .select({ key: files.key, size: files.size })
    .from(files)
    .where(and(eq(files.workspaceId, workspaceId), isAnyOf(files.key, keys)));
  return Object.fromEntries(present.map(({ key, size }) => [key, size]));
}

export async function filesLacking(db: Db, workspaceId: string, keys: string[]): Promise<string[]> {
  // Another client's report may name anything under these keys.
  const wanted = new Set(keys.filter((key) => /^[0-9a-f]{64}$/.test(key)));
  if (wanted.size === 0) return [];
  const sizes = await sizesOfFiles(db, workspaceId, wanted);
  return [...wanted].filter((key) => !(key in sizes));
}
