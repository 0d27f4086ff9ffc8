import { recordNameOf } from '@emw/core/records/subjects';
import { and, eq } from 'drizzle-orm';
import { PERHAPS_SENT, queueFieldEmail } from '../../base/outbox/queue';
import { deliverNow } from '../../base/outbox/send';
import type { Row } from '../../base/records/tables';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import type { Dependencies } from '../../dependencies';
import { reportEmails } from '../../models/emails';
import { tellOfDelivery } from '../notifications/deliveries';

const aboutReportEmail = (workspaceId: string, id: string): string => `report:${workspaceId}:${id}`;

/** One that a device gives back to a restored server was asked for once already, and is not sent again. */
export const reportEmailRule: RecordRule<'reportEmail'> = ({ rows, isGivingBack }, writes) => {
  for (const write of writes.filter(({ isNew }) => isNew)) {
    const { reportVersionId, signatureId } = write.after;
    if (signatureId && rows.get('signature', signatureId)?.reportVersionId !== reportVersionId) {
      write.refuse('invalid', 'This signature belongs to another version.');
    }
    Object.assign(write.after, {
      visitId: rows.get('report', reportVersionId)?.visitId,
      status: isGivingBack ? 'failed' : 'waiting',
      problem: isGivingBack ? PERHAPS_SENT : null,
      sentAt: null,
      asLink: false,
    });
  }
};

export async function tellOfReportEmail(
  context: WriteContext,
  email: Row<'reportEmail'>,
): Promise<void> {
  const { rows } = context;
  await rows.loadWithParents([{ recordType: 'visit', recordId: email.visitId }], 1);
  const what = `The report for "${recordNameOf(rows.find, 'visit', email.visitId)}"`;
  const target = { targetType: 'reports' as const, targetId: email.visitId, subjectId: email.id };
  await tellOfDelivery(context, email, what, target);
}

export async function queueReportEmails(
  context: WriteContext,
  writes: RecordWrite<'reportEmail'>[],
): Promise<void> {
  for (const { id, after } of writes.filter(({ isNew }) => isNew)) {
    const about = aboutReportEmail(context.workspaceId, id);
    if (after.status === 'failed') await tellOfReportEmail(context, after);
    else await queueFieldEmail(context, { to: after.to, about, kind: 'report', details: { id } });
  }
}

/** Tries these report emails now, and not at the outbox's next round. It never rejects. */
export async function deliverReportEmails(
  dependencies: Dependencies,
  workspaceId: string,
  ids: string[],
): Promise<void> {
  await Promise.all(
    ids.map((id) => deliverNow(dependencies, aboutReportEmail(workspaceId, id))),
  ).catch((error) => dependencies.log(`A report's email could not be tried: ${String(error)}`));
}

/** For when a version's PDF has been drawn. */
export async function hastenEmailsOf(
  dependencies: Dependencies,
  { workspaceId, visitId }: Row<'report'>,
): Promise<void> {
  const waiting = await dependencies.db
    .select({ id: reportEmails.id })
    .from(reportEmails)
    .where(
      and(
        eq(reportEmails.workspaceId, workspaceId),
        eq(reportEmails.visitId, visitId),
        eq(reportEmails.status, 'waiting'),
      ),
    );
  const ids = waiting.map(({ id }) => id);
  await deliverReportEmails(dependencies, workspaceId, ids);
}
