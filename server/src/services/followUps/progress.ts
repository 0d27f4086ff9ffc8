import { repairProgressOf } from '@emw/core/rules/repairs';
import type { Job } from '@emw/core/rules/visitNeeds';
import { and, eq } from 'drizzle-orm';
import type { WriteContext } from '../../base/write/context';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf, upsertRows } from '../../database/bulk';
import { followUpIsUnsettled, followUps, type FollowUpRow } from '../../models/followUps';

/** The unsettled follow-ups that these requests are to repair. */
export const loadBeingRepaired = (
  { tx, workspaceId }: WriteContext,
  requestIds: string[],
): Promise<FollowUpRow[]> =>
  selectRows(
    tx,
    followUps,
    and(
      eq(followUps.workspaceId, workspaceId),
      isAnyOf(followUps.repairRequestId, requestIds),
      followUpIsUnsettled,
    ),
  );

/** Call it once their requests, in `context.rows`, are up to date. */
export async function followRepairs(
  { tx, rows, now }: WriteContext,
  beingRepaired: FollowUpRow[],
  jobOf: (requestId: string) => Job,
): Promise<void> {
  const changed = beingRepaired.flatMap((followUp) => {
    const request = rows.get('request', followUp.repairRequestId ?? '');
    if (!request) return [];
    const { status, quoteDeclined } = repairProgressOf(followUp, request, jobOf(request.id));
    if (status === followUp.status && quoteDeclined === followUp.quoteDeclined) return [];
    return { ...followUp, status, quoteDeclined, settledAt: status === 'fixed' ? now : null };
  });
  await upsertRows(tx, followUps, changed);
}
