import { formatLimit } from '@emw/core/limits';
import { daysOn } from '@emw/core/utils/calendar';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { emails } from '../../models/emails';
import { workspaces } from '../../models/workspaces';

/**
 * Why the firm may not send another email now. It takes the workspace's lock, so count the email in
 * the same transaction.
 */
export async function allowanceProblemOf(
  tx: Db,
  { config, now }: Dependencies,
  workspaceId: string,
): Promise<string | null> {
  const [workspace] = await tx
    .select({ status: workspaces.subscriptionStatus })
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');
  if (workspace?.status === 'active') return null;
  const most = config.trialLimits.emailsPerDay;
  const ofLastDay = and(
    eq(emails.workspaceId, workspaceId),
    gt(emails.countedAt, daysOn(now(), -1)),
  );
  if ((await tx.$count(emails, ofLastDay)) < most) return null;
  return `A workspace on trial can send ${formatLimit(most)} emails a day, and this one has reached that.`;
}
