import type { TimelineEvent } from '@emw/core/records/timeline';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { queryRows } from '../../database/db';
import { pageQuery, type Page } from '../../database/paging';
import { notFound } from '../../errors';
import { toInstant } from '../../models/columns';
import type { RowCache } from '../../base/records/rowCache';

// One unit's events are few, so the cursor simply counts them.
const timelineQuery = pageQuery.extend({
  cursor: z.coerce.number('This cursor is not from this list.').pipe(z.int32().min(0)).default(0),
});

/** Newest first, from every site at which the unit has stood. */
export async function readTimeline(
  rows: RowCache,
  unitId: string,
  query: unknown,
): Promise<Page<TimelineEvent>> {
  const { cursor, limit } = timelineQuery.parse(query);
  if ((await rows.loadIds('equipment', [unitId])).length === 0) throw notFound('unit');
  const ofUnit = sql`workspace_id = ${rows.workspaceId} and equipment_ids @> array[${unitId}::uuid]`;
  const events = await queryRows<TimelineEvent>(
    rows.db,
    sql`with visit as (
        select * from (select * from visits where ${ofUnit}) as visits,
          lateral (select title, number from requests
            where workspace_id = visits.workspace_id and id = visits.request_id) as request
      )
      select id, 'request' as kind, created_at as at, title, status, number, null::uuid as "visitId",
          number as "requestNumber"
        from requests where ${ofUnit}
      union all
      select id, 'visit', coalesce(started_at, start_at), title, status, null, id, number from visit
      union all
      select report.id, 'report', report.created_at, visit.title, null, report.version, visit.id, visit.number
        from visit join reports as report on report.workspace_id = visit.workspace_id and report.visit_id = visit.id
      order by at desc, id limit ${limit + 1} offset ${cursor}`,
  );
  return {
    items: events.slice(0, limit).map((event) => ({ ...event, at: toInstant(event.at) })),
    next: events.length > limit ? String(cursor + limit) : null,
  };
}
