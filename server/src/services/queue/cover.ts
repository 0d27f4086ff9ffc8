import type { EndingCover } from '@emw/core/business/dispatch';
import { recordNameOf } from '@emw/core/records/subjects';
import { COVER_NOTICE_DAYS } from '@emw/core/rules/coverage';
import { dayAt, daysAfter } from '@emw/core/utils/calendar';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../../base/actor';
import { inUse } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import { queryRows } from '../../database/db';
import { pageQuery, type Page } from '../../database/paging';
import type { Dependencies } from '../../dependencies';

const UNITS_NAMED = 3;

const byPosition = pageQuery.extend({
  cursor: z.coerce
    .number('This cursor is not from this list.')
    .pipe(z.int32('This cursor is not from this list.').min(0))
    .default(0),
});

/** Terms that end soon and that no later one continues, a row for each site's like terms. */
function endingTerms({ workspaceId, workspace }: Actor, now: Date): SQL {
  const today = dayAt(now.toISOString(), workspace.timeZone);
  return sql`from coverage as term
    cross join lateral (select id, site_id, retired, removed from equipment
      where workspace_id = term.workspace_id and id = term.equipment_id offset 0) as equipment
    where term.workspace_id = ${workspaceId} and not term.removed
      and term.ends_at between ${today} and ${daysAfter(today, COVER_NOTICE_DAYS)}
      and not equipment.retired and ${inUse('equipment', workspaceId)}
      and not exists (select from coverage as later
        where (later.workspace_id, later.equipment_id) = (term.workspace_id, term.equipment_id)
          and later.kind = term.kind and not later.removed and later.ends_at > term.ends_at
          and coalesce(later.starts_at <= term.ends_at + 1, true) offset 0)
    group by term.ends_at, equipment.site_id, term.kind, term.reference`;
}

export async function countEndingCover({ db, now }: Dependencies, actor: Actor): Promise<number> {
  const [found] = await queryRows<{ count: number }>(
    db,
    sql`select count(*) from (select ${endingTerms(actor, now())}) as ending`,
  );
  return found?.count ?? 0;
}

/** Soonest first. The list is two months long at most, so it is paged by position. */
export async function listEndingCover(
  { db, now }: Dependencies,
  actor: Actor,
  query: unknown,
): Promise<Page<EndingCover>> {
  const { cursor, limit } = byPosition.parse(query);
  const found = await queryRows<Omit<EndingCover, 'labels' | 'unitNames'>>(
    db,
    sql`select min(term.id::text) as id, equipment.site_id as "siteId", term.kind, term.reference,
        term.ends_at as "endsAt", json_agg(distinct equipment.id) as "equipmentIds"
      ${endingTerms(actor, now())}
      order by term.ends_at, 1 offset ${cursor} limit ${limit + 1}`,
  );
  const shown = found.slice(0, limit);
  const rows = new RowCache(db, actor.workspaceId);
  const named = shown.flatMap(({ equipmentIds }) => equipmentIds.slice(0, UNITS_NAMED));
  await rows.loadWithParents(
    named.map((recordId) => ({ recordType: 'equipment', recordId })),
    2,
  );
  const items = shown.map((ending) => {
    const site = rows.get('site', ending.siteId);
    return {
      ...ending,
      unitNames: ending.equipmentIds
        .slice(0, UNITS_NAMED)
        .flatMap((id) => recordNameOf(rows.find, 'equipment', id) ?? []),
      labels: {
        siteId: site?.name,
        customerId: rows.get('customer', site?.customerId ?? '')?.name,
      },
    };
  });
  return { items, next: found.length > limit ? String(cursor + limit) : null };
}
