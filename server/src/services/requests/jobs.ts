import type { Job, JobVisit } from '@emw/core/rules/visitNeeds';
import { and, eq, sql } from 'drizzle-orm';
import { loadChildren } from '../../base/records/children';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { loadMissedUnits } from '../../base/records/visitWork';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { reports } from '../../models/reports';

export interface StoredJob extends Job<Row<'visit'> & Pick<JobVisit, 'reportedAt' | 'missedIds'>> {
  parts: Row<'part'>[];
  proposals: Row<'proposal'>[];
}

/** Each request's visits, parts and proposals. In a transaction they travel as one statement. */
export async function loadJobs(
  { db, workspaceId }: Pick<RowCache, 'db' | 'workspaceId'>,
  requestIds: string[],
): Promise<(requestId: string) => StoredJob> {
  const isTheirVisit = isAnyOf(sql`request_id`, requestIds);
  const isFirstOfTheirVisits = and(
    eq(reports.workspaceId, workspaceId),
    eq(reports.version, 1),
    sql`visit_id = any(array(select id from visits
      where workspace_id = ${workspaceId} and ${isTheirVisit}))`,
  );
  const [visitsOf, partsOf, proposalsOf, firstReports, missedOn] = await Promise.all([
    loadChildren(db, workspaceId, 'visit', 'requestId', requestIds),
    loadChildren(db, workspaceId, 'part', 'requestId', requestIds),
    loadChildren(db, workspaceId, 'proposal', 'requestId', requestIds),
    selectRows(db, reports, isFirstOfTheirVisits, { only: ['visitId', 'createdAt'] }),
    loadMissedUnits(db, workspaceId, isTheirVisit),
  ]);
  const arrivals = new Map(firstReports.map(({ visitId, createdAt }) => [visitId, createdAt]));
  return (id) => ({
    visits: visitsOf(id).map((visit) => ({
      ...visit,
      reportedAt: arrivals.get(visit.id) ?? null,
      missedIds: missedOn(visit.id),
    })),
    parts: partsOf(id),
    proposals: proposalsOf(id),
  });
}
