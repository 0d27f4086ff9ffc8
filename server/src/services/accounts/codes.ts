import { CODE_MINUTES } from '@emw/core/records/accounts';
import type { Delivery } from '@emw/core/records/emails';
import { hash, verify } from '@node-rs/argon2';
import { and, desc, eq, gt, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import type { EmailKind } from '../../base/outbox/kinds';
import { deliveryOf, dropWaitingEmails } from '../../base/outbox/queue';
import { sendEmail } from '../../base/outbox/send';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { refusedAt } from '../../errors';
import { emailCodes } from '../../models/accounts';

const TRIES = 5;
const DOUBLE_TAP_MS = 5_000;

interface CodeEmail {
  /** What the code proves, such as `verify:<user id>`. */
  subject: string;
  to: string;
  /** Completes "Your code to …". */
  purpose: string;
}

/** Once it has gone, it replaces the subject's earlier codes, unless `keepsEarlier`. */
type CodeDetails = Omit<CodeEmail, 'to'> & { keepsEarlier?: true };

const aboutCode = (subject: string): string => `code:${subject}`;

export const codeDeliveryOf = (db: Db, subject: string): Promise<Delivery | null> =>
  deliveryOf(db, aboutCode(subject));

export const CODE_EMAIL: EmailKind<Dependencies> = {
  async write({ db, now }, { details }) {
    const { subject, purpose, keepsEarlier } = details as CodeDetails;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = await hash(code);
    const expiresAt = new Date(now().getTime() + CODE_MINUTES * 60_000).toISOString();
    await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now().toISOString()));
    await db.insert(emailCodes).values({ subject, codeHash, tries: 0, expiresAt });
    const earlier = and(eq(emailCodes.subject, subject), ne(emailCodes.codeHash, codeHash));
    return {
      subject: `Your code to ${purpose}`,
      text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      // Each try holds another code, so no mailbox may take it for a repeat.
      name: randomUUID(),
      async afterTry(tx, wasSent) {
        if (!wasSent) await tx.delete(emailCodes).where(eq(emailCodes.codeHash, codeHash));
        else if (!keepsEarlier) await tx.delete(emailCodes).where(earlier);
      },
    };
  },
};

const queueCode = (
  dependencies: Dependencies,
  to: string,
  details: CodeDetails,
  workspaceId?: string,
): Promise<Delivery> =>
  sendEmail(dependencies, {
    ...{ to, workspaceId, kind: 'code', details },
    ...{ about: aboutCode(details.subject), triedForMinutes: CODE_MINUTES },
  });

export const sendCode = (
  dependencies: Dependencies,
  { to, ...details }: CodeEmail,
): Promise<Delivery> => queueCode(dependencies, to, details);

/**
 * For a customer's page, which runs no script to stop a second tap, and which several people may
 * open at once: a code that has only just gone is not sent again, and earlier ones keep working.
 */
export async function sendCustomerCode(
  dependencies: Dependencies,
  workspaceId: string,
  { to, ...details }: CodeEmail,
): Promise<void> {
  const { db, now } = dependencies;
  const justNow = new Date(now().getTime() - DOUBLE_TAP_MS).toISOString();
  const [latest] = await db
    .select()
    .from(emailCodes)
    .where(eq(emailCodes.subject, details.subject))
    .orderBy(desc(emailCodes.expiresAt))
    .limit(1);
  const sentAt = latest?.tries === 0 && (await codeDeliveryOf(db, details.subject))?.sentAt;
  if (sentAt && sentAt > justNow) return;
  await queueCode(dependencies, to, { ...details, keepsEarlier: true }, workspaceId);
}

export const wrongCode = (): Error =>
  refusedAt(
    'code',
    400,
    'code_invalid',
    'This code is wrong or no longer works. Check the latest email, or ask for a new code.',
  );

/**
 * Uses the code up, or throws. Whoever used it, if they are named by `holder`, may send it again,
 * as a double tap does. Call it outside a transaction: a rollback would undo the count.
 */
export async function redeemCode(
  { db, now }: Dependencies,
  subject: string,
  code: string,
  holder?: string,
): Promise<void> {
  const { tries, expiresAt, usedBy, codeHash } = emailCodes;
  const isOpenToHolder = or(isNull(usedBy), holder ? eq(usedBy, holder) : undefined);
  // Counted before it is checked, so that guesses sent at once cannot exceed the limit.
  const live = await db
    .update(emailCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(
      and(
        eq(emailCodes.subject, subject),
        isOpenToHolder,
        lt(tries, TRIES),
        gt(expiresAt, now().toISOString()),
      ),
    )
    .returning();
  for (const candidate of live) {
    if (!(await verify(candidate.codeHash, code))) continue;
    const isThis = and(eq(codeHash, candidate.codeHash), isOpenToHolder);
    const using = holder
      ? db.update(emailCodes).set({ usedBy: holder }).where(isThis)
      : db.delete(emailCodes).where(isThis);
    if ((await using.returning()).length === 0) continue;
    if (!holder) await dropWaitingEmails(db, aboutCode(subject));
    return;
  }
  throw wrongCode();
}
