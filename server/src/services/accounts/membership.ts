import type { Account } from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { v5 } from 'uuid';
import type { Db } from '../../database/db';
import { ApiError } from '../../errors';
import { users } from '../../models/accounts';
import { invitations, members } from '../../models/workspaces';
import { markConfirmed } from '../restore/unconfirmed';
import { endSessionsWith, type Session } from './sessions';

export type MemberRow = typeof members.$inferSelect;

/**
 * The current membership or, failing that, the one that ended last. Locks the account until the
 * transaction ends, so that it joins one workspace at a time.
 */
export async function latestMembershipOf(tx: Db, userId: string): Promise<MemberRow | undefined> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const [latest] = await tx
    .select()
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(sql`${members.removedAt} desc nulls first`)
    .limit(1);
  return latest;
}

/**
 * It follows from the address, so that someone whom a restore forgot is the same member when they
 * join again, and their devices can give their work back. An address's next holder gets another.
 */
async function newMemberId(tx: Db, workspaceId: string, email: string): Promise<string> {
  const id = v5(email, workspaceId);
  const isTaken = and(eq(members.workspaceId, workspaceId), eq(members.id, id));
  return (await tx.$count(members, isTaken)) > 0 ? randomUUID() : id;
}

/** Someone who comes back is the same member, with their earlier work. `asking` is their session. */
export async function addMember(
  tx: Db,
  workspaceId: string,
  { id: userId, name, email }: Account,
  role: Role,
  asking?: Session,
): Promise<MemberRow> {
  const former = await latestMembershipOf(tx, userId);
  if (former && !former.removedAt) {
    throw new ApiError(409, 'already_member', 'This account already belongs to a workspace.');
  }
  // A device that still holds the former firm's work must not send it to this one.
  if (former && former.workspaceId !== workspaceId) await endSessionsWith(tx, former, asking);

  const id = await newMemberId(tx, workspaceId, email);
  const [member] = await tx
    .insert(members)
    .values({ workspaceId, id, userId, name, email, role })
    .onConflictDoUpdate({
      target: [members.userId, members.workspaceId],
      set: { name, email, role, removedAt: null },
    })
    .returning();
  await tx
    .delete(invitations)
    .where(and(eq(invitations.workspaceId, workspaceId), eq(invitations.email, email)));
  await markConfirmed(tx, workspaceId, [member!.id]);
  return member!;
}
