import { unitIdOf, VISIT_RECORD_TYPES, WORK_TYPES } from '@emw/core/records/visitRecords';
import { visitScope } from '@emw/core/sync/scopes';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { conflicts } from '../../models/sync';
import { loadChildren } from '../records/children';
import type { RowCache } from '../records/rowCache';
import type { Row } from '../records/tables';
import { describeConflicts } from '../records/conflicts';
import { loadVisitWork, type VisitRows } from '../records/visitWork';
import { loadPastReadings } from './past';
import { copied, copiedConflict, copiedTemplate, type ScopeRecords } from './records';

function unitIdsOf(visit: Row<'visit'>, work: VisitRows): string[] {
  const worked = WORK_TYPES.flatMap((type) => work[type].flatMap((row) => unitIdOf(row) ?? []));
  return [...new Set([...visit.equipmentIds, ...worked])].filter((id) => id !== visit.siteId);
}

export async function loadVisitCopies(
  rows: RowCache,
  visitIds: string[],
  currentTemplateIds: ReadonlySet<string>,
): Promise<ScopeRecords> {
  const { db, workspaceId } = rows;
  const visits = await rows.loadIds('visit', visitIds);
  if (visits.length === 0) return new Map();
  const ids = visits.map(({ id }) => id);
  const requestIds = visits.map(({ requestId }) => requestId);
  const ofVisits = and(eq(conflicts.workspaceId, workspaceId), isAnyOf(conflicts.visitId, ids));
  const [workOf, partsOf, open] = await Promise.all([
    loadVisitWork(db, workspaceId, ids),
    loadChildren(db, workspaceId, 'part', 'requestId', requestIds),
    selectRows(db, conflicts, ofVisits, { orderBy: [conflicts.ordinal] }),
    rows.loadIds('request', requestIds),
    rows.loadIds(
      'templateVersion',
      visits.map(({ templateVersionId }) => templateVersionId),
    ),
  ]);
  const unitIds = new Map(visits.map((visit) => [visit.id, unitIdsOf(visit, workOf(visit.id))]));
  await rows.loadIds('equipment', [...unitIds.values()].flat());
  const conflictsOf = groupBy(await describeConflicts(rows, open), ({ visitId }) => visitId ?? '');

  // The site's copy holds neither a unit that has moved away nor readings older than its trend.
  const movedUnitsOf = ({ id, siteId }: Row<'visit'>): Row<'equipment'>[] =>
    (unitIds.get(id) ?? [])
      .flatMap((unitId) => rows.get('equipment', unitId) ?? [])
      .filter((unit) => unit.siteId !== siteId);
  const pastReadingsOf = await loadPastReadings(
    rows,
    visits
      .filter((visit) => workOf(visit.id).report.length > 0 || movedUnitsOf(visit).length > 0)
      .map(({ id, siteId, startedAt, startAt }) => ({
        scope: visitScope(id),
        siteId,
        unitIds: [siteId, ...(unitIds.get(id) ?? [])],
        before: startedAt ?? startAt,
      })),
  );

  return new Map(
    visits.map((visit) => {
      const { id, requestId, templateVersionId } = visit;
      const work = workOf(id);
      const template = rows.get('templateVersion', templateVersionId) as Row<'templateVersion'>;
      const records = [
        ...copied('visit', [visit]),
        ...copied('request', [rows.get('request', requestId)]),
        ...copied('part', partsOf(requestId)),
        copiedTemplate(template, currentTemplateIds.has(templateVersionId)),
        ...copied('equipment', movedUnitsOf(visit)),
        ...VISIT_RECORD_TYPES.flatMap((type) => copied(type, work[type])),
        ...pastReadingsOf(visitScope(id)),
        ...(conflictsOf[id] ?? []).map(copiedConflict),
      ];
      return [visitScope(id), records];
    }),
  );
}
