import { layoutOf, pdfNameOf } from '@emw/core/report/layout';
import { daysOn } from '@emw/core/utils/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { locateFile } from '../../base/files/files';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import type { Dependencies } from '../../dependencies';
import { reportLinks } from '../../models/emails';
import { hashToken, newToken } from '../accounts/tokens';
import { linkInactive, openFirm } from '../customers/firm';

const LINK_DAYS = 30;

export interface EmailedPdf {
  report: Row<'report'>;
  /** Such as "Service report R-0001/AC73 v1". */
  title: string;
  name: string;
  path: string;
  size: number;
}

/** The kept PDF that a report's email stands for. Null until it has been drawn. */
export async function emailedPdfOf(
  dependencies: Dependencies,
  rows: RowCache,
  reportEmailId: string,
): Promise<EmailedPdf | null> {
  const [email] = await rows.loadIds('reportEmail', [reportEmailId]);
  const [signature] = await rows.loadIds('signature', [email?.signatureId ?? '']);
  if (!email || signature?.pdfKey === null) return null;
  const [report] = await rows.loadIds('report', [email.reportVersionId]);
  const pdfKey = (signature ?? report)?.pdfKey;
  if (!report || !pdfKey) return null;
  const layout = layoutOf({ ...report, number: report.version, provisional: false });
  const { path, size } = await locateFile(dependencies, rows.workspaceId, pdfKey);
  return { report, title: layout.title, name: pdfNameOf(layout), path, size };
}

export async function issueReportLink(
  { db, now, config }: Dependencies,
  workspaceId: string,
  reportEmailId: string,
): Promise<{ url: string; expiresAt: string }> {
  const token = newToken();
  const expiresAt = daysOn(now(), LINK_DAYS);
  await db
    .insert(reportLinks)
    .values({ tokenHash: hashToken(token), workspaceId, reportEmailId, expiresAt });
  return { url: `${config.publicUrl}/c/service-report/${token}`, expiresAt };
}

export async function openReportLink(
  dependencies: Dependencies,
  token: string,
): Promise<EmailedPdf> {
  const { db, now } = dependencies;
  const isLive = gt(reportLinks.expiresAt, now().toISOString());
  const [link] = await db
    .select()
    .from(reportLinks)
    .where(and(eq(reportLinks.tokenHash, hashToken(token)), isLive));
  if (!link) throw linkInactive();
  const rows = new RowCache(db, link.workspaceId);
  await openFirm(dependencies, rows);
  const pdf = await emailedPdfOf(dependencies, rows, link.reportEmailId);
  if (!pdf) throw linkInactive();
  return pdf;
}
