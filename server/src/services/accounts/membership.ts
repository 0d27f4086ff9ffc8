import type { Account } from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import { ApiError } from '../../errors';
import { users } from '../../models/accounts';
import { invitations, members } from '../../models/workspaces';
import { endAllSessions } from './sessions';

export type MemberRow = typeof members.$inferSelect;

/** Locks the account until the transaction ends, so that it joins one workspace at a time. */
async function membershipsOf(tx: Db, userId: string): Promise<MemberRow[]> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  return tx.select().from(members).where(eq(members.userId, userId));
}

const isCurrent = (member: MemberRow): boolean => member.removedAt === null;

/** Someone who comes back is the same member, with their earlier work. */
export async function addMember(
  tx: Db,
  workspaceId: string,
  { id: userId, name, email }: Account,
  role: Role,
): Promise<MemberRow> {
  if ((await membershipsOf(tx, userId)).some(isCurrent)) {
    throw new ApiError(409, 'already_member', 'This account already belongs to a workspace.');
  }
  const [member] = await tx
    .insert(members)
    .values({ workspaceId, id: randomUUID(), userId, name, email, role })
    .onConflictDoUpdate({
      target: [members.userId, members.workspaceId],
      set: { role, removedAt: null },
    })
    .returning();
  return member!;
}

/** Turns the latest invitation into membership, if the address is verified and in no workspace. */
export async function acceptInvitation(tx: Db, email: string): Promise<void> {
  const [invited] = await tx
    .select({ user: users, invitation: invitations })
    .from(users)
    .innerJoin(invitations, eq(invitations.email, users.email))
    .where(and(eq(users.email, email), isNotNull(users.verifiedAt)))
    .orderBy(desc(invitations.createdAt))
    .limit(1);
  if (!invited) return;
  const { user, invitation } = invited;
  const { workspaceId, role } = invitation;

  const earlier = await membershipsOf(tx, user.id);
  if (earlier.some(isCurrent)) return;
  await addMember(tx, workspaceId, user, role);
  await tx
    .delete(invitations)
    .where(and(eq(invitations.workspaceId, workspaceId), eq(invitations.email, email)));
  // A device still signed in for the former firm must not send that firm's work to this one.
  if (earlier.some((member) => member.workspaceId !== workspaceId)) {
    await endAllSessions(tx, user.id);
  }
}
