import type { Member } from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, notFound } from '../../errors';
import { members } from '../../models/workspaces';
import type { Actor } from '../../base/actor';
import type { MemberRow } from '../accounts/membership';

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

function changeMember(
  db: Db,
  { workspaceId }: Actor,
  id: string,
  change: { role: Role } | { removedAt: string },
): Promise<Member> {
  const current = and(eq(members.workspaceId, workspaceId), isNull(members.removedAt));
  const owners = and(current, eq(members.role, 'owner'));
  return db.transaction(async (tx) => {
    // Locked first, so that two owners cannot remove each other at once.
    await tx.select().from(members).where(owners).orderBy(members.id).for('no key update');
    const [member] = await tx
      .update(members)
      .set(change)
      .where(and(current, eq(members.id, id)))
      .returning();
    if (!member) throw notFound('member');
    if ((await tx.$count(members, owners)) === 0) {
      const message = 'A workspace needs an owner. Make someone else an owner first.';
      throw new ApiError(409, 'last_owner', message);
    }
    return describeMember(member);
  });
}

export const changeRole = (db: Db, actor: Actor, id: string, role: Role): Promise<Member> =>
  changeMember(db, actor, id, { role });

export const removeMember = (
  { db, now }: Dependencies,
  actor: Actor,
  id: string,
): Promise<Member> => changeMember(db, actor, id, { removedAt: now().toISOString() });
