import type { SigningOutcome } from '../../../records/fieldWork';
import type { Edit } from '../types';
import { visitScope } from '../../scopes';
import type { ReportContent } from '../../../report/content';
import type { FrozenContent } from '../../../report/hash';

export interface NewSignature {
  /** A new UUID. */
  id: string;
  signerName: string;
  imageKey: string;
  signedAt: string;
}

export type Ending =
  | { outcome: 'signed'; signature: NewSignature }
  | { outcome: Exclude<SigningOutcome, 'signed'>; outcomeNote?: string | null };

export const REFUSAL_NEEDS_REASON = 'Give the reason for refusing.';

/** Signs a version, when it is issued or later. */
export function signatureEdit(
  version: { id: string; visitId: string; contentHash: string },
  { id, ...signature }: NewSignature,
): Edit {
  return {
    scope: visitScope(version.visitId),
    recordType: 'signature',
    recordId: id,
    values: { reportVersionId: version.id, contentHash: version.contentHash, ...signature },
  };
}

/** Issues a first version or a correction. Pass them to one `edit` call, so both are stored or neither. */
export function issueEdits(frozen: FrozenContent<ReportContent>, ending: Ending): Edit[] {
  const { content, contentHash } = frozen;
  const { id, visitId, correctionReason } = content;
  const outcomeNote = ending.outcome === 'signed' ? null : ending.outcomeNote;
  const report: Edit = {
    scope: visitScope(visitId),
    recordType: 'report',
    recordId: id,
    values: {
      visitId,
      content,
      contentHash,
      outcome: ending.outcome,
      ...(correctionReason && { correctionReason }),
      ...(outcomeNote && { outcomeNote }),
    },
  };
  if (ending.outcome !== 'signed') return [report];
  return [report, signatureEdit({ id, visitId, contentHash }, ending.signature)];
}
