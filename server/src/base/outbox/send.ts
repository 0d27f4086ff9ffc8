import type { Delivery } from '@emw/core/records/emails';
import { and, eq, notInArray, or } from 'drizzle-orm';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { emails, type QueuedEmail } from '../../models/emails';
import { carry, claim, isDue } from './courier';
import { deliveryOf, queueEmail, type Mail } from './queue';

/** Long enough to hear how it went from a healthy mail server. */
const PATIENCE_MS = 2_000;

/** Ends with the try, or once the mail server has kept it waiting too long. The try then goes on alone. */
const carryBriefly = (dependencies: Dependencies, email: QueuedEmail): Promise<void> =>
  new Promise((resolve) => {
    function watch(sending: Promise<unknown>): void {
      const overdue = delay(PATIENCE_MS, 'overdue', { ref: false });
      void Promise.race([sending, overdue]).then(
        (first) => first === 'overdue' && resolve(),
        () => undefined,
      );
    }
    void carry(dependencies, email, watch).then(resolve);
  });

/** Tries queued emails without waiting for the next round. Call it after their transaction. */
export async function deliverNow(dependencies: Dependencies, about: string): Promise<void> {
  const isReady = or(isDue(dependencies), eq(emails.failures, 0));
  const tries = new Map<string, Promise<void>>();
  for (;;) {
    const isUntried = notInArray(emails.id, [...tries.keys()]);
    const email = await claim(dependencies, and(eq(emails.about, about), isReady, isUntried));
    if (!email) break;
    tries.set(email.id, carryBriefly(dependencies, email));
  }
  await Promise.all(tries.values());
}

/** Keeps an email until it has gone, and tries it at once. Trouble with mail never rejects it. */
export async function sendEmail(dependencies: Dependencies, mail: Mail): Promise<Delivery> {
  const { db } = dependencies;
  const about = await db.transaction((tx) => queueEmail(tx, dependencies, mail));
  await deliverNow(dependencies, about);
  const dropped = { to: mail.to, status: 'failed' as const, problem: null, sentAt: null };
  return (await deliveryOf(db, about)) ?? dropped;
}

/** For a request that does nothing but send an email, and so has failed if that has. */
export function refuseIfTroubled({ status, problem }: Delivery): void {
  if (!problem) return;
  const outlook = status === 'waiting' ? ' It will be tried again shortly.' : '';
  throw new ApiError(502, 'email_failed', `The email could not be sent. ${problem}${outlook}`);
}
