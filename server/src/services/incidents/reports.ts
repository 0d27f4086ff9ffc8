import type { Delivery } from '@emw/core/records/emails';
import type { IncidentForm } from '@emw/core/records/incidents';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError, refusedAt } from '../../errors';
import { incidentReports, waitingPhotos } from '../../models/incidents';
import { codeDeliveryOf, redeemCode, sendCustomerCode } from '../accounts/codes';
import { customerOf } from '../customers/firm';
import { requireRoomFor } from '../../base/files/allowance';
import { storeBytes } from '../../base/files/files';
import { notify, officeMemberIds } from '../notifications/notify';
import { isWellFormedId, RowCache } from '../../base/records/rowCache';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import { saveRecords, type RecordSave } from '../../base/write/saveRecords';
import { openLink, type OpenedLink } from './links';
import { titleOf } from './title';

const UNCONFIRMED_MINUTES = 60;

export type IncidentReport = typeof incidentReports.$inferSelect & {
  /** Its request's number, once it is confirmed. */
  number?: number;
};

const lapsedBefore = ({ now }: Dependencies): string =>
  new Date(now().getTime() - UNCONFIRMED_MINUTES * 60_000).toISOString();

/** With the address in it, a code can confirm no other address than the one it went to. */
const codeSubjectOf = (id: string, email: string): string => `incident:${id}:${email}`;

const sendReporterCode = (
  dependencies: Dependencies,
  { firm }: OpenedLink,
  id: string,
  to: string,
): Promise<void> =>
  sendCustomerCode(dependencies, firm.id, {
    subject: codeSubjectOf(id, to),
    to,
    purpose: `send your report to ${firm.name}`,
  });

export const reporterCodeDeliveryOf = (
  { db }: Dependencies,
  { id, contactEmail }: IncidentReport,
): Promise<Delivery | null> => codeDeliveryOf(db, codeSubjectOf(id, contactEmail));

function atPhotos(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const message = 'We have reached our storage limit. Please send your report without photos.';
  throw refusedAt('photos', error.status, error.code, message);
}

/**
 * Keeps a report until its reporter confirms it. The same words from the same person, as from a
 * double tap, are the same report. Each new one clears those that lapsed.
 */
export async function holdReport(
  dependencies: Dependencies,
  opened: OpenedLink,
  form: IncidentForm,
  photos: Uint8Array[],
): Promise<string> {
  const { workspaceId, id: linkId } = opened.link;
  if (photos.length > 0) {
    await requireRoomFor(
      dependencies,
      opened.firm,
      sumBy(photos, ({ length }) => length),
    ).catch(atPhotos);
  }
  const id = await withWriteLock(dependencies, customerOf(opened.firm), async ({ tx, now }) => {
    const isUnconfirmed = isNull(incidentReports.requestId);
    const hasLapsed = lte(incidentReports.createdAt, lapsedBefore(dependencies));
    await tx.delete(incidentReports).where(and(isUnconfirmed, hasLapsed));
    const isSame = and(
      eq(incidentReports.linkId, linkId),
      eq(incidentReports.contactEmail, form.contactEmail),
      eq(incidentReports.text, form.text),
    );
    const [earlier] = await tx
      .delete(incidentReports)
      .where(and(isUnconfirmed, isSame))
      .returning();
    const id = earlier?.id ?? randomUUID();
    await tx.insert(incidentReports).values({ ...form, workspaceId, id, linkId, createdAt: now });
    for (const [position, jpeg] of photos.entries()) {
      await tx.insert(waitingPhotos).values({ reportId: id, position, jpeg });
    }
    return id;
  });
  await sendReporterCode(dependencies, opened, id, form.contactEmail);
  return id;
}

export async function findReport(
  dependencies: Dependencies,
  { link }: OpenedLink,
  id: string,
  db = dependencies.db,
): Promise<IncidentReport> {
  const isThis = and(eq(incidentReports.id, id), eq(incidentReports.linkId, link.id));
  const [report] = isWellFormedId('incidentReport', id)
    ? await db.select().from(incidentReports).where(isThis)
    : [];
  if (report?.requestId) {
    const rows = new RowCache(db, link.workspaceId);
    const [request] = await rows.loadIds('request', [report.requestId]);
    return { ...report, number: request?.number };
  }
  if (report && report.createdAt > lapsedBefore(dependencies)) return report;
  const message = 'Your report was not confirmed within an hour, so it was not sent.';
  throw new ApiError(410, 'report_lapsed', `${message} Please write it again.`);
}

/** The address may be another than before, to mend a typing mistake. */
export async function resendReporterCode(
  dependencies: Dependencies,
  opened: OpenedLink,
  { id }: IncidentReport,
  contactEmail: string,
): Promise<void> {
  await sendReporterCode(dependencies, opened, id, contactEmail);
  await dependencies.db
    .update(incidentReports)
    .set({ contactEmail })
    .where(and(eq(incidentReports.id, id), isNull(incidentReports.requestId)));
}

async function photoSavesOf(
  { files }: Dependencies,
  { tx, workspaceId }: WriteContext,
  report: IncidentReport,
  requestId: string,
): Promise<RecordSave[]> {
  const isOfReport = eq(waitingPhotos.reportId, report.id);
  const waiting = await tx.delete(waitingPhotos).where(isOfReport).returning();
  const saves: RecordSave[] = [];
  for (const { jpeg } of waiting.sort((a, b) => a.position - b.position)) {
    const { key, mime } = await storeBytes({ db: tx, files }, workspaceId, jpeg, 'image/jpeg');
    const photo = { fileKey: key, mime, caption: 'From the customer', takenAt: report.createdAt };
    const values = { ...photo, ownerType: 'request', ownerId: requestId };
    saves.push({ type: 'photo', id: randomUUID(), values });
  }
  return saves;
}

/** With the right code, the report becomes an open request with its photos, exactly once. */
export async function confirmReport(
  dependencies: Dependencies,
  opened: OpenedLink,
  report: IncidentReport,
  code: string,
): Promise<void> {
  const { id, text, contactName, contactEmail } = report;
  await redeemCode(dependencies, codeSubjectOf(id, contactEmail), code, id);
  await withWriteLock(dependencies, customerOf(opened.firm), async (context) => {
    const { tx } = context;
    const { site, unit } = await openLink(dependencies, opened.link.tokenHash, tx);
    if ((await findReport(dependencies, opened, id, tx)).requestId) return;

    const requestId = randomUUID();
    const title = titleOf(text);
    const reporter = contactName ? `${contactName} (${contactEmail})` : contactEmail;
    const description = `${text}\n\nReported by ${reporter}`;
    const values = { siteId: site.id, equipmentIds: unit ? [unit.id] : [], title, description };
    await saveRecords(context, [
      { type: 'request', id: requestId, values },
      ...(await photoSavesOf(dependencies, context, report, requestId)),
    ]);
    await tx
      .update(incidentReports)
      .set({ requestId, contactEmail })
      .where(eq(incidentReports.id, id));
    await notify(context, [
      {
        to: await officeMemberIds(context),
        kind: 'incident',
        targetType: 'request',
        targetId: requestId,
        message: `A customer reported "${title}" at ${site.name}.`,
      },
    ]);
  });
}
