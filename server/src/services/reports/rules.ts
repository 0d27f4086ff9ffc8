import { acceptedBytesOf, ContentError } from '@emw/core/report/hash';
import { and, eq, max } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { isAnyOf } from '../../database/bulk';
import { reports } from '../../models/reports';
import type { RecordRule, RecordWrite } from '../write/recordWrite';

function checkContent(write: RecordWrite<'report'>): void {
  const { content, contentHash } = write.after;
  try {
    if (createHash('sha256').update(acceptedBytesOf(content)).digest('hex') !== contentHash) {
      write.refuse('hash_mismatch', "The report's content does not match its hash.");
    }
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    write.refuse('invalid', error.message, 'content');
  }
}

export const reportRule: RecordRule<'report'> = async ({ tx, workspaceId }, writes) => {
  const issued = writes.filter(({ isNew }) => isNew);
  issued.forEach(checkContent);
  const visitIds = issued.map(({ after }) => after.visitId);
  const numbered = await tx
    .select({ visitId: reports.visitId, version: max(reports.version) })
    .from(reports)
    .where(and(eq(reports.workspaceId, workspaceId), isAnyOf(reports.visitId, visitIds)))
    .groupBy(reports.visitId);
  const highest = new Map(numbered.map(({ visitId, version }) => [visitId, version]));
  for (const { after } of issued.filter(({ refusal }) => !refusal)) {
    after.version = (highest.get(after.visitId) ?? 0) + 1;
    highest.set(after.visitId, after.version);
  }
};

export const signatureRule: RecordRule<'signature'> = ({ rows }, writes) => {
  for (const write of writes) {
    const report = rows.get('report', write.after.reportVersionId);
    if (report?.contentHash === write.after.contentHash) write.after.visitId = report.visitId;
    else write.refuse('hash_mismatch', 'This signature was given for different content.');
  }
};
