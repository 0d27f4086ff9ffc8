import { unitNameOf } from '@emw/core/records/names';
import { removedAmongOwners } from '@emw/core/records/removal';
import {
  LABEL_MM,
  LABEL_TEXT,
  labelParagraphsOf,
  POINTS_PER_MM as MM,
} from '@emw/core/report/label';
import { sortBy } from 'es-toolkit';
import { setImmediate as nextTurn } from 'node:timers/promises';
import QRCode from 'qrcode';
import { ApiError, notFound } from '../../errors';
import type { ExportFile } from '../exports/send';
import { Pdf } from '../../base/pdf/document';
import { drawLines } from '../../base/pdf/drawLines';
import { typeset } from '../../base/pdf/text';
import { loadChildren } from '../../base/records/children';
import { loadOwners } from '../../base/records/inUse';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { refuseTooMany } from './selection';

const LABEL = { width: LABEL_MM.width * MM, height: LABEL_MM.height * MM };
const SHEET = { left: 4.65 * MM, top: 15.15 * MM, gutter: 2.5 * MM, columns: 2, labels: 14 };
const QUIET_MODULES = 4;
/** More than two lines can hold. */
const MOST_LETTERS = 400;

type Unit = Row<'equipment'>;

function drawCode(doc: Pdf, code: string, x: number, y: number): void {
  const { modules } = QRCode.create(code, { errorCorrectionLevel: 'H' });
  const step = LABEL.height / (modules.size + 2 * QUIET_MODULES);
  modules.data.forEach((isDark, at) => {
    const [column, row] = [at % modules.size, Math.floor(at / modules.size)];
    if (!isDark) return;
    doc.rect(x + (column + QUIET_MODULES) * step, y + (row + QUIET_MODULES) * step, step, step);
  });
  doc.fill('black');
}

function drawLabel(doc: Pdf, rows: RowCache, unit: Unit, x: number, y: number): void {
  const site = rows.get('site', unit.siteId);
  const { width, top } = LABEL_TEXT;
  const facts = {
    firm: rows.get('workspace', rows.workspaceId)?.name,
    customer: rows.get('customer', site?.customerId ?? '')?.name,
    site: site?.name,
    unit,
  };
  const lines = labelParagraphsOf(
    facts,
    (text, style) => typeset(doc, text.slice(0, MOST_LETTERS), style, width).length,
  ).flatMap(({ text, style, lines: most }) =>
    typeset(doc, text.slice(0, MOST_LETTERS), style, width, most),
  );
  drawCode(doc, unit.qrCode, x, y);
  drawLines(doc, lines, { x: x + LABEL.height, y: y + top, width });
}

function labelFile(rows: RowCache, title: string, units: Unit[], onSheet: boolean): ExportFile {
  async function open(): Promise<Buffer[]> {
    await rows.loadIds('workspace', [rows.workspaceId]);
    const size = onSheet ? 'A4' : [LABEL.width, LABEL.height];
    const doc = new Pdf({ size, margin: 0, info: { Title: title } });
    for (const [index, unit] of units.entries()) {
      const place = index % SHEET.labels;
      if (index > 0 && place === 0) await nextTurn(doc.addPage());
      const x = SHEET.left + (place % SHEET.columns) * (LABEL.width + SHEET.gutter);
      const y = SHEET.top + Math.floor(place / SHEET.columns) * LABEL.height;
      drawLabel(doc, rows, unit, onSheet ? x : 0, onSheet ? y : 0);
    }
    return [await doc.finish()];
  }
  return { name: `${title}.pdf`, mime: 'application/pdf', open };
}

export async function unitLabel(rows: RowCache, id: string): Promise<ExportFile> {
  await rows.loadWithParents([{ recordType: 'equipment', recordId: id }], 2);
  const unit = rows.get('equipment', id);
  if (!unit) throw notFound('unit');
  return labelFile(rows, `Label ${unitNameOf(unit)}`, [unit], false);
}

/** Sheets for those of these units that are in service, in the order in which someone would walk them. */
export async function labelSheet(
  rows: RowCache,
  unitIds: string[],
  title: string,
): Promise<ExportFile> {
  refuseTooMany(unitIds);
  await loadOwners(rows, 'equipment', unitIds);
  const units = (await rows.loadIds('equipment', unitIds)).filter(
    ({ id, retired }) => !retired && !removedAmongOwners(rows.find, 'equipment', id),
  );
  if (units.length === 0)
    throw new ApiError(409, 'no_units', 'There are no units in service to label.');
  const siteOf = ({ siteId }: Unit): Row<'site'> => rows.get('site', siteId)!;
  const inOrder = sortBy(units, [
    (unit) => rows.get('customer', siteOf(unit).customerId)?.sortKey,
    (unit) => siteOf(unit).sortKey,
    'siteId',
    'sortKey',
  ]);
  return labelFile(rows, title, inOrder, true);
}

export async function siteLabels(rows: RowCache, id: string): Promise<ExportFile> {
  const [site] = await rows.loadIds('site', [id]);
  if (!site) throw notFound('site');
  const unitsOf = await loadChildren(rows.db, rows.workspaceId, 'equipment', 'siteId', [id]);
  return labelSheet(
    rows,
    unitsOf(id).map((unit) => unit.id),
    `Labels ${site.name}`,
  );
}
