import { COLUMN_GROUPS, REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import type { Values } from '@emw/core/records/registry';
import { uniqBy } from 'es-toolkit';
import { quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { Checklist, FormerValues, Plan } from '../register';
import { changeOf, holdsAll, newId } from './edits';
import type { Findings } from './findings';
import { groupedBy, keyOf } from './keys';
import { pairTerms, type TermEdits } from './terms';

const MOST_OFFERED = 40;

const givenIn = ({ interval, nextDue, nextAction }: FileRow): Values => ({
  ...interval,
  nextDue,
  nextAction,
});

const planRowsIn = (rows: FileRow[]): FileRow[] =>
  uniqBy(
    rows.filter((row) => COLUMN_GROUPS.plan.some((field) => row[field])),
    (row) => keyOf(row.checklist, JSON.stringify(givenIn(row))),
  );

/** Turns the rows' Checklist, Interval, Next due and Next action into plans. */
export class PlanReader {
  private readonly byName: Map<string, Checklist[]>;
  /** By the name in the file. Each is asked about once, at its first row. */
  private readonly chosen = new Map<string, Checklist | undefined>();

  constructor(
    private readonly checklists: Checklist[],
    private readonly former: FormerValues,
    private readonly findings: Findings,
  ) {
    this.byName = groupedBy(checklists, ({ name }) => keyOf(name));
  }

  private checklistOf({ row, checklist: name }: FileRow): Checklist | undefined {
    const key = keyOf(name);
    const named = this.byName.get(key)?.filter(({ removed }) => !removed) ?? [];
    if (named.length === 1) return named[0];
    if (this.chosen.has(key)) return this.chosen.get(key);

    const trouble = !name
      ? 'Checklist is empty here, and a plan needs one.'
      : named.length > 1
        ? `Several checklists are called ${quoted(name)}.`
        : `No checklist is called ${quoted(name)}. Make it under Templates, or choose another.`;
    const offered = named.length > 1 ? named : this.checklists.filter(({ removed }) => !removed);
    const answer = this.findings.askAmong<Checklist, 'skip'>(
      { kind: 'checklist', row, message: `${trouble} Which is meant, in all such rows?` },
      offered.slice(0, MOST_OFFERED),
      (one) => one.name,
      { skip: 'Leave these plans out' },
    );
    this.chosen.set(key, typeof answer === 'object' ? answer : undefined);
    return this.chosen.get(key);
  }

  /** A plan goes on with a checklist that has been removed, and is still known by its name. */
  private isNamed(plan: Plan, { checklist }: FileRow): boolean {
    return this.byName.get(keyOf(checklist))?.some(({ id }) => id === plan.templateId) ?? false;
  }

  /** An old file must not bring back a date that a visit has since served. */
  private wantedOf(plan: Plan, row: FileRow): Values {
    const { nextDue = '' } = row;
    const isPassed = nextDue < plan.nextDue && this.former.get(plan.id)?.includes(nextDue);
    return { ...givenIn(row), ...(isPassed && { nextDue: undefined }) };
  }

  holdsAll(rows: FileRow[], plans: Plan[]): boolean {
    return planRowsIn(rows).every((row) =>
      plans.some((plan) => this.isNamed(plan, row) && holdsAll(plan, this.wantedOf(plan, row))),
    );
  }

  editsOf(rows: FileRow[], equipmentId: string, plans: Plan[], isRetired: boolean): TermEdits {
    const result: TermEdits = { edits: [], problems: [] };
    const isMeant = (row: FileRow, plan: Plan): boolean => {
      if (this.isNamed(plan, row) || (!row.checklist && plans.length === 1)) return true;
      const isOfAnother = plans.some((other) => this.isNamed(other, row));
      return !isOfAnother && this.checklistOf(row)?.id === plan.templateId;
    };
    const paired = pairTerms(planRowsIn(rows), plans, [
      (row, plan) => isMeant(row, plan) && holdsAll(plan, this.wantedOf(plan, row)),
      (row, plan) => isMeant(row, plan) && row.nextAction === plan.nextAction,
      (row, plan) => isMeant(row, plan) && holdsAll(plan, { ...row.interval }),
      isMeant,
    ]);

    const rowOf = new Map([...paired].map(([row, plan]) => [plan, row]));
    for (const plan of plans) {
      const row = rowOf.get(plan);
      // Retiring would stop them anyway. Said here, an undo can start them again.
      const wanted = { ...(row && this.wantedOf(plan, row)), ...(isRetired && { active: false }) };
      const edit = changeOf((row ?? rows[0])?.row ?? 0, 'maintenancePlan', plan, wanted);
      if (edit) result.edits.push(edit);
    }
    for (const [row, known] of paired) {
      const checklist = known ? undefined : this.checklistOf(row);
      if (!checklist) continue;
      const lacking = (['interval', 'nextDue'] as const).find((field) => !row[field]);
      if (lacking) {
        const message = `${REGISTER_COLUMNS[lacking]} is empty. Fill it in, or empty the plan's other cells.`;
        result.problems.push({ row: row.row, message });
        continue;
      }
      const values = {
        equipmentId,
        templateId: checklist.id,
        intervalDays: row.interval?.intervalDays ?? undefined,
        intervalMonths: row.interval?.intervalMonths ?? undefined,
        nextDue: row.nextDue,
        nextAction: row.nextAction ?? checklist.name,
        active: isRetired ? false : undefined,
      };
      result.edits.push({ row: row.row, type: 'maintenancePlan', id: newId(), values });
    }
    return result;
  }
}
