import { definitionOf } from '@emw/core/records/registry';
import { visitFieldOf, WORK_TYPES, type VisitRecordType } from '@emw/core/records/visitRecords';
import { snakeCase } from 'es-toolkit';
import { each, tableNameOf, type Watch } from './watch';

export const visitColumnOf = (type: VisitRecordType): string => snakeCase(visitFieldOf(type));

/** The site of a unit. A site's own id, which stands for a visit without units, is its own site. */
export const siteOf = (unitId: string, workspaceId = 'changed.workspace_id'): string =>
  `coalesce((select site_id from equipment
    where workspace_id = ${workspaceId} and id = ${unitId}), ${unitId})`;

export const UNIT_DEFINITIONS = [
  // A visit's site, and every unit that it has ever listed or recorded work on.
  `create table copies.named_units (
    workspace_id uuid not null, visit_id uuid not null, unit_id uuid not null,
    is_away boolean not null,
    primary key (workspace_id, visit_id, unit_id))`,
  `create index on copies.named_units (workspace_id, unit_id, is_away)`,
];

const nameUnits = (visitId: string, unitId: string): string => `
  insert into copies.named_units
  select changed.workspace_id, visit.id, unit_id, ${siteOf('changed.unit_id')} <> visit.site_id
  from (select distinct workspace_id, ${visitId} as visit_id, ${unitId} as unit_id from changed) as changed
    ${each('visit', 'visits', 'id = changed.visit_id')}
  where unit_id is not null on conflict do nothing`;

const workWatches = WORK_TYPES.flatMap((type): Watch[] => {
  const table = tableNameOf(type);
  // An entry's unit is part of its id.
  if (type === 'entry') return [{ table, only: 'insert', keeps: nameUnits('visit_id', 'unit_id') }];
  if (!('equipmentId' in definitionOf(type).fields)) return [];
  return [{ table, keeps: nameUnits(visitColumnOf(type), 'equipment_id') }];
});

export const UNIT_WATCHES: Watch[] = [
  {
    table: 'visits',
    columns: ['id', 'site_id', 'equipment_ids'],
    keeps: nameUnits('id', 'unnest(equipment_ids || site_id)'),
  },
  ...workWatches,
  {
    table: 'equipment',
    only: 'update',
    columns: ['id', 'site_id'],
    keeps: `update copies.named_units as named
      set is_away = ${siteOf('changed.id')} <> (select site_id from visits
        where workspace_id = named.workspace_id and id = named.visit_id)
      from changed where named.workspace_id = changed.workspace_id and named.unit_id = changed.id`,
  },
];
