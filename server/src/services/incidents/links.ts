import { id as idField } from '@emw/core/records/fields';
import type { IncidentLink, IncidentLinkForm, NewIncidentLink } from '@emw/core/records/incidents';
import { removedAmongOwners } from '@emw/core/records/removal';
import { recordNameOf } from '@emw/core/records/subjects';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import { pageQuery, readPage, type Page } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid, notFound, refusedAt } from '../../errors';
import { incidentLinks } from '../../models/incidents';
import type { Actor } from '../../base/actor';
import { hashToken, newToken } from '../accounts/tokens';
import { linkInactive, openFirm, type Firm } from '../customers/firm';
import { requireConfirmed } from '../restore/unconfirmed';
import { loadOwners } from '../../base/records/inUse';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { withWriteLock, type WriteContext } from '../../base/write/context';

type LinkRow = typeof incidentLinks.$inferSelect;

export const incidentPathOf = (token: string): string => `/c/report/${token}`;

const isActiveAt = (now: string) =>
  and(isNull(incidentLinks.revokedAt), gt(incidentLinks.expiresAt, now));

const isLink = (workspaceId: string, id: string) =>
  and(eq(incidentLinks.workspaceId, workspaceId), eq(incidentLinks.id, id));

function answerOf(rows: RowCache, link: LinkRow): IncidentLink {
  const { id, siteId, equipmentId, expiresAt, revokedAt, createdAt } = link;
  const unitName = equipmentId && recordNameOf(rows.find, 'equipment', equipmentId);
  return { id, siteId, equipmentId, unitName, expiresAt, revokedAt, createdAt };
}

const linkQuery = pageQuery.extend({ siteId: idField.optional(), equipmentId: idField.optional() });

/** The links that still work, newest first. */
export async function listLinks(
  { db, now }: Dependencies,
  { workspaceId }: Actor,
  query: unknown,
): Promise<Page<IncidentLink>> {
  const { siteId, equipmentId, ...page } = linkQuery.parse(query);
  const conditions = [
    eq(incidentLinks.workspaceId, workspaceId),
    isActiveAt(now().toISOString()),
    siteId ? eq(incidentLinks.siteId, siteId) : undefined,
    equipmentId ? eq(incidentLinks.equipmentId, equipmentId) : undefined,
  ];
  const newestFirst = { by: [incidentLinks.createdAt, incidentLinks.id], descending: true };
  const { items, next } = await readPage(db, incidentLinks, conditions, newestFirst, page);
  const rows = new RowCache(db, workspaceId);
  await rows.loadIds(
    'equipment',
    items.flatMap((link) => link.equipmentId ?? []),
  );
  return { items: items.map((link) => answerOf(rows, link)), next };
}

async function issue(
  { config }: Dependencies,
  { tx, rows, workspaceId, memberId, now }: WriteContext,
  { siteId, equipmentId, expiresAt }: IncidentLinkForm,
): Promise<NewIncidentLink> {
  const [site] = await rows.loadIds('site', [siteId]);
  if (!site) throw refusedAt('siteId', 404, 'not_found', 'This site was not found.');
  if (equipmentId) {
    const [unit] = await rows.loadIds('equipment', [equipmentId]);
    if (!unit) throw refusedAt('equipmentId', 404, 'not_found', 'This unit was not found.');
    if (unit.siteId !== siteId) throw invalid({ equipmentId: 'This unit is at another site.' });
  }
  if (expiresAt <= now) throw invalid({ expiresAt: 'Choose a time in the future.' });

  const token = newToken();
  const link: LinkRow = {
    ...{ workspaceId, id: randomUUID(), siteId, equipmentId, expiresAt },
    ...{ tokenHash: hashToken(token), revokedAt: null, createdAt: now, createdBy: memberId },
  };
  await tx.insert(incidentLinks).values(link);
  return { ...answerOf(rows, link), url: config.publicUrl + incidentPathOf(token) };
}

export const createLink = (
  dependencies: Dependencies,
  actor: Actor,
  form: IncidentLinkForm,
): Promise<NewIncidentLink> =>
  withWriteLock(dependencies, actor, (context) => issue(dependencies, context, form));

async function revoke({ tx, rows, workspaceId, now }: WriteContext, id: string): Promise<LinkRow> {
  const [link] = await tx
    .update(incidentLinks)
    .set({ revokedAt: sql`coalesce(${incidentLinks.revokedAt}, ${now})` })
    .where(isLink(workspaceId, id))
    .returning();
  if (!link) throw notFound('link');
  await rows.loadIds('equipment', link.equipmentId ? [link.equipmentId] : []);
  return link;
}

export const revokeLink = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<IncidentLink> =>
  withWriteLock(dependencies, actor, async (context) =>
    answerOf(context.rows, await revoke(context, id)),
  );

/** Revokes a link and makes another for the same place, with the same expiry. */
export const replaceLink = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<NewIncidentLink> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { tx, workspaceId, now } = context;
    const [link] = await tx.select().from(incidentLinks).where(isLink(workspaceId, id));
    if (link && (link.revokedAt || link.expiresAt <= now)) {
      const state = link.revokedAt ? 'already been revoked or replaced' : 'expired';
      const message = `This link has ${state}. Make a new link if the customer needs one.`;
      throw new ApiError(409, 'link_inactive', message);
    }
    return issue(dependencies, context, await revoke(context, id));
  });

export interface OpenedLink {
  link: LinkRow;
  firm: Firm;
  site: Row<'site'>;
  /** Left out once the unit has moved to another site. */
  unit?: Row<'equipment'>;
}

/** What a customer's link leads to. Inside a transaction, pass it as `db`. */
export async function openLink(
  dependencies: Dependencies,
  tokenHash: string,
  db: Db = dependencies.db,
): Promise<OpenedLink> {
  const now = dependencies.now().toISOString();
  const [link] = await db
    .select()
    .from(incidentLinks)
    .where(and(eq(incidentLinks.tokenHash, tokenHash), isActiveAt(now)));
  if (!link) throw linkInactive();
  await requireConfirmed(db, link.workspaceId, link.id);
  const rows = new RowCache(db, link.workspaceId);
  const [firm, [site], units] = await Promise.all([
    openFirm(dependencies, rows),
    rows.loadIds('site', [link.siteId]),
    rows.loadIds('equipment', link.equipmentId ? [link.equipmentId] : []),
  ]);
  await loadOwners(rows, 'site', [link.siteId]);
  const isRemoved = removedAmongOwners(rows.find, 'site', link.siteId) || units[0]?.removed;
  if (!site || isRemoved) throw linkInactive();
  return { link, firm, site, unit: units.find(({ siteId }) => siteId === site.id) };
}
