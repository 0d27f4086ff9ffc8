import type { PastReadings, PastVisit } from '@emw/core/records/stored';
import type { CopyRecord } from '@emw/core/sync/wire';
import { sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectJson } from '../../database/batchedReads';
import { toInstant } from '../../models/columns';
import type { RowCache } from '../records/rowCache';
import { readOnly } from './records';

const READINGS_IN_A_TREND = 6;
const VISITS_PER_UNIT = 3;

/** A scope that wants the past of some units. A unit's past follows it from site to site. */
export interface PastOf {
  scope: string;
  siteId: string;
  /** With the site's own id, for visits without units. */
  unitIds: string[];
  before?: string;
}

type ByScope = (scope: string) => CopyRecord[];

/** `wanted` with the finished visits at its site or on its units, as `visit`. */
const finishedVisitsOf = (workspaceId: string, wanted: PastOf[], statuses: string[]): SQL => sql`
  json_to_recordset(${JSON.stringify(wanted)}::text::json)
    as wanted(scope text, "siteId" uuid, "unitIds" uuid[], before timestamptz)
  cross join lateral (
    select *, coalesce(started_at, start_at) as performed_at from visits
    where (workspace_id = ${workspaceId} and site_id = wanted."siteId")
      or equipment_ids && wanted."unitIds"
    offset 0
  ) as visit
  join lateral (select) as allowed on visit.workspace_id = ${workspaceId}
    and visit.status = any(${sql.param(statuses)})
    and visit.performed_at < coalesce(wanted.before, 'infinity')`;

function byScope<R extends { scope: string }>(
  rows: R[],
  toRecord: (row: R) => CopyRecord,
): ByScope {
  const groups = groupBy(rows, ({ scope }) => scope);
  return (scope) => (groups[scope] ?? []).map(toRecord);
}

/** What the newest version of `visit` says of the entry `recorded`. `jsonb` cannot hold U+0000. */
const ISSUED_VALUE = sql`(
  select jsonb_path_query_first(
    coalesce(work_at_arrival, replace(content, '\\u0000', '\\u0020')::jsonb),
    case when work_at_arrival is null
      then format('$.units[*] ? (@.id == "%s").answers."%s".value', recorded.unit_id, recorded.item_id)
      else format('$.answers[*] ? (@.unitId == "%s" && @.itemId == "%s").value', recorded.unit_id, recorded.item_id)
    end::jsonpath) #>> '{}'
  from reports where workspace_id = visit.workspace_id and visit_id = visit.id
  order by version desc limit 1)`;

/** The latest issued readings of each item and unit of measure, among synced visits. */
export async function loadPastReadings(
  { db, workspaceId }: RowCache,
  wanted: PastOf[],
): Promise<ByScope> {
  if (wanted.length === 0) return () => [];
  const rows = await selectJson<PastReadings & { scope: string }>(
    db,
    sql`select scope, visit_id as "visitId", unit_id as "unitId", performed_at as "performedAt",
        json_object_agg(item_id, json_build_array(value, measure) order by item_id) as readings
      from (
        select wanted.scope, visit.performed_at, entry.*, row_number() over (
          partition by wanted.scope, entry.unit_id, entry.item_id, entry.measure
          order by visit.performed_at desc, visit.id) as age
        from ${finishedVisitsOf(workspaceId, wanted, ['synced'])}
        cross join lateral (
          select visit_id, unit_id, item_id, measure,
            case when visit.needs_correction then ${ISSUED_VALUE} else value end as value
          from entries as recorded
          where workspace_id = ${workspaceId} and visit_id = visit.id
            and measure is not null and unit_id = any(wanted."unitIds")
          offset 0
        ) as entry
        where entry.value <> 'na'
      ) as reading
      where age <= ${READINGS_IN_A_TREND}
      group by scope, visit_id, unit_id, performed_at
      order by performed_at, visit_id, unit_id`,
  );
  return byScope(rows, ({ scope, ...values }) =>
    readOnly('pastReadings', `${scope}/${values.visitId}/${values.unitId}`, {
      ...values,
      performedAt: toInstant(values.performedAt),
    }),
  );
}

/** The last few finished visits of each unit, newest first. */
export async function loadPastVisits(
  { db, workspaceId }: RowCache,
  wanted: PastOf[],
): Promise<ByScope> {
  if (wanted.length === 0) return () => [];
  const rows = await selectJson<{ scope: string; id: string; values: PastVisit }>(
    db,
    sql`select scope, id, json_build_object(
        'siteId', site_id, 'equipmentIds', equipment_ids, 'technicianId', performed_by,
        'performedAt', performed_at,
        'title', (select title from requests where workspace_id = ${workspaceId} and id = request_id),
        'findings', (
          select coalesce(json_agg(
            json_build_object('equipmentId', equipment_id, 'text', text) order by ordinal), '[]')
          from findings
          where workspace_id = ${workspaceId} and visit_id = recent.id and text <> '')
      ) as values
      from (
        select distinct on (performed_at, id, scope) * from (
          select wanted.scope, visit.*, row_number() over (
            partition by wanted.scope, unit.id order by visit.performed_at desc, visit.id) as age
          from ${finishedVisitsOf(workspaceId, wanted, ['synced', 'completed'])}
          left join lateral unnest(visit.equipment_ids) as unit(id) on true
          where unit.id is null or unit.id = any(wanted."unitIds")
        ) as ranked
        where age <= ${VISITS_PER_UNIT}
      ) as recent
      order by performed_at desc, id`,
  );
  return byScope(rows, ({ id, values }) =>
    readOnly('pastVisit', id, { ...values, performedAt: toInstant(values.performedAt) }),
  );
}
