import {
  workTotalsOf,
  type InvoicePackage,
  type InvoicePackageDetail,
  type InvoicePackageInput,
} from '@emw/core/business/invoicing';
import { and, eq, type SQL } from 'drizzle-orm';
import { insertRows } from '../../database/bulk';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid, notFound } from '../../errors';
import { invoiceLines, invoicePackages } from '../../models/business';
import type { Actor } from '../../base/actor';
import { nextNumbered } from '../exports/numbering';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import { flagged } from './flags';
import { currentLines } from './lines';
import { idsByType, workIn } from './work';

const whichIs = ({ workspaceId }: Actor, id: string): SQL | undefined =>
  and(eq(invoicePackages.workspaceId, workspaceId), eq(invoicePackages.id, id));

export async function findPackage(db: Db, actor: Actor, id: string): Promise<InvoicePackage> {
  const [found] = await db.select().from(invoicePackages).where(whichIs(actor, id));
  if (!found) throw notFound('package');
  return found;
}

export const listPackages = (
  db: Db,
  actor: Actor,
  page: PageQuery,
): Promise<Page<InvoicePackage>> =>
  readPage(
    db,
    invoicePackages,
    [eq(invoicePackages.workspaceId, actor.workspaceId)],
    { by: [invoicePackages.number], descending: true },
    page,
  );

export async function readPackage(db: Db, actor: Actor, id: string): Promise<InvoicePackageDetail> {
  const found = await findPackage(db, actor, id);
  const kept = await db
    .select({ line: invoiceLines.line })
    .from(invoiceLines)
    .where(and(eq(invoiceLines.workspaceId, actor.workspaceId), eq(invoiceLines.packageId, id)))
    .orderBy(invoiceLines.position);
  const lines = kept.map(({ line }) => line);
  const current = await currentLines(db, actor, idsByType(lines));
  return { ...found, items: await flagged(db, actor, current, { id, lines }) };
}

export const createPackage = (
  dependencies: Dependencies,
  actor: Actor,
  { id, items, ...period }: InvoicePackageInput,
): Promise<InvoicePackage> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { tx, workspaceId } = context;
    const [sent] = id ? await tx.select().from(invoicePackages).where(whichIs(actor, id)) : [];
    if (sent) return sent;
    const offered = (await workIn(tx, actor, period)).map(({ line }) => line);
    if (offered.length === 0) {
      throw new ApiError(409, 'period_empty', 'No work was completed in this period.');
    }
    const wanted = new Set(items.map(({ type, id }) => `${type}:${id}`));
    const lines = offered.filter(({ type, id }) => wanted.has(`${type}:${id}`));
    if (lines.length < wanted.size) {
      throw invalid({ items: 'One of the chosen lines is not completed work of this period.' });
    }
    const numbered = {
      ...(await nextNumbered(context, actor, invoicePackages)),
      ...(id && { id }),
    };
    const totals = workTotalsOf(lines);
    await tx.insert(invoicePackages).values({ ...numbered, ...period, status: 'draft', totals });
    const packageId = numbered.id;
    await insertRows(
      tx,
      invoiceLines,
      lines.map((line, position) => ({ workspaceId, packageId, position, workId: line.id, line })),
    );
    return findPackage(tx, actor, packageId);
  });

/** Takes a package one step on. Repeating a step changes nothing. */
const advance = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  from: InvoicePackage['status'],
  valuesOf: (context: WriteContext) => Partial<InvoicePackage>,
): Promise<InvoicePackage> =>
  withWriteLock(dependencies, actor, async (context) => {
    await context.tx
      .update(invoicePackages)
      .set(valuesOf(context))
      .where(and(whichIs(actor, id), eq(invoicePackages.status, from)));
    return findPackage(context.tx, actor, id);
  });

export const markReviewed = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<InvoicePackage> =>
  advance(dependencies, actor, id, 'draft', ({ now }) => ({
    status: 'reviewed',
    reviewedAt: now,
    reviewerName: actor.name,
  }));

export const markExported = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<InvoicePackage> =>
  advance(dependencies, actor, id, 'reviewed', ({ now }) => ({
    status: 'exported',
    exportedAt: now,
  }));

export const discardPackage = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> =>
  withWriteLock(dependencies, actor, async ({ tx }) => {
    if ((await findPackage(tx, actor, id)).status === 'exported') {
      const message = 'An exported package is kept, so that its work is not invoiced twice.';
      throw new ApiError(409, 'package_exported', message);
    }
    await tx.delete(invoicePackages).where(whichIs(actor, id));
  });
