import type { EvidenceItem } from '@emw/core/business/evidence';
import { unitNameOf } from '@emw/core/records/names';
import { extractLayoutOf } from '@emw/core/report/extract';
import { shortHashOf } from '@emw/core/report/hash';
import { readStoredFile, storeBytes } from '../../base/files/files';
import { pdfOf } from '../../base/pdf/layout';
import { loadChildren } from '../../base/records/children';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import type { Dependencies } from '../../dependencies';
import { notFound } from '../../errors';

/** Draws and keeps what a report says of this unit, to stand in a pack in place of the report. */
export async function drawExtract(
  dependencies: Dependencies,
  unit: Row<'equipment'>,
  item: EvidenceItem,
): Promise<EvidenceItem> {
  const { db } = dependencies;
  const { workspaceId } = unit;
  const [report] = await new RowCache(db, workspaceId).loadIds('report', [item.id]);
  if (!report) throw notFound('report');
  const signaturesOf = await loadChildren(db, workspaceId, 'signature', 'reportVersionId', [
    item.id,
  ]);
  const layout = extractLayoutOf(
    { ...report, number: report.version, provisional: false },
    { ...report, signature: signaturesOf(item.id)[0] ?? null },
    { id: unit.id, name: unitNameOf(unit) },
  );
  const pdf = await pdfOf(
    layout,
    async (key) => (await readStoredFile(dependencies, workspaceId, key)).bytes,
  );
  const { key } = await storeBytes(dependencies, workspaceId, pdf, 'application/pdf');
  return {
    ...item,
    title: `${item.title}, extract`,
    // The job's title, which the detail holds, may name other units.
    detail: `For this unit only, from the report with fingerprint ${shortHashOf(report.contentHash)}`,
    fileKey: key,
  };
}
