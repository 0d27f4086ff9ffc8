import { DUE_FILTERS, type DueFilter } from '@emw/core/business/dispatch';
import * as field from '@emw/core/records/fields';
import { PRIORITY_NAMES, REQUEST_STATUS_NAMES } from '@emw/core/records/work';
import { dayAt, spanOfDays } from '@emw/core/utils/calendar';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { pageQuery, readPage, sortedLike, type Page } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { dueOrLast, isNotClosed, priorityRank, requests } from '../../models/work';
import type { Actor } from '../../base/actor';
import { answersOf } from '../../base/reads/read';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';

const queueQuery = pageQuery.extend({
  status: field.choice(REQUEST_STATUS_NAMES).optional(),
  priority: field.choice(PRIORITY_NAMES).optional(),
  due: field.oneOf(DUE_FILTERS).optional(),
  siteId: field.id.optional(),
  unplanned: z.stringbool('Enter true or false.').optional(),
});

/** A request with no visit yet, or one that waits for parts with no return visit booked. */
export const isUnplanned = sql`(requests.status in ('open', 'waiting_parts') and not exists (
  select from visits where visits.workspace_id = requests.workspace_id
    and visits.request_id = requests.id and visits.status in ('planned', 'in_progress') offset 0))`;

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
    status && eq(requests.status, status),
    priority && eq(requests.priority, priority),
    due && isDue(due, now().toISOString(), workspace.timeZone),
    siteId ? eq(requests.siteId, siteId) : undefined,
    unplanned ? isUnplanned : undefined,
  ];
  const { items, next } = await readPage(db, requests, conditions, MOST_URGENT_FIRST, paging);
  return { items: await answersOf(new RowCache(db, workspaceId), 'request', items), next };
}
