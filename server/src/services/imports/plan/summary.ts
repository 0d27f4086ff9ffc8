import { COVERAGE_NAMES } from '@emw/core/records/register';
import { NO_COUNTS, type ImportCounts, type RowChange } from '@emw/core/records/registerFile';
import { fieldLabelOf } from '@emw/core/records/registry';
import { intervalWordsOf } from '@emw/core/rules/recurrence';
import { joined } from '@emw/core/utils/text';
import { quoted, type Interval } from '../file/cells';
import type { Cover, Plan, Unit } from '../register';
import type { Edit } from './edits';

const LISTED_CHANGES = 200;
const COUNTED = {
  customer: { create: 'newCustomers', update: 'updatedCustomers' },
  site: { create: 'newSites', update: 'updatedSites' },
  equipment: { create: 'created', update: 'updated' },
} as const;

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value ? quoted(String(value)) : 'empty';
}

function newRecordLinesOf({ type, values }: Edit): string[] {
  if (type === 'coverage') {
    const { kind, reference, startsAt, endsAt } = values as Cover;
    const term = [
      COVERAGE_NAMES[kind],
      reference,
      startsAt && `from ${startsAt}`,
      `until ${endsAt}`,
    ];
    return [joined(term, ' ')];
  }
  if (type === 'maintenancePlan') {
    const { intervalDays = null, intervalMonths = null } = values as Partial<Interval>;
    const every = intervalWordsOf({ intervalDays, intervalMonths }).toLowerCase();
    return [`${values.nextAction}: ${every}, next due ${values.nextDue}`];
  }
  return ['addressText', 'serial', 'installedAt']
    .filter((field) => values[field])
    .map((field) => `${fieldLabelOf(type, field)}: ${values[field]}`);
}

function linesOf(edit: Edit, unit?: Unit): string[] {
  const { type, id, values, before } = edit;
  if (!before) return newRecordLinesOf(edit);
  const term: Cover | Plan | undefined = [...(unit?.cover ?? []), ...(unit?.plans ?? [])].find(
    (one) => one.id === id,
  );
  const subject = term && ('kind' in term ? COVERAGE_NAMES[term.kind] : term.nextAction);
  return Object.keys(values).map((field) =>
    field === 'siteId'
      ? `Moves here from ${unit?.site.customer.name} · ${unit?.site.name}`
      : `${joined([subject, fieldLabelOf(type, field)])}: ${shown(before[field])} → ${shown(values[field])}`,
  );
}

/** Counts all that an import does, and words the first of it. */
export class Summary {
  readonly counts: ImportCounts = { ...NO_COUNTS };
  changeCount = 0;
  private readonly listed: Record<RowChange['action'], RowChange[]> = { update: [], create: [] };

  /** A new customer or site is listed only where no new unit stands for it. */
  add(
    change: Omit<RowChange, 'details'>,
    edits: Edit[],
    more: { unit?: Unit; isListed: boolean },
  ): void {
    this.counts[COUNTED[change.type][change.action]]++;
    for (const { type, values, before } of edits) {
      if (!before && type === 'maintenancePlan') this.counts.newPlans++;
      if (!before && values.kind === 'contract') this.counts.newContracts++;
    }
    if (!more.isListed) return;
    this.changeCount++;
    const listed = this.listed[change.action];
    if (listed.length === LISTED_CHANGES) return;
    listed.push({ ...change, details: edits.flatMap((edit) => linesOf(edit, more.unit)) });
  }

  get changes(): RowChange[] {
    const { update, create } = this.listed;
    const inOrder = (one: RowChange, other: RowChange): number => one.row - other.row;
    return [...update.sort(inOrder), ...create.sort(inOrder)].slice(0, LISTED_CHANGES);
  }
}
