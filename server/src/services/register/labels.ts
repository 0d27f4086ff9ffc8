import { unitNameOf } from '@emw/core/records/names';
import { LABEL_MM, labelParagraphsOf } from '@emw/core/report/label';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { ApiError, notFound } from '../../errors';
import type { ExportFile } from '../exports/send';
import { drawLines, typeset } from '../../base/pdf/text';
import { loadChildren } from '../../base/records/children';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';

const MM = 72 / 25.4;
const LABEL = { width: LABEL_MM.width * MM, height: LABEL_MM.height * MM };
const SHEET = { left: 4.65 * MM, top: 15.15 * MM, gutter: 2.5 * MM, columns: 2, labels: 14 };
const QUIET_MODULES = 4;

/** Puts Freezer 2 before Freezer 10. */
const naturally = new Intl.Collator('en', { numeric: true }).compare;

type Unit = Row<'equipment'>;

function drawCode(doc: PDFKit.PDFDocument, code: string, x: number, y: number): void {
  const { modules } = QRCode.create(code, { errorCorrectionLevel: 'H' });
  const step = LABEL.height / (modules.size + 2 * QUIET_MODULES);
  modules.data.forEach((isDark, at) => {
    const [column, row] = [at % modules.size, Math.floor(at / modules.size)];
    if (!isDark) return;
    doc.rect(x + (column + QUIET_MODULES) * step, y + (row + QUIET_MODULES) * step, step, step);
  });
  doc.fill('black');
}

function drawLabel(
  doc: PDFKit.PDFDocument,
  rows: RowCache,
  unit: Unit,
  x: number,
  y: number,
): void {
  const site = rows.get('site', unit.siteId);
  const width = LABEL.width - LABEL.height - 8;
  const lines = labelParagraphsOf({
    firm: rows.get('workspace', rows.workspaceId)?.name,
    customer: rows.get('customer', site?.customerId ?? '')?.name,
    site: site?.name,
    unit,
  }).flatMap(({ text, style, mostLines }) =>
    typeset(doc, text.slice(0, 200), style, width).slice(0, mostLines),
  );
  drawCode(doc, unit.qrCode, x, y);
  drawLines(doc, lines, { x: x + LABEL.height, y: y + 9, width });
}

function labelFile(rows: RowCache, title: string, units: Unit[], onSheet: boolean): ExportFile {
  async function open(): Promise<Buffer[]> {
    await rows.loadIds('workspace', [rows.workspaceId]);
    const size = onSheet ? 'A4' : [LABEL.width, LABEL.height];
    const doc = new PDFDocument({ size, margin: 0, info: { Title: title } });
    for (const [index, unit] of units.entries()) {
      const place = index % SHEET.labels;
      if (index > 0 && place === 0) await nextTurn(doc.addPage());
      const x = SHEET.left + (place % SHEET.columns) * (LABEL.width + SHEET.gutter);
      const y = SHEET.top + Math.floor(place / SHEET.columns) * LABEL.height;
      drawLabel(doc, rows, unit, onSheet ? x : 0, onSheet ? y : 0);
    }
    doc.end();
    return [await buffer(doc)];
  }
  return { name: `${title}.pdf`, mime: 'application/pdf', open };
}

export async function unitLabel(rows: RowCache, id: string): Promise<ExportFile> {
  await rows.loadWithParents([{ recordType: 'equipment', recordId: id }], 2);
  const unit = rows.get('equipment', id);
  if (!unit) throw notFound('unit');
  return labelFile(rows, `Label ${unitNameOf(unit)}`, [unit], false);
}

export async function siteLabels(rows: RowCache, id: string): Promise<ExportFile> {
  await rows.loadWithParents([{ recordType: 'site', recordId: id }], 1);
  const site = rows.get('site', id);
  if (!site) throw notFound('site');
  const unitsOf = await loadChildren(rows.db, rows.workspaceId, 'equipment', 'siteId', [id]);
  const units = unitsOf(id)
    .filter(({ retired }) => !retired)
    .sort((one, other) => naturally(unitNameOf(one), unitNameOf(other)));
  if (units.length === 0) throw new ApiError(409, 'no_units', 'This site has no units in service.');
  return labelFile(rows, `Labels ${site.name}`, units, true);
}
