import type { PlannerVisit } from '@emw/core/records/dispatch';
import { joined } from '@emw/core/report/wording';
import { overlaps, spanOfDays, type Slot } from '@emw/core/rules/calendar';
import { clashesOf, type Clash } from '@emw/core/rules/scheduling';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../database/db';
import { notFound } from '../../errors';
import { customers, sites } from '../../models/register';
import { requests, visits } from '../../models/work';
import type { Actor } from '../accounts/actor';
import { RowCache } from '../records/rowCache';

/** The visits that take up any of this time. */
function bookedDuring(
  db: Db,
  workspaceId: string,
  { startAt, endAt }: Slot,
  technicianId?: string,
) {
  return db
    .select({
      id: visits.id,
      requestId: visits.requestId,
      siteId: visits.siteId,
      technicianId: visits.technicianId,
      startAt: visits.startAt,
      endAt: visits.endAt,
      status: visits.status,
      revs: visits.revs,
      title: requests.title,
      siteName: sites.name,
      customerName: customers.name,
      hours: sites.openingHours,
    })
    .from(visits)
    .innerJoin(
      requests,
      and(eq(requests.workspaceId, workspaceId), eq(requests.id, visits.requestId)),
    )
    .innerJoin(sites, and(eq(sites.workspaceId, workspaceId), eq(sites.id, visits.siteId)))
    .innerJoin(
      customers,
      and(eq(customers.workspaceId, workspaceId), eq(customers.id, sites.customerId)),
    )
    .where(
      and(
        eq(visits.workspaceId, workspaceId),
        lt(visits.startAt, endAt),
        gt(visits.endAt, startAt),
        isNull(visits.cancelReason),
        technicianId ? eq(visits.technicianId, technicianId) : undefined,
      ),
    )
    .orderBy(visits.startAt, visits.id);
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
  let booked = await bookedDuring(db, workspaceId, shown);
  // A visit that runs past the first or last midnight can overlap one that is not shown.
  const reach = booked.reduce(covering, shown);
  if (reach.startAt < shown.startAt || reach.endAt > shown.endAt) {
    booked = await bookedDuring(db, workspaceId, reach);
  }
  const byTechnician = groupBy(booked, ({ technicianId }) => technicianId);
  return booked
    .filter((visit) => overlaps(visit, shown))
    .map(({ hours, siteName, customerName, revs, ...visit }) => ({
      ...visit,
      place: joined([customerName, siteName]),
      revs: {
        technicianId: revs.technicianId ?? null,
        startAt: revs.startAt ?? null,
        endAt: revs.endAt ?? null,
        cancelReason: revs.cancelReason ?? null,
      },
      clashes: clashesOf(visit, byTechnician[visit.technicianId] ?? [], hours, timeZone),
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
  return clashesOf(visit, booked, site.openingHours, timeZone);
}
