import Big from 'big.js';
import * as z from 'zod';
import { formatLimit, LIMITS } from '../limits';
import * as field from '../records/fields';
import type { ProposalLine } from '../records/proposals';
import { joined } from '../utils/text';
import { formatMoney, totalsByCurrency, type Money } from '../utils/money';
import { periodInput, type Period } from './period';

const WORK_TYPES = ['visit', 'part', 'proposal'] as const;
export const WORK_NAMES = { visit: 'Visit', part: 'Part', proposal: 'Accepted proposal' };

export const invoicePackageInput = periodInput.safeExtend({
  /** Of the caller's making, so that sending it again makes no second package. */
  id: field.id.optional(),
  items: z
    .array(z.object({ type: field.oneOf(WORK_TYPES), id: field.id }), 'Choose the work.')
    .min(1, 'Choose at least one line.')
    .max(LIMITS.packageLines, `A package holds at most ${formatLimit(LIMITS.packageLines)} lines.`),
});
export type InvoicePackageInput = z.output<typeof invoicePackageInput>;

/** One visit, part or accepted proposal. A package keeps its lines as they were when chosen. */
export interface WorkLine {
  type: (typeof WORK_TYPES)[number];
  id: string;
  request: { id: string; reference: string; title: string; customer: string; site: string };
  /** A visit's technician, a part's name or a proposal's reference. */
  name: string;
  /** The day of the visit or of the acceptance, in the workspace's time zone. */
  day: string | null;
  /** A visit's latest report version. */
  version?: number;
  /** Left out when a visit's start or end was not recorded. */
  hours?: string;
  qty?: number;
  price?: Money & { lines: ProposalLine[] };
}

export interface WorkFlag {
  kind: 'exported' | 'packaged' | 'corrected' | 'unfinished' | 'restored';
  message: string;
}

export type FlaggedLine = WorkLine & { flags: WorkFlag[] };

export interface WorkTotals {
  visits: number;
  hours: string;
  parts: number;
  proposals: Money[];
}

export interface InvoicePackage extends Period {
  id: string;
  number: number;
  status: 'draft' | 'reviewed' | 'exported';
  totals: WorkTotals;
  createdAt: string;
  reviewedAt: string | null;
  reviewerName: string | null;
  exportedAt: string | null;
}

export type InvoicePackageDetail = InvoicePackage & { items: FlaggedLine[] };

export const NOT_AN_INVOICE =
  'This is data for your invoicing system, not an invoice. An accepted proposal may already cover the hours and parts of its request.';

export const invoicePackageNameOf = ({ number }: { number: number }): string => `Package ${number}`;

export const hoursBetween = (start: string, end: string): string =>
  Big(Math.max(Date.parse(end) - Date.parse(start), 0))
    .div(3_600_000)
    .toFixed(2);

/** Hours are added as they are printed, so the lines add up to the total. */
export const workTotalsOf = (lines: WorkLine[]): WorkTotals => ({
  visits: lines.filter(({ type }) => type === 'visit').length,
  hours: lines.reduce((sum, { hours = 0 }) => sum.plus(hours), Big(0)).toFixed(2),
  parts: lines.reduce((sum, { qty = 0 }) => sum + qty, 0),
  proposals: totalsByCurrency(lines.flatMap(({ price }) => price ?? [])),
});

export function descriptionOf({ type, name, version }: WorkLine): string {
  if (type === 'visit') return `Visit by ${name}, report v${version}`;
  return type === 'part' ? name : `Accepted proposal ${name}`;
}

/** "1.50 h", "× 2" or "480.00 EUR". */
export function measureOf({ hours, qty, price }: WorkLine): string {
  if (price) return formatMoney(price.amount, price.currency);
  if (qty) return `× ${qty}`;
  return hours ? `${hours} h` : 'No hours';
}

/** Everything about a line that an invoice could depend on. */
export const billedFactsOf = (line: WorkLine): string =>
  joined([line.version ? `report version ${line.version}` : line.name, measureOf(line)], ', ');
