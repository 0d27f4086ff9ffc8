import type { Delivery } from '@emw/core/records/emails';
import { daysOn } from '@emw/core/utils/calendar';
import { and, desc, eq, isNotNull, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { emails } from '../../models/emails';
import type { WriteContext } from '../write/context';
import { allowanceProblemOf } from './allowance';

const TRIED_FOR_MINUTES = 3 * 24 * 60;
/** How long a firm can still see what became of an email. */
const FIRMS_KEPT_DAYS = 180;

interface Envelope {
  to: string;
  /** For mail that a firm causes, which counts towards a trial's limit. */
  workspaceId?: string;
  /** A second email about the same thing to the same address replaces one that still waits. */
  about?: string;
  triedForMinutes?: number;
}

/** Either finished words without a secret, or a kind of `Topics.emails` with what it needs. */
export type Mail = Envelope &
  ({ subject: string; text: string; replyTo?: string } | { kind: string; details: object });

export const aboutProposal = (workspaceId: string, id: string): string =>
  `proposal:${workspaceId}:${id}`;

export const isWaiting = sql`${emails.status} = 'waiting'`;

/** Gives what the email is about. */
async function insert(tx: Db, now: string, mail: Mail, countedAt: string | null): Promise<string> {
  const id = randomUUID();
  const { to, workspaceId, about = id, triedForMinutes, ...content } = mail;
  const { kind, details } = 'kind' in content ? content : { kind: 'plain', details: content };
  const giveUpAt = new Date(Date.parse(now) + (triedForMinutes ?? TRIED_FOR_MINUTES) * 60_000);
  const renewed = { details: { ...details }, nextTryAt: now, giveUpAt: giveUpAt.toISOString() };
  await tx
    .insert(emails)
    .values({
      ...{ id, to, workspaceId, about, kind, countedAt, ...renewed },
      ...{ status: 'waiting' as const, failures: 0, createdAt: now },
    })
    .onConflictDoUpdate({
      target: [emails.about, emails.to],
      targetWhere: sql`status = 'waiting'`,
      set: renewed,
    });
  return about;
}

/** In the transaction that saves what the email tells of. Refuses past a trial's limit. */
export async function queueEmail(tx: Db, dependencies: Dependencies, mail: Mail): Promise<string> {
  const { workspaceId } = mail;
  const problem = workspaceId && (await allowanceProblemOf(tx, dependencies, workspaceId));
  if (problem) throw new ApiError(429, 'email_limit', `${problem} Try again tomorrow.`);
  const now = dependencies.now().toISOString();
  return insert(tx, now, mail, now);
}

/** For field work, which is never refused: past a trial's limit the email waits its turn. */
export const queueFieldEmail = (
  { tx, now, workspaceId }: WriteContext,
  mail: Mail,
): Promise<string> => insert(tx, now, { ...mail, workspaceId }, null);

/** What became of the latest email about each of these. */
export async function deliveriesOf(db: Db, abouts: string[]): Promise<Map<string, Delivery>> {
  if (abouts.length === 0) return new Map();
  const { about, to, status, problem, sentAt, ordinal } = emails;
  const latest = await db
    .selectDistinctOn([about], { about, to, status, problem, sentAt })
    .from(emails)
    .where(isAnyOf(about, abouts))
    .orderBy(about, desc(ordinal));
  return new Map(latest.map(({ about: key, ...delivery }) => [key, delivery]));
}

export const deliveryOf = async (db: Db, about: string): Promise<Delivery | null> =>
  (await deliveriesOf(db, [about])).get(about) ?? null;

/** For an email that no longer needs to go. */
export async function dropWaitingEmails(db: Db, about: string): Promise<void> {
  await db.delete(emails).where(and(eq(emails.about, about), isWaiting));
}

export const PERHAPS_SENT =
  'The server was restored from a backup, and cannot tell whether it was sent.';

/** What waited in a backup may have gone since. It fails at the next round, which tells the office. */
export async function holdBackEmails(tx: Db): Promise<void> {
  const { createdAt } = emails;
  const ended = { giveUpAt: createdAt, nextTryAt: createdAt, heldUntil: null, failures: 1 };
  await tx
    .update(emails)
    .set({ ...ended, problem: PERHAPS_SENT })
    .where(isWaiting);
}

export async function forgetOldEmails(db: Db, now: Date): Promise<void> {
  const { workspaceId, createdAt, status } = emails;
  const isOld = or(
    and(isNull(workspaceId), lt(createdAt, daysOn(now, -7))),
    and(isNotNull(workspaceId), lt(createdAt, daysOn(now, -FIRMS_KEPT_DAYS))),
  );
  await db.delete(emails).where(and(ne(status, 'waiting'), isOld));
}
