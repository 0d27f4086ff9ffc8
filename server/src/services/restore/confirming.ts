import { countUnconfirmed, type Confirmation, type ProposalFate } from '@emw/core/records/restore';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { restores, unconfirmed } from '../../models/restores';
import { loadProposal, stampProposal } from '../proposals/sending';
import { updateMember } from '../team/members';
import { lastRestoreOf, readUnconfirmed, unreviewedIn } from './review';
import { markConfirmed } from './unconfirmed';

async function settleProposal(
  context: WriteContext,
  id: string,
  status: ProposalFate,
): Promise<void> {
  if (status === 'sent') return;
  const proposal = await loadProposal(context.rows, id);
  if (status === 'withdrawn') return stampProposal(context, proposal, { status });
  // The answer's own time is lost, and this is the latest that it can have been.
  const { restoredAt } = (await lastRestoreOf(context.tx, context.workspaceId))!;
  await stampProposal(context, proposal, {
    status,
    answeredAt: restoredAt,
    answerNote: 'Entered again after the server was restored from a backup.',
  });
}

/** All or none: an item that another owner has settled meanwhile is not settled a second way. */
export const confirmItems = (
  dependencies: Dependencies,
  actor: Actor,
  items: Confirmation[],
): Promise<void> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { tx, workspaceId, now } = context;
    const waiting = await readUnconfirmed(tx, workspaceId, now);
    const kindOf = new Map(
      Object.entries(waiting).flatMap(([kind, rows]: [string, { id: string }[]]) =>
        rows.map(({ id }) => [id, kind] as const),
      ),
    );
    for (const { id, role, status } of items) {
      const kind = kindOf.get(id);
      if (!kindOf.delete(id)) {
        throw new ApiError(409, 'already_settled', 'This has been settled meanwhile. Look again.');
      }
      if (kind === 'members' && role) await updateMember(tx, workspaceId, id, { role });
      if (kind === 'proposals' && status) await settleProposal(context, id, status);
    }
    await markConfirmed(
      tx,
      workspaceId,
      items.map(({ id }) => id),
    );
  });

export const finishReview = (dependencies: Dependencies, actor: Actor): Promise<void> =>
  withWriteLock(dependencies, actor, async ({ tx, workspaceId, now }) => {
    if (countUnconfirmed(await readUnconfirmed(tx, workspaceId, now)) > 0) {
      throw new ApiError(409, 'review_unfinished', 'Confirm or end everything that waits first.');
    }
    await tx.delete(unconfirmed).where(eq(unconfirmed.workspaceId, workspaceId));
    await tx.update(restores).set({ reviewedAt: now }).where(unreviewedIn(workspaceId));
  });
