import type { SignedInDevice } from '@emw/core/records/accounts';
import { daysOn } from '@emw/core/utils/calendar';
import { and, desc, eq, gt, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { notFound } from '../../errors';
import { sessions, users } from '../../models/accounts';
import { members, workspaces } from '../../models/workspaces';
import { isUnconfirmed } from '../restore/unconfirmed';
import { hashToken, newToken } from './tokens';

const IDLE_DAYS = 90;
const USE_NOTED_EVERY_MS = 3_600_000;

export interface Session {
  tokenHash: string;
  device: string | null;
  user: { id: string; name: string; email: string; verifiedAt: string | null };
  /** The current membership or, failing that, the one that ended last. */
  member: typeof members.$inferSelect | null;
  workspace: typeof workspaces.$inferSelect | null;
  /** It ended with `member`, and stays ended if the person comes back. */
  hasEnded: boolean;
  /** The server was restored, and no owner has confirmed the member since. */
  isUnconfirmed: boolean;
}

export async function openSession(
  db: Db,
  userId: string,
  now: Date,
  device: string | null,
): Promise<string> {
  const token = newToken();
  const createdAt = now.toISOString();
  const expiresAt = daysOn(now, IDLE_DAYS);
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, createdAt)));
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, device, createdAt, expiresAt });
  return token;
}

export async function findSession(db: Db, token: string, now: Date): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const isItsMember = or(isNull(sessions.endedMemberId), eq(members.id, sessions.endedMemberId));
  const [found] = await db
    .select({
      expiresAt: sessions.expiresAt,
      device: sessions.device,
      user: { id: users.id, name: users.name, email: users.email, verifiedAt: users.verifiedAt },
      member: members,
      workspace: workspaces,
      hasEnded: sql<boolean>`${sessions.endedMemberId} is not null`,
      isUnconfirmed: isUnconfirmed(members),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, and(eq(members.userId, users.id), isItsMember))
    .leftJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(eq(sessions.tokenHash, tokenHash))
    .orderBy(sql`${members.removedAt} desc nulls first`)
    .limit(1);
  if (!found || Date.parse(found.expiresAt) <= now.getTime()) return undefined;

  // Use keeps a session alive, at the cost of one write an hour.
  const { expiresAt, ...session } = found;
  const renewed = daysOn(now, IDLE_DAYS);
  if (Date.parse(renewed) - Date.parse(expiresAt) > USE_NOTED_EVERY_MS) {
    await db.update(sessions).set({ expiresAt: renewed }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, ...session };
}

const liveSessionsOf = (userId: string, except?: Session): SQL | undefined =>
  and(
    eq(sessions.userId, userId),
    isNull(sessions.endedMemberId),
    except && ne(sessions.tokenHash, except.tokenHash),
  );

export async function listSessions(db: Db, own: Session, now: Date): Promise<SignedInDevice[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(and(liveSessionsOf(own.user.id), gt(sessions.expiresAt, now.toISOString())))
    .orderBy(desc(eq(sessions.tokenHash, own.tokenHash)), desc(sessions.expiresAt));
  return rows.map(({ id, device, createdAt, expiresAt, tokenHash }) => ({
    id,
    device: device ?? 'Unknown device',
    signedInAt: createdAt,
    usedAt: daysOn(new Date(expiresAt), -IDLE_DAYS),
    current: tokenHash === own.tokenHash,
  }));
}

export async function endOwnSession(db: Db, { user }: Session, id: string): Promise<void> {
  const ended = await db
    .delete(sessions)
    .where(and(liveSessionsOf(user.id), eq(sessions.id, id)))
    .returning({ id: sessions.id });
  if (ended.length === 0) throw notFound('device');
}

export async function endSessions(db: Db, tokenHashes: string[]): Promise<void> {
  await db.delete(sessions).where(isAnyOf(sessions.tokenHash, tokenHashes));
}

/** Their devices keep their work, and ask the same member to sign in. */
export async function endSessionsOf(db: Db, userId: string, except?: Session): Promise<void> {
  await db.delete(sessions).where(liveSessionsOf(userId, except));
}

/** Their devices hear `member_removed` from now on, and so keep only what is unsent. */
export async function endSessionsWith(
  db: Db,
  member: { id: string; userId: string },
  except?: Session,
): Promise<void> {
  await db
    .update(sessions)
    .set({ endedMemberId: member.id })
    .where(liveSessionsOf(member.userId, except));
}
