import type { Delivery } from '@emw/core/records/emails';
import type { Notice } from '@emw/core/records/notifications';
import { and, eq, not } from 'drizzle-orm';
import type { WriteContext } from '../../base/write/context';
import { notifications } from '../../models/notifications';
import { notify, officeMemberIds } from './notify';

/** Tells the office that an email is in trouble, and takes that back if it goes before they read it. */
export async function tellOfDelivery(
  context: WriteContext,
  { to, status, problem }: Delivery,
  /** Begins a sentence, such as "Proposal P-0001". */
  what: string,
  target: Pick<Notice, 'targetType' | 'targetId'> & { subjectId: string },
): Promise<void> {
  if (!problem) {
    const { workspaceId, kind, subjectId, read } = notifications;
    const isThis = and(eq(kind, 'email_failed'), eq(subjectId, target.subjectId), not(read));
    await context.tx.delete(notifications).where(and(eq(workspaceId, context.workspaceId), isThis));
    return;
  }
  const message =
    status === 'waiting'
      ? `${what} has not gone to ${to} yet, and will be tried again. ${problem}`
      : `${what} could not be emailed to ${to}. ${problem}`;
  await notify(context, [
    { to: await officeMemberIds(context), kind: 'email_failed', message, ...target },
  ]);
}
