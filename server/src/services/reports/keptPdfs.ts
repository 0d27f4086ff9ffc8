import { picturesOf } from '@emw/core/report/blocks';
import { layoutOf } from '@emw/core/report/layout';
import { and, asc, eq, isNull, ne, notExists, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies';
import { reports, signatures } from '../../models/reports';
import { awaitedFiles } from '../../models/sync';
import { filesLacking } from '../../base/files/lacking';
import { readStoredFile, storeBytes } from '../../base/files/files';
import { pdfOf } from '../../base/pdf/layout';
import { hastenEmailsOf } from './emails';

type Report = typeof reports.$inferSelect;
type Signature = typeof signatures.$inferSelect;

const RETRY_AFTER_MS = 60_000;
const LONGEST_WAIT_MS = 1_000;

/** Null while a picture has not arrived. */
async function drawAndStore(
  dependencies: Dependencies,
  report: Report,
  signature: Signature | null,
): Promise<string | null> {
  const { workspaceId, outcome, outcomeNote } = report;
  const version = { ...report, number: report.version, provisional: false };
  const layout = layoutOf(version, { outcome, outcomeNote, signature });
  if ((await filesLacking(dependencies.db, workspaceId, picturesOf(layout))).length > 0)
    return null;
  const pdf = await pdfOf(
    layout,
    async (key) => (await readStoredFile(dependencies, workspaceId, key)).bytes,
  );
  return (await storeBytes(dependencies, workspaceId, pdf, 'application/pdf')).key;
}

const withoutPdf = (
  table: typeof reports | typeof signatures,
  workspaceId: string,
  id?: string,
): SQL | undefined =>
  and(eq(table.workspaceId, workspaceId), isNull(table.pdfKey), id ? eq(table.id, id) : undefined);

/** A key is set only while it is empty, so of two processes that draw one PDF, the first wins. */
async function drawVersion(
  dependencies: Dependencies,
  workspaceId: string,
  id: string,
): Promise<void> {
  const { db } = dependencies;
  const [report] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.workspaceId, workspaceId), eq(reports.id, id)));
  if (!report) return;
  const given = await db
    .select()
    .from(signatures)
    .where(and(eq(signatures.workspaceId, workspaceId), eq(signatures.reportVersionId, id)))
    .orderBy(asc(signatures.ordinal));
  // A version that was signed when it was issued has one PDF, which it shares with that signature.
  const atIssue = report.outcome === 'signed' ? given[0] : undefined;

  if (!report.pdfKey && report.outcome !== 'signed') {
    const pdfKey = await drawAndStore(dependencies, report, null);
    if (pdfKey)
      await db
        .update(reports)
        .set({ pdfKey })
        .where(withoutPdf(reports, workspaceId, id));
  }
  for (const signature of given.filter(({ pdfKey }) => !pdfKey)) {
    const pdfKey = await drawAndStore(dependencies, report, signature);
    if (!pdfKey) continue;
    await db.transaction(async (tx) => {
      await tx
        .update(signatures)
        .set({ pdfKey })
        .where(withoutPdf(signatures, workspaceId, signature.id));
      if (signature === atIssue)
        await tx
          .update(reports)
          .set({ pdfKey })
          .where(withoutPdf(reports, workspaceId, id));
    });
  }
  await hastenEmailsOf(dependencies, report);
}

const failedAt = new Map<string, number>();

async function drawDue(dependencies: Dependencies, workspaceId: string): Promise<void> {
  const { db } = dependencies;
  const hasItsFiles = (recordId: PgColumn): SQL =>
    notExists(
      db
        .select()
        .from(awaitedFiles)
        .where(and(eq(awaitedFiles.workspaceId, workspaceId), eq(awaitedFiles.recordId, recordId))),
    );
  const due = await db
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(withoutPdf(reports, workspaceId), ne(reports.outcome, 'signed'), hasItsFiles(reports.id)),
    )
    .union(
      db
        .select({ id: signatures.reportVersionId })
        .from(signatures)
        .where(
          and(
            withoutPdf(signatures, workspaceId),
            hasItsFiles(signatures.id),
            hasItsFiles(signatures.reportVersionId),
          ),
        ),
    );
  for (const { id } of due) {
    if (Date.now() - (failedAt.get(id) ?? 0) < RETRY_AFTER_MS) continue;
    await drawVersion(dependencies, workspaceId, id).catch((error: Error) => {
      failedAt.set(id, Date.now());
      dependencies.log(`The PDF of report ${id} could not be drawn: ${error.message}`);
    });
  }
}

/** By workspace: the pass that runs last, and whether it has begun. */
const passes = new Map<string, { done: Promise<void>; begun: boolean }>();

/**
 * Draws every PDF that is due, outside any lock. What is due is read from the tables, so a call
 * after a crash takes up what was left. It never rejects, and after a second it goes on alone.
 */
export function drawDuePdfs(dependencies: Dependencies, workspaceId: string): Promise<void> {
  let pass = passes.get(workspaceId);
  if (!pass || pass.begun) {
    const next = { done: pass?.done ?? Promise.resolve(), begun: false };
    next.done = next.done.then(async () => {
      next.begun = true;
      await drawDue(dependencies, workspaceId).catch((error: Error) =>
        dependencies.log(`PDFs could not be drawn: ${error.message}`),
      );
      if (passes.get(workspaceId) === next) passes.delete(workspaceId);
    });
    passes.set(workspaceId, (pass = next));
  }
  return Promise.race([pass.done, delay(LONGEST_WAIT_MS, undefined, { ref: false })]);
}
