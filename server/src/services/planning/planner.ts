import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { OpeningPeriod } from '@emw/core/records/register';
import { joined } from '@emw/core/utils/text';
import { overlaps, spanOfDays, type Slot } from '@emw/core/utils/calendar';
import { crewOf } from '@emw/core/rules/crew';
import { PLACE_FIELDS } from '@emw/core/rules/finishedVisits';
import { calendarOf, clashesOf, type Clash, type Crew } from '@emw/core/rules/scheduling';
import { sql, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { queryRows, type Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import { notFound } from '../../errors';
import { toInstant } from '../../models/columns';
import { customers, sites } from '../../models/register';
import {
  calendarEnd,
  calendarHelpers,
  calendarMember,
  calendarStart,
  requests,
  visits,
  visitTime,
} from '../../models/work';
import type { Actor } from '../../base/actor';
import { RowCache } from '../../base/records/rowCache';
import { isStuck, loadObstacles } from './stuck';

type Booked = Omit<PlannerVisit, 'place' | 'clashes'> & {
  siteName: string;
  customerName: string;
  hours: OpeningPeriod[] | null;
  stuck: boolean;
};

async function selectBooked(db: Db, workspaceId: string, condition: SQL): Promise<Booked[]> {
  // The offset makes look-ups by key of what a plain join would read whole.
  const booked = await selectJson<Booked>(
    db,
    sql`select visits.id, request_id as "requestId", visits.site_id as "siteId",
        ${calendarMember} as "technicianId", ${calendarHelpers} as "helperIds",
        ${calendarStart} as "startAt", ${calendarEnd} as "endAt",
        performed_by as "performedBy", visits.status, ${isStuck(workspaceId)} as stuck,
        visits.revs, title, "siteName", "customerName", hours
      from ${visits}, lateral (
        select title, site.name as "siteName", customer.name as "customerName", opening_hours as hours
        from ${requests} as request, ${sites} as site, ${customers} as customer
        where (request.workspace_id, request.id) = (visits.workspace_id, visits.request_id)
          and (site.workspace_id, site.id) = (visits.workspace_id, visits.site_id)
          and (customer.workspace_id, customer.id) = (visits.workspace_id, site.customer_id)
        offset 0) as job
      where visits.workspace_id = ${workspaceId} and cancel_reason is null and ${condition}
      order by "startAt", visits.id`,
  );
  return booked.map((visit) => ({
    ...visit,
    startAt: toInstant(visit.startAt),
    endAt: toInstant(visit.endAt),
  }));
}

/** The visits that take up any of this time. */
const bookedDuring = async (db: Db, workspaceId: string, slot: Slot): Promise<Booked[]> =>
  slot.endAt <= slot.startAt
    ? []
    : selectBooked(db, workspaceId, sql`${visitTime} && tstzrange(${slot.startAt}, ${slot.endAt})`);

const covering = (one: Slot, other: Slot): Slot => ({
  startAt: one.startAt < other.startAt ? one.startAt : other.startAt,
  endAt: one.endAt > other.endAt ? one.endAt : other.endAt,
});

const CHANGED_ON_THE_BOARD = [...PLACE_FIELDS, 'helperIds', 'cancelReason'];

/** Each visit with what stands in its way: first its obstacles, then its `conflictsOf`. */
async function cardsOf(
  rows: RowCache,
  booked: Booked[],
  conflictsOf: (visit: Booked) => Clash[] = () => [],
): Promise<PlannerVisit[]> {
  const stuckIds = booked.flatMap(({ id, stuck }) => (stuck ? id : []));
  const obstaclesOf = await loadObstacles(rows, stuckIds);
  return booked.map((visit) => {
    const { hours: _hours, stuck, siteName, customerName, revs, ...shown } = visit;
    return {
      ...shown,
      place: joined([customerName, siteName]),
      revs: Object.fromEntries(CHANGED_ON_THE_BOARD.map((field) => [field, revs[field] ?? null])),
      clashes: [...(stuck ? obstaclesOf(visit.id) : []), ...conflictsOf(visit)],
    };
  });
}

/** Changes whenever anything that the planner shows may have. */
export async function readBoardTag(db: Db, workspaceId: string): Promise<string> {
  const [found] = await queryRows<{ tag: string }>(
    db,
    sql`select tag from copies.board_tags where workspace_id = ${workspaceId}`,
  );
  return found?.tag ?? '';
}

/** Everyone's visits on some days of the workspace's calendar, each with its conflicts. */
export async function readPlanner(
  db: Db,
  { workspaceId, workspace: { timeZone } }: Actor,
  { from, days }: { from: string; days: number },
): Promise<PlannerVisit[]> {
  const shown = spanOfDays(from, days, timeZone);
  const booked = await bookedDuring(db, workspaceId, shown);
  // A visit that runs past the first or last midnight can overlap one that is not shown.
  const reach = booked.reduce(covering, shown);
  const outside = async (startAt: string, endAt: string): Promise<Booked[]> =>
    (await bookedDuring(db, workspaceId, { startAt, endAt })).filter(
      (visit) => !overlaps(visit, shown),
    );
  const before = await outside(reach.startAt, shown.startAt);
  const after = await outside(shown.endAt, reach.endAt);
  const calendar = calendarOf(timeZone);
  const all = [...before, ...booked, ...after];
  const diaryOf = memoize((memberId: string) =>
    all.filter((other) => other.technicianId === memberId || other.helperIds.includes(memberId)),
  );
  return cardsOf(new RowCache(db, workspaceId), booked, (visit) =>
    clashesOf(visit, [...new Set(crewOf(visit).flatMap(diaryOf))], visit.hours, calendar),
  );
}

/** The visits on any day that cannot go ahead as planned, soonest first. */
export async function listStuckVisits(
  db: Db,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<PlannerVisit>> {
  const order = { by: [visits.startAt, visits.id] };
  const { items, next } = await readPage(db, visits, [isStuck(workspaceId)], order, query);
  const ids = items.map(({ id }) => id);
  const booked = ids.length > 0 ? await selectBooked(db, workspaceId, isAnyOf(visits.id, ids)) : [];
  return { items: await cardsOf(new RowCache(db, workspaceId), booked), next };
}

/** The conflicts that a visit would have, before it is saved. */
export async function foreseeClashes(
  db: Db,
  { workspaceId, workspace: { timeZone } }: Actor,
  visit: Slot & Crew & { id?: string; siteId?: string },
): Promise<Clash[]> {
  const [site] = await new RowCache(db, workspaceId).loadIds('site', [visit.siteId ?? '']);
  if (visit.siteId && !site) throw notFound('site');
  const booked = await bookedDuring(db, workspaceId, visit);
  return clashesOf(visit, booked, site?.openingHours ?? null, calendarOf(timeZone));
}
