import type { Member } from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { and, eq, isNull, not, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, notFound } from '../../errors';
import { members, workspaces } from '../../models/workspaces';
import type { Actor } from '../../base/actor';
import type { MemberRow } from '../accounts/membership';
import { endSessionsOf, endSessionsWith, type Session } from '../accounts/sessions';
import { isUnconfirmed } from '../restore/unconfirmed';

export const describeMember = ({ removedAt, ...member }: MemberRow): Member => ({
  ...member,
  emailVerified: true,
  removed: removedAt !== null,
});

/** Removed members are listed too, since their names stay on their work. */
export async function listMembers(db: Db, { workspaceId }: Actor): Promise<Member[]> {
  const rows = await db
    .select()
    .from(members)
    .where(eq(members.workspaceId, workspaceId))
    .orderBy(members.name, members.id);
  return rows.map(describeMember);
}

export const currentMembersOf = (workspaceId: string): SQL | undefined =>
  and(eq(members.workspaceId, workspaceId), isNull(members.removedAt));

/** Not one who waits after a restore, since only an owner could let them in. */
export const actingOwnersOf = (workspaceId: string): SQL | undefined =>
  and(currentMembersOf(workspaceId), eq(members.role, 'owner'), not(isUnconfirmed(members)));

/** The workspace's write lock, so that two owners cannot remove each other at once. */
export async function lockTeam(tx: Db, workspaceId: string): Promise<void> {
  const { id } = workspaces;
  await tx.select({ id }).from(workspaces).where(eq(id, workspaceId)).for('no key update');
}

export async function requireOwner(tx: Db, workspaceId: string): Promise<void> {
  if ((await tx.$count(members, actingOwnersOf(workspaceId))) > 0) return;
  const message = 'A workspace needs an owner. Make someone else an owner first.';
  throw new ApiError(409, 'last_owner', message);
}

type MemberChange = { role: Role } | { removedAt: string };

export async function updateMember(
  tx: Db,
  workspaceId: string,
  id: string,
  change: MemberChange,
): Promise<MemberRow> {
  const [member] = await tx
    .update(members)
    .set(change)
    .where(and(currentMembersOf(workspaceId), eq(members.id, id)))
    .returning();
  if (!member) throw notFound('member');
  if (member.removedAt) await endSessionsWith(tx, member);
  return member;
}

const changeMember = (
  db: Db,
  { workspaceId }: Actor,
  id: string,
  change: MemberChange,
): Promise<Member> =>
  db.transaction(async (tx) => {
    await lockTeam(tx, workspaceId);
    const member = await updateMember(tx, workspaceId, id, change);
    await requireOwner(tx, workspaceId);
    return describeMember(member);
  });

export const changeRole = (db: Db, actor: Actor, id: string, role: Role): Promise<Member> =>
  changeMember(db, actor, id, { role });

export const removeMember = (
  { db, now }: Dependencies,
  actor: Actor,
  id: string,
): Promise<Member> => changeMember(db, actor, id, { removedAt: now().toISOString() });

/** An owner who names themselves stays signed in on the device that asks. */
export async function signMemberOut(
  db: Db,
  { workspaceId }: Actor,
  id: string,
  asking: Session,
): Promise<void> {
  const [member] = await db
    .select()
    .from(members)
    .where(and(eq(members.workspaceId, workspaceId), eq(members.id, id)));
  if (!member) throw notFound('member');
  // Whatever sessions a former member has now are no business of this firm's.
  if (!member.removedAt) await endSessionsOf(db, member.userId, asking);
}
