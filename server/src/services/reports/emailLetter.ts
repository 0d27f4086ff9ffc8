import { clockOf } from '@emw/core/report/wording';
import { joined } from '@emw/core/utils/text';
import { and, eq } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import type { EmailKind, Letter } from '../../base/outbox/kinds';
import { RowCache } from '../../base/records/rowCache';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { reportEmails } from '../../models/emails';
import { emailedPdfOf, issueReportLink } from './emailLinks';
import { tellOfReportEmail } from './emails';

/** Encoded for mail it grows by a third, and stays under the 10 MB at which many servers refuse. */
const MOST_ATTACHED_BYTES = 7 * 2 ** 20;

const updateRecord = (
  tx: Db,
  workspaceId: string,
  id: string,
  values: Partial<typeof reportEmails.$inferSelect>,
): Promise<unknown> =>
  tx
    .update(reportEmails)
    .set(values)
    .where(and(eq(reportEmails.workspaceId, workspaceId), eq(reportEmails.id, id)));

export const REPORT_EMAIL: EmailKind<Dependencies> = {
  async write(dependencies, email) {
    const [workspaceId, id] = [String(email.workspaceId), String(email.details.id)];
    const rows = new RowCache(dependencies.db, workspaceId);
    const pdf = await emailedPdfOf(dependencies, rows, id);
    if (!pdf) return 'not_yet';
    const [[firm], [visit]] = await Promise.all([
      rows.loadIds('workspace', [workspaceId]),
      rows.loadIds('visit', [pdf.report.visitId]),
    ]);
    if (!firm || !visit) return 'obsolete';
    const [site] = await rows.loadIds('site', [visit.siteId]);
    const clock = clockOf(firm.timeZone);
    const report = pdf.report.correctionReason ? 'corrected report' : 'report';
    const day = clock.day(visit.startedAt ?? visit.startAt);
    const letterOf = (whereItIs: string): Letter => ({
      subject: `${pdf.title} from ${firm.name}`,
      replyTo: firm.email ?? undefined,
      name: id,
      text: joined(
        [
          `Here is the ${report} of our visit to ${site?.name} on ${day}.`,
          whereItIs,
          joined([firm.name, firm.phone, firm.email], '\n'),
        ],
        '\n\n',
      ),
    });

    async function asLink(): Promise<Letter> {
      const { url, expiresAt } = await issueReportLink(dependencies, workspaceId, id);
      const text = `It is too large to attach. Download it before ${clock.day(expiresAt)}:\n\n${url}`;
      return {
        ...letterOf(text),
        afterTry: async (tx, wasSent) =>
          wasSent && updateRecord(tx, workspaceId, id, { asLink: true }),
      };
    }

    if (pdf.size > MOST_ATTACHED_BYTES) return asLink();
    const content = await readFile(pdf.path);
    return {
      ...letterOf('It is attached as a PDF.'),
      attachments: [{ filename: pdf.name, contentType: 'application/pdf', content }],
      lighter: asLink,
    };
  },

  async follow(context, { details, status, problem, sentAt }) {
    const id = String(details.id);
    await updateRecord(context.tx, context.workspaceId, id, { status, problem, sentAt });
    const [record] = await context.rows.loadIds('reportEmail', [id]);
    if (record) await tellOfReportEmail(context, record);
  },
};
