import type { CopiedValues } from '../../../records/stored';
import { visitScope } from '../../scopes';
import type { DeviceView, Edit } from '../types';

/** One PDF of a version: as it was issued, or with one of its signatures. */
export interface Printed {
  visitId: string;
  reportVersionId: string;
  signatureId: string | null;
}

export type DownloadedEmail = CopiedValues<'reportEmail'> & { id: string };

/** `id` is a new UUID. */
export function reportEmailEdit(
  { visitId, reportVersionId, signatureId }: Printed,
  id: string,
  to: string,
): Edit {
  return {
    scope: visitScope(visitId),
    recordType: 'reportEmail',
    recordId: id,
    values: { reportVersionId, ...(signatureId && { signatureId }), to },
  };
}

/** The PDF that these edits will give: they issue a version, sign one, or both. */
export function printedBy(visitId: string, edits: Edit[]): Printed {
  const report = edits.find(({ recordType }) => recordType === 'report');
  const signature = edits.find((edit) => edit.recordType === 'signature');
  const reportVersionId = report?.recordId ?? String(signature?.values.reportVersionId);
  return { visitId, reportVersionId, signatureId: signature?.recordId ?? null };
}

export const emailsOfVersion = (view: DeviceView, versionId: string): DownloadedEmail[] =>
  view
    .where('reportEmail', 'reportVersionId', versionId)
    .map(({ id, values }) => ({ ...values, id }));
