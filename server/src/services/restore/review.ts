import type { RestoreReview, Unconfirmed, WaitingLink } from '@emw/core/records/restore';
import { recordNameOf } from '@emw/core/records/subjects';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { sortBy } from 'es-toolkit';
import type { Actor } from '../../base/actor';
import { RowCache } from '../../base/records/rowCache';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { incidentLinks } from '../../models/incidents';
import { proposals } from '../../models/proposals';
import { restores } from '../../models/restores';
import { invitations, members } from '../../models/workspaces';
import { actingOwnersOf, describeMember } from '../team/members';
import { isUnconfirmed } from './unconfirmed';

export const unreviewedIn = (workspaceId: string): SQL | undefined =>
  and(eq(restores.workspaceId, workspaceId), isNull(restores.reviewedAt));

export const needsReview = async (db: Db, workspaceId: string): Promise<boolean> =>
  (await db.$count(restores, unreviewedIn(workspaceId))) > 0;

export async function lastRestoreOf(
  db: Db,
  workspaceId: string,
): Promise<typeof restores.$inferSelect | undefined> {
  const [last] = await db
    .select()
    .from(restores)
    .where(eq(restores.workspaceId, workspaceId))
    .orderBy(desc(restores.skippedTo))
    .limit(1);
  return last;
}

const waitingIn = (table: PgTable & { workspaceId: PgColumn }, workspaceId: string) =>
  and(eq(table.workspaceId, workspaceId), isUnconfirmed(table));

async function waitingLinks(db: Db, workspaceId: string, now: string): Promise<WaitingLink[]> {
  const { revokedAt, expiresAt } = incidentLinks;
  const links = await db
    .select()
    .from(incidentLinks)
    .where(and(waitingIn(incidentLinks, workspaceId), isNull(revokedAt), gt(expiresAt, now)));
  const rows = new RowCache(db, workspaceId);
  const sites = await rows.loadIds(
    'site',
    links.map(({ siteId }) => siteId),
  );
  await rows.loadIds(
    'customer',
    sites.map(({ customerId }) => customerId),
  );
  await rows.loadIds(
    'equipment',
    links.flatMap(({ equipmentId }) => equipmentId ?? []),
  );
  const described = links.map(({ id, siteId, equipmentId, expiresAt }) => {
    const site = rows.get('site', siteId)!;
    const customerName = rows.get('customer', site.customerId)!.name;
    const unitName = equipmentId && recordNameOf(rows.find, 'equipment', equipmentId);
    return { id, customerName, siteName: site.name, unitName, expiresAt };
  });
  return sortBy(described, ['customerName', 'siteName', 'expiresAt']);
}

export async function readUnconfirmed(
  db: Db,
  workspaceId: string,
  now: string,
): Promise<Unconfirmed> {
  const people = await db
    .select()
    .from(members)
    .where(and(waitingIn(members, workspaceId), isNull(members.removedAt)))
    .orderBy(members.name, members.id);
  const { id, number, title, customerEmail, total, currency } = proposals;
  return {
    members: people.map(describeMember),
    invitations: await db
      .select()
      .from(invitations)
      .where(waitingIn(invitations, workspaceId))
      .orderBy(invitations.email),
    incidentLinks: await waitingLinks(db, workspaceId, now),
    proposals: await db
      .select({ id, number, title, customerEmail, total, currency })
      .from(proposals)
      .where(and(waitingIn(proposals, workspaceId), eq(proposals.status, 'sent')))
      .orderBy(number),
  };
}

export async function readReview(
  { db, now }: Dependencies,
  { workspaceId }: Actor,
): Promise<RestoreReview | null> {
  const latest = await lastRestoreOf(db, workspaceId);
  if (!latest || latest.reviewedAt) return null;
  const owners = await db
    .select()
    .from(members)
    .where(actingOwnersOf(workspaceId))
    .orderBy(members.name, members.id);
  return {
    backupAt: latest.backupAt,
    restoredAt: latest.restoredAt,
    firstNumber: latest.skippedTo + 1,
    owners: owners.map(describeMember),
    ...(await readUnconfirmed(db, workspaceId, now().toISOString())),
  };
}
