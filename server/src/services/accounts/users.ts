import { hash, verify } from '@node-rs/argon2';
import { and, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { daysOn } from '@emw/core/utils/calendar';
import type { Db } from '../../database/db';
import { sessions, users } from '../../models/accounts';

const UNVERIFIED_DAYS = 7;

export type User = typeof users.$inferSelect;

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export const isPasswordOf = async (user: User | undefined, password: string): Promise<boolean> =>
  user?.passwordHash ? verify(user.passwordHash, password.normalize()) : false;

export async function findUser(db: Db, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** An unverified account is in no workspace, so nothing but its sessions names it. */
export async function removeUnverified(tx: Db, which: SQL): Promise<void> {
  const chosen = and(isNull(users.verifiedAt), which);
  const ids = tx.select({ id: users.id }).from(users).where(chosen).for('update');
  await tx.delete(sessions).where(inArray(sessions.userId, ids));
  await tx.delete(users).where(chosen);
}

/** Accounts that were never verified, and sessions that have run out. */
export const clearAbandonedAccounts = (db: Db, now: Date): Promise<void> =>
  db.transaction(async (tx) => {
    await removeUnverified(tx, lt(users.createdAt, daysOn(now, -UNVERIFIED_DAYS)));
    await tx.delete(sessions).where(lt(sessions.expiresAt, now.toISOString()));
  });
