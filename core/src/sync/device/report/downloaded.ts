import type { CopiedValues } from '../../../records/stored';
import { byType, WORK_TYPES } from '../../../records/visitRecords';
import type { DeviceView, ShownRecord } from '../types';
import { downloadedVisitOf, recordsOfVisit, type DownloadedVisit } from '../visits';
import { hashesCorrectedBy } from '../../../report/content';
import { workDifference, type Difference, type WorkNames } from '../../../report/difference';
import { latestOf, numbered, type VersionNumber } from '../../../report/versions';
import {
  correctionCauseOf,
  ownWorkOf,
  workReportedBy,
  type CorrectionCause,
  type OwnWork,
} from '../../../report/work';

export type DownloadedSignature = CopiedValues<'signature'> & { id: string };

export type DownloadedVersion = CopiedValues<'report'> &
  VersionNumber & {
    id: string;
    /** Only those whose hash is this version's. */
    signatures: DownloadedSignature[];
  };

const plain = <T extends ShownRecord>({ id, values }: T): T['values'] & { id: string } => ({
  ...values,
  id,
});

/** A visit's versions as this device has them, oldest first. */
export function versionsOf(view: DeviceView, visitId: string): DownloadedVersion[] {
  return numbered(view.where('report', 'visitId', visitId).map(plain)).map((version) => ({
    ...version,
    signatures: view
      .where('signature', 'reportVersionId', version.id)
      .map(plain)
      .filter(({ contentHash }) => contentHash === version.contentHash),
  }));
}

export const versionsCorrectedBy = (
  version: DownloadedVersion,
  all: DownloadedVersion[],
): DownloadedVersion[] =>
  all.filter(({ contentHash }) => hashesCorrectedBy(version.content).includes(contentHash));

/** As it is, or as it would be with the values that `editOf` gives a record. */
export function downloadedWorkOf(
  view: DeviceView,
  { id, visit }: DownloadedVisit,
  editOf?: (recordId: string) => object | undefined,
): OwnWork {
  const records = byType(WORK_TYPES, (type) =>
    recordsOfVisit(view, type, id).map((record) =>
      Object.assign(plain(record), editOf?.(record.id)),
    ),
  );
  return ownWorkOf({ ...records, visit: { ...visit, ...editOf?.(id) } });
}

export const timeZoneOf = (view: DeviceView): string =>
  view.all('workspace')[0]?.values.timeZone ?? 'UTC';

export const workNamesOf = (view: DeviceView, downloaded: DownloadedVisit): WorkNames => ({
  timeZone: timeZoneOf(view),
  units: downloaded.units,
});

export interface ReportStatus {
  latest: DownloadedVersion[];
  cause: CorrectionCause | null;
  /** From the newest version to the visit as it is now. */
  differences: Difference[];
}

/** How a visit stands with its report. */
export function reportStatusOf(view: DeviceView, visitId: string): ReportStatus {
  const latest = latestOf(versionsOf(view, visitId));
  const newest = latest.at(-1);
  const downloaded = newest && downloadedVisitOf(view, visitId);
  if (!downloaded) return { latest, cause: null, differences: [] };

  const work = downloadedWorkOf(view, downloaded);
  const reported = workReportedBy(newest);
  return {
    latest,
    cause: correctionCauseOf(latest, work),
    differences: reported ? workDifference(reported, work, workNamesOf(view, downloaded)) : [],
  };
}
