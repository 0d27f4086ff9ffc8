import { eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { emails, type QueuedEmail } from '../../models/emails';
import { EmailFailure } from '../email';
import { withWriteLock } from '../write/context';
import { allowanceProblemOf } from './allowance';
import type { EmailKind, Letter } from './kinds';

const FIRST_PAUSE_MS = 10_000;
const LONGEST_PAUSE_MS = 10 * 60_000;

const PLAIN: EmailKind<Dependencies> = {
  write: async (_dependencies, { details }) => details as unknown as Letter,
};

const kindOf = ({ topics }: Dependencies, { kind }: QueuedEmail): EmailKind<Dependencies> =>
  topics.emails[kind] ?? PLAIN;

/** Lets go of the email, with what has become of it. */
async function settle(
  dependencies: Dependencies,
  email: QueuedEmail,
  outcome: Partial<QueuedEmail>,
  letter?: Letter,
): Promise<void> {
  const { id, workspaceId, status, problem } = { ...email, ...outcome };
  const isNews = status !== email.status || problem !== email.problem;
  const { follow } = kindOf(dependencies, email);

  async function record(tx: Db): Promise<void> {
    const ended = status !== 'waiting' && { details: {} };
    await tx
      .update(emails)
      .set({ ...outcome, ...ended, heldUntil: null })
      .where(eq(emails.id, id));
    await letter?.afterTry?.(tx, status === 'sent');
  }

  if (!workspaceId || !follow || !isNews) return dependencies.db.transaction(record);
  await withWriteLock(
    dependencies,
    { workspaceId, memberId: null, role: 'office' },
    async (context) => {
      await record(context.tx);
      await follow(context, { ...email, ...outcome });
    },
  );
}

const inAWhile = ({ now }: Dependencies, pauseMs: number): string =>
  new Date(now().getTime() + clamp(pauseMs, FIRST_PAUSE_MS, LONGEST_PAUSE_MS)).toISOString();

/** For a wait that is no failure, and so does not bring giving up nearer. */
function postpone(
  dependencies: Dependencies,
  email: QueuedEmail,
  problem: string | null,
): Promise<void> {
  const ageMs = dependencies.now().getTime() - Date.parse(email.createdAt);
  const nextTryAt = inAWhile(dependencies, ageMs / 10);
  const lostMs = Date.parse(nextTryAt) - Date.parse(email.nextTryAt);
  const giveUpAt = new Date(Date.parse(email.giveUpAt) + lostMs).toISOString();
  return settle(dependencies, email, { problem, nextTryAt, giveUpAt });
}

function fail(
  dependencies: Dependencies,
  email: QueuedEmail,
  error: unknown,
  letter?: Letter,
): Promise<void> {
  const { message, kind, cause } =
    error instanceof EmailFailure
      ? error
      : new EmailFailure('The server had trouble sending it.', 'passing', error);
  dependencies.log(`Could not send email to ${email.to}: ${String(cause ?? message)}`);
  const outcome = {
    status: kind === 'passing' ? ('waiting' as const) : ('failed' as const),
    problem: message,
    failures: email.failures + 1,
    nextTryAt: inAWhile(dependencies, FIRST_PAUSE_MS * 2 ** email.failures),
  };
  return settle(dependencies, email, outcome, letter);
}

function count(dependencies: Dependencies, email: QueuedEmail): Promise<string | null> | null {
  const { id, workspaceId, countedAt } = email;
  if (countedAt || !workspaceId) return null;
  return dependencies.db.transaction(async (tx) => {
    const problem = await allowanceProblemOf(tx, dependencies, workspaceId);
    const counted = { countedAt: dependencies.now().toISOString() };
    if (!problem) await tx.update(emails).set(counted).where(eq(emails.id, id));
    return problem;
  });
}

/** One try of an email that this server holds. `onHandOver` is told when the mail server gets it. */
export async function attempt(
  dependencies: Dependencies,
  email: QueuedEmail,
  onHandOver: (sending: Promise<unknown>) => void,
): Promise<void> {
  const { db, now, config } = dependencies;
  if (email.failures > 0 && email.giveUpAt <= now().toISOString()) {
    return settle(dependencies, email, { status: 'failed' });
  }
  const overLimit = await count(dependencies, email);
  if (overLimit) return postpone(dependencies, email, overLimit);

  function send({ lighter: _, afterTry: __, name = email.id, ...message }: Letter): Promise<void> {
    const messageId = `<${name}@${new URL(config.publicUrl).hostname}>`;
    const sending = dependencies.email.send({ to: email.to, messageId, ...message });
    onHandOver(sending);
    return sending;
  }

  let letter: Letter | undefined;
  try {
    const written = await kindOf(dependencies, email).write(dependencies, email);
    if (written === 'not_yet') return await postpone(dependencies, email, null);
    if (written === 'obsolete')
      return void (await db.delete(emails).where(eq(emails.id, email.id)));
    await send((letter = written)).catch(async (error: unknown) => {
      const isTooLarge = error instanceof EmailFailure && error.kind === 'too_large';
      if (!isTooLarge || !written.lighter) throw error;
      await send((letter = await written.lighter()));
    });
  } catch (error) {
    return fail(dependencies, email, error, letter);
  }
  const sent = { status: 'sent' as const, problem: null, sentAt: now().toISOString() };
  return settle(dependencies, email, sent, letter);
}
