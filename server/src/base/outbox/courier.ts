import { and, eq, inArray, isNotNull, isNull, lte, notInArray, or, type SQL } from 'drizzle-orm';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies';
import { emails, type QueuedEmail } from '../../models/emails';
import { repeat } from '../../repeat';
import { attempt } from './attempt';
import { forgetOldEmails, isWaiting } from './queue';

/** Renewed while a try lasts, so it only runs out after its server has died. */
const HOLD_MS = 30_000;
const ROUND_EVERY_MS = 5_000;
const FORGET_EVERY_MS = 3_600_000;
const AT_ONCE = 4;
const STOPPING_MS = 5_000;

/** This process's tries, by the email's id. */
const underWay = new Map<string, Promise<void>>();

const holdFrom = ({ now }: Dependencies): { heldUntil: string } => ({
  heldUntil: new Date(now().getTime() + HOLD_MS).toISOString(),
});

export const isDue = ({ now }: Dependencies): SQL => lte(emails.nextTryAt, now().toISOString());

/** Takes hold of one waiting email. Of several servers that ask, one gets it. */
export async function claim(
  dependencies: Dependencies,
  condition: SQL | undefined,
): Promise<QueuedEmail | undefined> {
  const { db, now } = dependencies;
  const isFree = or(isNull(emails.heldUntil), lte(emails.heldUntil, now().toISOString()));
  const first = db
    .select({ id: emails.id })
    .from(emails)
    .where(and(isWaiting, isFree, notInArray(emails.id, [...underWay.keys()]), condition))
    .orderBy(emails.nextTryAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [email] = await db
    .update(emails)
    .set(holdFrom(dependencies))
    .where(eq(emails.id, first))
    .returning();
  return email;
}

const logging =
  ({ log }: Dependencies) =>
  (error: unknown): void =>
    log(`The outbox could not be worked through: ${String(error)}`);

/** Tries a claimed email, however long that takes. It never rejects. */
export function carry(
  dependencies: Dependencies,
  email: QueuedEmail,
  onHandOver: (sending: Promise<unknown>) => void = () => undefined,
): Promise<void> {
  const isStillHeld = and(eq(emails.id, email.id), isNotNull(emails.heldUntil));
  const renewing = setInterval(() => {
    const renewal = dependencies.db.update(emails).set(holdFrom(dependencies)).where(isStillHeld);
    renewal.catch(logging(dependencies));
  }, HOLD_MS / 3).unref();
  const done = attempt(dependencies, email, onHandOver)
    .catch(logging(dependencies))
    .finally(() => {
      clearInterval(renewing);
      underWay.delete(email.id);
    });
  underWay.set(email.id, done);
  return done;
}

/** Begins a try of everything that is due, a few at a time. Gives those tries. */
export async function beginDue(
  dependencies: Dependencies,
  stopped?: AbortSignal,
): Promise<Promise<void>[]> {
  const tries: Promise<void>[] = [];
  const running = new Set<Promise<void>>();
  while (!stopped?.aborted) {
    const email = await claim(dependencies, isDue(dependencies));
    if (!email) break;
    const done = carry(dependencies, email).finally(() => running.delete(done));
    tries.push(done);
    if (running.add(done).size >= AT_ONCE) await Promise.race(running);
  }
  return tries;
}

/** Keeps the outbox moving. Returns the way to stop, which gives running tries a moment to end. */
export function scheduleEmails(dependencies: Dependencies): () => Promise<void> {
  const { db, now } = dependencies;
  const stopping = new AbortController();
  const stops = [
    repeat(ROUND_EVERY_MS, () => beginDue(dependencies, stopping.signal), logging(dependencies)),
    repeat(FORGET_EVERY_MS, () => forgetOldEmails(db, now()), logging(dependencies)),
  ];
  return async () => {
    stopping.abort();
    const ending = Promise.all(stops.map((stop) => stop())).then(() =>
      Promise.all(underWay.values()),
    );
    await Promise.race([ending, delay(STOPPING_MS, undefined, { ref: false })]);
    if (underWay.size === 0) return;
    const unfinished = inArray(emails.id, [...underWay.keys()]);
    await db.update(emails).set({ heldUntil: null }).where(unfinished).catch(logging(dependencies));
  };
}
