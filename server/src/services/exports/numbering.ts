import { randomUUID } from 'node:crypto';
import type { Actor } from '../../base/actor';
import type { WriteContext } from '../../base/write/context';
import { highestNumber, type NumberedTable } from '../../base/write/numbering';

interface Numbered {
  workspaceId: string;
  id: string;
  number: number;
  createdAt: string;
  createdBy: string;
}

/** The columns that a new pack or package starts with. The write lock keeps its number unique. */
export async function nextNumbered(
  context: WriteContext,
  { workspaceId, memberId }: Actor,
  table: NumberedTable,
): Promise<Numbered> {
  const number = (await highestNumber(context, table)) + 1;
  return { workspaceId, id: randomUUID(), number, createdAt: context.now, createdBy: memberId };
}
