import { prose } from '@emw/core/records/fields';
import { hashesCorrectedBy, readContent } from '@emw/core/report/content';
import { REFUSAL_NEEDS_REASON } from '@emw/core/sync/device/report/edits';
import { acceptedBytesOf } from '@emw/core/report/hash';
import { ContentError } from '@emw/core/records/normalForm';
import { inCorrectionOrder } from '@emw/core/report/versions';
import { and, eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { isAnyOf } from '../../database/bulk';
import { reports } from '../../models/reports';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';

type ReportWrite = RecordWrite<'report'>;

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

const comparable = (text: unknown): string =>
  String(text ?? '')
    .trim()
    .normalize('NFC');

/** The record may say nothing that the hashed content does not. */
function checkAgreement(write: ReportWrite): void {
  const { correctionReason: hashedReason } = write.after.content;
  if (typeof hashedReason === 'string')
    write.after.correctionReason ??= prose.safeParse(hashedReason).data ?? null;
  const { content, visitId, correctionReason, outcome, outcomeNote } = write.after;
  if (
    comparable(content.id).toLowerCase() !== write.id ||
    (readContent(content)?.visitId ?? visitId) !== visitId
  ) {
    write.refuse('invalid', 'This content belongs to another report.', 'content');
  } else if (comparable(content.correctionReason) !== comparable(correctionReason)) {
    write.refuse(
      'invalid',
      "The reason must be the one in the report's content.",
      'correctionReason',
    );
  } else if (outcome === 'refused' && !outcomeNote) {
    write.refuse('invalid', REFUSAL_NEEDS_REASON, 'outcomeNote');
  }
}

const accepted = (writes: ReportWrite[]): ReportWrite[] => writes.filter(({ refusal }) => !refusal);

/** In arrival order, but a correction always after what it corrects. */
async function numberVersions(
  { tx, workspaceId }: WriteContext,
  writes: ReportWrite[],
): Promise<void> {
  const visitIds = writes.map(({ after }) => after.visitId);
  const kept = await tx
    .select({ visitId: reports.visitId, contentHash: reports.contentHash })
    .from(reports)
    .where(and(eq(reports.workspaceId, workspaceId), isAnyOf(reports.visitId, visitIds)));
  const hashesOf = new Map(visitIds.map((id) => [id, new Set<string>()]));
  for (const { visitId, contentHash } of kept) hashesOf.get(visitId)?.add(contentHash);

  for (const { write, content, contentHash, visitId } of inCorrectionOrder(
    writes.map((write) => ({ ...write.after, write })),
  )) {
    const hashes = hashesOf.get(visitId) ?? new Set();
    if (hashesCorrectedBy(content).every((hash) => hashes.has(hash))) {
      write.after.version = hashes.add(contentHash).size;
    } else {
      write.refuse('invalid', 'It corrects a version that the server does not have.', 'content');
    }
  }
}

export const reportRule: RecordRule<'report'> = async (context, writes) => {
  const issued = writes.filter(({ isNew }) => isNew);
  issued.forEach(checkContent);
  accepted(issued).forEach(checkAgreement);
  await numberVersions(context, accepted(issued));
};

export const signatureRule: RecordRule<'signature'> = ({ rows }, writes) => {
  for (const write of writes) {
    const report = rows.get('report', write.after.reportVersionId);
    if (report?.contentHash === write.after.contentHash) write.after.visitId = report.visitId;
    else write.refuse('hash_mismatch', 'This signature was given for different content.');
  }
};
