// Reads what `models/copySchema/past.ts` keeps ready.
import { NOT_SERVICED } from '@emw/core/records/checklists';
import type { PastReadings, PastVisit } from '@emw/core/records/stored';
import { siteScope, visitScope } from '@emw/core/sync/scopes';
import type { CopyRecord } from '@emw/core/sync/wire';
import { sql, type SQL } from 'drizzle-orm';
import { groupBy, keyBy, memoize } from 'es-toolkit';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { toInstant } from '../../models/columns';
import { READINGS_IN_A_TREND } from '../../models/copySchema/past';
import type { RowCache } from '../records/rowCache';
import { ownerIdsOf, readOnly, sortable, type StampedKind, type Wanted } from './sections';

const LAST_INSTANT = Date.UTC(3000, 0);

const recordsOf = (values: object[], columns: string): SQL =>
  sql`json_to_recordset(${JSON.stringify(values)}::text::json) as wanted(${sql.raw(columns)})`;

/** `unit(site_id, id)`: each wanted site and its units, or only those with which a key begins. */
export function unitsOf(workspaceId: string, wanted: Wanted[]): SQL {
  const sites = wanted.map(({ ownerId, keys }) => ({
    site: ownerId,
    ids: keys && [...new Set(keys.map((key) => key.split('/')[0]))],
  }));
  return sql`${recordsOf(sites, 'site uuid, ids uuid[]')} cross join lateral (
    select site as site_id, site as id
    union all select site_id, id from equipment
      where ids is null and workspace_id = ${workspaceId} and site_id = site
    union all select moved.* from unnest(ids) as named(id), lateral (select site_id, id from equipment
      where workspace_id = ${workspaceId} and id = named.id offset 0) as moved where site_id = site
  ) as unit`;
}

const pastOf = (workspaceId: string, condition: SQL): SQL =>
  sql`cross join lateral (select * from copies.past
    where workspace_id = ${workspaceId} and ${condition} offset 0) as past`;

const readingsIn = (column: string): SQL =>
  sql.raw(`past.visit_id as "visitId", past.unit_id as "unitId",
    past.performed_at as "performedAt", past.${column} as readings`);

async function selectReadings(db: RowCache['db'], query: SQL): Promise<PastReadings[]> {
  const rows = await selectJson<PastReadings>(db, query);
  return rows.map((row) => ({ ...row, performedAt: toInstant(row.performedAt) }));
}

const copiedReadings = (scope: string, values: PastReadings): CopyRecord =>
  readOnly('pastReadings', `${scope}/${values.visitId}/${values.unitId}`, values);

/** What one visit measured on one unit, as far as it is still in that unit's trend. */
export const sitePastReadings: StampedKind = {
  name: 'pastReadings',
  async list({ rows: { db, workspaceId } }, wanted) {
    const found = await selectJson<{
      ownerId: string;
      unitId: string;
      visitId: string;
      at: string;
    }>(
      db,
      sql`select site_id as "ownerId", unit_id as "unitId", visit_id as "visitId", performed_at as at
        from ${unitsOf(workspaceId, wanted)}
        ${pastOf(workspaceId, sql`unit_id = unit.id and trend is not null`)}`,
    );
    return found.map(({ ownerId, unitId, visitId, at }) => ({
      ...{ ownerId, key: `${unitId}/${visitId}`, unitIds: [unitId] },
      order: toInstant(at),
    }));
  },
  async fill({ rows: { db, workspaceId } }, sections) {
    const pairs = sections
      .map(({ key }) => key.split('/'))
      .map(([unit, visit]) => ({ unit, visit }));
    const found = await selectReadings(
      db,
      sql`select ${readingsIn('trend')} from ${recordsOf(pairs, 'unit uuid, visit uuid')}
        ${pastOf(workspaceId, sql`visit_id = visit and unit_id = unit`)}`,
    );
    const byKey = keyBy(found, ({ unitId, visitId }): string => `${unitId}/${visitId}`);
    return sections.map(({ ownerId, key }) => [copiedReadings(siteScope(ownerId), byKey[key]!)]);
  },
};

/** A JSON list of one kind of a visit's work. An empty first column marks a removed row. */
const workIn = (table: string, ...columns: [string, ...string[]]): SQL =>
  sql.raw(`(select coalesce(json_agg(json_build_object('equipmentId', equipment_id,
      ${columns.map((column) => `'${column}', ${column}`).join()}) order by ordinal), '[]')
    from ${table}
    where workspace_id = visits.workspace_id and visit_id = visits.id and ${columns[0]} <> '')`);

/** The last few issued visits of each unit, newest first. A unit's past follows it from site to site. */
export const pastVisits: StampedKind = {
  name: 'pastVisit',
  async list({ rows: { db, workspaceId } }, wanted) {
    const everyUnit = wanted.map(({ ownerId }) => ({ ownerId, keys: null }));
    const found = await selectJson<{ ownerId: string; key: string; at: string; unitIds: string[] }>(
      db,
      sql`select site_id as "ownerId", visit_id as key, performed_at as at,
          array_agg(unit_id) as "unitIds"
        from ${unitsOf(workspaceId, everyUnit)}
        ${pastOf(workspaceId, sql`unit_id = unit.id and is_recent`)}
        group by site_id, visit_id, performed_at`,
    );
    return found.map(({ at, ...section }) => ({
      ...section,
      order: sortable(Math.max(0, LAST_INSTANT - Date.parse(at))),
    }));
  },
  async fill({ rows: { db, workspaceId } }, sections) {
    const ids = sections.map(({ key }) => key);
    const found = await selectJson<PastVisit & { id: string }>(
      db,
      sql`select id, site_id as "siteId", equipment_ids as "equipmentIds",
          coalesce(performed_by, technician_id) as "technicianId",
          coalesce(started_at, start_at) as "performedAt",
          (select title from requests where workspace_id = ${workspaceId} and id = request_id),
          ${workIn('findings', 'text')} as findings, ${workIn('work_items', 'text')} as work,
          ${workIn('used_parts', 'name', 'qty')} as "usedParts",
          (select coalesce(json_object_agg(unit_id, value order by unit_id), '{}') from entries
            where workspace_id = visits.workspace_id and value <> '' and id = any(array(
              select concat_ws(':', visits.id, unnest(equipment_ids), ${NOT_SERVICED.id}::text)))
          ) as "notServiced"
        from visits where workspace_id = ${workspaceId} and ${isAnyOf(sql`id`, ids)}`,
    );
    const byId = keyBy(found, ({ id }) => id);
    return ids.map((key) => {
      const { id, ...values } = byId[key]!;
      return [readOnly('pastVisit', id, { ...values, performedAt: toInstant(values.performedAt) })];
    });
  },
};

export interface EarlierWanted {
  unitId: string;
  before: string;
  /** How many of each item, and of each label, in each unit of measure. */
  depth: number;
}

/** `isShort`: a full trend has too few before that time, so older readings may count. */
function latestBefore(
  history: PastReadings[],
  { before, depth }: EarlierWanted,
): { latest: PastReadings[]; isShort: boolean } {
  const counts = new Map<string, { all: number; earlier: number }>();
  const newestFirst = history.toSorted(
    (left, right) =>
      right.performedAt.localeCompare(left.performedAt) || (left.visitId < right.visitId ? -1 : 1),
  );
  const latest = newestFirst.flatMap((past) => {
    const isWanted = memoize((series: string): boolean => {
      const count = counts.get(series) ?? { all: 0, earlier: 0 };
      counts.set(series, count);
      count.all += 1;
      return past.performedAt < before && ++count.earlier <= depth;
    });
    const kept = Object.entries(past.readings).filter(([itemId, [, measure, label]]) =>
      [itemId, label].map((name) => isWanted(JSON.stringify([name, measure]))).includes(true),
    );
    return kept.length > 0 ? { ...past, readings: Object.fromEntries(kept) } : [];
  });
  const isShort = [...counts.values()].some(
    ({ all, earlier }) => all >= READINGS_IN_A_TREND && earlier < depth,
  );
  return { latest: latest.reverse(), isShort };
}

/** For each of `wanted`, the latest readings before its time, oldest first. */
export async function loadEarlierReadings(
  { db, workspaceId }: RowCache,
  wanted: EarlierWanted[],
): Promise<PastReadings[][]> {
  async function search(column: string, some: EarlierWanted[]) {
    const unitIds = new Set(some.map(({ unitId }) => unitId));
    const query = sql`select ${readingsIn(column)} from copies.past
      where workspace_id = ${workspaceId} and ${isAnyOf(sql`unit_id`, unitIds)}
        and ${sql.raw(column)} is not null`;
    const found = some.length > 0 ? await selectReadings(db, query) : [];
    const byUnit = groupBy(found, ({ unitId }) => unitId);
    return new Map(some.map((one) => [one, latestBefore(byUnit[one.unitId] ?? [], one)]));
  }
  const inTrends = await search('trend', wanted);
  const inAll = await search(
    'readings',
    wanted.filter((one) => inTrends.get(one)?.isShort),
  );
  return wanted.map((one) => (inAll.get(one) ?? inTrends.get(one))?.latest ?? []);
}

/**
 * The site's copy has no trend for a unit that has moved away, and an issued visit's previous values
 * drop out of the trend as later ones arrive. A correction must still print them.
 */
export const visitPastReadings: StampedKind = {
  name: 'pastReadings',
  list: ({ rows: { db, workspaceId } }, wanted) => {
    const ofVisits = sql`workspace_id = ${workspaceId} and ${isAnyOf(sql`visit_id`, ownerIdsOf(wanted))}`;
    const pairs = sql`select visit_id as "ownerId", unit_id as key`;
    return selectJson(
      db,
      sql`${pairs} from copies.past where ${ofVisits}
        union ${pairs} from copies.named_units where ${ofVisits} and is_away`,
    );
  },
  async fill({ rows }, sections) {
    await rows.load(
      sections.flatMap(({ ownerId, key }) => [
        { recordType: 'visit', recordId: ownerId },
        { recordType: 'equipment', recordId: key },
      ]),
    );
    const wanted = sections.map(({ ownerId, key: unitId }) => {
      const { siteId, startedAt, startAt } = rows.get('visit', ownerId)!;
      const isAway = (rows.get('equipment', unitId)?.siteId ?? siteId) !== siteId;
      return { unitId, before: startedAt ?? startAt, depth: isAway ? READINGS_IN_A_TREND : 1 };
    });
    const found = await loadEarlierReadings(rows, wanted);
    return sections.map(({ ownerId }, position) =>
      found[position]!.map((past) => copiedReadings(visitScope(ownerId), past)),
    );
  },
};
