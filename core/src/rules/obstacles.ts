import { recordNameOf } from '../records/subjects';
import type { RecordLookup } from '../records/registry';
import { removedAmongOwners } from '../records/removal';
import type { Stored } from '../records/stored';
import { crewOf } from './crew';

/** Why a visit cannot go ahead as it was planned, at any time. */
export interface Obstacle {
  kind: 'member_left' | 'site_removed' | 'unit_removed' | 'unit_moved' | 'unit_retired';
  reason: string;
}

type Planned = Pick<Stored<'visit'>, 'technicianId' | 'helperIds' | 'siteId' | 'equipmentIds'>;

function unitObstacleOf(find: RecordLookup, unitId: string, siteId: string): Obstacle | [] {
  const unit = find('equipment', unitId);
  if (!unit) return [];
  const name = recordNameOf(find, 'equipment', unitId);
  if (unit.removed) return { kind: 'unit_removed', reason: `${name} was removed` };
  if (unit.retired) return { kind: 'unit_retired', reason: `${name} is retired` };
  if (unit.siteId === siteId) return [];
  const site = recordNameOf(find, 'site', String(unit.siteId));
  return { kind: 'unit_moved', reason: `${name} has moved to ${site}` };
}

/** For a visit that is still to do. `find` holds its people, and its site and units with their owners. */
export function obstaclesOf(find: RecordLookup, visit: Planned): Obstacle[] {
  const removed = removedAmongOwners(find, 'site', visit.siteId);
  if (removed) return [{ kind: 'site_removed', reason: `${removed.name} was removed` }];
  return [
    ...crewOf(visit)
      .filter((id) => find('member', id)?.removedAt)
      .map((id): Obstacle => ({
        kind: 'member_left',
        reason: `${recordNameOf(find, 'member', id)} is no longer on the team`,
      })),
    ...(visit.equipmentIds ?? []).flatMap((id) => unitObstacleOf(find, id, visit.siteId)),
  ];
}
