import {
  billedFactsOf,
  workersOf,
  workTotalsOf,
  type InvoicePackage,
  type InvoicePackageDetail,
  type InvoicePackageInput,
  type WorkLine,
} from '@emw/core/business/invoicing';
import { and, eq, type SQL } from 'drizzle-orm';
import { printOf } from '../../base/copies/sections';
import { insertRows } from '../../database/bulk';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid, notFound } from '../../errors';
import { invoiceLines, invoicePackages } from '../../models/business';
import type { Actor } from '../../base/actor';
import { nextNumbered } from '../exports/numbering';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import { flagged, isCorrected } from './flags';
import { currentLines } from './lines';
import { idsByType, workIn } from './work';

const whichIs = ({ workspaceId }: Actor, id: string): SQL | undefined =>
  and(eq(invoicePackages.workspaceId, workspaceId), eq(invoicePackages.id, id));

const linesOfPackage = (workspaceId: string, id: string): SQL | undefined =>
  and(eq(invoiceLines.workspaceId, workspaceId), eq(invoiceLines.packageId, id));

const UNREVIEWED = { status: 'draft', reviewedAt: null, reviewerName: null } as const;

const revOf = (lines: WorkLine[]): string =>
  printOf(lines.map((line) => [line.id, billedFactsOf(line), workersOf(line)]));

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

/** A package's lines as it keeps them, and as their work stands now. */
async function loadLines(db: Db, actor: Actor, id: string) {
  const found = await db
    .select({ line: invoiceLines.line })
    .from(invoiceLines)
    .where(linesOfPackage(actor.workspaceId, id))
    .orderBy(invoiceLines.position);
  const kept = found.map(({ line }) => line);
  const current = await currentLines(db, actor, idsByType(kept));
  const lineOf = new Map(current.map(({ line }) => [line.id, line]));
  const renewed = kept.flatMap(({ id: workId }) => lineOf.get(workId) ?? []);
  const isOutdated = kept.some((line) => isCorrected(line, lineOf.get(line.id)));
  return { kept, current, renewed, isOutdated };
}

/** Once exported its figures stay. Until then a correction takes it back to its review. */
export async function readPackage(db: Db, actor: Actor, id: string): Promise<InvoicePackageDetail> {
  const found = await findPackage(db, actor, id);
  const { kept, current, renewed, ...lines } = await loadLines(db, actor, id);
  const isOutdated = lines.isOutdated && found.status !== 'exported';
  return {
    ...found,
    ...(isOutdated && { ...UNREVIEWED, totals: workTotalsOf(renewed) }),
    isOutdated,
    rev: revOf(isOutdated ? renewed : kept),
    items: await flagged(db, actor, current, { id, lines: kept, isOutdated }),
  };
}

const keepLines = ({ tx, workspaceId }: WriteContext, packageId: string, lines: WorkLine[]) =>
  insertRows(
    tx,
    invoiceLines,
    lines.map((line, position) => ({ workspaceId, packageId, position, workId: line.id, line })),
  );

export const createPackage = (
  dependencies: Dependencies,
  actor: Actor,
  { id, items, ...period }: InvoicePackageInput,
): Promise<InvoicePackage> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { tx } = context;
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
    await keepLines(context, numbered.id, lines);
    return findPackage(tx, actor, numbered.id);
  });

/** Keeps the figures as they are now. `seenRev` is the package's on the reviewer's screen. */
export const markReviewed = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  seenRev?: string,
): Promise<InvoicePackage> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { tx, workspaceId, now } = context;
    const found = await findPackage(tx, actor, id);
    if (found.status === 'exported') return found;
    const { kept, renewed, isOutdated } = await loadLines(tx, actor, id);
    const lines = isOutdated ? renewed : kept;
    if (seenRev !== undefined && seenRev !== revOf(lines)) {
      const message = 'Work in this package has just been corrected. Check it, then review it.';
      throw new ApiError(409, 'package_changed', message);
    }
    if (found.status === 'reviewed' && !isOutdated) return found;
    if (isOutdated) {
      await tx.delete(invoiceLines).where(linesOfPackage(workspaceId, id));
      await keepLines(context, id, lines);
    }
    const review = { reviewedAt: now, reviewerName: actor.name, totals: workTotalsOf(lines) };
    await tx
      .update(invoicePackages)
      .set({ status: 'reviewed', ...review })
      .where(whichIs(actor, id));
    return findPackage(tx, actor, id);
  });

export async function exportablePackage(
  db: Db,
  actor: Actor,
  id: string,
): Promise<InvoicePackageDetail> {
  const detail = await readPackage(db, actor, id);
  if (detail.status !== 'draft') return detail;
  const message =
    detail.isOutdated && (await findPackage(db, actor, id)).status === 'reviewed'
      ? 'Work in this package was corrected after its review. Review it again.'
      : 'Mark the package reviewed before exporting it.';
  throw new ApiError(409, 'package_unreviewed', message);
}

/** Its flags are read under the lock, so of two packages exported at once, one names the other. */
export const markExported = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<InvoicePackageDetail> =>
  withWriteLock(dependencies, actor, async ({ tx, now }) => {
    const detail = await exportablePackage(tx, actor, id);
    const exported = { status: 'exported', exportedAt: detail.exportedAt ?? now } as const;
    await tx.update(invoicePackages).set(exported).where(whichIs(actor, id));
    return { ...detail, ...exported };
  });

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
