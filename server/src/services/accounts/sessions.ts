import { daysOn } from '@emw/core/utils/calendar';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { sessions, users } from '../../models/accounts';
import { members, workspaces } from '../../models/workspaces';
import { hashToken, newToken } from './tokens';

const IDLE_DAYS = 90;

export interface Session {
  tokenHash: string;
  user: { id: string; name: string; email: string; verifiedAt: string | null };
  /** The current membership or, failing that, the one that ended last. */
  member: typeof members.$inferSelect | null;
  workspace: typeof workspaces.$inferSelect | null;
}

export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, now.toISOString())));
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: daysOn(now, IDLE_DAYS) });
  return token;
}

export async function findSession(db: Db, token: string, now: Date): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const [found] = await db
    .select({
      expiresAt: sessions.expiresAt,
      user: { id: users.id, name: users.name, email: users.email, verifiedAt: users.verifiedAt },
      member: members,
      workspace: workspaces,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now.toISOString())))
    .orderBy(sql`${members.removedAt} desc nulls first`)
    .limit(1);
  if (!found) return undefined;

  // Use keeps a session alive, at the cost of one write a day.
  if (found.expiresAt < daysOn(now, IDLE_DAYS - 1)) {
    await db
      .update(sessions)
      .set({ expiresAt: daysOn(now, IDLE_DAYS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, user: found.user, member: found.member, workspace: found.workspace };
}

export async function endSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endOtherSessions(db: Db, { user, tokenHash }: Session): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, tokenHash)));
}

export async function endAllSessions(db: Db, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
