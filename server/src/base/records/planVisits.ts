import type { PlanVisit } from '@emw/core/business/planning';
import { and, eq, sql } from 'drizzle-orm';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { toInstant } from '../../models/columns';
import { maintenancePlans as plans } from '../../models/maintenance';
import { visits } from '../../models/work';
import { members } from '../../models/workspaces';
import type { RowCache } from './rowCache';
import type { Row } from './tables';

/** A visit that was cancelled, is finished or no longer has the unit leaves the plan due again. */
const servingVisits = sql`select * from ${visits} as visit
  where (visit.workspace_id, visit.request_id) = (${plans.workspaceId}, ${plans.requestId})
    and visit.cancel_reason is null and visit.performed_by is null
    and ${plans.equipmentId} = any(visit.equipment_ids)`;

export const planIsBooked = sql`(${plans.requestId} is not null and exists (${servingVisits} offset 0))`;

export async function loadPlanVisits(
  { db, workspaceId }: RowCache,
  found: Row<'maintenancePlan'>[],
): Promise<Map<string, PlanVisit>> {
  const ids = found.flatMap(({ id, requestId }) => (requestId ? id : []));
  if (ids.length === 0) return new Map();
  const booked = await selectJson<PlanVisit & { planId: string }>(
    db,
    sql`select ${plans.id} as "planId", visit.id, start_at as "startAt", end_at as "endAt",
        member.name as "technicianName"
      from ${plans}, lateral (${servingVisits} order by start_at limit 1) as visit, ${members} as member
      where ${and(eq(plans.workspaceId, workspaceId), isAnyOf(plans.id, ids))}
        and (member.workspace_id, member.id) = (visit.workspace_id, visit.technician_id)`,
  );
  return new Map(
    booked.map(({ planId, startAt, endAt, ...visit }) => [
      planId,
      { ...visit, startAt: toInstant(startAt), endAt: toInstant(endAt) },
    ]),
  );
}
