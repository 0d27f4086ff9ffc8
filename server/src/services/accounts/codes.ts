import { CODE_MINUTES } from '@emw/core/records/accounts';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { refusedAt } from '../../errors';
import { emailCodes } from '../../models/accounts';

const TRIES = 5;

interface CodeEmail {
  /** What the code proves, such as `verify:<user id>`. A new code replaces the subject's last. */
  subject: string;
  to: string;
  /** Completes "Your code to …". */
  purpose: string;
}

export async function sendCode(
  { db, now, email }: Dependencies,
  { subject, to, purpose }: CodeEmail,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(now().getTime() + CODE_MINUTES * 60_000).toISOString();
  const fresh = { codeHash: await hash(code), tries: 0, expiresAt };
  await db
    .insert(emailCodes)
    .values({ subject, ...fresh })
    .onConflictDoUpdate({ target: emailCodes.subject, set: fresh });
  await email.send({
    to,
    subject: `Your code to ${purpose}`,
    text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
  });
}

export async function forgetExpiredCodes({ db, now }: Dependencies): Promise<void> {
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now().toISOString()));
}

export const wrongCode = (): Error =>
  refusedAt(
    'code',
    400,
    'code_invalid',
    'This code is wrong or no longer works. Check the latest email, or ask for a new code.',
  );

/** Uses the code up, or throws. Call it outside a transaction: a rollback would undo the count. */
export async function redeemCode(
  { db, now }: Dependencies,
  subject: string,
  code: string,
): Promise<void> {
  const ofSubject = eq(emailCodes.subject, subject);
  // Counted before it is checked, so that guesses sent at once cannot exceed the limit.
  const [live] = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(
      and(ofSubject, lt(emailCodes.tries, TRIES), gt(emailCodes.expiresAt, now().toISOString())),
    )
    .returning();
  if (!live || !(await verify(live.codeHash, code))) throw wrongCode();

  const used = await db
    .delete(emailCodes)
    .where(and(ofSubject, eq(emailCodes.codeHash, live.codeHash)))
    .returning();
  if (used.length === 0) throw wrongCode();
}
