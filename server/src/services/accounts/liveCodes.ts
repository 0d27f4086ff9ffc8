import { and, eq, gt, like } from 'drizzle-orm';
import { isWaiting } from '../../base/outbox/queue';
import type { Db } from '../../database/db';
import { emailCodes } from '../../models/accounts';
import { emails } from '../../models/emails';

export async function hasLiveCode(db: Db, subject: string, now: Date): Promise<boolean> {
  const isLive = gt(emailCodes.expiresAt, now.toISOString());
  return (await db.$count(emailCodes, and(eq(emailCodes.subject, subject), isLive))) > 0;
}

/** A code that went to a former address, or was asked for with a former password, must not work. */
export async function endCodesOf(db: Db, userId: string): Promise<void> {
  await db.delete(emailCodes).where(like(emailCodes.subject, `%:${userId}%`));
  await db.delete(emails).where(and(isWaiting, like(emails.about, `code:%:${userId}%`)));
}
