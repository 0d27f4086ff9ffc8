import { and, eq } from 'drizzle-orm';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { isAnyOf } from '../../database/bulk';
import { history } from '../../models/sync';

export interface FormerPlans {
  wasWriters(visitId: string): boolean;
  /** The starts that somebody other than the writer moved it from. */
  startsOf(visitId: string): string[];
}

const PLANNED = ['technicianId', 'helperIds', 'startAt'];

// Most visits keep their first plan, and their history need not be read.
const isLaterRev = (rev?: string | null): boolean => rev?.startsWith('1-') === false;

/** What the writer may have been working to, before these visits were planned anew. */
export async function loadFormerPlans(
  { tx, workspaceId, memberId }: WriteContext,
  visits: Row<'visit'>[],
): Promise<FormerPlans> {
  const visitIds = visits
    .filter(({ revs }) => PLANNED.some((field) => isLaterRev(revs[field])))
    .map(({ id }) => id);
  if (visitIds.length === 0) return { wasWriters: () => false, startsOf: () => [] };
  const { subjectId: id, field, oldValue } = history;
  const changes = await tx
    .select({ id, field, oldValue, by: history.memberId })
    .from(history)
    .where(
      and(
        eq(history.workspaceId, workspaceId),
        isAnyOf(id, visitIds),
        isAnyOf(field, PLANNED),
        eq(history.outcome, 'applied'),
      ),
    );
  return {
    wasWriters: (visitId) =>
      changes.some((was) => was.id === visitId && [was.oldValue].flat().includes(memberId)),
    startsOf: (visitId) =>
      changes
        .filter((was) => was.id === visitId && was.field === 'startAt' && was.by !== memberId)
        .flatMap((was) => (was.oldValue as string | null) ?? []),
  };
}
