import type { EvidenceItem } from '@emw/core/business/evidence';
import { OUTCOME_NAMES } from '@emw/core/records/fieldWork';
import { visitReferenceOf } from '@emw/core/report/reference';
import { clockOf, type ReportClock } from '@emw/core/report/wording';
import { joined } from '@emw/core/utils/text';
import { and, arrayContains, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { documents, photos } from '../../models/fieldWork';
import { reports, signatures } from '../../models/reports';
import { requests, visits } from '../../models/work';
import type { Actor } from '../../base/actor';
import { filesLacking } from '../../base/files/lacking';
import type { Row } from '../../base/records/tables';

const SOURCES = {
  equipment: 'Kept with the unit',
  site: 'Kept with the site',
  request: 'From a request',
  visit: 'From a visit',
};

interface UnitVisit {
  id: string;
  number: number;
  title: string;
  startedAt: string | null;
  startAt: string;
  equipmentIds: string[] | null;
}

async function reportsOf(
  db: Db,
  workspaceId: string,
  unitId: string,
  unitVisits: UnitVisit[],
  clock: ReportClock,
): Promise<EvidenceItem[]> {
  const visitIds = unitVisits.map(({ id }) => id);
  const { id, visitId, version, outcome, pdfKey } = reports;
  // A unit that has since left the visit is still in its report.
  const namesOthers = sql<boolean>`jsonb_path_exists(${reports.content}::jsonb,
    '$.units[*] ? (@.id != $unit)', jsonb_build_object('unit', ${unitId}::text))`;
  const versions = await db
    .select({ id, visitId, version, outcome, pdfKey, namesOthers })
    .from(reports)
    .where(and(eq(reports.workspaceId, workspaceId), isAnyOf(visitId, visitIds)))
    .orderBy(desc(version));
  const given = await db
    .select()
    .from(signatures)
    .where(and(eq(signatures.workspaceId, workspaceId), isAnyOf(signatures.visitId, visitIds)))
    .orderBy(desc(signatures.ordinal));
  const firstSignatureOf = new Map(given.map((each) => [each.reportVersionId, each]));
  const versionsOf = groupBy(versions, (each) => each.visitId);

  return unitVisits.flatMap((visit) =>
    (versionsOf[visit.id] ?? []).map((report, position): EvidenceItem => {
      const signature = firstSignatureOf.get(report.id);
      const unsigned = report.outcome === 'signed' ? 'No signature' : OUTCOME_NAMES[report.outcome];
      return {
        type: 'report',
        id: report.id,
        version: report.version,
        title: `Service report ${visitReferenceOf(visit.id, visit.number)}, version ${report.version}`,
        detail: joined([
          clock.day(visit.startedAt ?? visit.startAt),
          visit.title,
          signature ? `Signed by ${signature.signerName}` : unsigned,
        ]),
        superseded: position > 0,
        isShared: report.namesOthers || Number(visit.equipmentIds?.length) > 1,
        fileKey: (signature ?? report).pdfKey,
      };
    }),
  );
}

/** What a unit's pack may hold, newest first within each type. Nothing names another unit alone. */
export async function evidenceOf(
  db: Db,
  { workspaceId, workspace }: Actor,
  unit: Row<'equipment'>,
): Promise<EvidenceItem[]> {
  const clock = clockOf(workspace.timeZone);
  const unitVisits = await db
    .select({
      ...{ id: visits.id, startedAt: visits.startedAt, startAt: visits.startAt },
      equipmentIds: visits.equipmentIds,
      ...{ number: requests.number, title: requests.title },
    })
    .from(visits)
    .innerJoin(
      requests,
      and(eq(requests.workspaceId, workspaceId), eq(requests.id, visits.requestId)),
    )
    .where(and(eq(visits.workspaceId, workspaceId), arrayContains(visits.equipmentIds, [unit.id])))
    .orderBy(desc(visits.startAt));
  const unitRequests = await db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(eq(requests.workspaceId, workspaceId), arrayContains(requests.equipmentIds, [unit.id])),
    );
  const ownerIds = [unit, ...unitVisits, ...unitRequests].map(({ id }) => id);

  const papers = await db
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.workspaceId, workspaceId),
        isAnyOf(documents.ownerId, [...ownerIds, unit.siteId]),
        isNotNull(documents.fileKey),
      ),
    )
    .orderBy(desc(documents.ordinal));
  const pictures = await db
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.workspaceId, workspaceId),
        or(
          eq(photos.equipmentId, unit.id),
          and(isAnyOf(photos.ownerId, ownerIds), isNull(photos.equipmentId)),
        ),
        isNotNull(photos.fileKey),
      ),
    )
    .orderBy(desc(photos.ordinal));

  const attachment = (type: 'document' | 'photo', untitled: string) => {
    return (row: Row<'document'>): EvidenceItem => ({
      type,
      id: row.id,
      title: row.caption?.trim() || untitled,
      detail: joined([clock.moment(row.takenAt ?? row.createdAt), SOURCES[row.ownerType]]),
      superseded: false,
      fileKey: row.fileKey,
    });
  };
  const items = [
    ...(await reportsOf(db, workspaceId, unit.id, unitVisits, clock)),
    ...papers.map(attachment('document', 'Document')),
    ...pictures.map(attachment('photo', 'Photo')),
  ];
  const keys = items.flatMap(({ fileKey }) => fileKey ?? []);
  const awaited = new Set<string | null>(await filesLacking(db, workspaceId, keys));
  return items.map((item) => (awaited.has(item.fileKey) ? { ...item, fileKey: null } : item));
}
