import { crewOf } from '@emw/core/rules/crew';
import { obstaclesOf, type Obstacle } from '@emw/core/rules/obstacles';
import { sql, type SQL } from 'drizzle-orm';
import { loadOwners, pointsToInUse } from '../../base/records/inUse';
import type { RowCache } from '../../base/records/rowCache';
import { equipment } from '../../models/register';
import { visits } from '../../models/work';
import { members } from '../../models/workspaces';

/** A visit of this workspace that is still to do and has `obstaclesOf`. */
export const isStuck = (workspaceId: string): SQL =>
  sql`(${visits.workspaceId} = ${workspaceId} and ${visits.status} in ('planned', 'in_progress') and (
    not ${pointsToInUse(visits.siteId, 'site', workspaceId)}
    or ${visits.helperIds} || ${visits.technicianId} && array(
      select id from ${members} where workspace_id = ${workspaceId} and removed_at is not null)
    or exists (select from ${equipment} as unit
      where unit.workspace_id = ${workspaceId} and unit.id = any(${visits.equipmentIds})
        and (unit.removed or unit.retired or unit.site_id <> ${visits.siteId}) offset 0)))`;

export async function loadObstacles(
  rows: RowCache,
  visitIds: string[],
): Promise<(visitId: string) => Obstacle[]> {
  const stuck = await rows.loadIds('visit', visitIds);
  const [siteIds, unitIds] = [
    stuck.map((one) => one.siteId),
    stuck.flatMap((one) => one.equipmentIds),
  ];
  await rows.loadIds('member', stuck.flatMap(crewOf));
  await loadOwners(rows, 'site', siteIds);
  await loadOwners(rows, 'equipment', unitIds);
  return (visitId) => obstaclesOf(rows.find, rows.get('visit', visitId)!);
}
