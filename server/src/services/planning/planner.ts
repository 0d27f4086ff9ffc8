import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { OpeningPeriod } from '@emw/core/records/register';
import { joined } from '@emw/core/utils/text';
import { overlaps, spanOfDays, type Slot } from '@emw/core/utils/calendar';
import { calendarOf, clashesOf, type Clash } from '@emw/core/rules/scheduling';
import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectJson } from '../../database/batchedReads';
import type { Db } from '../../database/db';
import { notFound } from '../../errors';
import { toInstant } from '../../models/columns';
import { customers, sites } from '../../models/register';
import {
  calendarEnd,
  calendarMember,
  calendarStart,
  requests,
  visits,
  visitTime,
} from '../../models/work';
import type { Actor } from '../../base/actor';
import { RowCache } from '../../base/records/rowCache';

type Booked = Omit<PlannerVisit, 'place' | 'clashes'> & {
  siteName: string;
  customerName: string;
  hours: OpeningPeriod[] | null;
};

/** The visits that take up any of this time. */
async function bookedDuring(
  db: Db,
  workspaceId: string,
  { startAt, endAt }: Slot,
  technicianId?: string,
): Promise<Booked[]> {
  if (endAt <= startAt) return [];
  // The offset makes look-ups by key of what a plain join would read whole.
  const booked = await selectJson<Booked>(
    db,
    sql`select visit.id, request_id as "requestId", visit.site_id as "siteId",
        ${calendarMember} as "technicianId", ${calendarStart} as "startAt", ${calendarEnd} as "endAt",
        performed_by as "performedBy", visit.status,
        visit.revs, title, "siteName", "customerName", hours
      from ${visits} as visit, lateral (
        select title, site.name as "siteName", customer.name as "customerName", opening_hours as hours
        from ${requests} as request, ${sites} as site, ${customers} as customer
        where (request.workspace_id, request.id) = (visit.workspace_id, visit.request_id)
          and (site.workspace_id, site.id) = (visit.workspace_id, visit.site_id)
          and (customer.workspace_id, customer.id) = (visit.workspace_id, site.customer_id)
        offset 0) as job
      where visit.workspace_id = ${workspaceId} and ${visitTime} && tstzrange(${startAt}, ${endAt})
        and cancel_reason is null ${sql`and ${calendarMember} = ${technicianId}`.if(technicianId)}
      order by "startAt", visit.id`,
  );
  return booked.map((visit) => ({
    ...visit,
    startAt: toInstant(visit.startAt),
    endAt: toInstant(visit.endAt),
  }));
}

const covering = (one: Slot, other: Slot): Slot => ({
  startAt: one.startAt < other.startAt ? one.startAt : other.startAt,
  endAt: one.endAt > other.endAt ? one.endAt : other.endAt,
});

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
  const byTechnician = groupBy(
    [...before, ...booked, ...after],
    ({ technicianId }) => technicianId,
  );
  return booked.map(({ hours, siteName, customerName, revs, ...visit }) => ({
    ...visit,
    place: joined([customerName, siteName]),
    revs: {
      technicianId: revs.technicianId ?? null,
      startAt: revs.startAt ?? null,
      endAt: revs.endAt ?? null,
      cancelReason: revs.cancelReason ?? null,
    },
    clashes: clashesOf(visit, byTechnician[visit.technicianId] ?? [], hours, calendar),
  }));
}

/** The conflicts that a visit would have, before it is saved. */
export async function foreseeClashes(
  db: Db,
  { workspaceId, workspace: { timeZone } }: Actor,
  visit: Slot & { id?: string; technicianId: string; siteId: string },
): Promise<Clash[]> {
  const [site] = await new RowCache(db, workspaceId).loadIds('site', [visit.siteId]);
  if (!site) throw notFound('site');
  const booked = await bookedDuring(db, workspaceId, visit, visit.technicianId);
  return clashesOf(visit, booked, site.openingHours, calendarOf(timeZone));
}
