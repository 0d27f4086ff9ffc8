import { eq, max } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../../base/actor';
import type { WriteContext } from '../../base/write/context';

interface Numbered {
  workspaceId: string;
  id: string;
  number: number;
  createdAt: string;
  createdBy: string;
}

/** The columns that a new pack or package starts with. The write lock keeps its number unique. */
export async function nextNumbered(
  { tx, now }: WriteContext,
  { workspaceId, memberId }: Actor,
  table: PgTable & { workspaceId: PgColumn; number: PgColumn },
): Promise<Numbered> {
  const [highest] = await tx
    .select({ number: max(table.number) })
    .from(table)
    .where(eq(table.workspaceId, workspaceId));
  const number = Number(highest?.number ?? 0) + 1;
  return { workspaceId, id: randomUUID(), number, createdAt: now, createdBy: memberId };
}
