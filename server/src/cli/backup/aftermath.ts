import { and, eq, isNull, ne } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../database/db';
import { OperatorError } from '../../errors';
import { isCurrentOwner, members, workspaces } from '../../models/workspaces';
import { distrustBackup, holdForOwners } from '../../services/restore/aftermath';
import { needsReview } from '../../services/restore/review';
import { markConfirmed } from '../../services/restore/unconfirmed';
import { currentMembersOf, lockTeam, updateMember } from '../../services/team/members';

const WHAT_HAPPENED = `
The backup cannot know what was ended after it, so:
- Every session, password and emailed code has ended. Each person sets a new password by email.
- Members other than owners, invitations, incident links and unanswered proposals wait until an
  owner confirms them in the app. Devices then give back their last seven days.
- Numbers skip ahead, and work in no exported package is flagged as possibly exported.

To do:
1. Check the owners below. Where one has since left or lost that role, run
   "equipment-workspace restore-owner <email of a true owner>" before you start the server.
2. Set again any subscription that you have changed since the backup.
3. Start the server, and ask an owner of each workspace to sign in. Nobody has been emailed.
`;

/** Distrusts what the backup brought back, and returns what the operator needs to know. */
export async function afterRestore(tx: Db, takenAt: string): Promise<string> {
  await distrustBackup(tx, new Date(takenAt), new Date());
  const { id, name, subscriptionStatus } = workspaces;
  const owners = await tx
    .select({ id, name, subscriptionStatus, email: members.email })
    .from(members)
    .innerJoin(workspaces, eq(id, members.workspaceId))
    .where(isCurrentOwner)
    .orderBy(name, members.email);
  const lines = Object.values(groupBy(owners, (owner) => owner.id)).map((ofOne) => {
    const firm = `${ofOne[0]!.name} (${ofOne[0]!.subscriptionStatus})`;
    // A firm's name is anybody's text, and this goes to a terminal.
    return `${firm}: ${ofOne.map(({ email }) => email).join(', ')}`.replace(/\p{Cc}/gu, ' ');
  });
  return [WHAT_HAPPENED, 'Workspaces and their owners:', ...lines].join('\n');
}

/** Makes this member an owner, and has the backup's other owners wait like everyone else. */
export const nameRestoreOwner = (db: Db, email: string): Promise<string> =>
  db.transaction(async (tx) => {
    const [member] = await tx
      .select()
      .from(members)
      .where(and(eq(members.email, email), isNull(members.removedAt)));
    if (!member) throw new OperatorError(`No workspace has ${email} as a member.`);
    const { workspaceId, id } = member;
    await lockTeam(tx, workspaceId);
    if (!(await needsReview(tx, workspaceId))) {
      throw new OperatorError(`The workspace of ${email} has no restore waiting for review.`);
    }
    await updateMember(tx, workspaceId, id, { role: 'owner' });
    const otherOwners = and(eq(members.role, 'owner'), ne(members.id, id));
    await holdForOwners(tx, members, and(currentMembersOf(workspaceId), otherOwners));
    await markConfirmed(tx, workspaceId, [id]);
    return `${email} is an owner. Every other owner now waits for their confirmation.`;
  });
