import Big from 'big.js';
import * as z from 'zod';
import { formatLimit, LIMITS } from '../limits';
import * as field from '../records/fields';
import { unitsInBrief } from '../records/names';
import type { ProposalLine } from '../records/proposals';
import { joined } from '../utils/text';
import { formatMoney, totalsByCurrency, type Money } from '../utils/money';
import { periodInput, type Period } from './period';

const WORK_TYPES = ['visit', 'usedPart', 'part', 'proposal'] as const;
export const WORK_NAMES = {
  visit: 'Visit',
  usedPart: 'Used part',
  part: 'Part',
  proposal: 'Accepted proposal',
};

/** A longer visit is more likely a mistyped time than a day's work. */
export const LONGEST_USUAL_HOURS = 12;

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
  /** Whoever else worked on a visit. Each counts for its hours. */
  helpers?: string[];
  /** The day of the work, in the workspace's time zone. */
  day: string | null;
  /** A visit's latest report version. */
  version?: number;
  /** Left out when a visit's start or end was not recorded. */
  hours?: string;
  /** Whole for an ordered part, and a decimal string for a used one. */
  qty?: number | string;
  /** The ordered part that a used one stands for. */
  partId?: string;
  price?: Money & { lines: ProposalLine[] };
  /** The names of the units. Packages of the first release lack this and the next two. */
  units?: string[];
  /** What covered them on the day of the work, in words. */
  cover?: string[];
  workDone?: string[];
}

export interface WorkFlag {
  kind: 'exported' | 'packaged' | 'corrected' | 'unfinished' | 'restored' | 'covered';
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

export interface InvoicePackageDetail extends InvoicePackage {
  items: FlaggedLine[];
  /** Changes with the figures, so that a review is of what was on screen. */
  rev: string;
  /** Its work was corrected before any export, and shows as it is now until a review keeps that. */
  isOutdated: boolean;
}

export const NOT_AN_INVOICE =
  'This is data for your invoicing system, not an invoice. An accepted proposal may already cover the hours and parts of its request.';

export const invoicePackageNameOf = ({ number }: { number: number }): string => `Package ${number}`;

export const hoursBetween = (start: string, end: string): string =>
  Big(Math.max(Date.parse(end) - Date.parse(start), 0))
    .div(3_600_000)
    .toFixed(2);

export const workersOf = ({ name, helpers = [] }: WorkLine): string[] => [name, ...helpers];

/** Hours are added as they are printed, so the lines add up to the total. */
export const workTotalsOf = (lines: WorkLine[]): WorkTotals => ({
  visits: lines.filter(({ type }) => type === 'visit').length,
  hours: lines
    .reduce((sum, line) => sum.plus(Big(line.hours ?? 0).times(workersOf(line).length)), Big(0))
    .toFixed(2),
  parts: lines.reduce((sum, { qty = 0 }) => sum.plus(qty), Big(0)).toNumber(),
  proposals: totalsByCurrency(lines.flatMap(({ price }) => price ?? [])),
});

export function descriptionOf(line: WorkLine): string {
  const { type, name, version } = line;
  if (type === 'visit') return `Visit by ${workersOf(line).join(' and ')}, report v${version}`;
  return type === 'proposal' ? `Accepted proposal ${name}` : name;
}

/** "1.50 h", "2 × 1.50 h" for two people, "× 2" or "480.00 EUR". */
export function measureOf({ hours, helpers, qty, price }: WorkLine): string {
  if (price) return formatMoney(price.amount, price.currency);
  if (qty) return `× ${qty}`;
  if (!hours) return 'No hours';
  return helpers?.length ? `${helpers.length + 1} × ${hours} h` : `${hours} h`;
}

/** Everything about a line that an invoice could depend on. */
export const billedFactsOf = (line: WorkLine): string =>
  joined([line.version ? `report version ${line.version}` : line.name, measureOf(line)], ', ');

const WORK_CHARACTERS = 240;

/** A line's units and work done, short enough to read in a list. The CSV has them whole. */
export function particularsOf({ units = [], workDone = [] }: WorkLine): string[] {
  const work = [...workDone.join(' · ').replace(/\s+/g, ' ')];
  const rest = work.length > WORK_CHARACTERS ? '…' : '';
  return [unitsInBrief(units), work.slice(0, WORK_CHARACTERS).join('') + rest].filter(Boolean);
}
