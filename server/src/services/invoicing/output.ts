import {
  descriptionOf,
  invoicePackageNameOf,
  measureOf,
  NOT_AN_INVOICE,
  particularsOf,
  WORK_NAMES,
  workersOf,
  type FlaggedLine,
  type InvoicePackageDetail,
} from '@emw/core/business/invoicing';
import type { ProposalLine } from '@emw/core/records/proposals';
import { mastheadOf } from '@emw/core/report/layout';
import { clockOf } from '@emw/core/report/wording';
import { joined } from '@emw/core/utils/text';
import { formatMoney, lineTotalOf } from '@emw/core/utils/money';
import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../../base/actor';
import { csvChunks, type CsvColumns } from '../../base/files/csv';
import type { ExportFile } from '../exports/send';
import { dateText, tablePdfOf, type Table } from '../../base/pdf/tables';
import { exportablePackage, findPackage, markExported } from './packages';

const PACKAGE_FORMATS = { csv: 'text/csv', pdf: 'application/pdf' };

/** A row for each person of a visit and each line of a proposal, so that a column can be summed. */
type CsvRow = FlaggedLine & { priced?: ProposalLine };

const csvRowsOf = (items: FlaggedLine[]): CsvRow[] =>
  items.flatMap(
    (item): CsvRow[] =>
      item.price?.lines.map((priced) => ({ ...item, priced })) ??
      workersOf(item).map((name) => ({ ...item, name, helpers: [] })),
  );

const csvColumnsOf = (number: number): CsvColumns<CsvRow> => ({
  Package: () => number,
  Customer: ({ request }) => request.customer,
  Site: ({ request }) => request.site,
  Request: ({ request }) => request.reference,
  Job: ({ request }) => request.title,
  Type: ({ type }) => WORK_NAMES[type],
  Date: ({ day }) => day,
  Proposal: ({ price, name }) => price && name,
  Description: (row) => row.priced?.text ?? descriptionOf(row),
  Hours: ({ hours }) => hours,
  Quantity: ({ priced, qty }) => priced?.qty ?? qty,
  'Unit price': ({ priced }) => priced?.unitPrice,
  Amount: ({ priced, price }) => priced && price && lineTotalOf(priced, price.currency),
  Currency: ({ price }) => price?.currency,
  Flags: ({ flags }) => flags.map(({ message }) => message).join(' '),
  Units: ({ units }) => units?.join('; '),
  Cover: ({ cover }) => cover?.join('; '),
  'Work done': ({ workDone }) => workDone?.join('\n'),
});

function pdfRowOf(item: FlaggedLine, position: number, items: FlaggedLine[]): Table['rows'][0] {
  const { request, price, day, flags } = item;
  const opensRequest = items[position - 1]?.request.id !== request.id;
  const priced = price?.lines.map(
    ({ text, qty, unitPrice }) => `${text}: ${qty} × ${formatMoney(unitPrice, price.currency)}`,
  );
  return {
    flagged: flags.length > 0,
    cells: [
      opensRequest ? [request.customer, request.site, `${request.reference} ${request.title}`] : [],
      [day && dateText(day)],
      [
        descriptionOf(item),
        ...(priced ?? []),
        ...particularsOf(item),
        ...flags.map(({ message }) => `Flag: ${message}`),
      ],
      [measureOf(item)],
    ],
  };
}

function packagePdfOf({ workspace }: Actor, detail: InvoicePackageDetail): Promise<Buffer> {
  const { totals, items, reviewedAt, reviewerName } = detail;
  const name = invoicePackageNameOf(detail);
  const period = `${dateText(detail.from)} to ${dateText(detail.to)}`;
  const reviewed =
    reviewedAt && `Reviewed by ${reviewerName} on ${clockOf(workspace.timeZone).day(reviewedAt)}`;
  const amounts = totals.proposals.map(({ amount, currency }) => formatMoney(amount, currency));
  const flaggedCount = items.filter(({ flags }) => flags.length > 0).length;
  return tablePdfOf({
    title: `Invoicing data, ${name}`,
    footer: joined(['Invoicing data', name, period, 'Not an invoice']),
    parts: [
      mastheadOf(workspace, 'Invoicing data', compact([name, period, reviewed])),
      { kind: 'notice', tone: 'information', title: 'Not an invoice', lines: [NOT_AN_INVOICE] },
      {
        kind: 'facts',
        groups: [
          { label: 'Visits', lines: [String(totals.visits)] },
          { label: 'Hours worked', lines: [totals.hours] },
          { label: 'Parts', lines: [String(totals.parts)] },
          { label: 'Accepted proposals', lines: [amounts.join('\n') || 'None'] },
        ],
      },
      {
        kind: 'heading',
        text: 'Work',
        detail: flaggedCount > 0 ? `Flagged lines, counted in the totals: ${flaggedCount}` : null,
      },
      {
        kind: 'table',
        columns: [
          { title: 'Customer and request', share: 0.27 },
          { title: 'Date', share: 0.15 },
          { title: 'Work', share: 0.39 },
          { title: 'Amount', share: 0.19, align: 'right' },
        ],
        rows: items.map(pdfRowOf),
      },
    ],
  });
}

export async function packageExport(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  format: keyof typeof PACKAGE_FORMATS,
): Promise<ExportFile> {
  const { number, from, to } = await findPackage(dependencies.db, actor, id);
  return {
    name: `Invoicing package ${number} ${from} to ${to}.${format}`,
    mime: PACKAGE_FORMATS[format],
    check: () => exportablePackage(dependencies.db, actor, id),
    async open() {
      const detail = await markExported(dependencies, actor, id);
      if (format === 'pdf') return [await packagePdfOf(actor, detail)];
      return csvChunks(csvColumnsOf(number), csvRowsOf(detail.items));
    },
  };
}
