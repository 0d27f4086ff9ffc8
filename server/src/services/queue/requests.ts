import { DUE_FILTERS, type DueFilter, type QueueFacts } from '@emw/core/business/dispatch';
import * as field from '@emw/core/records/fields';
import { PRIORITY_NAMES, REQUEST_STATUS_NAMES } from '@emw/core/records/work';
import { dayAt, spanOfDays } from '@emw/core/utils/calendar';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { selectJson } from '../../database/batchedReads';
import type { Db } from '../../database/db';
import { pageQuery, readPage, sortedLike, type Page } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { toInstant } from '../../models/columns';
import { dueOrLast, isNotClosed, priorityRank, requests } from '../../models/work';
import type { Actor } from '../../base/actor';
import { answersOf } from '../../base/reads/read';
import { inUse } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';

const queueQuery = pageQuery.extend({
  status: field.choice(REQUEST_STATUS_NAMES).optional(),
  priority: field.choice(PRIORITY_NAMES).optional(),
  due: field.oneOf(DUE_FILTERS).optional(),
  siteId: field.id.optional(),
  unplanned: z.stringbool('Enter true or false.').optional(),
});

/** A request that needs a visit, or one that waits for parts with no return visit booked. */
export const isUnplanned = sql`(requests.visit_needs is not null or (requests.status = 'waiting_parts'
  and not exists (select from visits where visits.workspace_id = requests.workspace_id
    and visits.request_id = requests.id and visits.status in ('planned', 'in_progress') offset 0)))`;

const MOST_URGENT_FIRST = {
  by: [
    sortedLike(requests.number, priorityRank, ({ priority }) =>
      ['high', 'normal', 'low'].indexOf(String(priority)),
    ),
    sortedLike(requests.dueAt, dueOrLast, ({ dueAt }) => dueAt ?? '3000-01-01T00:00:00Z'),
    requests.number,
  ],
};

function isDue(due: DueFilter, now: string, zone: string): SQL | undefined {
  if (due === 'overdue') return lt(requests.dueAt, now);
  const { startAt, endAt } = spanOfDays(dayAt(now, zone), due === 'today' ? 1 : 7, zone);
  return and(gte(requests.dueAt, startAt), lt(requests.dueAt, endAt));
}

async function loadQueueFacts(
  db: Db,
  workspaceId: string,
  requestIds: string[],
): Promise<Map<string, QueueFacts>> {
  const found = await selectJson<QueueFacts & { id: string }>(
    db,
    sql`select request.id, (select row_to_json(next) from (
          select visits.id, start_at as "startAt", end_at as "endAt",
            technician_id as "technicianId", members.name as "technicianName"
          from visits join members
            on (members.workspace_id, members.id) = (visits.workspace_id, technician_id)
          where visits.workspace_id = ${workspaceId} and request_id = request.id
            and status in ('planned', 'in_progress') offset 0) as next
          order by "startAt" limit 1) as "nextVisit",
        exists (select from proposals where workspace_id = ${workspaceId}
          and request_id = request.id and status = 'sent' offset 0) as "awaitsAnswer"
      from unnest(${sql.param(requestIds)}::uuid[]) as request(id)`,
  );
  return new Map(
    found.map(({ id, awaitsAnswer, nextVisit: visit }) => {
      const nextVisit = visit && {
        ...visit,
        startAt: toInstant(visit.startAt),
        endAt: toInstant(visit.endAt),
      };
      return [id, { awaitsAnswer, nextVisit }];
    }),
  );
}

/** Requests that are not closed: by priority, then by due date, then oldest first. */
export async function listQueue(
  { db, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  query: unknown,
): Promise<Page<RecordRow>> {
  const { status, priority, due, siteId, unplanned, ...paging } = queueQuery.parse(query);
  const conditions = [
    eq(requests.workspaceId, workspaceId),
    isNotClosed,
    inUse('request', workspaceId),
    status && eq(requests.status, status),
    priority && eq(requests.priority, priority),
    due && isDue(due, now().toISOString(), workspace.timeZone),
    siteId ? eq(requests.siteId, siteId) : undefined,
    unplanned ? isUnplanned : undefined,
  ];
  const { items, next } = await readPage(db, requests, conditions, MOST_URGENT_FIRST, paging);
  const answers = await answersOf(new RowCache(db, workspaceId), 'request', items);
  const factsOf = await loadQueueFacts(
    db,
    workspaceId,
    items.map(({ id }) => id),
  );
  return { items: answers.map((request) => ({ ...request, ...factsOf.get(request.id) })), next };
}
